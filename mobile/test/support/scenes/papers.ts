import type { Size } from '@/domain/image';
import type { SeededRandom } from '../seeded-random';
import { grey, hsl, type Brush } from './brush';
import { anyColour } from './backgrounds';

/** Sized in millimetres. */
export interface Paper extends Size {
  draw(brush: Brush, random: SeededRandom): void;
}

const WORDS = 'Total amount due on 14/03 meter units GST 18% paid Rs 1,240.50 account of the bill';
const EIGHT_POINT = 2.8;

const white = (random: SeededRandom) =>
  hsl(random.pick([45, 220]), random.between(0, 0.3), random.between(0.9, 0.97));

/** Fills the area with lines of text. */
export function print(
  brush: Brush,
  random: SeededRandom,
  [x, top, width, height]: [number, number, number, number],
  size: number,
) {
  const ink = grey(random.between(0.05, 0.3));
  const letters = width / (size * 0.56);
  for (let y = top + size; y < top + height; y += size * random.pick([1.4, 1.4, 1.4, 2.8])) {
    const line = Array.from({ length: 40 }, () => random.pick(WORDS.split(' '))).join(' ');
    brush.text(line.slice(0, letters * random.pick([1, 1, 0.9, 0.5])), x, y, size, ink);
  }
}

export const PAPERS = {
  letter: {
    width: 210,
    height: 297,
    draw(brush, random) {
      brush.box([0, 0, 210, 297], white(random));
      print(brush, random, [20, 15, 120, 12], 8);
      print(brush, random, [20, 40, 175, random.between(120, 240)], EIGHT_POINT);
      const foldedThird = grey(0, random.pick([0, 0.04, 0.1]));
      brush.box([0, 99, 210, 99], foldedThird);
    },
  },
  bill: {
    width: 210,
    height: 297,
    draw(brush, random) {
      brush.box([0, 0, 210, 297], white(random));
      const inset = random.pick([0, 8, 8]);
      brush.box([inset, inset, 210 - 2 * inset, random.between(20, 40)], anyColour(random));
      brush.text('Electricity bill', 16, 22, 10, grey(1));
      for (let y = 60; y <= 280; y += 22) brush.box([10, y, 190, 0.6], grey(0.1));
      for (const x of [10, 140, 200]) brush.box([x, 60, 0.6, 220], grey(0.1));
      brush.box([10, 236, 190, 44], anyColour(random, 0.3));
      print(brush, random, [14, 62, 120, 215], 3.2);
      print(brush, random, [145, 62, 50, 215], 3.2);
    },
  },
  receipt: {
    width: 80,
    height: 220,
    draw(brush, random) {
      const paper = white(random);
      const curl = random.between(0, 2);
      brush.box([0, 0, 80, 220], paper);
      brush.oval([random.pick([0, 80]) - curl, 0, 2 * curl, 220], paper);
      print(brush, random, [5, 10, 70, 140], 3.6);
      for (const y of [40, 155, 175]) brush.box([4, y, 72, 0.6], grey(0.2));
      brush.text('Total 1,240.50', 6, 169, 9, grey(0.1));
      for (let x = 15; x < 65; x += 1.5) brush.box([x, 190, random.between(0.4, 1.3), 14], grey(0));
    },
  },
  card: {
    width: 86,
    height: 54,
    draw(brush, random) {
      const plastic = hsl(random.between(0, 360), 0.5, random.between(0.68, 0.95));
      brush.box([0, 0, 86, 54], plastic, { radius: 3 });
      brush.box([0, random.pick([0, 4]), 86, 10], anyColour(random), { radius: 2 });
      brush.box([5, 18, 21, 27], anyColour(random));
      brush.oval([9, 21, 13, 17], hsl(25, 0.4, 0.45));
      print(brush, random, [30, 17, 52, 33], 3);
    },
  },
  ticket: {
    width: 70,
    height: 130,
    draw(brush, random) {
      brush.box([0, 0, 70, 130], hsl(random.between(0, 360), 0.6, random.between(0.55, 0.85)));
      print(brush, random, [6, 8, 60, 40], 10);
      print(brush, random, [6, 60, 60, 62], 4);
      brush.box([0, 95, 70, 0.4], grey(0, 0.4));
    },
  },
  passbook: {
    width: 260,
    height: 180,
    draw(brush, random) {
      brush.box([0, 0, 260, 180], white(random));
      for (const width of [1, 3, 6, 10, 130]) brush.box([130, 0, width, 180], grey(0, 0.07));
      for (const x of [12, 144]) print(brush, random, [x, 14, 106, 152], 3.5);
    },
  },
} satisfies Record<string, Paper>;
