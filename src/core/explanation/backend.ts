import { analyzeSelection } from '../../engine/analyze';
import type { Selection } from '../../engine/text/selection';
import { fillTranslation, type PhraseDraft, savePhrase, type SaveResult } from '../records/phrases';
import type { Settings } from '../records/settings';
import { recordLookup } from '../records/unknown-words';
import type { Clock, RecordStorage, TranslationService } from '../services';
import { withTimeout } from '../timeout';
import type { DictionaryLoader } from './dictionary-loader';
import { createExplanationView } from './explanation-view';
import type {
  ExplanationView,
  TranslationRequest,
  WordDetailView,
  WordReference,
} from './view-model';
import { createWordDetailView } from './word-detail-view';

export const TRANSLATION_TIMEOUT_MS = 10_000;

export type TranslationResult =
  { status: 'ok'; text: string } | { status: 'modelMissing' } | { status: 'failed' };

/**
 * What an explanation session needs. The app calls it directly and the panel through messages,
 * so each method takes one JSON value and is safe to retry.
 */
export interface ExplanationBackend {
  explainSelection(selection: Selection): Promise<ExplanationView>;
  describeWord(reference: WordReference): Promise<WordDetailView>;
  translateText(request: TranslationRequest): Promise<TranslationResult>;
  recordLookup(lookup: { selection: Selection; operationId: string }): Promise<void>;
  savePhrase(draft: PhraseDraft): Promise<SaveResult>;
  fillTranslation(translation: Omit<PhraseDraft, 'id'>): Promise<void>;
}

type Translator = Pick<TranslationService, 'isModelDownloaded' | 'translate'>;

interface BackendDependencies {
  storage: RecordStorage;
  translation: Translator;
  clock: Clock;
  loadDictionary: DictionaryLoader;
  /** The effective settings, from a source that does not wait for the shared store. */
  getSettings(): Promise<Settings>;
}

async function translateWithModel(
  translator: Translator,
  { text, from, to }: TranslationRequest,
): Promise<TranslationResult> {
  if (!(await translator.isModelDownloaded(to))) return { status: 'modelMissing' };
  const translatedText = (await translator.translate(text, from, to)).trim();
  return translatedText ? { status: 'ok', text: translatedText } : { status: 'failed' };
}

export function createExplanationBackend(dependencies: BackendDependencies): ExplanationBackend {
  const { storage, translation, clock, loadDictionary, getSettings } = dependencies;

  async function loadContext() {
    const settings = await getSettings();
    return { settings, dictionary: await loadDictionary(settings.explanationLang) };
  }

  return {
    async explainSelection(selection) {
      const { dictionary, settings } = await loadContext();
      return createExplanationView(selection, dictionary, settings);
    },
    async describeWord(reference) {
      const { dictionary, settings } = await loadContext();
      return createWordDetailView(reference, dictionary, settings);
    },
    translateText: (request) =>
      withTimeout(translateWithModel(translation, request), TRANSLATION_TIMEOUT_MS).catch(() => ({
        status: 'failed',
      })),
    async recordLookup({ selection, operationId }) {
      const { dictionary } = await loadContext();
      const words = analyzeSelection(selection, dictionary.lexicon).unknownWords;
      await recordLookup(storage, { operationId, words, date: clock.getDate() });
    },
    savePhrase: (draft) => savePhrase(storage, draft, clock.getDate()),
    fillTranslation: (phraseTranslation) => fillTranslation(storage, phraseTranslation),
  };
}
