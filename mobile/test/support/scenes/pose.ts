import type { Point } from '@/domain/adjustment';
import type { Size } from '@/domain/image';
import type { SeededRandom } from '../seeded-random';

export interface Pose {
  /** From the paper's millimetres to the scene's units. */
  matrix: number[];
  corners: Point[];
}

/** Lays a paper in the frame, turned and tilted: wholly inside it, or running off it. */
export function choosePose(random: SeededRandom, paper: Size, frame: Size, runsOff: boolean): Pose {
  const isInFrame = ({ x, y }: Point) => x > 0 && y > 0 && x < frame.width && y < frame.height;
  const fillingScale = Math.min(frame.width / paper.width, frame.height / paper.height);
  for (;;) {
    const scale = fillingScale * (runsOff ? random.between(0.85, 1.15) : random.between(0.45, 1));
    const pose = anyPose(random, paper, frame, scale);
    if (pose.corners.every(isInFrame) !== runsOff) return pose;
  }
}

function anyPose(random: SeededRandom, paper: Size, frame: Size, scale: number): Pose {
  const angle = random.between(-1, 1) * random.pick([0.04, 0.15, 0.3, 0.7]);
  const tilt = (random.pick([0.1, 0.3, 0.6]) * scale) / 1000;
  const [leanX, leanY] = [random.between(-tilt, tilt) / 2, random.between(-tilt, tilt / 3)];
  const [cos, sin] = [Math.cos(angle) * scale, Math.sin(angle) * scale];
  const middleX = frame.width * random.between(0.4, 0.6);
  const middleY = frame.height * random.between(0.4, 0.6);

  const row = (perX: number, perY: number, atMiddle: number) => {
    const atOrigin = atMiddle - (perX * paper.width + perY * paper.height) / 2;
    const at = (x: number, y: number) => perX * x + perY * y + atOrigin;
    return { values: [perX, perY, atOrigin], at };
  };
  const across = row(cos + middleX * leanX, -sin + middleX * leanY, middleX);
  const down = row(sin + middleY * leanX, cos + middleY * leanY, middleY);
  const depth = row(leanX, leanY, 1);
  const place = (x: number, y: number) => ({
    x: across.at(x, y) / depth.at(x, y),
    y: down.at(x, y) / depth.at(x, y),
  });
  const { width, height } = paper;
  return {
    matrix: [...across.values, ...down.values, ...depth.values],
    corners: [place(0, 0), place(width, 0), place(width, height), place(0, height)],
  };
}
