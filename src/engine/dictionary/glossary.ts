import { type GrammarText, type PackedGlossary, SENSE_SEPARATOR } from './packed-format';
import { readText, type TextTable } from './text-table';

/** The glosses and grammar texts of one explanation language. */
export class Glossary {
  private readonly glossLines: TextTable;
  private readonly grammarTexts: Record<string, GrammarText>;

  constructor(packed: PackedGlossary) {
    this.glossLines = packed.glosses;
    this.grammarTexts = packed.grammarTexts;
  }

  /** Returns null when the sense has no gloss in this language. */
  getGloss(entryId: number, senseIndex: number): string | null {
    return readText(this.glossLines, entryId).split(SENSE_SEPARATOR)[senseIndex] || null;
  }

  getGrammarText(ruleId: string): GrammarText {
    const grammarText = this.grammarTexts[ruleId];
    if (!grammarText) throw new Error(`the glossary has no text for grammar rule "${ruleId}"`);
    return grammarText;
  }
}
