import {
  createVerticalGradient,
  formatColor,
  mixColors,
  pickRandom,
  tracePolygon,
  type Painter,
  type Rgb,
} from './painter';
import type { Palette } from './palettes';
import type { Skyline } from './terrain';

// prettier-ignore
const WALL_COLORS: Rgb[] = [[244, 196, 110], [232, 134, 98], [250, 232, 204], [214, 98, 88], [240, 176, 150], [250, 214, 150]];
const ROOF_COLOR: Rgb = [160, 70, 48];
const WINDOW_LIGHT: Rgb = [255, 214, 130];

function drawPine(painter: Painter, [x, y]: [number, number], size: number) {
  const tierCount = 11;
  const createSide = (direction: number) =>
    Array.from({ length: tierCount }, (_tier, index): [number, number][] => {
      const fraction = (index + 1) / tierCount;
      const reach = direction * size * fraction * painter.getRandom(0.14, 0.22);
      const tierY = y - size * (1 - fraction);
      return [
        [x + reach, tierY],
        [x + reach * 0.4, tierY - size * 0.015],
      ];
    }).flat();
  tracePolygon(painter, [
    [x, y - size],
    ...createSide(1),
    [x, y + size * 0.2],
    ...createSide(-1).reverse(),
  ]);
  painter.context.fill();
}

export function drawPineRow(
  painter: Painter,
  skyline: Skyline,
  size: number,
  getColor: () => Rgb,
) {
  const { context, getRandom, width } = painter;
  for (let x = 0; x < width; x += size * getRandom(0.08, 0.36)) {
    context.fillStyle = formatColor(getColor());
    drawPine(
      painter,
      [x, skyline(x) + size * 0.15],
      size * getRandom(0.5, 1.1),
    );
  }
}

export function drawCypress(
  { context }: Painter,
  [x, y]: [number, number],
  size: number,
) {
  context.beginPath();
  context.moveTo(x, y - size);
  context.bezierCurveTo(
    x + size * 0.1,
    y - size * 0.7,
    x + size * 0.17,
    y,
    x,
    y,
  );
  context.bezierCurveTo(
    x - size * 0.17,
    y,
    x - size * 0.1,
    y - size * 0.7,
    x,
    y - size,
  );
  context.fill();
}

export function drawSailboat(
  painter: Painter,
  palette: Palette,
  [x, y]: [number, number],
  size: number,
) {
  const { context } = painter;
  const fillShape = (color: Rgb, points: [number, number][]) => {
    context.fillStyle = formatColor(color);
    tracePolygon(
      painter,
      points.map(([dx, dy]) => [x + dx * size, y + dy * size]),
    );
    context.fill();
  };
  // prettier-ignore
  fillShape(palette.shadow, [[-0.42, -0.1], [0.46, -0.12], [0.32, 0], [-0.34, 0]]);
  // prettier-ignore
  fillShape(palette.light, [[0, -1.05], [0, -0.15], [-0.38, -0.15], [0, -1.05], [0.04, -0.9], [0.4, -0.16], [0.04, -0.15]]);
}

function drawWindows(
  painter: Painter,
  [left, top, width, height]: [number, number, number, number],
  spacing: number,
  getFillStyle: () => string,
) {
  const columnCount = Math.floor(width / spacing);
  const margin = (width - (columnCount - 0.6) * spacing) / 2;
  for (let y = top + spacing / 2; y < top + height; y += spacing * 1.3) {
    for (let column = 0; column < columnCount; column++) {
      const x = left + margin + column * spacing;
      painter.context.fillStyle = getFillStyle();
      painter.context.fillRect(x, y, spacing * 0.4, spacing * 0.62);
    }
  }
}

/** `nearness` runs from 0, lost in the haze, to 1. */
export function drawTowerRow(
  painter: Painter,
  palette: Palette,
  baseY: number,
  nearness: number,
) {
  const { context, getRandom, unit, width } = painter;
  const color = mixColors(palette.terrain, palette.shadow, nearness);
  for (let x = -20 * unit; x < width;) {
    const towerWidth = getRandom(34, 78) * unit;
    const rise = (50 + getRandom(0.2, 1) ** 2 * (360 - nearness * 190)) * unit;
    const top = baseY - rise;
    context.fillStyle = createVerticalGradient(painter, top, baseY, [
      formatColor(color),
      formatColor(mixColors(color, palette.haze, 0.5 - nearness * 0.4)),
    ]);
    context.fillRect(x, top, towerWidth, rise);
    context.fillRect(
      x + towerWidth / 2,
      top,
      2 * unit,
      -getRandom(0, 0.14) * rise,
    );
    drawWindows(painter, [x, top, towerWidth, rise], 9 * unit, () =>
      formatColor(WINDOW_LIGHT, getRandom(0, 1) ** 3 * (0.4 + nearness * 0.6)),
    );
    x += towerWidth + getRandom(0, 10) * unit;
  }
}

export function drawHouseRow(
  painter: Painter,
  palette: Palette,
  skyline: Skyline,
  nearness: number,
) {
  const { context, getRandom, width } = painter;
  const size = painter.unit * (40 + nearness * 46);
  const formatHazyColor = (color: Rgb) =>
    formatColor(mixColors(palette.haze, color, 0.5 + nearness * 0.5));
  for (let x = -size / 2; x < width;) {
    const houseWidth = size * getRandom(0.8, 1.4);
    const top = skyline(x) - size * getRandom(0.9, 1.7);
    const wallColor = pickRandom(painter, WALL_COLORS);
    context.fillStyle = createVerticalGradient(painter, top, top + size * 2, [
      formatHazyColor(wallColor),
      formatHazyColor(mixColors(wallColor, palette.shadow, 0.4)),
    ]);
    context.fillRect(x, top, houseWidth, size * 3);
    drawWindows(painter, [x, top, houseWidth, size * 2], size * 0.28, () =>
      formatColor(palette.shadow, 0.25 + nearness * 0.4),
    );
    context.fillStyle = formatHazyColor(ROOF_COLOR);
    tracePolygon(painter, [
      [x - size * 0.06, top],
      [x + houseWidth * 0.2, top - size * 0.2],
      [x + houseWidth * 0.8, top - size * 0.2],
      [x + houseWidth + size * 0.06, top],
    ]);
    context.fill();
    x += houseWidth;
  }
}
