import type { SkiaApi } from '@/device/imaging/skia-api';
import type { Point } from '@/domain/adjustment';
import type { Jpeg } from '@/domain/image';
import { seededRandom } from '../seeded-random';
import { paintJpeg } from './brush';
import { BACKGROUNDS } from './backgrounds';
import { PAPERS } from './papers';
import { choosePose } from './pose';
import * as props from './props';

const HAZARDS = ['clutter', 'a shadow', 'glare', 'a thumb', 'a clipboard', 'no room'] as const;

export interface Setting {
  paper: keyof typeof PAPERS;
  background: keyof typeof BACKGROUNDS;
  hazards: (typeof HAZARDS)[number][];
}

export interface Scene {
  photo: Jpeg;
  /** As fractions of the photo. They lie outside it where the page runs off the frame. */
  corners: readonly Point[];
}

export function chooseSetting(seed: number): Setting {
  const random = seededRandom(-seed);
  return {
    paper: random.pick(Object.keys(PAPERS) as Setting['paper'][]),
    background: random.pick(Object.keys(BACKGROUNDS) as Setting['background'][]),
    hazards: HAZARDS.filter(() => random.fraction() < 0.22),
  };
}

/** A made-up photo of a paper lying about the house. */
export function drawScene(skia: SkiaApi, setting: Setting, seed: number, longestEdge = 800): Scene {
  const random = seededRandom(seed);
  const has = (hazard: (typeof HAZARDS)[number]) => setting.hazards.includes(hazard);
  const paper = PAPERS[setting.paper];
  const frame =
    paper.width > paper.height ? { width: 1000, height: 750 } : { width: 750, height: 1000 };
  const pose = choosePose(random, paper, frame, has('no room'));
  const zoom = longestEdge / 1000;
  const size = { width: Math.round(frame.width * zoom), height: Math.round(frame.height * zoom) };

  const photo = paintJpeg(skia, size, (brush) =>
    brush.zoomed(zoom, () => {
      const grain = random.pick([0, Math.PI / 2]) + random.between(-0.3, 0.3);
      brush.placed(frame.width / 2, frame.height / 2, grain, () =>
        BACKGROUNDS[setting.background](brush, random),
      );
      if (has('clutter')) props.drawClutter(brush, random, frame);
      brush.transformed(pose.matrix, () => {
        if (has('a clipboard')) props.drawClipboard(brush, random, paper);
        props.drawLift(brush, random, paper);
        paper.draw(brush, random);
        if (has('a thumb')) props.drawThumb(brush, random, paper);
      });
      if (has('glare')) props.drawGlare(brush, random, frame);
      if (has('a shadow')) props.drawShadow(brush, random, frame);
      props.drawLamplight(brush, random, frame);
    }),
  );
  const corners = pose.corners.map(({ x, y }) => ({ x: x / frame.width, y: y / frame.height }));
  return { photo, corners };
}
