import type { MediaKind, Position } from '../domain/types';

export interface FileInfo {
  path: string;
  byteSize: number;
}

/**
 * Paths are relative to the app's data directory, whose absolute location
 * changes between iOS launches. Writes create missing parent directories.
 */
export interface FileSystem {
  /** Returns a URI that `Image` and `VideoPlayer` can display. */
  getUri(path: string): string;
  /** Resolves to null when the file does not exist. */
  getByteSize(path: string): Promise<number | null>;
  /** Resolves to fewer than `length` bytes at the end of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Resolves to the lowercase hexadecimal digest. */
  computeHash(path: string, algorithm: 'sha1' | 'sha256'): Promise<string>;
  /** Lists the files directly inside `directory`; a missing one has none. */
  listFiles(directory: string): Promise<FileInfo[]>;
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree; a missing path is not an error. */
  removePath(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** The transfer fails after this long without progress. */
  timeoutMs: number;
  signal?: AbortSignal;
  onProgress?(transferredBytes: number): void;
}

export interface TransferResponse {
  status: number;
  /** Header names are lowercase. */
  headers: Record<string, string>;
  /** Empty for a download. */
  body: string;
}

export interface RangeUploadRequest extends TransferRequest {
  path: string;
  offset: number;
  length: number;
}

export interface FormUploadRequest extends TransferRequest {
  fields: Record<string, string>;
  file: { fieldName: string; path: string; name: string; mimeType: string };
}

export interface DownloadRequest extends TransferRequest {
  path: string;
}

export class TransferError extends Error {
  constructor(readonly reason: 'network' | 'timeout' | 'aborted') {
    super(`Transfer ended without a response: ${reason}`);
  }
}

/** Resolves for every HTTP status and rejects with `TransferError` without one. */
export interface FileTransfer {
  /** Sends a byte range of the file as the body of a PATCH request. */
  uploadRange(request: RangeUploadRequest): Promise<TransferResponse>;
  /** Sends a multipart POST request with `fields` before the file. */
  uploadForm(request: FormUploadRequest): Promise<TransferResponse>;
  /** Creates `path` only from a complete response with status 200. */
  downloadFile(request: DownloadRequest): Promise<TransferResponse>;
}

export interface LibraryAsset {
  id: string;
  kind: MediaKind;
  /** A URI that `Image` can display, also for a video. */
  thumbnailUri: string;
  createdAtMs: number;
  fileName: string | null;
  byteSize: number | null;
  durationSec: number | null;
  /** The library's own index; the file's metadata takes precedence. */
  position: Position | null;
}

export interface LibraryQuery {
  limit: number;
  cursor?: string;
  /** Inclusive bounds on `createdAtMs`. */
  fromMs?: number;
  toMs?: number;
}

export interface LibraryPage {
  /** Newest first. */
  assets: LibraryAsset[];
  nextCursor: string | null;
}

/** The system picker's copies wait here until a step takes them. */
export const PICKED_MEDIA_DIRECTORY = 'picked-media';

/** A file that the system picker or another app copied into the data directory. */
export interface ImportedFile {
  path: string;
  fileName: string | null;
}

export interface PhotoLibrary {
  listAssets(query: LibraryQuery): Promise<LibraryPage>;
  /** Rejects when the original is unavailable, such as an offline iCloud item. */
  copyOriginal(assetId: string, targetPath: string): Promise<void>;
  /** Needs no library permission; resolves to no files when cancelled. */
  openSystemPicker(selectionLimit: number): Promise<ImportedFile[]>;
  /** Lets the user extend a limited library permission. */
  extendLimitedSelection(): Promise<void>;
  /** `path` must end in the extension of the file's type. */
  saveToAlbum(path: string, kind: MediaKind, albumName: string): Promise<void>;
}

export interface SharedMediaBatch {
  id: string;
  files: ImportedFile[];
}

/** Media that other apps shared. A batch is listed until it is removed. */
export interface SharedMediaSource {
  listBatches(): Promise<SharedMediaBatch[]>;
  removeBatch(batchId: string): Promise<void>;
}
