import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useAppContext } from '../../app-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { reloadHeartbeat } from '../../store/records-thunks';

const POLL_INTERVAL_MS = 2000;

export type ExtensionStatus = 'notEnabled' | 'needsAccess' | 'detected' | 'turnedOff';

/** Polls while the screen is visible. Only a heartbeat proves that website access is granted. */
export function useExtensionStatus(): ExtensionStatus {
  const { extensionStatus } = useAppContext();
  const dispatch = useAppDispatch();
  const hasHeartbeat = useAppSelector((state) => state.records.heartbeat !== null);
  const [isEnabled, setIsEnabled] = useState<boolean | null>(null);

  useFocusEffect(
    useCallback(() => {
      function pollStatus() {
        void dispatch(reloadHeartbeat());
        extensionStatus.isEnabled().then(setIsEnabled, () => setIsEnabled(null));
      }
      pollStatus();
      const timer = setInterval(pollStatus, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [dispatch, extensionStatus]),
  );

  if (hasHeartbeat) return isEnabled === false ? 'turnedOff' : 'detected';
  return isEnabled ? 'needsAccess' : 'notEnabled';
}
