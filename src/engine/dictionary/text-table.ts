import { base64nopad, utf8 } from '@scure/base';

/**
 * A list of texts, each in base64, in comma-separated groups. Loading it costs almost nothing,
 * because ASCII needs no decoding and a text is found and decoded only when it is read.
 */
export type TextTable = string[];

const GROUP_SIZE = 16;

export function createTextTable(texts: string[]): TextTable {
  const encodedTexts = texts.map((text) => base64nopad.encode(utf8.decode(text)));
  return Array.from({ length: Math.ceil(texts.length / GROUP_SIZE) }, (_, groupIndex) =>
    encodedTexts.slice(groupIndex * GROUP_SIZE, (groupIndex + 1) * GROUP_SIZE).join(),
  );
}

export function readText(table: TextTable, index: number): string {
  const encodedText = table[Math.floor(index / GROUP_SIZE)]?.split(',')[index % GROUP_SIZE];
  if (encodedText === undefined) throw new Error(`the table has no text at index ${index}`);
  return utf8.encode(base64nopad.decode(encodedText));
}
