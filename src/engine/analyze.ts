import type { Lexicon } from './dictionary/lexicon';
import { assignReadings } from './readings/assign-readings';
import { convertBuddhistYears } from './rules/buddhist-years';
import { findGrammarPoints, type GrammarPoint } from './rules/find-grammar-points';
import { selectSenses } from './rules/select-senses';
import { isPhrase, splitPhrases } from './rules/split-phrases';
import { createTerms, type Term } from './rules/terms';
import type { Selection } from './text/selection';
import { isUnknownWord, type Token } from './token';
import { tokenize } from './tokenize';

export interface Analysis {
  tokens: Token[];
  /** At most five, the most useful first. */
  grammarPoints: GrammarPoint[];
  /** The distinct words without an entry, in text order. */
  unknownWords: string[];
}

function findUnknownWords(tokens: Token[], isShortened: boolean): string[] {
  // The last token of a shortened selection may be a fragment of a known word.
  const completeTokens = isShortened ? tokens.slice(0, -1) : tokens;
  return [...new Set(completeTokens.filter(isUnknownWord).map(({ word }) => word))];
}

function createTermsWithSenses(tokens: Token[], { rules }: Lexicon): Term[] {
  const terms = createTerms(tokens, rules.featureCache);
  selectSenses(terms, rules);
  return terms;
}

/** The engine's pipeline. It is pure, synchronous and independent of the explanation language. */
export function analyzeSelection({ text, isShortened }: Selection, lexicon: Lexicon): Analysis {
  let tokens = tokenize(text, lexicon);
  let terms = createTermsWithSenses(tokens, lexicon);
  if (tokens.some(isPhrase)) {
    tokens = splitPhrases(tokens, lexicon);
    terms = createTermsWithSenses(tokens, lexicon);
  }
  convertBuddhistYears(terms, lexicon.rules);
  assignReadings(tokens);
  return {
    tokens,
    grammarPoints: findGrammarPoints(terms, lexicon),
    unknownWords: findUnknownWords(tokens, isShortened),
  };
}
