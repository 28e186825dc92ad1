import { packByteTable } from '../../src/engine/dictionary/byte-table';
import type { Entry, PartOfSpeech, Register, Sense } from '../../src/engine/dictionary/entry';
import { packHeadwords } from '../../src/engine/dictionary/headword-index';
import {
  type DictionaryStatistics,
  encodeEntryLine,
  GLOSSARY_SECTIONS,
  type GrammarTexts,
  LEXICON_SECTIONS,
  SENSE_SEPARATOR,
} from '../../src/engine/dictionary/packed-format';
import { trainSpellingModel } from '../../src/engine/dictionary/spelling-model';
import { type Language, LANGUAGES } from '../../src/engine/language';
import type { ValidatedRules } from '../rules/pack-rules';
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

function encodeEntry(rows: SourceEntry): string {
  const senses = rows.map(createSense) as Entry['senses'];
  return encodeEntryLine({ source: rows[0].source, parts: splitParts(rows[0]), senses });
}

export function packLexicon(
  entries: SourceEntry[],
  { rules, senseRules }: ValidatedRules,
): Uint8Array {
  const headwords = entries.map(([{ thai }]) => thai);
  const encodeSenseRules = (thai: string) =>
    senseRules[thai] ? JSON.stringify(senseRules[thai]) : '';
  const sections = {
    headwords: packHeadwords(headwords),
    frequencies: Uint8Array.from(entries, ([{ frequency }]) => Number(frequency)),
    entries: packByteTable(entries.map(encodeEntry)),
    letterCosts: trainSpellingModel(listTrainingWords(entries)),
    senseRules: packByteTable(headwords.map(encodeSenseRules)),
    rules: JSON.stringify(rules),
  };
  return packByteTable(LEXICON_SECTIONS.map((name) => sections[name]));
}

export function packGlossary(
  entries: SourceEntry[],
  language: Language,
  grammarTexts: GrammarTexts,
): Uint8Array {
  const encodeGlosses = (rows: SourceEntry) =>
    rows.map((row) => row[language]).join(SENSE_SEPARATOR);
  const sections = {
    glosses: packByteTable(entries.map(encodeGlosses)),
    grammarTexts: JSON.stringify(grammarTexts),
  };
  return packByteTable(GLOSSARY_SECTIONS.map((name) => sections[name]));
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
