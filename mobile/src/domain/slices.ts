export function slicesOf<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Does long work a slice at a time, so that the screen can draw and take taps in between. */
export async function inSlices<Item>(
  items: readonly Item[],
  size: number,
  work: (slice: Item[]) => unknown,
): Promise<void> {
  for (const [index, slice] of slicesOf(items, size).entries()) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve));
    await work(slice);
  }
}
