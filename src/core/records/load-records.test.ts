import { createFakeStorage } from '../../../test/fakes/storage';
import {
  createDate,
  fillPhrases,
  lookUpWords,
  saveText,
  writeRawRecord,
} from '../../../test/support/records';
import { archiveRecords, loadRecords } from './load-records';
import { getPhraseDigest, getPhraseRecord } from './phrases';
import { NewerFormatError, UnreadableRecordError } from './snapshot';

let storage;
const getPhraseKey = (thai) => getPhraseRecord(getPhraseDigest(thai)).key;

beforeEach(() => {
  storage = createFakeStorage();
});

test('an unreadable phrase is reported without hiding the others', async () => {
  await fillPhrases(storage, 2);
  await writeRawRecord(storage, getPhraseKey('วลี 0'), '{"thai":');
  expect(await loadRecords(storage)).toMatchObject({
    phrases: [{ thai: 'วลี 1' }],
    unreadableKeys: [getPhraseKey('วลี 0')],
  });
});

test('an unreadable record is not overwritten', async () => {
  await writeRawRecord(storage, 'unknownWords', '[1]');
  await expect(lookUpWords(storage, ['ก'])).rejects.toThrow(UnreadableRecordError);
});

test('a newer format version is not written to', async () => {
  await writeRawRecord(storage, 'formatVersion', '2');
  await expect(saveText(storage, 'แมว')).rejects.toThrow(NewerFormatError);
});

test('loading frees the slot of an interrupted save', async () => {
  await fillPhrases(storage, 20);
  await writeRawRecord(storage, getPhraseKey('วลี 19'), null);
  await loadRecords(storage);
  expect(await saveText(storage, 'แมว')).toEqual({ status: 'saved' });
});

test('archiveRecords moves an unreadable value to an archive key', async () => {
  await writeRawRecord(storage, 'unknownWords', '[1]');
  await archiveRecords(storage, ['unknownWords'], createDate());
  const keys = ['unknownWords', `archive:${createDate().toISOString()}:unknownWords`];
  expect((await storage.readRecords(keys)).values).toEqual([null, '[1]']);
});

test('a phrase is listed again when it is saved after its index was archived', async () => {
  await saveText(storage, 'แมว');
  await writeRawRecord(storage, 'phraseIndex', '{');
  await archiveRecords(storage, ['phraseIndex'], createDate());
  await saveText(storage, 'แมว', 1);
  expect((await loadRecords(storage)).phrases).toMatchObject([{ thai: 'แมว' }]);
});
