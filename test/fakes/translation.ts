import type { TranslationService } from '../../src/core/services';
import type { Language } from '../../src/engine/language';
import { createMemoryStore } from './storage';

export interface TranslationScenario {
  isDownloadFailing: boolean;
  isTranslationFailing: boolean;
  /** For each model. */
  downloadDelayMs: number;
  translationDelayMs: number;
}

const DEFAULT_SCENARIO: TranslationScenario = {
  isDownloadFailing: false,
  isTranslationFailing: false,
  downloadDelayMs: 0,
  translationDelayMs: 0,
};

export const getFakeModelKey = (language: Language) => `fakeModel:${language}`;

export async function sleep(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** Translates to "[xx] " + text. `store` holds which models are downloaded. */
export function createFakeTranslation(
  store = createMemoryStore(),
  getScenario: () => Partial<TranslationScenario> = () => ({}),
): TranslationService {
  const readScenario = () => ({ ...DEFAULT_SCENARIO, ...getScenario() });
  const hasModel = (language: Language) => store.getItem(getFakeModelKey(language)) !== null;
  return {
    async downloadModel(language, onProgress) {
      const requiredModelCount = language === 'en' ? 1 : 2;
      for (
        let completedModelCount = 0;
        completedModelCount < requiredModelCount;
        completedModelCount++
      ) {
        onProgress({ completedModelCount, requiredModelCount });
        await sleep(readScenario().downloadDelayMs);
        if (readScenario().isDownloadFailing) throw new Error('the model download failed');
      }
      store.setItem(getFakeModelKey(language), 'true');
    },
    isModelDownloaded: async (language) => hasModel(language),
    async translate(text, _from, to) {
      await sleep(readScenario().translationDelayMs);
      if (readScenario().isTranslationFailing || !hasModel(to)) {
        throw new Error(`the translation to "${to}" failed`);
      }
      return `[${to}] ${text}`;
    },
    deleteModel: async (language) => store.removeItem(getFakeModelKey(language)),
  };
}
