import path from 'node:path';

import { DATA_DIRECTORY } from '../../../scripts/paths';
import { readGrammarRules } from '../../../scripts/rules/pack-rules';
import { readTsvFile } from '../../../scripts/tsv';
import { analyzeText, listRuleIds } from '../../../test/support/engine';

const examples = readTsvFile(path.join(DATA_DIRECTORY, 'grammar/examples.tsv'), [
  'id',
  'matching',
  'non_matching',
]);

async function getMatchedText(text: string, ruleId: string) {
  const { tokens, grammarPoints } = await analyzeText(text);
  const point = grammarPoints.find((candidate) => candidate.ruleId === ruleId);
  const getText = (indexes: number[] = []) => indexes.map((index) => tokens[index]?.word).join('');
  return { all: getText(point?.tokenIndexes), key: getText(point?.keyTokenIndexes) };
}

test('each grammar point has one example', () => {
  const ruleIds = new Set(readGrammarRules(DATA_DIRECTORY).map(({ id }) => id));
  expect(examples.map(({ id }) => id).sort()).toEqual([...ruleIds].sort());
});

describe.each(examples)('$id', (example) => {
  test(`matches ${example.matching}`, async () => {
    expect(await listRuleIds(example.matching)).toContain(example.id);
  });

  test(`does not match ${example.non_matching}`, async () => {
    expect(await listRuleIds(example.non_matching)).not.toContain(example.id);
  });
});

test('returns at most five points', async () => {
  const text = 'ถ้าพรุ่งนี้ฝนไม่ตก เราก็จะไปดูบ้านที่พ่อซื้อไว้ให้น้องกันนะครับ';
  expect(await listRuleIds(text)).toHaveLength(5);
});

test('ranks a hard construction before an easy one that precedes it', async () => {
  expect(await listRuleIds('ไม่ยาก ยิ่งอ่านยิ่งสนุก')).toEqual(['correlative-ying', 'negation-mai']);
});

test('reports a repeated point once', async () => {
  expect(await listRuleIds('ไม่ร้อน ไม่หนาว')).toEqual(['negation-mai']);
});

test('includes the verb that a marker governs, but not as a key word', async () => {
  expect(await getMatchedText('แม่กำลังอ่านจดหมาย', 'progressive-kamlang')).toEqual({
    all: 'กำลังอ่าน',
    key: 'กำลัง',
  });
});

test('omits the words between the two halves of a separated pair', async () => {
  const { all } = await getMatchedText('ลูกค้าสามารถคืนสินค้าภายในเจ็ดวันได้', 'modal-samat');
  expect(all).toBe('สามารถคืนได้');
});

test('matches a word inside a compound that keeps the grammar', async () => {
  const { key } = await getMatchedText('ผมไม่ได้โกหก', 'negation-mai-dai');
  expect(key).toBe('ไม่ได้');
});

test('matches a chat spelling in the senses of its standard form', async () => {
  expect(await listRuleIds('ถ้าง่วงก้อนอน')).toContain('ko-consequent');
});
