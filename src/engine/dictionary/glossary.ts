import { LineTable } from './line-table';
import { type GrammarText, type PackedGlossary, SENSE_SEPARATOR } from './packed-format';

/** The glosses and grammar texts of one explanation language. */
export class Glossary {
  private readonly glossLines: LineTable;
  private readonly grammarTexts: Record<string, GrammarText>;

  constructor(packed: PackedGlossary) {
    this.glossLines = new LineTable(packed.glosses);
    this.grammarTexts = packed.grammarTexts;
  }

  /** Returns null when the sense has no gloss in this language. */
  getGloss(entryId: number, senseIndex: number): string | null {
    return this.glossLines.getLine(entryId).split(SENSE_SEPARATOR)[senseIndex] || null;
  }

  getGrammarText(ruleId: string): GrammarText {
    const grammarText = this.grammarTexts[ruleId];
    if (!grammarText) throw new Error(`the glossary has no text for grammar rule "${ruleId}"`);
    return grammarText;
  }
}
