const BATCH_SIZE = 10;

/** Yields to the event loop between batches, so that the app stays responsive over a long list. */
export async function mapInBatches<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    if (results.length % BATCH_SIZE === 0) await new Promise((resolve) => setTimeout(resolve));
  }
  return results;
}
