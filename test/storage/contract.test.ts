import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import * as v from 'valibot';

import { createMmkvStorage } from '../../src/companion/adapters/mmkv-storage';
import { updateRecord } from '../../src/core/records/transaction';
import { createNativeStorage } from '../../src/extension/background/native-client';
import { createFileStorage } from '../fakes/file-storage';
import { handleNativeRequest } from '../fakes/native-handler';
import { createFakeStorage } from '../fakes/storage';

// Under Jest, react-native-mmkv returns its own mock and uses neither module.
jest.mock('react-native', () => ({}));
jest.mock('react-native-nitro-modules', () => ({}));

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'storage-contract-'));

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

function createNativeClient() {
  const services = { storage: createFakeStorage() };
  return createNativeStorage(async (request) =>
    copyAsJson(await handleNativeRequest(copyAsJson(request), services)),
  );
}

describe.each([
  ['the memory fake', () => createFakeStorage()],
  [
    'the file fake',
    () => createFileStorage(fs.mkdtempSync(path.join(temporaryDirectory, 'store-'))),
  ],
  ['the MMKV adapter', () => createMmkvStorage({ acquireLock() {}, releaseLock() {} })],
  ["the extension's native client", createNativeClient],
])('%s', (_name, createStorage) => {
  let storage;

  const readValues = async (...keys) => (await storage.readRecords(keys)).values;
  const readRevision = async () => (await storage.readRecords([])).revision;

  beforeEach(() => {
    storage = createStorage();
  });

  test('a new store has revision 0 and no records', async () => {
    expect(await storage.readRecords(['a'])).toEqual({ revision: 0, values: [null] });
  });

  test('values are returned in the order of the keys', async () => {
    await storage.commitWrites(0, [
      { key: 'a', value: '1' },
      { key: 'b', value: '2' },
    ]);
    expect(await readValues('b', 'absent', 'a', 'b')).toEqual(['2', null, '1', '2']);
  });

  test('a commit increments the revision once', async () => {
    const writes = ['a', 'b'].map((key) => ({ key, value: '1' }));
    expect(await storage.commitWrites(0, writes)).toBe(true);
    expect(await readRevision()).toBe(1);
  });

  test.each([0, 2])('at revision 1, a commit that expects %i changes nothing', async (revision) => {
    await storage.commitWrites(0, [{ key: 'a', value: '1' }]);
    expect(await storage.commitWrites(revision, [{ key: 'a', value: '2' }])).toBe(false);
    expect(await storage.readRecords(['a'])).toEqual({ revision: 1, values: ['1'] });
  });

  test('a null value deletes the record', async () => {
    await storage.commitWrites(0, [{ key: 'a', value: '1' }]);
    await storage.commitWrites(1, [{ key: 'a', value: null }]);
    expect(await readValues('a')).toEqual([null]);
  });

  test('deleting an absent record succeeds', async () => {
    expect(await storage.commitWrites(0, [{ key: 'a', value: null }])).toBe(true);
  });

  test('writes are applied in order', async () => {
    const writes = ['1', null, '2'].map((value) => ({ key: 'a', value }));
    await storage.commitWrites(0, writes);
    expect(await readValues('a')).toEqual(['2']);
  });

  test.each(['false', '0', 'null', '""', '"น้ำ 水 👩‍👩‍👧\\n"'])('stores %s unchanged', async (value) => {
    await storage.commitWrites(0, [{ key: 'phrase:1', value }]);
    expect(await readValues('phrase:1')).toEqual([value]);
  });

  test('one of two commits on the same revision succeeds', async () => {
    const commits = ['1', '2'].map((value) => storage.commitWrites(0, [{ key: 'a', value }]));
    expect((await Promise.all(commits)).sort()).toEqual([false, true]);
  });

  test('concurrent transactions lose no update', async () => {
    const record = { key: 'count', schema: v.number(), defaultValue: 0 };
    const incrementCount = () => updateRecord(storage, record, (count) => count + 1);
    await Promise.all(Array.from({ length: 10 }, incrementCount));
    expect(await readValues('count')).toEqual(['10']);
  });
});
