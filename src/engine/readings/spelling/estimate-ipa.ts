import { formatWord, type Syllable } from '../ipa';
import { getConsonantClass, ONSET_SOUNDS } from './consonants';
import { type Candidate, findCandidates, type Spelling } from './syllable-candidates';

/** A letter that no rule can read is skipped, at a cost that any real reading undercuts. */
const SKIPPED_LETTER_COST = 10;

/** Applied in order, these leave only the letters that are pronounced. */
const RESPELLINGS: [RegExp, string][] = [
  // A final English -er has a falling tone: มิเตอร์, ดินเนอร์.
  [/(?<=.เ[กจดตบปอ])(?=อร์$)/g, '\u0E49'],
  [/(?<=.เ[คชซทนพฟมรลว])(?=อร์$)/g, '\u0E48'],
  // The silencer can cancel two letters: จันทร์, ศาสตร์, ลักษณ์, ราษฎร์.
  [/(?<=[ก-ฮ])(?:[ตทฎ]ร|ษณ|ษม)์/g, ''],
  [/[ก-ฮ][ิุ]?์/g, ''],
  // ฤ is ri after these consonants, and otherwise rɯ.
  [/(?<=[กตทปศส])ฤ|^ฤ(?=ทธ|ท$)/g, 'ริ'],
  [/ฤๅ/g, 'รือ'],
  [/ฦๅ/g, 'ลือ'],
  [/(?<=ห)ฤ/g, 'ะรึ'],
  [/ฤ/g, 'รึ'],
  [/ฦ/g, 'ลึ'],
  [/^บ(?=ริ|ร[มว])/g, 'บอ'],
  // A silent ร before a final: สามารถ, เกียรติ, พรหม.
  [/(?<=า|ีย)ร(?=ถ$|ติ$)/g, ''],
  [/(?<=พรา?)ห(?=ม)/g, ''],
  // Stretched final letters.
  [/([ก-ฮ])\1{2,}$/g, '$1'],
  [/[ฺ๎ฯๆ]/g, ''],
];

function createSpelling(word: string): Spelling {
  const respelledWord = RESPELLINGS.reduce((text, [from, to]) => text.replace(from, to), word);
  const spelling: Spelling = { letters: '', toneMarks: [] };
  let consonantIndex = 0;
  for (const character of respelledWord) {
    if (/[่-๋]/.test(character)) {
      spelling.toneMarks[consonantIndex] = character;
      continue;
    }
    if (character in ONSET_SOUNDS) consonantIndex = spelling.letters.length;
    spelling.letters += character;
  }
  return spelling;
}

/** Finds the cheapest sequence of syllable candidates that covers the spelling. */
function readSyllables(spelling: Spelling): Syllable[] {
  const { length } = spelling.letters;
  // cheapest[index] starts the cheapest reading from index on, and carries its total cost.
  const cheapest: Candidate[] = [];
  for (let start = length - 1; start >= 0; start--) {
    const getTotalCost = ({ cost, end }: Candidate) => cost + (cheapest[end]?.cost ?? 0);
    let best: Candidate = { end: start + 1, syllables: [], cost: SKIPPED_LETTER_COST };
    for (const candidate of findCandidates(spelling, start)) {
      if (getTotalCost(candidate) < getTotalCost(best)) best = candidate;
    }
    cheapest[start] = { end: best.end, syllables: best.syllables, cost: getTotalCost(best) };
  }
  const syllables: Syllable[] = [];
  for (let start = 0; start < length; start = cheapest[start]!.end) {
    syllables.push(...cheapest[start]!.syllables);
  }
  return syllables;
}

/** An abbreviation is read by its letters' names: กทม. is kɔː.tʰɔː.mɔː. */
function spellOutLetters(word: string): Syllable[] {
  return [...word].flatMap((letter) => {
    const onset = ONSET_SOUNDS[letter];
    const tone = getConsonantClass(letter) === 'high' ? 'rising' : 'mid';
    return onset ? { onset, vowel: 'ɔ', isLong: true, coda: '', tone } : [];
  });
}

/** Estimates a normalized word's IPA from its spelling. Returns null when no letter is pronounced. */
export function estimateIpa(word: string): string | null {
  const isAbbreviation = /^[ก-ฮ](?:[ก-ฮ]*\.[ก-ฮ.]*)?$/.test(word);
  const syllables = isAbbreviation ? spellOutLetters(word) : readSyllables(createSpelling(word));
  return syllables.length > 0 ? formatWord(syllables) : null;
}
