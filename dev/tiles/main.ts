import { createServer } from 'node:http';

import { handleTileRequest } from './handleTileRequest';

// Rendering blocks the event loop, so the tile server is a process of its own.
createServer(handleTileRequest).listen(Number(process.env.PORT), '127.0.0.1');
