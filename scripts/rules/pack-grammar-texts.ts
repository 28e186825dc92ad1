import path from 'node:path';

import type { GrammarTexts } from '../../src/engine/dictionary/packed-format';
import type { Language } from '../../src/engine/language';
import { readTsvFile } from '../tsv';
import { readGrammarRules } from './pack-rules';

/** Throws when a grammar rule lacks a title, pattern or explanation in `language`. */
export function packGrammarTexts(dataDirectory: string, language: Language): GrammarTexts {
  const filePath = path.join(dataDirectory, `grammar/texts/${language}.tsv`);
  const rows = readTsvFile(filePath, ['id', 'title', 'pattern', 'explanation']);
  return Object.fromEntries(
    readGrammarRules(dataDirectory).map(({ id, location }) => {
      const { title, pattern, explanation } = rows.find((row) => row.id === id) ?? {};
      if (!title || !pattern || !explanation) {
        throw new Error(`${location}: rule "${id}" lacks a complete row in texts/${language}.tsv`);
      }
      return [id, { title, pattern, explanation }];
    }),
  );
}
