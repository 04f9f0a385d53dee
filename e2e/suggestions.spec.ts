import { createPhoto, expect, test, type Device } from './support';
import { getAssetTile, startStep, waitForSteps } from './flows/steps';

async function addPhotos(device: Device, dates: string[]) {
  const photos = [];
  for (const date of dates) {
    const photo = await createPhoto({ takenAt: `${date}T08:00:00Z` });
    await device.addToLibrary(photo);
    photos.push(photo);
  }
  return photos;
}

async function openSuggestions(device: Device) {
  await device.tapButton('Trip menu');
  await device.tapButton('Suggestions');
}

test('acceptance 10: of 4 photos from 1 to 5 June with 1 added, Suggestions shows 3', async ({
  createDevice,
  ownerApi,
  server,
}) => {
  const trip = await ownerApi.createTrip({ endDate: '2026-06-05' });
  const code = await server.admin.createOwnerCode();
  const device = await createDevice({ serverUrl: server.url, code });
  await addPhotos(device, ['2026-05-31', '2026-06-06']);
  const [addedPhoto, ...otherPhotos] = await addPhotos(device, [
    '2026-06-02',
    '2026-06-01',
    '2026-06-03',
    '2026-06-05',
  ]);
  await device.getText(trip.title).tap();
  await startStep(device, [addedPhoto!]);
  await device.tapButton('Done');
  await waitForSteps(ownerApi, trip, [1]);

  await openSuggestions(device);

  await expect(device.page.getByRole('checkbox')).toHaveCount(3);
  for (const photo of otherPhotos) {
    await expect(getAssetTile(device, photo)).toBeVisible();
  }
});

test('one tap turns suggestions of two days into two steps', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  await addPhotos(ownerDevice, ['2026-06-04', '2026-06-04', '2026-06-06']);
  await ownerDevice.getText(trip.title).tap();
  await openSuggestions(ownerDevice);
  await ownerDevice.tapButton('Select all: Day 4 · morning');
  await ownerDevice.tapButton('Select all: Day 6 · morning');

  await ownerDevice.tapButton('Add 3 photos as 2 steps');

  await expect(ownerDevice.getText('2 steps added')).toBeVisible();
  await waitForSteps(ownerApi, trip, [2, 1]);
});
