import { createStore, get, set, values } from 'idb-keyval';

import { inspectMedia, type CaptureTime } from '../../src/domain/metadata';
import type { MediaKind } from '../../src/domain/types';
import type {
  ImportedFile,
  LibraryAsset,
  LibraryPage,
  LibraryQuery,
  PhotoLibrary,
} from '../../src/platform/files';
import type { BrowserFileSystem } from './BrowserFileSystem';
import { createThumbnail } from './createThumbnail';
import { deviceStore } from './deviceState';

const assetStore = createStore('roampost-library-assets', 'assets');
const originalStore = createStore('roampost-library-originals', 'originals');

function getCaptureMs(captureTime: CaptureTime): number {
  return captureTime.type === 'clock'
    ? captureTime.clockMs
    : captureTime.instantMs;
}

async function describeFile(file: File): Promise<LibraryAsset> {
  const inspection = await inspectMedia({
    byteSize: file.size,
    readBytes: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
  });
  const metadata = inspection.ok ? inspection.metadata : null;
  const kind =
    metadata?.kind ?? (/\.(mov|mp4)$/i.test(file.name) ? 'video' : 'photo');
  return {
    id: crypto.randomUUID(),
    kind,
    thumbnailUri: await createThumbnail(file, kind),
    createdAtMs: metadata?.captureTime
      ? getCaptureMs(metadata.captureTime)
      : file.lastModified,
    fileName: file.name,
    byteSize: file.size,
    durationSec: metadata?.durationSec ?? null,
    position: metadata?.position ?? null,
  };
}

function chooseFiles(): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => resolve([...input.files!]);
    input.click();
  });
}

/** Copies `files` into the data directory, as the system picker and share sheet do. */
export function importFiles(
  fileSystem: BrowserFileSystem,
  files: File[],
): Promise<ImportedFile[]> {
  return Promise.all(
    files.map(async file => {
      const path = `imported/${crypto.randomUUID()}`;
      await fileSystem.writeBlob(path, file);
      return { path, fileName: file.name };
    }),
  );
}

export class BrowserPhotoLibrary implements PhotoLibrary {
  constructor(private readonly fileSystem: BrowserFileSystem) {}

  async addFile(
    file: File,
    overrides?: Partial<LibraryAsset>,
  ): Promise<string> {
    const asset = { ...(await describeFile(file)), ...overrides };
    await set(asset.id, file, originalStore);
    await set(asset.id, asset, assetStore);
    return asset.id;
  }

  async listAssets(query: LibraryQuery): Promise<LibraryPage> {
    const { limit, cursor, fromMs = -Infinity, toMs = Infinity } = query;
    const assets = (await values<LibraryAsset>(assetStore))
      .filter(({ createdAtMs }) => createdAtMs >= fromMs && createdAtMs <= toMs)
      .sort((left, right) => right.createdAtMs - left.createdAtMs);
    const start = Number(cursor ?? 0);
    const end = start + limit;
    return {
      assets: assets.slice(start, end),
      nextCursor: end < assets.length ? String(end) : null,
    };
  }

  async copyOriginal(assetId: string, targetPath: string): Promise<void> {
    const original = await get<File>(assetId, originalStore);
    if (!original) {
      throw new Error(`Asset ${assetId} is not in the library`);
    }
    await this.fileSystem.writeBlob(targetPath, original);
  }

  async openSystemPicker(selectionLimit: number): Promise<ImportedFile[]> {
    const files = await chooseFiles();
    return importFiles(this.fileSystem, files.slice(0, selectionLimit));
  }

  async extendLimitedSelection(): Promise<void> {
    for (const file of await chooseFiles()) {
      await this.addFile(file);
    }
  }

  async saveToAlbum(path: string, _kind: MediaKind, albumName: string) {
    if ((await this.fileSystem.getByteSize(path)) === null) {
      throw new Error(`File ${path} does not exist`);
    }
    deviceStore.setState(({ albums }) => ({
      albums: { ...albums, [albumName]: [...(albums[albumName] ?? []), path] },
    }));
  }
}
