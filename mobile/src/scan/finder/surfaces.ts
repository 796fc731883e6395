import type { Size } from '@/domain/image';
import type { Bitmap } from '@/services/imaging';
import { colourOf, toneOf, type Tone } from './colour';
import { learnPageTones } from './palette';

/** The photo without its print: bare paper, and whatever lies around it. */
export interface Surfaces extends Size {
  /** Row by row, one for each cell of two by two pixels. */
  tones: Tone[];
  columns: number;
  /** Past the photo's border, these give the cell at the border. */
  cellAt: (x: number, y: number) => number;
  toneAt: (x: number, y: number) => Tone;
  /** From 0 to 1: how likely this tone is to belong to the page. */
  pageLikelihood: (tone: Tone) => number;
}

export function findSurfaces(photo: Bitmap): Surfaces {
  const width = photo.width >> 1;
  const height = photo.height >> 1;
  // A closing: dilation swallows thin dark marks, and erosion puts wider shapes back.
  const grown = spread(halved(photo, width, height), width, Math.max);
  const tones: Tone[] = [];
  spread(grown, width, Math.min).forEach((colour) => tones.push(toneOf(colour)));

  function cellAt(x: number, y: number): number {
    const column = x < 0 ? 0 : Math.min(x >> 1, width - 1);
    const row = y < 0 ? 0 : Math.min(y >> 1, height - 1);
    return row * width + column;
  }
  const toneAt = (x: number, y: number) => tones[cellAt(x, y)] ?? toneOf(0);
  const pageLikelihood = learnPageTones(toneAt, photo);
  return {
    width: photo.width,
    height: photo.height,
    tones,
    columns: width,
    cellAt,
    toneAt,
    pageLikelihood,
  };
}

/** Surfaces need little detail. Of two pixels on a diagonal, the brighter stands for its square. */
function halved({ pixels, width: fullWidth }: Bitmap, width: number, height: number) {
  const colours = new Int32Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const upper = (2 * y * fullWidth + 2 * x) * 4;
      const lower = upper + (fullWidth + 1) * 4;
      const at = (pixels[upper + 1] ?? 0) > (pixels[lower + 1] ?? 0) ? upper : lower;
      colours[y * width + x] = colourOf(pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0);
    }
  }
  return colours;
}

/** Gives each place the colour that `choose` picks from the three by three around it. */
function spread(colours: Int32Array, width: number, choose: typeof Math.max): Int32Array {
  const count = colours.length;
  const inRow = new Int32Array(count);
  for (let at = 0; at < count; at++) {
    const x = at % width;
    const left = colours[x > 0 ? at - 1 : at] ?? 0;
    const right = colours[x < width - 1 ? at + 1 : at] ?? 0;
    inRow[at] = choose(left, colours[at] ?? 0, right);
  }
  const chosen = new Int32Array(count);
  for (let at = 0; at < count; at++) {
    const own = inRow[at] ?? 0;
    chosen[at] = choose(inRow[at - width] ?? own, own, inRow[at + width] ?? own);
  }
  return chosen;
}
