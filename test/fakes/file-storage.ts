import fs from 'node:fs';
import path from 'node:path';

import { waitForLockSync } from 'fs-native-extensions';

import type { RecordStorage } from '../../src/core/services';
import { createFakeStorage, type KeyValueStore } from './storage';

/** One file for each key. Like MMKV, it is atomic for one key only. */
export function createFileStore(directory: string): KeyValueStore {
  fs.mkdirSync(directory, { recursive: true });
  const getPath = (key: string) => path.join(directory, `${encodeURIComponent(key)}.json`);
  return {
    getItem: (key) => (fs.existsSync(getPath(key)) ? fs.readFileSync(getPath(key), 'utf8') : null),
    setItem(key, value) {
      const temporaryPath = path.join(directory, `${process.pid}.tmp`);
      fs.writeFileSync(temporaryPath, value);
      fs.renameSync(temporaryPath, getPath(key));
    },
    removeItem: (key) => fs.rmSync(getPath(key), { force: true }),
  };
}

/** The kernel releases the lock when the descriptor closes, also in a process that is killed. */
function runWithLock<T>(directory: string, operation: () => T): T {
  const descriptor = fs.openSync(path.join(directory, 'lock'), 'a+');
  try {
    waitForLockSync(descriptor);
    return operation();
  } finally {
    fs.closeSync(descriptor);
  }
}

/** A store that several processes can share. Wrap `store` to inject a fault between two writes. */
export function createFileStorage(
  directory: string,
  store = createFileStore(directory),
): RecordStorage {
  // Its calls finish their work synchronously, so the lock covers all of it.
  const storage = createFakeStorage(store);
  return {
    readRecords: async (keys) => runWithLock(directory, () => storage.readRecords(keys)),
    commitWrites: async (expectedRevision, writes) =>
      runWithLock(directory, () => storage.commitWrites(expectedRevision, writes)),
  };
}
