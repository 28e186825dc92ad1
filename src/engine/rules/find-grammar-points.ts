import type { Lexicon } from '../dictionary/lexicon';
import { type MatchedTerm, matchPattern } from './match-pattern';
import { selectSenses } from './select-senses';
import { expandTerms, type Term } from './terms';

export const MAX_GRAMMAR_POINT_COUNT = 5;

export interface GrammarPoint {
  ruleId: string;
  /** The matched tokens, in text order. Tokens that a separated pair skips are left out. */
  tokenIndexes: number[];
  /** The subset of `tokenIndexes` that carries the grammar. */
  keyTokenIndexes: number[];
}

/** Expands the words of the class `split`, and selects senses for the words that replace them. */
function createGrammarTerms(terms: Term[], lexicon: Lexicon): Term[] {
  const { rules } = lexicon;
  const shouldExpand = rules.getTermTest('@split');
  if (!terms.some(shouldExpand)) return terms;
  const expandedTerms = expandTerms(terms, shouldExpand, lexicon);
  const originalTerms = new Set(terms);
  const newIndexes = [...expandedTerms.keys()].filter(
    (index) => !originalTerms.has(expandedTerms[index]!),
  );
  selectSenses(expandedTerms, rules, newIndexes);
  return expandedTerms;
}

const getTokenIndexes = (matchedTerms: MatchedTerm[]) => [
  ...new Set(matchedTerms.map(({ term }) => term.tokenIndex)),
];

/** Returns the most useful grammar points, each at its first occurrence. */
export function findGrammarPoints(terms: Term[], lexicon: Lexicon): GrammarPoint[] {
  const grammarTerms = createGrammarTerms(terms, lexicon);
  const matches = new Map<string, { rank: number; matchedTerms: MatchedTerm[] }>();
  grammarTerms.forEach((term, index) => {
    for (const { ruleId, rank, pattern } of lexicon.rules.getGrammarRules(term)) {
      const matchedTerms = !matches.has(ruleId) && matchPattern(pattern, grammarTerms, index);
      if (matchedTerms) matches.set(ruleId, { rank, matchedTerms });
    }
  });
  return [...matches]
    .sort(([, left], [, right]) => left.rank - right.rank)
    .slice(0, MAX_GRAMMAR_POINT_COUNT)
    .map(([ruleId, { matchedTerms }]) => ({
      ruleId,
      tokenIndexes: getTokenIndexes(matchedTerms),
      keyTokenIndexes: getTokenIndexes(matchedTerms.filter(({ isKey }) => isKey)),
    }));
}
