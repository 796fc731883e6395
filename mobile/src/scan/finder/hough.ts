import type { Size } from '@/domain/image';
import type { Edge } from './edges';

/** Lines are told apart by their angle, in this many steps to a half turn, and by their offset. */
const ANGLES = 90;
const OFFSET_STEP = 2;
/** An edge's own direction is rough, so it also votes this many angles to either side. */
const ANGLE_TOLERANCE = 3;
const VOTES_PER_EDGE = 32;
const FEWEST_VOTES = VOTES_PER_EDGE;

/** A Hough transform: there is a cell for every line, and each edge votes for those it could lie on. */
export function countLineVotes(
  edges: Edge[],
  score: (edge: Edge) => number,
  { width, height }: Size,
) {
  const offsets = 2 * Math.ceil(Math.hypot(width, height) / 2 / OFFSET_STEP);
  const votes = new Int32Array(ANGLES * offsets);
  const angles = Array.from({ length: ANGLES }, (_, index) => {
    const perX = -Math.sin((index * Math.PI) / ANGLES) / OFFSET_STEP;
    const perY = Math.cos((index * Math.PI) / ANGLES) / OFFSET_STEP;
    const atOrigin = (index + 0.5) * offsets - (perX * width + perY * height) / 2;
    const voters: Edge[] = [];
    return { voters, cellOf: ({ x, y }: Edge) => (atOrigin + perX * x + perY * y) | 0 };
  });
  const wrappedAround = [...angles.slice(-ANGLE_TOLERANCE), ...angles, ...angles];

  function cast(edge: Edge, sign: 1 | -1) {
    const weight = sign * Math.round(VOTES_PER_EDGE * score(edge));
    const own = Math.round((Math.atan2(edge.dy, edge.dx) / Math.PI + 1) * ANGLES) % ANGLES;
    wrappedAround.slice(own, own + 2 * ANGLE_TOLERANCE + 1).forEach(({ cellOf, voters }) => {
      const cell = cellOf(edge);
      votes[cell] = (votes[cell] ?? 0) + weight;
      if (sign > 0) voters.push(edge);
    });
  }
  for (const edge of edges) cast(edge, 1);

  // Cells are filed under their count. One that has lost votes since is filed again when reached.
  const cellsByCount: number[][] = [];
  const file = (count: number, cell: number) => {
    if (count >= FEWEST_VOTES) (cellsByCount[count] ??= []).push(cell);
  };
  votes.forEach(file);

  const stillVoting = new Set(edges);

  /** Takes these edges' votes back, and returns those that were still voting. */
  function withdraw(some: Edge[]): Edge[] {
    const withdrawn = some.filter((edge) => stillVoting.delete(edge));
    for (const edge of withdrawn) cast(edge, -1);
    return withdrawn;
  }

  function votersFor(cell: number): Edge[] {
    const angle = angles[Math.floor(cell / offsets)];
    return angle?.voters.filter((edge) => angle.cellOf(edge) === cell) ?? [];
  }

  /** Withdraws and returns the edges of the line with the most votes. */
  function takePeak(): Edge[] | undefined {
    while (cellsByCount.length > 0) {
      const most = cellsByCount.length - 1;
      const cell = cellsByCount[most]?.pop();
      if (cell === undefined) cellsByCount.pop();
      else if (votes[cell] === most) return withdraw(votersFor(cell));
      else file(votes[cell] ?? 0, cell);
    }
    return undefined;
  }

  return { withdraw, takePeak };
}
