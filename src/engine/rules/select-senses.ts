import { matchPattern } from './match-pattern';
import type { RuleSet } from './rule-set';
import type { Term } from './terms';

/** In the first pass the terms to the right still have their commonest sense. The second sees theirs. */
const PASS_COUNT = 2;

/** Sets each ambiguous word's `senseIndex` by its first matching rule, or to its commonest sense. */
export function selectSenses(terms: Term[], rules: RuleSet): void {
  for (let pass = 0; pass < PASS_COUNT; pass++) {
    terms.forEach(({ token }, index) => {
      if (token.kind !== 'word' || !token.entry || token.entry.senses.length === 1) return;
      const rule = rules
        .getSenseRules(token.entry)
        .find(({ pattern }) => matchPattern(pattern, terms, index));
      token.senseIndex = rule?.senseIndex ?? 0;
    });
  }
}
