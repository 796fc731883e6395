import { leavesPrintOut } from './doubts';
import type { Outline } from './outlines';
import { linesOf } from './sides';
import { spotsRightOf, type Spot } from './spots';

const FINALISTS = 24;
/** When this many of the best all cut through print, there is no page to be sure of. */
const SHORTLIST = 6;
const PRINT_WEIGHT = 6;

/** Edges alone cannot tell a page from a box printed on it, or from the mat it lies on. Colour can. */
export function chooseOutline(outlines: Outline[], spots: Spot[]): Outline | undefined {
  const allContent = content(spots);
  function merit({ sides, support }: Outline): number {
    const inside = spotsRightOf(linesOf(sides), spots);
    if (inside.length === 0) return 0;
    const coverage = content(inside) / allContent;
    const purity = inside.reduce((sum, spot) => sum + spot.pageLikelihood, 0) / inside.length;
    return support * coverage * Math.sqrt(purity);
  }

  return outlines
    .slice(0, FINALISTS)
    .map((outline) => ({ outline, merit: merit(outline) }))
    .sort((a, b) => b.merit - a.merit)
    .slice(0, SHORTLIST)
    .find(({ outline }) => !leavesPrintOut(outline, spots))?.outline;
}

/** How much of the page these spots seem to hold. */
function content(spots: Spot[]): number {
  return spots.reduce(
    (sum, { pageLikelihood, hasPrint }) =>
      sum + pageLikelihood ** 2 * (hasPrint ? PRINT_WEIGHT : 1),
    0,
  );
}
