export type ConsonantClass = 'mid' | 'high' | 'low';

function mapLetters(lettersBySound: Record<string, string>): Record<string, string> {
  return Object.fromEntries(
    Object.entries(lettersBySound).flatMap(([sound, letters]) =>
      [...letters].map((letter) => [letter, sound]),
    ),
  );
}

export const ONSET_SOUNDS = mapLetters({
  k: 'ก',
  kʰ: 'ขฃคฅฆ',
  ŋ: 'ง',
  tɕ: 'จ',
  tɕʰ: 'ฉชฌ',
  s: 'ซศษส',
  j: 'ญย',
  d: 'ฎด',
  t: 'ฏต',
  tʰ: 'ฐฑฒถทธ',
  n: 'ณน',
  b: 'บ',
  p: 'ป',
  pʰ: 'ผพภ',
  f: 'ฝฟ',
  m: 'ม',
  r: 'ร',
  l: 'ลฬ',
  w: 'ว',
  h: 'หฮ',
  ʔ: 'อ',
});

export const CODA_SOUNDS = mapLetters({
  k: 'กขคฆ',
  ŋ: 'ง',
  t: 'จชซฎฏฐฑฒดตถทธศษส',
  n: 'ญณนรลฬ',
  p: 'บปพฟภ',
  m: 'ม',
  j: 'ย',
  w: 'ว',
});

/** The spellings of true clusters, and of the pairs whose ร is silent. */
export const CLUSTER_SOUNDS: Record<string, string> = {
  กร: 'kr',
  กล: 'kl',
  กว: 'kw',
  ขร: 'kʰr',
  ขล: 'kʰl',
  ขว: 'kʰw',
  คร: 'kʰr',
  คล: 'kʰl',
  คว: 'kʰw',
  ปร: 'pr',
  ปล: 'pl',
  พร: 'pʰr',
  พล: 'pʰl',
  ผล: 'pʰl',
  ตร: 'tr',
  ทร: 'tʰr',
  บร: 'br',
  บล: 'bl',
  ดร: 'dr',
  ฟร: 'fr',
  ฟล: 'fl',
  สร: 's',
  ศร: 's',
};

const SONORANTS = 'งญณนมยรลวฬ';

export const isSonorant = (letter: string) => letter !== '' && SONORANTS.includes(letter);

export function getConsonantClass(letter: string): ConsonantClass {
  if ('กจฎฏดตบปอ'.includes(letter)) return 'mid';
  return 'ขฃฉฐถผฝศษสห'.includes(letter) ? 'high' : 'low';
}
