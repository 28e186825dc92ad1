import type { Element, Pattern } from './pattern-syntax';
import type { TermTest } from './term-tests';
import type { Term } from './terms';

/** Both bounds keep matching linear in the length of the text. */
const MAX_GAP_LENGTH = 12;
const MAX_CUE_DISTANCE = 8;

export interface MatchedTerm {
  term: Term;
  isKey: boolean;
}

/** The elements on one side of the anchor. `step` is 1 after it and -1 before it. */
interface Side {
  elements: Element[];
  terms: Term[];
  step: 1 | -1;
}

/** `lastIndex` is the last term consumed. The next may be in another clause if `mayLeaveClause`. */
function matchFrom(
  side: Side,
  elementIndex: number,
  lastIndex: number,
  mayLeaveClause: boolean,
  repeatCount = 0,
): MatchedTerm[] | null {
  const { elements, step } = side;
  if (elementIndex === elements.length) return [];
  const element = elements[elementIndex]!;
  const nextElementIndex = elementIndex + 1;
  const term = getNextTerm(side, lastIndex, mayLeaveClause);

  switch (element.type) {
    case 'clauseEdge':
      if (getNextTerm(side, lastIndex, false)) return null;
      return matchFrom(side, nextElementIndex, lastIndex, true);
    case 'not':
      if (term && element.test(term.features)) return null;
      return matchFrom(side, nextElementIndex, lastIndex, mayLeaveClause);
    case 'term': {
      const rest =
        term &&
        element.test(term.features) &&
        matchFrom(side, nextElementIndex, lastIndex + step, false);
      if (rest) return [{ term, isKey: element.isKey }, ...rest];
      if (!element.isOptional) return null;
      return matchFrom(side, nextElementIndex, lastIndex, mayLeaveClause);
    }
    case 'repetition': {
      const canRepeat = term && repeatCount < MAX_GAP_LENGTH && element.test(term.features);
      const rest =
        canRepeat && matchFrom(side, elementIndex, lastIndex + step, false, repeatCount + 1);
      if (rest) return [{ term, isKey: false }, ...rest];
      return matchFrom(side, nextElementIndex, lastIndex, mayLeaveClause);
    }
    case 'gap':
      for (let length = 0; length <= MAX_GAP_LENGTH; length++) {
        const end = lastIndex + length * step;
        const rest = matchFrom(side, nextElementIndex, end, element.isAcrossClauses);
        if (rest) return rest;
        if (!getNextTerm(side, end, element.isAcrossClauses)) break;
      }
      return null;
  }
}

function getNextTerm({ terms, step }: Side, lastIndex: number, mayLeaveClause: boolean) {
  const index = lastIndex + step;
  if (index < 0 || index >= terms.length) return null;
  const term = terms[index]!;
  return mayLeaveClause || term.clauseIndex === terms[lastIndex]!.clauseIndex ? term : null;
}

/** Most patterns fail at a word beside the anchor, which is far cheaper to test than a whole side. */
function rejectsNeighbor(elements: Element[], terms: Term[], index: number): boolean {
  const element = elements.length > 0 ? elements[0]! : null;
  if (element?.type !== 'term' || element.isOptional) return false;
  return index < 0 || index >= terms.length || !element.test(terms[index]!.features);
}

function hasCue(cue: TermTest, terms: Term[], anchorIndex: number): boolean {
  const end = Math.min(terms.length, anchorIndex + MAX_CUE_DISTANCE + 1);
  for (let index = Math.max(0, anchorIndex - MAX_CUE_DISTANCE); index < end; index++) {
    if (index !== anchorIndex && cue(terms[index]!.features)) return true;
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
  const isRuledOut =
    rejectsNeighbor(pattern.before, terms, anchorIndex - 1) ||
    rejectsNeighbor(pattern.after, terms, anchorIndex + 1) ||
    !pattern.anchor(anchor.features);
  if (isRuledOut) return null;
  const after = matchFrom({ elements: pattern.after, terms, step: 1 }, 0, anchorIndex, false);
  const before =
    after && matchFrom({ elements: pattern.before, terms, step: -1 }, 0, anchorIndex, false);
  if (!before || !pattern.cues.every((cue) => hasCue(cue, terms, anchorIndex))) return null;
  return [...before.reverse(), { term: anchor, isKey: true }, ...after];
}
