import { cutsAcrossPaper, leavesPrintOut } from './cuts';
import type { Outline } from './outlines';
import { linesOf } from './sides';
import { spotsRightOf, type Spot } from './spots';
import type { Surfaces } from './surfaces';

const FINALISTS = 20;
/** When this many of the best all cut through the page, there is no page to be sure of. */
const SHORTLIST = 6;
/** Of all that looks like page in the photo. An outline that holds less is around something else. */
const LEAST_COVERAGE = 0.45;
/** A spot with print counts as this many without, since a pale desk has the colour of paper. */
const PRINT_WEIGHT = 15;

/** Edges alone cannot tell a page from a box printed on it, or from the mat it lies on. Colour can. */
export function chooseOutline(
  outlines: Outline[],
  spots: Spot[],
  surfaces: Surfaces,
): Outline | undefined {
  const allContent = content(spots);
  function judge(outline: Outline) {
    const inside = spotsRightOf(linesOf(outline.sides), spots);
    const coverage = content(inside) / allContent;
    const purity = inside.reduce((sum, spot) => sum + spot.pageLikelihood, 0) / inside.length;
    return { outline, coverage, merit: outline.support * coverage * Math.sqrt(purity) };
  }

  return outlines
    .slice(0, FINALISTS)
    .map(judge)
    .filter(({ coverage }) => coverage >= LEAST_COVERAGE)
    .sort((a, b) => b.merit - a.merit)
    .slice(0, SHORTLIST)
    .find(({ outline }) => !leavesPrintOut(outline, spots) && !cutsAcrossPaper(outline, surfaces))
    ?.outline;
}

/** How much of the page these spots seem to hold. */
function content(spots: Spot[]): number {
  return spots.reduce(
    (sum, { pageLikelihood, hasPrint }) =>
      sum + pageLikelihood * pageLikelihood * (hasPrint ? PRINT_WEIGHT : 1),
    0,
  );
}
