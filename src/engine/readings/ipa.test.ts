import { findIpaError, parseSyllable } from './ipa';

test.each(['sà.wàt.diː', 'kʰâʔ', 'nɯ́a', 'friː', 'nɯ̀ŋ.pʰan hâː'])('accepts %s', (ipa) => {
  expect(findIpaError(ipa)).toBeNull();
});

test.each([
  ['a missing onset', 'aːn'],
  ['a long diphthong', 'miaː'],
  ['coda j after i', 'mij'],
  ['coda w after o', 'mow'],
  ['a medial glottal coda', 'sàʔ.wàt'],
  ['a glottal coda after a long vowel', 'maːʔ'],
  ['an open short final syllable', 'tɕà'],
  ['an empty string', ''],
])('rejects %s', (_violation, ipa) => {
  expect(findIpaError(ipa)).toContain('syllable');
});

test('parses a syllable into its components', () => {
  expect(parseSyllable('kʰrɯ̂aŋ')).toEqual({
    onset: 'kʰr',
    vowel: 'ɯa',
    isLong: false,
    coda: 'ŋ',
    tone: 'falling',
  });
});
