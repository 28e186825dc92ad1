/** Shifting the Thai letters into ASCII keeps their order, after "\n" and ".", in half the memory. */
const LETTER_SHIFT = 0x0e00 - 0x30;
const LINE_BREAK_CODE = 0x0a;
const DOT_CODE = 0x2e;
/** Stands for every character that no headword has. */
const NO_CODE = DOT_CODE + 1;
const LAST_LETTER_CODE = 0x0e4e - LETTER_SHIFT;
/** Smaller ranges are scanned each time, which bounds the cache to a few thousand nodes. */
const MIN_CACHED_RANGE_SIZE = 8;

/** A headword found in a text, ending at index `end`. */
export interface HeadwordMatch {
  entryId: number;
  end: number;
}

/** The headwords from `low` up to `high`, which share a prefix. */
interface PrefixRange {
  low: number;
  high: number;
  /** The ranges of the prefixes that are one character longer, by that character's code from DOT_CODE on. */
  children: PrefixRange[] | null;
}

function packCharCode(charCode: number): number {
  if (charCode === DOT_CODE) return DOT_CODE;
  return charCode >= 0x0e01 && charCode <= 0x0e4e ? charCode - LETTER_SHIFT : NO_CODE;
}

/** Packs headwords, sorted by code unit, for a HeadwordIndex. */
export function packHeadwords(headwords: string[]): string {
  const packLetter = (letter: string) => String.fromCharCode(packCharCode(letter.charCodeAt(0)));
  return headwords.map((headword) => `${headword.replace(/./g, packLetter)}\n`).join('');
}

/** Prefix search over sorted headwords: a trie whose nodes are found by binary search on demand. */
export class HeadwordIndex {
  /** Headword N spans offsets[N] to offsets[N + 1], its line break included. */
  private readonly offsets: Uint32Array;
  private readonly root: PrefixRange;

  constructor(
    private readonly packedHeadwords: string,
    headwordCount: number,
  ) {
    this.offsets = new Uint32Array(headwordCount + 1);
    for (let id = 0; id < headwordCount; id++) {
      this.offsets[id + 1] = packedHeadwords.indexOf('\n', this.offsets[id]) + 1;
    }
    this.root = { low: 0, high: headwordCount, children: null };
  }

  getHeadword(entryId: number): string {
    const charCodes: number[] = [];
    for (let code; (code = this.getCode(entryId, charCodes.length)) !== LINE_BREAK_CODE;) {
      charCodes.push(code === DOT_CODE ? DOT_CODE : code + LETTER_SHIFT);
    }
    return String.fromCharCode(...charCodes);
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
        range.low < range.high && this.getCode(range.low, column) === LINE_BREAK_CODE;
      if (isHeadword) matches.push({ entryId: range.low, end: start + column });
    }
    for (let entryId = range.low; entryId < range.high; entryId++) {
      const length = this.findCommonLength(entryId, text, start, column);
      if (length > column && this.getCode(entryId, length) === LINE_BREAK_CODE) {
        matches.push({ entryId, end: start + length });
      }
    }
    return matches;
  }

  /** Returns the line break's code when `column` equals the headword's length. */
  private getCode(entryId: number, column: number): number {
    return this.packedHeadwords.charCodeAt(this.offsets[entryId]! + column);
  }

  private findCommonLength(entryId: number, text: string, start: number, knownLength: number) {
    let length = knownLength;
    while (
      start + length < text.length &&
      this.getCode(entryId, length) === packCharCode(text.charCodeAt(start + length))
    ) {
      length++;
    }
    return length;
  }

  private getChildRange(parent: PrefixRange, column: number, code: number): PrefixRange {
    parent.children ??= Array(LAST_LETTER_CODE - DOT_CODE + 1);
    let child = parent.children[code - DOT_CODE];
    if (!child) {
      const low = this.findLowerBound(parent.low, parent.high, column, code);
      child = {
        low,
        high: this.findLowerBound(low, parent.high, column, code + 1),
        children: null,
      };
      parent.children[code - DOT_CODE] = child;
    }
    return child;
  }

  private findLowerBound(low: number, high: number, column: number, code: number): number {
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.getCode(middle, column) < code) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
