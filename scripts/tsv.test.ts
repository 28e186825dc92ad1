import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { readTsvFile } from './tsv';

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'tsv-'));
afterAll(() => fs.rmSync(directory, { recursive: true }));

function readContent(content) {
  const filePath = path.join(directory, 'sample.tsv');
  fs.writeFileSync(filePath, content);
  return readTsvFile(filePath, ['thai', 'en']);
}

test.each([
  ['plain text', 'thai\ten\nแมว\tcat\n'],
  ['a byte order mark and CRLF', '\uFEFFthai\ten\r\nแมว\tcat\r\n'],
  ['empty rows', 'thai\ten\n\n\t\nแมว\tcat\n\t\n'],
  ['quoted and padded fields', 'thai\ten\n"แมว"\t cat\u00A0\n'],
  ['a capitalized header', 'Thai\tEN\nแมว\tcat'],
  ['reordered columns', 'en\tthai\ncat\tแมว'],
])('reads %s', (_variant, content) => {
  expect(readContent(content)).toMatchObject([{ thai: 'แมว', en: 'cat' }]);
});

test('names the line of a row with too many fields', () => {
  expect(() => readContent('thai\ten\nแมว\tcat\textra\n')).toThrow(
    'sample.tsv:2: expected 2 fields',
  );
});

test('rejects a stray quote that would merge two rows', () => {
  expect(() => readContent('thai\ten\nแมว\t"cat\nหมา\tdog"\n')).toThrow(
    'spans lines, up to line 3',
  );
});

test('names the expected format for another delimiter', () => {
  expect(() => readContent('thai,en\nแมว,cat\n')).toThrow('tab-separated');
});
