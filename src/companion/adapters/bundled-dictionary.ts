import type { DictionaryFiles } from '../../core/services';
import type { DictionaryStatistics, PackedGlossary } from '../../engine/dictionary/packed-format';
import type { Language } from '../../engine/language';

/** Metro evaluates a required module on first use, so launch does not wait for the dictionary. */
const GLOSSARY_MODULES: Record<Language, () => PackedGlossary> = {
  ja: () => require('../../../build/dictionary/glossary-ja.json'),
  en: () => require('../../../build/dictionary/glossary-en.json'),
  zh: () => require('../../../build/dictionary/glossary-zh.json'),
  ko: () => require('../../../build/dictionary/glossary-ko.json'),
  fr: () => require('../../../build/dictionary/glossary-fr.json'),
  de: () => require('../../../build/dictionary/glossary-de.json'),
  es: () => require('../../../build/dictionary/glossary-es.json'),
};

export const bundledDictionaryFiles: DictionaryFiles = {
  loadLexicon: async () => require('../../../build/dictionary/lexicon.json'),
  loadGlossary: async (language) => GLOSSARY_MODULES[language](),
};

export const dictionaryStatistics: DictionaryStatistics = require('../../../build/dictionary/statistics.json');
