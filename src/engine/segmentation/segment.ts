import type { HeadwordMatch } from '../dictionary/headword-index';
import type { Lexicon } from '../dictionary/lexicon';
import { getLetterSymbol, WORD_BOUNDARY } from '../dictionary/spelling-model';
import { findPossibleBoundaries } from './boundaries';
import { Lattice, type Segment } from './lattice';
import { findStretchedWords } from './stretched-words';

/** Costs are negative base-10 logarithms of probabilities, so the likeliest path is the cheapest. */
const COSTS = {
  /** For a headword of frequency 0. Each frequency step subtracts 0.5. */
  headword: 9.6,
  /** Added to the spelling model's cost of the letters. */
  unknownWord: 3.2,
  unknownAbbreviation: 10,
  /** For each further group of several letters, which is more often an abbreviation of its own. */
  abbreviationGroup: 5,
  symbol: 3,
  missingFinalDot: 2,
  /** มากกก */
  stretchedLetter: 2,
  /** มากก inside a run, where the extra letter more often starts the next word. */
  doubledLetter: 3.9,
  /** ร้ออออน, where the letters may also belong to two words, as in รอออก. */
  stretchedInnerLetter: 3.5,
};
/** Added to an unknown word for each headword that it would contain. The first row that fits applies. */
const CONTAINED_WORD_COSTS = [
  // A function word, such as และ.
  { minFrequency: 12, minLength: 3, cost: 2 },
  // An everyday word, such as ขา.
  { minFrequency: 9, minLength: 2, cost: 0.5 },
];
const UNKNOWN_ABBREVIATION = /[ก-ฮ]{1,5}\.(?:[ก-ฮ]{1,3}\.){0,4}/y;

const isSymbol = (character?: string) =>
  character === '.' || character === 'ฯ' || character === 'ๆ';

/** For each index of `text`, the index at which the run of that character ends. */
function findRepetitionEnds(text: string): number[] {
  const ends = Array<number>(text.length);
  for (let index = text.length - 1; index >= 0; index--) {
    ends[index] = text[index] === text[index + 1] ? ends[index + 1]! : index + 1;
  }
  return ends;
}

class RunSegmenter {
  private readonly lattice: Lattice;
  private readonly repetitionEnds: number[];
  /** Only the cheapest unknown word that reaches an index can be on the best path past it. */
  private unknownWord = { start: 0, cost: Infinity };

  constructor(
    private readonly text: string,
    private readonly lexicon: Lexicon,
  ) {
    this.lattice = new Lattice(findPossibleBoundaries(text));
    this.repetitionEnds = findRepetitionEnds(text);
  }

  findSegments(): Segment[] {
    const { text, lattice } = this;
    // An abbreviation at the end of a run is often typed without its final dot.
    const lookupText = `${text}.`;
    const hasDot = text.includes('.');
    const stretchedWords = findStretchedWords(text, this.lexicon);
    for (let index = 0; index < text.length; index++) {
      const isReachable = lattice.getCost(index) < Infinity;
      const matches = isReachable ? this.lexicon.findHeadwordsAt(lookupText, index) : [];
      for (const match of matches) this.addHeadword(index, match);
      stretchedWords.get(index)?.forEach((match) => this.addStretchedWord(index, match));
      if (isReachable && hasDot) this.addUnknownAbbreviation(index);
      if (isSymbol(text[index])) {
        lattice.addSegment(index, index + 1, null, COSTS.symbol);
        this.unknownWord.cost = Infinity;
      } else {
        this.extendUnknownWord(index, this.getContainedWordCost(index, matches));
      }
    }
    return lattice.getCheapestPath();
  }

  private getHeadwordCost(entryId: number): number {
    return COSTS.headword - this.lexicon.getFrequency(entryId) / 2;
  }

  private addStretchedWord(start: number, { entryId, end }: HeadwordMatch): void {
    const cost = this.getHeadwordCost(entryId) + COSTS.stretchedInnerLetter;
    this.lattice.addSegment(start, end, entryId, cost);
  }

  private addHeadword(start: number, { entryId, end }: HeadwordMatch): void {
    const { text, lattice } = this;
    const cost = this.getHeadwordCost(entryId);
    if (end > text.length) {
      const isSingleLetter = start === text.length - 1;
      if (!isSingleLetter)
        lattice.addSegment(start, text.length, entryId, cost + COSTS.missingFinalDot);
      return;
    }
    lattice.addSegment(start, end, entryId, cost);

    const repetitionEnd = this.repetitionEnds[end - 1]!;
    if (repetitionEnd === end || isSymbol(text[end - 1])) return;
    // The last of the repeated letters may start the next word.
    for (const stretchedEnd of [repetitionEnd, repetitionEnd - 1]) {
      const mayStartNextWord = stretchedEnd === end + 1 && stretchedEnd < text.length;
      const extraCost = mayStartNextWord ? COSTS.doubledLetter : COSTS.stretchedLetter;
      lattice.addSegment(start, stretchedEnd, entryId, cost + extraCost);
    }
  }

  private addUnknownAbbreviation(start: number): void {
    UNKNOWN_ABBREVIATION.lastIndex = start;
    const abbreviation = UNKNOWN_ABBREVIATION.exec(this.text)?.[0];
    if (!abbreviation) return;
    const groupCount = abbreviation.match(/\.[ก-ฮ]{2}/g)?.length ?? 0;
    const cost = COSTS.unknownAbbreviation + groupCount * COSTS.abbreviationGroup;
    this.lattice.addSegment(start, start + abbreviation.length, null, cost);
  }

  private getContainedWordCost(start: number, matches: HeadwordMatch[]): number {
    for (const { minFrequency, minLength, cost } of CONTAINED_WORD_COSTS) {
      for (const { entryId, end } of matches) {
        const isLongEnough = end - start >= minLength && this.lattice.isBoundary(end);
        if (isLongEnough && this.lexicon.getFrequency(entryId) >= minFrequency) return cost;
      }
    }
    return 0;
  }

  /** Adds the letter at `index` to the open unknown word, or starts a cheaper one there. */
  private extendUnknownWord(index: number, containedWordCost: number): void {
    const { text, lattice, unknownWord } = this;
    const { spellingModel } = this.lexicon;
    const symbol = getLetterSymbol(text, index);
    if (unknownWord.cost < Infinity) {
      unknownWord.cost += spellingModel.getCost(getLetterSymbol(text, index - 1), symbol);
    }
    const newWordCost = COSTS.unknownWord + spellingModel.getCost(WORD_BOUNDARY, symbol);
    if (
      lattice.getCost(index) + newWordCost <
      lattice.getCost(unknownWord.start) + unknownWord.cost
    ) {
      unknownWord.start = index;
      unknownWord.cost = newWordCost;
    }
    unknownWord.cost += containedWordCost;
    const endCost = spellingModel.getCost(symbol, WORD_BOUNDARY);
    lattice.addSegment(unknownWord.start, index + 1, null, unknownWord.cost + endCost);
  }
}

/** Splits a run of normalized Thai letters, dots, ฯ and ๆ along its likeliest path. */
export function segmentRun(text: string, lexicon: Lexicon): Segment[] {
  return new RunSegmenter(text, lexicon).findSegments();
}
