import type { Phrase } from '../../../core/records/phrases';

type SearchablePhrase = Pick<Phrase, 'thai' | 'translation'>;

export type SearchIndex<Item> = { phrase: Item; text: string }[];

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

/** Build it once for each list. A folded query has no line break, so it cannot span both fields. */
export function createSearchIndex<Item extends SearchablePhrase>(
  phrases: Item[],
): SearchIndex<Item> {
  return phrases.map((phrase) => ({
    phrase,
    text: `${foldText(phrase.thai)}\n${foldText(phrase.translation)}`,
  }));
}

/** Returns the phrases whose Thai text or translation contains `query`, in list order. */
export function searchPhrases<Item>(index: SearchIndex<Item>, query: string): Item[] {
  const foldedQuery = foldText(query).trim();
  return index.filter(({ text }) => text.includes(foldedQuery)).map(({ phrase }) => phrase);
}
