import {
  test as baseTest,
  expect,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { ApiAuthor } from '../../dev/api/ApiAuthor';
import type { Login } from '../../dev/demo/logins';
import type { ServerStack } from '../../dev/stack/ServerStack';
import {
  removeTemporaryStack,
  resetTemporaryStack,
  startTemporaryStack,
} from '../../dev/stack/temporaryStack';
import type { TripRecord } from '../../src/api';
import { BrowserMonitor } from './BrowserMonitor';
import { Device } from './Device';

const PHONE_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};

interface WorkerFixtures {
  /** Set this with `test.use` at the top of a file. */
  serverPath: string;
  workerStack: ServerStack;
}

interface TestFixtures {
  /** A newly installed server without an owner. */
  server: ServerStack;
  monitor: BrowserMonitor;
  /** Opens a phone-sized page in a new, monitored browser context. */
  createPage(options?: BrowserContextOptions): Promise<Page>;
  /** With a login, the device is signed in and has every permission. */
  createDevice(login?: Login, options?: BrowserContextOptions): Promise<Device>;
  /** Lea, the owner. */
  ownerApi: ApiAuthor;
  /** "Alps to Sicily", 1 to 20 June 2026, without steps. */
  trip: TripRecord;
  /** A fresh install. */
  device: Device;
  /** Lea's phone. It already lists `trip`. */
  ownerDevice: Device;
  /** The phone of Jonas, a co-author of `trip`. */
  coauthorDevice: Device;
  /** The phone of Mia, who follows `trip`. */
  followerDevice: Device;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  serverPath: ['', { option: true, scope: 'worker' }],
  workerStack: [
    async ({ serverPath }, provide) => {
      const stack = await startTemporaryStack({
        tileUrl: process.env.E2E_TILE_URL!,
        pathPrefix: serverPath,
        environment: {
          // Periodic tasks would make a test depend on the minute in which it runs.
          RUN_SCHEDULER: 'false',
          // CI images set this, and every Python process would then compile Django.
          PYTHONDONTWRITEBYTECODE: '',
          // CI runs as root, which Celery warns of.
          PYTHONWARNINGS: "ignore:You're running the worker with superuser",
        },
        logLine: console.log,
      });
      await provide(stack);
      await removeTemporaryStack(stack);
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  server: async ({ workerStack }, provide) => {
    await resetTemporaryStack(workerStack);
    await provide(workerStack);
  },
  monitor: async ({ server }, provide) => {
    const monitor = new BrowserMonitor();
    monitor.allowHost(process.env.E2E_PREVIEW_URL!);
    monitor.allowHost(process.env.E2E_TILE_URL!);
    monitor.allowHost(server.url);
    await provide(monitor);
    if (server.gateway.hasInjectedFault) {
      monitor.allowFailedRequests();
    }
    expect(monitor.listProblems(), 'Browser problems').toEqual([]);
  },
  context: async ({ context, monitor }, provide) => {
    monitor.watchContext(context);
    await provide(context);
  },
  createPage: async ({ browser, monitor }, provide) => {
    const pages: Page[] = [];
    await provide(async options => {
      const context = await browser.newContext({
        ...PHONE_OPTIONS,
        ...options,
      });
      monitor.watchContext(context);
      pages.push(await context.newPage());
      return pages.at(-1)!;
    });
    await Promise.all(pages.map(page => page.context().close()));
  },
  createDevice: async ({ createPage, monitor }, provide) => {
    await provide(async (login, options) => {
      const device = new Device(await createPage(options), monitor);
      await device.start(process.env.E2E_PREVIEW_URL!, login);
      return device;
    });
  },

  ownerApi: async ({ server }, provide) => {
    const code = await server.admin.createOwnerCode();
    await provide(await ApiAuthor.signIn(server.url, code, 'Lea'));
  },
  trip: async ({ ownerApi }, provide) => {
    await provide(await ownerApi.createTrip());
  },
  device: async ({ createDevice }, provide) => {
    await provide(await createDevice());
  },
  ownerDevice: async ({ createDevice, server, trip }, provide) => {
    const code = await server.admin.createOwnerCode();
    const device = await createDevice({ serverUrl: server.url, code });
    await device.getText(trip.title).waitFor();
    await provide(device);
  },
  coauthorDevice: async ({ createDevice, ownerApi, server, trip }, provide) => {
    const code = await ownerApi.createInviteCode(trip.id);
    await provide(
      await createDevice({ serverUrl: server.url, code, name: 'Jonas' }),
    );
  },
  followerDevice: async ({ createDevice, ownerApi, trip }, provide) => {
    const shareUrl = await ownerApi.getShareUrl(trip.id);
    await provide(await createDevice({ shareUrls: [shareUrl], name: 'Mia' }));
  },
});
