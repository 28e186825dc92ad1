import { isClusterBoundary } from './clusters';

/** In code points. */
export const MAX_SELECTION_LENGTH = 500;

export interface Selection {
  text: string;
  isShortened: boolean;
}

/** True when `text` has a Thai letter or digit. The baht sign and lone marks do not count. */
export function hasThaiText(text: string): boolean {
  return /[ก-ฮะาำเ-ๅ๐-๙]/.test(text);
}

/** Returns the index in `text` at which its first `count` code points end. */
export function findCodePointsEnd(text: string, count: number): number {
  if (text.length <= count) return text.length;
  // A code point is at most two code units long, so the rest of a long text is never read.
  return [...text.slice(0, count * 2)].slice(0, count).join('').length;
}

/** Trims `typedText` and cuts it to MAX_SELECTION_LENGTH, never inside a cluster. */
export function createSelection(typedText: string): Selection {
  const text = typedText.trim();
  const maxEnd = findCodePointsEnd(text, MAX_SELECTION_LENGTH);
  if (maxEnd === text.length) return { text, isShortened: false };
  let end = maxEnd;
  while (end > 0 && !isClusterBoundary(text, end)) end--;
  return { text: text.slice(0, end || maxEnd).trimEnd(), isShortened: true };
}
