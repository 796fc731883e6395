import { cutsAcrossPaper, leavesPrintOut } from './cuts';
import type { Outline } from './outlines';
import { linesOf } from './sides';
import { patchesRightOf, type Patch } from './patches';
import type { Surfaces } from './surfaces';

const FINALISTS = 20;
/** When this many of the best all cut through the page, there is no page to be sure of. */
const SHORTLIST = 6;
/** Of all that looks like page in the photo. An outline that holds less is around something else. */
const LEAST_COVERAGE = 0.45;
/** A patch with print counts as this many without, since a pale desk has the colour of paper. */
const PRINT_WEIGHT = 15;

/** Edges alone cannot tell a page from a box printed on it, or from the mat it lies on. Colour can. */
export function chooseOutline(
  outlines: Outline[],
  patches: Patch[],
  surfaces: Surfaces,
): Outline | undefined {
  const allContent = content(patches);
  function judge(outline: Outline) {
    const inside = patchesRightOf(linesOf(outline.sides), patches);
    const coverage = content(inside) / allContent;
    const purity = inside.reduce((sum, patch) => sum + patch.pageLikelihood, 0) / inside.length;
    return { outline, coverage, merit: outline.support * coverage * Math.sqrt(purity) };
  }

  return outlines
    .slice(0, FINALISTS)
    .map(judge)
    .filter(({ coverage }) => coverage >= LEAST_COVERAGE)
    .sort((a, b) => b.merit - a.merit)
    .slice(0, SHORTLIST)
    .find(({ outline }) => !leavesPrintOut(outline, patches) && !cutsAcrossPaper(outline, surfaces))
    ?.outline;
}

/** How much of the page these patches seem to hold. */
function content(patches: Patch[]): number {
  return patches.reduce(
    (sum, { pageLikelihood, hasPrint }) =>
      sum + pageLikelihood * pageLikelihood * (hasPrint ? PRINT_WEIGHT : 1),
    0,
  );
}
