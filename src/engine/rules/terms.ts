import type { PartOfSpeech } from '../dictionary/entry';
import type { Lexicon } from '../dictionary/lexicon';
import { getPartOfSpeech, type Token } from '../token';
import type { FeatureCache, Features } from './features';
import type { TermTest } from './term-tests';

/** A token as patterns see it. Whitespace and punctuation are not terms; they end a clause. */
export interface Term {
  token: Token;
  /** The index of the token that this term is, or is a part of. */
  tokenIndex: number;
  clauseIndex: number;
  /** Those of the token's current sense. ๆ has the part of speech of the word that it repeats. */
  features: Features;
}

const CLAUSE_INITIAL_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'pronoun', 'conjunction'];

const isForeignWord = ({ kind, word }: Token) =>
  kind === 'text' && /[\p{L}]{2}|[A-Za-z]/u.test(word);

/** 5555, or 555 at the end of the text, is laughter. It ends a clause, as an emoji does. */
function isLaughter(token: Token, nextToken: Token | undefined): boolean {
  return (
    token.kind === 'number' && /^5{3,}$/.test(token.word) && (!nextToken || token.word.length > 3)
  );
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
    const isClauseIncomplete = CLAUSE_INITIAL_PARTS_OF_SPEECH.includes(previous.features.pos);
    return isClauseIncomplete || partOfSpeech === 'particle' || partOfSpeech === 'preposition';
  }
  return isSpacedInClause(previous.token) || isSpacedInClause(token);
}

export function createTerms(tokens: Token[], featureCache: FeatureCache): Term[] {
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
    const repeatedPos = token.kind === 'repetition' ? previous?.features.pos : undefined;
    terms.push({
      token,
      tokenIndex,
      clauseIndex,
      features: featureCache.getFeatures(token, repeatedPos),
    });
  });
  return terms;
}

/** Returns the parts, or else the standard form, of a word that satisfies `shouldExpand`. */
export function expandTerm(term: Term, shouldExpand: TermTest, lexicon: Lexicon): Term[] {
  const { token, features } = term;
  if (!shouldExpand(features)) return [term];
  function createTerm(word: string): Term {
    const wordToken = { ...token, word, entry: lexicon.findEntry(word), senseIndex: 0 };
    return {
      ...term,
      token: wordToken,
      features: lexicon.rules.featureCache.getFeatures(wordToken),
    };
  }
  if (features.parts.length === 0) return [createTerm(features.standardWord)];
  return features.parts.flatMap((part) => expandTerm(createTerm(part), shouldExpand, lexicon));
}
