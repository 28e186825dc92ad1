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
/** One step of normalization: a sequence that may need repair, or any other code unit. */
const UNIT = new RegExp(
  [
    `(?<invisible>[${INVISIBLE}]+)`,
    `(?<saraAe>เ(?:[${INVISIBLE}]*เ)+)`,
    `(?<repetition>(?<=[ก-๎][${INVISIBLE}]?)[ \\u00A0]ๆ)`,
    `(?<cluster>[ก-ฮ](?:[ \\u00A0${INVISIBLE}]{0,2}[${MARK}ะาำๅ])+)`,
    '[^]',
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
  if (/ํ.*า|ำ/.test(dependents)) dependents = dependents.replace(/[ํา]/g, 'ำ');
  const marks = [...new Set(dependents)];
  return consonant + marks.sort((left, right) => getMarkRank(left) - getMarkRank(right)).join('');
}

/** Matches the clusters that are already in standard form, which is nearly all of them. */
const STANDARD_CLUSTER = /^.(?:[ัิ-ู็]?[่-๋]?|[่-๋]?[ะาำ])$/;

function normalizeUnit({ 0: unit, groups = {} }: RegExpExecArray): string {
  if (groups.cluster) return STANDARD_CLUSTER.test(unit) ? unit : normalizeCluster(unit);
  if (groups.saraAe) return 'แ';
  if (groups.repetition) return 'ๆ';
  return groups.invisible ? '' : unit;
}

/** Repairs the ways in which keyboards, PDFs and typesetting encode the same Thai spelling. */
export function normalizeText(typedText: string): NormalizedText {
  let text = '';
  const typedOffsets: number[] = [];
  for (const match of replacePrivateUseGlyphs(typedText).matchAll(UNIT)) {
    const unit = normalizeUnit(match);
    text += unit;
    while (typedOffsets.length < text.length) typedOffsets.push(match.index);
  }
  // Leading invisible characters belong to the first token.
  if (text !== '') typedOffsets[0] = 0;
  typedOffsets.push(typedText.length);
  return { text, typedOffsets };
}
