import type { Entry, EntrySource, PartOfSpeech, Register, Sense } from './entry';
import type { TextTable } from './text-table';

/**
 * The built dictionary. A few long ASCII strings load many times faster than an object for each
 * entry, so item N of each belongs to entry N and is decoded on demand.
 */
export interface PackedLexicon {
  /** The output of packHeadwords. */
  headwords: string;
  /** One letter for each entry, "a" for 0. */
  frequencies: string;
  entries: TextTable;
  /** The spelling model's table. */
  letterCosts: string;
  rules: PackedRules;
}

export type PackedSenseRule = [sense: string, pattern: string];

export interface PackedRules {
  /** Each class's members, separated by "|". */
  wordClasses: Record<string, string>;
  /** For each entry, the JSON of its rules in order of precedence, or "". */
  senseRules: TextTable;
  generalSenseRules: PackedSenseRule[];
  /** By what the pattern's anchor names. */
  grammarRules: Record<string, [ruleId: string, rank: number, pattern: string][]>;
}

export interface GrammarText {
  title: string;
  pattern: string;
  explanation: string;
}

/** Everything that depends on one explanation language. */
export interface PackedGlossary {
  glosses: TextTable;
  grammarTexts: Record<string, GrammarText>;
}

export interface DictionaryStatistics {
  coreEntryCount: number;
  newsEntryCount: number;
  sevenLanguageEntryCount: number;
}

export const ZERO_FREQUENCY_CODE = 'a'.charCodeAt(0);
export const SENSE_SEPARATOR = '|';
const FIELD_SEPARATOR = '\t';
const LIST_SEPARATOR = '+';

const splitList = (field = '') => (field === '' ? [] : field.split(LIST_SEPARATOR));

function encodeSense({ ipa, pos, key, classifiers, register, standardForm }: Sense): string {
  return [ipa, pos, key, classifiers.join(LIST_SEPARATOR), register, standardForm]
    .join(FIELD_SEPARATOR)
    .trimEnd();
}

function decodeSense(text: string): Sense {
  const [ipa = '', pos, key, classifiers, register, standardForm] = text.split(FIELD_SEPARATOR);
  return {
    ipa,
    pos: pos as PartOfSpeech,
    key: key || null,
    classifiers: splitList(classifiers),
    register: (register || null) as Register | null,
    standardForm: standardForm || null,
  };
}

type EntryLine = Pick<Entry, 'source' | 'parts' | 'senses'>;

export function encodeEntryLine({ source, parts, senses }: EntryLine): string {
  return [source, parts.join(LIST_SEPARATOR), ...senses.map(encodeSense)].join(SENSE_SEPARATOR);
}

export function decodeEntryLine(line: string): EntryLine {
  const [source, parts, ...senses] = line.split(SENSE_SEPARATOR);
  return {
    source: source as EntrySource,
    parts: splitList(parts),
    senses: senses.map(decodeSense) as Entry['senses'],
  };
}
