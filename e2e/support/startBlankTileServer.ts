import { createServer } from 'node:http';

import { createCanvas } from '@napi-rs/canvas';

import { listenOnPort } from '../../dev/stack/listen';
import { HOST } from '../../dev/stack/processes';

/** Answers every request with one empty tile: no test reads a tile's pixels. */
export async function startBlankTileServer() {
  const png = await createCanvas(256, 256).encode('png');
  const server = createServer((_request, response) => {
    response
      .writeHead(200, {
        'Content-Type': 'image/png',
        'Cache-Control': 'max-age=86400',
        'Access-Control-Allow-Origin': '*',
      })
      .end(png);
  });
  return {
    tileUrl: `http://${HOST}:${await listenOnPort(server)}/{z}/{x}/{y}.png`,
    async stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
