import { createMMKV } from 'react-native-mmkv';

import type { StorageLockModule } from '../../../modules/native-services';
import type { RecordStorage } from '../../core/services';

/** RecordStore.swift uses the same id and key. */
const STORE_ID = 'records';
const REVISION_KEY = 'revision';

/** The store is in the app group that the Info.plist key AppGroupIdentifier names. */
export function createMmkvStorage(lock: StorageLockModule): RecordStorage {
  const store = createMMKV({
    id: STORE_ID,
    mode: 'multi-process',
    recoveryStrategy: 'recover-on-error',
  });

  /** `action` must be synchronous: iOS terminates an app that is suspended while holding the lock. */
  function runWithLock<Result>(action: () => Result): Result {
    lock.acquireLock();
    try {
      return action();
    } finally {
      lock.releaseLock();
    }
  }

  function readRevision(): number {
    const revision = Number(store.getString(REVISION_KEY) ?? 0);
    if (!Number.isInteger(revision)) throw new Error('the stored revision is not an integer');
    return revision;
  }

  return {
    readRecords: async (keys) =>
      runWithLock(() => ({
        revision: readRevision(),
        values: keys.map((key) => store.getString(key) ?? null),
      })),
    commitWrites: async (expectedRevision, writes) =>
      runWithLock(() => {
        if (readRevision() !== expectedRevision) return false;
        store.set(REVISION_KEY, String(expectedRevision + 1));
        for (const { key, value } of writes) {
          if (value === null) store.remove(key);
          else store.set(key, value);
        }
        return true;
      }),
  };
}
