import { isClusterBoundary } from '../text/clusters';

/** Matches the characters before a consonant that Thai spelling keeps in the same syllable. */
const SYLLABLE_CONTINUATION = new RegExp(
  [
    // Before a silenced consonant.
    '[^.ฯๆ](?=[ก-ฮ][ิุ]?์)',
    // Before the final consonant that mai han-akat requires.
    'ั[่-๋]?(?=[ก-ฮ](?![ะ-ฺ็-๎]))',
    // Before the last letter of the vowels เ-ีย and -ือ.
    'เ[ก-ฮ]ี[่-๋]?(?=ย(?![ะ-ฺ็-๋]))',
    'ื[่-๋]?(?=อ(?![ะ-ฺ็-๋]))',
  ].join('|'),
  'g',
);

/** For each index of `text`, and for its length, whether a word may start or end there. */
export function findPossibleBoundaries(text: string): boolean[] {
  const boundaries: boolean[] = [];
  for (let index = 0; index <= text.length; index++)
    boundaries.push(isClusterBoundary(text, index));
  while (SYLLABLE_CONTINUATION.test(text)) boundaries[SYLLABLE_CONTINUATION.lastIndex] = false;
  return boundaries;
}
