import { saveEntitlement } from '../../core/records/entitlement';
import type { PurchaseOutcome } from '../services';
import { chooseLanguage } from './models-thunks';
import { isPurchaseBusy, setPurchaseStatus, setRequestedLanguage } from './purchase-slice';
import { reloadRecords } from './records-thunks';
import { selectIsOwned } from './selectors';
import type { AppThunk } from './store';

/** Stores an answer of the App Store. Rejects when the write fails. */
const saveOwnership =
  (isOwned: boolean): AppThunk =>
  async (dispatch, getState, { storage, clock }) => {
    await saveEntitlement(storage, isOwned, clock.getDate());
    await dispatch(reloadRecords());
    if (!isOwned) return;
    const { requestedLanguage } = getState().purchase;
    dispatch(setPurchaseStatus('idle'));
    dispatch(setRequestedLanguage(null));
    // Not awaited: finishing the transaction must not wait for the model download.
    if (requestedLanguage) void dispatch(chooseLanguage(requestedLanguage));
  };

/** Detects a refund or an approval. Rejects, keeping the cached entitlement, without an answer. */
export const verifyOwnership =
  (): AppThunk =>
  async (dispatch, getState, { billing }) => {
    const wasOwned = selectIsOwned(getState());
    const isOwned = await billing.verifyOwnership();
    // The payment sheet triggers a verification, whose answer can predate the purchase.
    const isStale =
      isPurchaseBusy(getState().purchase.status) || selectIsOwned(getState()) !== wasOwned;
    if (!isStale) await dispatch(saveOwnership(isOwned));
  };

export const buyUpgrade =
  (): AppThunk =>
  async (dispatch, getState, { billing }) => {
    if (isPurchaseBusy(getState().purchase.status)) return;
    dispatch(setPurchaseStatus('purchasing'));
    await billing.requestPurchase();
  };

/** Rejects when a purchase was not stored, so that its transaction stays unfinished. */
export const handlePurchaseOutcome =
  (outcome: PurchaseOutcome): AppThunk =>
  async (dispatch) => {
    if (outcome !== 'success') return void dispatch(setPurchaseStatus(outcome));
    try {
      await dispatch(saveOwnership(true));
    } catch (error) {
      dispatch(setPurchaseStatus('saveFailed'));
      throw error;
    }
  };

export const restorePurchase =
  (): AppThunk =>
  async (dispatch, getState, { billing }) => {
    if (isPurchaseBusy(getState().purchase.status)) return;
    dispatch(setPurchaseStatus('restoring'));
    const isOwned = await billing.restorePurchase().catch(() => null);
    if (isOwned === null) return void dispatch(setPurchaseStatus('unreachable'));
    if (!isOwned) return void dispatch(setPurchaseStatus('nothingToRestore'));
    await dispatch(saveOwnership(true)).catch(() => dispatch(setPurchaseStatus('saveFailed')));
  };
