import path from 'node:path';

import type { EntrySource } from '../../src/engine/dictionary/entry';
import { LANGUAGES } from '../../src/engine/language';
import { readTsvDirectory, readTsvFile, type TsvRow } from '../tsv';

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
};

/** The rows of one headword, commonest sense first. */
export type SourceEntry = [SourceRow, ...SourceRow[]];

export const splitParts = ({ parts }: SourceRow) => (parts ? parts.split(/ ?\+ ?/) : []);
export const splitClassifiers = ({ classifier }: SourceRow) =>
  classifier ? classifier.split(/ ?, ?/) : [];

export function readSourceRows(dictionaryDirectory: string): SourceRow[] {
  const coreRows = readTsvDirectory(path.join(dictionaryDirectory, 'core'), COLUMNS);
  const newsRows = readTsvFile(path.join(dictionaryDirectory, 'news.tsv'), COLUMNS);
  return [
    ...coreRows.map((row) => ({ ...row, source: 'core' as const })),
    ...newsRows.map((row) => ({ ...row, source: 'news' as const })),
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
