/** Vowels and marks that follow their consonant, their private-use variants, and emoji modifiers. */
const DEPENDENT_CHARACTER =
  /[\u0300-\u036Fะ-ฺๅ็-๎\u200D\uFE0F\uDC00-\uDFFF\uF701-\uF70E\uF710-\uF71A\uF884-\uF89D]/;
const LEADING_CHARACTER = /[เ-ไ\u200D]/;

/** False when cutting `text` at `index` would separate a consonant from its vowels or marks. */
export function isClusterBoundary(text: string, index: number): boolean {
  if (index <= 0 || index >= text.length) return true;
  return (
    !DEPENDENT_CHARACTER.test(text.charAt(index)) && !LEADING_CHARACTER.test(text.charAt(index - 1))
  );
}
