import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { requireServerPackages } from '../../dev/stack/prerequisites';
import { startBuiltPreview } from '../../dev/stack/startBuiltPreview';
import { startBlankTileServer } from './startBlankTileServer';

/** Starts what all workers share, unless the environment names a running one. */
export default async function startSharedServers() {
  requireServerPackages();
  const servers: { stop(): Promise<void> }[] = [];
  if (!process.env.E2E_TILE_URL) {
    const tileServer = await startBlankTileServer();
    process.env.E2E_TILE_URL = tileServer.tileUrl;
    servers.push(tileServer);
  }
  if (!process.env.E2E_PREVIEW_URL) {
    const [preview] = await Promise.all([
      startBuiltPreview(),
      promisify(execFile)('npm', ['run', 'build:reader']),
    ]);
    process.env.E2E_PREVIEW_URL = preview.url;
    servers.push(preview);
  }
  return () => Promise.all(servers.map(server => server.stop()));
}
