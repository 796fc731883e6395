import type { Bitmap } from '@/services/imaging';

type Colour = [red: number, green: number, blue: number];

/** Anything darker than this share of the paper's brightness is print, and not a shadow. */
const DEEPEST_SHADOW = 0.35;
/** Out of 255. A page darker than this, such as a screenshot in dark mode, is not brightened. */
const DARKEST_PAPER = 50;
/** How far a shadow can change white paper's tint. Coloured paper varies more. */
const SHADOW_TINT = 0.16;

const brightness = (colour: Colour) => Math.max(1, ...colour);
const saturation = (colour: Colour) => 1 - Math.min(...colour) / brightness(colour);

/**
 * How a white sheet would look in the page's light, from a copy that has lost its small print.
 * Under a portrait or a band of colour the light is taken from the nearest bare paper.
 * A tint up to `lampTint` (0 to 1) is put down to the lamp, and any more to coloured paper.
 */
export function blankPaper({ width, height, pixels }: Bitmap, lampTint: number): Bitmap {
  const colours = Array.from({ length: width * height }, (_, index): Colour => {
    const at = index * 4;
    return [pixels[at] ?? 0, pixels[at + 1] ?? 0, pixels[at + 2] ?? 0];
  });
  const paper = wellLitColour(colours);
  const barePaper = new Map<number, Colour>();
  colours.forEach((colour, index) => {
    if (isShadeOf(paper, colour)) barePaper.set(index, colour);
  });

  const blank = new Uint8Array(pixels.length).fill(255);
  for (const [index, colour] of spreadIntoGaps(barePaper, width, height)) {
    const weakest = brightness(colour) * (1 - lampTint);
    const light = colour.map((channel) => Math.max(channel, weakest));
    blank.set(light, index * 4);
  }
  return { width, height, pixels: blank };
}

/** Among the brightest, but below any glare. */
function wellLitColour(colours: Colour[]): Colour {
  const levels = Uint8Array.from(colours, brightness);
  const level = levels.slice().sort()[Math.floor(levels.length * 0.8)] ?? 0;
  return colours[levels.indexOf(level)] ?? [255, 255, 255];
}

function isShadeOf(paper: Colour, colour: Colour): boolean {
  const shade = brightness(colour) / brightness(paper);
  const tintChange = Math.max(
    Math.abs(colour[0] - paper[0] * shade),
    Math.abs(colour[1] - paper[1] * shade),
    Math.abs(colour[2] - paper[2] * shade),
  );
  return (
    brightness(colour) >= DARKEST_PAPER &&
    shade >= DEEPEST_SHADOW &&
    tintChange <= (SHADOW_TINT + saturation(paper) / 2) * brightness(colour)
  );
}

function spreadIntoGaps(known: Map<number, Colour>, width: number, height: number) {
  const filled = new Map(known);
  // A Map's loop also visits what is added on the way, so this spreads outwards ring by ring.
  for (const [index, colour] of filled) {
    const spreadTo = (neighbour: number) => {
      if (!filled.has(neighbour)) filled.set(neighbour, colour);
    };
    if (index % width > 0) spreadTo(index - 1);
    if (index % width < width - 1) spreadTo(index + 1);
    if (index >= width) spreadTo(index - width);
    if (index < width * (height - 1)) spreadTo(index + width);
  }
  return filled;
}
