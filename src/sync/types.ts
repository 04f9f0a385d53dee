import type { ApiError, ApiErrorCode, NotificationRecord } from '../api';
import type { CaptureTime } from '../domain/metadata/types';
import type { Viewer } from '../domain/permissions';
import type {
  MediaKind,
  Position,
  Step,
  SyncState,
  Trip,
  ZonedTime,
} from '../domain/types';
import type { ImportedFile, LibraryAsset } from '../platform/files';

export type FailureCode = ApiErrorCode | 'file_unavailable';

export interface SyncSummary {
  state: SyncState;
  pendingCount: number;
  uploadedMediaCount: number;
  totalMediaCount: number;
  needsLocation: boolean;
  hasConflict: boolean;
}

export interface StepSync extends SyncSummary {
  uploadedFraction: number;
}

export interface TripListEntry {
  trip: Trip;
  viewer: Viewer;
  /** The follower's link was revoked; the cached trip stays readable. */
  isEnded: boolean;
  serverUrl: string;
  sync: SyncSummary;
}

export interface TripListStatus {
  isLoading: boolean;
  error: ApiError | null;
}

export type TripState =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'error'; error: ApiError }
  | {
      status: 'ready';
      trip: Trip;
      /** Sorted by instant, then id. */
      steps: Step[];
      viewer: Viewer;
      isEnded: boolean;
      refreshError: ApiError | null;
    };

export type TripFields = Pick<
  Trip,
  'title' | 'description' | 'startDate' | 'endDate'
>;

export interface StepFields extends ZonedTime {
  position: Position | null;
  placeName: string | null;
  text: string;
}

/** Marks the fields that the metadata of a later medium must not overwrite. */
export interface DraftFlags {
  isPositionManual: boolean;
  isTimeManual: boolean;
}

export interface StepDraft extends DraftFlags {
  tripId: string;
  canMove: boolean;
}

export type MediaSource =
  | { type: 'library'; asset: LibraryAsset }
  | { type: 'file'; file: ImportedFile; kind: MediaKind };

export interface MediaDetails {
  kind: MediaKind;
  width: number | null;
  height: number | null;
  durationSec: number | null;
  takenAt: string | null;
  /** The time as the file states it, from which a step is re-zoned. */
  captureTime: CaptureTime | null;
  position: Position | null;
}

export interface NewMedia {
  source: MediaSource;
  /** Without details, the `MediaInspector` reads them from the copied file. */
  details?: MediaDetails;
}

export interface CopiedMedia {
  tripId: string;
  stepId: string;
  mediaId: string;
  path: string;
  byteSize: number;
  source: MediaSource;
}

/** Resolves to null to remove the medium from its step. */
export type MediaInspector = (
  media: CopiedMedia,
) => Promise<MediaDetails | null>;

export interface PendingMedia {
  mediaId: string;
  isImporting: boolean;
  details: MediaDetails | null;
  failureCode: FailureCode | null;
}

export type MediaUri =
  | { status: 'ready'; uri: string }
  | { status: 'loading' }
  | { status: 'unavailable' };

export type OutboxOperation =
  | 'saveTrip'
  | 'deleteTrip'
  | 'createStep'
  | 'updateStep'
  | 'deleteStep'
  | 'uploadMedia'
  | 'updateMedia'
  | 'deleteMedia'
  | 'comment'
  | 'deleteComment';

export type OutboxStatus =
  | 'waiting'
  | 'sending'
  | 'offline'
  | 'waitingForWifi'
  | 'needsLocation'
  | 'retrying'
  | 'serverOutdated'
  | 'signedOut'
  | 'conflict'
  | 'failed';

export interface OutboxEntry {
  id: string;
  operation: OutboxOperation;
  status: OutboxStatus;
  failureCode: FailureCode | null;
  nextAttemptAtMs: number | null;
  /** False for a write to a followed trip. */
  isAuthored: boolean;
  tripId: string;
  tripTitle: string;
  stepId: string | null;
  /** The place name, step text, comment text or trip title. */
  text: string | null;
  /** The whole text of a step or comment, which the user can copy when the write is refused. */
  unsentText: string | null;
  media: { id: string; kind: MediaKind; byteSize: number | null } | null;
}

export interface EditConflict {
  localText: string;
  serverText: string;
}

export type AppNotification = NotificationRecord;
