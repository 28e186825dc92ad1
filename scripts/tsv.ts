import fs from 'node:fs';
import path from 'node:path';

import { type Info, parse } from 'csv-parse/sync';

export type TsvRow<Column extends string> = Record<Column, string> & {
  /** The file and line, for error messages. */
  location: string;
  fileName: string;
};

/** Reads a tab-separated file whose header row must name every one of `columns`. */
export function readTsvFile<Column extends string>(
  filePath: string,
  columns: readonly Column[],
): TsvRow<Column>[] {
  const displayPath = path.relative(process.cwd(), filePath);
  const [header, ...rows] = parseRecords(filePath, displayPath);
  const columnNames = header?.record.map((name) => name.toLowerCase()) ?? [];
  const missingColumns = columns.filter((column) => !columnNames.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `${displayPath}:${header?.info.lines ?? 1}: the header lacks the columns ${missingColumns.join(', ')}; ` +
        'expected a tab-separated UTF-8 file that starts with its header row',
    );
  }
  return rows.map(({ record, info }) => {
    const location = `${displayPath}:${info.lines}`;
    if (record.slice(columnNames.length).some(Boolean)) {
      throw new Error(`${location}: expected ${columnNames.length} fields, got ${record.length}`);
    }
    const fields = columns.map((column) => [column, record[columnNames.indexOf(column)] ?? '']);
    return { ...Object.fromEntries(fields), location, fileName: path.basename(filePath) };
  });
}

/** Reads every .tsv file of `directory`, in the order of their names. */
export function readTsvDirectory<Column extends string>(
  directory: string,
  columns: readonly Column[],
) {
  return fs
    .readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.tsv'))
    .sort()
    .flatMap((fileName) => readTsvFile(path.join(directory, fileName), columns));
}

function parseRecords(filePath: string, displayPath: string) {
  try {
    const records = parse(fs.readFileSync(filePath), {
      bom: true,
      delimiter: '\t',
      record_delimiter: ['\r\n', '\n', '\r'],
      info: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
    }) as unknown as { record: string[]; info: Info }[];
    // A stray opening quote would otherwise merge the following rows into one field.
    const mergedRecord = records.find(({ record }) => /[\r\n]/.test(record.join('')));
    if (mergedRecord)
      throw new Error(`a quoted field spans lines, up to line ${mergedRecord.info.lines}`);
    return records.map(({ record, info }) => ({ record: record.map(cleanField), info }));
  } catch (error) {
    throw new Error(`${displayPath}: ${(error as Error).message}`, { cause: error });
  }
}

function cleanField(field: string): string {
  return field.normalize('NFC').replace(/\s+/g, ' ').trim();
}
