import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import * as v from 'valibot';

import type { Language } from '../../engine/language';
import { normalizeText } from '../../engine/text/normalize';
import { findCodePointsEnd, MAX_SELECTION_LENGTH } from '../../engine/text/selection';
import type { RecordStorage } from '../services';
import { entitlementRecord, getLimits } from './entitlement';
import { languageSchema, timestampSchema } from './schemas';
import { createWrite, type RecordDefinition } from './snapshot';
import { runTransaction, updateRecord } from './transaction';

/** In code points. */
export const MAX_NOTE_LENGTH = 500;
const DIGEST_BYTE_COUNT = 12;

const createTextSchema = (maxLength: number) =>
  v.pipe(
    v.string(),
    v.check(
      (text) => findCodePointsEnd(text, maxLength) === text.length,
      `expected at most ${maxLength} code points`,
    ),
  );
export const selectionTextSchema = v.pipe(createTextSchema(MAX_SELECTION_LENGTH), v.nonEmpty());
const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

const phraseSchema = v.object({
  id: v.string(),
  /** Names the record, so that saving finds an existing phrase without reading the others. */
  digest: v.string(),
  thai: selectionTextSchema,
  /** Machine output in `lang`, or empty. */
  translation: v.string(),
  lang: languageSchema,
  note: noteSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type Phrase = v.InferOutput<typeof phraseSchema>;

/**
 * The digests of all phrases. A digest is added before its record is written and removed after
 * its record is deleted, so termination between two writes never leaves an unlisted record.
 */
export const phraseIndexRecord: RecordDefinition<string[]> = {
  key: 'phraseIndex',
  schema: v.array(v.string()),
  defaultValue: [],
};

export function getPhraseRecord(digest: string): RecordDefinition<Phrase | null> {
  return { key: `phrase:${digest}`, schema: phraseSchema, defaultValue: null };
}

/** Texts that differ only in whitespace runs or in how their spelling is encoded share a digest. */
export function getPhraseDigest(thai: string): string {
  const text = normalizeText(thai).text.replace(/\s+/g, ' ').trim();
  return bytesToHex(sha256(utf8ToBytes(text)).slice(0, DIGEST_BYTE_COUNT));
}

export interface PhraseDraft {
  /** A UUID, the same on every retry of this save. */
  id: string;
  thai: string;
  translation: string;
  lang: Language;
}

export type SaveResult =
  | { status: 'saved' }
  | { status: 'alreadySaved' }
  | { status: 'limitReached'; phraseCount: number; phraseLimit: number };

function insertPhrase(storage: RecordStorage, phrase: Phrase, isLimited: boolean) {
  const record = getPhraseRecord(phrase.digest);
  const records = [record, phraseIndexRecord, entitlementRecord];
  return runTransaction<SaveResult>(storage, records, (snapshot) => {
    const existingPhrase = snapshot.get(record);
    if (existingPhrase?.id === phrase.id) return { writes: [], result: { status: 'saved' } };
    const digests = snapshot.get(phraseIndexRecord);
    if (existingPhrase && digests.includes(phrase.digest)) {
      const write = createWrite(record, { ...existingPhrase, updatedAt: phrase.updatedAt });
      return { writes: [write], result: { status: 'alreadySaved' } };
    }
    const otherDigests = digests.filter((item) => item !== phrase.digest);
    const phraseCount = otherDigests.length;
    const { phraseLimit } = getLimits(snapshot.get(entitlementRecord));
    if (isLimited && phraseCount >= phraseLimit) {
      return { writes: [], result: { status: 'limitReached', phraseCount, phraseLimit } };
    }
    const writes = [
      createWrite(phraseIndexRecord, [...otherDigests, phrase.digest]),
      // A record is unlisted after its index was archived. Saving it again keeps its note.
      createWrite(record, { ...phrase, note: existingPhrase?.note ?? phrase.note }),
    ];
    return { writes, result: { status: 'saved' } };
  });
}

export async function savePhrase(storage: RecordStorage, draft: PhraseDraft, date: Date) {
  const timestamp = date.toISOString();
  const phrase = v.parse(phraseSchema, {
    ...draft,
    digest: getPhraseDigest(draft.thai),
    note: '',
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  return insertPhrase(storage, phrase, true);
}

/** Undoes a deletion. It ignores the limit, because a list may be above it after a refund. */
export async function restorePhrase(storage: RecordStorage, phrase: Phrase): Promise<void> {
  await insertPhrase(storage, phrase, false);
}

export function deletePhrase(storage: RecordStorage, digest: string): Promise<void> {
  const record = getPhraseRecord(digest);
  return runTransaction(storage, [phraseIndexRecord], (snapshot) => {
    const otherDigests = snapshot.get(phraseIndexRecord).filter((item) => item !== digest);
    const writes = [createWrite(record, null), createWrite(phraseIndexRecord, otherDigests)];
    return { writes, result: undefined };
  });
}

/** Resolves to the updated phrase, or to null when the phrase no longer exists. */
export async function updateNote(storage: RecordStorage, digest: string, note: string, date: Date) {
  const changes = { note: v.parse(noteSchema, note), updatedAt: date.toISOString() };
  const update = (phrase: Phrase | null) => phrase && { ...phrase, ...changes };
  return updateRecord(storage, getPhraseRecord(digest), update);
}

/** Gives a translation to a phrase that was saved without one. Any other phrase is unchanged. */
export async function fillTranslation(
  storage: RecordStorage,
  { thai, translation, lang }: Omit<PhraseDraft, 'id'>,
): Promise<void> {
  await updateRecord(storage, getPhraseRecord(getPhraseDigest(thai)), (phrase) =>
    phrase?.translation === '' ? { ...phrase, translation, lang } : phrase,
  );
}
