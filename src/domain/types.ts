export interface Position {
  lat: number;
  lon: number;
}

/** `east` exceeds 180 when the box crosses the 180th meridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** An ISO 8601 instant and the UTC offset of the clock at its location. */
export interface ZonedTime {
  takenAt: string;
  utcOffsetMinutes: number;
}

export type AuthorRole = 'owner' | 'coauthor';
export type TripRole = AuthorRole | 'follower' | 'linkReader';
export type MediaKind = 'photo' | 'video';
export type ImageVariant = 'icon' | 'thumbnail' | 'preview';
export type MediaVariant = ImageVariant | 'playback' | 'original';
export type ProcessingState = 'uploading' | 'processing' | 'ready' | 'failed';

/** Derived from the outbox, never stored. */
export type SyncState = 'local' | 'uploading' | 'synced' | 'failed';

export interface TripAuthor {
  id: string;
  name: string;
  /** False for a removed co-author, whose steps remain. */
  isActive: boolean;
}

export interface Trip {
  id: string;
  title: string;
  description: string | null;
  /** Inclusive calendar dates as `YYYY-MM-DD`. */
  startDate: string;
  endDate: string | null;
  ownerId: string;
  authors: TripAuthor[];
  stepCount: number;
  distanceKm: number;
  coverMediaId: string | null;
  coverColor: string | null;
}

export interface Media {
  id: string;
  kind: MediaKind;
  /** Upright size in pixels; null until the file has been measured. */
  width: number | null;
  height: number | null;
  durationSec: number | null;
  takenAt: string | null;
  order: number;
  dominantColor: string | null;
  processingState: ProcessingState;
  /** Only authors receive the fields below. */
  assetId?: string | null;
  byteSize?: number;
  failureCode?: string | null;
}

/** A step as screens see it: the cached record with pending writes applied. */
export interface Step extends ZonedTime {
  id: string;
  tripId: string;
  authorId: string;
  /** Null while a step on this device still needs a location. */
  position: Position | null;
  placeName: string | null;
  text: string;
  createdAt: string;
  /** Sorted by `order`. */
  media: Media[];
  syncState: SyncState;
}

export interface Comment {
  id: string;
  stepId: string;
  authorKind: 'user' | 'follower';
  authorRef: string;
  authorName: string;
  text: string;
  createdAt: string;
  syncState: SyncState;
}
