// Sounds are written as in sounds.ts.

/** What it costs to hear one sound of a pair as the other. */
const SWAPS: [cost: number, pairs: string][] = [
  [0, 'Aa Mn Mm Dd Yy Yj Kk Cc Tt Pp Uu'],
  [0.05, 'Kg Cs Cj Td TD Pb Pf'],
  [0.1, 'Ao Ae'],
  [0.2, 'Au AU Uo Dr Kh Cz ie uo iy iY bv jz sz'],
  [0.35, 'Ai Ua ae ao au gj ck uv ov fp'],
  [0.5, 'ai eo eu io iu ey mn sj yj kg td tD pb cs cj'],
];
const UNLIKE_SOUNDS = 1.5;

/** What it costs for a sound to be in only one of two words, where that is less than 1. */
const GAP_COSTS: Record<string, number> = {
  A: 0.02,
  U: 0.15,
  a: 0.3,
  h: 0.3,
  y: 0.3,
  Y: 0.3,
  e: 0.4,
  i: 0.4,
  o: 0.4,
  u: 0.4,
  M: 0.4,
  v: 0.6,
};

const SWAP_COSTS: Record<string, Record<string, number>> = {};
for (const [cost, pairs] of SWAPS) {
  for (const [a = '', b = ''] of pairs.split(' ')) {
    SWAP_COSTS[a] = { ...SWAP_COSTS[a], [b]: cost };
    SWAP_COSTS[b] = { ...SWAP_COSTS[b], [a]: cost };
  }
}

const swapCost = (a: string, b: string) => (a === b ? 0 : (SWAP_COSTS[a]?.[b] ?? UNLIKE_SOUNDS));
const gapCost = (sound: string) => GAP_COSTS[sound] ?? 1;

/** A weighted edit distance, in which sounds that are alike cost little. Infinity past the limit. */
export function soundDistance(first: string, second: string, limit: number): number {
  const gaps = [...second].map(gapCost);
  let above = [0];
  for (const gap of gaps) above.push((above.at(-1) ?? 0) + gap);

  for (const sound of first) {
    const ownGap = gapCost(sound);
    const row = [(above[0] ?? 0) + ownGap];
    gaps.forEach((gap, index) =>
      row.push(
        Math.min(
          (above[index] ?? 0) + swapCost(sound, second.charAt(index)),
          (above[index + 1] ?? 0) + ownGap,
          (row[index] ?? 0) + gap,
        ),
      ),
    );
    if (Math.min(...row) > limit) return Infinity;
    above = row;
  }
  const distance = above.at(-1) ?? 0;
  return distance > limit ? Infinity : distance;
}
