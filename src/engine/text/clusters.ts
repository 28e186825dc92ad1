/** Two characters of one cluster. */
const CLUSTER_INTERIOR = new RegExp(
  [
    // A leading vowel or a zero-width joiner, and whatever follows it.
    '[เ-ไ\\u200D][^]',
    // A following vowel or mark, its private-use glyph, or the rest of an emoji.
    '[^][\\u0300-\\u036Fะ-ฺๅ็-๎\\u200D\\uFE0F\\uDC00-\\uDFFF\\uF701-\\uF70E\\uF710-\\uF71A\\uF884-\\uF899\\uF89B-\\uF89D]',
  ].join('|'),
  'y',
);

/** False when cutting `text` at `index` would separate a consonant from its vowels or marks. */
export function isClusterBoundary(text: string, index: number): boolean {
  if (index <= 0) return true;
  CLUSTER_INTERIOR.lastIndex = index - 1;
  return !CLUSTER_INTERIOR.test(text);
}
