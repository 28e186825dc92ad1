import { isClusterBoundary } from '../text/clusters';

/** Matches at an index that Thai spelling keeps inside a syllable, although a consonant follows. */
const INSIDE_SYLLABLE = new RegExp(
  [
    // A silenced consonant.
    '(?<=[^.ฯๆ])(?=[ก-ฮ][ิุ]?์)',
    // The final consonant that mai han-akat requires.
    '(?<=ั[่-๋]?)(?=[ก-ฮ](?![ะ-ฺ็-๎]))',
    // The last letter of the vowels เ-ีย and -ือ.
    '(?<=เ[ก-ฮ]ี[่-๋]?)(?=ย(?![ะ-ฺ็-๋]))',
    '(?<=ื[่-๋]?)(?=อ(?![ะ-ฺ็-๋]))',
  ].join('|'),
  'g',
);

/** For each index of `text`, and for its length, whether a word may start or end there. */
export function findPossibleBoundaries(text: string): boolean[] {
  const boundaries = Array.from({ length: text.length + 1 }, (_, index) =>
    isClusterBoundary(text, index),
  );
  for (const { index } of text.matchAll(INSIDE_SYLLABLE)) boundaries[index] = false;
  return boundaries;
}
