import { listTrips } from '../src/api';
import { openTripMenuItem } from './flows/social';
import { startStep, waitForSteps } from './flows/steps';
import { getStepCard, openTrip } from './flows/trips';
import { createPhoto, expect, test } from './support';

const KM_PER_DEGREE_LAT = 111.195;

test('the owner creates a trip', async ({ ownerDevice, ownerApi }) => {
  await ownerDevice.tapButton('New trip');
  await ownerDevice.getField('Title').fill('Autumn in 京都 🍁');
  await ownerDevice.tapButton('Start date');
  await ownerDevice.pickDateTime('2025-11-02');
  await ownerDevice.tapButton('End date');
  await ownerDevice.pickDateTime('2025-11-24');
  await ownerDevice.tapButton('Create trip');

  await expect(
    ownerDevice.getText('Your route starts with a photo'),
  ).toBeVisible();
  await expect
    .poll(() => listTrips(ownerApi.api))
    .toContainEqual(
      expect.objectContaining({
        title: 'Autumn in 京都 🍁',
        startDate: '2025-11-02',
        endDate: '2025-11-24',
      }),
    );
});

test('the owner deletes a trip', async ({
  ownerDevice,
  ownerApi,
  trip,
  monitor,
}) => {
  // The deletion's socket event starts a sync, which answers 404.
  monitor.allowFailedRequests();
  await openTrip(ownerDevice, trip);
  await ownerDevice.tapButton('Trip menu');
  await ownerDevice.tapButton('Edit trip');
  await ownerDevice.tapButton('Delete trip');
  await ownerDevice.tapButton('Delete');

  await expect(ownerDevice.getText('No trips yet – create one')).toBeVisible();
  await expect.poll(() => listTrips(ownerApi.api)).toEqual([]);
});

test('acceptance 4: steps 300 m apart and one 5 km away give 2 stops and a 2-point route', async ({
  ownerDevice,
  ownerApi,
  trip,
}) => {
  await openTrip(ownerDevice, trip);
  for (const [index, distanceKm] of [0, 0.3, 5].entries()) {
    const photo = await createPhoto({
      position: { lat: 43.773 + distanceKm / KM_PER_DEGREE_LAT, lon: 11.256 },
      takenAt: `2026-06-09T1${index}:00:00Z`,
    });
    await ownerDevice.addToLibrary(photo);
    await startStep(ownerDevice, [photo]);
    await ownerDevice.tapButton('Done');
  }

  await expect(ownerDevice.getText(/3 steps · 5 km$/)).toBeVisible();
  await expect(ownerDevice.mapMarkers).toHaveCount(2);
  expect(await ownerDevice.getRoute()).toHaveLength(2);
  await waitForSteps(ownerApi, trip, [1, 1, 1]);
  expect(await listTrips(ownerApi.api)).toMatchObject([{ stopCount: 2 }]);
});

test('a route from Tokyo to Honolulu crosses the Pacific', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  await ownerApi.createStep(trip.id, {
    placeName: 'Tokyo',
    lat: 35.7,
    lon: 139.7,
    takenAt: '2026-06-02T03:00:00Z',
  });
  await ownerApi.createStep(trip.id, {
    placeName: 'Honolulu',
    lat: 21.3,
    lon: -157.9,
    takenAt: '2026-06-04T20:00:00Z',
  });

  await openTrip(ownerDevice, trip);

  await expect(ownerDevice.getText(/2 steps · 6,201 km$/)).toBeVisible();
  expect((await ownerDevice.getRoute()).map(({ lon }) => lon)).toEqual([
    139.7, 202.1,
  ]);
  await expect(ownerDevice.getButton('Pin: Tokyo')).toBeInViewport();
  await expect(ownerDevice.getButton('Pin: Honolulu')).toBeInViewport();
});

test('the offline banner leaves the route on the tiles that were cached', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  await ownerApi.createStep(trip.id, { placeName: 'Florence' });
  await ownerApi.createStep(trip.id, {
    lat: 41.89,
    lon: 12.49,
    takenAt: '2026-06-11T10:00:00Z',
  });
  await openTrip(ownerDevice, trip);
  const pin = ownerDevice.getButton('Pin: Florence');
  // A trial tap waits until the pin has stopped moving.
  await pin.tap({ trial: true });
  const onlineBox = await pin.boundingBox();

  await ownerDevice.setAirplaneMode(true);

  await expect(ownerDevice.getText('You are offline')).toBeVisible();
  await pin.tap({ trial: true });
  expect(await pin.boundingBox()).toEqual(onlineBox);
});

test('swiping the cards selects the next step and centres its pin', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  await ownerApi.createStep(trip.id, { placeName: 'Florence' });
  await ownerApi.createStep(trip.id, {
    placeName: 'Rome',
    lat: 41.89,
    lon: 12.49,
    takenAt: '2026-06-11T10:00:00Z',
  });
  await openTrip(ownerDevice, trip);

  await ownerDevice.swipe('left', getStepCard(ownerDevice, 'Florence'));

  await expect(getStepCard(ownerDevice, 'Rome')).toBeInViewport({ ratio: 1 });
  await expect
    .poll(async () => {
      const box = await ownerDevice.getButton('Pin: Rome').boundingBox();
      return box && box.x + box.width / 2;
    })
    .toBeCloseTo(ownerDevice.page.viewportSize()!.width / 2, -1);
});

test('the day chips show a day that arrived while the trip was covered', async ({
  ownerApi,
  ownerDevice,
}) => {
  const trip = await ownerApi.createTrip({
    title: 'Open road',
    startDate: '2020-06-01',
    endDate: null,
  });
  const createStepOnDay = (day: number) =>
    ownerApi.createStep(trip.id, {
      placeName: `Camp ${day}`,
      takenAt: new Date(Date.UTC(2020, 5, day, 10)).toISOString(),
    });
  for (let day = 1; day <= 9; day++) {
    await createStepOnDay(day);
  }
  await ownerDevice.restart();
  await openTripMenuItem(ownerDevice, trip, 'Co-authors');

  await createStepOnDay(10);
  await ownerDevice.page.getByText('Camp 10').waitFor({ state: 'attached' });
  await ownerDevice.tapButton('Back');

  await expect(ownerDevice.getButton('Day 10')).toBeInViewport({ ratio: 0.5 });
});
