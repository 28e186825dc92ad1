// Lists the senses whose IPA differs from the reading of their parts or, for a simple word, from
// the spelling rules. Many differences are right, as in loanwords, so this is a review aid.
import path from 'node:path';

import { parseSyllable, splitSyllables } from '../src/engine/readings/ipa';
import { estimateIpa } from '../src/engine/readings/spelling/estimate-ipa';
import {
  groupByHeadword,
  readSourceRows,
  type SourceEntry,
  splitParts,
} from './dictionary/source-rows';
import { DATA_DIRECTORY } from './paths';

const entries = groupByHeadword(readSourceRows(path.join(DATA_DIRECTORY, 'dictionary')));

/** Joins words and drops the glottal coda, which depends only on a syllable's position. */
const simplifyIpa = (ipa: string) =>
  splitSyllables(ipa)
    .join('.')
    .replace(/ʔ(?=\.|$)/g, '');
const listTones = (ipa: string) =>
  splitSyllables(ipa).map((syllable) => parseSyllable(syllable).tone);

function listExpectedReadings([row]: SourceEntry): string[] {
  const parts = splitParts(row);
  if (parts.length === 0) return [estimateIpa(row.thai) ?? row.ipa];
  return parts.reduce(
    (prefixes, part) => {
      const partReadings = [...new Set(entries.get(part)?.map(({ ipa }) => ipa))];
      return prefixes.flatMap((prefix) =>
        partReadings.map((ipa) => (prefix ? `${prefix}.${ipa}` : ipa)),
      );
    },
    [''],
  );
}

function classifyDifference(actual: string, expected: string): string {
  const [actualTones, expectedTones] = [listTones(actual), listTones(expected)];
  if (actualTones.length !== expectedTones.length) return 'syllables';
  if (actualTones.join() !== expectedTones.join()) return 'tone';
  return actual.replaceAll('ː', '') === expected.replaceAll('ː', '') ? 'length' : 'sound';
}

console.log(['difference', 'basis', 'thai', 'ipa', 'expected', 'en'].join('\t'));
for (const rows of entries.values()) {
  const [{ thai, ipa, parts, standard, en }] = rows;
  // An abbreviation is read as its standard form, and ๆ as the word before it.
  if (/[.ฯๆ]/.test(thai) || (standard && /^[ก-ฮ]+$/.test(thai))) continue;
  const expectedReadings = listExpectedReadings(rows).map(simplifyIpa);
  if (rows.some((row) => expectedReadings.includes(simplifyIpa(row.ipa)))) continue;
  const expected = expectedReadings[0]!;
  const difference = classifyDifference(simplifyIpa(ipa), expected);
  console.log([difference, parts ? 'parts' : 'spelling', thai, ipa, expected, en].join('\t'));
}
