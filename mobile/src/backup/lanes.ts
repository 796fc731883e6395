import pLimit from 'p-limit';

/** Enough to keep a link busy while one request waits for its reply. */
export const LANES = 3;

/**
 * Works through the items in order, a few at a time. After a failure it starts no more, and waits
 * for those under way before it rejects, so that no work outlives the run that began it.
 */
export async function inLanes<Item>(
  items: Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const inLane = pLimit(LANES);
  const errors: unknown[] = [];

  async function attempt(item: Item) {
    if (errors.length === 0) await work(item).catch((error: unknown) => errors.push(error));
  }

  await Promise.all(items.map((item) => inLane(attempt, item)));
  if (errors.length > 0) throw errors[0];
}
