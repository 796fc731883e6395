import type { Picture } from '@/services/imaging';

/** The text of a picture, line by line from the top. */
export function linesOf({ shapes }: Picture): string[][] {
  const texts = shapes.filter((shape) => shape.kind === 'text');
  const tops = [...new Set(texts.map(({ y }) => y))];
  return tops.map((top) => texts.filter(({ y }) => y === top).map(({ text }) => text));
}
