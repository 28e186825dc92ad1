import { getSense } from '../token';
import { getTermPartOfSpeech, isYear, type Term } from './terms';

/** No atom can tell apart two terms with the same key. Null means that the term has no key. */
function getCacheKey(term: Term) {
  const { token } = term;
  if (token.kind === 'word') return getSense(token);
  if (token.kind === 'repetition') return getTermPartOfSpeech(term);
  if (token.entry) return null;
  return isYear(term) ? 'year' : token.kind;
}

/** Caches `compute`, whose result must depend only on what a pattern atom can test. */
export function memoizeByTerm<Result>(compute: (term: Term) => Result): (term: Term) => Result {
  const results = new Map<unknown, Result>();
  return (term) => {
    const key = getCacheKey(term);
    let result = results.get(key);
    if (result === undefined) {
      result = compute(term);
      if (key !== null) results.set(key, result);
    }
    return result;
  };
}
