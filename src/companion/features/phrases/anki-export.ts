import type { Phrase } from '../../../core/records/phrases';
import { analyzeSelection } from '../../../engine/analyze';
import type { Lexicon } from '../../../engine/dictionary/lexicon';
import { convertToKatakana } from '../../../engine/readings/katakana';
import { mapInBatches } from './map-in-batches';

export const EXPORT_FILE_NAME = 'thai-reader-phrases.tsv';

/** Anki's file headers. With "html:true" it decodes the character references of escapeField. */
const HEADER_LINES = [
  '#separator:tab',
  '#html:true',
  '#columns:Thai\tKatakana\tIPA\tTranslation\tNote',
];

/**
 * Escapes HTML, Anki's [sound:] and {{cloze}} markup, quotes and tabs, and a first character that
 * would start a comment line or a spreadsheet formula.
 */
export function escapeField(text: string): string {
  return text
    .replace(/^[\s=+@#-]|[&<>"[{\t]/g, (character) =>
      /[\r\n]/.test(character) ? character : `&#${character.charCodeAt(0)};`,
    )
    .replace(/\r\n|[\r\n\u2028\u2029]/g, '<br>');
}

function createLine({ thai, translation, note }: Phrase, lexicon: Lexicon, machineLabel: string) {
  const { tokens } = analyzeSelection({ text: thai, isShortened: false }, lexicon);
  const readings = tokens.flatMap(({ ipa }) => ipa ?? []);
  const katakana = readings.map((ipa) => convertToKatakana(ipa)).join(' ');
  const labeledTranslation =
    translation && `${translation}\n(${machineLabel.replaceAll('\n', ', ')})`;
  return [thai, katakana, readings.join(' '), labeledTranslation, note].map(escapeField).join('\t');
}

/** Returns the tab-separated file. `machineLabel` is appended to each translation. */
export async function createAnkiExport(
  phrases: Phrase[],
  lexicon: Lexicon,
  machineLabel: string,
): Promise<string> {
  const lines = await mapInBatches(phrases, (phrase) => createLine(phrase, lexicon, machineLabel));
  return `${[...HEADER_LINES, ...lines].join('\n')}\n`;
}
