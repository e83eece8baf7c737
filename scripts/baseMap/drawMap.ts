import type { Path2D, SKRSContext2D } from '@napi-rs/canvas';

import type { PositionedLabel } from './labelLayout';
import { applyLabelStyle, isSettlement } from './labelStyles';
import { createCulledPath, createPath, type Bounds } from './paths';
import type { Point } from './projection';
import type { TileColors } from './tileColors';

/** Everything to draw at one zoom, projected to points. */
export interface MapScene {
  zoom: number;
  land: Point[][];
  shoreline: Point[][];
  lakes: Point[][];
  recognisedBorders: Point[][];
  disputedBorders: Point[][];
  labels: PositionedLabel[];
}

/** A square of the world, given by its top left corner, in points. */
interface Viewport extends Point {
  size: number;
}

// Wider than any label, so that one centred outside the viewport still draws its part inside.
const VIEWPORT_MARGIN = 160;
const HALO_WIDTH = 4;
const CAP_HEIGHT_RATIO = 0.73;

function drawLines(
  context: SKRSContext2D,
  { zoom, shoreline, lakes, recognisedBorders, disputedBorders }: MapScene,
  bounds: Bounds,
  colors: TileColors,
): void {
  function strokePath(path: Path2D, color: string, width: number) {
    context.strokeStyle = color;
    context.lineWidth = width;
    context.stroke(path);
  }

  const borderWidth = 0.4 + zoom / 8;
  strokePath(createCulledPath(shoreline, bounds), colors.shoreline, 0.6);
  strokePath(createCulledPath(lakes, bounds), colors.shoreline, 0.4);
  strokePath(createCulledPath(recognisedBorders, bounds), colors.border, borderWidth);

  // Culling would shift the dash pattern in each viewport.
  const disputedPath = createPath(disputedBorders);
  context.setLineDash([3 * borderWidth, 2.5 * borderWidth]);
  strokePath(disputedPath, colors.disputedBorder, borderWidth);
  context.setLineDash([]);
}

function drawLabel(
  context: SKRSContext2D,
  { label, anchor, textBox }: PositionedLabel,
  zoom: number,
  colors: TileColors,
): void {
  const { color, fontSize, lineHeight } = applyLabelStyle(context, label.kind, zoom);
  context.fillStyle = colors[color];
  context.lineWidth = HALO_WIDTH;

  // A baseline on a whole pixel keeps horizontal strokes sharp.
  const firstBaseline = Math.round(
    textBox.y + (lineHeight + fontSize * CAP_HEIGHT_RATIO - textBox.height) / 2,
  );
  label.text.split('\n').forEach((line, index) => {
    const left = textBox.x - context.measureText(line).width / 2;
    const baseline = firstBaseline + index * lineHeight;
    context.globalCompositeOperation = 'destination-out';
    context.strokeText(line, left, baseline);
    context.globalCompositeOperation = 'source-over';
    context.fillText(line, left, baseline);
  });

  if (isSettlement(label)) {
    context.beginPath();
    context.arc(anchor.x, anchor.y, label.kind === 'capital' ? 2.2 : 1.6, 0, 2 * Math.PI);
    context.fill();
  }
}

/** Fills the canvas of `context` with the part of `scene` that the viewport covers. */
export function drawMap(
  context: SKRSContext2D,
  scene: MapScene,
  { x, y, size }: Viewport,
  colors: TileColors,
): void {
  const [left, top] = [x - VIEWPORT_MARGIN, y - VIEWPORT_MARGIN];
  const [right, bottom] = [x + size + VIEWPORT_MARGIN, y + size + VIEWPORT_MARGIN];
  const bounds = { left, top, right, bottom };
  const scale = context.canvas.width / size;
  context.reset();
  context.setTransform(scale, 0, 0, scale, -x * scale, -y * scale);
  context.lineJoin = 'round';

  drawLines(context, scene, bounds, colors);
  scene.labels
    .filter(({ anchor }) => anchor.x > left && anchor.x < right)
    .filter(({ anchor }) => anchor.y > top && anchor.y < bottom)
    .forEach((label) => drawLabel(context, label, scene.zoom, colors));

  // The fills go in last and behind, so that a label's halo erases only lines.
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = colors.water;
  context.fill(createCulledPath(scene.lakes, bounds));
  context.fillStyle = colors.land;
  context.fill(createCulledPath(scene.land, bounds));
  context.fillStyle = colors.water;
  context.fillRect(x, y, size, size);
}
