import { clear, createStore, get, set } from 'idb-keyval';
import L from 'leaflet';

const tileStore = createStore('roampost-tiles', 'tiles');

export function clearCachedTiles(): Promise<void> {
  return clear(tileStore);
}

async function loadTile(url: string, isOffline: boolean): Promise<Blob> {
  const cachedTile = await get<Blob>(url, tileStore);
  if (cachedTile) {
    return cachedTile;
  }
  if (isOffline) {
    throw new Error(`Tile ${url} is not cached`);
  }
  const response = await fetch(url);
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}`);
  }
  const tile = await response.blob();
  await set(url, tile, tileStore);
  return tile;
}

/** Keeps viewed tiles, like the phone's map, and requests none while offline. */
export class CachedTileLayer extends L.TileLayer {
  constructor(
    tileUrl: string,
    private readonly isOffline: boolean,
  ) {
    super(tileUrl, { maxZoom: 19 });
  }

  protected createTile(coords: L.Coords, done: L.DoneCallback): HTMLElement {
    const image = new Image();
    image.alt = '';
    loadTile(this.getTileUrl(coords), this.isOffline)
      .then(async tile => {
        const objectUrl = URL.createObjectURL(tile);
        image.src = objectUrl;
        await image.decode();
        URL.revokeObjectURL(objectUrl);
      })
      .then(
        () => done(undefined, image),
        error => done(error, image),
      );
    return image;
  }
}
