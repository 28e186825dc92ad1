import { indexPhrases, searchPhrases } from './phrase-search';

const isMatch = (phrase, query) =>
  searchPhrases([{ thai: '', translation: '', ...phrase }], query).length === 1;

test.each([
  ['Thai text', { thai: 'ฝนตกหนัก' }, 'ตก'],
  ['another case', { translation: 'Heavy Rain' }, 'heavy r'],
  ['full-width letters', { translation: 'BTS 12' }, 'ｂｔｓ　１２'],
  ['half-width katakana', { translation: 'バンコク' }, 'ﾊﾞﾝｺｸ'],
  ['invisible characters in the phrase', { thai: 'โรง\u200Bพยา\u2060บาล' }, 'โรงพยาบาล'],
  ['invisible characters in the query', { thai: 'โรงพยาบาล' }, 'โรง\u200Bพยา'],
  ['a decomposed sara am', { thai: 'น\u0E4D\u0E49\u0E32' }, 'น้ำ'],
  ['sara ae typed as two sara e', { thai: 'เเมว' }, 'แมว'],
  ['a tone mark typed before its vowel', { thai: 'ท\u0E48\u0E35' }, 'ที่'],
  ['a line break', { thai: 'กิน\nข้าว' }, 'กิน ข้าว'],
])('a search matches %s', (_name, phrase, query) => {
  expect(isMatch(phrase, query)).toBe(true);
});

test('a search does not fold an indexed phrase again', async () => {
  const readThai = jest.fn(() => 'แมว');
  const phrases = [Object.defineProperty({ translation: '' }, 'thai', { get: readThai })];
  await indexPhrases(phrases);
  readThai.mockClear();
  expect(searchPhrases(phrases, 'แมว')).toHaveLength(1);
  expect(readThai).not.toHaveBeenCalled();
});

test('a query is not a regular expression', () => {
  expect(isMatch({ thai: 'แมว' }, '.*')).toBe(false);
});

test('a query does not span the Thai text and the translation', () => {
  expect(isMatch({ thai: 'แมว', translation: 'cat' }, 'แมว cat')).toBe(false);
});
