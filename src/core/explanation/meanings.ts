import type { Entry } from '../../engine/dictionary/entry';
import { NAME_SENSE_KEY } from '../../engine/segmentation/names';
import type { Token } from '../../engine/token';
import { getWordLabels } from '../i18n/labels';
import type { Dictionary } from './dictionary-loader';
import { createMeaningView } from './meaning-view';
import type { MeaningView } from './view-model';

/**
 * The meaning priority: the gloss in the explanation language, then a core entry's Japanese gloss
 * through the model, then the Thai word through the model. The English gloss shows meanwhile.
 */
export function getSenseMeaning(entry: Entry, senseIndex: number, dictionary: Dictionary) {
  const { language, glossary, fallbackGlossaries } = dictionary;
  const gloss = glossary.getGloss(entry.id, senseIndex);
  if (gloss) return createMeaningView(gloss, language);

  const labels = getWordLabels(language);
  const japaneseGloss =
    entry.source === 'core' && fallbackGlossaries?.ja.getGloss(entry.id, senseIndex);
  const machineRequest = japaneseGloss
    ? ({ text: japaneseGloss, from: 'ja', to: language } as const)
    : ({ text: entry.thai, from: 'th', to: language } as const);
  const englishGloss = fallbackGlossaries?.en.getGloss(entry.id, senseIndex);
  return englishGloss
    ? createMeaningView(englishGloss, 'en', { note: labels.englishNote, machineRequest })
    : createMeaningView(labels.needsModel, language, { machineRequest });
}

export function getTokenMeaning(
  tokens: Token[],
  index: number,
  dictionary: Dictionary,
): MeaningView {
  const { kind, word, entry, senseIndex, westernYear } = tokens[index]!;
  const { language } = dictionary;
  const labels = getWordLabels(language);
  const previous = tokens[index - 1];
  if (kind === 'repetition' && previous?.ipa) {
    return createMeaningView(labels.formatRepetition(previous.word), language);
  }
  if (kind === 'name' && entry?.senses[senseIndex]?.key !== NAME_SENSE_KEY) {
    return createMeaningView(labels.name, language);
  }
  if (entry) return getSenseMeaning(entry, senseIndex, dictionary);
  if (kind === 'number') {
    const text = westernYear === undefined ? word : labels.formatBuddhistYear(word, westernYear);
    return createMeaningView(text, language);
  }
  const machineRequest = { text: word, from: 'th', to: language } as const;
  return createMeaningView(labels.notInDictionary, language, { machineRequest });
}
