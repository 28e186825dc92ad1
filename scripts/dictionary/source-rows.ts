import fs from 'node:fs';
import path from 'node:path';

import type { EntrySource } from '../../src/engine/dictionary/entry';
import { LANGUAGES } from '../../src/engine/language';
import { readTsvFile, type TsvRow } from '../tsv';

const COLUMNS = [
  'thai',
  'ipa',
  'pos',
  'sense',
  'frequency',
  'parts',
  'classifier',
  'register',
  'standard',
  ...LANGUAGES,
] as const;

/** One sense, as written in a source file. */
export type SourceRow = TsvRow<(typeof COLUMNS)[number]> & {
  source: EntrySource;
  fileName: string;
};

/** The rows of one headword, commonest sense first. */
export type SourceEntry = [SourceRow, ...SourceRow[]];

export const splitParts = ({ parts }: SourceRow) => (parts ? parts.split(/ ?\+ ?/) : []);
export const splitClassifiers = ({ classifier }: SourceRow) =>
  classifier ? classifier.split(/ ?, ?/) : [];

export function readSourceRows(dictionaryDirectory: string): SourceRow[] {
  const readRows = (source: EntrySource, directory: string, fileName: string) =>
    readTsvFile(path.join(directory, fileName), COLUMNS).map((row) => ({
      ...row,
      source,
      fileName,
    }));
  const coreDirectory = path.join(dictionaryDirectory, 'core');
  return [
    ...fs
      .readdirSync(coreDirectory)
      .filter((fileName) => fileName.endsWith('.tsv'))
      .flatMap((fileName) => readRows('core', coreDirectory, fileName)),
    ...readRows('news', dictionaryDirectory, 'news.tsv'),
  ];
}

export function groupByHeadword(rows: SourceRow[]): Map<string, SourceEntry> {
  const entries = new Map<string, SourceEntry>();
  for (const row of rows) {
    const previousRows = entries.get(row.thai);
    entries.set(row.thai, previousRows ? [...previousRows, row] : [row]);
  }
  return entries;
}
