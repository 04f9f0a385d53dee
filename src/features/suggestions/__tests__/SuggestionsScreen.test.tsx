import { screen } from '@testing-library/react-native';

import { AuthorApp } from '../../../../dev/testing/AuthorApp';
import { getRouteName } from '../../../../dev/testing/navigation';
import {
  pressButton,
  runAndSettle,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';

setUpFakeTimers();

let app;

beforeEach(async () => {
  app = new AuthorApp();
  await app.signInWithTrip();
  await app.createSentStep();
  app.addPhoto('lake.jpg', '2026-06-04T09:00:00');
  app.addPhoto('garden.jpg', '2026-06-04T09:30:00');
  app.addPhoto('hut.jpg', '2026-06-06T14:00:00');
  app.addPhoto('home.jpg', '2026-05-20T14:00:00');
  await app.start();
});

function listSuggestedNames() {
  return screen
    .queryAllByRole('checkbox')
    .map(tile => tile.props.accessibilityLabel.split(',')[0]);
}

async function addPhotoAsStep(fileName) {
  await app.openScreen('LibraryPicker');
  await app.pickAssets(fileName);
  await pressButton('Done');
}

test("shows the photos from the trip's dates that no step holds", async () => {
  await addPhotoAsStep('garden.jpg');

  await app.openScreen('Suggestions');

  expect(listSuggestedNames()).toEqual(['lake.jpg', 'hut.jpg']);
});

test('a photo added before a reinstall is not suggested again', async () => {
  await addPhotoAsStep('garden.jpg');
  app.services.photoLibrary.removeAsset('asset-2');
  app.addPhoto('renumbered.jpg', '2026-06-04T09:30:00');
  await app.services.storage.removeMany(
    await app.services.storage.getAllKeys(),
  );
  await app.restart();
  await runAndSettle(() => app.signIn());

  await app.openScreen('Suggestions');

  expect(listSuggestedNames()).toEqual(['lake.jpg', 'hut.jpg']);
});

test('one tap turns two groups into two synced steps', async () => {
  await app.openScreen('Suggestions');
  await pressButton('Select all: Day 4 · morning');
  await pressButton('Select all: Day 6 · afternoon');

  await pressButton('Add 3 photos as 2 steps');

  expect(getRouteName()).toBe('Trip');
  expect(app.listSteps().slice(0, 2)).toMatchObject([
    { syncState: 'synced', media: [{}, {}] },
    { syncState: 'synced', media: [{}] },
  ]);
});

test('a selection within one group opens the editor', async () => {
  await app.openScreen('Suggestions');

  await app.pickAssets('lake.jpg');

  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('a dismissed group stays hidden after a restart', async () => {
  await app.openScreen('Suggestions');
  await pressButton('Dismiss: Day 4 · morning');

  await app.restart();
  await app.openScreen('Suggestions');

  expect(listSuggestedNames()).toEqual(['hut.jpg']);
});

test('a sign-out removes the record of dismissed photos', async () => {
  await app.openScreen('Suggestions');
  await pressButton('Dismiss: Day 4 · morning');

  await runAndSettle(() => app.client.session.signOut());

  expect(app.services.storage.serialize()).not.toContain(
    'dismissedSuggestions',
  );
});

test('dismissed photos can be shown again', async () => {
  await app.openScreen('Suggestions');
  await pressButton('Dismiss: Day 4 · morning');

  await pressButton('Show 2 dismissed items');

  expect(listSuggestedNames()).toHaveLength(3);
});

test('without permission it leads to settings', async () => {
  app.services.permissions.setStatus('photoLibrary', 'blocked');
  await app.openScreen('Suggestions');

  await pressButton('Open settings');

  expect(app.services.permissions.openSettingsCount).toBe(1);
});
