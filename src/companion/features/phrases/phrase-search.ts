import type { Phrase } from '../../../core/records/phrases';
import { normalizeText } from '../../../engine/text/normalize';
import { mapInBatches } from './map-in-batches';

type SearchablePhrase = Pick<Phrase, 'thai' | 'translation'>;

/** The store keeps the object of an unchanged phrase, so each phrase is folded once. */
const searchIndex = new WeakMap<SearchablePhrase, string>();

/** Removes differences of Thai encoding, invisible characters, width, case and whitespace. */
function foldText(text: string): string {
  return normalizeText(text.replace(/\p{Default_Ignorable_Code_Point}/gu, ''))
    .text.normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ');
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
