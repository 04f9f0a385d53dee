import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { DESKTOP, openReader } from '../../e2e/flows/reader';
import { startStep, TEXT_LABEL } from '../../e2e/flows/steps';
import { getStepCard } from '../../e2e/flows/trips';
import { expect, test, type Device } from '../../e2e/support';
import { listTrips } from '../../src/api';
import type { MediaFile } from '../api/ApiAuthor';
import { createLibraryPhoto, LIBRARY_FILE_NAMES } from '../demo/libraryPhotos';
import { seedDemoTrips } from '../demo/seedDemoTrips';
import { ITALY } from '../fixtures/itineraries';
import { composeFrames, renderBrowserFrame, renderPhoneFrame } from './frames';

const MAX_IMAGE_BYTES = 400_000;
const STABILITY_INTERVAL_MS = 2000;
const STORY_STEP = ITALY.steps.find(step => step.placeName === 'Venice')!;
const HIGH_DENSITY = { deviceScaleFactor: 2 };

/** Returns a PNG once pictures, tiles and animations have stopped changing it. */
async function captureStablePage(page: Page): Promise<Buffer> {
  let previous = await page.screenshot();
  for (;;) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const current = await page.screenshot();
    if (current.equals(previous)) {
      return current;
    }
    previous = current;
  }
}

async function writeImage(fileName: string, jpeg: Buffer): Promise<void> {
  expect(jpeg.length, `Size of ${fileName}`).toBeLessThan(MAX_IMAGE_BYTES);
  await writeFile(`docs/images/${fileName}`, jpeg);
}

async function writeNewStep(device: Device): Promise<void> {
  const files: MediaFile[] = [];
  for (const fileName of LIBRARY_FILE_NAMES.slice(0, 4)) {
    const bytes = await createLibraryPhoto(fileName);
    files.push({ fileName, kind: 'photo', bytes });
    await device.addToLibrary(files.at(-1)!);
  }
  await startStep(device, files);
  await device.getField('Place').fill('Tropea');
  await device
    .getField(TEXT_LABEL)
    .fill('Red onions, white sand, and Stromboli smoking on the horizon.');
  await device.getText('Saved on this phone').waitFor();
}

async function captureAppFrames(device: Device): Promise<string[]> {
  const { page } = device;
  await device.getText(ITALY.title).waitFor();
  const trips = await captureStablePage(page);

  await device.getText(ITALY.title).tap();
  await device.getButton('Trip menu').waitFor();
  const tripView = await captureStablePage(page);

  await device.tapButton(`Day ${STORY_STEP.day}`);
  await getStepCard(device, STORY_STEP.placeName).tap();
  await page.getByTestId('day-pager').waitFor();
  const story = await captureStablePage(page);

  await device.tapButton('Close');
  await writeNewStep(device);
  const addStep = await captureStablePage(page);

  return [
    renderPhoneFrame(trips),
    renderPhoneFrame(tripView),
    renderPhoneFrame(story, 'dark'),
    renderPhoneFrame(addStep),
  ];
}

async function captureReader(page: Page, shareUrl: string): Promise<Buffer> {
  await openReader(page, shareUrl);
  // The tile server takes seconds to draw its first tile.
  await page.locator('.leaflet-tile-loaded').first().waitFor();
  const png = await captureStablePage(page);
  await page.close();
  return png;
}

test('writes the README images', async ({
  browser,
  createDevice,
  createPage,
  ownerApi,
  server,
}) => {
  await seedDemoTrips(ownerApi);
  const trips = await listTrips(ownerApi.api);
  const trip = trips.find(({ title }) => title === ITALY.title)!;
  const shareUrl = await ownerApi.getShareUrl(trip.id);

  const desktopPage = await createPage({
    ...DESKTOP,
    ...HIGH_DENSITY,
    viewport: { width: 1216, height: 819 },
  });
  const phonePage = await createPage({
    ...HIGH_DENSITY,
    viewport: { width: 390, height: 763 },
  });
  const readerFrames = [
    renderBrowserFrame(await captureReader(desktopPage, shareUrl)),
    renderPhoneFrame(await captureReader(phonePage, shareUrl), 'inset'),
  ];
  await writeImage('reader.jpg', await composeFrames(browser, readerFrames));

  const code = await server.admin.createOwnerCode();
  const login = { serverUrl: server.url, code };
  const device = await createDevice(login, {
    ...HIGH_DENSITY,
    viewport: { width: 430, height: 932 },
  });
  const appFrames = await captureAppFrames(device);
  await writeImage('app.jpg', await composeFrames(browser, appFrames));
});
