import { LineTable } from './line-table';

const LINE_BREAK_CODE = 10;
/** Smaller ranges are searched again each time, which bounds the cache to a few thousand nodes. */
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
  children?: Map<number, PrefixRange>;
}

/** Prefix search over sorted headwords: a trie whose nodes are found by binary search on demand. */
export class HeadwordIndex {
  private readonly headwords: LineTable;
  private readonly root: PrefixRange;

  constructor(sortedHeadwords: string) {
    this.headwords = new LineTable(sortedHeadwords);
    this.root = { low: 0, high: this.headwords.lineCount, children: undefined };
  }

  getHeadword(entryId: number): string {
    return this.headwords.getLine(entryId);
  }

  /** Returns every headword that starts at index `start` of `text`, shortest first. */
  findHeadwordsAt(text: string, start: number): HeadwordMatch[] {
    const matches: HeadwordMatch[] = [];
    let range = this.root;
    for (let column = 0; start + column < text.length; column++) {
      const charCode = text.charCodeAt(start + column);
      if (charCode === LINE_BREAK_CODE) break;
      range = range.children?.get(charCode) ?? this.findChildRange(range, column, charCode);
      if (range.low === range.high) break;
      if (this.headwords.getCharCode(range.low, column + 1) === LINE_BREAK_CODE) {
        matches.push({ entryId: range.low, end: start + column + 1 });
      }
    }
    return matches;
  }

  private findChildRange(parent: PrefixRange, column: number, charCode: number): PrefixRange {
    const low = this.findLowerBound(parent.low, parent.high, column, charCode);
    const high = this.findLowerBound(low, parent.high, column, charCode + 1);
    const child = { low, high, children: undefined };
    if (parent.high - parent.low >= MIN_CACHED_RANGE_SIZE)
      (parent.children ??= new Map()).set(charCode, child);
    return child;
  }

  private findLowerBound(low: number, high: number, column: number, charCode: number): number {
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.headwords.getCharCode(middle, column) < charCode) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
