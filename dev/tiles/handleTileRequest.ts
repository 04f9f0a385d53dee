import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';

import { DATA_DIRECTORY } from '../paths';
import { loadMapData, type MapData } from './mapData';
import { renderTile, type Tile } from './renderTile';

const CACHE_DIRECTORY = path.join(DATA_DIRECTORY, 'tiles');
const MAX_ZOOM = 22;

let mapData: Promise<MapData> | undefined;

function parseTile(url: string): Tile | null {
  const match = /^\/(\d+)\/(\d+)\/(\d+)\.png$/.exec(url);
  if (!match) {
    return null;
  }
  const [zoom, x, y] = match.slice(1).map(Number) as [number, number, number];
  return zoom <= MAX_ZOOM && Math.max(x, y) < 2 ** zoom ? { zoom, x, y } : null;
}

async function loadTile(tile: Tile): Promise<Buffer> {
  const tilePath = path.join(
    CACHE_DIRECTORY,
    `${tile.zoom}-${tile.x}-${tile.y}.png`,
  );
  if (existsSync(tilePath)) {
    return readFile(tilePath);
  }
  mapData ??= loadMapData();
  const png = await renderTile(await mapData, tile);
  // Several tile servers may share the directory, so files appear atomically.
  const temporaryPath = `${tilePath}.${randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, png);
  await rename(temporaryPath, tilePath);
  return png;
}

/** Answers `GET /{z}/{x}/{y}.png`. */
export async function handleTileRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const tile = parseTile(request.url!);
  if (!tile) {
    response.writeHead(404).end();
    return;
  }
  const png = await loadTile(tile);
  response
    .writeHead(200, {
      'Content-Type': 'image/png',
      'Cache-Control': 'max-age=86400',
      'Access-Control-Allow-Origin': '*',
    })
    .end(png);
}
