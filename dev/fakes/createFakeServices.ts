import type { Services } from '../../src/platform/services';
import { createServerPushChannel } from '../../src/sync';
import {
  InMemoryNetwork,
  type InMemoryServer,
  type ReachableServer,
} from '../in-memory-server';
import {
  FakeAppLifecycle,
  FakeBackgroundScheduler,
  FakeClipboard,
  FakeDeepLinkSource,
  FakeLocationProvider,
  FakeNetworkMonitor,
  FakePermissions,
  FakeShareSheet,
  FakeTileCache,
} from './device';
import { FakeFileSystem } from './FakeFileSystem';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakePhotoLibrary, FakeSharedMediaSource } from './library';
import { FakeNotificationPresenter } from './notifications';
import { FakeKeyValueStorage, FakeSecureStorage } from './storage';

export interface FakeServicesOptions extends Partial<Services> {
  server?: InMemoryServer;
  otherServers?: ReachableServer[];
}

export type FakeServices = ReturnType<typeof createFakeServices>;

const renderNothing = () => null;

/** One device. A shallow copy of the result is the same device after a restart. */
export function createFakeServices({
  server,
  otherServers = [],
  ...overrides
}: FakeServicesOptions = {}) {
  const fileSystem = new FakeFileSystem();
  const network = new FakeNetworkMonitor();
  const servers = server ? [server, ...otherServers] : otherServers;
  const serverTransport = new InMemoryNetwork(
    servers,
    () => network.state.isConnected,
  );
  const fakes = {
    deviceName: 'Test phone',
    storage: new FakeKeyValueStorage(),
    secureStorage: new FakeSecureStorage(),
    lifecycle: new FakeAppLifecycle(),
    network,
    serverTransport,
    fileSystem,
    fileTransfer: new FakeFileTransfer(serverTransport, fileSystem),
    photoLibrary: new FakePhotoLibrary(fileSystem),
    sharedMedia: new FakeSharedMediaSource(),
    createPushChannel: createServerPushChannel,
    notificationPresenter: new FakeNotificationPresenter(),
    backgroundScheduler: new FakeBackgroundScheduler(),
    location: new FakeLocationProvider(),
    permissions: new FakePermissions(),
    clipboard: new FakeClipboard(),
    shareSheet: new FakeShareSheet(),
    deepLinks: new FakeDeepLinkSource(),
    tileCache: new FakeTileCache(),
    RouteMap: renderNothing,
    VideoPlayer: renderNothing,
    QrScanner: renderNothing,
    DateTimePicker: renderNothing,
  } satisfies Services;
  return Object.assign(fakes, overrides);
}
