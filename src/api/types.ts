import type {
  AuthorRole,
  Media,
  MediaKind,
  MediaVariant,
  Trip,
} from '../domain/types';

export interface Health {
  version: string;
  epoch: string;
  tileUrl: string;
  tileAttribution: string;
  emailEnabled: boolean;
}
export interface AuthRequest {
  code: string;
  name?: string;
  deviceName: string;
  requestId?: string;
}
export interface AuthReply {
  sessionToken: string;
  userId: string;
  role: AuthorRole;
  name: string;
}
export interface Profile {
  id: string;
  name: string;
  role: AuthorRole;
  hasRecoveryCode: boolean;
}
export interface Device {
  id: string;
  name: string;
  createdAt: string;
  lastSeenAt: string;
  isCurrent: boolean;
}
export interface ExpiringCode {
  code: string;
  expiresAt: string;
}
export interface RecoveryCode {
  code: string;
}
export interface ServerStatus {
  version: string;
  freeBytes: number;
  totalBytes: number;
  lastBackupAt: string | null;
}
export interface TripRecord extends Trip {
  stopCount: number;
  revision: number;
  createdAt: string;
  updatedAt: string;
}
export type TripRequest = Pick<
  Trip,
  'title' | 'description' | 'startDate' | 'endDate'
>;
export type TripPatch = Partial<TripRequest>;
export interface TripAuthorRecord {
  id: string;
  name: string;
  role: AuthorRole;
}
export interface StepRecord {
  id: string;
  tripId: string;
  authorId: string;
  lat: number;
  lon: number;
  placeName: string | null;
  takenAt: string;
  utcOffsetMinutes: number;
  text: string;
  stopId: string;
  createdAt: string;
  revision: number;
  media: Media[];
}
export type StepRequest = Pick<
  StepRecord,
  | 'tripId'
  | 'lat'
  | 'lon'
  | 'placeName'
  | 'takenAt'
  | 'utcOffsetMinutes'
  | 'text'
> & { expectedMediaCount: number };
export type StepPatch = Partial<
  Omit<StepRequest, 'tripId' | 'expectedMediaCount'>
> & { previousText?: string };
export interface CommentRecord {
  id: string;
  stepId: string;
  authorKind: 'user' | 'follower';
  authorRef: string;
  authorName: string;
  text: string;
  createdAt: string;
  revision: number;
}
export interface CommentRequest {
  stepId: string;
  text: string;
}
export interface ViewRequest {
  deviceId: string;
  day: string;
}
export interface SyncPage {
  epoch: string;
  revision: number;
  hasMore: boolean;
  trip: TripRecord;
  steps: StepRecord[];
  deletedStepIds: string[];
  comments: CommentRecord[];
  deletedCommentIds: string[];
}
export interface MediaRequest {
  id: string;
  stepId: string;
  kind: MediaKind;
  byteSize: number;
  sha256: string;
  takenAt: string | null;
  assetId: string | null;
  order: number;
}
export interface UploadState {
  id: string;
  uploadOffset: number;
}
export interface MediaManifestEntry {
  id: string;
  stepId: string;
  kind: MediaKind;
  variant: MediaVariant;
  byteSize: number;
  mimeType: string;
}
export interface ShareLinkRecord {
  shareToken: string | null;
  url: string | null;
}
export interface FollowRequest {
  shareToken: string;
  name: string;
  requestId?: string;
}
export interface FollowReply {
  followerToken: string;
  followerId: string;
  tripId: string;
}
export interface TripStats {
  followers: {
    id: string;
    name: string;
    joinedAt: string;
    lastSeenAt: string;
  }[];
  steps: { stepId: string; viewCount: number }[];
}
export interface EmailSubscription {
  email: string | null;
  isConfirmed: boolean;
}
export interface NotificationRecord {
  id: string;
  type: 'new_step' | 'new_comment';
  tripId: string;
  stepId: string;
  commentId: string | null;
  read: boolean;
  createdAt: string;
  actorName: string;
  tripTitle: string;
  placeName: string | null;
  commentText: string | null;
  coverMediaId: string | null;
}
export interface NotificationPage {
  results: NotificationRecord[];
  unreadCount: number;
  next: string | null;
}
