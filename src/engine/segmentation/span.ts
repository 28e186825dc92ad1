import type { Entry } from '../dictionary/entry';
import type { TokenKind } from '../token';

/** A future token, as a range of the normalized text. */
export interface Span {
  kind: TokenKind;
  start: number;
  end: number;
  entry: Entry | null;
}
