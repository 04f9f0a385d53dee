import { startTileServer } from '../stack/startTileServer';

/** A Playwright global setup that replaces the tests' blank tiles with the map. */
export default async function startMapTiles() {
  const { tileUrl, stop } = await startTileServer(console.log);
  process.env.E2E_TILE_URL = tileUrl;
  return () => stop();
}
