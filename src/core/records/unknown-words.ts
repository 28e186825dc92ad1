import * as v from 'valibot';

import type { RecordStorage } from '../services';
import { entitlementRecord, getLimits } from './entitlement';
import { timestampSchema } from './schemas';
import { createWrite, type RecordDefinition } from './snapshot';
import { runTransaction, updateRecord } from './transaction';

const MAX_OPERATION_ID_COUNT = 256;

const unknownWordSchema = v.object({
  word: v.string(),
  count: v.pipe(v.number(), v.integer(), v.minValue(1)),
  lastSeenAt: timestampSchema,
});
/** One value, so that a count and the id that prevents counting twice are written together. */
const historySchema = v.object({
  words: v.array(unknownWordSchema),
  operationIds: v.array(v.string()),
});

export type UnknownWord = v.InferOutput<typeof unknownWordSchema>;

export const unknownWordHistoryRecord: RecordDefinition<v.InferOutput<typeof historySchema>> = {
  key: 'unknownWords',
  schema: historySchema,
  defaultValue: { words: [], operationIds: [] },
};

/** The unknown words of one selection. */
interface Lookup {
  /** The same on every retry of this lookup. */
  operationId: string;
  words: string[];
  date: Date;
}

export function compareByLastSeen(left: UnknownWord, right: UnknownWord): number {
  return Date.parse(right.lastSeenAt) - Date.parse(left.lastSeenAt);
}

function applyLookup(history: UnknownWord[], { words, date }: Lookup, limit: number) {
  const lookupWords = new Set(words);
  const storedWords = new Set(history.map(({ word }) => word));
  const lastSeenAt = date.toISOString();
  const countedWords = history
    .filter(({ word }) => lookupWords.has(word))
    .map(({ word, count }) => ({ word, count: count + 1, lastSeenAt }));
  const otherWords = history.filter(({ word }) => !lookupWords.has(word)).sort(compareByLastSeen);
  // A history above the limit, after a refund, keeps every word and gains none.
  if (history.length > limit) return [...countedWords, ...otherWords];
  const newWords = [...lookupWords]
    .filter((word) => !storedWords.has(word))
    .map((word) => ({ word, count: 1, lastSeenAt }));
  return [...countedWords, ...newWords, ...otherWords].slice(0, limit);
}

/** Counts each word once. When the history is full, the least recently seen words are dropped. */
export async function recordLookup(storage: RecordStorage, lookup: Lookup): Promise<void> {
  if (lookup.words.length === 0) return;
  await runTransaction(storage, [unknownWordHistoryRecord, entitlementRecord], (snapshot) => {
    const { words, operationIds } = snapshot.get(unknownWordHistoryRecord);
    if (operationIds.includes(lookup.operationId)) return { writes: [], result: null };
    const { unknownWordLimit } = getLimits(snapshot.get(entitlementRecord));
    const history = {
      words: applyLookup(words, lookup, unknownWordLimit),
      operationIds: [...operationIds, lookup.operationId].slice(-MAX_OPERATION_ID_COUNT),
    };
    return { writes: [createWrite(unknownWordHistoryRecord, history)], result: null };
  });
}

export async function deleteUnknownWords(storage: RecordStorage, words: string[]): Promise<void> {
  const deletedWords = new Set(words);
  await updateRecord(storage, unknownWordHistoryRecord, (history) => ({
    ...history,
    words: history.words.filter(({ word }) => !deletedWords.has(word)),
  }));
}
