import { RuleSet } from '../rules/rule-set';
import { ByteTable } from './byte-table';
import type { Entry } from './entry';
import { HeadwordIndex, type HeadwordMatch } from './headword-index';
import { decodeEntryLine, LEXICON_SECTIONS, type LexiconSection } from './packed-format';
import { SpellingModel } from './spelling-model';

/** The language-independent part of the dictionary. */
export class Lexicon {
  readonly spellingModel: SpellingModel;
  readonly rules: RuleSet;
  private readonly headwords: HeadwordIndex;
  private readonly entryLines: ByteTable;
  private readonly frequencies: Uint8Array;
  private readonly decodedEntries: Entry[];

  constructor(fileBytes: Uint8Array) {
    const sections = new ByteTable(fileBytes);
    const getIndex = (section: LexiconSection) => LEXICON_SECTIONS.indexOf(section);
    this.headwords = new HeadwordIndex(sections.getTable(getIndex('headwords')));
    this.entryLines = sections.getTable(getIndex('entries'));
    this.frequencies = sections.getBytes(getIndex('frequencies'));
    this.decodedEntries = Array(this.entryLines.itemCount);
    this.spellingModel = new SpellingModel(sections.getBytes(getIndex('letterCosts')));
    this.rules = new RuleSet(
      JSON.parse(sections.getText(getIndex('rules'))),
      sections.getTable(getIndex('senseRules')),
    );
  }

  getFrequency(entryId: number): number {
    return this.frequencies[entryId]!;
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
    const { source, parts, senses } = decodeEntryLine(this.entryLines.getText(id));
    const thai = this.headwords.getHeadword(id);
    return { id, thai, source, frequency: this.getFrequency(id), parts, senses };
  }
}
