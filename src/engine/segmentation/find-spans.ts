import type { Entry } from '../dictionary/entry';
import type { Lexicon } from '../dictionary/lexicon';
import type { TokenKind } from '../token';
import { segmentRun } from './segment';
import type { Span } from './span';

const CONSONANT_CLUSTER = '[เ-ไ]*[ก-ฮ][ะ-ฺๅ็-๎]*';
/** Splits normalized text by script. Vowels and marks without a consonant count as other text. */
const RUN = new RegExp(
  [
    `((?:${CONSONANT_CLUSTER}|[ฯๆ])(?:${CONSONANT_CLUSTER}|[ฯๆ]|\\.(?!\\.))*)`,
    '([0-9๐-๙]+(?:[.,:][0-9๐-๙]+)*)',
    '\\s+',
    '[เ-ไ]+',
    '[^ก-ฯเ-ไๆ0-9๐-๙\\s]+',
  ].join('|'),
  'g',
);
/** A symbol, or one letter alone or repeated, as in a list marker or a typing error. */
const NON_WORD = /^(?:[.ฯ]|([ก-ฮ])\1*[.์]?)$/;

function getKind(spelling: string, entry: Entry | null): TokenKind {
  if (spelling === 'ๆ') return 'repetition';
  if (entry) return 'word';
  return NON_WORD.test(spelling) ? 'text' : 'unknown';
}

/** ฯ belongs to the word that it shortens, and ๆ after ๆ, or after a word such as จริงๆ, adds nothing. */
function continuesSpan(previous: Span, kind: TokenKind, spelling: string): boolean {
  if (spelling === 'ฯ') return previous.kind === 'word' || previous.kind === 'unknown';
  return kind === 'repetition' && (previous.entry?.thai.endsWith('ๆ') ?? false);
}

function findThaiSpans(run: string, offset: number, lexicon: Lexicon): Span[] {
  const spans: Span[] = [];
  for (const { start, end, entryId } of segmentRun(run, lexicon)) {
    const spelling = run.slice(start, end);
    const entry = entryId === null ? lexicon.findEntry(spelling) : lexicon.getEntry(entryId);
    const kind = getKind(spelling, entry);
    const previous = spans.at(-1);
    if (previous && continuesSpan(previous, kind, spelling)) previous.end = offset + end;
    else spans.push({ kind, start: offset + start, end: offset + end, entry });
  }
  return spans;
}

/** Covers the normalized `text` with words, numbers and other text. */
export function findSpans(text: string, lexicon: Lexicon): Span[] {
  const spans: Span[] = [];
  for (const { 0: run, 1: thaiRun, 2: digits, index } of text.matchAll(RUN)) {
    if (thaiRun) {
      // A long run has more spans than a call can take as spread arguments.
      for (const span of findThaiSpans(run, index, lexicon)) spans.push(span);
    } else {
      const kind = digits ? 'number' : 'text';
      spans.push({ kind, start: index, end: index + run.length, entry: null });
    }
  }
  return spans;
}
