import type { MediaKind } from '../../src/domain/types';
import type {
  ImportedFile,
  LibraryAsset,
  LibraryPage,
  LibraryQuery,
  PhotoLibrary,
  SharedMediaBatch,
  SharedMediaSource,
} from '../../src/platform/files';
import type { FakeFileSystem } from './FakeFileSystem';

export class FakePhotoLibrary implements PhotoLibrary {
  /** What the system picker returns next. */
  pickedFiles: ImportedFile[] = [];
  readonly savedItems: {
    albumName: string;
    kind: MediaKind;
    bytes: Uint8Array;
  }[] = [];
  private readonly entries = new Map<
    string,
    { asset: LibraryAsset; bytes: Uint8Array }
  >();
  private addedCount = 0;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  addAsset({
    bytes,
    ...fields
  }: Partial<LibraryAsset> & { bytes: Uint8Array }): LibraryAsset {
    this.addedCount += 1;
    const id = fields.id ?? `asset-${this.addedCount}`;
    const asset: LibraryAsset = {
      id,
      kind: 'photo',
      thumbnailUri: `library://${id}`,
      createdAtMs: Date.now(),
      fileName: null,
      byteSize: bytes.length,
      durationSec: null,
      position: null,
      ...fields,
    };
    this.entries.set(id, { asset, bytes });
    return asset;
  }

  removeAsset(assetId: string): void {
    this.entries.delete(assetId);
  }

  async listAssets({
    limit,
    cursor = '0',
    fromMs = -Infinity,
    toMs = Infinity,
  }: LibraryQuery): Promise<LibraryPage> {
    const assets = [...this.entries.values()]
      .map(({ asset }) => asset)
      .filter(({ createdAtMs }) => createdAtMs >= fromMs && createdAtMs <= toMs)
      .sort((left, right) => right.createdAtMs - left.createdAtMs);
    const endIndex = Number(cursor) + limit;
    return {
      assets: assets.slice(Number(cursor), endIndex),
      nextCursor: endIndex < assets.length ? String(endIndex) : null,
    };
  }

  async copyOriginal(assetId: string, targetPath: string): Promise<void> {
    const entry = this.entries.get(assetId);
    if (!entry) {
      throw new Error(`Asset ${assetId} is not in the library`);
    }
    this.fileSystem.writeFile(targetPath, entry.bytes);
  }

  async openSystemPicker(selectionLimit: number): Promise<ImportedFile[]> {
    return this.pickedFiles.splice(0).slice(0, selectionLimit);
  }

  async extendLimitedSelection(): Promise<void> {}

  async saveToAlbum(
    path: string,
    kind: MediaKind,
    albumName: string,
  ): Promise<void> {
    this.savedItems.push({
      albumName,
      kind,
      bytes: this.fileSystem.readFile(path),
    });
  }
}

export class FakeSharedMediaSource implements SharedMediaSource {
  private batches: SharedMediaBatch[] = [];

  addBatch(batch: SharedMediaBatch): void {
    this.batches = [...this.batches, batch];
  }

  async listBatches(): Promise<SharedMediaBatch[]> {
    return this.batches;
  }

  async removeBatch(batchId: string): Promise<void> {
    this.batches = this.batches.filter(({ id }) => id !== batchId);
  }
}
