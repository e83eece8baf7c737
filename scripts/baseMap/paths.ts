import { Path2D } from '@napi-rs/canvas';

import type { Point } from './projection';

export type Bounds = Record<'left' | 'top' | 'right' | 'bottom', number>;

const INSIDE_OUTCODE = 0;

/** The Cohen-Sutherland outcode: which of the nine areas in and around `bounds` holds the point. */
function computeOutcode({ x, y }: Point, { left, top, right, bottom }: Bounds): number {
  return (x < left ? 1 : 0) | (x > right ? 2 : 0) | (y < top ? 4 : 0) | (y > bottom ? 8 : 0);
}

/** Keeps the ends of each run of points in one outside area, which changes nothing in `bounds`. */
function cullPoints(line: Point[], bounds: Bounds): Point[] {
  const outcodes = line.map((point) => computeOutcode(point, bounds));
  return line.filter(
    (_, index) =>
      outcodes[index] === INSIDE_OUTCODE ||
      outcodes[index] !== outcodes[index - 1] ||
      outcodes[index] !== outcodes[index + 1],
  );
}

export function createPath(lines: Point[][]): Path2D {
  const subpaths = lines.map((line) => `M${line.map(({ x, y }) => `${x} ${y}`).join('L')}`);
  return new Path2D(subpaths.join(''));
}

export function createCulledPath(lines: Point[][], bounds: Bounds): Path2D {
  return createPath(lines.map((line) => cullPoints(line, bounds)));
}
