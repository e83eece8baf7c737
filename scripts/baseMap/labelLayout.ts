import { createCanvas } from '@napi-rs/canvas';

import { getWorldSize } from '@/utils/mercator';

import { applyLabelStyle, isSettlement, type Label } from './labelStyles';
import { createProjection, projectPosition, type Point } from './projection';

/** A rectangle, given by its centre. */
interface Box extends Point {
  width: number;
  height: number;
}

export interface PositionedLabel {
  label: Label;
  anchor: Point;
  textBox: Box;
}

const LABEL_GAP = 2;
const DOT_SIZE = 4;
const DOT_TO_TEXT_DISTANCE = 5;
const MIN_CITY_DISTANCE = 34;
// prettier-ignore
const AREA_LABEL_OFFSETS = [
  [0, 0], [0, 6], [0, -6], [8, 0], [-8, 0], [0, 13], [0, -13], [16, 0], [-16, 0], [0, 20], [0, -20],
] as const;

const measuringContext = createCanvas(1, 1).getContext('2d');

function overlapsAny(box: Box, obstacles: Box[], gap = LABEL_GAP): boolean {
  return obstacles.some(
    (obstacle) =>
      Math.abs(box.x - obstacle.x) < (box.width + obstacle.width) / 2 + 2 * gap &&
      Math.abs(box.y - obstacle.y) < (box.height + obstacle.height) / 2 + gap,
  );
}

function createDotBox(anchor: Point): Box {
  return { ...anchor, width: DOT_SIZE, height: DOT_SIZE };
}

/** Lists the boxes that the text of `label` may take, best first. */
function listTextBoxes(label: Label, anchor: Point, zoom: number): Box[] {
  const { lineHeight } = applyLabelStyle(measuringContext, label.kind, zoom);
  const lines = label.text.split('\n');
  const width = Math.max(...lines.map((line) => measuringContext.measureText(line).width));
  const height = lines.length * lineHeight;

  const distanceX = width / 2 + DOT_TO_TEXT_DISTANCE;
  const distanceY = (height + DOT_TO_TEXT_DISTANCE) / 2;
  // prettier-ignore
  const dotOffsets = [[distanceX, 0], [-distanceX, 0], [0, -distanceY], [0, distanceY]] as const;

  return (isSettlement(label) ? dotOffsets : AREA_LABEL_OFFSETS)
    .map(([offsetX, offsetY]) => ({ x: anchor.x + offsetX, y: anchor.y + offsetY, width, height }))
    .filter(({ x }) => x > width / 2 && x < getWorldSize(zoom) - width / 2);
}

function isAllowedCenter(label: Label, anchor: Point, { x, y }: Point, zoom: number): boolean {
  if (!label.canMoveTo || (x === anchor.x && y === anchor.y)) return true;
  const position = createProjection(zoom).invert?.([x, y]);
  return position ? label.canMoveTo(position) : false;
}

/**
 * Positions `labels`, which are in order of priority, and omits those that would collide.
 * One layout covers the whole world at `zoom`, so that text continues across tile edges.
 */
export function layOutLabels(labels: Label[], zoom: number): PositionedLabel[] {
  const visibleLabels = labels.filter(({ minZoom }) => minZoom <= zoom);
  // Text avoids the dots of capitals and of the previous zoom's cities where it has a choice.
  const reservedDots = visibleLabels
    .filter(({ kind, minZoom }) => kind === 'capital' || (kind === 'city' && minZoom < zoom))
    .map(({ position }) => createDotBox(projectPosition(position, zoom)));
  const positionedLabels: PositionedLabel[] = [];
  const obstacles: Box[] = [];
  const dots: Point[] = [];

  for (const label of visibleLabels) {
    const anchor = projectPosition(label.position, zoom);
    const isNearby = ({ x, y }: Point) =>
      Math.hypot(x - anchor.x, y - anchor.y) < MIN_CITY_DISTANCE;
    if (label.kind === 'city' && dots.some(isNearby)) continue;
    if (isSettlement(label) && overlapsAny(createDotBox(anchor), obstacles, 0)) continue;

    const candidates = listTextBoxes(label, anchor, zoom);
    const isAvailable = (box: Box) =>
      !overlapsAny(box, obstacles) && isAllowedCenter(label, anchor, box, zoom);
    const otherDots = reservedDots.filter(({ x, y }) => x !== anchor.x || y !== anchor.y);
    const textBox =
      candidates.find((box) => !overlapsAny(box, otherDots, 1) && isAvailable(box)) ??
      candidates.find(isAvailable);
    if (!textBox) continue;

    positionedLabels.push({ label, anchor, textBox });
    obstacles.push(textBox);
    if (isSettlement(label)) {
      obstacles.push(createDotBox(anchor));
      dots.push(anchor);
    }
  }
  return positionedLabels;
}
