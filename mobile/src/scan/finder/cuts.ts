import { contrast, isShadeOf, type Tone } from './colour';
import { crossingAlong, distanceToRight, pointOn, reversed } from './geometry';
import type { Outline } from './outlines';
import { neighbours, stretch, type Side } from './sides';
import { patchesRightOf, toneOfPatches, type Patch } from './patches';
import { share } from './statistics';
import type { Surfaces } from './surfaces';

/** A side as clear as this is believed even when other papers lie beyond it. */
const SURE_SUPPORT = 0.4;
/** In pixels from a side. */
const NEARBY = 40;
const STRAY_MARKS = 3;
/** Of the print just within a side: how much there must be beyond it. */
const CARRIES_ON_SHARE = 0.4;
/** Print on this share of the patches counts on any colour, as in a bill's tinted box of totals. */
const DENSE_PRINT = 0.4;

/** In pixels: how far inside a side its margin is looked at, and at which distances past a corner. */
const MARGIN_DEPTH = 3;
const MARGIN_PROBES = [6, 15, 24];
/** The paper's colour this far outside as well means a pale stripe of the background, not a margin. */
const BACKGROUND_PROBES = [6, 12, 18, 24, 30];
const MARGIN_CONTRAST = 0.08;
const MARGIN_SUPPORT = 0.3;

/** Whether printed paper carries on beyond a side, which is then a rule or a fold in the page. */
export function leavesPrintOut({ sides }: Outline, patches: Patch[]): boolean {
  return neighbours(sides).some(({ before, side, after }) => {
    if (stretch(before, side, after).support >= SURE_SUPPORT) return false;
    const nearby = patchesRightOf([before.line, after.line], patches).filter(
      (patch) => Math.abs(distanceToRight(side.line, patch)) < NEARBY,
    );
    const within = patchesRightOf([side.line], nearby);
    const paper = toneOfPatches(within);
    const beyond = patchesRightOf([reversed(side.line)], nearby);
    const print = beyond.filter((patch) => patch.hasPrint);
    const onSamePaper = print.filter((patch) => isShadeOf(paper, patch.tone));
    const expected = share(within, (patch) => patch.hasPrint) * beyond.length;
    return (
      onSamePaper.length > Math.max(STRAY_MARKS, expected * CARRIES_ON_SHARE) ||
      print.length > Math.max(STRAY_MARKS, beyond.length * DENSE_PRINT)
    );
  });
}

/** Whether the paper's margin runs on past a corner, as it does beside a portrait or a tinted box. */
export function cutsAcrossPaper({ sides }: Outline, surfaces: Surfaces): boolean {
  function runsOn(side: Side, crossing: Side, direction: 1 | -1): boolean {
    const corner = crossingAlong(side.line, crossing.line);
    const toneAt = (past: number, depth = MARGIN_DEPTH) => {
      const { x, y } = pointOn(side.line, corner + past * direction, depth);
      return surfaces.toneAt(x, y);
    };
    const paper = toneAt(-MARGIN_DEPTH);
    const isPaper = (tone: Tone) => contrast(paper, tone) < MARGIN_CONTRAST;
    const end = corner + Math.max(...MARGIN_PROBES) * direction;
    return (
      side.support(Math.min(corner, end), Math.max(corner, end)) >= MARGIN_SUPPORT &&
      MARGIN_PROBES.every((past) => isPaper(toneAt(past))) &&
      !BACKGROUND_PROBES.some((outside) => isPaper(toneAt(0, -outside)))
    );
  }
  return neighbours(sides).some(
    ({ before, side, after }) => runsOn(side, before, -1) || runsOn(side, after, 1),
  );
}
