import type { PartOfSpeech } from '../dictionary/entry';
import type { Lexicon } from '../dictionary/lexicon';
import { getPartOfSpeech, getSense, type Token } from '../token';

/** A token as patterns see it. Whitespace and punctuation are not terms; they end a clause. */
export interface Term {
  token: Token;
  /** The index of the token that this term is, or is a part of. */
  tokenIndex: number;
  clauseIndex: number;
  /** For ๆ, the word that it repeats, whose part of speech it shares. */
  repeatedToken: Token | null;
}

const CLAUSE_INITIAL_PARTS: PartOfSpeech[] = ['noun', 'pronoun', 'conjunction'];

const isForeignWord = ({ kind, word }: Token) =>
  kind === 'text' && /[\p{L}]{2}|[A-Za-z]/u.test(word);

/** 5555, or 555 at the end of the text, is laughter. It ends a clause, as an emoji does. */
function isLaughter(token: Token, nextToken: Token | undefined): boolean {
  return /^5{3,}$/.test(token.word) && (!nextToken || token.word.length > 3);
}

/** Thai puts spaces around numbers, names, foreign words and abbreviations. */
function isSpacedInClause({ kind, word }: Token): boolean {
  return kind === 'number' || kind === 'name' || kind === 'text' || /[.ฯ]$/.test(word);
}

/** True when one space between `previous` and `token` is a convention of spelling, not a pause. */
function isInnerSpace(previous: Term, token: Token): boolean {
  const partOfSpeech = getPartOfSpeech(token);
  if (partOfSpeech === 'conjunction') return false;
  if (previous.token.word.endsWith('ๆ')) {
    // A space always follows ๆ, so only the words on both sides tell whether the clause goes on.
    const isClauseIncomplete = CLAUSE_INITIAL_PARTS.includes(getTermPartOfSpeech(previous));
    return isClauseIncomplete || partOfSpeech === 'particle' || partOfSpeech === 'preposition';
  }
  return isSpacedInClause(previous.token) || isSpacedInClause(token);
}

export function createTerms(tokens: Token[]): Term[] {
  const terms: Term[] = [];
  let clauseIndex = 0;
  let separator = '';
  tokens.forEach((token, tokenIndex) => {
    const isPunctuation = token.kind === 'text' && !isForeignWord(token);
    if (isPunctuation || isLaughter(token, tokens[tokenIndex + 1])) {
      separator += token.word;
      return;
    }
    const previous = terms.at(-1);
    const continuesClause =
      separator === '' || (separator === ' ' && previous && isInnerSpace(previous, token));
    if (!continuesClause) clauseIndex++;
    separator = '';
    const repeatedToken = token.kind === 'repetition' && previous ? previous.token : null;
    terms.push({ token, tokenIndex, clauseIndex, repeatedToken });
  });
  return terms;
}

/** Returns the parts, or else the standard form, of a word that satisfies `shouldExpand`. */
export function expandTerm(
  term: Term,
  shouldExpand: (term: Term) => boolean,
  lexicon: Lexicon,
): Term[] {
  const { token } = term;
  if (token.kind !== 'word' || !token.entry || !shouldExpand(term)) return [term];
  const createTerm = (word: string) => ({
    ...term,
    token: { ...token, word, entry: lexicon.findEntry(word), senseIndex: 0 },
  });
  if (token.entry.parts.length === 0) return [createTerm(getStandardWord(term))];
  return token.entry.parts.flatMap((part) => expandTerm(createTerm(part), shouldExpand, lexicon));
}

/** A word without an entry, Thai or foreign, is most often a noun. */
export function getTermPartOfSpeech({ token, repeatedToken }: Term) {
  return getPartOfSpeech(repeatedToken ?? token) ?? 'noun';
}

/** A headword such as ค่อยๆ has no listed parts, but ๆ counts as its last part. */
export function getLastPart({ token: { entry } }: Term): string | undefined {
  return entry?.thai.endsWith('ๆ') ? 'ๆ' : entry?.parts.at(-1);
}

export function isYear({ token }: Term): boolean {
  return token.kind === 'number' && /^2[3-6]\d\d$/.test(token.word);
}

/** A chat spelling or an abbreviation also matches as its standard form. */
export function getStandardWord({ token }: Term): string {
  return getSense(token)?.standardForm ?? token.word;
}
