import {
  createVerticalGradient,
  drawGlow,
  formatColor,
  mixColors,
  type Painter,
} from './painter';
import type { Palette } from './palettes';

export function drawSky(painter: Painter, palette: Palette, horizonY: number) {
  const { context, width, height } = painter;
  const colors = palette.sky.map(color => formatColor(color));
  context.fillStyle = createVerticalGradient(painter, 0, horizonY, colors);
  context.fillRect(0, 0, width, height);
}

/** Returns the sun's x coordinate. */
export function drawSun(painter: Painter, { light }: Palette, y: number) {
  const { context, unit } = painter;
  const x = painter.width * painter.getRandom(0.25, 0.75);
  drawGlow(painter, [x, y], [700 * unit, 460 * unit], light, 0.55);
  drawGlow(painter, [x, y], [130 * unit, 130 * unit], light, 0.95);
  context.fillStyle = formatColor(mixColors(light, [255, 255, 255], 0.7));
  context.beginPath();
  context.arc(x, y, 30 * unit, 0, 2 * Math.PI);
  context.fill();
  return x;
}

export function drawClouds(painter: Painter, palette: Palette, bottom: number) {
  const { getRandom, unit, width } = painter;
  for (let cloudIndex = 0; cloudIndex < 8; cloudIndex++) {
    const centerX = getRandom(0, width);
    const centerY = getRandom(0.12, 0.9) * bottom;
    const spread = getRandom(110, 300) * unit;
    for (let puffIndex = 0; puffIndex < 40; puffIndex++) {
      const offset = getRandom(-1, 1);
      const rise = getRandom(0, 1) * (1 - Math.abs(offset));
      drawGlow(
        painter,
        [centerX + offset * spread, centerY - rise * spread * 0.16],
        [getRandom(40, 120) * unit, getRandom(6, 18) * unit],
        mixColors(palette.haze, palette.light, 0.4 + rise * 0.6),
        0.3,
      );
    }
  }
}

export function drawStars(painter: Painter, bottom: number) {
  const { context, getRandom, unit, width } = painter;
  for (let starIndex = 0; starIndex < 500; starIndex++) {
    const size = getRandom(0.8, 2.4) * unit;
    context.fillStyle = formatColor([255, 255, 255], getRandom(0.15, 0.9));
    context.fillRect(getRandom(0, width), getRandom(0, bottom), size, size);
  }
}

export function drawAurora(painter: Painter, bottom: number) {
  const { context, getNoise, getRandom, height, width } = painter;
  const columnWidth = 2;
  context.save();
  context.globalCompositeOperation = 'lighter';
  for (let band = 0; band < 3; band++) {
    const slope = getRandom(-0.3, 0.3);
    for (let x = 0; x < width; x += columnWidth) {
      const position = x / height;
      const baseY =
        bottom * (0.42 + band * 0.16) +
        (x - width / 2) * slope +
        getNoise(position * 0.9, band * 9, 2) * height * 0.1;
      const rayStrength = 0.65 + getNoise(position * 7, band * 5, 4) * 0.35;
      const top = baseY - height * (0.16 + rayStrength * 0.2);
      const gradient = context.createLinearGradient(0, top, 0, baseY);
      gradient.addColorStop(0, formatColor([150, 50, 220], 0));
      gradient.addColorStop(0.35, formatColor([130, 70, 210], 0.13));
      gradient.addColorStop(0.86, formatColor([50, 240, 140], rayStrength / 2));
      gradient.addColorStop(1, formatColor([50, 240, 140], 0));
      context.fillStyle = gradient;
      context.fillRect(x, top, columnWidth, baseY - top);
    }
  }
  context.restore();
}
