import { getOrCreate } from '../../engine/cache';
import type { Sense } from '../../engine/dictionary/entry';
import { convertToKatakana } from '../../engine/readings/katakana';
import { getPartOfSpeech, getSense, isUnknownWord, type Token } from '../../engine/token';
import { getWordLabels } from '../i18n/labels';
import type { Settings } from '../records/settings';
import type { Dictionary } from './dictionary-loader';
import { getTokenMeaning } from './meanings';
import { createSyllableViews } from './reading-view';
import type { WordView } from './view-model';

type ChipContent = Pick<WordView, 'katakana' | 'syllables' | 'meaning' | 'caption' | 'isEstimated'>;

function createChipContent(
  tokens: Token[],
  tokenIndex: number,
  dictionary: Dictionary,
): ChipContent {
  const token = tokens[tokenIndex]!;
  const labels = getWordLabels(dictionary.language);
  const pos = getPartOfSpeech(token);
  const isEstimated = isUnknownWord(token);
  return {
    katakana: token.ipa && convertToKatakana(token.ipa),
    syllables: token.ipa ? createSyllableViews(token.ipa) : [],
    meaning: getTokenMeaning(tokens, tokenIndex, dictionary),
    caption: isEstimated || !pos ? labels.estimatedReading : labels.partsOfSpeech[pos],
    isEstimated,
  };
}

/** A dictionary word's chip depends only on its sense and the language, and common words recur. */
const chipContentCaches = new WeakMap<Dictionary, Map<Sense, ChipContent>>();

function getChipContent(tokens: Token[], tokenIndex: number, dictionary: Dictionary): ChipContent {
  const token = tokens[tokenIndex]!;
  const sense = token.kind === 'word' && getSense(token);
  const createContent = () => createChipContent(tokens, tokenIndex, dictionary);
  if (!sense) return createContent();
  return getOrCreate(
    getOrCreate(chipContentCaches, dictionary, () => new Map()),
    sense,
    createContent,
  );
}

export function createWordView(
  tokens: Token[],
  tokenIndex: number,
  dictionary: Dictionary,
  settings: Settings,
): WordView {
  const { katakana, syllables, meaning, caption, isEstimated } = getChipContent(
    tokens,
    tokenIndex,
    dictionary,
  );
  return {
    kind: 'word',
    tokenIndex,
    surface: tokens[tokenIndex]!.surface.trim(),
    katakana: settings.showKatakana ? katakana : null,
    syllables: settings.showIpa ? syllables : [],
    meaning,
    caption,
    isEstimated,
  };
}
