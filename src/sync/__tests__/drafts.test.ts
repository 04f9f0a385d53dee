import { setUpFakeTimers } from '../../../dev/testing/fakeTimers';
import { MEDIA_DETAILS } from '../../../dev/testing/libraryMedia';
import {
  advanceTime,
  createBytes,
  createScenario,
  STEP_FIELDS,
  TRIP_FIELDS,
} from './scenario';

setUpFakeTimers();

const STEP_ID = '0b0f3c5e-5b0a-4c55-9d0e-3f1f6f0c7a11';

async function createHeldDraft() {
  const scenario = await createScenario();
  const { steps } = scenario.owner.client;
  const releaseHold = steps.holdStep(STEP_ID);
  await steps.createStep(scenario.tripId, STEP_FIELDS, { stepId: STEP_ID });
  await advanceTime();
  return { ...scenario, releaseHold };
}

async function addUninspectedPhoto({ owner, tripId }) {
  const asset = owner.services.photoLibrary.addAsset({
    bytes: createBytes(100),
  });
  await owner.client.steps.addMedia(tripId, STEP_ID, [
    { source: { type: 'library', asset } },
  ]);
  await advanceTime();
}

describe('a draft', () => {
  it('stays on the phone while its editor is open', async () => {
    const { server } = await createHeldDraft();

    expect(server.database.steps.size).toBe(0);
  });

  it.each([
    ['the editor is left', ({ releaseHold }) => releaseHold()],
    [
      'the app is left',
      ({ owner }) => owner.services.lifecycle.setForeground(false),
    ],
    ['the app restarts', ({ owner }) => owner.restartApp()],
  ])('is sent when %s', async (_, leaveEditor) => {
    const scenario = await createHeldDraft();

    await leaveEditor(scenario);
    await advanceTime();

    expect(scenario.server.database.steps.has(STEP_ID)).toBe(true);
  });

  it('is sent only once it has a position', async () => {
    const { owner, server } = await createScenario();
    const { stepId } = await owner.addStep({ position: null });
    expect(owner.getEntries()).toMatchObject([{ status: 'needsLocation' }]);

    await owner.updateStep(stepId, { position: { lat: 1, lon: 2 } });

    expect(server.database.steps.get(stepId)).toMatchObject({ lat: 1, lon: 2 });
  });

  it('moves to another trip with its media', async () => {
    const { owner, releaseHold, server } = await createHeldDraft();
    const [mediaId] = await owner.addMedia(STEP_ID, [
      { bytes: createBytes(100) },
    ]);
    const otherTripId = await owner.client.trips.saveTrip(TRIP_FIELDS);

    await owner.client.steps.moveStep(STEP_ID, otherTripId);
    releaseHold();
    await advanceTime();

    expect(server.database.steps.get(STEP_ID).tripId).toBe(otherTripId);
    expect(server.database.media.get(mediaId).processingState).toBe('ready');
  });

  it('remembers which fields were set by hand', async () => {
    const { owner } = await createHeldDraft();

    await owner.updateStep(STEP_ID, { isTimeManual: true });

    expect(owner.client.steps.getStepDraft(STEP_ID)).toMatchObject({
      isTimeManual: true,
      isPositionManual: false,
    });
  });
});

describe('importing media', () => {
  it('sends the step with the position that the inspector found', async () => {
    const scenario = await createHeldDraft();
    const { steps } = scenario.owner.client;
    await addUninspectedPhoto(scenario);
    scenario.releaseHold();
    await advanceTime();

    steps.setMediaInspector(async ({ tripId, stepId }) => {
      await steps.updateStep(tripId, stepId, { position: { lat: 5, lon: 6 } });
      return MEDIA_DETAILS;
    });
    await advanceTime();

    expect(
      scenario.server.requests.find(({ path }) => path === `/steps/${STEP_ID}`)
        .body,
    ).toMatchObject({ lat: 5, expectedMediaCount: 1 });
  });

  it('removes a medium that the inspector rejects', async () => {
    const scenario = await createHeldDraft();
    scenario.owner.client.steps.setMediaInspector(async () => null);

    await addUninspectedPhoto(scenario);

    expect(scenario.owner.getSteps()[0].media).toEqual([]);
    expect(scenario.owner.services.fileSystem.files.size).toBe(0);
  });

  it('copies again after a restart interrupted the copy', async () => {
    const { owner, server } = await createScenario();
    const bytes = createBytes(100);
    jest
      .spyOn(owner.services.photoLibrary, 'copyOriginal')
      .mockImplementationOnce((_, path) => {
        owner.services.fileSystem.writeFile(path, bytes.subarray(0, 10));
        return new Promise(() => {});
      });
    const { mediaIds } = await owner.addStep({}, [{ bytes }]);

    await owner.restartApp();

    expect(server.database.media.get(mediaIds[0]).bytes).toEqual(bytes);
  });

  it('sends the step although one original is unavailable', async () => {
    const { owner, server } = await createScenario();
    jest
      .spyOn(owner.services.photoLibrary, 'copyOriginal')
      .mockRejectedValue(new Error('Offline'));

    await owner.addStep({}, [{ bytes: createBytes(100) }]);

    expect(server.database.steps.size).toBe(1);
    expect(owner.getEntries()).toMatchObject([
      { status: 'retrying', failureCode: 'file_unavailable' },
    ]);
  });

  it('shows an imported photo while earlier copies still run', async () => {
    const { owner, tripId } = await createHeldDraft();
    jest
      .spyOn(owner.services.photoLibrary, 'copyOriginal')
      .mockReturnValue(new Promise(() => {}));
    await owner.addMedia(STEP_ID, [{ bytes: createBytes(100) }]);
    owner.services.fileSystem.writeFile('shared-media/photo', createBytes(100));
    const source = {
      type: 'file',
      kind: 'photo',
      file: { path: 'shared-media/photo', fileName: null },
    };

    const [mediaId] = await owner.client.steps.addMedia(tripId, STEP_ID, [
      { source },
    ]);

    expect(
      owner.client.media.getImageUri(tripId, mediaId, 'preview'),
    ).toContain('pending-media/');
  });

  it('takes over an imported file before resolving', async () => {
    const { owner, tripId } = await createHeldDraft();
    const { fileSystem } = owner.services;
    fileSystem.writeFile('shared-media/clip', createBytes(100));
    const source = {
      type: 'file',
      kind: 'video',
      file: { path: 'shared-media/clip', fileName: 'Clip.MOV' },
    };

    const [mediaId] = await owner.client.steps.addMedia(tripId, STEP_ID, [
      { source },
    ]);

    expect([...fileSystem.files.keys()]).toEqual([
      `pending-media/${mediaId}.mov`,
    ]);
  });
});

describe('concurrent edits', () => {
  async function createSharedStep() {
    const scenario = await createScenario();
    const coauthor = await scenario.addCoauthor();
    const { stepId } = await coauthor.addStep({ text: 'Original' });
    const getConflict = () =>
      coauthor.client.selectors.outbox.getEditConflict(scenario.tripId, stepId);
    return { ...scenario, coauthor, stepId, getConflict };
  }

  async function createConflict() {
    const scenario = await createSharedStep();
    const { owner, coauthor, stepId } = scenario;
    await coauthor.setConnected(false);
    await coauthor.updateStep(stepId, { text: 'Mine' });
    await owner.updateStep(stepId, { text: 'Theirs' });
    await coauthor.setConnected(true);
    return scenario;
  }

  it('shows both texts', async () => {
    const { getConflict } = await createConflict();

    expect(getConflict()).toEqual({ localText: 'Mine', serverText: 'Theirs' });
  });

  it.each(['Mine', 'Theirs', 'Both'])(
    'saves the chosen text %s',
    async text => {
      const { owner, coauthor, stepId } = await createConflict();

      await coauthor.client.outbox.resolveConflict(stepId, text);
      await advanceTime();

      expect(owner.getSteps()[0].text).toBe(text);
      expect(coauthor.getEntries()).toEqual([]);
    },
  );

  it('keeps the text as a failed item when the step is deleted during the conflict', async () => {
    const { owner, coauthor, stepId, tripId } = await createConflict();

    await owner.client.steps.deleteStep(tripId, stepId);
    await advanceTime();

    expect(coauthor.getEntries()).toMatchObject([
      { status: 'failed', failureCode: 'not_found', text: 'Mine' },
    ]);
  });

  it('finishes a deletion that a restart interrupted during the conflict', async () => {
    const { owner, coauthor, stepId, tripId } = await createConflict();
    jest
      .spyOn(coauthor.services.storage, 'removeMany')
      .mockReturnValueOnce(new Promise(() => {}));
    void coauthor.client.steps.deleteStep(tripId, stepId);
    await advanceTime();

    await coauthor.restartApp();

    expect(owner.getSteps()).toEqual([]);
  });

  it('detects an edit that arrived while the editor was open', async () => {
    const { owner, coauthor, stepId, getConflict } = await createSharedStep();
    const releaseHold = coauthor.client.steps.holdStep(stepId);
    await owner.updateStep(stepId, { text: 'Theirs' });

    await coauthor.updateStep(stepId, { text: 'Mine' });
    releaseHold();
    await advanceTime();

    expect(getConflict()).toEqual({ localText: 'Mine', serverText: 'Theirs' });
  });

  it('saves the same text on a second try after storage failed', async () => {
    const { coauthor, stepId } = await createSharedStep();
    coauthor.client.steps.holdStep(stepId);
    jest
      .spyOn(coauthor.services.storage, 'setItem')
      .mockRejectedValueOnce(new Error('Disk full'));
    await expect(coauthor.updateStep(stepId, { text: 'Mine' })).rejects.toThrow(
      'Disk full',
    );

    await coauthor.updateStep(stepId, { text: 'Mine' });

    expect(coauthor.getSteps()[0].text).toBe('Mine');
  });

  it('merges edits of different fields', async () => {
    const { owner, coauthor, stepId } = await createSharedStep();
    await coauthor.setConnected(false);
    await coauthor.updateStep(stepId, { text: 'Original', placeName: 'Thun' });
    await owner.updateStep(stepId, { text: 'Theirs' });

    await coauthor.setConnected(true);

    expect(coauthor.getSteps()).toMatchObject([
      { text: 'Theirs', placeName: 'Thun', syncState: 'synced' },
    ]);
  });
});
