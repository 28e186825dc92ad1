/** A span of a Thai run: a headword, or with `entryId` null an unknown word or a symbol. */
export interface Segment {
  start: number;
  end: number;
  entryId: number | null;
}

/** The cheapest known segmentation of the text up to each index. */
export class Lattice {
  private readonly costs: number[];
  private readonly lastSegments: Segment[] = [];

  constructor(private readonly boundaries: boolean[]) {
    this.costs = boundaries.map((_, index) => (index === 0 ? 0 : Infinity));
  }

  getCost(index: number): number {
    return this.costs[index]!;
  }

  isBoundary(index: number): boolean {
    return this.boundaries[index]!;
  }

  addSegment(start: number, end: number, entryId: number | null, cost: number): void {
    const pathCost = this.getCost(start) + cost;
    if (!this.isBoundary(end) || pathCost >= this.getCost(end)) return;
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
