import { createApi, getHealth } from '../src/api';
import {
  clickButton,
  followInReader,
  getDialog,
  getStepCard,
  openReader,
} from './flows/reader';
import { createPhoto, expect, test } from './support';

// The gateway answers 404 outside this path, which fails the test.
test.use({ serverPath: '/trips' });
// One worker runs all of these tests, so only one such server starts.
test.describe.configure({ mode: 'default' });

test('a device syncs with a server under a path', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  await ownerDevice.getText(trip.title).tap();

  await ownerApi.createStep(trip.id, { placeName: 'Florence' });

  await expect(ownerDevice.getText('Florence')).toBeVisible();
});

test('a request outside the path gets a 404 page', async ({ server }) => {
  const api = createApi({ serverUrl: new URL(server.url).origin });

  await expect(getHealth(api)).rejects.toMatchObject({ status: 404 });
});

test('reader, API, media and socket keep the path of the server', async ({
  page,
  server,
  ownerApi,
  trip,
}) => {
  const shareUrl = await ownerApi.getShareUrl(trip.id);
  await openReader(page, shareUrl);
  await followInReader(page);
  await clickButton(page, 'Close');

  const step = await ownerApi.createStep(trip.id, {
    placeName: 'Florence',
    media: [await createPhoto(), await createPhoto()],
  });
  await expect(
    getStepCard(page, 'Florence').locator('img').last(),
  ).toHaveJSProperty('naturalWidth', 480);
  await clickButton(page, 'Pin: Florence');
  await page.reload();

  await expect(getDialog(page, 'Florence')).toBeVisible();
  await expect(page).toHaveURL(`${shareUrl}/steps/${step.id}`);
  expect(shareUrl).toContain('/trips/t/');
  expect(server.gateway.hasInjectedFault).toBe(false);
});
