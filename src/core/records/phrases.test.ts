import { createFakeStorage } from '../../../test/fakes/storage';
import { createDate, fillPhrases, loseFirstReply, saveText } from '../../../test/support/records';
import { saveEntitlement } from './entitlement';
import { loadRecords } from './load-records';
import {
  deletePhrase,
  fillTranslation,
  getPhraseDigest,
  restorePhrase,
  updateNote,
} from './phrases';

let storage;
const loadPhrases = async () => (await loadRecords(storage)).phrases;

beforeEach(() => {
  storage = createFakeStorage();
});

describe('savePhrase', () => {
  test('lists phrases newest first', async () => {
    await fillPhrases(storage, 3);
    expect((await loadPhrases()).map(({ thai }) => thai)).toEqual(['วลี 2', 'วลี 1', 'วลี 0']);
  });

  test('refuses the 21st phrase of the free tier', async () => {
    await fillPhrases(storage, 20);
    expect(await saveText(storage, 'ใหม่')).toEqual({
      status: 'limitReached',
      phraseCount: 20,
      phraseLimit: 20,
    });
  });

  test('accepts the 21st phrase with the upgrade', async () => {
    await saveEntitlement(storage, true, createDate());
    await fillPhrases(storage, 20);
    expect(await saveText(storage, 'ใหม่')).toEqual({ status: 'saved' });
  });

  test('accepts an existing phrase at the limit', async () => {
    await fillPhrases(storage, 20);
    expect(await saveText(storage, 'วลี 3', 99)).toEqual({ status: 'alreadySaved' });
  });

  test('changes only updatedAt of an existing phrase', async () => {
    await saveText(storage, 'แมว');
    const [original] = await loadPhrases();
    await saveText(storage, 'แมว', 5);
    expect(await loadPhrases()).toEqual([{ ...original, updatedAt: createDate(5).toISOString() }]);
  });

  test('treats another encoding of the same spelling as the same phrase', async () => {
    await saveText(storage, 'แมวดำ');
    expect(await saveText(storage, 'เเมว\u200Bดำ')).toEqual({ status: 'alreadySaved' });
  });

  test('reports a save whose first reply was lost as saved', async () => {
    expect(await saveText(loseFirstReply(storage), 'แมว')).toEqual({ status: 'saved' });
  });

  test('keeps concurrent saves within the limit', async () => {
    await Promise.all(Array.from({ length: 30 }, (_, index) => saveText(storage, `วลี ${index}`)));
    expect(await loadPhrases()).toHaveLength(20);
  });

  test('rejects text over 500 characters', async () => {
    await expect(saveText(storage, 'ก'.repeat(501))).rejects.toThrow('at most 500');
  });
});

describe('after a refund', () => {
  beforeEach(async () => {
    await saveEntitlement(storage, true, createDate());
    await fillPhrases(storage, 22);
    await saveEntitlement(storage, false, createDate());
  });

  test('every phrase is kept', async () => {
    expect(await loadPhrases()).toHaveLength(22);
  });

  test('a new phrase is refused', async () => {
    expect((await saveText(storage, 'ใหม่')).status).toBe('limitReached');
  });

  test('a deletion can be undone', async () => {
    const phrases = await loadPhrases();
    await deletePhrase(storage, phrases[5].digest);
    await restorePhrase(storage, phrases[5]);
    expect(await loadPhrases()).toEqual(phrases);
  });
});

test('deletePhrase frees a slot', async () => {
  await fillPhrases(storage, 20);
  await deletePhrase(storage, getPhraseDigest('วลี 0'));
  expect(await saveText(storage, 'ใหม่')).toEqual({ status: 'saved' });
});

test('updateNote stores the note', async () => {
  await saveText(storage, 'แมว');
  await updateNote(storage, getPhraseDigest('แมว'), 'cat', createDate());
  expect((await loadPhrases())[0].note).toBe('cat');
});

test('updateNote does not recreate a deleted phrase', async () => {
  expect(await updateNote(storage, getPhraseDigest('แมว'), 'cat', createDate())).toBeNull();
});

test('fillTranslation keeps the first translation', async () => {
  await saveText(storage, 'แมว');
  await fillTranslation(storage, { thai: 'แมว', translation: 'cat', lang: 'en' });
  await fillTranslation(storage, { thai: 'แมว', translation: '猫', lang: 'ja' });
  expect((await loadPhrases())[0]).toMatchObject({ translation: 'cat', lang: 'en' });
});
