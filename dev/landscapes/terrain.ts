import {
  createVerticalGradient,
  drawGlow,
  formatColor,
  mixColors,
  tracePolygon,
  type Painter,
  type Rgb,
} from './painter';
import type { Palette } from './palettes';

/** Maps an x coordinate to the y coordinate of the ground. */
export type Skyline = (x: number) => number;

export function createSkyline(
  painter: Painter,
  baseY: number,
  amplitude: number,
  octaveCount: number,
): Skyline {
  const row = painter.getRandom(0, 100);
  return x =>
    baseY +
    amplitude * painter.getNoise((x / painter.height) * 0.9, row, octaveCount);
}

function traceGround(painter: Painter, skyline: Skyline) {
  const { width, height } = painter;
  const points: [number, number][] = [[0, height]];
  for (let x = 0; x <= width + 2; x += 2) {
    points.push([x, skyline(x)]);
  }
  tracePolygon(painter, [...points, [width, height]]);
}

/** Fills the ground below `skyline`, fading from `color` to `footColor`. */
export function drawRidge(
  painter: Painter,
  skyline: Skyline,
  color: Rgb,
  footColor: Rgb,
) {
  const top = Math.min(skyline(0), skyline(painter.width / 2));
  painter.context.fillStyle = createVerticalGradient(
    painter,
    top,
    top + 280 * painter.unit,
    [formatColor(color), formatColor(footColor)],
  );
  traceGround(painter, skyline);
  painter.context.fill();
}

/** Draws a snowy peak whose left face is lit. */
function drawPeak(
  painter: Painter,
  palette: Palette,
  [peakX, peakY]: [number, number],
  baseY: number,
) {
  const { context, getNoise, getRandom, height, unit, width } = painter;
  const row = getRandom(0, 100);
  const slope = getRandom(0.7, 1);
  const rise = baseY - peakY;
  const getRoughness = (position: number) => getNoise(position * 4, row, 6);
  context.save();
  traceGround(painter, x => {
    const distance = Math.abs(x - peakX);
    const roughness = Math.min(distance / 2, 34 * unit);
    return peakY + distance * slope + getRoughness(x / height) * roughness;
  });
  context.clip();
  context.fillStyle = formatColor(mixColors(palette.light, palette.haze, 0.15));
  context.fillRect(0, 0, width, height);
  context.fillStyle = formatColor(
    mixColors(palette.terrain, palette.haze, 0.3),
  );
  traceGround(
    painter,
    x => peakY + rise * (0.42 + 0.2 * getNoise((x / height) * 16, row + 1)),
  );
  context.fill();

  const shadowEdge: [number, number][] = [[peakX, 0]];
  for (let y = peakY; y < height; y += 3) {
    const sway = Math.min((y - peakY) / 2, 50 * unit);
    shadowEdge.push([peakX + getRoughness(y / height + 7) * sway, y]);
  }
  tracePolygon(painter, [...shadowEdge, [width, height], [width, 0]]);
  context.fillStyle = formatColor(
    mixColors(palette.terrain, palette.shadow, 0.3),
    0.58,
  );
  context.fill();
  context.fillStyle = createVerticalGradient(painter, peakY + rise / 2, baseY, [
    formatColor(palette.haze, 0),
    formatColor(palette.haze, 0.75),
  ]);
  context.fillRect(0, 0, width, height);
  context.restore();
}

export function drawPeaks(painter: Painter, palette: Palette, baseY: number) {
  const { getRandom, unit, width } = painter;
  const mainX = getRandom(0.35, 0.65) * width;
  const peaks = [
    { offset: -640, rise: getRandom(170, 260) },
    { offset: 620, rise: getRandom(170, 260) },
    { offset: 0, rise: getRandom(330, 400) },
    { offset: -getRandom(250, 360), rise: getRandom(200, 280) },
    { offset: getRandom(250, 360), rise: getRandom(180, 250) },
  ];
  for (const { offset, rise } of peaks) {
    const summitX = mainX + offset * unit;
    drawPeak(painter, palette, [summitX, baseY - rise * unit], baseY);
  }
}

/** Mirrors the picture above `horizonY` and adds ripples. */
export function drawWater(
  painter: Painter,
  palette: Palette,
  horizonY: number,
  sunX?: number,
) {
  const { context, getNoise, getRandom, height, unit, width } = painter;
  const top = Math.round(horizonY);
  const reflection = context.getImageData(0, 0, width, top);
  const rowLength = width * 4;
  const water = context.createImageData(width, height - top);
  for (let row = 0; row < water.height; row++) {
    const ripple = getNoise(row / unit / 9, 3, 2) * (2 * unit + row * 0.05);
    const sourceRow = Math.round(top - 1 - row + ripple);
    const start = Math.max(0, Math.min(top - 1, sourceRow)) * rowLength;
    const pixels = reflection.data.subarray(start, start + rowLength);
    water.data.set(pixels, row * rowLength);
  }
  context.putImageData(water, 0, top);
  context.fillStyle = createVerticalGradient(painter, top, height, [
    formatColor(palette.water, 0.35),
    formatColor(palette.water, 0.85),
  ]);
  context.fillRect(0, top, width, height - top);
  for (let glintIndex = 0; glintIndex < 260; glintIndex++) {
    const depth = getRandom(0, 1) ** 2;
    const spread = getRandom(-1, 1) * getRandom(0, 1) * (60 + depth * 320);
    const x = sunX === undefined ? getRandom(0, width) : sunX + spread * unit;
    drawGlow(
      painter,
      [x, top + depth * (height - top)],
      [(14 + depth * 70) * unit, (1 + depth * 2) * unit],
      palette.light,
      sunX === undefined ? 0.22 : 0.75,
    );
  }
}
