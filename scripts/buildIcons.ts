import { mkdir } from 'node:fs/promises';

import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { geoOrthographic, geoPath } from 'd3-geo';
import sharp, { type Sharp } from 'sharp';

import { applyOpacity, palettes } from '@/theme/colors';

import { loadLand } from './baseMap/geography';

const OUTPUT_DIRECTORY = 'assets/icons';
const FULL_TURN = 2 * Math.PI;
const BEAM_ANGLE = -FULL_TURN / 8;
const { background, link, linkTint, textPrimary } = palettes.dark;

// Each function draws in a space where the globe is the unit circle.

function traceCircle(context: SKRSContext2D, radius: number): void {
  context.beginPath();
  context.arc(0, 0, radius, 0, FULL_TURN);
}

function drawBeam(context: SKRSContext2D, color: string, width: number): void {
  context.strokeStyle = context.fillStyle = color;
  context.lineWidth = width;
  context.lineCap = 'round';
  context.stroke(new Path2D(`M0 0L${Math.cos(BEAM_ANGLE)} ${Math.sin(BEAM_ANGLE)}`));
  traceCircle(context, 0.04 + width);
  context.fill();
}

function drawRadarGlobe(context: SKRSContext2D): void {
  const projection = geoOrthographic().rotate([-32, -22]).scale(1).translate([0, 0]);
  const land = new Path2D(geoPath(projection).digits(5)(loadLand('110m')) ?? '');

  function createSweep(minOpacity: number, maxOpacity: number) {
    const sweep = context.createConicGradient(BEAM_ANGLE, 0, 0);
    sweep.addColorStop(0, applyOpacity(link, minOpacity));
    sweep.addColorStop(0.55, applyOpacity(link, minOpacity * 1.4));
    sweep.addColorStop(1, applyOpacity(link, maxOpacity));
    return sweep;
  }

  traceCircle(context, 1);
  context.fillStyle = applyOpacity(linkTint, 0.7);
  context.fill();
  context.fillStyle = createSweep(0, 0.5);
  context.fill();
  context.fillStyle = createSweep(0.3, 1);
  context.fill(land);

  context.strokeStyle = applyOpacity(link, 0.4);
  context.lineWidth = 0.012;
  for (const radius of [0.36, 0.68]) {
    traceCircle(context, radius);
    context.stroke();
  }

  context.strokeStyle = link;
  context.lineWidth = 0.05;
  traceCircle(context, 1);
  context.stroke();
  drawBeam(context, textPrimary, 0.05);
}

/** The mark without the land, which is illegible in a status bar or a browser tab. */
function drawRadarGlyph(context: SKRSContext2D, color: string): void {
  drawBeam(context, color, 0.2);
  for (const [radius, gapAngle] of [
    [1, 0.6],
    [0.56, 1],
  ] as const) {
    context.beginPath();
    context.arc(0, 0, radius, BEAM_ANGLE + gapAngle, BEAM_ANGLE + FULL_TURN);
    context.stroke();
  }
}

function renderIcon(
  size: number,
  diameterFraction: number,
  drawMark: (context: SKRSContext2D) => void,
): Sharp {
  const context = createCanvas(size, size).getContext('2d');
  const radius = (size * diameterFraction) / 2;
  context.setTransform(radius, 0, 0, radius, size / 2, size / 2);
  drawMark(context);
  return sharp(context.canvas.toBuffer('image/png'));
}

async function buildIcons(): Promise<void> {
  const icons = {
    // The App Store rejects an icon that has an alpha channel.
    icon: renderIcon(1024, 0.74, drawRadarGlobe).flatten({ background }),
    // An Android launcher may mask everything outside the central 61%.
    'adaptive-icon': renderIcon(1024, 0.52, drawRadarGlobe),
    'splash-icon': renderIcon(1024, 0.9, drawRadarGlobe),
    'notification-icon': renderIcon(96, 0.8, (context) => drawRadarGlyph(context, 'white')),
    favicon: renderIcon(48, 0.88, (context) => drawRadarGlyph(context, link)),
  };

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [name, image] of Object.entries(icons)) {
    await image.png({ compressionLevel: 9 }).toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
  }
}

void buildIcons();
