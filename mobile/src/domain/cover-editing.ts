import type { Point } from './adjustment';
import { boxBetween, clamp, farCorner, partsOutOfView, visiblePart } from './covers';
import type { Area } from './document';

/** A page's covers while they are being drawn. Those cropped out of view stay among them, untouched. */
export interface CoverEdit {
  covers: Area[];
  selected: number | null;
  /** Where a finger came down, and where it has got to. */
  dragFrom?: Point;
  dragTo?: Point;
}

/** A swipe straight along a line of print still makes a box that can be seen and picked up. */
const THINNEST = 0.02;
const NEW_BOX: Area = { x: 0.3, y: 0.44, width: 0.4, height: 0.12 };

export function addBox({ covers }: CoverEdit, box = NEW_BOX): CoverEdit {
  return { covers: [...covers, box], selected: covers.length };
}

export function removeSelected({ covers, selected }: CoverEdit): CoverEdit {
  return { covers: covers.filter((_, index) => index !== selected), selected: null };
}

export function selectAt({ covers }: CoverEdit, { x, y }: Point): CoverEdit {
  const index = covers.findLastIndex(
    (box) => x >= box.x && y >= box.y && x <= farCorner(box).x && y <= farCorner(box).y,
  );
  return { covers, selected: index < 0 ? null : index };
}

/** Only what the user can see of the box changes. What a crop has cut off stays covered. */
function changeSelected({ covers, selected }: CoverEdit, change: (box: Area) => Area): CoverEdit {
  const box = covers.find((_, index) => index === selected);
  const inView = box && visiblePart(box);
  if (!box || !inView) return { covers, selected };
  const changed = covers.map((each, index) => (index === selected ? change(inView) : each));
  return { covers: [...changed, ...partsOutOfView(box)], selected };
}

/** A drag that starts on a box moves it. Any other draws a new one. */
export function endDrag({ dragFrom: from, dragTo: to, ...edit }: CoverEdit): CoverEdit {
  if (!from || !to) return edit;
  const touched = selectAt(edit, from);
  if (touched.selected !== null) {
    return changeSelected(touched, (box) => moveBox(box, { x: to.x - from.x, y: to.y - from.y }));
  }
  const drawn = boxBetween(from, to);
  const [width, height] = [Math.max(THINNEST, drawn.width), Math.max(THINNEST, drawn.height)];
  const toCentre = { x: (drawn.width - width) / 2, y: (drawn.height - height) / 2 };
  return addBox(edit, moveBox({ ...drawn, width, height }, toCentre));
}

/** Keeps its size, and stops at the edges of the page. */
function moveBox(box: Area, by: Point): Area {
  return { ...box, x: clamp(box.x + by.x, 1 - box.width), y: clamp(box.y + by.y, 1 - box.height) };
}

export type BoxCorner = 'topLeft' | 'bottomRight';

export function resizeSelected(edit: CoverEdit, corner: BoxCorner, by: Point): CoverEdit {
  return changeSelected(edit, (box) => {
    const far = farCorner(box);
    if (corner === 'topLeft') {
      const x = Math.min(box.x + by.x, far.x - THINNEST);
      return boxBetween({ x, y: Math.min(box.y + by.y, far.y - THINNEST) }, far);
    }
    const x = Math.max(far.x + by.x, box.x + THINNEST);
    return boxBetween(box, { x, y: Math.max(far.y + by.y, box.y + THINNEST) });
  });
}
