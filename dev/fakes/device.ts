import type { Position } from '../../src/domain/types';
import type {
  AppLifecycle,
  BackgroundScheduler,
  Clipboard,
  DeepLinkSource,
  LocationProvider,
  NetworkMonitor,
  NetworkState,
  PermissionName,
  Permissions,
  PermissionStatus,
  ShareSheet,
  TileCache,
} from '../../src/platform/device';
import { Emitter } from './Emitter';

export class FakeAppLifecycle extends Emitter<boolean> implements AppLifecycle {
  private isInForeground = true;

  isForeground(): boolean {
    return this.isInForeground;
  }

  setForeground(isForeground: boolean): void {
    this.isInForeground = isForeground;
    this.emitValue(isForeground);
  }
}

export class FakeNetworkMonitor
  extends Emitter<NetworkState>
  implements NetworkMonitor
{
  state: NetworkState = { isConnected: true, isWifi: true };

  async getState(): Promise<NetworkState> {
    return this.state;
  }

  setState(changes: Partial<NetworkState>): void {
    this.state = { ...this.state, ...changes };
    this.emitValue(this.state);
  }
}

export class FakeBackgroundScheduler implements BackgroundScheduler {
  /** A test calls `runBackgroundSync` itself. */
  async schedule(): Promise<void> {}
}

export class FakeLocationProvider implements LocationProvider {
  /** Null makes the request fail. */
  position: Position | null = { lat: 46.948, lon: 7.447 };

  async getCurrentPosition(): Promise<Position> {
    if (!this.position) {
      throw new Error('No position is available');
    }
    return this.position;
  }
}

/** The user grants every prompt. */
export class FakePermissions implements Permissions {
  openSettingsCount = 0;
  private readonly statuses = new Map<PermissionName, PermissionStatus>();

  setStatus(name: PermissionName, status: PermissionStatus): void {
    this.statuses.set(name, status);
  }

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    return this.statuses.get(name) ?? 'granted';
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    if (this.statuses.get(name) === 'requestable') {
      this.setStatus(name, 'granted');
    }
    return this.checkPermission(name);
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}

export class FakeClipboard implements Clipboard {
  text = '';

  async getText(): Promise<string> {
    return this.text;
  }

  setText(text: string): void {
    this.text = text;
  }
}

export class FakeShareSheet implements ShareSheet {
  readonly sharedTexts: string[] = [];

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }
}

export class FakeDeepLinkSource
  extends Emitter<string>
  implements DeepLinkSource
{
  initialUrl: string | null = null;

  async getInitialUrl(): Promise<string | null> {
    return this.initialUrl;
  }

  emitUrl(url: string): void {
    this.emitValue(url);
  }
}

export class FakeTileCache implements TileCache {
  byteLimit: number | null = null;
  clearCount = 0;

  async setByteLimit(byteLimit: number): Promise<void> {
    this.byteLimit = byteLimit;
  }

  async clearTiles(): Promise<void> {
    this.clearCount += 1;
  }
}
