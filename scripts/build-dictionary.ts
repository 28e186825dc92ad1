import fs from 'node:fs';
import path from 'node:path';

import type { PackedGlossary } from '../src/engine/dictionary/packed-format';
import { LANGUAGES } from '../src/engine/language';
import { countEntries, packGlosses, packLexicon, sortEntries } from './dictionary/pack';
import { readSourceRows } from './dictionary/source-rows';
import { validateRows } from './dictionary/validate';
import { BUILT_DICTIONARY_DIRECTORY, DATA_DIRECTORY } from './paths';

function writeJsonFile(name: string, content: unknown): void {
  fs.writeFileSync(path.join(BUILT_DICTIONARY_DIRECTORY, `${name}.json`), JSON.stringify(content));
}

function buildDictionary(): void {
  const rows = readSourceRows(path.join(DATA_DIRECTORY, 'dictionary'));
  const errors = validateRows(rows);
  if (errors.length > 0) throw new Error(errors.join('\n'));

  const entries = sortEntries(rows);
  fs.mkdirSync(BUILT_DICTIONARY_DIRECTORY, { recursive: true });
  writeJsonFile('lexicon', packLexicon(entries));
  writeJsonFile('statistics', countEntries(entries));
  for (const language of LANGUAGES) {
    const glossary: PackedGlossary = { glosses: packGlosses(entries, language), grammarTexts: {} };
    writeJsonFile(`glossary-${language}`, glossary);
  }
}

try {
  buildDictionary();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
