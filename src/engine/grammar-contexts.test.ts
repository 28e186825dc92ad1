import { listRuleIds } from '../../test/support/engine';

test.each([
  ['yu-locative', 'น้องนั่งอยู่ใต้ต้นไม้'],
  ['yu-continuous', 'น้องนั่งอยู่ใต้ต้นไม้'],
  ['thi-complementizer', 'ฉันชอบที่เธอพูดตรง'],
  ['pai-completive', 'โอนเงินให้แม่ไปแล้ว'],
  ['hai-causative', 'ครูห้ามไม่ให้วิ่ง'],
])('finds %s in %s', async (ruleId, text) => {
  expect(await listRuleIds(text)).toContain(ruleId);
});

test.each([
  ['ko-consequent', 'หิวก็หิว ง่วงก็ง่วง'],
  ['dai-potential', 'ต้องสอบผ่านให้ได้'],
  ['dai-obtain', 'อะไรก็ได้ร้านนี้อร่อยหมด'],
  ['distributive-la', 'เราชอบคนละแบบ'],
  ['ko-dai-acceptance', 'ฝนอาจจะตกก็ได้'],
  ['question-rue-plao', 'จะซื้อหรือไม่ซื้อ'],
  ['yu-locative', 'อยู่ๆ ฝนก็ตก'],
])('does not find %s in %s', async (ruleId, text) => {
  expect(await listRuleIds(text)).not.toContain(ruleId);
});
