import type { Phrase } from '../../../core/records/phrases';
import { mapInBatches } from './map-in-batches';

type SearchablePhrase = Pick<Phrase, 'thai' | 'translation'>;

/** The store keeps the object of an unchanged phrase, so each phrase is folded once. */
const searchIndex = new WeakMap<SearchablePhrase, string>();

const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE00-\uFE0F\uFEFF]/g;

/**
 * Removes differences of case, width, whitespace and Thai encoding. The engine's normalizeText
 * also tracks offsets, which is too slow for a million characters.
 */
function foldText(text: string): string {
  return (
    text
      .replace(INVISIBLE_CHARACTERS, '')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/\s+/g, ' ')
      .replace(/เเ/g, 'แ')
      // A tone mark follows a vowel mark, but precedes the ring of sara am, which NFKC splits off.
      .replace(/([่-๋])([ัิ-ื])/g, '$2$1')
      .replace(/ํ([่-๋])/g, '$1ํ')
  );
}

/** A folded query has no line break, so it cannot span both fields. */
function getSearchText(phrase: SearchablePhrase): string {
  const text =
    searchIndex.get(phrase) ?? `${foldText(phrase.thai)}\n${foldText(phrase.translation)}`;
  searchIndex.set(phrase, text);
  return text;
}

/** Folds `phrases` in the background, so that a keystroke only compares strings. */
export async function indexPhrases(phrases: SearchablePhrase[]): Promise<void> {
  await mapInBatches(
    phrases.filter((phrase) => !searchIndex.has(phrase)),
    getSearchText,
  );
}

/** Returns the phrases whose Thai text or translation contains `query`, in list order. */
export function searchPhrases<Item extends SearchablePhrase>(
  phrases: Item[],
  query: string,
): Item[] {
  const foldedQuery = foldText(query).trim();
  if (foldedQuery === '') return phrases;
  return phrases.filter((phrase) => getSearchText(phrase).includes(foldedQuery));
}
