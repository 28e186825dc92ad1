import { ByteTable } from './byte-table';
import {
  GLOSSARY_SECTIONS,
  type GrammarText,
  type GrammarTexts,
  SENSE_SEPARATOR,
} from './packed-format';

/** The glosses and grammar texts of one explanation language. */
export class Glossary {
  private readonly glossLines: ByteTable;
  private readonly grammarTexts: GrammarTexts;

  constructor(fileBytes: Uint8Array) {
    const sections = new ByteTable(fileBytes);
    this.glossLines = sections.getTable(GLOSSARY_SECTIONS.indexOf('glosses'));
    this.grammarTexts = JSON.parse(sections.getText(GLOSSARY_SECTIONS.indexOf('grammarTexts')));
  }

  /** Returns null when the sense has no gloss in this language. */
  getGloss(entryId: number, senseIndex: number): string | null {
    return this.glossLines.getText(entryId).split(SENSE_SEPARATOR)[senseIndex] || null;
  }

  getGrammarText(ruleId: string): GrammarText {
    const grammarText = this.grammarTexts[ruleId];
    if (!grammarText) throw new Error(`the glossary has no text for grammar rule "${ruleId}"`);
    return grammarText;
  }
}
