import {
  drawCypress,
  drawHouseRow,
  drawPineRow,
  drawSailboat,
  drawTowerRow,
} from './objects';
import {
  createPainter,
  formatColor,
  mixColors,
  pickRandom,
  type Painter,
  type Rgb,
} from './painter';
import { PALETTES, type Palette } from './palettes';
import { drawAurora, drawClouds, drawSky, drawStars, drawSun } from './sky';
import { createSkyline, drawPeaks, drawRidge, drawWater } from './terrain';

// prettier-ignore
const AUTUMN_COLORS: Rgb[] = [[204, 58, 36], [232, 120, 36], [240, 170, 54], [150, 40, 40]];
// prettier-ignore
const FIELD_COLORS: Rgb[] = [[122, 160, 62], [214, 184, 84], [76, 130, 62], [164, 178, 70]];

/** Returns the sun's x coordinate. */
function drawDaySky(painter: Painter, palette: Palette, horizonY: number) {
  drawSky(painter, palette, horizonY);
  const sunY = horizonY * painter.getRandom(0.5, 0.72);
  const sunX = drawSun(painter, palette, sunY);
  drawClouds(painter, palette, horizonY * 0.75);
  return sunX;
}

function drawWoodedRidges(
  painter: Painter,
  palette: Palette,
  topY: number,
  ridgeCount: number,
  leafColors?: Rgb[],
) {
  const { height, unit } = painter;
  for (let index = 0; index < ridgeCount; index++) {
    const nearness = index / (ridgeCount - 1);
    const baseY = topY + (height * 0.96 - topY) * nearness;
    const skyline = createSkyline(painter, baseY, 60 * unit, 4);
    const farColor = mixColors(palette.terrain, palette.haze, 0.35);
    const color = mixColors(farColor, palette.shadow, nearness);
    const footColor = mixColors(color, palette.haze, 0.7 * (1 - nearness));
    drawRidge(painter, skyline, color, footColor);
    drawPineRow(painter, skyline, (14 + nearness ** 2 * 170) * unit, () =>
      leafColors
        ? mixColors(
            color,
            pickRandom(painter, leafColors),
            0.2 + nearness * 0.6,
          )
        : color,
    );
  }
}

function drawLakeShore(painter: Painter, palette: Palette, shoreY: number) {
  const { unit } = painter;
  drawPeaks(painter, palette, shoreY);
  const color = mixColors(palette.terrain, palette.shadow, 0.7);
  const skyline = createSkyline(painter, shoreY - 20 * unit, 30 * unit, 3);
  drawRidge(painter, skyline, color, palette.shadow);
  drawPineRow(painter, skyline, 44 * unit, () => color);
  drawWater(painter, palette, shoreY);
}

function drawHeadlands(painter: Painter, palette: Palette, horizonY: number) {
  const { getRandom, unit, width } = painter;
  const isOnLeft = getRandom(0, 1) < 0.5;
  for (const nearness of [0, 0.4, 0.85]) {
    const cliff = createSkyline(painter, 0, 60 * unit, 6);
    const reach = width * (0.72 - nearness * 0.42);
    const color = mixColors(palette.terrain, palette.shadow, nearness);
    const getCliffY = (x: number) => {
      const inland = 1 - (isOnLeft ? x : width - x) / reach;
      const rise = (130 + nearness * 200) * unit + cliff(x * 2);
      return horizonY + 2 - rise * Math.max(0, inland) ** 0.65;
    };
    drawRidge(painter, getCliffY, color, mixColors(color, palette.haze, 0.35));
  }
}

const { dawn, golden, mist, night, noon, sunset } = PALETTES;

const SCENES = {
  mountains(painter) {
    const palette = pickRandom(painter, [dawn, noon, sunset, golden]);
    drawDaySky(painter, palette, painter.height * 0.55);
    drawPeaks(painter, palette, painter.height * 0.62);
    drawWoodedRidges(painter, palette, painter.height * 0.64, 4);
  },
  lake(painter) {
    const palette = pickRandom(painter, [noon, noon, dawn]);
    drawDaySky(painter, palette, painter.height * 0.55);
    drawLakeShore(painter, palette, painter.height * 0.6);
  },
  aurora(painter) {
    const shoreY = painter.height * 0.74;
    drawSky(painter, night, shoreY);
    drawStars(painter, shoreY);
    drawAurora(painter, shoreY * 0.75);
    drawLakeShore(painter, night, shoreY);
  },
  forest(painter) {
    const palette = pickRandom(painter, [mist, mist, dawn, golden]);
    drawDaySky(painter, palette, painter.height * 0.45);
    drawWoodedRidges(painter, palette, painter.height * 0.42, 6);
  },
  autumn(painter) {
    const palette = pickRandom(painter, [golden, dawn]);
    drawDaySky(painter, palette, painter.height * 0.45);
    drawWoodedRidges(painter, palette, painter.height * 0.42, 8, AUTUMN_COLORS);
  },
  coast(painter) {
    const { getRandom, height, unit, width } = painter;
    const palette = pickRandom(painter, [sunset, noon, golden]);
    const sunX = drawDaySky(painter, palette, height * 0.56);
    drawHeadlands(painter, palette, height * 0.56);
    drawWater(painter, palette, height * 0.56, sunX);
    const boatX = width * getRandom(0.3, 0.7);
    drawSailboat(painter, palette, [boatX, height * 0.7], 90 * unit);
  },
  hills(painter) {
    const { context, getRandom, height, unit, width } = painter;
    const palette = pickRandom(painter, [golden, noon, mist]);
    drawDaySky(painter, palette, height * 0.48);
    for (let index = 0; index < 7; index++) {
      const nearness = index / 6;
      const baseY = height * (0.45 + 0.42 * nearness ** 1.4);
      const skyline = createSkyline(painter, baseY, 70 * unit, 1);
      const fieldColor = FIELD_COLORS[index % FIELD_COLORS.length]!;
      const color = mixColors(palette.haze, fieldColor, 0.35 + nearness * 0.65);
      drawRidge(painter, skyline, color, mixColors(color, palette.shadow, 0.6));
      context.fillStyle = formatColor(mixColors(color, palette.shadow, 0.8));
      const size = (24 + nearness ** 2 * 130) * unit;
      const firstX = getRandom(0, width * 0.8);
      for (let x = firstX; x < firstX + size * 2.6; x += size * 0.4) {
        drawCypress(
          painter,
          [x, skyline(x) + 5 * unit],
          size * getRandom(0.7, 1),
        );
      }
    }
  },
  city(painter) {
    const palette = pickRandom(painter, [sunset, dawn]);
    const shoreY = painter.height * 0.68;
    drawDaySky(painter, palette, shoreY);
    [0, 0.5, 1].forEach(nearness =>
      drawTowerRow(painter, palette, shoreY, nearness),
    );
    drawWater(painter, palette, shoreY);
  },
  town(painter) {
    const { height, unit } = painter;
    const palette = pickRandom(painter, [golden, noon, dawn]);
    drawDaySky(painter, palette, height * 0.42);
    const hills = createSkyline(painter, height * 0.38, 70 * unit, 5);
    drawRidge(painter, hills, palette.terrain, palette.haze);
    for (const nearness of [0, 0.3, 0.65, 1]) {
      const baseY = height * (0.48 + nearness * 0.24);
      const street = createSkyline(
        painter,
        baseY,
        (1 - nearness) * 70 * unit,
        1,
      );
      drawHouseRow(painter, palette, street, nearness);
    }
    drawWater(painter, palette, height * 0.72);
  },
} satisfies Record<string, (painter: Painter) => void>;

export type SceneName = keyof typeof SCENES;

/** Fills the canvas. `seed` decides the details, and the scene unless given. */
export function drawLandscape(
  context: CanvasRenderingContext2D,
  seed: string,
  scene?: SceneName,
): void {
  const painter = createPainter(context, seed);
  const sceneNames = Object.keys(SCENES) as SceneName[];
  SCENES[scene ?? pickRandom(painter, sceneNames)](painter);
}
