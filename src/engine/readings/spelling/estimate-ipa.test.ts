import * as fc from 'fast-check';

import { findIpaError } from '../ipa';
import { estimateIpa } from './estimate-ipa';

test.each([
  ['a live syllable with a mid consonant', 'กิน', 'kin'],
  ['a live syllable with a high consonant', 'ขา', 'kʰǎː'],
  ['a dead syllable with a mid consonant', 'ปาก', 'pàːk'],
  ['a short dead syllable with a low consonant', 'รัก', 'rák'],
  ['a long dead syllable with a low consonant', 'มาก', 'mâːk'],
  ['tone marks', 'จึ้งแจ้ง', 'tɕɯ̂ŋ.tɕɛ̂ːŋ'],
  ['a final short vowel', 'เกาะ', 'kɔ̀ʔ'],
  ['the vowel -ัว', 'หัว', 'hǔa'],
  ['a leading ห', 'หมอน', 'mɔ̌ːn'],
  ['a leading อ', 'อยาก', 'jàːk'],
  ['a cluster', 'เกลือ', 'klɯa'],
  ['an unwritten o', 'ตรง', 'troŋ'],
  ['an unwritten a that passes its class on', 'สนาม', 'sà.nǎːm'],
  ['a vowel written before a leading consonant', 'แสดง', 'sà.dɛːŋ'],
  ['a linking syllable', 'รัฐบาล', 'rát.tʰà.baːn'],
  ['a silenced letter', 'อาจารย์', 'ʔaː.tɕaːn'],
  ['two silenced letters', 'จันทร์', 'tɕan'],
  ['a silent final vowel', 'ชาติ', 'tɕʰâːt'],
  ['รร with a final', 'กรรม', 'kam'],
  ['รร without a final', 'บรรดา', 'ban.daː'],
  ['ฤ as rɯ', 'ฤดู', 'rɯ́.duː'],
  ['ฤ as ri', 'กฤษ', 'krìt'],
  ['an abbreviation', 'สทบ.', 'sɔ̌ː.tʰɔː.bɔː'],
])('reads %s: %s', (_rule, word, expectedIpa) => {
  expect(estimateIpa(word)).toBe(expectedIpa);
});

test('gives no reading when every letter is silenced', () => {
  expect(estimateIpa('ร์')).toBeNull();
});

test('writes valid IPA for any sequence of Thai characters', () => {
  const character = fc
    .integer({ min: 0x0e01, max: 0x0e4e })
    .map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: character, maxLength: 12 }), (word) => {
      const ipa = estimateIpa(word);
      expect(ipa && findIpaError(ipa)).toBeNull();
    }),
    { seed: 1, numRuns: 2000 },
  );
});
