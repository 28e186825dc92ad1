import type { Entry, PartOfSpeech, Register, Sense } from '../../src/engine/dictionary/entry';
import { packHeadwords } from '../../src/engine/dictionary/headword-index';
import {
  type DictionaryStatistics,
  encodeEntryLine,
  type PackedLexicon,
  type PackedRules,
  SENSE_SEPARATOR,
  ZERO_FREQUENCY_CODE,
} from '../../src/engine/dictionary/packed-format';
import { trainSpellingModel } from '../../src/engine/dictionary/spelling-model';
import { createTextTable, type TextTable } from '../../src/engine/dictionary/text-table';
import { type Language, LANGUAGES } from '../../src/engine/language';
import {
  groupByHeadword,
  type SourceEntry,
  type SourceRow,
  splitClassifiers,
  splitParts,
} from './source-rows';

const LOANWORD_WEIGHT = 8;
const MAX_RARE_FREQUENCY = 7;

function createSense(row: SourceRow): Sense {
  return {
    ipa: row.ipa,
    pos: row.pos as PartOfSpeech,
    key: row.sense || null,
    classifiers: splitClassifiers(row),
    register: (row.register || null) as Register | null,
    standardForm: row.standard || null,
  };
}

/**
 * Words without an entry resemble the dictionary's rare simple words, and above all its loanwords
 * and foreign names, which are the entries whose Japanese gloss is in katakana.
 */
function listTrainingWords(entries: SourceEntry[]): string[] {
  return entries.flatMap(([{ thai, parts, frequency, ja }]) => {
    if (parts) return [];
    if (/^[ァ-ー]{3}/.test(ja)) return Array<string>(LOANWORD_WEIGHT).fill(thai);
    return Number(frequency) <= MAX_RARE_FREQUENCY ? thai : [];
  });
}

/** Returns the entries of validated `rows` in the order of their entry ids. */
export function sortEntries(rows: SourceRow[]): SourceEntry[] {
  return [...groupByHeadword(rows).values()].sort(([left], [right]) =>
    left.thai < right.thai ? -1 : 1,
  );
}

export function packLexicon(entries: SourceEntry[], rules: PackedRules): PackedLexicon {
  return {
    rules,
    headwords: packHeadwords(entries.map(([{ thai }]) => thai)),
    frequencies: entries
      .map(([{ frequency }]) => String.fromCharCode(ZERO_FREQUENCY_CODE + Number(frequency)))
      .join(''),
    letterCosts: trainSpellingModel(listTrainingWords(entries)),
    entries: createTextTable(
      entries.map((rows) =>
        encodeEntryLine({
          source: rows[0].source,
          parts: splitParts(rows[0]),
          senses: rows.map(createSense) as Entry['senses'],
        }),
      ),
    ),
  };
}

export function packGlosses(entries: SourceEntry[], language: Language): TextTable {
  return createTextTable(
    entries.map((rows) => rows.map((row) => row[language]).join(SENSE_SEPARATOR)),
  );
}

export function countEntries(entries: SourceEntry[]): DictionaryStatistics {
  const coreEntries = entries.filter(([{ source }]) => source === 'core');
  const hasAllLanguages = (row: SourceRow) => LANGUAGES.every((language) => row[language]);
  return {
    coreEntryCount: coreEntries.length,
    newsEntryCount: entries.length - coreEntries.length,
    sevenLanguageEntryCount: coreEntries.filter((rows) => rows.every(hasAllLanguages)).length,
  };
}
