import fs from 'node:fs';
import path from 'node:path';

import { LANGUAGES } from '../src/engine/language';
import { countEntries, packGlossary, packLexicon, sortEntries } from './dictionary/pack';
import { groupByHeadword, readSourceRows } from './dictionary/source-rows';
import { validateRows } from './dictionary/validate';
import { BUILT_DICTIONARY_DIRECTORY, DATA_DIRECTORY } from './paths';
import { packGrammarTexts } from './rules/pack-grammar-texts';
import { packRules } from './rules/pack-rules';

/** Writes by rename, so that a running dev server never reads half a file. */
function writeFile(fileName: string, content: Uint8Array | string): void {
  const filePath = path.join(BUILT_DICTIONARY_DIRECTORY, fileName);
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  fs.writeFileSync(temporaryPath, content);
  fs.renameSync(temporaryPath, filePath);
}

function buildDictionary(): void {
  const rows = readSourceRows(path.join(DATA_DIRECTORY, 'dictionary'));
  const errors = validateRows(rows);
  if (errors.length > 0) throw new Error(errors.join('\n'));

  const entries = sortEntries(rows);
  const rules = packRules(DATA_DIRECTORY, groupByHeadword(rows));
  fs.mkdirSync(BUILT_DICTIONARY_DIRECTORY, { recursive: true });
  writeFile('lexicon.bin', packLexicon(entries, rules));
  writeFile('statistics.json', JSON.stringify(countEntries(entries)));
  for (const language of LANGUAGES) {
    const grammarTexts = packGrammarTexts(DATA_DIRECTORY, language);
    writeFile(`glossary-${language}.bin`, packGlossary(entries, language, grammarTexts));
  }
}

try {
  buildDictionary();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
