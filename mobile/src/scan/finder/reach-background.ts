import { shareLike, usualTone } from './colour';
import { crossingAlong, movedLeft } from './geometry';
import { backgroundElsewhere, isRareIn, tonesAlong } from './background';
import { neighbours, stretch, type Side, type SideInOutline } from './sides';
import { share } from './statistics';
import type { Surfaces } from './surfaces';

/** In pixels. What lies beyond a side is judged in strips this wide. */
const STRIP = 3;
/** In pixels: how far the walk goes on without a sign of the page, as over a margin on a pale desk. */
const LOOK_AHEAD = 9;
/** Fewer may be the paper's own shadow. */
const FEWEST_STRIPS = 3;
/** Not all of a strip, since a thumb or a glint may lie across it. */
const MOSTLY = 0.6;
const NEARLY_ALL = 0.7;

/** In pixels past a corner: where a side is seen to end or to run on. */
const PAST_CORNER = { from: 3, to: 12 };
const CLEAR_SUPPORT = 0.45;
const FAINT_SUPPORT = 0.2;
/** Under the support of a stretch that is off the photo, since no side is seen to end there. */
const NO_SUPPORT = 0.09;
/** A side runs on when it keeps this much of its support past the corner. */
const RUNS_ON_SHARE = 0.7;

/**
 * A page lies on the same background all round. So a colour beyond one side that is beyond none of the
 * others is taken for more of the page, and that side moves out until it meets the background.
 */
export function reachBackground(outline: Side[], surfaces: Surfaces): Side[] {
  const moveOut = (sides: Side[]) =>
    neighbours(sides).map((place) => ({
      ...place.side,
      line: movedLeft(place.side.line, distanceToBackground(place, surfaces)),
    }));
  // Twice, since what one side cut off passes for background until that side has moved.
  return moveOut(moveOut(outline));
}

function distanceToBackground(place: SideInOutline, surfaces: Surfaces): number {
  const isPageAt = judgeStrips(place, surfaces);
  let strips = 0;
  let furthest = 0;
  for (let depth = STRIP; depth <= furthest + LOOK_AHEAD; depth += STRIP) {
    if (!isPageAt(depth)) continue;
    strips++;
    furthest = depth;
  }
  return strips < FEWEST_STRIPS ? 0 : furthest + STRIP / 2;
}

/** A hand or a book beside the page is unlike the background too, so a strip needs a second sign. */
function judgeStrips(place: SideInOutline, surfaces: Surfaces) {
  const { before, side, after } = place;
  const stripAt = (depth: number) =>
    tonesAlong(before.line, movedLeft(side.line, depth), after.line, surfaces);
  const paper = usualTone(stripAt(-STRIP));
  const background = backgroundElsewhere(place, surfaces);

  const corners = supportAtCorners(place);
  const hasSureCorner = corners.some(
    ({ upTo, past }) => upTo >= CLEAR_SUPPORT && past < NO_SUPPORT,
  );
  const runsOn = corners.some(
    ({ upTo, past }) => past >= Math.max(FAINT_SUPPORT, upTo * RUNS_ON_SHARE),
  );

  return (depth: number): boolean => {
    const strip = stripAt(depth);
    const isPaper = shareLike(paper, strip) >= NEARLY_ALL;
    const isPlain = shareLike(usualTone(strip), strip) >= NEARLY_ALL;
    const hasSecondSign = isPaper || (!hasSureCorner && (isPlain || runsOn));
    return hasSecondSign && share(strip, (tone) => isRareIn(background, tone)) >= MOSTLY;
  };
}

/** How clear each of the two sides next to this one is up to their corner, and just past it. */
function supportAtCorners({ before, side, after, opposite }: SideInOutline) {
  const { from, to } = PAST_CORNER;
  const end = crossingAlong(before.line, side.line);
  const start = crossingAlong(after.line, side.line);
  return [
    { upTo: stretch(opposite, before, side).support, past: before.support(end + from, end + to) },
    { upTo: stretch(side, after, opposite).support, past: after.support(start - to, start - from) },
  ];
}
