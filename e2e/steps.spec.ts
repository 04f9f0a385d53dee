import type { MediaFile } from '../dev/api/ApiAuthor';
import { updateStep, type TripRecord } from '../src/api';
import { createPhoto, createVideo, expect, test, type Device } from './support';
import { openEditor, startStep, TEXT_LABEL, waitForSteps } from './flows/steps';

const MAP_NOTICE_HEIGHT = 56;
const FLORENCE = {
  lat: expect.closeTo(43.773, 4),
  lon: expect.closeTo(11.256, 4),
};

/** The library is told no position, so that only the file can supply it. */
async function pickFiles(device: Device, trip: TripRecord, files: MediaFile[]) {
  const createdAtMs = Date.parse('2026-06-09T12:00:00Z');
  for (const file of files) {
    await device.addToLibrary(file, { position: null, createdAtMs });
  }
  await device.getText(trip.title).tap();
  await startStep(device, files);
}

test("acceptance 3: one geotagged photo becomes a step at the photo's location and time", async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  await pickFiles(ownerDevice, trip, [await createPhoto()]);

  await ownerDevice.tapButton('Back');

  await expect(ownerDevice.getText(/^Tue 9 June · 11:20/)).toBeVisible();
  await expect.poll(() => ownerDevice.getMarkerPositions()).toEqual([FLORENCE]);
  expect(await waitForSteps(ownerApi, trip, [1])).toMatchObject([
    { ...FLORENCE, text: '', utcOffsetMinutes: 120 },
  ]);
});

test('a photo without GPS syncs once it has a pin and a time', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  await ownerApi.createStep(trip.id, { takenAt: '2026-06-01T10:00:00Z' });
  await pickFiles(ownerDevice, trip, [await createPhoto({ position: null })]);
  await expect(ownerDevice.getText('Needs location')).toBeVisible();

  await ownerDevice.tapButton('Set pin');
  const { width, height } = await ownerDevice.map.boundingBox();
  await ownerDevice.map.tap({
    position: { x: width / 2, y: (MAP_NOTICE_HEIGHT + height) / 2 },
  });
  await ownerDevice.tapButton('Use this location');
  await ownerDevice.tapButton(/^Time/);
  await ownerDevice.pickDateTime('2026-06-10T18:45');
  await ownerDevice.tapButton('Done');

  // The map opens with the previous step centred below its notice.
  const [, step] = await waitForSteps(ownerApi, trip, [0, 1]);
  expect(step).toMatchObject({
    lat: expect.closeTo(43.773, 1),
    lon: expect.closeTo(11.256, 1),
  });
  expect(Date.parse(step!.takenAt)).toBe(Date.parse('2026-06-10T16:45:00Z'));
});

test('text typed before the app is killed reaches the server', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  await pickFiles(ownerDevice, trip, [await createPhoto()]);
  await ownerDevice.getField(TEXT_LABEL).pressSequentially('Up the dome');
  await ownerDevice.getText('Saved on this phone').waitFor();

  await ownerDevice.restart();

  await expect
    .poll(async () => (await ownerApi.getTripContent(trip.id)).steps)
    .toMatchObject([
      { text: 'Up the dome', media: [{ processingState: 'ready' }] },
    ]);
});

test('editing changes the text and the media of a step', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  const { media } = await ownerApi.createStep(trip.id, {
    placeName: 'Florence',
    media: [await createPhoto(), await createPhoto(), await createPhoto()],
  });
  await openEditor(ownerDevice, trip, 'Florence');

  await ownerDevice.getField(TEXT_LABEL).fill('Up the dome');
  await ownerDevice.tapButton('Photo 3 of 3');
  await ownerDevice.tapButton('Make it the cover');
  await ownerDevice.getButton('Make it the cover').waitFor({ state: 'hidden' });
  await ownerDevice.tapButton('Photo 2 of 3');
  await ownerDevice.tapButton('Remove from step');
  await ownerDevice.tapButton('Remove');
  await ownerDevice.tapButton('Done');

  await expect
    .poll(async () => (await ownerApi.getTripContent(trip.id)).steps)
    .toMatchObject([
      {
        text: 'Up the dome',
        media: [{ id: media[2]!.id }, { id: media[1]!.id }],
      },
    ]);
});

test('dragging a photo onto the first tile makes it the cover', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  const { page } = ownerDevice;
  const { media } = await ownerApi.createStep(trip.id, {
    placeName: 'Florence',
    media: [await createPhoto(), await createPhoto()],
  });
  await openEditor(ownerDevice, trip, 'Florence');
  const draggedTile = ownerDevice.getButton('Photo 2 of 2');
  const target = (await ownerDevice.getButton('Photo 1 of 2').boundingBox())!;

  await draggedTile.hover();
  await page.mouse.down();
  // A lifted tile grows.
  await expect
    .poll(async () => (await draggedTile.boundingBox())!.width)
    .toBeGreaterThan(target.width + 1);
  await page.mouse.move(target.x + 50, target.y + 50, { steps: 8 });
  await page.mouse.up();
  await ownerDevice.tapButton('Done');

  await expect
    .poll(async () => (await ownerApi.getTripContent(trip.id)).steps)
    .toMatchObject([{ media: [{ id: media[1]!.id }, { id: media[0]!.id }] }]);
});

test('deleting removes the step from the server', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  await ownerApi.createStep(trip.id, { placeName: 'Florence' });
  await openEditor(ownerDevice, trip, 'Florence');

  await ownerDevice.tapButton('Delete step');
  await ownerDevice.tapButton('Delete');

  await expect(
    ownerDevice.getText('Your route starts with a photo'),
  ).toBeVisible();
  await waitForSteps(ownerApi, trip, []);
});

test('a file that is not an image fails alone, with its reason', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  const document: MediaFile = {
    fileName: 'tickets.jpg',
    kind: 'photo',
    bytes: Buffer.from('%PDF-1.7 ferry tickets'),
  };

  await pickFiles(ownerDevice, trip, [document, await createPhoto()]);

  await expect(ownerDevice.getText('tickets.jpg')).toBeVisible();
  await expect(ownerDevice.getText(/^Not a photo or video/)).toBeVisible();
  await ownerDevice.tapButton('Done');
  await waitForSteps(ownerApi, trip, [1]);
});

test('a video is uploaded with its duration', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  await pickFiles(ownerDevice, trip, [
    await createVideo(),
    await createPhoto(),
  ]);
  await expect(ownerDevice.getButton('Video 1 of 2')).toContainText('0:02');

  await ownerDevice.tapButton('Done');

  const [step] = await waitForSteps(ownerApi, trip, [2]);
  expect(step!.media[0]).toMatchObject({
    kind: 'video',
    durationSec: expect.closeTo(2, 0),
  });
});

test('a shared photo lands in the trip of its date, which can be changed', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  const otherTrip = await ownerApi.createTrip({
    title: 'Scotland by bike',
    startDate: '2026-08-01',
    endDate: '2026-08-15',
  });
  await ownerDevice.restart();
  await ownerDevice.getText(otherTrip.title).waitFor();

  await ownerDevice.shareIntoApp([await createPhoto()]);
  const tripField = ownerDevice.getButton('Trip');
  await expect(tripField).toHaveText(trip.title);
  await tripField.tap();
  await ownerDevice.tapButton(new RegExp(`^${otherTrip.title}`));
  await expect(tripField).toHaveText(otherTrip.title);
  await ownerDevice.tapButton('Done');

  expect(await waitForSteps(ownerApi, otherTrip, [1])).toMatchObject([
    FLORENCE,
  ]);
  await waitForSteps(ownerApi, trip, []);
});

test('a text that someone else changed meanwhile shows both versions', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  const step = await ownerApi.createStep(trip.id, {
    placeName: 'Florence',
    text: 'First draft',
  });
  await openEditor(ownerDevice, trip, 'Florence');
  await ownerDevice.setAirplaneMode(true);
  await ownerDevice.getField(TEXT_LABEL).fill('Mine');
  await ownerDevice.tapButton('Done');
  await ownerDevice.tapButton('Close');
  await updateStep(ownerApi.api, step.id, {
    text: 'Theirs',
    previousText: step.text,
  });

  await ownerDevice.setAirplaneMode(false);
  await ownerDevice.tapButton(/^Failed/);
  await expect(ownerDevice.getText('Theirs')).toBeVisible();
  await ownerDevice.page.getByRole('radio', { name: /^Both/ }).tap();
  await ownerDevice.tapButton('Keep both');

  await expect
    .poll(async () => (await ownerApi.getTripContent(trip.id)).steps)
    .toMatchObject([{ text: 'Mine\n\nTheirs' }]);
});
