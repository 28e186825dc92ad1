import fs from 'node:fs';
import path from 'node:path';

import type { PackedGlossary } from '../src/engine/dictionary/packed-format';
import { LANGUAGES } from '../src/engine/language';
import { countEntries, packGlosses, packLexicon, sortEntries } from './dictionary/pack';
import { readSourceRows } from './dictionary/source-rows';
import { validateRows } from './dictionary/validate';
import { BUILT_DICTIONARY_DIRECTORY, DATA_DIRECTORY } from './paths';
import { packGrammarTexts } from './rules/pack-grammar-texts';
import { packRules } from './rules/pack-rules';

/** One character outside ASCII would make a JavaScript engine decode and widen the whole file. */
function stringifyAsAscii(content: unknown): string {
  const escapeCharacter = (character: string) =>
    `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(content).replace(/[^ -~]/g, escapeCharacter);
}

/** Writes by rename, so that a running dev server never reads half a file. */
function writeJsonFile(name: string, content: unknown): void {
  const filePath = path.join(BUILT_DICTIONARY_DIRECTORY, `${name}.json`);
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  fs.writeFileSync(temporaryPath, stringifyAsAscii(content));
  fs.renameSync(temporaryPath, filePath);
}

function buildDictionary(): void {
  const rows = readSourceRows(path.join(DATA_DIRECTORY, 'dictionary'));
  const errors = validateRows(rows);
  if (errors.length > 0) throw new Error(errors.join('\n'));

  const entries = sortEntries(rows);
  const rules = packRules(DATA_DIRECTORY, new Map(entries.map((entry) => [entry[0].thai, entry])));
  fs.mkdirSync(BUILT_DICTIONARY_DIRECTORY, { recursive: true });
  writeJsonFile('lexicon', packLexicon(entries, rules));
  writeJsonFile('statistics', countEntries(entries));
  for (const language of LANGUAGES) {
    const glossary: PackedGlossary = {
      glosses: packGlosses(entries, language),
      grammarTexts: packGrammarTexts(DATA_DIRECTORY, language),
    };
    writeJsonFile(`glossary-${language}`, glossary);
  }
}

try {
  buildDictionary();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
