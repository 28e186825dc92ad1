import { analyzeText } from '../../../test/support/engine';

const listNames = async (text) =>
  (await analyzeText(text)).tokens.filter(({ kind }) => kind === 'name').map(({ word }) => word);

test.each([
  ['นายสมชาย ใจดี ไปตลาด', ['สมชาย', 'ใจดี']],
  ['นายมานะ รักษาวงศ์ กล่าว', ['มานะ', 'รักษาวงศ์']],
  ['น.ส.น้ำฝนเป็นครู', ['น้ำฝน']],
  ['นายกฤษณะชัย กล่าวว่า', ['กฤษณะชัย']],
  ['ดร. ธีรวัฒน์ ทองมณี อธิบดี', ['ธีรวัฒน์', 'ทองมณี']],
])('finds the name in %s', async (text, expectedNames) => {
  expect(await listNames(text)).toEqual(expectedNames);
});

test.each(['นายกลับบ้านก่อนเถอะ', 'นางสวยมาก', 'นายกรัฐมนตรีกล่าว', 'คุณชอบอะไร'])(
  'finds no name in %s',
  async (text) => {
    expect(await listNames(text)).toEqual([]);
  },
);

test('a surname may start with a common word when it ends in a name element', async () => {
  expect(await listNames('นายสมชาย บำรุงวงศ์')).toEqual(['สมชาย', 'บำรุงวงศ์']);
});

test('a surname may start with a common word when an unknown word follows', async () => {
  expect(await listNames('นายสมชาย เมืองเกล็อฟซ์')).toEqual(['สมชาย', 'เมืองเกล็อฟซ์']);
});

test('a clause after a given name is not a surname', async () => {
  expect(await listNames('นายสมชาย เดินทางกลับบ้าน')).toEqual(['สมชาย']);
});

test('each of several names keeps its own words', async () => {
  expect(await listNames('นายมานะ รักษาวงศ์ และนายสมชาย บำรุงวงศ์')).toEqual([
    'มานะ',
    'รักษาวงศ์',
    'สมชาย',
    'บำรุงวงศ์',
  ]);
});

test.each(['รศ.ดร.', 'ศ.นพ.', 'ผศ.นพ.', 'ศ.ดร.นพ.', 'พล.ต.อ.นพ.', 'พ.ท.ร.ท.'])(
  'the stacked titles %s are not part of the name',
  async (titles) => {
    expect(await listNames(`${titles}สมชาย ทองมณี`)).toEqual(['สมชาย', 'ทองมณี']);
  },
);

test('the title of the next person is not a surname', async () => {
  expect(await listNames('นายสมชาย นพ.ธีรวัฒน์')).toEqual(['สมชาย', 'ธีรวัฒน์']);
});

test('ฯ stays with the title that it shortens', async () => {
  const { tokens } = await analyzeText('นางสาวฯเกล็อฟซ์');
  expect(tokens.map(({ surface }) => surface)).toEqual(['นางสาวฯ', 'เกล็อฟซ์']);
});
