import { randomUUID } from 'node:crypto';

import type {
  CommentRecord,
  MediaRequest,
  Schemas,
  StepRecord,
  TripRecord,
} from '../../src/api';

export interface UserRow {
  id: string;
  name: string;
  role: Schemas['Role'];
  recoveryCode: string | null;
}

export interface DeviceRow {
  id: string;
  token: string;
  userId: string;
  name: string;
  createdAt: string;
}

export interface CodeRow {
  role: Schemas['Role'];
  /** The trip that an invite joins. */
  tripId?: string;
  /** The user that a device or sign-in code belongs to. */
  userId?: string;
}

export interface TripRow extends Pick<
  TripRecord,
  | 'id'
  | 'title'
  | 'description'
  | 'startDate'
  | 'endDate'
  | 'ownerId'
  | 'revision'
  | 'createdAt'
> {
  /** False for a removed co-author. */
  coauthors: Record<string, boolean>;
  shareToken: string | null;
  isDeleted: boolean;
}

export interface StepRow extends Omit<StepRecord, 'media' | 'stopId'> {
  isAnnounced: boolean;
  isDeleted: boolean;
}

export interface MediaRow extends MediaRequest {
  bytes: Uint8Array;
  processingState: Schemas['ProcessingState'];
  isDeleted: boolean;
}

export interface CommentRow extends CommentRecord {
  tripId: string;
  isDeleted: boolean;
}

export interface FollowerRow {
  id: string;
  token: string;
  tripId: string;
  name: string;
  shareToken: string;
  joinedAt: string;
  isRemoved: boolean;
}

export interface NotificationRow {
  id: string;
  recipientId: string;
  stepId: string;
  commentId: string | null;
  read: boolean;
  createdAt: string;
}

export interface Database {
  epoch: string;
  users: Map<string, UserRow>;
  devices: Map<string, DeviceRow>;
  codes: Map<string, CodeRow>;
  trips: Map<string, TripRow>;
  /** Trip ids by share token, revoked ones included. */
  shareTokens: Map<string, string>;
  steps: Map<string, StepRow>;
  media: Map<string, MediaRow>;
  comments: Map<string, CommentRow>;
  followers: Map<string, FollowerRow>;
  notifications: Map<string, NotificationRow>;
  /** `<device id>/<day>` entries by step id. */
  views: Map<string, Set<string>>;
  /** By user or follower id. */
  pushTokens: Map<string, string>;
  repliesByRequestId: Map<string, unknown>;
}

export function createDatabase(): Database {
  return {
    epoch: randomUUID(),
    users: new Map(),
    devices: new Map(),
    codes: new Map(),
    trips: new Map(),
    shareTokens: new Map(),
    steps: new Map(),
    media: new Map(),
    comments: new Map(),
    followers: new Map(),
    notifications: new Map(),
    views: new Map(),
    pushTokens: new Map(),
    repliesByRequestId: new Map(),
  };
}

export function listRows<Row>(
  table: Map<string, Row>,
  isMatch: (row: Row) => boolean,
): Row[] {
  return [...table.values()].filter(isMatch);
}

export function createToken(length = 32): string {
  return randomUUID().replaceAll('-', '').slice(0, length);
}

export function issueCode(
  database: Database,
  row: CodeRow,
): Schemas['IssuedCode'] {
  const code = createToken(8).toUpperCase();
  database.codes.set(code, row);
  return {
    code,
    expiresAt: new Date(Date.now() + 7 * 86_400_000).toISOString(),
  };
}
