import { expect, type Locator, type Page } from '@playwright/test';

import type { MediaFile } from '../../dev/api/ApiAuthor';
import type { DeviceState } from '../../dev/browser/deviceState';
import type { Login } from '../../dev/demo/logins';
import type { Position } from '../../src/domain/types';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/platform/device';
import type { LibraryAsset } from '../../src/platform/files';
import type { BrowserMonitor } from './BrowserMonitor';
import { swipeAcross, type SwipeDirection } from './swipe';

const APP_START_TIMEOUT_MS = 90_000;
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

type Name = string | RegExp;

/** One phone: a browser context that runs the app. */
export class Device {
  constructor(
    readonly page: Page,
    private readonly monitor: BrowserMonitor,
  ) {}

  async start(previewUrl: string, login?: Login): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS,
    });
    const query = new URLSearchParams(
      login && { credentials: JSON.stringify(login) },
    );
    await this.page.goto(`${previewUrl}/?${query}`);
    await this.waitForApp();
  }

  /** Kills and starts the app, optionally as if by a link or a notification. */
  async restart(
    launch: Partial<Pick<DeviceState, 'launchUrl' | 'launchTarget'>> = {},
  ) {
    await this.setState(launch);
    await this.page.reload();
    await this.waitForApp();
  }

  /** Deletes the app's data and keeps the photo library. */
  async reinstall(): Promise<void> {
    await this.page.evaluate(() => window.phone.uninstallApp());
    await this.restart();
  }

  /** Matches whole texts, and ignores the screens below the top of the stack. */
  getText(text: Name): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: Name): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  tapButton(name: Name): Promise<void> {
    return this.getButton(name).tap();
  }

  swipe(direction: SwipeDirection, target?: Locator): Promise<void> {
    return swipeAcross(this.page, direction, target);
  }

  /** Answers the open picker with `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm`. */
  async pickDateTime(value: string): Promise<void> {
    const picker = this.page.getByTestId('date-time-picker');
    await picker.locator('input').fill(value);
    await picker.getByRole('button', { name: 'Done' }).tap();
  }

  get map(): Locator {
    return this.page.getByTestId('route-map').filter({ visible: true });
  }

  get mapMarkers(): Locator {
    return this.map.getByTestId('map-marker');
  }

  async getRoute(): Promise<Position[]> {
    return JSON.parse((await this.map.getAttribute('data-route'))!);
  }

  getMarkerPositions(): Promise<Position[]> {
    return this.mapMarkers.evaluateAll(markers =>
      markers.map(({ dataset }) => ({
        lat: Number(dataset.lat),
        lon: Number(dataset.lon),
      })),
    );
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.phone.store.getState());
  }

  async setState(changes: Partial<DeviceState>): Promise<void> {
    await this.page.evaluate(value => {
      window.phone.store.setState(value);
    }, changes);
  }

  setAirplaneMode(isAirplaneMode: boolean): Promise<void> {
    this.monitor.allowFailedRequests();
    return this.setState({ isAirplaneMode });
  }

  async setPermission(name: PermissionName, status: PermissionStatus) {
    const { permissions } = await this.getState();
    await this.setState({ permissions: { ...permissions, [name]: status } });
  }

  /** Resolves to the asset id. The library reads date and place from the file. */
  async addToLibrary(file: MediaFile, overrides?: Partial<LibraryAsset>) {
    return this.page.evaluate(
      ([files, asset]) => window.phone.addLibraryFile(files[0]!, asset),
      [await this.transferFiles([file]), overrides] as const,
    );
  }

  async shareIntoApp(files: MediaFile[]): Promise<void> {
    await this.page.evaluate(
      sharedFiles => window.phone.shareFiles(sharedFiles),
      await this.transferFiles(files),
    );
  }

  /** Taps `button`, which opens the system picker, and picks `files` there. */
  async pickInSystemPicker(button: Locator, files: MediaFile[]) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.tap(),
    ]);
    await chooser.setFiles(
      files.map(({ fileName, bytes }) => ({
        name: fileName,
        mimeType: 'application/octet-stream',
        buffer: bytes,
      })),
    );
  }

  openLink(url: string): Promise<void> {
    return this.page.evaluate(value => window.phone.openLink(value), url);
  }

  async scanQrCode(text: string): Promise<void> {
    await this.page.getByTestId('qr-scanner').waitFor();
    await this.page.evaluate(value => window.phone.scanQrCode(value), text);
  }

  /** Waits for a system notification whose title or body matches `pattern`. */
  async waitForNotification(pattern: RegExp) {
    const findNotification = async () =>
      (await this.getState()).notifications.find(({ title, body }) =>
        pattern.test(`${title}\n${body}`),
      );
    await expect
      .poll(findNotification, `A notification matches ${pattern}`)
      .toBeDefined();
    return (await findNotification())!;
  }

  async tapNotification(pattern: RegExp): Promise<void> {
    const { id } = await this.waitForNotification(pattern);
    await this.page.evaluate(
      value => window.phone.pressNotification(value),
      id,
    );
  }

  runBackgroundSync(): Promise<void> {
    return this.page.evaluate(() => window.phone.runBackgroundTasks());
  }

  /** Every screen but the splash screen has a button. */
  private async waitForApp(): Promise<void> {
    await this.page
      .getByRole('button')
      .first()
      .waitFor({ timeout: APP_START_TIMEOUT_MS });
  }

  private transferFiles(files: MediaFile[]) {
    return this.page.evaluateHandle(
      encodedFiles =>
        Promise.all(
          encodedFiles.map(async ({ fileName, base64 }) => {
            const response = await fetch(`data:;base64,${base64}`);
            return new File([await response.blob()], fileName);
          }),
        ),
      files.map(({ fileName, bytes }) => ({
        fileName,
        base64: bytes.toString('base64'),
      })),
    );
  }
}
