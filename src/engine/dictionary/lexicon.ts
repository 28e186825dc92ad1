import { RuleSet } from '../rules/rule-set';
import type { Entry } from './entry';
import { HeadwordIndex, type HeadwordMatch } from './headword-index';
import { decodeEntryLine, type PackedLexicon, ZERO_FREQUENCY_CODE } from './packed-format';
import { SpellingModel } from './spelling-model';
import { readText, type TextTable } from './text-table';

/** The language-independent part of the dictionary. */
export class Lexicon {
  readonly spellingModel: SpellingModel;
  readonly rules: RuleSet;
  private readonly headwords: HeadwordIndex;
  private readonly entryLines: TextTable;
  private readonly frequencies: string;
  private readonly decodedEntries: Entry[];

  constructor(packed: PackedLexicon) {
    this.headwords = new HeadwordIndex(packed.headwords, packed.frequencies.length);
    this.entryLines = packed.entries;
    this.frequencies = packed.frequencies;
    this.decodedEntries = Array(packed.frequencies.length);
    this.spellingModel = new SpellingModel(packed.letterCosts);
    this.rules = new RuleSet(packed.rules);
  }

  getFrequency(entryId: number): number {
    return this.frequencies.charCodeAt(entryId) - ZERO_FREQUENCY_CODE;
  }

  getEntry(id: number): Entry {
    return (this.decodedEntries[id] ??= this.decodeEntry(id));
  }

  findEntry(headword: string): Entry | null {
    const longestMatch = this.findHeadwordsAt(headword, 0).at(-1);
    return longestMatch?.end === headword.length ? this.getEntry(longestMatch.entryId) : null;
  }

  /** Returns every headword that starts at index `start` of `text`, shortest first. */
  findHeadwordsAt(text: string, start: number): HeadwordMatch[] {
    return this.headwords.findHeadwordsAt(text, start);
  }

  /** Returns a compound's components with parts of parts expanded, or [] for a simple word. */
  getSmallestParts(entry: Entry): string[] {
    return entry.parts.flatMap((part) => {
      const partEntry = this.findEntry(part);
      return partEntry?.parts.length ? this.getSmallestParts(partEntry) : [part];
    });
  }

  private decodeEntry(id: number): Entry {
    const { source, parts, senses } = decodeEntryLine(readText(this.entryLines, id));
    const thai = this.headwords.getHeadword(id);
    return { id, thai, source, frequency: this.getFrequency(id), parts, senses };
  }
}
