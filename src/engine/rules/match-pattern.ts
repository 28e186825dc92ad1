import type { Element, Pattern, TermTest } from './pattern-syntax';
import type { Term } from './terms';

/** Both bounds keep matching linear in the length of the text. */
const MAX_GAP_LENGTH = 12;
const MAX_CUE_DISTANCE = 8;

export interface MatchedTerm {
  term: Term;
  isKey: boolean;
}

/** Matches `elements` on one side of the anchor. `step` is 1 after it and -1 before it. */
function matchSide(elements: Element[], terms: Term[], anchorIndex: number, step: 1 | -1) {
  /** `lastIndex` is the last term consumed. Only a gap lets the next term be in another clause. */
  function matchFrom(
    elementIndex: number,
    lastIndex: number,
    mayLeaveClause: boolean,
  ): MatchedTerm[] | null {
    const element = elements[elementIndex];
    if (!element) return [];
    const candidate = terms[lastIndex + step];
    const isSameClause = candidate?.clauseIndex === terms[lastIndex]!.clauseIndex;
    const term = isSameClause || mayLeaveClause ? candidate : undefined;
    const matchRest = () => matchFrom(elementIndex + 1, lastIndex, mayLeaveClause);

    switch (element.type) {
      case 'clauseEdge':
        return isSameClause ? null : matchFrom(elementIndex + 1, lastIndex, true);
      case 'not':
        return term && element.test(term) ? null : matchRest();
      case 'term': {
        const rest =
          term && element.test(term) && matchFrom(elementIndex + 1, lastIndex + step, false);
        if (rest) return [{ term, isKey: element.isKey }, ...rest];
        return element.isOptional ? matchRest() : null;
      }
      case 'gap':
        for (let length = 0; length <= MAX_GAP_LENGTH; length++) {
          const gapEnd = lastIndex + length * step;
          const isInClause = terms[gapEnd]?.clauseIndex === terms[lastIndex]!.clauseIndex;
          if (!terms[gapEnd] || !(isInClause || element.isAcrossClauses)) break;
          const rest = matchFrom(elementIndex + 1, gapEnd, element.isAcrossClauses);
          if (rest) return rest;
        }
        return null;
    }
  }
  return matchFrom(0, anchorIndex, false);
}

function hasCue(cue: TermTest, terms: Term[], anchorIndex: number): boolean {
  const end = Math.min(terms.length, anchorIndex + MAX_CUE_DISTANCE + 1);
  for (let index = Math.max(0, anchorIndex - MAX_CUE_DISTANCE); index < end; index++) {
    if (index !== anchorIndex && cue(terms[index]!)) return true;
  }
  return false;
}

/** Returns the matched terms in text order, or null when `pattern` does not match there. */
export function matchPattern(
  pattern: Pattern,
  terms: Term[],
  anchorIndex: number,
): MatchedTerm[] | null {
  const anchor = terms[anchorIndex]!;
  const after = pattern.anchor(anchor) && matchSide(pattern.after, terms, anchorIndex, 1);
  const before = after && matchSide(pattern.before, terms, anchorIndex, -1);
  if (!before || !pattern.cues.every((cue) => hasCue(cue, terms, anchorIndex))) return null;
  return [...before.reverse(), { term: anchor, isKey: true }, ...after];
}
