import { parseSyllable, splitSyllables, splitWords, type Syllable } from './ipa';

/** Each row lists the kana of the columns a, i, u, e, o. */
const KANA_ROWS: Record<string, string[]> = {
  ʔ: ['ア', 'イ', 'ウ', 'エ', 'オ'],
  kʰ: ['カ', 'キ', 'ク', 'ケ', 'コ'],
  k: ['ガ', 'ギ', 'グ', 'ゲ', 'ゴ'],
  tɕ: ['ジャ', 'ジ', 'ジュ', 'ジェ', 'ジョ'],
  tɕʰ: ['チャ', 'チ', 'チュ', 'チェ', 'チョ'],
  t: ['タ', 'ティ', 'トゥ', 'テ', 'ト'],
  d: ['ダ', 'ディ', 'ドゥ', 'デ', 'ド'],
  p: ['パ', 'ピ', 'プ', 'ペ', 'ポ'],
  b: ['バ', 'ビ', 'ブ', 'ベ', 'ボ'],
  s: ['サ', 'シ', 'ス', 'セ', 'ソ'],
  h: ['ハ', 'ヒ', 'フ', 'ヘ', 'ホ'],
  f: ['ファ', 'フィ', 'フ', 'フェ', 'フォ'],
  m: ['マ', 'ミ', 'ム', 'メ', 'モ'],
  n: ['ナ', 'ニ', 'ヌ', 'ネ', 'ノ'],
  r: ['ラ', 'リ', 'ル', 'レ', 'ロ'],
  w: ['ワ', 'ウィ', 'ウ', 'ウェ', 'ウォ'],
  j: ['ヤ', 'イ', 'ユ', 'イェ', 'ヨ'],
};
const SHARED_ROWS: Record<string, string> = { ŋ: 'k', tʰ: 't', pʰ: 'p', l: 'r' };
const VOWEL_COLUMNS = ['a', 'i', 'uɯɤ', 'eɛ', 'oɔ'];
const CLUSTER = /^(.ʰ?)([rlw])$/;
const CLUSTER_KANA: Record<string, string> = {
  p: 'プ',
  pʰ: 'プ',
  b: 'ブ',
  t: 'ト',
  tʰ: 'ト',
  d: 'ド',
  k: 'グ',
  kʰ: 'ク',
  f: 'フ',
};
const CODA_KANA: Record<string, string> = {
  m: 'ム',
  n: 'ン',
  ŋ: 'ン',
  j: 'イ',
  f: 'フ',
  s: 'ス',
  l: 'ル',
};
/** After a short vowel, a stop is only ッ when the next onset starts with a `geminating` letter. */
const STOP_CODAS: Record<string, { kana: string; geminating: string }> = {
  p: { kana: 'プ', geminating: 'pb' },
  t: { kana: 'ト', geminating: 'tds' },
  k: { kana: 'ク', geminating: 'k' },
};

function convertOnsetAndVowel({ onset, vowel, isLong }: Syllable): string {
  const [, clusterStart = '', consonant = onset] = CLUSTER.exec(onset) ?? [];
  const column = VOWEL_COLUMNS.findIndex((letters) => letters.includes(vowel.charAt(0)));
  const kana = KANA_ROWS[SHARED_ROWS[consonant] ?? consonant]![column];
  const extension = isLong ? 'ー' : vowel.length > 1 ? 'ア' : '';
  return `${CLUSTER_KANA[clusterStart] ?? ''}${kana}${extension}`;
}

function convertCoda({ vowel, isLong, coda }: Syllable, next: Syllable | undefined): string {
  if (coda === 'w') return vowel === 'i' ? 'ウ' : 'オ';
  const stop = STOP_CODAS[coda];
  if (!stop) return CODA_KANA[coda] ?? '';
  if (isLong) return stop.kana;
  return next && stop.geminating.includes(next.onset.charAt(0)) ? 'ッ' : `ッ${stop.kana}`;
}

function convertWord(ipa: string): string {
  const syllables = splitSyllables(ipa).map(parseSyllable);
  const kana = syllables.map(
    (syllable, index) =>
      convertOnsetAndVowel(syllable) + convertCoda(syllable, syllables[index + 1]),
  );
  return (ipa.startsWith('ŋ') ? 'ン' : '') + kana.join('');
}

export function convertToKatakana(ipa: string): string {
  return splitWords(ipa).map(convertWord).join(' ');
}
