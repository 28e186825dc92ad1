import type { Entry, PartOfSpeech, Sense } from './dictionary/entry';

export type TokenKind =
  /** A dictionary headword. */
  | 'word'
  /** A Thai word without an entry. */
  | 'unknown'
  /** A personal name after a title. When it is also a headword, that entry gives its reading. */
  | 'name'
  /** Thai or Arabic digits. */
  | 'number'
  /** ๆ after a word. */
  | 'repetition'
  /** Whitespace, punctuation, other scripts and stray Thai marks. */
  | 'text';

export interface Token {
  kind: TokenKind;
  /** The text as typed. The surfaces of a text's tokens concatenate to that text. */
  surface: string;
  /** The normalized spelling: the headword for a word, Arabic digits for a number. */
  word: string;
  entry: Entry | null;
  /** The index in `entry.senses` of the sense that fits the context. */
  senseIndex: number;
  /** Null when the token has no reading, as for punctuation and Arabic digits. */
  ipa: string | null;
  /** The Western year, for a number that is a Buddhist Era year. */
  westernYear?: number;
}

export function getSense({ entry, senseIndex }: Token): Sense | null {
  return entry?.senses[senseIndex] ?? null;
}

export function getPartOfSpeech(token: Token): PartOfSpeech | null {
  if (token.kind === 'number') return 'numeral';
  if (token.kind === 'name') return 'noun';
  return getSense(token)?.pos ?? null;
}

/** True for a Thai word or name without an entry. Its reading is an estimate. */
export function isUnknownWord({ kind, entry }: Token): boolean {
  return kind === 'unknown' || (kind === 'name' && !entry);
}
