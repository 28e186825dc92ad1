import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { ROOT_DIRECTORY } from '../../scripts/paths';
import { loadRecords } from '../../src/core/records/load-records';
import { createFileStorage } from '../fakes/file-storage';
import { fillPhrases, fillUnknownWords } from '../support/records';

/** For each process: 300 saves, 200 lookups and 100 deletions. */
const OPERATION_COUNT = 600;
const MAX_RESTART_COUNT = 200;
const WORKER_PATH = path.join(ROOT_DIRECTORY, 'build/test/race-worker.js');

const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'race-'));
const events = [];
let killCount = 0;
let records;

const listValues = (field) => events.flatMap((event) => event[field] ?? []);

/** Restarts a killed worker at its first unacknowledged operation. */
async function runWorker(workerName, firstSeed) {
  let startIndex = 0;
  for (let seed = firstSeed; startIndex < OPERATION_COUNT; seed++) {
    const options = JSON.stringify({
      directory,
      workerName,
      startIndex,
      endIndex: OPERATION_COUNT,
      seed,
    });
    const { error, stdout } = await new Promise((resolve) =>
      execFile(process.execPath, [WORKER_PATH, options], (error, stdout) =>
        resolve({ error, stdout }),
      ),
    );
    if (error && (error.signal !== 'SIGKILL' || ++killCount > MAX_RESTART_COUNT)) throw error;
    const workerEvents = stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line));
    events.push(...workerEvents);
    startIndex += workerEvents.filter((event) => 'index' in event).length;
  }
}

beforeAll(async () => {
  buildSync({
    entryPoints: [path.join(__dirname, 'race-worker.ts')],
    outfile: WORKER_PATH,
    bundle: true,
    platform: 'node',
    external: ['fs-native-extensions'],
  });
  const storage = createFileStorage(directory);
  await fillPhrases(storage, 2);
  await fillUnknownWords(storage, 30);
  await Promise.all([runWorker('app', 1000), runWorker('extension', 2000)]);
  records = await loadRecords(storage);
}, 180_000);

afterAll(() => fs.rmSync(directory, { recursive: true }));

describe('two processes racing with lost replies and kills between writes', () => {
  test('were killed along the way', () => {
    expect(killCount).toBeGreaterThan(5);
  });

  test('reach the phrase limit and never exceed it', () => {
    expect(Math.max(...listValues('phraseCount'))).toBe(20);
  });

  test('keep exactly the acknowledged phrases', () => {
    const deletedTexts = listValues('deletedText');
    const savedTexts = listValues('savedText').filter((text) => !deletedTexts.includes(text));
    expect(records.phrases.map(({ thai }) => thai).sort()).toEqual(
      [...savedTexts, 'วลี 0', 'วลี 1'].sort(),
    );
  });

  test('count each lookup once', () => {
    const lookedUpWords = listValues('lookedUpWord');
    const expectedCounts = [...new Set(lookedUpWords)].map((word) =>
      expect.objectContaining({
        word,
        count: lookedUpWords.filter((item) => item === word).length,
      }),
    );
    expect(records.unknownWords).toEqual(expect.arrayContaining(expectedCounts));
  });

  test('keep the history at its limit', () => {
    expect(records.unknownWords).toHaveLength(30);
  });
});
