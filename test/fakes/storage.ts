import type { RecordStorage } from '../../src/core/services';

const REVISION_KEY = 'revision';

/** The part of the Web Storage interface that the fake store needs. */
export type KeyValueStore = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export function createMemoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

/** Each call is synchronous, so it is atomic within one process. */
export function createFakeStorage(store = createMemoryStore()): RecordStorage {
  const getRevision = () => Number(store.getItem(REVISION_KEY) ?? 0);
  return {
    readRecords: async (keys) => ({
      revision: getRevision(),
      values: keys.map((key) => store.getItem(key)),
    }),
    async commitWrites(expectedRevision, writes) {
      if (getRevision() !== expectedRevision) return false;
      store.setItem(REVISION_KEY, String(expectedRevision + 1));
      for (const { key, value } of writes) {
        if (value === null) store.removeItem(key);
        else store.setItem(key, value);
      }
      return true;
    },
  };
}

/** Wraps `storage` so that a commit rejects while `isFailing` returns true. */
export function failWritesWhile(storage: RecordStorage, isFailing: () => boolean): RecordStorage {
  return {
    ...storage,
    async commitWrites(expectedRevision, writes) {
      if (isFailing()) throw new Error('the store is failing');
      return storage.commitWrites(expectedRevision, writes);
    },
  };
}
