import path from 'node:path';

import { PARTS_OF_SPEECH } from '../../src/engine/dictionary/entry';
import type { PackedRules, PackedSenseRule } from '../../src/engine/dictionary/packed-format';
import { compilePattern, getAnchorAtoms } from '../../src/engine/rules/pattern-syntax';
import { TermTestCompiler } from '../../src/engine/rules/term-tests';
import type { SourceEntry } from '../dictionary/source-rows';
import { readTsvDirectory, readTsvFile } from '../tsv';

type Entries = Map<string, SourceEntry>;

export interface ValidatedRules {
  rules: PackedRules;
  /** By headword. */
  senseRules: Record<string, PackedSenseRule[]>;
}

/** Stands for every headword in a sense rule. */
const ANY_HEADWORD = '*';

export function readGrammarRules(dataDirectory: string) {
  return readTsvFile(path.join(dataDirectory, 'grammar/rules.tsv'), ['id', 'pattern']);
}

function readSenseRules(dataDirectory: string) {
  return readTsvDirectory(path.join(dataDirectory, 'senses'), ['thai', 'sense', 'pattern']);
}

function readWordClassRows(dataDirectory: string) {
  return readTsvDirectory(path.join(dataDirectory, 'word-classes'), ['class', 'members']);
}

function packWordClasses(rows: ReturnType<typeof readWordClassRows>): PackedRules['wordClasses'] {
  const wordClasses: PackedRules['wordClasses'] = {};
  for (const row of rows) {
    if (row.class in wordClasses)
      throw new Error(`${row.location}: duplicate class "${row.class}"`);
    wordClasses[row.class] = row.members.replaceAll(' ', '|');
  }
  return wordClasses;
}

/** `enclosingNames` lists the classes that contain the class `name`, directly or indirectly. */
function checkNoCycle(
  name: string,
  wordClasses: PackedRules['wordClasses'],
  enclosingNames: string[] = [],
): void {
  if (enclosingNames.includes(name)) throw new Error(`word class "@${name}" contains itself`);
  for (const [, memberName = ''] of wordClasses[name]?.matchAll(/@([^|]+)/g) ?? []) {
    checkNoCycle(memberName, wordClasses, [...enclosingNames, name]);
  }
}

function checkSense(thai: string, sense: string, entries: Entries): void {
  const senses: readonly string[] | undefined =
    thai === ANY_HEADWORD
      ? PARTS_OF_SPEECH
      : entries.get(thai)?.flatMap((row) => [row.sense, row.pos]);
  if (!senses) throw new Error(`"${thai}" is not a headword`);
  for (const name of sense.split('|')) {
    if (!name || !senses.includes(name)) throw new Error(`"${thai}" has no sense "${name}"`);
  }
}

function checkPattern(pattern: string, compiler: TermTestCompiler, entries: Entries): void {
  compilePattern(pattern, compiler);
  for (const [, thai = '', sense = ''] of pattern.matchAll(/([ก-๎.]+):([\w-]+)/g)) {
    checkSense(thai, sense, entries);
  }
}

/** A grammar rule is indexed by each word, part of speech or token kind that its anchor names. */
function getAnchorKey(atom: string): string {
  if (/^(any$|[_%:])/.test(atom)) throw new Error(`the anchor "${atom}" is too general`);
  return atom === 'year' ? 'number' : atom.replace(/:.*/, '');
}

/** Validates and packs the sense and grammar rules. Throws with the file and line of each error. */
export function packRules(dataDirectory: string, entries: Entries): ValidatedRules {
  const classRows = readWordClassRows(dataDirectory);
  const wordClasses = packWordClasses(classRows);
  const compiler = new TermTestCompiler(wordClasses);
  const senseRules: ValidatedRules['senseRules'] = {};
  const grammarRules: PackedRules['grammarRules'] = {};
  const errors: string[] = [];

  function forEachRow<Row extends { location: string }>(rows: Row[], packRow: (row: Row) => void) {
    for (const row of rows) {
      try {
        packRow(row);
      } catch (error) {
        errors.push(`${row.location}: ${(error as Error).message}`);
      }
    }
  }

  forEachRow(classRows, (row) => {
    checkNoCycle(row.class, wordClasses);
    checkPattern(`[${wordClasses[row.class]}]`, compiler, entries);
  });
  forEachRow(readSenseRules(dataDirectory), ({ thai, sense, pattern }) => {
    checkPattern(pattern, compiler, entries);
    for (const headword of thai.split(' ')) {
      checkSense(headword, sense, entries);
      (senseRules[headword] ??= []).push([sense, pattern]);
    }
  });
  const grammarRows = readGrammarRules(dataDirectory);
  forEachRow(grammarRows, ({ id, pattern }) => {
    checkPattern(pattern, compiler, entries);
    const rank = grammarRows.findIndex((row) => row.id === id);
    for (const anchorKey of new Set(getAnchorAtoms(pattern, compiler).map(getAnchorKey))) {
      (grammarRules[anchorKey] ??= []).push([id, rank, pattern]);
    }
  });

  if (errors.length > 0) throw new Error(errors.join('\n'));
  const rules = { wordClasses, generalSenseRules: senseRules[ANY_HEADWORD] ?? [], grammarRules };
  return { rules, senseRules };
}
