import { connectOwner } from '../../../dev/fakes';
import { InMemoryServer } from '../../../dev/in-memory-server';
import { setUpFakeTimers } from '../../../dev/testing/fakeTimers';
import {
  advanceTime,
  createBytes,
  createScenario,
  STEP_FIELDS,
  TRIP_FIELDS,
} from './scenario';

setUpFakeTimers();

const BYTES = createBytes(100);

async function restoreBackup({ server, owner }, backup) {
  server.restoreBackup(backup);
  await owner.client.trips.refreshAll();
  await advanceTime();
}

describe('after the server is restored from a backup', () => {
  it('resends a newer step with its media from the library', async () => {
    const scenario = await createScenario();
    const { owner, server } = scenario;
    const backup = server.createBackup();
    const { stepId, mediaIds } = await owner.addStep({ text: 'Newer' }, [
      { bytes: BYTES },
    ]);

    await restoreBackup(scenario, backup);

    expect(server.database.steps.get(stepId).text).toBe('Newer');
    expect(server.database.media.get(mediaIds[0]).bytes).toEqual(BYTES);
  });

  it('finds a photo by size and time when its library id has changed', async () => {
    const scenario = await createScenario();
    const { owner, server } = scenario;
    const backup = server.createBackup();
    const { mediaIds } = await owner.addStep({}, [{ id: 'old', bytes: BYTES }]);
    owner.services.photoLibrary.removeAsset('old');
    owner.services.photoLibrary.addAsset({
      bytes: BYTES,
      createdAtMs: Date.parse(STEP_FIELDS.takenAt),
    });

    await restoreBackup(scenario, backup);

    expect(server.database.media.get(mediaIds[0]).processingState).toBe(
      'ready',
    );
  });

  it('names a photo that is no longer in the library', async () => {
    const scenario = await createScenario();
    const { owner, server } = scenario;
    const backup = server.createBackup();
    await owner.addStep({ placeName: 'Thun' }, [{ id: 'gone', bytes: BYTES }]);
    owner.services.photoLibrary.removeAsset('gone');

    await restoreBackup(scenario, backup);

    expect(owner.client.selectors.app.listRestoreReports()).toMatchObject([
      {
        resentStepCount: 1,
        missingMedia: [{ placeName: 'Thun', kind: 'photo' }],
      },
    ]);
  });

  it('recreates a trip that is newer than the backup', async () => {
    const scenario = await createScenario();
    const { owner, server } = scenario;
    const backup = server.createBackup();
    const tripId = await owner.client.trips.saveTrip(TRIP_FIELDS);
    const stepId = await owner.client.steps.createStep(tripId, STEP_FIELDS);
    await advanceTime();

    await restoreBackup(scenario, backup);

    expect(server.database.steps.get(stepId).tripId).toBe(tripId);
  });

  it('offers both texts of a step that was edited after the backup', async () => {
    const scenario = await createScenario();
    const { owner, server, tripId } = scenario;
    const { stepId } = await owner.addStep({ text: 'Older' });
    const backup = server.createBackup();
    await owner.updateStep(stepId, { text: 'Newer' });

    await restoreBackup(scenario, backup);

    expect(
      owner.client.selectors.outbox.getEditConflict(tripId, stepId),
    ).toEqual({ localText: 'Newer', serverText: 'Older' });
  });

  it('resends a write that was accepted but never synced', async () => {
    const scenario = await createScenario();
    const { owner, server } = scenario;
    const backup = server.createBackup();
    server.setFault(({ method }) => (method === 'GET' ? 'drop' : null));
    const { stepId } = await owner.addStep();
    server.setFault(null);

    await restoreBackup(scenario, backup);

    expect(server.database.steps.has(stepId)).toBe(true);
  });

  it('keeps the set-aside steps when the app restarts during the resync', async () => {
    const scenario = await createScenario();
    const { owner, server } = scenario;
    const backup = server.createBackup();
    const { stepId } = await owner.addStep();
    server.setFault(({ query }) => (query.since === 0 ? 'drop' : null));
    await restoreBackup(scenario, backup);
    server.setFault(null);

    await owner.restartApp();

    expect(server.database.steps.has(stepId)).toBe(true);
  });

  it('resends a step although the owner used an empty server in between', async () => {
    const { owner, server } = await createScenario();
    const backup = server.createBackup();
    const { stepId } = await owner.addStep();
    await restoreBackup({ owner, server }, new InMemoryServer().createBackup());
    await connectOwner(owner.services, server);
    await owner.restartApp();
    await restoreBackup({ owner, server }, backup);

    await connectOwner(owner.services, server);

    expect(server.database.steps.has(stepId)).toBe(true);
  });

  it("resends only the author's own steps", async () => {
    const scenario = await createScenario();
    const coauthor = await scenario.addCoauthor();
    const backup = scenario.server.createBackup();
    await coauthor.addStep();
    coauthor.stopApp();

    await restoreBackup(scenario, backup);

    expect(scenario.owner.getSteps()).toEqual([]);
  });
});

describe('a comment that is newer than the restored backup', () => {
  async function addComment(device, stepId) {
    await device.client.comments.addComment(device.tripId, stepId, 'Newer');
    await advanceTime();
  }

  function listServerComments({ database }) {
    return [...database.comments.values()].map(
      ({ authorName, text }) => `${authorName}: ${text}`,
    );
  }

  it('is resent after the step that it belongs to', async () => {
    const scenario = await createScenario();
    const { owner, server } = scenario;
    const backup = server.createBackup();
    await addComment(owner, (await owner.addStep()).stepId);

    await restoreBackup(scenario, backup);

    expect(listServerComments(server)).toEqual(['Ana: Newer']);
  });

  it('is resent only by the phone of its writer', async () => {
    const scenario = await createScenario();
    const { owner, server } = scenario;
    const follower = await scenario.addFollower();
    const { stepId } = await owner.addStep();
    const backup = server.createBackup();
    await addComment(follower, stepId);
    follower.stopApp();
    await restoreBackup(scenario, backup);

    await follower.restartApp();

    expect(listServerComments(server)).toEqual(['Mia: Newer']);
  });

  it('is resent once another phone has resent its step', async () => {
    const { owner, addFollower, server } = await createScenario();
    const follower = await addFollower();
    const backup = server.createBackup();
    await addComment(follower, (await owner.addStep()).stepId);
    owner.stopApp();
    server.restoreBackup(backup);
    await follower.restartApp();

    await owner.restartApp();

    expect(listServerComments(server)).toEqual(['Mia: Newer']);
  });

  it('is dropped when its step was deleted after the restore', async () => {
    const scenario = await createScenario();
    const { owner, server, tripId } = scenario;
    const follower = await scenario.addFollower();
    const { stepId } = await owner.addStep();
    const backup = server.createBackup();
    await addComment(follower, stepId);
    follower.stopApp();
    await restoreBackup(scenario, backup);
    await owner.client.steps.deleteStep(tripId, stepId);
    await advanceTime();

    await follower.restartApp();

    expect(follower.getEntries()).toEqual([]);
  });
});
