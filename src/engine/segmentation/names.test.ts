import { analyzeText } from '../../../test/support/engine';

const listNames = async (text) =>
  (await analyzeText(text)).tokens.filter(({ kind }) => kind === 'name').map(({ word }) => word);

test('a surname may start with a common word when it ends in a name element', async () => {
  expect(await listNames('นายสมชาย บำรุงวงศ์')).toEqual(['สมชาย', 'บำรุงวงศ์']);
});

test('a surname may start with a common word when an unknown word follows', async () => {
  expect(await listNames('นายสมชาย เมืองเกล็อฟซ์')).toEqual(['สมชาย', 'เมืองเกล็อฟซ์']);
});

test('a clause after a given name is not a surname', async () => {
  expect(await listNames('นายสมชาย เดินทางกลับบ้าน')).toEqual(['สมชาย']);
});
