import { matchPattern } from './match-pattern';
import type { RuleSet } from './rule-set';
import type { Term } from './terms';

const BUDDHIST_ERA_OFFSET = 543;
/** After the era's name any year is Buddhist. Any other must follow a date word or stand alone. */
const YEAR_PATTERNS = ['พ.ศ.|พุทธศักราช [number]', '@before-year [year]', '!any ^ [year] $ !any'];

/** Sets `westernYear` on each number that is a Buddhist Era year. */
export function convertBuddhistYears(terms: Term[], rules: RuleSet): void {
  terms.forEach(({ token }, index) => {
    if (token.kind !== 'number' || !/^[12]\d{3}$/.test(token.word)) return;
    if (YEAR_PATTERNS.some((source) => matchPattern(rules.getPattern(source), terms, index))) {
      token.westernYear = Number(token.word) - BUDDHIST_ERA_OFFSET;
    }
  });
}
