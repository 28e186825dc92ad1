import { analyzeSelection } from '../../engine/analyze';
import type { Entry, PartOfSpeech } from '../../engine/dictionary/entry';
import { convertToKatakana } from '../../engine/readings/katakana';
import { getPartOfSpeech, isUnknownWord, type Token } from '../../engine/token';
import { getWordLabels } from '../i18n/labels';
import type { Settings } from '../records/settings';
import type { Dictionary } from './dictionary-loader';
import { getSenseMeaning, getTokenMeaning } from './meanings';
import { createSyllableViews } from './reading-view';
import type { RelatedWordView, SenseView, WordDetailView, WordReference } from './view-model';

/** Each word shows its first sense, or its first sense of `preferredPos` when it has one. */
function createRelatedWords(words: string[], dictionary: Dictionary, preferredPos?: PartOfSpeech) {
  return words
    .flatMap((word) => dictionary.lexicon.findEntry(word) ?? [])
    .map((entry): RelatedWordView => {
      const senseIndex = Math.max(
        0,
        entry.senses.findIndex(({ pos }) => pos === preferredPos),
      );
      return {
        entryId: entry.id,
        thai: entry.thai,
        syllables: createSyllableViews(entry.senses[senseIndex]!.ipa),
        meaning: getSenseMeaning(entry, senseIndex, dictionary),
      };
    });
}

function createSenseViews(entry: Entry, contextIndex: number | null, dictionary: Dictionary) {
  const labels = getWordLabels(dictionary.language);
  const headerIpa = entry.senses[contextIndex ?? 0]!.ipa;
  return entry.senses
    .map((sense, senseIndex): SenseView => ({
      partOfSpeech: labels.partsOfSpeech[sense.pos],
      register: sense.register && labels.registers[sense.register],
      meaning: getSenseMeaning(entry, senseIndex, dictionary),
      isInContext: senseIndex === contextIndex && entry.senses.length > 1,
      syllables: sense.ipa === headerIpa ? null : createSyllableViews(sense.ipa),
      standardForm: sense.standardForm,
      classifiers: createRelatedWords(sense.classifiers, dictionary, 'classifier'),
    }))
    .sort((left, right) => Number(right.isInContext) - Number(left.isInContext));
}

function createReadings(ipa: string | null, { language }: Dictionary, settings: Settings) {
  const { tones } = getWordLabels(language);
  const syllables = ipa ? createSyllableViews(ipa) : [];
  return {
    katakana: ipa && settings.showKatakana ? convertToKatakana(ipa) : null,
    syllables: syllables.map((syllable) => ({ ...syllable, toneName: tones[syllable.tone] })),
  };
}

function createEntryDetail(
  entry: Entry,
  contextIndex: number | null,
  dictionary: Dictionary,
  settings: Settings,
): WordDetailView {
  const sense = entry.senses[contextIndex ?? 0]!;
  return {
    thai: entry.thai,
    speechText: entry.thai,
    ...createReadings(sense.ipa, dictionary, settings),
    estimateNote: null,
    senses: createSenseViews(entry, contextIndex, dictionary),
    parts: createRelatedWords(entry.parts, dictionary),
  };
}

function createTokenDetail(
  tokens: Token[],
  index: number,
  dictionary: Dictionary,
  settings: Settings,
): WordDetailView {
  const token = tokens[index];
  if (!token) throw new Error(`tokenIndex ${index} is outside ${tokens.length} tokens`);
  if (token.kind === 'word' && token.entry) {
    return createEntryDetail(token.entry, token.senseIndex, dictionary, settings);
  }
  const labels = getWordLabels(dictionary.language);
  const pos = getPartOfSpeech(token);
  const sense: SenseView = {
    partOfSpeech: pos && labels.partsOfSpeech[pos],
    register: null,
    meaning: getTokenMeaning(tokens, index, dictionary),
    isInContext: false,
    syllables: null,
    standardForm: null,
    classifiers: [],
  };
  const repeatedWord = token.kind === 'repetition' ? tokens[index - 1]?.word : undefined;
  return {
    thai: token.surface.trim(),
    speechText: repeatedWord ?? token.word,
    ...createReadings(token.ipa, dictionary, settings),
    estimateNote: isUnknownWord(token) ? labels.estimatedReading : null,
    senses: [sense],
    parts: [],
  };
}

export function createWordDetailView(
  reference: WordReference,
  dictionary: Dictionary,
  settings: Settings,
): WordDetailView {
  const { lexicon } = dictionary;
  if ('entryId' in reference) {
    return createEntryDetail(lexicon.getEntry(reference.entryId), null, dictionary, settings);
  }
  const { tokens } = analyzeSelection(reference.selection, lexicon);
  return createTokenDetail(tokens, reference.tokenIndex, dictionary, settings);
}
