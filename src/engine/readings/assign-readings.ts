import { getSense, isUnknownWord, type Token } from '../token';
import { readNumber } from './numbers';
import { estimateIpa } from './spelling/estimate-ipa';

function getReading(token: Token, previous: Token | undefined): string | null {
  if (token.kind === 'repetition' && previous?.ipa) return previous.ipa;
  if (token.kind === 'number') return /[๐-๙]/.test(token.surface) ? readNumber(token.word) : null;
  if (isUnknownWord(token)) return estimateIpa(token.word);
  return getSense(token)?.ipa ?? null;
}

/** Sets each token's `ipa`. Senses must be selected first, because homographs differ in it. */
export function assignReadings(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    token.ipa = getReading(token, tokens[index - 1]);
  });
}
