import type { Entry, EntrySource, PartOfSpeech, Register, Sense } from './entry';

/**
 * The built dictionary. A few long strings parse many times faster than an object for each
 * entry, so line N of each string belongs to entry N and is decoded on demand.
 */
export interface PackedLexicon {
  /** Sorted by code unit. */
  headwords: string;
  /** One letter for each entry, "a" for 0, with no line breaks. */
  frequencies: string;
  entries: string;
  /** The spelling model's table. */
  letterCosts: string;
  rules: PackedRules;
}

export interface PackedRules {
  /** Each class's members, separated by "|". */
  wordClasses: Record<string, string>;
  /** By headword, in order of precedence. */
  senseRules: Record<string, [sense: string, pattern: string][]>;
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
  glosses: string;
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
