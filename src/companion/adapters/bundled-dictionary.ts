/* eslint-disable @typescript-eslint/no-require-imports -- Metro finds assets through require. */
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { DictionaryFiles } from '../../core/services';
import type { Language } from '../../engine/language';

const LEXICON_ASSET: number = require('../../../build/dictionary/lexicon.bin');
const GLOSSARY_ASSETS: Record<Language, number> = {
  ja: require('../../../build/dictionary/glossary-ja.bin'),
  en: require('../../../build/dictionary/glossary-en.bin'),
  zh: require('../../../build/dictionary/glossary-zh.bin'),
  ko: require('../../../build/dictionary/glossary-ko.bin'),
  fr: require('../../../build/dictionary/glossary-fr.bin'),
  de: require('../../../build/dictionary/glossary-de.bin'),
  es: require('../../../build/dictionary/glossary-es.bin'),
};

async function readAsset(moduleId: number): Promise<Uint8Array> {
  // In a release build this only resolves the file's path in the app bundle.
  const { localUri, name } = await Asset.fromModule(moduleId).downloadAsync();
  if (!localUri) throw new Error(`asset "${name}" has no local file`);
  return new File(localUri).bytes();
}

export const bundledDictionaryFiles: DictionaryFiles = {
  loadLexicon: () => readAsset(LEXICON_ASSET),
  loadGlossary: (language) => readAsset(GLOSSARY_ASSETS[language]),
};
