/** ก to ๎ map to 1 to 78. Symbol 0 is a word's start or end. */
const SYMBOL_COUNT = 79;
const THAI_BLOCK_START = 0x0e00;
export const WORD_BOUNDARY = 0;

/** A cost is stored in one byte, in steps of 1 / COST_STEPS. */
const COST_STEPS = 10;
const SMOOTHING_COUNT = 0.02;

export const getLetterSymbol = (text: string, index: number) =>
  text.charCodeAt(index) - THAI_BLOCK_START;

/** A letter bigram model of how much a string looks like one Thai word. */
export class SpellingModel {
  constructor(private readonly letterCosts: Uint8Array) {}

  /** Returns the negative base-10 logarithm of the probability of `symbol` after `previous`. */
  getCost(previous: number, symbol: number): number {
    return this.letterCosts[previous * SYMBOL_COUNT + symbol]! / COST_STEPS;
  }
}

/** Returns the table of a SpellingModel, counted from `words`. Abbreviations are left out. */
export function trainSpellingModel(words: string[]): Uint8Array {
  const countRows = Array.from({ length: SYMBOL_COUNT }, () =>
    Array<number>(SYMBOL_COUNT).fill(SMOOTHING_COUNT),
  );
  for (const word of words.filter((candidate) => !candidate.includes('.'))) {
    let previous = WORD_BOUNDARY;
    for (let index = 0; index <= word.length; index++) {
      const symbol = index < word.length ? getLetterSymbol(word, index) : WORD_BOUNDARY;
      countRows[previous]![symbol]! += 1;
      previous = symbol;
    }
  }
  const encodeRow = (counts: number[]) => {
    const total = counts.reduce((sum, count) => sum + count);
    return counts.map((count) => Math.round(-Math.log10(count / total) * COST_STEPS));
  };
  return Uint8Array.from(countRows.flatMap(encodeRow));
}
