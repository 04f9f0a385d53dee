import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';

import type { WorldPoint } from '../../src/domain/mercator';
import { selectLabels } from './labels';
import { LABEL_FONT, type MapData, type Shape, TILE_SIZE } from './mapData';

const PIXEL_RATIO = 2;
const LAND_COLOR = '#E4EAD8';
const WATER_COLOR = '#B1D7E9';
const LABEL_COLOR = '#47505C';

export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

function getTilePoint(tile: Tile, point: WorldPoint): [number, number] {
  const tileCount = 2 ** tile.zoom;
  return [
    (point.x * tileCount - tile.x) * TILE_SIZE,
    (point.y * tileCount - tile.y) * TILE_SIZE,
  ];
}

function drawRelief(context: SKRSContext2D, { relief }: MapData, tile: Tile) {
  // The image has 30 pixels per degree, which is only a blur past zoom 8.
  const opacity = Math.min(0.55, (11 - tile.zoom) * 0.12);
  if (opacity <= 0) {
    return;
  }
  const tileCount = 2 ** tile.zoom;
  const image = context.createImageData(TILE_SIZE, TILE_SIZE);
  const getChannel = (column: number, row: number, channel: number) =>
    relief.pixels[(row * relief.width + column) * 4 + channel]!;
  for (let y = 0; y < TILE_SIZE; y++) {
    const worldY = (tile.y + (y + 0.5) / TILE_SIZE) / tileCount;
    const latRadians = Math.atan(Math.sinh(Math.PI * (1 - 2 * worldY)));
    const sourceY = (0.5 - latRadians / Math.PI) * (relief.height - 1);
    const row = Math.floor(sourceY);
    for (let x = 0; x < TILE_SIZE; x++) {
      const worldX = (tile.x + (x + 0.5) / TILE_SIZE) / tileCount;
      const sourceX = worldX * (relief.width - 1);
      const column = Math.floor(sourceX);
      const [weightX, weightY] = [sourceX - column, sourceY - row];
      const offset = (y * TILE_SIZE + x) * 4;
      for (let channel = 0; channel < 3; channel++) {
        image.data[offset + channel] =
          (getChannel(column, row, channel) * (1 - weightX) +
            getChannel(column + 1, row, channel) * weightX) *
            (1 - weightY) +
          (getChannel(column, row + 1, channel) * (1 - weightX) +
            getChannel(column + 1, row + 1, channel) * weightX) *
            weightY;
      }
      image.data[offset + 3] = opacity * 255;
    }
  }
  const layer = createCanvas(TILE_SIZE, TILE_SIZE);
  layer.getContext('2d').putImageData(image, 0, 0);
  context.drawImage(layer, 0, 0);
}

/** Returns -1 before the tile at `tileIndex`, 1 past it and 0 on it. */
function getSide(tileCoordinate: number, tileIndex: number): number {
  const offset = tileCoordinate - tileIndex - 0.5;
  return Math.abs(offset) > 0.51 ? Math.sign(offset) : 0;
}

function traceShapes(context: SKRSContext2D, shapes: Shape[], tile: Tile) {
  const tileCount = 2 ** tile.zoom;
  const getSideX = (x: number) => getSide(x * tileCount, tile.x);
  const getSideY = (y: number) => getSide(y * tileCount, tile.y);
  const getRegion = ({ x, y }: WorldPoint) => getSideX(x) + 3 * getSideY(y);
  context.beginPath();
  for (const { points, left, top, right, bottom } of shapes) {
    const isOutside =
      getSideX(right) < 0 ||
      getSideX(left) > 0 ||
      getSideY(bottom) < 0 ||
      getSideY(top) > 0;
    const extent = (right - left + bottom - top) * tileCount * TILE_SIZE;
    if (isOutside || extent < 3) {
      continue;
    }
    const regions = points.map(getRegion);
    context.moveTo(...getTilePoint(tile, points[0]!));
    regions.forEach((region, index) => {
      // Of a run of points in one region outside the tile, only the ends matter.
      if (
        region === 0 ||
        region !== regions[index - 1] ||
        region !== regions[index + 1]
      ) {
        context.lineTo(...getTilePoint(tile, points[index]!));
      }
    });
  }
}

function drawLabels(context: SKRSContext2D, { cities }: MapData, tile: Tile) {
  context.textAlign = 'center';
  for (const city of selectLabels(cities, tile.zoom)) {
    const [x, y] = getTilePoint(tile, city);
    if (Math.max(Math.abs(x), Math.abs(y)) > 2 * TILE_SIZE) {
      continue;
    }
    context.font = `${city.population > 500_000 ? 12 : 10.5}px ${LABEL_FONT}`;
    context.lineWidth = 3;
    context.strokeStyle = 'rgba(255, 255, 255, 0.85)';
    context.fillStyle = LABEL_COLOR;
    context.strokeText(city.name, x, y - 7);
    context.fillText(city.name, x, y - 7);

    context.beginPath();
    context.arc(x, y, 2.6, 0, 2 * Math.PI);
    context.lineWidth = 1.2;
    context.strokeStyle = LABEL_COLOR;
    context.fillStyle = 'white';
    context.fill();
    context.stroke();
  }
}

/** Returns a 512 px PNG, which is sharp at 256 points on a 2x display. */
export function renderTile(data: MapData, tile: Tile): Promise<Buffer> {
  const canvas = createCanvas(TILE_SIZE * PIXEL_RATIO, TILE_SIZE * PIXEL_RATIO);
  const context = canvas.getContext('2d');
  context.scale(PIXEL_RATIO, PIXEL_RATIO);
  context.lineJoin = 'round';
  context.fillStyle = LAND_COLOR;
  context.fillRect(0, 0, TILE_SIZE, TILE_SIZE);
  drawRelief(context, data, tile);

  traceShapes(context, data.borders, tile);
  context.strokeStyle = 'rgba(110, 104, 128, 0.6)';
  context.lineWidth = 0.9;
  context.setLineDash([4, 2.5]);
  context.stroke();
  context.setLineDash([]);

  // Land is the holes in the sea polygons.
  traceShapes(context, data.waterRings, tile);
  context.fillStyle = WATER_COLOR;
  context.fill('evenodd');

  drawLabels(context, data, tile);
  return canvas.encode('png');
}
