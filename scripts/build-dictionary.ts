import fs from 'node:fs';
import path from 'node:path';

import type { PackedGlossary } from '../src/engine/dictionary/packed-format';
import { LANGUAGES } from '../src/engine/language';
import { countEntries, packGlosses, packLexicon, sortEntries } from './dictionary/pack';
import { groupByHeadword, readSourceRows } from './dictionary/source-rows';
import { validateRows } from './dictionary/validate';
import { BUILT_DICTIONARY_DIRECTORY, DATA_DIRECTORY } from './paths';
import { packGrammarTexts } from './rules/pack-grammar-texts';
import { packRules } from './rules/pack-rules';

/** Writes by rename, so that a running dev server never reads half a file. */
function writeJsonFile(name: string, content: unknown): void {
  const filePath = path.join(BUILT_DICTIONARY_DIRECTORY, `${name}.json`);
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  fs.writeFileSync(temporaryPath, JSON.stringify(content));
  fs.renameSync(temporaryPath, filePath);
}

function buildDictionary(): void {
  const rows = readSourceRows(path.join(DATA_DIRECTORY, 'dictionary'));
  const errors = validateRows(rows);
  if (errors.length > 0) throw new Error(errors.join('\n'));

  const entries = sortEntries(rows);
  const rules = packRules(DATA_DIRECTORY, groupByHeadword(rows));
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
