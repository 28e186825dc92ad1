import type { HeadwordMatch } from '../dictionary/headword-index';
import type { Lexicon } from '../dictionary/lexicon';

/** One consonant typed three or more times. */
const STRETCHED_LETTER = /([ก-ฮ])\1\1/;
/** A stretched letter, without a last repeat that carries a vowel or mark, or any one character. */
const LETTER = /([ก-ฮ])\1{2,}(?![ะ-ฺ็-๎])|./g;

/**
 * Finds the headwords that have a stretched letter after their first one, as ร้อน in ร้ออออน.
 * The keys are start indexes of `text`.
 */
export function findStretchedWords(text: string, lexicon: Lexicon): Map<number, HeadwordMatch[]> {
  const matchesByStart = new Map<number, HeadwordMatch[]>();
  if (!STRETCHED_LETTER.test(text)) return matchesByStart;

  const letters = [...text.matchAll(LETTER)];
  const collapsedText = letters.map(([letter]) => letter.charAt(0)).join('');
  letters.forEach(({ 0: letter, index: start }, collapsedStart) => {
    // Such letters stretch the previous word: มากกกกลับ is not มา and กลับ.
    if (letter.length > 1) return;
    const matches = lexicon
      .findHeadwordsAt(collapsedText, collapsedStart)
      .flatMap(({ entryId, end: collapsedEnd }) => {
        const end = letters[collapsedEnd]?.index ?? text.length;
        const isStretched = end - start > collapsedEnd - collapsedStart;
        return isStretched ? { entryId, end } : [];
      });
    matchesByStart.set(start, matches);
  });
  return matchesByStart;
}
