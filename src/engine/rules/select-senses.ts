import { matchPattern } from './match-pattern';
import type { RuleSet, SenseRule } from './rule-set';
import type { Term } from './terms';

/** A sense is selected again when one of this many following words has a `senseIndex` above 0. */
const REVISION_DISTANCE = 3;

function matchSenseRules(terms: Term[], index: number, senseRules: SenseRule[]): number {
  for (const { pattern, senseIndex } of senseRules) {
    if (matchPattern(pattern, terms, index)) return senseIndex;
  }
  return 0;
}

function selectSense(terms: Term[], index: number, rules: RuleSet): void {
  const term = terms[index]!;
  const { token } = term;
  if (token.kind !== 'word' || !token.entry || token.entry.senses.length === 1) return;
  const senseIndex = matchSenseRules(terms, index, rules.getSenseRules(token.entry));
  if (senseIndex === token.senseIndex) return;
  token.senseIndex = senseIndex;
  term.features = rules.featureCache.getFeatures(token);
  const next = terms[index + 1];
  if (next?.token.kind === 'repetition') {
    next.features = rules.featureCache.getFeatures(next.token, term.features.pos);
  }
}

function precedesChange(terms: Term[], index: number): boolean {
  const end = Math.min(terms.length, index + 1 + REVISION_DISTANCE);
  for (let nextIndex = index + 1; nextIndex < end; nextIndex++) {
    if (terms[nextIndex]!.token.senseIndex > 0) return true;
  }
  return false;
}

/**
 * Sets the `senseIndex` of the words at `indexes` by the first matching rule, or to the commonest
 * sense. In the first pass the words to the right still have their commonest sense, so a second
 * pass revises the words that precede a change.
 */
export function selectSenses(
  terms: Term[],
  rules: RuleSet,
  indexes = terms.map((_, index) => index),
): void {
  for (const index of indexes) selectSense(terms, index, rules);
  for (const index of indexes) {
    if (precedesChange(terms, index)) selectSense(terms, index, rules);
  }
}
