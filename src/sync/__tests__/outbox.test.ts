import { createErrorResponse } from '../../../dev/in-memory-server';
import { setUpFakeTimers } from '../../../dev/testing/fakeTimers';
import { computeRetryDelayMs } from '../outbox/retryPolicy';
import {
  advanceTime,
  createBytes,
  createScenario,
  isChunk,
  isStepRequest,
  STEP_FIELDS,
  TRIP_FIELDS,
} from './scenario';

setUpFakeTimers();

const HOUR_MS = 3_600_000;
const PHOTO = { bytes: createBytes(100) };

describe('writing offline', () => {
  it('shows a step with three photos as local, then syncs it to a follower', async () => {
    const { owner, addFollower } = await createScenario();
    const follower = await addFollower();
    await owner.setConnected(false);
    await owner.addStep({}, [PHOTO, PHOTO, PHOTO]);
    expect(owner.getSteps()[0].syncState).toBe('local');

    await owner.setConnected(true);

    expect(owner.getSteps()[0].syncState).toBe('synced');
    expect(follower.getSteps()[0].media).toHaveLength(3);
  });

  it('keeps unsent work across a restart', async () => {
    const { owner } = await createScenario();
    await owner.setConnected(false);
    await owner.addStep({ text: 'Snow' }, [PHOTO]);

    await owner.restartApp();

    expect(owner.getSteps()).toMatchObject([{ text: 'Snow', media: [{}] }]);
  });

  it('costs no attempt', async () => {
    const { owner } = await createScenario();
    await owner.setConnected(false);
    await owner.addStep();

    await advanceTime(24 * HOUR_MS);

    expect(owner.getEntries()).toMatchObject([
      { status: 'offline', failureCode: null },
    ]);
  });

  it('sends a new trip before its step, and the step before its comment', async () => {
    const { owner, server } = await createScenario();
    await owner.setConnected(false);
    const tripId = await owner.client.trips.saveTrip(TRIP_FIELDS);
    const stepId = await owner.client.steps.createStep(tripId, STEP_FIELDS);
    await owner.client.comments.addComment(tripId, stepId, 'First');

    await owner.setConnected(true);

    expect([...server.database.comments.values()]).toMatchObject([
      { tripId, stepId },
    ]);
  });

  it('sends nothing for a step that is deleted before it was attempted', async () => {
    const { owner, server, tripId } = await createScenario();
    await owner.setConnected(false);
    const { stepId } = await owner.addStep({}, [PHOTO]);
    await owner.client.steps.deleteStep(tripId, stepId);

    await owner.setConnected(true);

    expect(server.requests.filter(isStepRequest)).toEqual([]);
    expect(owner.services.fileSystem.files.size).toBe(0);
  });

  it('rejects a write that storage refuses, and shows no trace of it', async () => {
    const { owner } = await createScenario();
    jest
      .spyOn(owner.services.storage, 'setItem')
      .mockRejectedValueOnce(new Error('Disk full'));

    await expect(owner.addStep()).rejects.toThrow('Disk full');

    expect(owner.getSteps()).toEqual([]);
  });
});

describe('retries', () => {
  it.each([
    [1, 10_000],
    [2, 20_000],
    [6, 320_000],
    [7, 600_000],
  ])('waits after attempt %i for %i ms', (attemptCount, expectedDelayMs) => {
    expect(computeRetryDelayMs(attemptCount)).toBe(expectedDelayMs);
  });

  it('marks an item failed after ten attempts', async () => {
    const { owner, server } = await createScenario();
    server.setFault(request => (isStepRequest(request) ? 'timeout' : null));
    await owner.addStep();

    await advanceTime(2 * HOUR_MS);

    expect(server.requests.filter(isStepRequest)).toHaveLength(10);
    expect(owner.getEntries()).toMatchObject([
      { status: 'failed', failureCode: 'timeout' },
    ]);
  });

  it.each([
    ['Retry is pressed', device => device.client.outbox.retryAll()],
    [
      'the app is opened',
      device => device.services.lifecycle.setForeground(true),
    ],
    [
      'the network changes',
      device => device.services.network.setState({ isWifi: false }),
    ],
  ])('sends a failed item again when %s', async (_, triggerRetry) => {
    const { owner, server } = await createScenario();
    server.setFault(request => (isStepRequest(request) ? 'drop' : null));
    await owner.addStep();
    await advanceTime(2 * HOUR_MS);
    server.setFault(null);

    await triggerRetry(owner);
    await advanceTime();

    expect(owner.getSteps()[0].syncState).toBe('synced');
  });

  it('honours Retry-After', async () => {
    const { owner, server } = await createScenario();
    const response = {
      ...createErrorResponse('rate_limited'),
      headers: { 'retry-after': '90' },
    };
    server.setFault(request => (isStepRequest(request) ? response : null));

    await owner.addStep();

    expect(owner.getEntries()[0].nextAttemptAtMs).toBe(Date.now() + 90_000);
  });

  it('does not retry a refusal, and keeps the content', async () => {
    const { owner, server } = await createScenario();
    server.setFault(request =>
      isStepRequest(request) ? createErrorResponse('permission_denied') : null,
    );
    await owner.addStep({ text: 'Snow' });

    await advanceTime(HOUR_MS);

    expect(server.requests.filter(isStepRequest)).toHaveLength(1);
    expect(owner.getSteps()).toMatchObject([
      { text: 'Snow', syncState: 'failed' },
    ]);
  });

  it('sends a refused step again once its values are corrected', async () => {
    const { owner } = await createScenario();
    const { stepId } = await owner.addStep({ text: 'x'.repeat(5001) });

    await owner.updateStep(stepId, { text: 'Short' });

    expect(owner.getSteps()).toMatchObject([
      { text: 'Short', syncState: 'synced' },
    ]);
  });

  it('does not hold an item back for an unrelated failing one', async () => {
    const { owner, server } = await createScenario();
    server.setFault(request =>
      request.body?.text === 'Failing' ? 'drop' : null,
    );
    await owner.addStep({ text: 'Failing' });

    const { stepId } = await owner.addStep({ text: 'Unrelated' });

    expect([...server.database.steps.keys()]).toEqual([stepId]);
  });

  it('keeps an edit made after a lost reply', async () => {
    const { owner, server } = await createScenario();
    server.setFault(() => 'lose-reply');
    const { stepId } = await owner.addStep({ text: 'First' });
    await owner.updateStep(stepId, { text: 'Second' });
    server.setFault(null);

    await advanceTime(10_000);

    expect([...server.database.steps.values()]).toMatchObject([
      { text: 'Second' },
    ]);
  });

  it('deletes a discarded step whose reply was lost', async () => {
    const { owner, server } = await createScenario();
    server.setFault(() => 'lose-reply');
    const { stepId } = await owner.addStep();
    server.setFault(null);

    await owner.client.outbox.discardItem(owner.getEntries()[0].id);
    await advanceTime();

    expect(server.database.steps.get(stepId).isDeleted).toBe(true);
  });
});

describe('an unavailable server', () => {
  it.each([502, 503, 401, 200, 404])(
    'keeps session, cache and outbox through an HTML %i, then resumes unaided',
    async status => {
      const { owner, server } = await createScenario();
      await owner.addStep({ text: 'Cached' });
      server.setFault(() => ({ status, body: '<html>Proxy</html>' }));
      await owner.addStep({ text: 'Unsent', takenAt: '2026-06-02T10:00:00Z' }, [
        PHOTO,
      ]);
      await advanceTime(3 * HOUR_MS);
      expect(owner.client.selectors.app.getSession()).not.toBeNull();
      expect(owner.getSteps().map(step => step.text)).toEqual([
        'Cached',
        'Unsent',
      ]);

      server.setFault(null);
      await advanceTime(120_000);

      expect(owner.getSteps().map(step => step.syncState)).toEqual([
        'synced',
        'synced',
      ]);
    },
  );

  it('pauses the outbox while the server is too old', async () => {
    const { owner, server } = await createScenario();
    server.options.version = '0.9.0';
    await owner.client.trips.refreshAll();
    await owner.addStep();
    expect(owner.getEntries()).toMatchObject([{ status: 'serverOutdated' }]);

    server.options.version = '1.0.0';
    await advanceTime(120_000);

    expect(owner.getEntries()).toEqual([]);
  });

  it.each([
    ['registration', request => request.path === '/media'],
    ['chunk', isChunk],
  ])(
    'finishes an upload whose %s met a full disk',
    async (_name, isRefused) => {
      const { owner, server } = await createScenario();
      server.setFault(request =>
        isRefused(request) ? createErrorResponse('storage_full') : null,
      );
      await owner.addStep({}, [PHOTO]);
      expect(owner.getEntries()).toMatchObject([
        { failureCode: 'storage_full' },
      ]);

      server.setFault(null);
      await advanceTime(10_000);

      expect(owner.getSteps()[0].media[0].processingState).toBe('ready');
    },
  );
});
