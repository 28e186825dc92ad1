import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import type { SourceEntry } from '../dictionary/source-rows';
import { packGrammarTexts } from './pack-grammar-texts';
import { packRules } from './pack-rules';

const ENTRIES = new Map([
  [
    'ถูก',
    [
      { sense: 'passive', pos: 'adverb' },
      { sense: '', pos: 'adjective' },
    ],
  ],
  ['โดน', [{ sense: 'passive', pos: 'adverb' }]],
]) as unknown as Map<string, SourceEntry>;

const FILES = {
  classRows: ['word-classes/classes.tsv', 'class\tmembers'],
  senseRows: ['senses/senses.tsv', 'thai\tsense\tpattern'],
  grammarRows: ['grammar/rules.tsv', 'id\tpattern'],
  textRows: ['grammar/texts/en.tsv', 'id\ttitle\tpattern\texplanation'],
} as const;

type Rows = Partial<Record<keyof typeof FILES, string[]>>;

let dataDirectory: string;

beforeEach(() => {
  dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'rules-'));
});

afterEach(() => fs.rmSync(dataDirectory, { recursive: true }));

function writeRows(rows: Rows) {
  for (const [name, [fileName, header]] of Object.entries(FILES)) {
    const filePath = path.join(dataDirectory, fileName);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, [header, ...(rows[name as keyof Rows] ?? [])].join('\n'));
  }
}

function packRows(rows: Rows) {
  writeRows(rows);
  return packRules(dataDirectory, ENTRIES);
}

test('indexes a sense rule by each of its headwords', () => {
  expect(packRows({ senseRows: ['ถูก โดน\tpassive\t_ verb'] }).senseRules).toEqual({
    ถูก: [['passive', '_ verb']],
    โดน: [['passive', '_ verb']],
  });
});

test('indexes a grammar rule by each word of its anchor, except the excluded ones', () => {
  const { grammarRules } = packRows({
    classRows: ['marker\tถูก:passive โดน'],
    grammarRows: ['passive\t[@marker|!ดี] verb'],
  }).rules;
  expect(Object.keys(grammarRules)).toEqual(['ถูก', 'โดน']);
});

test('ranks every row of a grammar point by its first row', () => {
  const { grammarRules } = packRows({
    grammarRows: ['a\t[ถูก]', 'b\t[โดน]', 'a\t[โดน] verb'],
  }).rules;
  expect(grammarRules['โดน']).toEqual([
    ['b', 1, '[โดน]'],
    ['a', 0, '[โดน] verb'],
  ]);
});

test.each([
  ['แมว\tnoun\t_', '"แมว" is not a headword'],
  ['ถูก\tcheap\t_', '"ถูก" has no sense "cheap"'],
  ['ถูก\t\t_', '"ถูก" has no sense ""'],
  ['*\tverb|passive\t_', '"*" has no sense "passive"'],
  ['ถูก\tpassive\tverb noun', 'pattern "verb noun" has no anchor'],
  ['ถูก\tpassive\t_ vreb', 'unknown pattern atom "vreb"'],
  ['ถูก\tpassive\t_ noun|!vreb', 'unknown pattern atom "vreb"'],
  ['ถูก\tpassive\t_ @agent', 'unknown word class "@agent"'],
  ['ถูก\tpassive\t_ โดน:hit', '"โดน" has no sense "hit"'],
])('rejects the sense rule %j', (row, expectedMessage) => {
  expect(() => packRows({ senseRows: [row] })).toThrow(`senses.tsv:2: ${expectedMessage}`);
});

test.each([
  ['agent\tโดน:hit', '"โดน" has no sense "hit"'],
  ['agent\tnuon', 'unknown pattern atom "nuon"'],
  ['agent\tnoun @agent', 'word class "@agent" contains itself'],
])('rejects the word class %j, even when no rule uses it', (row, expectedMessage) => {
  expect(() => packRows({ classRows: [row] })).toThrow(`classes.tsv:2: ${expectedMessage}`);
});

test('rejects a duplicate word class', () => {
  expect(() => packRows({ classRows: ['agent\tnoun', 'agent\tname'] })).toThrow(
    'classes.tsv:3: duplicate class "agent"',
  );
});

test.each(['any', '%verb', ':passive'])('rejects the grammar anchor %s', (anchor) => {
  expect(() => packRows({ grammarRows: [`a\t[${anchor}]`] })).toThrow(
    `rules.tsv:2: the anchor "${anchor}" is too general`,
  );
});

test('reports every invalid row at once', () => {
  expect(() => packRows({ senseRows: ['แมว\tnoun\t_'], grammarRows: ['a\tถูก'] })).toThrow(
    /senses\.tsv:2: .*\n.*rules\.tsv:2: /,
  );
});

test('rejects a grammar point without an explanation', () => {
  writeRows({ grammarRows: ['a\t[ถูก]'], textRows: ['a\tPassive\tถูก + verb\t'] });
  expect(() => packGrammarTexts(dataDirectory, 'en')).toThrow(
    'rules.tsv:2: rule "a" lacks a complete row in texts/en.tsv',
  );
});
