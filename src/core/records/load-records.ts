import type { RecordStorage } from '../services';
import { type Entitlement, entitlementRecord } from './entitlement';
import { type Heartbeat, heartbeatRecord } from './heartbeat';
import { linkKeyRecord } from './link-key';
import { getPhraseRecord, type Phrase, phraseIndexRecord } from './phrases';
import { readyLanguagesRecord } from './ready-languages';
import { type Settings, settingsRecord } from './settings';
import { createWrite, readSnapshot } from './snapshot';
import { runTransaction } from './transaction';
import { type UnknownWord, unknownWordHistoryRecord } from './unknown-words';

export interface StoredRecords {
  settings: Settings;
  entitlement: Entitlement;
  heartbeat: Heartbeat | null;
  /** Newest first. */
  phrases: Phrase[];
  unknownWords: UnknownWord[];
  /** The records that failed validation. Their defaults stand in for them above. */
  unreadableKeys: string[];
}

const FIXED_RECORDS = [
  settingsRecord,
  entitlementRecord,
  heartbeatRecord,
  phraseIndexRecord,
  unknownWordHistoryRecord,
  readyLanguagesRecord,
  linkKeyRecord,
];

/** Removes the index entries that an interrupted save or deletion left without a record. */
function pruneIndex(storage: RecordStorage, digests: string[]): Promise<void> {
  const records = [phraseIndexRecord, ...digests.map(getPhraseRecord)];
  return runTransaction(storage, records, (snapshot) => {
    const isDangling = (digest: string) =>
      digests.includes(digest) && snapshot.getJson(getPhraseRecord(digest).key) === null;
    const index = snapshot.get(phraseIndexRecord).filter((digest) => !isDangling(digest));
    return { writes: [createWrite(phraseIndexRecord, index)], result: undefined };
  });
}

async function loadPhrases(storage: RecordStorage, digests: string[], unreadableKeys: string[]) {
  const snapshot = await readSnapshot(storage, digests.map(getPhraseRecord));
  const danglingDigests = digests.filter(
    (digest) => snapshot.getJson(getPhraseRecord(digest).key) === null,
  );
  // The phrases are readable even when the store refuses writes. The next load prunes again.
  if (danglingDigests.length > 0) await pruneIndex(storage, danglingDigests).catch(() => {});
  return digests
    .flatMap((digest) => snapshot.getOrReport(getPhraseRecord(digest), unreadableKeys) ?? [])
    .reverse()
    .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
}

/** Reads the whole store. One unreadable record does not hide the others. */
export async function loadRecords(storage: RecordStorage): Promise<StoredRecords> {
  const snapshot = await readSnapshot(storage, FIXED_RECORDS);
  const unreadableKeys: string[] = [];
  snapshot.getOrReport(readyLanguagesRecord, unreadableKeys);
  snapshot.getOrReport(linkKeyRecord, unreadableKeys);
  const digests = snapshot.getOrReport(phraseIndexRecord, unreadableKeys);
  return {
    settings: snapshot.getOrReport(settingsRecord, unreadableKeys),
    entitlement: snapshot.getOrReport(entitlementRecord, unreadableKeys),
    heartbeat: snapshot.getOrReport(heartbeatRecord, unreadableKeys),
    unknownWords: snapshot.getOrReport(unknownWordHistoryRecord, unreadableKeys).words,
    phrases: await loadPhrases(storage, digests, unreadableKeys),
    unreadableKeys,
  };
}

/** Moves unreadable records to archive keys, at the user's request, so that writing works again. */
export function archiveRecords(storage: RecordStorage, keys: string[], date: Date): Promise<void> {
  const records = keys.map((key) => ({ key }));
  return runTransaction(storage, records, (snapshot) => ({
    writes: keys
      .filter((key) => snapshot.getJson(key) !== null)
      .flatMap((key) => [
        { key: `archive:${date.toISOString()}:${key}`, value: snapshot.getJson(key) },
        { key, value: null },
      ]),
    result: undefined,
  }));
}
