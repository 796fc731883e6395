import type { SeededRandom } from '../seeded-random';
import { grey, hsl, type Brush } from './brush';

/** A scene's longer side is 1000 units, and a background reaches this far from its middle. */
const REACH = 700;

type Background = (brush: Brush, random: SeededRandom) => void;

const anywhere = (random: SeededRandom) => random.between(-REACH, REACH);

export const anyColour = (random: SeededRandom, alpha = 1) =>
  hsl(random.between(0, 360), random.between(0.2, 0.8), random.between(0.2, 0.75), alpha);

function stripes(brush: Brush, spacing: number, width: number, colour: Float32Array) {
  for (let y = -REACH; y < REACH; y += spacing) brush.box([-REACH, y, 2 * REACH, width], colour);
}

function grid(brush: Brush, spacing: number, width: number, colour: Float32Array) {
  stripes(brush, spacing, width, colour);
  brush.placed(0, 0, Math.PI / 2, () => stripes(brush, spacing, width, colour));
}

const wood: Background = (brush, random) => {
  const hue = random.between(18, 40);
  brush.fill(hsl(hue, random.between(0.3, 0.6), random.between(0.2, 0.75)));
  for (let count = 0; count < 500; count++) {
    brush.oval(
      [anywhere(random) - 200, anywhere(random), random.between(150, 800), random.between(2, 12)],
      hsl(hue, 0.5, random.between(0.1, 0.6), random.between(0.05, 0.2)),
    );
  }
};

export const BACKGROUNDS = {
  wood,
  planks(brush, random) {
    wood(brush, random);
    const spacing = random.between(120, 300);
    stripes(brush, 2 * spacing, spacing, grey(0, random.between(0, 0.2)));
    stripes(brush, spacing, random.between(3, 8), grey(0.05, 0.7));
  },
  'a pale desk'(brush, random) {
    brush.fill(hsl(random.between(0, 360), random.between(0, 0.15), random.between(0.76, 0.88)));
  },
  'the edge of a table'(brush, random) {
    brush.fill(hsl(random.between(0, 360), random.between(0, 0.3), random.between(0.08, 0.5)));
    brush.box([-REACH, random.between(330, 450), 2 * REACH, REACH], grey(random.between(0.1, 0.9)));
  },
  'a striped sheet'(brush, random) {
    brush.fill(anyColour(random));
    const spacing = random.between(30, 160);
    stripes(brush, spacing, spacing * random.between(0.2, 0.5), grey(0.9, random.between(0.3, 1)));
  },
  'a checked cloth'(brush, random) {
    brush.fill(hsl(random.between(0, 360), 0.3, random.between(0.55, 0.88)));
    const spacing = random.between(40, 150);
    grid(brush, spacing, spacing / 2, anyColour(random, 0.5));
  },
  'a flowered bedsheet'(brush, random) {
    brush.fill(hsl(random.between(0, 360), 0.45, random.between(0.3, 0.88)));
    const dyes = [anyColour(random), anyColour(random), grey(0.9)];
    const petal = random.between(20, 90);
    for (let count = 0; count < 25_000 / petal; count++) {
      brush.placed(anywhere(random), anywhere(random), random.between(0, 2 * Math.PI), () =>
        brush.oval([0, 0, petal, petal * random.between(0.2, 0.9)], random.pick(dyes)),
      );
    }
  },
  'stone tiles'(brush, random) {
    brush.fill(hsl(random.between(20, 60), 0.15, random.between(0.35, 0.8)));
    for (let count = 0; count < 2500; count++) {
      const fleck = random.between(3, 12);
      brush.oval([anywhere(random), anywhere(random), fleck, fleck], grey(random.fraction(), 0.35));
    }
    grid(brush, random.between(300, 600), 6, grey(random.between(0.1, 0.6)));
  },
} satisfies Record<string, Background>;
