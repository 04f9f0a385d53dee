import type { Services } from '../../src/platform/services';
import { createServerPushChannel } from '../../src/sync';
import { browserComponents } from '../components';
import { clearCachedTiles } from '../components/CachedTileLayer';
import { BrowserFileSystem } from './BrowserFileSystem';
import { BrowserPhotoLibrary } from './BrowserPhotoLibrary';
import { sharedMedia } from './sharedMedia';
import { secureStorage, storage } from './storage';
import { systemServices } from './systemServices';
import { createFileTransfer, serverTransport } from './transport';

export interface BrowserServices extends Services {
  fileSystem: BrowserFileSystem;
  photoLibrary: BrowserPhotoLibrary;
}

export async function createBrowserServices(): Promise<BrowserServices> {
  const fileSystem = await BrowserFileSystem.load();
  return {
    ...systemServices,
    ...browserComponents,
    deviceName: 'Preview phone',
    storage,
    secureStorage,
    serverTransport,
    fileSystem,
    fileTransfer: createFileTransfer(fileSystem),
    photoLibrary: new BrowserPhotoLibrary(fileSystem),
    sharedMedia,
    createPushChannel: createServerPushChannel,
    // The browser's storage quota is the only limit on cached tiles.
    tileCache: { setByteLimit: async () => {}, clearTiles: clearCachedTiles },
  };
}
