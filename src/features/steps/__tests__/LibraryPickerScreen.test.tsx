import { fireEvent, screen } from '@testing-library/react-native';

import { AuthorApp } from '../../../../dev/testing/AuthorApp';
import { createJpeg, createMovie } from '../../../../dev/testing/mediaFiles';
import { getRouteName } from '../../../../dev/testing/navigation';
import { FLORENCE } from '../../../../dev/testing/scenarios';
import {
  pressButton,
  pressChoice,
  runAndSettle,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';

setUpFakeTimers();

let app;

beforeEach(async () => {
  app = new AuthorApp();
  await app.signInWithTrip();
  await app.start();
});

const listAssetIds = step =>
  step.media.map(media => media.assetId.split(':')[1]);

test("one photo becomes a synced step with the photo's position and time", async () => {
  app.addPhoto('dome.jpg');
  await app.openScreen('LibraryPicker');

  await app.pickAssets('dome.jpg');
  await pressButton('Done');

  expect(getRouteName()).toBe('Trip');
  expect(app.listSteps()).toMatchObject([
    {
      position: FLORENCE,
      takenAt: '2026-06-09T09:20:00.000Z',
      utcOffsetMinutes: 120,
      syncState: 'synced',
      media: [{ processingState: 'ready' }],
    },
  ]);
});

test('a step is stored at the pick and not sent while its editor is open', async () => {
  app.addPhoto('dome.jpg');
  await app.openScreen('LibraryPicker');

  await app.pickAssets('dome.jpg');

  expect(app.listSteps()).toMatchObject([{ syncState: 'local' }]);
});

test('media keep the order in which they were picked', async () => {
  const [first, second, third] = ['a.jpg', 'b.jpg', 'c.jpg'].map(name =>
    app.addPhoto(name),
  );
  await app.openScreen('LibraryPicker');

  await app.pickAssets('c.jpg', 'a.jpg', 'b.jpg');

  expect(listAssetIds(app.listSteps()[0])).toEqual([
    third.id,
    first.id,
    second.id,
  ]);
});

test.each([
  ['Make 2 steps, one per day', [1, 1]],
  ['Keep them in one step', [2]],
])('photos of two days: "%s"', async (choice, expectedMediaCounts) => {
  app.addPhoto('monday.jpg', '2026-06-08T11:00:00');
  app.addPhoto('tuesday.jpg', '2026-06-09T11:00:00');
  await app.openScreen('LibraryPicker');

  await app.pickAssets('monday.jpg', 'tuesday.jpg');
  await pressButton(choice);

  expect(app.listSteps().map(step => step.media.length)).toEqual(
    expectedMediaCounts,
  );
});

test('a video over three minutes is refused at the tap, by name', async () => {
  app.services.photoLibrary.addAsset({
    fileName: 'concert.mov',
    kind: 'video',
    durationSec: 200,
    bytes: createMovie({ durationSec: 200 }),
  });
  await app.openScreen('LibraryPicker');

  await pressChoice('checkbox', /^concert\.mov/);

  expect(screen.getByRole('checkbox')).not.toBeChecked();
  expect(
    screen.getByText('concert.mov: A video can be up to 3 minutes long.'),
  ).toBeOnTheScreen();
});

test('a 31st item is refused at the tap, by name', async () => {
  const stepId = await app.createSentStep();
  const asset = app.addPhoto('repeated.jpg');
  const items = Array(29).fill({ source: { type: 'library', asset } });
  await runAndSettle(() =>
    app.client.steps.addMedia(app.tripId, stepId, items),
  );
  app.addPhoto('thirtieth.jpg');
  app.addPhoto('extra.jpg');
  await app.openScreen('LibraryPicker', { stepId });

  await pressChoice('checkbox', /^thirtieth\.jpg/);
  await pressChoice('checkbox', /^extra\.jpg/);

  expect(screen.getByRole('button', { name: 'Add 1 photo' })).toBeEnabled();
  expect(
    screen.getByText('extra.jpg: A step holds up to 30 photos and videos.'),
  ).toBeOnTheScreen();
});

test('"Trip dates" hides photos from other days', async () => {
  app.addPhoto('home.jpg', '2026-05-01T11:00:00');
  app.addPhoto('dome.jpg');
  await app.openScreen('LibraryPicker');

  await pressButton('Trip dates');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^dome\.jpg/);
});

describe('with 50,000 assets', () => {
  let listAssets;

  beforeEach(async () => {
    const bytes = createJpeg();
    for (let index = 0; index < 50_000; index += 1) {
      const createdAtMs = Date.UTC(2026, 5, 20) - index * 3_600_000;
      app.services.photoLibrary.addAsset({ bytes, createdAtMs });
    }
    listAssets = jest.spyOn(app.services.photoLibrary, 'listAssets');
    await app.openScreen('LibraryPicker');
  });

  test('opening reads one page and mounts only the visible tiles', () => {
    expect(listAssets).toHaveBeenCalledTimes(1);
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(90);
  });

  test('reaching the end reads the next page', async () => {
    await runAndSettle(() =>
      fireEvent(screen.getAllByRole('checkbox')[0], 'endReached'),
    );

    expect(listAssets.mock.lastCall[0].cursor).toBe('180');
  });
});

test('a library that cannot be read offers a retry', async () => {
  app.addPhoto('dome.jpg');
  jest
    .spyOn(app.services.photoLibrary, 'listAssets')
    .mockRejectedValueOnce(new Error('Library query failed'));
  await app.openScreen('LibraryPicker');

  await pressButton('Retry');

  expect(screen.getByRole('checkbox')).toBeVisible();
});

test('the permission is requested when the picker opens', async () => {
  app.services.permissions.setStatus('photoLibrary', 'requestable');
  app.addPhoto('dome.jpg');

  await app.openScreen('LibraryPicker');

  expect(screen.getByRole('checkbox')).toBeVisible();
});

test('extending limited access shows the newly allowed photos', async () => {
  app.services.permissions.setStatus('photoLibrary', 'limited');
  await app.openScreen('LibraryPicker');
  app.addPhoto('dome.jpg');

  await pressButton('Choose more');

  expect(screen.getByRole('checkbox')).toBeVisible();
});

describe('without access', () => {
  function setPickedFile(fileName, bytes) {
    const path = `picked-media/${fileName}`;
    app.services.fileSystem.writeFile(path, bytes);
    app.services.photoLibrary.pickedFiles = [{ path, fileName }];
    return path;
  }

  beforeEach(async () => {
    app.services.permissions.setStatus('photoLibrary', 'blocked');
    await app.openScreen('LibraryPicker');
  });

  test('the system picker starts a step', async () => {
    setPickedFile('dome.jpg', createJpeg({ position: FLORENCE }));

    await pressButton('Pick photos without access');

    expect(app.listSteps()).toMatchObject([
      { position: FLORENCE, media: [{ kind: 'photo' }] },
    ]);
  });

  test('an unsupported file is named and leaves nothing behind', async () => {
    const path = setPickedFile('tickets.jpg', Buffer.from('%PDF-1.7'));

    await pressButton('Pick photos without access');

    expect(screen.getByText('tickets.jpg')).toBeOnTheScreen();
    expect(app.listSteps()).toEqual([]);
    expect(await app.services.fileSystem.getByteSize(path)).toBeNull();
  });
});
