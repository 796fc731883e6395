import type { Point } from '@/domain/adjustment';
import { contrast } from './colour';
import {
  frameOf,
  isInFrame,
  movedLeft,
  pairsAround,
  partWay,
  pointsRightOf,
  sidesOf,
  type Polygon,
} from './geometry';
import type { Patch } from './patches';
import { evenSteps } from './statistics';
import type { Surfaces } from './surfaces';

/** An enclosed place has an edge between it and the page, and another before the photo's border. */
export type Region = 'page' | 'background' | 'enclosed';
/** Undefined outside the photo. */
export type RegionMap = (point: Point) => Region | undefined;

/** The contrast between neighbours that stops a flood. Paper is smoother than what it lies on. */
const PAGE_BARRIER = 0.035;
const BACKGROUND_BARRIER = 0.06;
const LEVELS = 16;
/** In pixels. Nearer to a side than this, a place may be beyond the paper's curved edge. */
const SEED_INSET = 6;

/**
 * A seeded watershed. The page floods out from inside the outline and the background floods in from
 * the photo's border, gentlest steps first, so they meet at the paper's edge whatever its shape.
 */
export function findRegions(outline: Polygon, patches: Patch[], surfaces: Surfaces): RegionMap {
  const { tones, columns, cellAt } = surfaces;
  const regions = new Array<Region>(tones.length).fill('enclosed');
  /** For each cell, the steepest step on the gentlest way to it. */
  const levels = new Uint8Array(tones.length).fill(LEVELS);
  const queues = Array.from({ length: LEVELS }, (): number[] => []);

  function reach(cell: number, region: Region, level: number) {
    regions[cell] = region;
    levels[cell] = level;
    queues[level]?.push(cell);
  }

  function spread(cell: number, next: number, level: number) {
    const levelToBeat = levels[next] ?? 0;
    if (levelToBeat <= level) return;
    const region = regions[cell];
    const from = tones[cell];
    const to = tones[next];
    if (!region || !from || !to) return;
    const barrier = region === 'page' ? PAGE_BARRIER : BACKGROUND_BARRIER;
    const step = ((contrast(from, to) / barrier) * LEVELS) | 0;
    if (step < levelToBeat) reach(next, region, Math.max(level, step));
  }

  for (const { x, y } of pageSeeds(outline, patches)) reach(cellAt(x, y), 'page', 0);
  for (const { x, y } of backgroundSeeds(outline, surfaces)) reach(cellAt(x, y), 'background', 0);
  queues.forEach((queue, level) => {
    // The loop also visits the cells that join the queue on the way.
    for (const cell of queue) {
      if (levels[cell] !== level) continue;
      if (cell % columns > 0) spread(cell, cell - 1, level);
      if (cell % columns < columns - 1) spread(cell, cell + 1, level);
      spread(cell, cell - columns, level);
      spread(cell, cell + columns, level);
    }
  });
  return (point) => (isInFrame(point, surfaces) ? regions[cellAt(point.x, point.y)] : undefined);
}

/** Colour counts too, or a thumb on the page would bring the whole arm with it. */
function pageSeeds(outline: Polygon, patches: Patch[]): Point[] {
  const inset = sidesOf(outline).map((side) => movedLeft(side, -SEED_INSET));
  return pointsRightOf(inset, patches).filter(
    (patch) => patch.hasPrint || patch.pageLikelihood > 0.5,
  );
}

function backgroundSeeds(outline: Polygon, surfaces: Surfaces): Point[] {
  const border = pairsAround(frameOf(surfaces)).flatMap(([from, to]) =>
    evenSteps(surfaces.columns).map((step) => partWay(from, to, step)),
  );
  const onPage = new Set(
    pointsRightOf(
      sidesOf(outline).map((side) => movedLeft(side, 1)),
      border,
    ),
  );
  return border.filter((point) => !onPage.has(point));
}
