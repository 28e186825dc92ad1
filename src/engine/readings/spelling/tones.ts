import type { Syllable, Tone } from '../ipa';
import type { ConsonantClass } from './consonants';

const MARKED_TONES: Record<string, Record<'low' | 'other', Tone>> = {
  '\u0E48': { low: 'falling', other: 'low' },
  '\u0E49': { low: 'high', other: 'falling' },
  '\u0E4A': { low: 'high', other: 'high' },
  '\u0E4B': { low: 'rising', other: 'rising' },
};

/** Applies the tone rules: consonant class, tone mark, and live or dead syllable. */
export function getTone(
  consonantClass: ConsonantClass,
  toneMark: string | undefined,
  { vowel, isLong, coda }: Omit<Syllable, 'onset' | 'tone'>,
): Tone {
  if (toneMark) return MARKED_TONES[toneMark]![consonantClass === 'low' ? 'low' : 'other'];
  const isLongVowel = isLong || vowel.length > 1;
  const isDead = coda === '' ? !isLongVowel : 'ptkfs'.includes(coda);
  if (!isDead) return consonantClass === 'high' ? 'rising' : 'mid';
  if (consonantClass !== 'low') return 'low';
  return isLongVowel ? 'falling' : 'high';
}
