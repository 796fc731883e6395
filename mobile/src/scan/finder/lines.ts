import type { Size } from '@/domain/image';
import { mapEdges, type Trace } from './edge-map';
import { scoreEdge, type Score } from './edge-score';
import type { Edge } from './edges';
import { slant, type Line } from './geometry';
import { countLineVotes } from './hough';
import type { Surfaces } from './surfaces';

const MOST_LINES = 28;
const MOST_TRIES = 120;
/** So that the stripes of a bedsheet leave room for lines in other directions. */
const MOST_PARALLEL = 10;
const PARALLEL_SLANT = 0.15;
const FEWEST_EDGES = 4;

/** The photo's clearest straight lines. */
export function findLines(edges: Edge[], surfaces: Surfaces, size: Size): Trace[] {
  const { carriesOn, trace } = mapEdges(edges, size);
  const score = cachedScore(surfaces);
  const votes = countLineVotes(edges.filter(carriesOn), score, size);

  const traces: Trace[] = [];
  for (let tries = 0; tries < MOST_TRIES && traces.length < MOST_LINES; tries++) {
    const voters = votes.takePeak();
    if (!voters) break;
    const rough = bestFit(voters, score);
    if (!rough || isCrowded(rough, traces)) continue;
    const found = trace(bestFit(edgesOf(trace(rough)), score) ?? rough);
    // An edge votes no more once it has its line, or one strong line would be found many times.
    votes.withdraw(edgesOf(found));
    traces.push(found);
  }
  return traces;
}

/** Most edges are never asked about, and the rest are asked about often. */
function cachedScore(surfaces: Surfaces) {
  const known = new Map<Edge, Score>();
  return (edge: Edge) => {
    const score = known.get(edge) ?? scoreEdge(edge, surfaces);
    known.set(edge, score);
    return Math.max(score.pageOnLeft, score.pageOnRight);
  };
}

function edgesOf({ samples }: Trace): Edge[] {
  return samples.filter((edge) => edge !== undefined);
}

function isCrowded(line: Line, traces: Trace[]): boolean {
  return traces.filter((other) => slant(other.line, line) < PARALLEL_SLANT).length >= MOST_PARALLEL;
}

/** The line of least squares, in which clear edges count for more. */
function bestFit(edges: Edge[], score: (edge: Edge) => number): Line | undefined {
  if (edges.length < FEWEST_EDGES) return undefined;
  let [total, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (const edge of edges) {
    const { x, y } = edge;
    const weight = score(edge) ** 2;
    total += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXX += weight * x * x;
    sumXY += weight * x * y;
    sumYY += weight * y * y;
  }
  const [x, y] = [sumX / total, sumY / total];
  const angle = Math.atan2(2 * (sumXY - sumX * y), sumXX - sumX * x - (sumYY - sumY * y)) / 2;
  return { x, y, dx: Math.cos(angle), dy: Math.sin(angle) };
}
