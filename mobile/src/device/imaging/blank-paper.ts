import type { Bitmap } from '@/services/imaging';

type Colour = [red: number, green: number, blue: number];

/** Anything darker than this share of the paper's brightness is print, and not a shadow. */
const DEEPEST_SHADOW = 0.3;
/** Out of 255. A page darker than this, such as a screenshot in dark mode, is not brightened. */
const DARKEST_PAPER = 50;
/** How far a shadow can change white paper's tint. Coloured paper varies more. */
const SHADOW_TINT = 0.16;
/** A picture is at most this bright, as a share of the paper all around it. */
const PALEST_PICTURE = 0.85;
/** A band is at most this bright, as a share of the white letters on it. Dense text is paler. */
const PALEST_BAND = 0.45;
/** The paper's colour is judged from one pixel in this many. */
const SAMPLE_SPACING = 23;

/** For each pixel of the two small copies: 1 on paper, and 0 on a picture or a band. */
export function findBarePaper(withoutDarkPrint: Bitmap, withoutAnyPrint: Bitmap): Uint8Array {
  const { pixels, width, height } = withoutDarkPrint;
  const levels = new Uint8Array(width * height);
  for (let index = 0; index < levels.length; index++) levels[index] = brightnessAt(pixels, index);
  const surroundings = fillHoles(levels, width);
  const [red, green, blue] = paperColour(pixels, levels);
  const paperLevel = Math.max(1, red, green, blue);
  const darkest = Math.max(DARKEST_PAPER, paperLevel * DEEPEST_SHADOW);
  const mostTint = SHADOW_TINT + (1 - Math.min(red, green, blue) / paperLevel) / 2;

  const { abs, max } = Math;
  const isBare = new Uint8Array(levels.length).fill(1);
  for (let index = 0; index < levels.length; index++) {
    const level = levels[index] ?? 0;
    const shade = level / paperLevel;
    const tint = max(
      abs((pixels[index * 4] ?? 0) - red * shade),
      abs((pixels[index * 4 + 1] ?? 0) - green * shade),
      abs((pixels[index * 4 + 2] ?? 0) - blue * shade),
    );
    const isInHole = level < (surroundings[index] ?? 0) * PALEST_PICTURE;
    const isOnBand =
      whitenessAt(withoutAnyPrint.pixels, index) < whitenessAt(pixels, index) * PALEST_BAND;
    if (level >= darkest && tint <= mostTint * level && !isInHole && !isOnBand) continue;
    isBare[index] = 0;
    // The pixels at a picture's edge are part paper and part picture.
    for (const next of neighboursOf(index, width, levels.length)) isBare[next] = 0;
  }
  return isBare;
}

/**
 * How a white sheet would look in the page's light. Under a picture, that comes from the paper around.
 * A tint up to `lampTint` (0 to 1) is put down to the lamp, and any more to coloured paper.
 */
export function blankPaper(page: Bitmap, isBare: Uint8Array, lampTint: number): Bitmap {
  const { pixels, width } = page;
  const blank = new Uint8Array(pixels.length).fill(255);
  for (let index = 0; index < isBare.length; index++) {
    if (!isBare[index]) continue;
    const weakest = brightnessAt(pixels, index) * (1 - lampTint);
    for (let at = index * 4; at < index * 4 + 3; at++) {
      const channel = pixels[at] ?? 0;
      blank[at] = channel > weakest ? channel : weakest;
    }
  }
  fillGaps(new Uint32Array(blank.buffer), isBare, width);
  return { ...page, pixels: blank };
}

function brightnessAt(pixels: Uint8Array, index: number): number {
  const at = index * 4;
  return Math.max(pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0);
}

function whitenessAt(pixels: Uint8Array, index: number): number {
  const at = index * 4;
  return Math.min(pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0);
}

/** The median of all but the darkest quarter, which neither a shadow nor a bright heading shifts. */
function paperColour(pixels: Uint8Array, levels: Uint8Array): Colour {
  const count = Math.ceil(levels.length / SAMPLE_SPACING);
  const lit = Array.from({ length: count }, (_, sample) => sample * SAMPLE_SPACING)
    .sort((a, b) => (levels[a] ?? 0) - (levels[b] ?? 0))
    .slice(count >> 2);
  const median = (channel: number) =>
    Uint8Array.from(lit, (index) => pixels[index * 4 + channel] ?? 0).sort()[lit.length >> 1] ?? 0;
  return [median(0), median(1), median(2)];
}

/**
 * Raises each dark area to the level of what encloses it. A shadow comes in from the page's border,
 * so nothing encloses it, and that tells it from a grey portrait.
 */
function fillHoles(levels: Uint8Array, width: number): Uint8Array {
  const filled = new Uint8Array(levels.length).fill(255);
  for (const step of [1, -1, 1, -1]) {
    const first = step > 0 ? 0 : levels.length - 1;
    for (let index = first; index >= 0 && index < levels.length; index += step) {
      const startsRow = (index - first) % width === 0;
      const beside = startsRow ? 0 : (filled[index - step] ?? 0);
      const inLastRow = filled[index - step * width] ?? 0;
      const wayOut = beside < inLastRow ? beside : inLastRow;
      const level = levels[index] ?? 0;
      if (wayOut < (filled[index] ?? 0)) filled[index] = wayOut > level ? wayOut : level;
    }
  }
  return filled;
}

/** Gives each pixel outside the mask the colour of the nearest one in it. */
function fillGaps(colours: Uint32Array, mask: Uint8Array, width: number) {
  const isKnown = mask.slice();
  const queue: number[] = [];
  for (let gap = mask.indexOf(0); gap >= 0; gap = mask.indexOf(0, gap + 1)) {
    for (const next of neighboursOf(gap, width, mask.length)) if (mask[next]) queue.push(next);
  }
  // The loop also visits the pixels that join the queue on the way.
  for (const index of queue) {
    for (const next of neighboursOf(index, width, mask.length)) {
      if (isKnown[next]) continue;
      isKnown[next] = 1;
      colours[next] = colours[index] ?? 0;
      queue.push(next);
    }
  }
}

function neighboursOf(index: number, width: number, count: number): number[] {
  const found: number[] = [];
  if (index % width > 0) found.push(index - 1);
  if (index % width < width - 1) found.push(index + 1);
  if (index >= width) found.push(index - width);
  if (index + width < count) found.push(index + width);
  return found;
}
