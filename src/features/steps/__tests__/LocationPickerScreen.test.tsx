import { fireEvent, screen } from '@testing-library/react-native';

import { AuthorApp } from '../../../../dev/testing/AuthorApp';
import { emitPlatformEvent } from '../../../../dev/testing/platformComponents';
import { FLORENCE } from '../../../../dev/testing/scenarios';
import { approximatePosition } from '../../../domain/positions';
import {
  pressButton,
  runAndSettle,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';

setUpFakeTimers();

const CONFIRM_LABEL = 'Use this location';
const FIJI = { lat: -16.5, lon: -179.5 };

let app;

beforeEach(async () => {
  app = new AuthorApp();
  await app.signInWithTrip();
});

async function openPickerForPhoto(position) {
  app.addPhoto('photo.jpg', undefined, position);
  await app.start();
  await app.openScreen('LibraryPicker');
  await app.pickAssets('photo.jpg');
  await pressButton(/^Location/);
}

const getStep = () => app.listSteps().at(-1);

test('a pin on the map lets the step sync', async () => {
  await openPickerForPhoto(null);

  await emitPlatformEvent('route-map', 'mapPress', FLORENCE);
  await pressButton(CONFIRM_LABEL);
  await pressButton('Done');

  expect(getStep()).toMatchObject({ position: FLORENCE, syncState: 'synced' });
});

test('a pin past the 180th meridian is stored in range', async () => {
  await openPickerForPhoto(null);

  await emitPlatformEvent('route-map', 'mapPress', { ...FIJI, lon: 180.5 });
  await pressButton(CONFIRM_LABEL);

  expect(getStep().position).toEqual(FIJI);
});

test("a later photo's GPS does not move a pin", async () => {
  app.addPhoto('later.jpg');
  await openPickerForPhoto(null);
  await emitPlatformEvent('route-map', 'mapPress', FIJI);
  await pressButton(CONFIRM_LABEL);

  await pressButton('Add photos or videos');
  await app.pickAssets('later.jpg');

  expect(getStep()).toMatchObject({ position: FIJI, media: [{}, {}] });
});

test('"My location" takes the position of the phone', async () => {
  await openPickerForPhoto(null);

  await pressButton('My location');
  await pressButton(CONFIRM_LABEL);

  expect(getStep().position).toEqual(app.services.location.position);
});

test('"My location" without permission leads to settings', async () => {
  app.services.permissions.setStatus('location', 'blocked');
  await openPickerForPhoto(null);

  await pressButton('My location');
  await pressButton('Settings');

  expect(app.services.permissions.openSettingsCount).toBe(1);
});

test('"My location" without a fix says so', async () => {
  app.services.location.position = null;
  await openPickerForPhoto(null);

  await pressButton('My location');

  expect(screen.getByText('Could not find you')).toBeVisible();
});

test('"Same as the previous step" takes its position and place', async () => {
  await app.createSentStep({ position: FIJI, placeName: 'Taveuni' });
  await openPickerForPhoto(null);

  await pressButton(/^Same as the previous step/);
  await pressButton(CONFIRM_LABEL);

  expect(getStep()).toMatchObject({ position: FIJI, placeName: 'Taveuni' });
});

test('"From the photo" undoes a pin', async () => {
  await openPickerForPhoto(FLORENCE);
  await emitPlatformEvent('route-map', 'mapPress', FIJI);
  await pressButton(CONFIRM_LABEL);

  await pressButton(/^Location/);
  await pressButton('From the photo');
  await pressButton(CONFIRM_LABEL);

  expect(getStep().position).toEqual(FLORENCE);
});

test('"Approximate" sends only the rounded position', async () => {
  await openPickerForPhoto(FLORENCE);

  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Approximate'), 'valueChange', true),
  );
  await pressButton(CONFIRM_LABEL);
  await pressButton('Done');

  expect(getStep()).toMatchObject({
    position: approximatePosition(FLORENCE),
    syncState: 'synced',
  });
  expect(JSON.stringify(app.server.requests)).not.toContain('43.773');
});
