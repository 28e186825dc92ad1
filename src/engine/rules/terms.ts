import type { Lexicon } from '../dictionary/lexicon';
import { getPartOfSpeech, getSense, type Token } from '../token';

/** A token as patterns see it. Whitespace and punctuation are not terms; they end a clause. */
export interface Term {
  token: Token;
  /** The index of the token that this term is, or is a part of. */
  tokenIndex: number;
  clauseIndex: number;
}

const isForeignWord = ({ kind, word }: Token) =>
  kind === 'text' && /[\p{L}]{2}|[A-Za-z]/u.test(word);

/** Thai puts spaces around numbers, foreign words and abbreviations without ending the clause. */
function isSpacedInClause(token: Token): boolean {
  return (
    token.kind === 'number' ||
    token.kind === 'name' ||
    token.kind === 'text' ||
    /[.ฯ]$/.test(token.word)
  );
}

export function createTerms(tokens: Token[]): Term[] {
  const terms: Term[] = [];
  let clauseIndex = 0;
  let separator = '';
  tokens.forEach((token, tokenIndex) => {
    if (token.kind === 'text' && !isForeignWord(token)) {
      separator += token.word;
      return;
    }
    const previous = terms.at(-1)?.token;
    const isInnerSpace = separator === ' ' && previous && [previous, token].some(isSpacedInClause);
    if (separator !== '' && !isInnerSpace) clauseIndex++;
    separator = '';
    terms.push({ token, tokenIndex, clauseIndex });
  });
  return terms;
}

/** Replaces each term that is one of `compounds` by a term for each of its parts. */
export function splitCompounds(terms: Term[], compounds: Set<string>, lexicon: Lexicon): Term[] {
  return terms.flatMap((term) => {
    const { entry } = term.token;
    if (!entry?.parts.length || !compounds.has(entry.thai)) return term;
    const partTerms = entry.parts.map((word) => ({
      ...term,
      token: { ...term.token, word, entry: lexicon.findEntry(word), senseIndex: 0 },
    }));
    return splitCompounds(partTerms, compounds, lexicon);
  });
}

/** A word without an entry, Thai or foreign, is most often a noun. */
export function getTermPartOfSpeech({ token }: Term) {
  return getPartOfSpeech(token) ?? 'noun';
}

/** A chat spelling or an abbreviation also matches as its standard form. */
export function getStandardWord({ token }: Term): string {
  return getSense(token)?.standardForm ?? token.word;
}
