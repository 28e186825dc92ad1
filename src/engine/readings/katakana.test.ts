import { convertToKatakana } from './katakana';

test.each([
  ['long vowels', 'pʰaː.sǎː.tʰaj', 'パーサータイ'],
  ['an unaspirated k', 'kàj', 'ガイ'],
  ['an aspirated k', 'kʰàj', 'カイ'],
  ['a stop after a short vowel', 'rák', 'ラック'],
  ['a stop after a long vowel', 'pɛ̀ːt', 'ペート'],
  ['a stop after a diphthong', 'rîak', 'リアック'],
  ['a stop before a matching onset', 'sà.wàt.diː', 'サワッディー'],
  ['a stop before another onset', 'rát.baːn', 'ラットバーン'],
  ['a stop at the end of a word in a phrase', 'rót tìt', 'ロット ティット'],
  ['a glottal coda', 'tɕàʔ', 'ジャ'],
  ['coda w after i', 'hǐw', 'ヒウ'],
  ['coda w after another vowel', 'kʰǐaw', 'キアオ'],
  ['a cluster', 'klɯa', 'グルア'],
  ['an aspirated cluster', 'kʰwǎː', 'クワー'],
  ['an initial ŋ', 'ŋɤn', 'ングン'],
  ['a medial ŋ', 'tʰam.ŋaːn', 'タムガーン'],
  ['a loan coda', 'kɔ́ːf', 'ゴーフ'],
])('converts %s: %s', (_rule, ipa, expectedKatakana) => {
  expect(convertToKatakana(ipa)).toBe(expectedKatakana);
});
