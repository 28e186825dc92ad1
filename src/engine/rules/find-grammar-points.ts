import type { Lexicon } from '../dictionary/lexicon';
import { type MatchedTerm, matchPattern } from './match-pattern';
import { selectSenses } from './select-senses';
import {
  getLastPart,
  getStandardWord,
  getTermPartOfSpeech,
  splitCompounds,
  type Term,
} from './terms';

export const MAX_GRAMMAR_POINT_COUNT = 5;

export interface GrammarPoint {
  ruleId: string;
  /** The matched tokens, in text order. Tokens that a separated pair skips are left out. */
  tokenIndexes: number[];
  /** The subset of `tokenIndexes` that carries the grammar. */
  keyTokenIndexes: number[];
}

function getAnchorKeys(term: Term): Set<string> {
  const { word, kind, entry } = term.token;
  const partKeys = [`${entry?.parts[0] ?? ''}-`, `-${getLastPart(term) ?? ''}`];
  const wordKeys = entry ? [word, getStandardWord(term)] : [kind];
  return new Set([...wordKeys, getTermPartOfSpeech(term), ...partKeys]);
}

/** Returns copies of `terms` with compounds split. The tokens' displayed senses stay as they are. */
function createGrammarTerms(terms: Term[], lexicon: Lexicon): Term[] {
  const splitTerms = splitCompounds(terms, lexicon.rules.getTermTest('@split'), lexicon);
  if (splitTerms.length === terms.length) return terms;
  const copies = splitTerms.map((term) => ({ ...term, token: { ...term.token } }));
  selectSenses(copies, lexicon.rules);
  return copies;
}

const getTokenIndexes = (matchedTerms: MatchedTerm[]) => [
  ...new Set(matchedTerms.map(({ term }) => term.tokenIndex)),
];

/** Returns the most useful grammar points, each at its first occurrence. */
export function findGrammarPoints(terms: Term[], lexicon: Lexicon): GrammarPoint[] {
  const grammarTerms = createGrammarTerms(terms, lexicon);
  const matches = new Map<string, { rank: number; matchedTerms: MatchedTerm[] }>();
  grammarTerms.forEach((term, index) => {
    for (const anchorKey of getAnchorKeys(term)) {
      for (const { ruleId, rank, pattern } of lexicon.rules.getGrammarRules(anchorKey)) {
        const matchedTerms = !matches.has(ruleId) && matchPattern(pattern, grammarTerms, index);
        if (matchedTerms) matches.set(ruleId, { rank, matchedTerms });
      }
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
