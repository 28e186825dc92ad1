import { replacePrivateUseGlyphs } from './private-use-glyphs';

/** The lookup form of a text. It is never displayed or saved. */
export interface NormalizedText {
  text: string;
  /** For each index of `text`, and for its length, the corresponding index of the typed text. */
  typedOffsets: number[];
}

const INVISIBLE = '\\u00AD\\u200B-\\u200F\\u2060\\uFEFF';
const MARK = 'ัิ-ฺ็-๎';
const TONE_MARK = /[่-๋]/;
const DEPENDENT = `[ \\u00A0${INVISIBLE}]{0,2}[${MARK}ะาำๅ]`;
const STANDARD_DEPENDENTS = '(?:[ัิ-ู็]?[่-๋]?|[่-๋]?[ะาำ])';
/** Matches the sequences that may need repair. Most text has none. */
const IRREGULAR_SEQUENCE = new RegExp(
  [
    `[${INVISIBLE}]+`,
    `เ(?:[${INVISIBLE}]*เ)+`,
    `[ \\u00A0](?<=[ก-๎][${INVISIBLE}]?.)ๆ`,
    `[ก-ฮ](?!${STANDARD_DEPENDENTS}(?!${DEPENDENT}))(?:${DEPENDENT})+`,
  ].join('|'),
  'g',
);

/** The standard order after a consonant: vowel marks, tone mark, silencer, spacing vowels. */
function getMarkRank(mark: string): number {
  if (TONE_MARK.test(mark)) return 1;
  if (mark === '์') return 2;
  return 'าำๅะ'.includes(mark) ? 3 : 0;
}

/** Rewrites a consonant and its dependent characters in standard order, each at most once. */
function normalizeCluster(cluster: string): string {
  const consonant = cluster.charAt(0);
  let dependents = cluster
    .slice(1)
    // PDF extraction drops the ring of sara am and leaves a space.
    .replace(/^([่-๋]?) า/, '$1ำ')
    .replace(/[^ก-๎]/g, '');
  if (!'ฤฦ'.includes(consonant)) dependents = dependents.replaceAll('ๅ', 'า');
  if (/ํ[^ํ]*า|ำ/.test(dependents)) dependents = dependents.replace(/[ํา]/g, 'ำ');
  const marks = [...new Set(dependents)];
  return consonant + marks.sort((left, right) => getMarkRank(left) - getMarkRank(right)).join('');
}

function repairSequence(sequence: string): string {
  if (/^[ก-ฮ]/.test(sequence)) return normalizeCluster(sequence);
  if (sequence.startsWith('เ')) return 'แ';
  return sequence.endsWith('ๆ') ? 'ๆ' : '';
}

/** Repairs the ways in which keyboards, PDFs and typesetting encode the same Thai spelling. */
export function normalizeText(typedText: string): NormalizedText {
  const typedOffsets: number[] = [];
  let typedIndex = 0;
  function mapUnchangedText(end: number): void {
    while (typedIndex < end) typedOffsets.push(typedIndex++);
  }

  const text = replacePrivateUseGlyphs(typedText).replace(
    IRREGULAR_SEQUENCE,
    (sequence, start: number) => {
      const repairedSequence = repairSequence(sequence);
      mapUnchangedText(start);
      typedOffsets.push(...Array<number>(repairedSequence.length).fill(start));
      typedIndex += sequence.length;
      return repairedSequence;
    },
  );
  mapUnchangedText(typedText.length + 1);
  // Leading invisible characters belong to the first token.
  if (text !== '') typedOffsets[0] = 0;
  return { text, typedOffsets };
}
