export interface VowelSpelling {
  /** The letter before the onset, or "". */
  prefix: string;
  /** The letters after the onset, without tone marks. */
  suffix: string;
  vowel: string;
  isLong: boolean;
  /** The coda that the spelling itself includes, as in ไ-, or "". */
  coda: string;
  /** Whether a final consonant letter follows. */
  finalLetter: 'required' | 'optional' | 'never';
}

/** In each spelling "-" stands for the onset. A sound is a vowel, optional ː and optional coda. */
const SOUNDS_BY_FINAL_LETTER: Record<VowelSpelling['finalLetter'], Record<string, string>> = {
  required: {
    '-ั': 'a',
    '-รร': 'a',
    '-ว': 'ua',
    '-็อ': 'ɔ',
    'เ-็': 'e',
    'แ-็': 'ɛ',
    'เ-ิ': 'ɤː',
    'เ-็อ': 'ɤ',
    '-': 'o',
  },
  optional: {
    '-า': 'aː',
    '-ิ': 'i',
    '-ี': 'iː',
    '-ึ': 'ɯ',
    '-ื': 'ɯː',
    '-ุ': 'u',
    '-ู': 'uː',
    'เ-': 'eː',
    'แ-': 'ɛː',
    'โ-': 'oː',
    '-อ': 'ɔː',
    'เ-อ': 'ɤː',
    'เ-ีย': 'ia',
    'เ-ือ': 'ɯa',
  },
  never: {
    '-ะ': 'a',
    '-ือ': 'ɯː',
    'เ-ะ': 'e',
    'แ-ะ': 'ɛ',
    'โ-ะ': 'o',
    'เ-าะ': 'ɔ',
    'เ-อะ': 'ɤ',
    '-ัว': 'ua',
    '-ัวะ': 'ua',
    'เ-ียะ': 'ia',
    'เ-ือะ': 'ɯa',
    '-ำ': 'am',
    'ไ-': 'aj',
    'ใ-': 'aj',
    'ไ-ย': 'aj',
    'เ-า': 'aw',
    'เ-ย': 'ɤːj',
    '-รร': 'an',
    '-ร': 'ɔːn',
    '-็': 'ɔ',
    '-ํ': 'aŋ',
  },
};

const VOWEL_SPELLINGS = Object.entries(SOUNDS_BY_FINAL_LETTER).flatMap(([finalLetter, sounds]) =>
  Object.entries(sounds).map(([spelling, sound]) => {
    const [prefix, suffix] = spelling.split('-');
    const [, vowel, length, coda] = /^(.a?)(ː?)(.?)$/.exec(sound)!;
    return { prefix, suffix, vowel, isLong: length !== '', coda, finalLetter } as VowelSpelling;
  }),
);

/** Returns the spellings that have `prefix` and whose suffix starts at index `start` of `letters`. */
export function findVowelSpellings(
  prefix: string,
  letters: string,
  start: number,
): VowelSpelling[] {
  return VOWEL_SPELLINGS.filter(
    (spelling) => spelling.prefix === prefix && letters.startsWith(spelling.suffix, start),
  );
}
