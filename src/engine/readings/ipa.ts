import { getOrCreate } from '../cache';

const TONES = ['mid', 'low', 'falling', 'high', 'rising'] as const;

export type Tone = (typeof TONES)[number];

/** The combining mark that each tone puts on the first vowel letter. */
const TONE_MARKS: Record<Tone, string> = {
  mid: '',
  low: '\u0300',
  falling: '\u0302',
  high: '\u0301',
  rising: '\u030C',
};

export interface Syllable {
  onset: string;
  /** Without tone mark or length mark. */
  vowel: string;
  isLong: boolean;
  coda: string;
  tone: Tone;
}

const ONSET = '[pk]ʰ?[rl]|kʰ?w|tʰ?r|[bf][rl]|dr|tɕʰ?|[ptk]ʰ?|[bdʔmnŋfshrlwj]';
const TONE_MARK = `[${Object.values(TONE_MARKS).join('')}]`;
const SYLLABLE = new RegExp(
  `^(${ONSET})([aiɯueɛɤoɔ])(${TONE_MARK}?)(ː|(?<=[iɯu]${TONE_MARK}?)a)?([ptkmnŋjwʔfsl]?)$`,
);
const VOWELS_WITHOUT_CODA: Record<string, string[]> = {
  j: ['i', 'e', 'ɛ', 'ia'],
  w: ['u', 'ɯ', 'o', 'ɔ', 'ua', 'ɯa'],
};

export const isValidCoda = (vowel: string, coda: string) =>
  !VOWELS_WITHOUT_CODA[coda]?.includes(vowel);
const isOpenAndShort = ({ vowel, isLong, coda }: Syllable) =>
  coda === '' && !isLong && vowel.length === 1;

export const splitWords = (ipa: string) => ipa.split(' ');
export const splitSyllables = (ipa: string) => ipa.split(/[. ]/);

/** Returns null when `text` is not one syllable of the dictionary's notation. */
function matchSyllable(text: string): Syllable | null {
  const match = SYLLABLE.exec(text.normalize('NFD'));
  if (!match) return null;
  const [, onset = '', vowelLetter = '', toneMark, extension, coda = ''] = match;
  return {
    onset,
    vowel: extension === 'a' ? `${vowelLetter}a` : vowelLetter,
    isLong: extension === 'ː',
    coda,
    tone: TONES.find((tone) => TONE_MARKS[tone] === toneMark) ?? 'mid',
  };
}

/** Thai has a few thousand distinct syllables, which bounds this cache. */
const parsedSyllables = new Map<string, Syllable>();

export function parseSyllable(text: string): Syllable {
  return getOrCreate(parsedSyllables, text, () => {
    const syllable = matchSyllable(text);
    if (!syllable) throw new Error(`"${text}" is not an IPA syllable`);
    return syllable;
  });
}

export function formatWord(syllables: Syllable[]): string {
  const texts = syllables.map(
    ({ onset, vowel, isLong, coda, tone }) =>
      onset + vowel.charAt(0) + TONE_MARKS[tone] + vowel.slice(1) + (isLong ? 'ː' : '') + coda,
  );
  const glottalStop = syllables.slice(-1).some(isOpenAndShort) ? 'ʔ' : '';
  return (texts.join('.') + glottalStop).normalize('NFC');
}

function findSyllableError(text: string, isWordFinal: boolean): string | null {
  const syllable = matchSyllable(text);
  if (!syllable) return 'is not onset + vowel + optional coda';
  const { vowel, isLong, coda } = syllable;
  if (!isValidCoda(vowel, coda)) return `has coda ${coda} after ${vowel}`;
  if (coda === 'ʔ' && (!isWordFinal || isLong)) {
    return 'has coda ʔ, which only follows a word-final short vowel';
  }
  if (isWordFinal && isOpenAndShort(syllable)) {
    return 'needs coda ʔ after a word-final short vowel';
  }
  return null;
}

/** Returns the first violation of the notation in `ipa`, or null when it is valid. */
export function findIpaError(ipa: string): string | null {
  for (const word of splitWords(ipa)) {
    const syllables = splitSyllables(word);
    for (const [index, syllable] of syllables.entries()) {
      const error = findSyllableError(syllable, index === syllables.length - 1);
      if (error) return `syllable "${syllable}" ${error}`;
    }
  }
  return null;
}
