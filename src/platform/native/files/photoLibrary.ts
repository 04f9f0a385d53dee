import {
  CameraRoll,
  type PhotoIdentifier,
} from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';

import { createPosition } from '../../../domain/positions';
import type { Position } from '../../../domain/types';
import type {
  LibraryAsset,
  LibraryPage,
  LibraryQuery,
  PhotoLibrary,
} from '../../files';
import { extendLimitedSelection } from '../permissions';
import { copyAtomically, resolveDataPath } from './absolutePaths';
import { createSerialQueue } from './createSerialQueue';
import { fileSystem } from './fileSystem';
import { copyIosOriginal } from './libraryOriginals';
import { openSystemPicker } from './systemPicker';

// The library's `fromTime` is exclusive, and iOS truncates both bounds to seconds.
const QUERY_MARGIN_MS = 1000;
const MAX_ALBUM_NAME_LENGTH = 60;

// iOS creates one album per call when several calls overlap.
const enqueueSave = createSerialQueue();

function getPosition({ node }: PhotoIdentifier): Position | null {
  // On Android the library drops the minus signs from a video's coordinates.
  if (Platform.OS === 'android' && node.type.startsWith('video')) {
    return null;
  }
  return createPosition(node.location?.latitude, node.location?.longitude);
}

function convertAsset(edge: PhotoIdentifier): LibraryAsset {
  const { type, image, timestamp } = edge.node;
  const isVideo = type.startsWith('video');
  return {
    id: image.uri,
    kind: isVideo ? 'video' : 'photo',
    thumbnailUri: image.uri,
    createdAtMs: Math.round(timestamp * 1000),
    fileName: image.filename,
    // iOS reports 0 for an unknown size.
    byteSize: image.fileSize || null,
    durationSec: isVideo ? image.playableDuration : null,
    position: getPosition(edge),
  };
}

async function listAssets(query: LibraryQuery): Promise<LibraryPage> {
  const { limit, cursor, fromMs = -Infinity, toMs = Infinity } = query;
  const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
    first: limit,
    after: cursor,
    assetType: 'All',
    fromTime: fromMs > QUERY_MARGIN_MS ? fromMs - QUERY_MARGIN_MS : undefined,
    toTime: toMs < Infinity ? toMs + QUERY_MARGIN_MS : undefined,
    include: ['filename', 'fileSize', 'location', 'playableDuration'],
  });
  const assets = edges
    .map(convertAsset)
    .filter(({ createdAtMs }) => createdAtMs >= fromMs && createdAtMs <= toMs)
    // Android orders by the date on which an item was added.
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
  const nextCursor = pageInfo.has_next_page ? pageInfo.end_cursor : null;
  return { assets, nextCursor: nextCursor ?? null };
}

/** An Android album is a directory, whose name has at most 255 bytes. */
function sanitizeAlbumName(albumName: string): string {
  const characters = [...albumName.replace(/[\s"*/:<>?\\|]+/g, ' ')];
  const name = characters.slice(0, MAX_ALBUM_NAME_LENGTH).join('');
  return name.replace(/^[. ]+|[. ]+$/g, '');
}

export const photoLibrary: PhotoLibrary = {
  listAssets,
  openSystemPicker,
  extendLimitedSelection,

  copyOriginal(assetId, targetPath) {
    const copyAsset = Platform.OS === 'ios' ? copyIosOriginal : copyAtomically;
    return copyAsset(assetId, resolveDataPath(targetPath));
  },

  async saveToAlbum(path, kind, albumName) {
    const album =
      Platform.OS === 'android' ? sanitizeAlbumName(albumName) : albumName;
    await enqueueSave(() =>
      CameraRoll.saveAsset(fileSystem.getUri(path), { type: kind, album }),
    );
  },
};
