import { Glossary } from '../../engine/dictionary/glossary';
import { Lexicon } from '../../engine/dictionary/lexicon';
import type { Language } from '../../engine/language';
import type { DictionaryFiles } from '../services';

/** The dictionary in one explanation language. */
export interface Dictionary {
  language: Language;
  lexicon: Lexicon;
  glossary: Glossary;
  /** Null for Japanese and English, which every core sense has. */
  fallbackGlossaries: { ja: Glossary; en: Glossary } | null;
}

export type DictionaryLoader = (language: Language) => Promise<Dictionary>;

/** Keeps the lexicon and the latest language in memory. A failed load is retried by the next call. */
export function createDictionaryLoader(files: DictionaryFiles): DictionaryLoader {
  let loadedLexicon: Lexicon | undefined;
  let latestLoad: { language: Language; promise: Promise<Dictionary> } | undefined;

  const loadLexicon = async () => (loadedLexicon ??= new Lexicon(await files.loadLexicon()));
  const loadGlossary = async (language: Language) =>
    new Glossary(await files.loadGlossary(language));

  async function loadFallbackGlossaries(language: Language) {
    if (language === 'ja' || language === 'en') return null;
    const [ja, en] = await Promise.all([loadGlossary('ja'), loadGlossary('en')]);
    return { ja, en };
  }

  async function loadDictionary(language: Language): Promise<Dictionary> {
    try {
      const [lexicon, glossary, fallbackGlossaries] = await Promise.all([
        loadLexicon(),
        loadGlossary(language),
        loadFallbackGlossaries(language),
      ]);
      return { language, lexicon, glossary, fallbackGlossaries };
    } catch (error) {
      latestLoad = undefined;
      throw error;
    }
  }

  return (language) => {
    if (latestLoad?.language !== language) {
      latestLoad = { language, promise: loadDictionary(language) };
    }
    return latestLoad.promise;
  };
}
