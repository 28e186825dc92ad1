import type { Language } from '../../engine/language';
import type { Tone } from '../../engine/readings/ipa';
import type { Selection } from '../../engine/text/selection';
import type { SourceLanguage } from '../services';

// The panel and the app render these values as they are. Every string is already localized.

/** A text to pass through the translation model. */
export interface TranslationRequest {
  text: string;
  from: SourceLanguage;
  to: Language;
}

export interface MeaningView {
  text: string;
  /** The first synonym, for a chip. */
  shortText: string;
  /** The language of `text`. It is English until a missing gloss has a machine meaning. */
  language: Language;
  /** Marks an English or machine meaning. */
  note: string | null;
  isMachineTranslated: boolean;
  /** Set while the translation model can supply a better meaning. */
  machineRequest: TranslationRequest | null;
}

export interface SyllableView {
  /** The "." or " " before this syllable, or "" for the first. */
  separator: string;
  ipa: string;
  tone: Tone;
}

export type WordReference = { selection: Selection; tokenIndex: number } | { entryId: number };

export interface WordView {
  kind: 'word';
  tokenIndex: number;
  surface: string;
  /** Null when the setting is off. */
  katakana: string | null;
  /** Empty when the setting is off. */
  syllables: SyllableView[];
  meaning: MeaningView;
  /** The part of speech, or the label of an estimated reading. */
  caption: string;
  isEstimated: boolean;
}

/** Punctuation or non-Thai text, shown between the chips. */
interface InlineTextView {
  kind: 'text';
  text: string;
}

export interface GrammarPointView {
  ruleId: string;
  title: string;
  pattern: string;
  explanation: string;
  /** The words that matched, with "…" between the halves of a separated pair. */
  matchedWords: { text: string; isKey: boolean }[];
}

export interface ExplanationView {
  selection: Selection;
  language: Language;
  items: (WordView | InlineTextView)[];
  grammarPoints: GrammarPointView[];
  /** The note that a meaning gets when it comes from the translation model. */
  machineNote: string;
}

/** A dictionary word that opens its own detail. */
export interface RelatedWordView {
  entryId: number;
  thai: string;
  syllables: SyllableView[];
  meaning: MeaningView;
}

export interface SenseView {
  partOfSpeech: string | null;
  register: string | null;
  meaning: MeaningView;
  /** True for the sense that the sentence uses, when the word has several. */
  isInContext: boolean;
  /** Set when this sense is pronounced differently from the detail's `syllables`. */
  syllables: SyllableView[] | null;
  standardForm: string | null;
  classifiers: RelatedWordView[];
}

export interface WordDetailView {
  thai: string;
  speechText: string;
  katakana: string | null;
  /** Present even when IPA is switched off for chips, since the tones are the detail's purpose. */
  syllables: (SyllableView & { toneName: string })[];
  /** The label of an estimated reading, or null for a dictionary reading. */
  estimateNote: string | null;
  /** The sense in context comes first. */
  senses: SenseView[];
  parts: RelatedWordView[];
}
