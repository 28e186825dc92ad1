import { readNumber } from './numbers';

test.each([
  ['0', 'sǔːn'],
  ['1', 'nɯ̀ŋ'],
  ['11', 'sìp ʔèt'],
  ['21', 'jîː.sìp ʔèt'],
  ['1,250', 'nɯ̀ŋ.pʰan sɔ̌ːŋ.rɔ́ːj hâː.sìp'],
  ['3,000,000', 'sǎːm láːn'],
  ['2.05', 'sɔ̌ːŋ tɕùt sǔːn hâː'],
  ['09.30', 'kâːw sǎːm.sìp'],
  ['081', 'sǔːn pɛ̀ːt nɯ̀ŋ'],
])('reads %s', (digits, expectedIpa) => {
  expect(readNumber(digits)).toBe(expectedIpa);
});
