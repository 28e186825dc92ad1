import { loadRecords } from '../../src/core/records/load-records';
import { readyLanguagesRecord } from '../../src/core/records/ready-languages';
import { readRecord } from '../../src/core/records/snapshot';
import { createFakeStorage, createMemoryStore } from '../fakes/storage';
import { saveText } from '../support/records';
// What a release with format version 1 stored. Never edit it: later releases must open it whole.
import storedValues from './fixtures/format-1.json';

const openFixture = () =>
  createFakeStorage(createMemoryStore(new Map(Object.entries(storedValues))));

test('a store of format version 1 opens whole', async () => {
  expect(await loadRecords(openFixture())).toEqual({
    settings: { explanationLang: 'ko', showKatakana: false, showIpa: true },
    entitlement: { plusOwned: true, verifiedAt: '2027-01-01T09:00:00.000Z' },
    heartbeat: { lastSeenAt: '2027-01-05T09:00:00.000Z' },
    phrases: [
      {
        id: '6f9d1e34-2a8b-4c7f-8e10-9b7a5c3d1f02',
        digest: expect.any(String),
        thai: 'ยิ่งเรียน\u200Bยิ่งสนุก 😀',
        translation: '',
        lang: 'ko',
        note: '',
        createdAt: '2027-01-03T09:00:00.000Z',
        updatedAt: '2027-01-03T09:00:00.000Z',
      },
      {
        id: '0b0c6a52-7c1e-4d0a-9a53-3f1d2c4b5e61',
        digest: expect.any(String),
        thai: 'ฝนตกหนักจนรถติด',
        translation: '大雨で渋滞になった。',
        lang: 'ja',
        note: 'จน = "so … that"\n2行目',
        createdAt: '2027-01-02T09:00:00.000Z',
        updatedAt: '2027-01-04T09:00:00.000Z',
      },
    ],
    unknownWords: [
      { word: 'เกล็อฟซ์', count: 2, lastSeenAt: '2027-01-03T09:00:00.000Z' },
      { word: 'จึ้งแจ้ง', count: 1, lastSeenAt: '2027-01-03T09:00:00.000Z' },
    ],
    unreadableKeys: [],
  });
});

test('its downloaded languages are kept', async () => {
  expect(await readRecord(openFixture(), readyLanguagesRecord)).toEqual(['ja', 'ko']);
});

test('its phrases are still recognized when saved again', async () => {
  expect(await saveText(openFixture(), 'ยิ่งเรียนยิ่งสนุก 😀')).toEqual({ status: 'alreadySaved' });
});
