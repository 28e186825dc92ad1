export const PARTS_OF_SPEECH = [
  'noun',
  'verb',
  'adjective',
  'adverb',
  'particle',
  'classifier',
  'pronoun',
  'preposition',
  'conjunction',
  'numeral',
  'other',
] as const;

export type PartOfSpeech = (typeof PARTS_OF_SPEECH)[number];

export const REGISTERS = ['colloquial', 'formal', 'literary', 'royal', 'slang', 'vulgar'] as const;

export type Register = (typeof REGISTERS)[number];

export type EntrySource = 'core' | 'news';

export interface Sense {
  ipa: string;
  pos: PartOfSpeech;
  /** The name by which rules refer to this sense. */
  key: string | null;
  classifiers: string[];
  register: Register | null;
  /** The standard form of an abbreviation or a chat spelling. */
  standardForm: string | null;
}

export interface Entry {
  /** The headword's index in code-unit order. It changes between builds and is never stored. */
  id: number;
  thai: string;
  source: EntrySource;
  /** Twice the base-10 logarithm of the occurrences per billion words, rounded. */
  frequency: number;
  /** A compound's direct components. Each is a headword. */
  parts: string[];
  /** The commonest sense comes first. */
  senses: [Sense, ...Sense[]];
}
