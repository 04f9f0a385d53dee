import type { Health } from '../api';
import type { AuthorRole, MediaKind } from '../domain/types';
import { isServerOutdated } from '../domain/version';
import type { KeyValueStorage } from '../platform/device';
import { PersistedStore } from './PersistedStore';

export interface Session {
  serverUrl: string;
  userId: string;
  name: string;
  role: AuthorRole;
}

export interface SessionState {
  session: Session | null;
  /** The server refused the token; the user's trips and outbox are kept. */
  isExpired: boolean;
}

export interface FollowedTrip {
  tripId: string;
  serverUrl: string;
  followerId: string;
  name: string;
  isEnded: boolean;
}

export interface Settings {
  notificationsEnabled: boolean;
  videosOnWifiOnly: boolean;
  cacheByteLimit: number;
  /** The name last used to follow a trip. */
  displayName: string;
  hasSeenRecoveryOffer: boolean;
}

export interface ServerInfo extends Health {
  url: string;
  isOutdated: boolean;
}

export function toServerInfo(url: string, health: Health): ServerInfo {
  return { ...health, url, isOutdated: isServerOutdated(health.version) };
}

/** A token that the phone no longer uses but the server still accepts. */
export interface PendingRevocation {
  id: string;
  serverUrl: string;
  /** Null for an author's session. */
  followerId: string | null;
}

export interface MissingMedia {
  stepId: string;
  placeName: string | null;
  takenAt: string;
  kind: MediaKind;
}

/** What the phone did after the server was restored from a backup. */
export interface RestoreReport {
  tripId: string;
  tripTitle: string;
  resentStepCount: number;
  missingMedia: MissingMedia[];
}

export interface AppStores {
  session: PersistedStore<SessionState>;
  /** By user id, the server address that the user's work on this phone belongs to. */
  userServerUrls: PersistedStore<Record<string, string>>;
  /** Keyed by trip id. */
  followedTrips: PersistedStore<Record<string, FollowedTrip>>;
  /** Keyed by server URL. */
  servers: PersistedStore<Record<string, Health>>;
  settings: PersistedStore<Settings>;
  revocations: PersistedStore<Record<string, PendingRevocation>>;
  /** Keyed by trip id. */
  restoreReports: PersistedStore<Record<string, RestoreReport>>;
}

const DEFAULT_SETTINGS: Settings = {
  notificationsEnabled: true,
  videosOnWifiOnly: false,
  cacheByteLimit: 500_000_000,
  displayName: '',
  hasSeenRecoveryOffer: false,
};

export function createAppStores(storage: KeyValueStorage): AppStores {
  return {
    session: new PersistedStore<SessionState>(storage, 'session', {
      session: null,
      isExpired: false,
    }),
    userServerUrls: new PersistedStore(storage, 'userServerUrls', {}),
    followedTrips: new PersistedStore(storage, 'followedTrips', {}),
    servers: new PersistedStore(storage, 'servers', {}),
    settings: new PersistedStore(storage, 'settings', DEFAULT_SETTINGS),
    revocations: new PersistedStore(storage, 'revocations', {}),
    restoreReports: new PersistedStore(storage, 'restoreReports', {}),
  };
}
