import { pointsRightOf } from './geometry';
import { leavesPrintOut } from './outline-checks';
import type { Outline } from './outlines';
import { linesOf } from './sides';
import type { Patch } from './patches';

const FINALISTS = 20;
/** Of all that looks like page in the photo. An outline that holds less is around something else. */
const LEAST_COVERAGE = 0.45;
/** A patch with print counts as this many without, since a pale desk has the colour of paper. */
const PRINT_WEIGHT = 15;

/** Edges alone cannot tell a page from a box printed on it. Colour and print can. */
export function chooseOutline(outlines: Outline[], patches: Patch[]): Outline | undefined {
  const allContent = content(patches) || 1;
  const ranked = outlines
    .slice(0, FINALISTS)
    .map((outline) => {
      const inside = pointsRightOf(linesOf(outline.sides), patches);
      const coverage = content(inside) / allContent;
      const purity = inside.reduce((sum, patch) => sum + patch.pageLikelihood / inside.length, 0);
      // Purity counts for little, since a coloured heading lowers it.
      return { outline, coverage, score: outline.support * coverage * purity ** (1 / 4) };
    })
    .sort((a, b) => b.score - a.score);
  let leastCoverage = LEAST_COVERAGE;
  for (const { outline, coverage } of ranked) {
    if (coverage <= leastCoverage) continue;
    if (!leavesPrintOut(outline, patches)) return outline;
    // Only one that holds more of the page can take its place.
    leastCoverage = coverage;
  }
  return undefined;
}

/** How much of the page these patches seem to hold. */
function content(patches: Patch[]): number {
  return patches.reduce(
    (sum, { pageLikelihood, hasPrint }) =>
      sum + pageLikelihood * pageLikelihood * (hasPrint ? PRINT_WEIGHT : 1),
    0,
  );
}
