import { parseShareLink } from '../../src/domain/links';
import type { LibraryAsset } from '../../src/platform/files';
import { getSyncClient } from '../../src/sync';
import { emitQrScan } from '../components/QrScanner';
import type { Login } from '../demo/logins';
import { importFiles } from './BrowserPhotoLibrary';
import type { BrowserServices } from './createBrowserServices';
import { deviceStore, INITIAL_DEVICE_STATE } from './deviceState';
import { addSharedBatch } from './sharedMedia';
import {
  backgroundTasks,
  linkListeners,
  pressListeners,
} from './systemServices';

const ALL_GRANTED = {
  camera: 'granted',
  location: 'granted',
  notifications: 'granted',
  photoLibrary: 'granted',
} as const;

declare global {
  interface Window {
    phone: PhoneControls;
  }
}

/** What happens to a phone outside the app. The panel and the tests call it. */
export class PhoneControls {
  readonly store = deviceStore;

  constructor(readonly services: BrowserServices) {}

  /** Signs in through the app's own commands, and grants every permission. */
  async signIn(login: Login): Promise<void> {
    deviceStore.setState({ permissions: ALL_GRANTED });
    const client = getSyncClient(this.services);
    await client.start();
    if ('code' in login) {
      await client.settings.updateSettings({ hasSeenRecoveryOffer: true });
      await client.session.connect(login);
      return;
    }
    for (const shareUrl of login.shareUrls) {
      const link = parseShareLink(shareUrl);
      if (!link.ok) {
        throw new Error(`shareUrl ${shareUrl} is ${link.reason}`);
      }
      await client.following.followTrip({ link: link.value, name: login.name });
    }
  }

  /** Deletes the app's data but not the photo library. Reload the page afterwards. */
  async uninstallApp(): Promise<void> {
    const { fileSystem, secureStorage, storage, tileCache } = this.services;
    getSyncClient(this.services).stop();
    await storage.removeMany(await storage.getAllKeys());
    await secureStorage.removeAllSecrets();
    await fileSystem.removeAllFiles();
    await tileCache.clearTiles();
    deviceStore.setState(INITIAL_DEVICE_STATE);
  }

  addLibraryFile(file: File, overrides?: Partial<LibraryAsset>) {
    return this.services.photoLibrary.addFile(file, overrides);
  }

  /** Leaves the app, shares `files` to it from another app, and returns. */
  async shareFiles(files: File[]): Promise<void> {
    deviceStore.setState({ isForeground: false });
    await addSharedBatch(await importFiles(this.services.fileSystem, files));
    deviceStore.setState({ isForeground: true });
  }

  openLink(url: string): void {
    deviceStore.setState({ isForeground: true });
    linkListeners.forEach(listener => listener(url));
  }

  scanQrCode(text: string): void {
    emitQrScan(text);
  }

  pressNotification(notificationId: string): void {
    const { notifications } = deviceStore.getState();
    const pressed = notifications.find(({ id }) => id === notificationId);
    if (!pressed) {
      throw new Error(`Notification ${notificationId} is not displayed`);
    }
    deviceStore.setState({
      isForeground: true,
      notifications: notifications.filter(other => other !== pressed),
    });
    pressListeners.forEach(listener => listener(pressed.target));
  }

  async runBackgroundTasks(): Promise<void> {
    await Promise.all([...backgroundTasks].map(task => task()));
  }
}
