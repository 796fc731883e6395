import type { Size } from '@/domain/image';
import { SCAN_SPACING, type Edge } from './edges';
import { pointOn, slant, type Line } from './geometry';

/** A line across the photo, with the edges that lie on it. */
export interface Trace {
  /** Starts at the first sample. */
  line: Line;
  /** The distance from one sample to the next. */
  spacing: number;
  /** A sample for each scanned row or column that the line crosses: its edge there, if any. */
  samples: (Edge | undefined)[];
}

/** Paper is seldom quite straight, so an edge may lie this many pixels off its line. */
const MOST_STRAY = 2;
/** The sine of the angle by which an edge may differ from its line. */
const MOST_SLANT = 0.3;

/** Looks edges up by where they are. */
export function mapEdges(edges: Edge[], { width, height }: Size) {
  const atPixel = new Array<Edge | undefined>(width * height).fill(undefined);
  const pixelOf = (x: number, y: number) => (y | 0) * width + (x | 0);
  for (const edge of edges) atPixel[pixelOf(edge.x, edge.y)] = edge;

  function nearest(line: Line, pixel: number, stride: number, reach: number) {
    for (let stray = 0; stray <= reach * stride; stray += stride) {
      const before = atPixel[pixel - stray];
      if (before && slant(before, line) < MOST_SLANT) return before;
      const after = atPixel[pixel + stray];
      if (after && slant(after, line) < MOST_SLANT) return after;
    }
    return undefined;
  }

  /** Whether the edge carries on to the scans before and after its own, as few in print do. */
  function carriesOn(edge: Edge): boolean {
    const { x, y, dx, dy, isOnRow } = edge;
    const step = SCAN_SPACING / (isOnRow ? dy : dx);
    const stride = isOnRow ? 1 : width;
    return (
      nearest(edge, pixelOf(x + dx * step, y + dy * step), stride, 1) !== undefined &&
      nearest(edge, pixelOf(x - dx * step, y - dy * step), stride, 1) !== undefined
    );
  }

  function trace(line: Line): Trace {
    // The walk goes forward on the axis that the line mostly follows, and looks aside on the other.
    const xAxis = { origin: line.x, rate: line.dx, length: width, stride: 1 };
    const yAxis = { origin: line.y, rate: line.dy, length: height, stride: width };
    const [forward, aside] =
      Math.abs(line.dx) > Math.abs(line.dy) ? [xAxis, yAxis] : [yAxis, xAxis];

    const samples: Trace['samples'] = [];
    let firstAlong = 0;
    for (let step = 1; step < forward.length - 1; step += SCAN_SPACING) {
      const along = (step + 0.5 - forward.origin) / forward.rate;
      const place = Math.floor(aside.origin + aside.rate * along);
      if (place < 0 || place >= aside.length) continue;
      if (samples.length === 0) firstAlong = along;
      const pixel = step * forward.stride + place * aside.stride;
      samples.push(nearest(line, pixel, aside.stride, MOST_STRAY));
    }
    const sign = Math.sign(forward.rate);
    return {
      line: { ...pointOn(line, firstAlong), dx: line.dx * sign, dy: line.dy * sign },
      spacing: SCAN_SPACING / Math.abs(forward.rate),
      // An edge with no neighbour on the line is there by chance.
      samples: samples.map((edge, index) =>
        (samples[index - 1] ?? samples[index + 1]) ? edge : undefined,
      ),
    };
  }

  return { carriesOn, trace };
}
