import getPort from 'get-port';

import { HOST, startProcess, type LineLogger } from './processes';

export async function startTileServer(
  logLine: LineLogger,
  preferredPort?: number,
) {
  const port = await getPort({ host: HOST, port: preferredPort });
  const { stop } = await startProcess({
    name: 'tiles',
    command: [process.execPath, '--import', 'tsx', 'dev/tiles/main.ts'],
    environment: { PORT: String(port) },
    port,
    logLine,
  });
  return { tileUrl: `http://${HOST}:${port}/{z}/{x}/{y}.png`, stop };
}
