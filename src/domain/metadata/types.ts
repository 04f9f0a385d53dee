import type { MediaKind, Position } from '../types';

/** Random access to a file, so that no reader has to load all of it. */
export interface ByteSource {
  byteSize: number;
  /** Resolves to fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export type MediaFormat =
  'jpeg' | 'png' | 'webp' | 'heic' | 'avif' | 'mp4' | 'mov';

/** A time as a file states it. `clockMs` has the wall clock in its UTC fields. */
export type CaptureTime =
  | { type: 'zoned'; instantMs: number; utcOffsetMinutes: number }
  | { type: 'clock'; clockMs: number }
  | { type: 'instant'; instantMs: number };

export interface PixelSize {
  width: number;
  height: number;
}

export interface Capture {
  position: Position | null;
  captureTime: CaptureTime | null;
}

/** `width` and `height` are the upright size. */
export interface MediaMetadata extends PixelSize, Capture {
  kind: MediaKind;
  durationSec: number | null;
}

export type RejectionReason =
  | 'unsupportedType'
  | 'corruptFile'
  | 'photoTooLarge'
  | 'tooManyPixels'
  | 'videoTooLarge'
  | 'videoTooLong';

export type MediaInspection =
  | { ok: true; format: MediaFormat; metadata: MediaMetadata }
  | { ok: false; reason: RejectionReason };

export class MediaFormatError extends Error {
  constructor(
    readonly reason: 'unsupportedType' | 'corruptFile',
    message: string,
  ) {
    super(message);
  }
}
