import { connectOwner, createFakeServices } from '../../../dev/fakes';
import { setUpFakeTimers } from '../../../dev/testing/fakeTimers';
import { deleteTrip } from '../../api';
import { getAlbumPath } from '..';
import { POLL_INTERVAL_MS } from '../SyncEngine';
import {
  advanceTime,
  createBytes,
  createScenario,
  TRIP_FIELDS,
} from './scenario';

setUpFakeTimers();

describe('the trip cache', () => {
  it('opens a trip after a restart while the server never answers', async () => {
    const { owner, server } = await createScenario();
    await owner.addStep({ text: 'Cached' });
    server.setFault(() => ({ delayMs: 3_600_000 }));

    await owner.restartApp();

    expect(owner.getSteps()).toMatchObject([{ text: 'Cached' }]);
  });

  it('reads every page of a long trip', async () => {
    const { owner, addFollower } = await createScenario({ syncPageSize: 2 });
    for (let index = 0; index < 5; index += 1) {
      await owner.addStep();
    }

    expect((await addFollower()).getSteps()).toHaveLength(5);
  });

  it('keeps the identity of steps that a sync did not change', async () => {
    const { owner, addFollower } = await createScenario();
    await owner.addStep();
    const follower = await addFollower();
    const [stepBefore] = follower.getSteps();

    await owner.addStep({ takenAt: '2026-06-02T10:00:00Z' });

    expect(follower.getSteps()).toEqual([stepBefore, expect.anything()]);
    expect(follower.getSteps()[0]).toBe(stepBefore);
  });

  it('keeps the identity of the trip state when nothing changed', async () => {
    const { owner } = await createScenario();
    await owner.addStep();
    const stateBefore = owner.getTripState();

    await owner.client.trips.refreshAll();

    expect(owner.getTripState()).toBe(stateBefore);
  });

  it('opens a running trip offline although it was never opened', async () => {
    const { owner, server, tripId } = await createScenario();
    await owner.addStep();
    const services = createFakeServices({ server });
    const client = await connectOwner(services, server);

    services.network.setState({ isConnected: false });

    expect(await client.trips.openTrip(tripId)).toMatchObject({ steps: [{}] });
  });

  it('reports an error for a finished trip that was never opened and cannot be fetched', async () => {
    jest.setSystemTime(new Date('2026-07-01'));
    const { owner, server, tripId } = await createScenario();
    await owner.client.trips.saveTrip({
      ...TRIP_FIELDS,
      id: tripId,
      endDate: '2026-06-20',
    });
    await owner.addStep();
    const services = createFakeServices({ server });
    const client = await connectOwner(services, server);
    services.network.setState({ isConnected: false });

    await client.trips.refreshTrip(tripId);

    expect(await client.trips.openTrip(tripId)).toMatchObject({
      status: 'error',
      error: { code: 'network' },
    });
  });

  it('removes a trip that another device deleted', async () => {
    const { owner, addCoauthor, tripId } = await createScenario();
    const coauthor = await addCoauthor();

    await deleteTrip(owner.client.getTripAccess(tripId).api, tripId);
    await advanceTime();

    expect(coauthor.getTripState()).toEqual({ status: 'missing' });
  });

  it('leaves the comments of a deleted step out of the count', async () => {
    const { owner, tripId } = await createScenario();
    const steps = [await owner.addStep(), await owner.addStep()];
    for (const { stepId } of steps) {
      await owner.client.comments.addComment(tripId, stepId, 'Lovely');
    }
    await advanceTime();

    await owner.client.steps.deleteStep(tripId, steps[0].stepId);

    expect(owner.client.selectors.trips.countComments(tripId)).toBe(1);
  });

  it('refuses storage of an unknown format version', async () => {
    const { owner } = await createScenario();
    owner.stopApp();
    await owner.services.storage.setItem(
      'installation',
      '{"id":"a","formatVersion":2}',
    );

    await expect(owner.client.start()).rejects.toThrow('formatVersion 2');
  });
});

describe('live updates', () => {
  it('removes a deleted step from a follower', async () => {
    const { owner, addFollower, tripId } = await createScenario();
    const { stepId } = await owner.addStep();
    const follower = await addFollower();

    await owner.client.steps.deleteStep(tripId, stepId);
    await advanceTime();

    expect(follower.getSteps()).toEqual([]);
  });

  it('catches up after being offline', async () => {
    const { owner, addFollower } = await createScenario();
    const follower = await addFollower();
    await follower.setConnected(false);
    await owner.addStep();

    await follower.setConnected(true);

    expect(follower.getSteps()).toHaveLength(1);
  });

  it('catches up by polling when events are lost', async () => {
    const { owner, addFollower, server } = await createScenario();
    const follower = await addFollower();
    server.sockets.dropsEvents = true;
    await owner.addStep();

    await advanceTime(POLL_INTERVAL_MS);

    expect(follower.getSteps()).toHaveLength(1);
  });

  it('tells a found, a deleted and an unreachable step apart', async () => {
    const { owner, addFollower, server, tripId } = await createScenario();
    const follower = await addFollower();
    server.sockets.dropsEvents = true;
    const { stepId } = await owner.addStep();
    const resolveStep = id => follower.client.trips.resolveStep(tripId, id);

    expect(await resolveStep(stepId)).toBe('found');
    expect(await resolveStep('other-step')).toBe('deleted');
    await follower.setConnected(false);
    expect(await resolveStep('other-step')).toBe('unreachable');
  });
});

describe('images', () => {
  async function createGallery() {
    const scenario = await createScenario();
    const { tripId } = scenario;
    const photos = [1, 2, 3].map(seed => ({ bytes: createBytes(1000, seed) }));
    const { mediaIds } = await scenario.owner.addStep({}, photos);
    const follower = await scenario.addFollower();
    return {
      ...scenario,
      follower,
      mediaIds,
      loadImage: index =>
        follower.client.media.loadImage(tripId, mediaIds[index], 'preview'),
      listAvailability: () =>
        mediaIds.map(
          id =>
            follower.client.media.getImageUri(tripId, id, 'preview') !== null,
        ),
    };
  }

  it('shows only viewed images offline, also after a restart', async () => {
    const { follower, loadImage } = await createGallery();
    await loadImage(0);
    await follower.setConnected(false);

    await follower.restartApp();

    expect([await loadImage(0), await loadImage(1)]).toEqual([true, false]);
  });

  it('evicts the least recently used image', async () => {
    const { follower, loadImage, listAvailability } = await createGallery();
    await follower.client.settings.updateSettings({ cacheByteLimit: 3000 });

    for (const index of [0, 1, 0, 2]) {
      await loadImage(index);
    }

    expect(listAvailability()).toEqual([true, false, true]);
  });

  it('remembers the order of use across a restart', async () => {
    const { follower, loadImage, listAvailability } = await createGallery();
    for (const index of [0, 1, 2, 0]) {
      await loadImage(index);
    }
    follower.services.lifecycle.setForeground(false);
    await advanceTime();
    await follower.restartApp();

    await follower.client.settings.updateSettings({ cacheByteLimit: 3000 });

    expect(listAvailability()).toEqual([true, false, true]);
  });

  it('downloads an image once for simultaneous requests', async () => {
    const { loadImage, server } = await createGallery();

    await Promise.all([loadImage(0), loadImage(0)]);

    expect(
      server.requests.filter(({ path }) => path.endsWith('/preview')),
    ).toHaveLength(1);
  });

  it('requests no image of a medium that is still being processed', async () => {
    const { owner, addCoauthor, server, tripId } = await createScenario({
      isProcessingPaused: true,
    });
    const { mediaIds } = await owner.addStep({}, [{ bytes: createBytes(10) }]);
    const coauthor = await addCoauthor();

    await coauthor.client.media.loadImage(tripId, mediaIds[0], 'preview');

    expect(
      server.requests.filter(({ path }) => path.endsWith('/preview')),
    ).toEqual([]);
  });

  it('does not cache the page of a captive portal', async () => {
    const { loadImage, server } = await createGallery();
    server.setFault(() => ({
      status: 200,
      headers: { 'content-type': 'text/html' },
      body: '<html>',
    }));

    expect(await loadImage(0)).toBe(false);
  });

  it('prefers an album file and keeps it when the cache is cleared', async () => {
    const { follower, mediaIds, tripId } = await createGallery();
    const { media } = follower.client;
    const path = getAlbumPath(tripId, mediaIds[0], 'preview', 'jpg');
    follower.services.fileSystem.writeFile(path, createBytes(10));
    await media.reloadAlbum(tripId);

    await media.clearCache();

    expect(media.getImageUri(tripId, mediaIds[0], 'thumbnail')).toContain(path);
    expect(follower.services.fileSystem.files.has(path)).toBe(true);
  });

  it('keeps pending files when the cache is cleared', async () => {
    const { owner, tripId } = await createScenario();
    await owner.setConnected(false);
    const { mediaIds } = await owner.addStep({}, [{ bytes: createBytes(10) }]);

    await owner.client.media.clearCache();

    expect(
      owner.client.media.getImageUri(tripId, mediaIds[0], 'icon'),
    ).toContain('pending-media/');
    expect(owner.services.fileSystem.files.size).toBe(1);
  });
});
