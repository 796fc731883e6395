import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

export type SeededRandom = ReturnType<typeof seededRandom>;

/** The same seed gives the same values on every run. */
export function seededRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // The first values of neighbouring seeds are alike.
  generator.unsafeJump?.();

  /** Both ends included. */
  const integer = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  /** From 0 up to, but not including, 1. */
  const fraction = () => integer(0, 2 ** 32 - 1) / 2 ** 32;

  return {
    integer,
    fraction,
    between: (min: number, max: number) => min + fraction() * (max - min),
    pick: <Item>(items: readonly Item[]) => items[integer(0, items.length - 1)] as Item,
    bytes: (length: number) => Uint8Array.from({ length }, () => integer(0, 255)),
  };
}
