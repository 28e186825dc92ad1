import fs from 'node:fs';
import path from 'node:path';

import type { DictionaryFiles } from '../src/core/services';
import { BUILT_DICTIONARY_DIRECTORY } from './paths';

const readFile = async (name: string) =>
  fs.readFileSync(path.join(BUILT_DICTIONARY_DIRECTORY, `${name}.bin`));

/** Reads the output of `npm run build:dictionary` in Node. */
export const builtDictionaryFiles: DictionaryFiles = {
  loadLexicon: () => readFile('lexicon'),
  loadGlossary: (language) => readFile(`glossary-${language}`),
};
