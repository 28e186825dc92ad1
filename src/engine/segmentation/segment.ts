import type { Lexicon } from '../dictionary/lexicon';
import { getLetterSymbol, WORD_EDGE } from '../dictionary/spelling-model';
import { findPossibleBoundaries } from './boundaries';

/** A span of a Thai run: a headword, or with `entryId` null an unknown word or a symbol. */
export interface Segment {
  start: number;
  end: number;
  entryId: number | null;
}

/** Costs are negative base-10 logarithms of probabilities, so the likeliest path is the cheapest. */
const COSTS = {
  /** For a headword of frequency 0. Each frequency step subtracts 0.5. */
  headword: 9.5,
  /** Added to the spelling model's cost of the letters. */
  unknownWord: 4,
  unknownAbbreviation: 11,
  symbol: 3,
  missingFinalDot: 2,
  /** มากกก */
  stretchedLetter: 2,
  /** มากก, where the extra letter more often starts the next word. */
  doubledLetter: 5,
};
const SYMBOLS = '.ฯๆ';
const UNKNOWN_ABBREVIATION = /[ก-ฮ]{1,5}\.(?:[ก-ฮ]{1,3}\.){0,4}/y;

/** The cheapest known segmentation of the text up to each index. */
class Lattice {
  private readonly costs: number[];
  private readonly lastSegments: Segment[] = [];

  constructor(private readonly boundaries: boolean[]) {
    this.costs = boundaries.map((_, index) => (index === 0 ? 0 : Infinity));
  }

  getCost(index: number): number {
    return this.costs[index]!;
  }

  addSegment(start: number, end: number, entryId: number | null, cost: number): void {
    const pathCost = this.getCost(start) + cost;
    if (!this.boundaries[end] || pathCost >= this.getCost(end)) return;
    this.costs[end] = pathCost;
    this.lastSegments[end] = { start, end, entryId };
  }

  getCheapestPath(): Segment[] {
    const path: Segment[] = [];
    for (let end = this.costs.length - 1; end > 0; end = this.lastSegments[end]!.start) {
      path.push(this.lastSegments[end]!);
    }
    return path.reverse();
  }
}

/** For each index of `text`, the index at which the run of that character ends. */
function findRepetitionEnds(text: string): number[] {
  const ends = Array<number>(text.length);
  for (let index = text.length - 1; index >= 0; index--) {
    ends[index] = text[index] === text[index + 1] ? ends[index + 1]! : index + 1;
  }
  return ends;
}

/** Splits a run of normalized Thai letters, dots, ฯ and ๆ along its likeliest path. */
export function segmentRun(text: string, lexicon: Lexicon): Segment[] {
  const { spellingModel } = lexicon;
  const lattice = new Lattice(findPossibleBoundaries(text));
  const repetitionEnds = findRepetitionEnds(text);
  // An abbreviation at the end of a run is often typed without its final dot.
  const lookupText = `${text}.`;
  const getHeadwordCost = (entryId: number) => COSTS.headword - lexicon.getFrequency(entryId) / 2;

  function addHeadwords(start: number): void {
    for (const { entryId, end } of lexicon.findHeadwordsAt(lookupText, start)) {
      const cost = getHeadwordCost(entryId);
      if (end > text.length) {
        const isSingleLetter = end - start === 2;
        if (!isSingleLetter)
          lattice.addSegment(start, text.length, entryId, cost + COSTS.missingFinalDot);
        continue;
      }
      lattice.addSegment(start, end, entryId, cost);
      if (SYMBOLS.includes(text[end - 1]!)) continue;
      // The last of the repeated letters may belong to the next word.
      for (const stretchedEnd of [repetitionEnds[end - 1]!, repetitionEnds[end - 1]! - 1]) {
        if (stretchedEnd <= end) continue;
        const extraCost = stretchedEnd === end + 1 ? COSTS.doubledLetter : COSTS.stretchedLetter;
        lattice.addSegment(start, stretchedEnd, entryId, cost + extraCost);
      }
    }
  }

  function addAbbreviations(start: number): void {
    UNKNOWN_ABBREVIATION.lastIndex = start;
    if (UNKNOWN_ABBREVIATION.test(text)) {
      lattice.addSegment(start, UNKNOWN_ABBREVIATION.lastIndex, null, COSTS.unknownAbbreviation);
    }
  }

  // Only the cheapest unknown word that reaches an index can be on the best path past it.
  let unknownStart = 0;
  let unknownCost = Infinity;
  function extendUnknownWord(index: number): void {
    const symbol = getLetterSymbol(text, index);
    const newWordCost = COSTS.unknownWord + spellingModel.getCost(WORD_EDGE, symbol);
    if (unknownCost < Infinity) {
      unknownCost += spellingModel.getCost(getLetterSymbol(text, index - 1), symbol);
    }
    if (lattice.getCost(index) + newWordCost < lattice.getCost(unknownStart) + unknownCost) {
      unknownStart = index;
      unknownCost = newWordCost;
    }
    const endCost = spellingModel.getCost(symbol, WORD_EDGE);
    lattice.addSegment(unknownStart, index + 1, null, unknownCost + endCost);
  }

  for (let index = 0; index < text.length; index++) {
    if (lattice.getCost(index) < Infinity) {
      addHeadwords(index);
      addAbbreviations(index);
    }
    if (SYMBOLS.includes(text[index]!)) {
      lattice.addSegment(index, index + 1, null, COSTS.symbol);
      unknownCost = Infinity;
    } else {
      extendUnknownWord(index);
    }
  }
  return lattice.getCheapestPath();
}
