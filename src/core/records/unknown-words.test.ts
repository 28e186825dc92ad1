import { createFakeStorage } from '../../../test/fakes/storage';
import {
  createDate,
  fillUnknownWords,
  lookUpWords,
  loseFirstReply,
} from '../../../test/support/records';
import { saveEntitlement } from './entitlement';
import { loadRecords } from './load-records';
import { deleteUnknownWords } from './unknown-words';

let storage;
const loadHistory = async () => (await loadRecords(storage)).unknownWords;
const loadWords = async () => (await loadHistory()).map(({ word }) => word);
const createWords = (count) => Array.from({ length: count }, (_, index) => `ใหม่${index}`);

beforeEach(() => {
  storage = createFakeStorage();
});

test('a repeated lookup increments the count and updates the date', async () => {
  await lookUpWords(storage, ['ก'], 1);
  await lookUpWords(storage, ['ก'], 2);
  expect(await loadHistory()).toEqual([
    { word: 'ก', count: 2, lastSeenAt: createDate(2).toISOString() },
  ]);
});

test('a full history drops the least recently seen word', async () => {
  await fillUnknownWords(storage, 30);
  await lookUpWords(storage, ['คำ0'], 40);
  const previousWords = await loadWords();
  await lookUpWords(storage, ['ใหม่'], 41);
  expect(await loadWords()).toEqual(['ใหม่', ...previousWords.filter((word) => word !== 'คำ1')]);
});

test('a selection with more words than the limit keeps its first ones', async () => {
  await lookUpWords(storage, createWords(35));
  expect(await loadWords()).toEqual(createWords(30));
});

test('a selection does not evict a word that it contains', async () => {
  await fillUnknownWords(storage, 30);
  await lookUpWords(storage, ['ใหม่', 'คำ0'], 40);
  expect(await loadHistory()).toContainEqual(expect.objectContaining({ word: 'คำ0', count: 2 }));
});

test('a lookup whose reply was lost counts once', async () => {
  await lookUpWords(loseFirstReply(storage), ['ก']);
  expect((await loadHistory())[0].count).toBe(1);
});

test('deleteUnknownWords removes only the given words', async () => {
  await lookUpWords(storage, ['ก', 'ข']);
  await deleteUnknownWords(storage, ['ก']);
  expect(await loadWords()).toEqual(['ข']);
});

describe('above the limit after a refund', () => {
  beforeEach(async () => {
    await saveEntitlement(storage, true, createDate());
    await lookUpWords(storage, createWords(35));
    await saveEntitlement(storage, false, createDate());
  });

  test('no word is added or dropped', async () => {
    await lookUpWords(storage, ['ก'], 1);
    expect(await loadWords()).toEqual(createWords(35));
  });

  test('an existing word is still counted', async () => {
    await lookUpWords(storage, ['ใหม่34'], 1);
    expect(await loadHistory()).toContainEqual(
      expect.objectContaining({ word: 'ใหม่34', count: 2 }),
    );
  });
});
