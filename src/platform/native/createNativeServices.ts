import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { networkTransport } from '../../api/networkTransport';
import { createServerPushChannel } from '../../sync';
import type { Services } from '../services';
import { backgroundScheduler } from './backgroundScheduler';
import { AndroidDateTimePicker } from './dateTime/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTime/IosDateTimePicker';
import { createDeepLinkSource, type NativeDeepLinkSource } from './deepLinks';
import { clipboard, getDeviceName, lifecycle, shareSheet } from './device';
import { fileSystem } from './files/fileSystem';
import { fileTransfer } from './files/fileTransfer';
import { photoLibrary } from './files/photoLibrary';
import { sharedMedia } from './files/sharedMedia';
import { createLocationProvider } from './location';
import { RouteMap } from './map/RouteMap';
import { createTileCache } from './map/tileCache';
import { createNetworkMonitor } from './network';
import {
  createNotificationPresenter,
  type NativeNotificationPresenter,
} from './notificationPresenter';
import { createPermissions } from './permissions';
import { AndroidQrScanner } from './qr/AndroidQrScanner';
import { IosQrScanner } from './qr/IosQrScanner';
import { secureStorage } from './secureStorage';
import { VideoPlayer } from './VideoPlayer';

interface NativeServices extends Services {
  deepLinks: NativeDeepLinkSource;
  notificationPresenter: NativeNotificationPresenter;
}

export function createNativeServices(): NativeServices {
  const isIos = Platform.OS === 'ios';
  return {
    deviceName: getDeviceName(),
    // The default export is the legacy store, which Android caps at 6 MB.
    storage: createAsyncStorage('roampost'),
    secureStorage,
    lifecycle,
    network: createNetworkMonitor(),
    serverTransport: networkTransport,
    fileSystem,
    fileTransfer,
    photoLibrary,
    sharedMedia,
    createPushChannel: createServerPushChannel,
    notificationPresenter: createNotificationPresenter(),
    backgroundScheduler,
    location: createLocationProvider(),
    permissions: createPermissions(),
    clipboard,
    shareSheet,
    deepLinks: createDeepLinkSource(),
    tileCache: createTileCache(),
    RouteMap,
    VideoPlayer,
    QrScanner: isIos ? IosQrScanner : AndroidQrScanner,
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
