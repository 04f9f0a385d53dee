import type { Trip } from '../../../domain/types';
import type { KeyValueStorage } from '../../../platform/device';
import { getTripDataKey } from '../../../store';
import type { PhotoServerSession } from './PhotoServerConnection';

/** Resolves to the album used last time, else one with the trip's title, else a new one. */
export async function resolveAlbum(
  storage: KeyValueStorage,
  { immich, url }: PhotoServerSession,
  trip: Trip,
): Promise<string> {
  const storageKey = getTripDataKey(trip.id, `photoServerAlbum:${url}`);
  const storedId = await storage.getItem(storageKey);
  const albums = await immich.listOwnedAlbums();
  const album =
    albums.find(({ id }) => id === storedId) ??
    albums.find(({ albumName }) => albumName === trip.title);
  const albumId =
    album?.id ?? (await immich.createAlbum(trip.title, trip.description));
  await storage.setItem(storageKey, albumId);
  return albumId;
}
