import { type ByteTable, packByteTable } from './byte-table';

/** A headword is stored as one code for each character, in code-unit order, and then END_CODE. */
const END_CODE = 0;
const DOT_CODE = 1;
/** ก to ๎ have the codes 2 to 79. */
const LETTER_SHIFT = 0x0e01 - 2;
/** Stands for every character that no headword has. */
const OTHER_CODE = 80;
const DOT_CHAR_CODE = '.'.charCodeAt(0);
/** Smaller ranges are scanned each time, which bounds the cache to a few thousand nodes. */
const MIN_CACHED_RANGE_SIZE = 12;

/** A headword found in a text, ending at index `end`. */
export interface HeadwordMatch {
  entryId: number;
  end: number;
}

/** The headwords from `low` up to `high`, which share a prefix. */
interface PrefixRange {
  low: number;
  high: number;
  /** The ranges of the prefixes that are one character longer, by that character's code. */
  children: PrefixRange[] | null;
}

function packCharCode(charCode: number): number {
  if (charCode === DOT_CHAR_CODE) return DOT_CODE;
  return charCode >= 0x0e01 && charCode <= 0x0e4e ? charCode - LETTER_SHIFT : OTHER_CODE;
}

const unpackCharCode = (code: number) => (code === DOT_CODE ? DOT_CHAR_CODE : code + LETTER_SHIFT);

/** Packs headwords, sorted by code unit, for a HeadwordIndex. */
export function packHeadwords(headwords: string[]): Uint8Array {
  const packHeadword = (headword: string) =>
    Uint8Array.of(...[...headword].map((letter) => packCharCode(letter.charCodeAt(0))), END_CODE);
  return packByteTable(headwords.map(packHeadword));
}

/** Prefix search over sorted headwords: a trie whose nodes are found by binary search on demand. */
export class HeadwordIndex {
  private readonly root: PrefixRange;

  constructor(private readonly headwords: ByteTable) {
    this.root = { low: 0, high: headwords.itemCount, children: null };
  }

  getHeadword(entryId: number): string {
    const codes = this.headwords.getBytes(entryId).subarray(0, -1);
    return String.fromCharCode(...Array.from(codes, unpackCharCode));
  }

  /** Returns every headword that starts at index `start` of `text`, shortest first. */
  findHeadwordsAt(text: string, start: number): HeadwordMatch[] {
    const matches: HeadwordMatch[] = [];
    let range = this.root;
    let column = 0;
    while (range.high - range.low >= MIN_CACHED_RANGE_SIZE) {
      if (start + column === text.length) return matches;
      range = this.getChildRange(range, column, packCharCode(text.charCodeAt(start + column)));
      column++;
      const isHeadword =
        range.low < range.high && this.headwords.getByte(range.low, column) === END_CODE;
      if (isHeadword) matches.push({ entryId: range.low, end: start + column });
    }
    const nextCode = packCharCode(text.charCodeAt(start + column));
    for (let entryId = range.low; entryId < range.high; entryId++) {
      // Sorted order puts any headword that could match before the first with a greater letter.
      const code = this.headwords.getByte(entryId, column);
      if (code > nextCode) break;
      if (code < nextCode) continue;
      const length = this.findCommonLength(entryId, text, start, column + 1);
      if (this.headwords.getByte(entryId, length) === END_CODE) {
        matches.push({ entryId, end: start + length });
      }
    }
    return matches;
  }

  private findCommonLength(entryId: number, text: string, start: number, knownLength: number) {
    let length = knownLength;
    while (
      start + length < text.length &&
      this.headwords.getByte(entryId, length) === packCharCode(text.charCodeAt(start + length))
    ) {
      length++;
    }
    return length;
  }

  private getChildRange(parent: PrefixRange, column: number, code: number): PrefixRange {
    parent.children ??= Array(OTHER_CODE + 1);
    let child = parent.children[code];
    if (!child) {
      const low = this.findLowerBound(parent.low, parent.high, column, code);
      child = {
        low,
        high: this.findLowerBound(low, parent.high, column, code + 1),
        children: null,
      };
      parent.children[code] = child;
    }
    return child;
  }

  private findLowerBound(low: number, high: number, column: number, code: number): number {
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.headwords.getByte(middle, column) < code) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
