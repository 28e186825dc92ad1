import { RuleSet } from '../rules/rule-set';
import type { Entry } from './entry';
import { LineTable } from './line-table';
import { decodeEntryLine, FREQUENCY_RADIX, type PackedLexicon } from './packed-format';
import { SpellingModel } from './spelling-model';

const LINE_BREAK_CODE = 10;

/** A headword found in a text, ending at index `end`. */
export interface HeadwordMatch {
  entryId: number;
  end: number;
}

/** The language-independent part of the dictionary. */
export class Lexicon {
  readonly spellingModel: SpellingModel;
  readonly rules: RuleSet;
  private readonly headwords: LineTable;
  private readonly entryLines: LineTable;
  private readonly frequencies: string;
  private readonly decodedEntries = new Map<number, Entry>();

  constructor(packed: PackedLexicon) {
    this.headwords = new LineTable(packed.headwords);
    this.entryLines = new LineTable(packed.entries);
    this.frequencies = packed.frequencies;
    this.spellingModel = new SpellingModel(packed.letterCosts);
    this.rules = new RuleSet(packed.rules);
  }

  getFrequency(entryId: number): number {
    return parseInt(this.frequencies.charAt(entryId), FREQUENCY_RADIX);
  }

  getEntry(id: number): Entry {
    let entry = this.decodedEntries.get(id);
    if (!entry) {
      const { source, parts, senses } = decodeEntryLine(this.entryLines.getLine(id));
      const thai = this.headwords.getLine(id);
      entry = { id, thai, source, frequency: this.getFrequency(id), parts, senses };
      this.decodedEntries.set(id, entry);
    }
    return entry;
  }

  findEntry(headword: string): Entry | null {
    const longestMatch = this.findHeadwordsAt(headword, 0).at(-1);
    return longestMatch?.end === headword.length ? this.getEntry(longestMatch.entryId) : null;
  }

  /** Returns every headword that starts at index `start` of `text`, shortest first. */
  findHeadwordsAt(text: string, start: number): HeadwordMatch[] {
    const matches: HeadwordMatch[] = [];
    // Headwords from low up to high share their first `column` characters with the text.
    let low = 0;
    let high = this.headwords.lineCount;
    for (let column = 0; start + column < text.length; column++) {
      const charCode = text.charCodeAt(start + column);
      if (charCode === LINE_BREAK_CODE) break;
      low = this.findLowerBound(low, high, column, charCode);
      high = this.findLowerBound(low, high, column, charCode + 1);
      if (low === high) break;
      if (this.headwords.getCharCode(low, column + 1) === LINE_BREAK_CODE) {
        matches.push({ entryId: low, end: start + column + 1 });
        low++;
      }
    }
    return matches;
  }

  /** Returns a compound's components with parts of parts expanded, or [] for a simple word. */
  getSmallestParts(entry: Entry): string[] {
    return entry.parts.flatMap((part) => {
      const partEntry = this.findEntry(part);
      return partEntry?.parts.length ? this.getSmallestParts(partEntry) : [part];
    });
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
