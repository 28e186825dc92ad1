import { isValidCoda, type Syllable } from '../ipa';
import {
  CLUSTER_SOUNDS,
  CODA_SOUNDS,
  type ConsonantClass,
  getConsonantClass,
  isSonorant,
  ONSET_SOUNDS,
} from './consonants';
import { getTone } from './tones';
import { findVowelSpellings, type VowelSpelling } from './vowels';

/** A word without its silent letters and tone marks. A mark is kept by the index of its consonant. */
export interface Spelling {
  letters: string;
  toneMarks: (string | undefined)[];
}

/** One way to read the letters from some index up to `end`. */
export interface Candidate {
  end: number;
  syllables: Syllable[];
  cost: number;
}

interface Onset {
  sound: string;
  consonantClass: ConsonantClass;
  end: number;
  /** The syllable of a leading consonant, as in ส|นาม. */
  leadingSyllables: Syllable[];
  cost: number;
}

/** The reading with the lowest total wins. Each value is added to the syllable's own cost. */
const COSTS = {
  syllable: 1,
  unwrittenA: 0.9,
  /** Breaks the tie with the same two letters read as unrelated syllables. */
  leadingSyllable: -0.01,
  finalUnwrittenA: 3,
  unwrittenO: 0.7,
  /** เ-C-C, where the vowel more often belongs to the second consonant, as in แสดง. */
  displacedVowel: -0.25,
  /** A final letter that native words do not use, as in รัฐ. */
  indicFinal: 0.25,
  silentLetter: 0.4,
};
const NATIVE_FINALS = 'กงดนบมยว';
/** Indic finals that are read again as the onset of a linking syllable, as in รัฐบาล. */
const LINKING_FINALS = 'ขคฆชฏฐฑฒตถทธปพภศษ';
/** A final and the letter after it that spell one doubled Pali consonant, with no link between. */
const DOUBLED_CONSONANT = /^(?:(.)\1|[ตทฏฑ][ถธฐฒ]|คฆ|ชฌ|ปผ|พภ|ษ[ฐฎฏ]|ศจ)/;
/** From the letter before the final to the end of a word whose last letters are silent: จักร, ชาติ, เหตุ, พุทธ. */
const SILENT_ENDING = /^(?:ั[กค]ร|[ัิ-ู][ตทชป]ร|าตร|[าัยู][ตธม]ิ|[าห]ตุ|.ทธิ?|.[ตฏษ][ถฐ]|.ฒิ)$/;

function createUnwrittenSyllable(onset: string, letter: string): Syllable {
  const rhyme = { vowel: 'a', isLong: false, coda: '' };
  return { onset, ...rhyme, tone: getTone(getConsonantClass(letter), undefined, rhyme) };
}

function findOnsets(letters: string, start: number): Onset[] {
  const first = letters.charAt(start);
  const second = letters.charAt(start + 1);
  const sound = ONSET_SOUNDS[first];
  if (!sound) return [];
  const consonantClass = getConsonantClass(first);
  const single: Onset = { sound, consonantClass, end: start + 1, leadingSyllables: [], cost: 0 };
  const pair = { ...single, end: start + 2 };
  const secondSound = ONSET_SOUNDS[second];
  if (!secondSound) return [single];
  const clusterSound = CLUSTER_SOUNDS[first + second];
  if (clusterSound) return [single, { ...pair, sound: clusterSound }];
  // A leading ห or อ is silent and only lends its class.
  const isSilentLeader = first === 'ห' ? isSonorant(second) : letters.startsWith('อย', start);
  if (isSilentLeader) return [single, { ...pair, sound: secondSound, cost: first === 'อ' ? 1 : 0 }];
  const lendsClass = isSonorant(second) && (consonantClass === 'high' || 'ตจ'.includes(first));
  const withLeadingSyllable: Onset = {
    ...pair,
    sound: secondSound,
    consonantClass: lendsClass ? consonantClass : getConsonantClass(second),
    leadingSyllables: [createUnwrittenSyllable(sound, first)],
    cost: COSTS.syllable + COSTS.unwrittenA + COSTS.leadingSyllable,
  };
  return [single, withLeadingSyllable];
}

/** A tone mark shortens some long vowels in a closed syllable: เล่น, แข่ง, ห้อง. */
function isShortened(
  { vowel }: VowelSpelling,
  coda: string,
  toneMark: string | undefined,
): boolean {
  if (!toneMark || coda === '') return false;
  return vowel === 'e' || (toneMark === '\u0E48' && 'ɛɔ'.includes(vowel) && !'ptk'.includes(coda));
}

function createSyllable(
  onset: Onset,
  spelling: VowelSpelling,
  coda: string,
  toneMark?: string,
): Syllable {
  const isLong = spelling.isLong && !isShortened(spelling, coda, toneMark);
  const rhyme = { vowel: spelling.vowel, isLong, coda };
  return { onset: onset.sound, ...rhyme, tone: getTone(onset.consonantClass, toneMark, rhyme) };
}

/** Reads the final letter at index `start`. `syllables` holds its linking syllable, if any. */
function readFinalLetter(letters: string, start: number): Candidate {
  const letter = letters.charAt(start);
  const rest = letters.slice(start, start + 4);
  const cost = NATIVE_FINALS.includes(letter) ? 0 : COSTS.indicFinal;
  if (SILENT_ENDING.test(letters.slice(start - 1, start + 4))) {
    return { end: start + rest.length, syllables: [], cost: cost + COSTS.silentLetter };
  }
  const isLinking =
    LINKING_FINALS.includes(letter) &&
    /^.[ก-ฮเ-ไ]/.test(rest) &&
    !DOUBLED_CONSONANT.test(rest.replace(/[เ-ไ]/, ''));
  if (!isLinking) return { end: start + 1, syllables: [], cost };
  const hasCluster = /^[ตท]ร[ก-ฮเ-ไ]/.test(rest);
  const onset = hasCluster ? CLUSTER_SOUNDS[rest.slice(0, 2)]! : ONSET_SOUNDS[letter]!;
  const syllables = [createUnwrittenSyllable(onset, letter)];
  return { end: start + (hasCluster ? 2 : 1), syllables, cost: cost + COSTS.syllable };
}

function* readRhymes(
  { letters, toneMarks }: Spelling,
  prefix: string,
  onset: Onset,
): Generator<Candidate> {
  const toneMark = toneMarks[onset.end - 1];
  const isDisplaced = prefix !== '' && onset.leadingSyllables.some(({ tone }) => tone === 'low');
  const onsetCost = COSTS.syllable + onset.cost + (isDisplaced ? COSTS.displacedVowel : 0);
  for (const spelling of findVowelSpellings(prefix, letters, onset.end)) {
    const end = onset.end + spelling.suffix.length;
    const isUnwritten = prefix === '' && ['', 'ร'].includes(spelling.suffix);
    const cost = onsetCost + (isUnwritten ? COSTS.unwrittenO : 0);
    const createSyllables = (coda: string) => [
      ...onset.leadingSyllables,
      createSyllable(onset, spelling, coda, toneMark),
    ];
    if (spelling.finalLetter !== 'required')
      yield { end, syllables: createSyllables(spelling.coda), cost };
    const coda = CODA_SOUNDS[letters.charAt(end)];
    if (spelling.finalLetter === 'never' || !coda || toneMarks[end]) continue;
    if (!isValidCoda(spelling.vowel, coda) || (spelling.suffix === 'ั' && coda === 'w')) continue;
    const final = readFinalLetter(letters, end);
    const syllables = [...createSyllables(coda), ...final.syllables];
    yield { end: final.end, syllables, cost: cost + final.cost };
  }
}

/** Returns every way to read one written syllable at index `start`. */
export function findCandidates(spelling: Spelling, start: number): Candidate[] {
  const { letters } = spelling;
  const letter = letters.charAt(start);
  const prefix = /[เ-ไ]/.test(letter) ? letter : '';
  const candidates: Candidate[] = [];
  for (const onset of findOnsets(letters, start + prefix.length)) {
    candidates.push(...readRhymes(spelling, prefix, onset));
  }
  const sound = ONSET_SOUNDS[letter];
  if (!sound) return candidates;
  const cost =
    COSTS.syllable + (start + 1 === letters.length ? COSTS.finalUnwrittenA : COSTS.unwrittenA);
  return [
    ...candidates,
    { end: start + 1, syllables: [createUnwrittenSyllable(sound, letter)], cost },
  ];
}
