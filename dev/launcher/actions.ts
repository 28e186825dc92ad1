import { v4 as createUuid } from 'uuid';

import { entitlementRecord, getLimits } from '../../src/core/records/entitlement';
import { heartbeatRecord } from '../../src/core/records/heartbeat';
import { savePhrase } from '../../src/core/records/phrases';
import { readRecord } from '../../src/core/records/snapshot';
import { recordLookup, unknownWordHistoryRecord } from '../../src/core/records/unknown-words';
import { FAKE_PURCHASE_KEY } from '../../test/fakes/billing';
import { createFakeStorage } from '../../test/fakes/storage';

const HOUR_MS = 60 * 60 * 1000;

const SAMPLE_PHRASES = [
  ['ถ้าถึงบ้านแล้ว โทรบอกด้วยนะ', '家に着いたら、電話で知らせてね。'],
  ['ขอก๋วยเตี๋ยวชามหนึ่ง ไม่ใส่ผักชีนะคะ', 'クイッティアオを一杯、パクチー抜きでください。'],
  ['ทะเลสวยกว่าในรูปอีก', '海は写真よりもっときれいだ。'],
  ['แมวตัวนี้นอนทั้งวันเลย', 'この猫は一日中寝ている。'],
  ['ลืมร่มไว้ที่สนามบิน', '空港に傘を忘れた。'],
  ['ร้านหนังสือปิดทุกวันจันทร์', '本屋は毎週月曜日が休みです。'],
] as const;
/** Recent loanwords, which the dictionary lacks. */
const SAMPLE_WORDS = ['ครอฟเฟิล', 'พิกเคิลบอล', 'ซาวโดวจ์', 'เพรทเซล', 'ฟอคคาเซีย'];

const getStorage = () => createFakeStorage(localStorage);
const getPastDate = (hours: number) => new Date(Date.now() - hours * HOUR_MS);

/** Beyond the samples, items repeat with a number so that each is distinct. */
async function addRecords(phraseCount: number, wordCount: number) {
  const storage = getStorage();
  for (let index = 0; index < phraseCount; index++) {
    const [text, translation] = SAMPLE_PHRASES[index % SAMPLE_PHRASES.length]!;
    const thai = index < SAMPLE_PHRASES.length ? text : `${text} (${index + 1})`;
    await savePhrase(
      storage,
      { id: createUuid(), thai, translation, lang: 'ja' },
      getPastDate(index * 13),
    );
  }
  const words = Array.from(
    { length: wordCount },
    (_, index) => SAMPLE_WORDS[index] ?? `${SAMPLE_WORDS[index % SAMPLE_WORDS.length]}${index + 1}`,
  );
  const lookups = [words, words.slice(1, 4), words.slice(2, 3), words.slice(0, 1)];
  for (const [index, lookupWords] of lookups.entries()) {
    const date = getPastDate((lookups.length - 1 - index) * 29);
    await recordLookup(storage, { operationId: createUuid(), words: lookupWords, date });
  }
}

async function fillLists() {
  const { phraseLimit, unknownWordLimit } = getLimits(
    await readRecord(getStorage(), entitlementRecord),
  );
  await addRecords(phraseLimit, unknownWordLimit);
}

export const DATA_ACTIONS = {
  'Add samples': () => addRecords(SAMPLE_PHRASES.length, SAMPLE_WORDS.length),
  'Fill both lists': fillLists,
  'Clear heartbeat': () => localStorage.removeItem(heartbeatRecord.key),
  'Damage a record': () => localStorage.setItem(unknownWordHistoryRecord.key, '{"words":'),
};

export const STORE_ACTIONS = {
  'Approve purchase': () => localStorage.setItem(FAKE_PURCHASE_KEY, 'verified'),
  'Buy on another device': () => localStorage.setItem(FAKE_PURCHASE_KEY, 'restorable'),
  Refund: () => localStorage.removeItem(FAKE_PURCHASE_KEY),
};

export function resetPreview(): void {
  localStorage.clear();
  location.reload();
}
