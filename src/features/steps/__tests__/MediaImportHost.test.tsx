import { screen } from '@testing-library/react-native';

import { AuthorApp } from '../../../../dev/testing/AuthorApp';
import { createJpeg } from '../../../../dev/testing/mediaFiles';
import { getRouteName } from '../../../../dev/testing/navigation';
import { FLORENCE, JUNE_TRIP } from '../../../../dev/testing/scenarios';
import {
  pressButton,
  runAndSettle,
  setUpFakeTimers,
  typeText,
} from '../../../../dev/testing/screenActions';
import { startHeadlessInspection } from '../actions/startHeadlessInspection';
import { dismissUnattachedRejections } from '../editorStore';

setUpFakeTimers();

const JUNE_PHOTO = createJpeg({
  position: FLORENCE,
  dateTimeOriginal: '2026:06:09 11:20:00',
});

let app;

beforeEach(() => {
  app = new AuthorApp();
});

function shareFiles(bytesByName) {
  const files = Object.entries(bytesByName).map(([fileName, bytes]) => {
    const path = `shared/batch/${fileName}`;
    app.services.fileSystem.writeFile(path, bytes);
    return { path, fileName };
  });
  app.services.sharedMedia.addBatch({ id: 'batch', files });
}

async function returnToForeground() {
  await runAndSettle(() => {
    app.services.lifecycle.setForeground(false);
    app.services.lifecycle.setForeground(true);
  });
}

describe('with two trips', () => {
  let laterTripId;

  beforeEach(async () => {
    await app.signInWithTrip();
    laterTripId = await app.client.trips.saveTrip({
      ...JUNE_TRIP,
      title: 'Scotland by bike',
      startDate: '2026-08-01',
      endDate: null,
    });
  });

  test('a cold start offline opens the editor in the trip whose dates match', async () => {
    app.services.network.setState({ isConnected: false });
    shareFiles({ 'dome.jpg': JUNE_PHOTO });

    await app.start();

    expect(getRouteName()).toBe('StepEditor');
    expect(app.listSteps()).toMatchObject([
      { position: FLORENCE, media: [{}] },
    ]);
  });

  test('a batch is imported once, however often the app returns', async () => {
    await app.start();
    shareFiles({ 'dome.jpg': JUNE_PHOTO });

    await runAndSettle(() => app.services.lifecycle.setForeground(true));
    await returnToForeground();

    expect(app.listSteps()).toHaveLength(1);
  });

  test('a file that an interrupted import has taken is not reported', async () => {
    shareFiles({ 'taken.jpg': JUNE_PHOTO, 'dome.jpg': JUNE_PHOTO });
    await app.services.fileSystem.removePath('shared/batch/taken.jpg');

    await app.start();

    expect(app.listSteps()).toMatchObject([{ media: [{}] }]);
    expect(screen.queryByText(/taken\.jpg/)).toBeNull();
  });

  test('an import that ends with the process after its first write gives one step', async () => {
    const { storage } = app.services;
    await app.start();
    jest.spyOn(storage, 'setMany').mockImplementationOnce(async entries => {
      await storage.setMany(entries);
      await new Promise(() => {});
    });
    shareFiles({ 'dome.jpg': JUNE_PHOTO });
    await runAndSettle(() => app.services.lifecycle.setForeground(true));

    await app.restart();

    expect(app.listSteps()).toMatchObject([{ media: [{}] }]);
  });

  test('the step moves to another trip with its text', async () => {
    shareFiles({ 'dome.jpg': JUNE_PHOTO });
    await app.start();
    await typeText('What happened?', 'Up the dome');

    await pressButton(/Alps to Sicily/);
    await pressButton(/^Scotland by bike/);
    await pressButton('Done');

    expect(app.listSteps()).toEqual([]);
    expect(app.listSteps(laterTripId)).toMatchObject([
      { text: 'Up the dome', syncState: 'synced', media: [{}] },
    ]);
  });

  test('a 31st file is named and the first 30 go on', async () => {
    const names = Array.from({ length: 31 }, (_name, index) => `${index}.jpg`);
    shareFiles(Object.fromEntries(names.map(name => [name, JUNE_PHOTO])));

    await app.start();

    expect(screen.getByText('30.jpg')).toBeVisible();
    expect(app.listSteps()[0].media).toHaveLength(30);
  });

  test('a rejection after the editor closed is shown, and the empty step is removed', async () => {
    const { photoLibrary, fileSystem } = app.services;
    app.addPhoto('slow.jpg');
    let finishCopy;
    jest.spyOn(photoLibrary, 'copyOriginal').mockImplementation(
      (_assetId, path) =>
        new Promise(resolve => {
          fileSystem.writeFile(path, JUNE_PHOTO.subarray(0, 1500));
          finishCopy = resolve;
        }),
    );
    await app.start();
    await app.openScreen('LibraryPicker');
    await app.pickAssets('slow.jpg');
    await pressButton('Done');

    await runAndSettle(() => finishCopy());

    expect(screen.getByText('slow.jpg')).toBeOnTheScreen();
    expect(app.listSteps()).toEqual([]);
  });
});

describe('the headless task, after the app was terminated before an inspection', () => {
  async function runHeadlessTask(bytes) {
    await app.signInWithTrip();
    const asset = app.services.photoLibrary.addAsset({
      fileName: 'late.jpg',
      bytes,
    });
    const stepId = await app.client.steps.createStep(app.tripId, {
      position: null,
      placeName: null,
      takenAt: '2026-06-09T07:00:00Z',
      utcOffsetMinutes: 120,
      text: '',
    });
    await app.client.steps.addMedia(app.tripId, stepId, [
      { source: { type: 'library', asset } },
    ]);
    await app.client.outbox.flushOutbox();
    app.client.stop();
    app.services = { ...app.services };

    startHeadlessInspection(app.services);
    await app.client.runBackgroundSync();
  }

  // The editor store outlives the previous test's app.
  beforeEach(dismissUnattachedRejections);

  test('sends the step with the position of its photo', async () => {
    await runHeadlessTask(JUNE_PHOTO);

    expect([...app.server.database.steps.values()]).toMatchObject([FLORENCE]);
  });

  test('keeps a rejection for the next start', async () => {
    await runHeadlessTask(JUNE_PHOTO.subarray(0, 1500));

    await app.start();

    expect(screen.getByText('late.jpg')).toBeOnTheScreen();
  });

  test('does not repeat a rejection that was shown', async () => {
    await runHeadlessTask(JUNE_PHOTO.subarray(0, 1500));
    await app.start();
    await pressButton('Close');

    await app.restart();

    expect(screen.queryByText('late.jpg')).toBeNull();
  });
});

test('without a server, shared files wait and the sheet says why', async () => {
  shareFiles({ 'dome.jpg': JUNE_PHOTO });
  await app.start();

  expect(screen.getByText('Connect your server first')).toBeOnTheScreen();
  expect(await app.services.sharedMedia.listBatches()).toHaveLength(1);
});

test('without a trip, shared files become a step of the first one created', async () => {
  await app.signIn();
  shareFiles({ 'dome.jpg': JUNE_PHOTO });
  await app.start();
  expect(screen.getByText('Create a trip first')).toBeOnTheScreen();

  await runAndSettle(async () => {
    app.tripId = await app.client.trips.saveTrip(JUNE_TRIP);
  });

  expect(app.listSteps()).toHaveLength(1);
});

test('waiting files can be discarded', async () => {
  shareFiles({ 'dome.jpg': JUNE_PHOTO });
  await app.start();

  await pressButton('Don’t add it');

  expect(await app.services.sharedMedia.listBatches()).toEqual([]);
});
