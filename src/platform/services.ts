import type { ComponentType } from 'react';

import type {
  DateTimePickerProps,
  QrScannerProps,
  RouteMapProps,
  VideoPlayerProps,
} from './components';
import type {
  AppLifecycle,
  BackgroundScheduler,
  Clipboard,
  DeepLinkSource,
  KeyValueStorage,
  LocationProvider,
  NetworkMonitor,
  Permissions,
  SecureStorage,
  ShareSheet,
  TileCache,
} from './device';
import type {
  FileSystem,
  FileTransfer,
  PhotoLibrary,
  SharedMediaSource,
} from './files';
import type {
  NotificationFeed,
  NotificationPresenter,
  PushChannel,
} from './notifications';
import type { ServerTransport } from './transport';

/** Everything the app needs from the phone. The entry point passes it to `App`. */
export interface Services {
  /** Names this phone in the list of signed-in devices. */
  deviceName: string;
  storage: KeyValueStorage;
  secureStorage: SecureStorage;
  lifecycle: AppLifecycle;
  network: NetworkMonitor;
  serverTransport: ServerTransport;
  fileSystem: FileSystem;
  fileTransfer: FileTransfer;
  photoLibrary: PhotoLibrary;
  sharedMedia: SharedMediaSource;
  createPushChannel(feed: NotificationFeed): PushChannel;
  notificationPresenter: NotificationPresenter;
  backgroundScheduler: BackgroundScheduler;
  location: LocationProvider;
  permissions: Permissions;
  clipboard: Clipboard;
  shareSheet: ShareSheet;
  deepLinks: DeepLinkSource;
  tileCache: TileCache;
  RouteMap: ComponentType<RouteMapProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  QrScanner: ComponentType<QrScannerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
