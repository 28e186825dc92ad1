import { PARTS_OF_SPEECH, REGISTERS } from '../../src/engine/dictionary/entry';
import { SENSE_SEPARATOR } from '../../src/engine/dictionary/packed-format';
import { type Language, LANGUAGES } from '../../src/engine/language';
import { findIpaError } from '../../src/engine/readings/ipa';
import { normalizeText } from '../../src/engine/text/normalize';
import {
  groupByHeadword,
  type SourceEntry,
  type SourceRow,
  splitClassifiers,
  splitParts,
} from './source-rows';

const MAX_FREQUENCY = 15;
const REQUIRED_LANGUAGES: Language[] = ['ja', 'en'];
const LATIN_SCRIPT = /[A-Za-zÀ-ÿ0-9]/;
const GLOSS_SCRIPTS: Record<Language, RegExp> = {
  ja: /[ぁ-ヿ一-鿿]/,
  en: LATIN_SCRIPT,
  zh: /[一-鿿]/,
  ko: /[가-힣]/,
  fr: LATIN_SCRIPT,
  de: LATIN_SCRIPT,
  es: LATIN_SCRIPT,
};

type Entries = Map<string, SourceEntry>;

const isOneOf = (values: readonly string[], value: string) => values.includes(value);

/** A core headword belongs in the file named after its first consonant. */
function getCoreFileName(thai: string): string {
  return `${/[ก-ฮ]/.exec(thai)?.[0] ?? thai.charAt(0)}.tsv`;
}

function* checkHeadword({ thai, source, fileName }: SourceRow) {
  if (!/^[ก-ฺเ-๎][ก-ฺเ-๎.]*$/.test(thai)) {
    yield `headword "${thai}" must consist of Thai letters and dots`;
  } else if (normalizeText(thai).text !== thai) {
    yield `headword "${thai}" must be in normalized spelling: "${normalizeText(thai).text}"`;
  } else if (source === 'core' && fileName !== getCoreFileName(thai)) {
    yield `headword "${thai}" belongs in ${getCoreFileName(thai)}`;
  }
}

function* checkFields(row: SourceRow) {
  const ipaError = findIpaError(row.ipa);
  if (ipaError) yield `invalid IPA "${row.ipa}": ${ipaError}`;
  if (!isOneOf(PARTS_OF_SPEECH, row.pos)) yield `unknown part of speech "${row.pos}"`;
  if (row.register && !isOneOf(REGISTERS, row.register)) yield `unknown register "${row.register}"`;
  if (!/^\d+$/.test(row.frequency) || Number(row.frequency) > MAX_FREQUENCY) {
    yield `frequency "${row.frequency}" must be an integer from 0 to ${MAX_FREQUENCY}`;
  }
  if (Object.values(row).some((field) => field.includes(SENSE_SEPARATOR))) {
    yield `"${SENSE_SEPARATOR}" is reserved by the packed format`;
  }
}

function* checkGlosses(row: SourceRow) {
  for (const language of LANGUAGES) {
    const gloss = row[language];
    if (gloss && !GLOSS_SCRIPTS[language].test(gloss)) {
      yield `${language} gloss "${gloss}" is not in that language's script`;
    }
    if (!gloss && row.source === 'core' && REQUIRED_LANGUAGES.includes(language)) {
      yield `missing ${language} gloss`;
    }
  }
}

function* checkReferences(row: SourceRow, entries: Entries) {
  const parts = splitParts(row);
  if (parts.length > 0 && (parts.length < 2 || parts.join('') !== row.thai)) {
    yield `parts "${row.parts}" do not concatenate to headword "${row.thai}"`;
  }
  for (const word of [...parts, ...splitClassifiers(row)]) {
    if (!entries.has(word)) yield `part or classifier "${word}" is not a headword`;
  }
}

function* checkAgainstEarlierSenses(
  row: SourceRow,
  previousRow: SourceRow | undefined,
  entries: Entries,
) {
  const senses = entries.get(row.thai) ?? [row];
  const [firstSense] = senses;
  if (row === firstSense) return;
  if (previousRow?.thai !== row.thai || previousRow.fileName !== row.fileName) {
    yield `the rows of "${row.thai}" must directly follow ${firstSense.location}`;
  }
  if (row.frequency !== firstSense.frequency || row.parts !== firstSense.parts) {
    yield `frequency and parts must equal those at ${firstSense.location}`;
  }
  for (const other of senses.slice(0, senses.indexOf(row))) {
    const hasSameGloss = REQUIRED_LANGUAGES.some((language) => other[language] === row[language]);
    if (hasSameGloss && other.pos === row.pos && other.ipa === row.ipa) {
      yield `duplicate sense of "${row.thai}", first at ${other.location}`;
    }
    if (row.sense && row.sense === other.sense) {
      yield `duplicate sense key "${row.sense}", first at ${other.location}`;
    }
  }
}

/** Returns one "file:line: message" for each error in `rows`. */
export function validateRows(rows: SourceRow[]): string[] {
  const entries = groupByHeadword(rows);
  return rows.flatMap((row, index) =>
    [
      ...checkHeadword(row),
      ...checkFields(row),
      ...checkGlosses(row),
      ...checkReferences(row, entries),
      ...checkAgainstEarlierSenses(row, rows[index - 1], entries),
    ].map((message) => `${row.location}: ${message}`),
  );
}
