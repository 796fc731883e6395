import type { Size } from '@/domain/image';
import type { SeededRandom } from '../seeded-random';
import { grey, hsl, type Brush } from './brush';
import { anyColour } from './backgrounds';

/** Pens, phones and books around the middle of the frame. */
export function drawClutter(brush: Brush, random: SeededRandom, { width, height }: Size) {
  for (let count = random.integer(2, 6); count > 0; count--) {
    const bearing = random.between(0, 2 * Math.PI);
    const x = width * (0.5 + 0.48 * Math.cos(bearing));
    const y = height * (0.5 + 0.48 * Math.sin(bearing));
    const breadth = random.pick([16, 16, 130, 220]);
    const colour = random.pick([anyColour(random), grey(random.between(0.05, 0.9))]);
    brush.placed(x, y, random.between(0, Math.PI), () =>
      brush.box([-150, -breadth / 2, 300, breadth], colour, { radius: 8 }),
    );
  }
}

export function drawClipboard(brush: Brush, random: SeededRandom, { width, height }: Size) {
  const rim = width * random.between(0.04, 0.1);
  const board = hsl(random.pick([25, 220, 350]), 0.6, random.between(0.15, 0.4));
  brush.box([-rim, -2 * rim, width + 2 * rim, height + 3 * rim], board, { radius: rim / 2 });
}

export function drawThumb(brush: Brush, random: SeededRandom, { width, height }: Size) {
  const skin = hsl(22, 0.42, random.between(0.3, 0.7));
  const onLeft = random.pick([true, false]);
  const angle = (onLeft ? 0 : Math.PI) + random.between(-0.6, 0.6);
  brush.placed(onLeft ? 0 : width, height * random.between(0.3, 0.95), angle, () => {
    brush.oval([-110, -25, 95, 75], skin);
    brush.box([-40, -8, random.between(50, 62), 17], skin, { radius: 8 });
  });
}

/** The thin shadow where the paper stands off what it lies on. */
export function drawLift(brush: Brush, random: SeededRandom, { width, height }: Size) {
  const lift = width * random.between(0.002, 0.008);
  const [x, y] = [random.between(-lift, lift), random.between(-lift, lift)];
  brush.box([x, y, width, height], grey(0, random.between(0.15, 0.45)), { blur: lift });
}

/** The shadow of the phone and the arm that holds it. */
export function drawShadow(brush: Brush, random: SeededRandom, { width, height }: Size) {
  const shade = grey(0.03, random.between(0.2, 0.5));
  const [x, y] = [width * random.between(0.2, 0.8), height * random.between(0.4, 0.8)];
  brush.placed(x, y, random.between(-1, 1), () =>
    brush.box([-200, 0, random.between(300, 900), 900], shade, {
      radius: 60,
      blur: random.between(3, 25),
    }),
  );
}

export function drawGlare(brush: Brush, random: SeededRandom, { width, height }: Size) {
  const [x, y] = [width * random.between(0.1, 0.9), height * random.between(0.1, 0.9)];
  brush.glow(x, y, random.between(150, 400), grey(1, random.between(0.6, 1)));
}

export function drawLamplight(brush: Brush, random: SeededRandom, { width, height }: Size) {
  const dimSide = grey(0, random.between(0.05, 0.45));
  brush.glow(width * random.pick([0, 1]), height * random.fraction(), 1100, dimSide);
  brush.fill(hsl(random.pick([35, 35, 220]), 0.7, 0.25, random.between(0, 0.25)));
}
