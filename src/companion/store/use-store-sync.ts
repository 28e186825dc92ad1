import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppContext } from '../app-context';
import { useAppDispatch } from './hooks';
import { syncModels } from './models-thunks';
import { handlePurchaseOutcome, verifyOwnership } from './purchase-thunks';
import { reloadRecords } from './records-thunks';
import type { AppThunk } from './store';

/** A failed model query or verification keeps the cached value until the next synchronization. */
export const syncStore = (): AppThunk => async (dispatch) => {
  await dispatch(reloadRecords());
  await Promise.allSettled([dispatch(syncModels()), dispatch(verifyOwnership())]);
};

/** Synchronizes at launch and on each return to the foreground, since the extension also writes. */
export function useStoreSync(): void {
  const dispatch = useAppDispatch();
  const { billing } = useAppContext();

  useEffect(
    () => billing.onPurchaseUpdated((outcome) => dispatch(handlePurchaseOutcome(outcome))),
    [billing, dispatch],
  );

  useEffect(() => {
    void dispatch(syncStore());
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void dispatch(syncStore());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
