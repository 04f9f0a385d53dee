import { screen } from '@testing-library/react-native';

import { AuthorApp } from '../../../../dev/testing/AuthorApp';
import { createJpeg, createMovie } from '../../../../dev/testing/mediaFiles';
import { getRouteName } from '../../../../dev/testing/navigation';
import { emitPlatformEvent } from '../../../../dev/testing/platformComponents';
import { FLORENCE } from '../../../../dev/testing/scenarios';
import {
  pressButton,
  runAndSettle,
  setUpFakeTimers,
  typeText,
} from '../../../../dev/testing/screenActions';

setUpFakeTimers();

const TEXT_LABEL = 'What happened?';
const ROME = { lat: 41.89, lon: 12.492 };

let app;

beforeEach(async () => {
  app = new AuthorApp();
  await app.signInWithTrip();
  await app.start();
});

async function startStep(...fileNames) {
  await app.openScreen('LibraryPicker');
  await app.pickAssets(...fileNames);
}

const getStep = () => app.listSteps().at(-1);

describe('position and time', () => {
  test('a photo with zeroed GPS needs a location and stays on the phone', async () => {
    app.addPhoto('blank.jpg', undefined, { lat: 0, lon: 0 });
    await startStep('blank.jpg');

    expect(screen.getByText('Needs location')).toBeVisible();
    await pressButton('Done');
    expect(getStep()).toMatchObject({ position: null, syncState: 'local' });
  });

  test('a later photo with GPS supplies the position', async () => {
    app.addPhoto('blank.jpg', undefined, { lat: 0, lon: 0 });
    app.addPhoto('dome.jpg');

    await startStep('blank.jpg', 'dome.jpg');

    expect(getStep().position).toEqual(FLORENCE);
  });

  test("a file without a date takes the library's", async () => {
    app.services.photoLibrary.addAsset({
      fileName: 'scan.jpg',
      createdAtMs: Date.parse('2026-06-03T10:00:00Z'),
      bytes: createJpeg(),
    });

    await startStep('scan.jpg');

    expect(getStep().takenAt).toBe('2026-06-03T10:00:00.000Z');
  });

  test('without any date the author is asked, and the year is not 1970', async () => {
    app.services.photoLibrary.addAsset({
      fileName: 'scan.jpg',
      createdAtMs: 0,
      bytes: createJpeg(),
    });

    await startStep('scan.jpg');

    expect(screen.getByText('When was this?')).toBeVisible();
    expect(getStep().takenAt).not.toMatch(/^1970/);
  });

  test('a chosen time is the wall clock at the place of the step', async () => {
    app.addPhoto('dome.jpg');
    await startStep('dome.jpg');

    await pressButton(/^Time/);
    const deviceClock = new Date(2026, 5, 10, 18, 45);
    await emitPlatformEvent('date-picker', 'confirm', deviceClock);

    expect(getStep().takenAt).toBe('2026-06-10T16:45:00.000Z');
  });

  test('the place is prefilled from the same stop', async () => {
    await app.createSentStep({ placeName: 'Firenze' });
    app.addPhoto('dome.jpg');

    await startStep('dome.jpg');

    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Firenze');
  });
});

describe('media', () => {
  beforeEach(() => {
    app.addPhoto('dome.jpg');
    app.addPhoto('forum.jpg', '2026-06-09T18:00:00', ROME);
  });

  test('a new cover moves an unsent step to its position', async () => {
    await startStep('dome.jpg', 'forum.jpg');

    await pressButton('Photo 2 of 2');
    await pressButton('Make it the cover');

    expect(getStep().position).toEqual(ROME);
  });

  test('a removed photo no longer supplies the position', async () => {
    await startStep('dome.jpg', 'forum.jpg');

    await pressButton('Photo 1 of 2');
    await pressButton('Remove from step');

    expect(getStep()).toMatchObject({ position: ROME, media: [{}] });
  });

  test('a photo added to a sent step leaves its position', async () => {
    await app.openScreen('StepEditor', { stepId: await app.createSentStep() });

    await pressButton('Add photos or videos');
    await app.pickAssets('forum.jpg');
    await pressButton('Done');

    expect(getStep()).toMatchObject({
      position: FLORENCE,
      media: [{ processingState: 'ready' }],
    });
  });

  test.each([
    ['cut.jpg', createJpeg().subarray(0, 1500), /incomplete or damaged/],
    ['notes.jpg', Buffer.from('Packing list'), /^Not a photo or video/],
    ['long.mp4', createMovie({ durationSec: 240 }), /up to 3 minutes/],
  ])(
    '%s is refused alone, with its reason',
    async (fileName, bytes, reason) => {
      const createdAtMs = Date.parse('2026-06-09T12:00:00Z');
      app.services.photoLibrary.addAsset({ fileName, bytes, createdAtMs });

      await startStep(fileName, 'dome.jpg');

      expect(screen.getByText(fileName)).toBeVisible();
      expect(screen.getByText(reason)).toBeVisible();
      expect(getStep()).toMatchObject({ position: FLORENCE, media: [{}] });
    },
  );

  test('an original that is only in the cloud can be retried', async () => {
    jest
      .spyOn(app.services.photoLibrary, 'copyOriginal')
      .mockRejectedValueOnce(new Error('The original is in iCloud'));
    await startStep('dome.jpg');
    expect(screen.getByText('1 item can’t be uploaded')).toBeVisible();

    await pressButton('Retry');

    expect(getStep().position).toEqual(FLORENCE);
  });
});

describe('text', () => {
  const LONG_TEXT = '🌋'.repeat(5001);
  let stepId;

  beforeEach(async () => {
    stepId = await app.createSentStep();
    await app.openScreen('StepEditor', { stepId });
  });

  test('is sent when the editor closes', async () => {
    await typeText(TEXT_LABEL, 'Up the dome ');
    await pressButton('Back');

    expect(getStep()).toMatchObject({
      text: 'Up the dome',
      syncState: 'synced',
    });
  });

  test.each([
    ['within', 'Up the dome'],
    ['over', LONG_TEXT],
  ])('%s the limit survives a restart', async (_name, text) => {
    await typeText(TEXT_LABEL, text);

    await app.restart();
    await app.openScreen('StepEditor', { stepId });

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue(text);
  });

  test('over the limit is removed by a sign-out', async () => {
    await typeText(TEXT_LABEL, LONG_TEXT);

    await runAndSettle(() => app.client.session.signOut());

    expect(app.services.storage.serialize()).not.toContain(LONG_TEXT);
  });

  test('over the limit is not dropped without a question', async () => {
    await typeText(TEXT_LABEL, LONG_TEXT);

    await pressButton('Done');
    await pressButton('Keep editing');

    expect(getRouteName()).toBe('StepEditor');
    expect(screen.getByText('Use at most 5,000 characters.')).toBeVisible();
  });

  test('over the limit is dropped once the author agrees to leave', async () => {
    await typeText(TEXT_LABEL, LONG_TEXT);

    await pressButton('Done');
    await pressButton('Leave');
    await app.openScreen('StepEditor', { stepId });

    expect(screen.getByLabelText(TEXT_LABEL)).toHaveDisplayValue('First draft');
  });

  test('is not called saved until it is stored', async () => {
    for (const method of ['setItem', 'setMany']) {
      jest
        .spyOn(app.services.storage, method)
        .mockReturnValue(new Promise(() => {}));
    }

    await typeText(TEXT_LABEL, 'Up the dome');

    expect(screen.getByText('Saving…')).toBeVisible();
  });

  test('that could not be stored is reported and can be saved again', async () => {
    const spies = ['setItem', 'setMany'].map(method =>
      jest
        .spyOn(app.services.storage, method)
        .mockRejectedValue(new Error('The disk is full')),
    );
    await typeText(TEXT_LABEL, 'Up the dome');
    expect(screen.getByText('Your text is not saved')).toBeVisible();
    spies.forEach(spy => spy.mockRestore());

    await pressButton('Retry');

    expect(getStep().text).toBe('Up the dome');
  });
});

describe('a text-only step', () => {
  beforeEach(async () => {
    await app.openScreen('LibraryPicker');
    await pressButton('Text only');
  });

  test('is kept once it has text', async () => {
    await typeText(TEXT_LABEL, 'A rest day');
    await pressButton('Done');

    expect(app.listSteps()).toMatchObject([{ text: 'A rest day', media: [] }]);
  });

  test('is discarded when left empty', async () => {
    await pressButton('Back');

    expect(app.listSteps()).toEqual([]);
  });
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('deleting asks first: "%s" leaves %i steps', async (answer, stepCount) => {
  await app.openScreen('StepEditor', { stepId: await app.createSentStep() });

  await pressButton('Delete step');
  await pressButton(answer);

  expect(app.listSteps()).toHaveLength(stepCount);
});

test('a step that is gone says so', async () => {
  await app.openScreen('StepEditor', { stepId: 'deleted-step' });

  expect(screen.getByText('This step is no longer here')).toBeVisible();
});
