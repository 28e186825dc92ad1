import type { Entry } from './dictionary/entry';
import type { Lexicon } from './dictionary/lexicon';
import { convertToArabicDigits } from './readings/numbers';
import { segmentRun } from './segmentation/segment';
import { normalizeText } from './text/normalize';
import type { Token, TokenKind } from './token';

const CONSONANT_CLUSTER = '[เ-ไ]*[ก-ฮ][ะ-ฺๅ็-๎]*';
/** Splits normalized text by script. Vowels and marks without a consonant count as other text. */
const RUN = new RegExp(
  [
    `(?<thai>(?:${CONSONANT_CLUSTER}|[ฯๆ])(?:${CONSONANT_CLUSTER}|[ฯๆ]|\\.(?!\\.))*)`,
    '(?<number>[0-9๐-๙]+(?:[.,:][0-9๐-๙]+)*)',
    '\\s+',
    '[เ-ไ]+',
    '[^ก-ฯเ-ไๆ0-9๐-๙\\s]+',
  ].join('|'),
  'g',
);

/** Splits `typedText` into tokens. Each word has its first sense, and no token has a reading yet. */
export function tokenize(typedText: string, lexicon: Lexicon): Token[] {
  const { text, typedOffsets } = normalizeText(typedText);
  const tokens: Token[] = [];

  function addToken(kind: TokenKind, start: number, end: number, entry: Entry | null = null) {
    const surface = typedText.slice(typedOffsets[start], typedOffsets[end]);
    const spelling = entry?.thai ?? text.slice(start, end);
    const word = kind === 'number' ? convertToArabicDigits(spelling) : spelling;
    tokens.push({ kind, surface, word, entry, senseIndex: 0, ipa: null });
  }

  for (const { 0: run, index, groups = {} } of text.matchAll(RUN)) {
    if (!groups.thai) {
      addToken(groups.number ? 'number' : 'text', index, index + run.length);
      continue;
    }
    for (const { start, end, entryId } of segmentRun(run, lexicon)) {
      const entry = entryId === null ? null : lexicon.getEntry(entryId);
      const kind = entry ? 'word' : /[ก-ฮ]/.test(run.slice(start, end)) ? 'unknown' : 'text';
      addToken(entry?.thai === 'ๆ' ? 'repetition' : kind, index + start, index + end, entry);
    }
  }
  if (text === '' && typedText !== '') {
    tokens.push({
      kind: 'text',
      surface: typedText,
      word: '',
      entry: null,
      senseIndex: 0,
      ipa: null,
    });
  }
  return tokens;
}
