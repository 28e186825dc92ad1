import fs from 'node:fs/promises';
import path from 'node:path';

import type { DictionaryFiles } from '../src/core/services';
import { BUILT_DICTIONARY_DIRECTORY } from './paths';

async function readJsonFile(name: string) {
  const filePath = path.join(BUILT_DICTIONARY_DIRECTORY, `${name}.json`);
  return JSON.parse(await fs.readFile(filePath, 'utf8'));
}

/** Reads the output of `npm run build:dictionary` in Node. */
export const builtDictionaryFiles: DictionaryFiles = {
  loadLexicon: () => readJsonFile('lexicon'),
  loadGlossary: (language) => readJsonFile(`glossary-${language}`),
};
