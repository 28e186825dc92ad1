import type { Entry, EntrySource, PartOfSpeech, Register, Sense } from './entry';

/** The sections of lexicon.bin, a ByteTable. Item N of each nested table belongs to entry N. */
export const LEXICON_SECTIONS = [
  // The table of packHeadwords.
  'headwords',
  // One byte for each entry.
  'frequencies',
  // A table of encodeEntryLine's output.
  'entries',
  // The costs of trainSpellingModel.
  'letterCosts',
  // A table of PackedSenseRule[] in order of precedence, as JSON, or "" for none.
  'senseRules',
  // PackedRules, as JSON.
  'rules',
] as const;

export type LexiconSection = (typeof LEXICON_SECTIONS)[number];

/** The sections of glossary-<language>.bin: a table of gloss lines, and GrammarTexts as JSON. */
export const GLOSSARY_SECTIONS = ['glosses', 'grammarTexts'] as const;

export type PackedSenseRule = [sense: string, pattern: string];

export interface PackedRules {
  /** Each class's members, separated by "|". */
  wordClasses: Record<string, string>;
  generalSenseRules: PackedSenseRule[];
  /** By what the pattern's anchor names. */
  grammarRules: Record<string, [ruleId: string, rank: number, pattern: string][]>;
}

export interface GrammarText {
  title: string;
  pattern: string;
  explanation: string;
}

/** By rule id. */
export type GrammarTexts = Record<string, GrammarText>;

export interface DictionaryStatistics {
  coreEntryCount: number;
  newsEntryCount: number;
  sevenLanguageEntryCount: number;
}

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
