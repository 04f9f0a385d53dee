import { createHash } from 'node:crypto';
import path from 'node:path';

import type { Locator } from '@playwright/test';

import type { ApiAuthor } from '../dev/api/ApiAuthor';
import type { FakePhotoServer } from '../dev/photo-server/FakePhotoServer';
import { startPhotoServer } from '../dev/photo-server/startPhotoServer';
import type { TripRecord } from '../src/api';
import { confirmDialog, openTab, openTripMenuItem } from './flows/social';
import { getStepCard, openTrip } from './flows/trips';
import {
  createPhoto,
  createVideo,
  expect,
  readMediaFile,
  test as baseTest,
  type Device,
} from './support';

const test = baseTest.extend<{ photoServer: FakePhotoServer }>({
  photoServer: async ({ monitor }, provide) => {
    const { photoServer, stop } = await startPhotoServer();
    monitor.allowHost(photoServer.url);
    await provide(photoServer);
    stop();
  },
});

async function addPhotos(api: ApiAuthor, trip: TripRecord, count: number) {
  const media = await Promise.all(
    Array.from({ length: count }, () => createPhoto()),
  );
  await api.createStep(trip.id, { placeName: 'Florence', media });
  return media;
}

function openExport(device: Device, trip: TripRecord) {
  return openTripMenuItem(device, trip, 'Export');
}

async function connectPhotoServer(device: Device, server: FakePhotoServer) {
  await openTab(device, 'Settings');
  await device.tapButton(/^Photo server/);
  await device.getField('Address').fill(server.url);
  await device.page.getByLabel('API key', { exact: true }).fill(server.apiKey);
  await device.tapButton('Test and save');
  await device.getText(/^Connected to Immich/).waitFor();
  await device.tapButton('Back');
  await openTab(device, 'Trips');
}

async function clearCache(device: Device) {
  await openTab(device, 'Settings');
  await device.tapButton(/^Offline cache/);
  await device.tapButton('Clear cache');
  await confirmDialog(device, 'Clear cache');
  await device.getText('Cache cleared').waitFor();
}

function listAlbums({ albums }: FakePhotoServer) {
  return albums.map(({ albumName, assetIds }) => [albumName, assetIds.length]);
}

test('acceptance 12: exporting 10 photos shows 10 of 10 done and an album named after the trip', async ({
  ownerApi,
  ownerDevice,
  photoServer,
  trip,
}) => {
  const photos = await addPhotos(ownerApi, trip, 10);
  await connectPhotoServer(ownerDevice, photoServer);
  await openExport(ownerDevice, trip);

  await ownerDevice.tapButton('Send to photo server');

  await expect(ownerDevice.getText('10 of 10 done')).toBeVisible();
  expect(listAlbums(photoServer)).toEqual([[trip.title, 10]]);
  expect(photoServer.assets.map(({ sha1 }) => sha1)).toEqual(
    photos.map(({ bytes }) => createHash('sha1').update(bytes).digest('hex')),
  );
});

test('an export interrupted at item 5 finishes with 10 of 10 after a restart', async ({
  monitor,
  ownerApi,
  ownerDevice,
  photoServer,
  trip,
}) => {
  monitor.allowFailedRequests();
  await addPhotos(ownerApi, trip, 10);
  await connectPhotoServer(ownerDevice, photoServer);
  await openExport(ownerDevice, trip);
  photoServer.getFault = () => (photoServer.assets.length >= 5 ? 'drop' : null);
  await ownerDevice.tapButton('Send to photo server');
  await ownerDevice.getText(/^Can’t reach the photo server/).waitFor();
  photoServer.getFault = null;

  await ownerDevice.restart();
  await openExport(ownerDevice, trip);
  await expect(ownerDevice.getText('4 of 10 done')).toBeVisible();
  await ownerDevice.tapButton('Send 6 more');

  await expect(ownerDevice.getText('10 of 10 done')).toBeVisible();
  expect(photoServer.assets).toHaveLength(10);
  expect(listAlbums(photoServer)).toEqual([[trip.title, 10]]);
});

test('a title in Japanese with an emoji, a comma and a slash names both albums', async ({
  ownerApi,
  ownerDevice,
  photoServer,
}) => {
  const trip = await ownerApi.createTrip({ title: '東京, 京都/大阪 🗾' });
  await addPhotos(ownerApi, trip, 1);
  await ownerDevice.restart();
  await connectPhotoServer(ownerDevice, photoServer);
  await openExport(ownerDevice, trip);

  await ownerDevice.tapButton('Send to photo server');
  await ownerDevice.getText('1 of 1 done').waitFor();
  await ownerDevice.tapButton('Download album');
  await ownerDevice.tapButton(/^Save to photo library/);
  await ownerDevice.getText('Saved to photo library').waitFor();

  expect(listAlbums(photoServer)).toEqual([[trip.title, 1]]);
  expect(photoServer.assets[0].fileName).toMatch(/^\w+\.jpg$/);
  expect((await ownerDevice.getState()).albums).toEqual({
    [trip.title]: [expect.stringMatching(/^albums\/[\w-]+\/[\w-]+\.jpg$/)],
  });
});

function expectDecodedImage(container: Locator) {
  const image = container.locator('img').first();
  return expect
    .poll(() => image.evaluate((node: HTMLImageElement) => node.naturalWidth))
    .toBeGreaterThan(0);
}

/** Downloads a trip of two photos and a video, then views it from the album alone. */
async function checkAlbumInAirplaneMode(
  device: Device,
  trip: TripRecord,
  tabName: string,
) {
  const { page } = device;
  await openTab(device, tabName);
  await openExport(device, trip);
  await device.tapButton('Download album');
  await device.getText(/^2 photos and 1 video on this phone/).waitFor();

  await device.setAirplaneMode(true);
  await device.restart();
  await clearCache(device);
  await device.restart();
  await openTab(device, tabName);
  await openTrip(device, trip);
  await expectDecodedImage(device.mapMarkers);
  await expectDecodedImage(page.getByTestId('step-pager'));

  await getStepCard(device, 'Florence').tap();
  for (const name of ['1 of 3', '2 of 3']) {
    const photo = page.getByRole('img', { name: 'Photo: Florence' }).first();
    await page.getByRole('progressbar', { name }).waitFor();
    await expect(photo).toBeInViewport({ ratio: 1 });
    await expectDecodedImage(photo);
    await device.swipe('left');
  }
  const video = page.locator('video');
  await expect
    .poll(() => video.evaluate((node: HTMLVideoElement) => node.currentTime))
    .toBeGreaterThan(0);
}

test.describe('in airplane mode, pins, cards, photos and videos open', () => {
  test.beforeEach(async ({ ownerApi, trip }) => {
    const media = [
      await createPhoto(),
      await createPhoto(),
      await createVideo(),
    ];
    await ownerApi.createStep(trip.id, { placeName: 'Florence', media });
  });

  test("from an author's album", ({ ownerDevice, trip }) =>
    checkAlbumInAirplaneMode(ownerDevice, trip, 'Trips'));

  test("from a follower's album", ({ followerDevice, trip }) =>
    checkAlbumInAirplaneMode(followerDevice, trip, 'Following'));
});

const corpusDirectory = process.env.MEDIA_CORPUS_DIR;
if (corpusDirectory) {
  // Chromium decodes neither format, like some phones.
  test('an album of HEIC and HEVC originals opens in airplane mode', async ({
    ownerApi,
    ownerDevice,
    trip,
  }) => {
    const media = await Promise.all(
      [
        'iphone7.heic',
        'iphone-xr-portrait.heic',
        'iphone15pro-hevc-rotated.mov',
      ].map(fileName => readMediaFile(path.join(corpusDirectory, fileName))),
    );
    await ownerApi.createStep(trip.id, { placeName: 'Florence', media });

    await checkAlbumInAirplaneMode(ownerDevice, trip, 'Trips');
  });
}
