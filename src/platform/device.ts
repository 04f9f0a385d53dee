import type { Position } from '../domain/types';

export type Unsubscribe = () => void;

/** A value holds at most 2 MB, and a batch is not atomic. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface SecureStorage {
  /** Resolves to null for a missing secret and rejects on a read error. */
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  removeSecret(name: string): Promise<void>;
  /** The iOS keychain outlives an uninstall, so the first run clears it. */
  removeAllSecrets(): Promise<void>;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface NetworkState {
  isConnected: boolean;
  isWifi: boolean;
}

export interface NetworkMonitor {
  getState(): Promise<NetworkState>;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface BackgroundScheduler {
  /** Runs `task` whenever the system wakes the app, at most every 15 minutes. */
  schedule(task: () => Promise<void>): Promise<void>;
}

export interface LocationProvider {
  getCurrentPosition(): Promise<Position>;
}

export type PermissionName =
  'camera' | 'location' | 'notifications' | 'photoLibrary';

/** `requestable` can still prompt; `blocked` changes only in system settings. */
export type PermissionStatus =
  'granted' | 'limited' | 'requestable' | 'blocked';

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

/** The `roampost://` links that open the app. */
export interface DeepLinkSource {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** The map's own store of viewed tiles. */
export interface TileCache {
  setByteLimit(byteLimit: number): Promise<void>;
  clearTiles(): Promise<void>;
}
