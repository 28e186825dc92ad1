import { savePhrase } from '../../src/core/records/phrases';
import { recordLookup } from '../../src/core/records/unknown-words';
import type { RecordStorage } from '../../src/core/services';

/** Returns a date `minutes` after a fixed start. */
export const createDate = (minutes = 0) => new Date(Date.UTC(2027, 0, 1, 0, minutes));

export function saveText(storage: RecordStorage, thai: string, minutes = 0) {
  const draft = { id: `${thai}-${minutes}`, thai, translation: '', lang: 'ja' as const };
  return savePhrase(storage, draft, createDate(minutes));
}

/** Saves "วลี 0", "วลี 1" and so on, a minute apart. */
export async function fillPhrases(storage: RecordStorage, count: number) {
  for (let index = 0; index < count; index++) await saveText(storage, `วลี ${index}`, index);
}

export function lookUpWords(storage: RecordStorage, words: string[], minutes = 0) {
  return recordLookup(storage, {
    operationId: `${words}-${minutes}`,
    words,
    date: createDate(minutes),
  });
}

/** Looks up "คำ0", "คำ1" and so on, a minute apart. */
export async function fillUnknownWords(storage: RecordStorage, count: number) {
  for (let index = 0; index < count; index++) await lookUpWords(storage, [`คำ${index}`], index);
}

/** Wraps `storage` so that its first commit succeeds but reports an error. */
export function loseFirstReply(storage: RecordStorage): RecordStorage {
  let isFirstCommit = true;
  return {
    ...storage,
    async commitWrites(expectedRevision, writes) {
      const isCommitted = await storage.commitWrites(expectedRevision, writes);
      if (!isFirstCommit) return isCommitted;
      isFirstCommit = false;
      throw new Error('the reply was lost');
    },
  };
}

export async function writeRawRecord(storage: RecordStorage, key: string, value: string | null) {
  const { revision } = await storage.readRecords([]);
  await storage.commitWrites(revision, [{ key, value }]);
}
