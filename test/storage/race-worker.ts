// Runs a numbered sequence of operations on a shared store, with seeded faults, and prints one
// JSON line for each acknowledged operation.
import fs from 'node:fs';

import * as fc from 'fast-check';

import {
  deletePhrase,
  getPhraseDigest,
  phraseIndexRecord,
  savePhrase,
} from '../../src/core/records/phrases';
import { recordLookup } from '../../src/core/records/unknown-words';
import type { RecordStorage } from '../../src/core/services';
import { createFileStorage, createFileStore } from '../fakes/file-storage';

const KILL_PERCENT = 2;
const LOST_REPLY_PERCENT = 10;
const LOOKUP_WORD_COUNT = 10;
/** A deletion targets the save that many operations earlier. */
const DELETION_LAG = 4;

const { directory, workerName, startIndex, endIndex, seed } = JSON.parse(process.argv[2]);
const percentiles = fc.sample(fc.noBias(fc.nat(99)), { seed, numRuns: 10_000 });
const isFaultDue = (percent: number) => percentiles.pop()! < percent;
/** Synchronous, so that a kill cannot lose a line. */
const report = (event: object) => fs.writeSync(1, `${JSON.stringify(event)}\n`);

const store = createFileStore(directory);
const fileStorage = createFileStorage(directory, {
  ...store,
  setItem(key, value) {
    store.setItem(key, value);
    if (key === phraseIndexRecord.key) report({ phraseCount: JSON.parse(value).length });
    if (isFaultDue(KILL_PERCENT)) process.kill(process.pid, 'SIGKILL');
  },
});
const storage: RecordStorage = {
  ...fileStorage,
  async commitWrites(expectedRevision, writes) {
    const isCommitted = await fileStorage.commitWrites(expectedRevision, writes);
    if (isFaultDue(LOST_REPLY_PERCENT)) throw new Error('the reply was lost');
    return isCommitted;
  },
};

/** Deleting some earlier phrases keeps both processes competing for the last free slot. */
async function runOperation(index: number) {
  const id = `${workerName}-${index}`;
  if (index % 3 === 0) {
    const word = `คำ${index % LOOKUP_WORD_COUNT}ใหม่`;
    await recordLookup(storage, { operationId: id, words: [word], date: new Date() });
    return { lookedUpWord: word };
  }
  if (index % 6 === 5) {
    const deletedText = `${workerName}-${index - DELETION_LAG}`;
    await deletePhrase(storage, getPhraseDigest(deletedText));
    return { deletedText };
  }
  const { status } = await savePhrase(
    storage,
    { id, thai: id, translation: '', lang: 'ja' },
    new Date(),
  );
  return status === 'limitReached' ? { refusedText: id } : { savedText: id };
}

async function runOperations() {
  for (let index = startIndex; index < endIndex; index++) {
    report({ index, ...(await runOperation(index)) });
  }
}

// Like a kill, a failure after the last retry leaves the operation to the next process.
runOperations().catch(() => process.kill(process.pid, 'SIGKILL'));
