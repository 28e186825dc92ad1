import type { Lexicon } from '../dictionary/lexicon';
import { type MatchedTerm, matchPattern } from './match-pattern';
import type { GrammarRule } from './rule-set';
import { selectSenses } from './select-senses';
import type { TermTest } from './term-tests';
import { expandTerm, type Term } from './terms';

const MAX_GRAMMAR_POINT_COUNT = 5;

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
  const isInSplitClass = rules.getTermTest('@split');
  const shouldExpand: TermTest = (features) => features.kind === 'word' && isInSplitClass(features);
  const expandedTerms: Term[] = [];
  const newIndexes: number[] = [];
  for (const term of terms) {
    if (!shouldExpand(term.features)) {
      expandedTerms.push(term);
      continue;
    }
    for (const expandedTerm of expandTerm(term, shouldExpand, lexicon)) {
      newIndexes.push(expandedTerms.length);
      expandedTerms.push(expandedTerm);
    }
  }
  selectSenses(expandedTerms, rules, newIndexes);
  return expandedTerms;
}

const getTokenIndexes = (matchedTerms: MatchedTerm[]) => [
  ...new Set(matchedTerms.map(({ term }) => term.tokenIndex)),
];

/** Returns the most useful grammar points, each at its first occurrence. */
export function findGrammarPoints(terms: Term[], lexicon: Lexicon): GrammarPoint[] {
  const grammarTerms = createGrammarTerms(terms, lexicon);
  const candidates: { rule: GrammarRule; index: number }[] = [];
  grammarTerms.forEach((term, index) => {
    for (const rule of lexicon.rules.getGrammarRules(term.features))
      candidates.push({ rule, index });
  });
  candidates.sort((left, right) => left.rule.rank - right.rule.rank);
  const points: GrammarPoint[] = [];
  for (const { rule, index } of candidates) {
    if (points.length === MAX_GRAMMAR_POINT_COUNT) break;
    if (points.at(-1)?.ruleId === rule.ruleId) continue;
    const matchedTerms = matchPattern(rule.pattern, grammarTerms, index);
    if (!matchedTerms) continue;
    points.push({
      ruleId: rule.ruleId,
      tokenIndexes: getTokenIndexes(matchedTerms),
      keyTokenIndexes: getTokenIndexes(matchedTerms.filter(({ isKey }) => isKey)),
    });
  }
  return points;
}
