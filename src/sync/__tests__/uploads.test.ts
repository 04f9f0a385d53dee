import { createErrorResponse } from '../../../dev/in-memory-server';
import { setUpFakeTimers } from '../../../dev/testing/fakeTimers';
import { INITIAL_CHUNK_BYTES } from '../media/ChunkSizer';
import { advanceTime, createBytes, createScenario, isChunk } from './scenario';

setUpFakeTimers();

const PHOTO = { bytes: createBytes(100) };
const VIDEO = { bytes: createBytes(100), kind: 'video' };
const LARGE_BYTES = createBytes(5_500_000);

function listUploadedIds(server) {
  return [
    ...new Set(
      server.requests.filter(isChunk).map(({ path }) => path.split('/')[2]),
    ),
  ];
}

function hasStoredBytes(server, mediaId, bytes) {
  return bytes.equals(server.database.media.get(mediaId).bytes);
}

/** Applies `fault` to the chunk with index `chunkIndex` only. */
function failChunk(server, chunkIndex, fault) {
  server.setFault(request =>
    server.requests.filter(isChunk)[chunkIndex] === request ? fault : null,
  );
}

describe('upload order', () => {
  it('sends the first photo of each step, then other photos, then videos', async () => {
    const { owner, server } = await createScenario();
    await owner.setConnected(false);
    const first = await owner.addStep({}, [VIDEO, PHOTO, PHOTO, PHOTO]);
    const second = await owner.addStep({}, [PHOTO, PHOTO]);

    await owner.setConnected(true);

    const [video, a1, a2, a3] = first.mediaIds;
    const [b1, b2] = second.mediaIds;
    expect(listUploadedIds(server)).toEqual([a1, b1, a2, a3, b2, video]);
  });

  it('sends a new step between two chunks of a video', async () => {
    const { owner, server } = await createScenario();
    server.setFault(request => (isChunk(request) ? { delayMs: 5000 } : null));
    const { mediaIds } = await owner.addStep({}, [
      { bytes: LARGE_BYTES, kind: 'video' },
    ]);

    const { stepId } = await owner.addStep();
    await advanceTime(5000);

    expect(server.database.steps.has(stepId)).toBe(true);
    expect(server.database.media.get(mediaIds[0]).processingState).toBe(
      'uploading',
    );
  });

  it('keeps videos for Wi-Fi when asked to', async () => {
    const { owner } = await createScenario();
    await owner.client.settings.updateSettings({ videosOnWifiOnly: true });
    owner.services.network.setState({ isWifi: false });
    await owner.addStep({}, [VIDEO, PHOTO]);
    expect(owner.getEntries()).toMatchObject([
      { status: 'waitingForWifi', media: { kind: 'video' } },
    ]);

    owner.services.network.setState({ isWifi: true });
    await advanceTime();

    expect(owner.getEntries()).toEqual([]);
  });

  it('applies a new order to uploaded and pending media', async () => {
    const { owner, addFollower, tripId } = await createScenario();
    const follower = await addFollower();
    const { stepId, mediaIds } = await owner.addStep({}, [PHOTO]);
    await owner.setConnected(false);
    const expectedIds = [
      ...(await owner.addMedia(stepId, [PHOTO])),
      ...mediaIds,
    ];

    await owner.client.steps.reorderMedia(tripId, stepId, expectedIds);
    await owner.setConnected(true);

    expect(follower.getSteps()[0].media.map(({ id }) => id)).toEqual(
      expectedIds,
    );
  });
});

describe('resuming', () => {
  it.each([
    ['a dropped chunk', 'drop', () => advanceTime(10_000)],
    ['a lost reply', 'lose-reply', () => advanceTime(10_000)],
    ['an app restart', { delayMs: 3_600_000 }, owner => owner.restartApp()],
  ])('resends at most one chunk after %s', async (_, fault, resumeUpload) => {
    const { owner, server } = await createScenario();
    failChunk(server, 1, fault);
    const { mediaIds } = await owner.addStep({}, [{ bytes: LARGE_BYTES }]);

    await resumeUpload(owner);

    const chunkSizes = server.requests
      .filter(isChunk)
      .map(({ body }) => body.length);
    const resentBytes =
      chunkSizes.reduce((sum, size) => sum + size) - LARGE_BYTES.length;
    expect(resentBytes).toBeLessThanOrEqual(chunkSizes[1]);
    expect(hasStoredBytes(server, mediaIds[0], LARGE_BYTES)).toBe(true);
  });

  it('goes on at once after an offset mismatch', async () => {
    const { owner, server } = await createScenario();
    failChunk(server, 0, 'duplicate');

    const { mediaIds } = await owner.addStep({}, [{ bytes: LARGE_BYTES }]);

    expect(hasStoredBytes(server, mediaIds[0], LARGE_BYTES)).toBe(true);
  });

  it('resets the attempt count with each accepted chunk', async () => {
    const { owner, server } = await createScenario();
    server.setFault(request =>
      isChunk(request) && server.requests.filter(isChunk).length % 2
        ? 'drop'
        : null,
    );
    const { mediaIds } = await owner.addStep({}, [
      { bytes: createBytes(64_000_000) },
    ]);

    await advanceTime(300_000);

    expect(server.requests.filter(isChunk).length).toBeGreaterThan(20);
    expect(server.database.media.get(mediaIds[0]).processingState).toBe(
      'ready',
    );
  });

  it('restarts once after a checksum mismatch, then fails', async () => {
    const { owner, server } = await createScenario();
    server.setFault(request =>
      isChunk(request) ? createErrorResponse('checksum_mismatch') : null,
    );

    await owner.addStep({}, [PHOTO]);

    expect(server.requests.filter(isChunk)).toHaveLength(2);
    expect(owner.getEntries()).toMatchObject([
      { status: 'failed', failureCode: 'checksum_mismatch' },
    ]);
  });
});

describe('chunk size', () => {
  it('grows on a fast link', async () => {
    const { owner, server } = await createScenario();

    await owner.addStep({}, [{ bytes: LARGE_BYTES }]);

    expect(
      server.requests.filter(isChunk).map(({ body }) => body.length),
    ).toEqual([INITIAL_CHUNK_BYTES, 2_000_000, 2_500_000]);
  });

  it.each([
    [
      'answers a large body with an HTML 413',
      { status: 413, body: '<html>Too large</html>' },
    ],
    ['cuts a long request', 'drop'],
    [
      'answers a long request with an HTML 504',
      { status: 504, body: '<html>Timeout</html>' },
    ],
  ])(
    'delivers the same bytes in the picked order when a proxy %s',
    async (_, fault) => {
      const { owner, server } = await createScenario();
      server.setFault(request =>
        isChunk(request) && request.body.length > 300_000 ? fault : null,
      );
      const files = [createBytes(1_500_000, 1), createBytes(1_200_000, 2)];

      const { mediaIds } = await owner.addStep(
        {},
        files.map(bytes => ({ bytes })),
      );
      await advanceTime(120_000);

      expect(
        files.map((bytes, index) =>
          hasStoredBytes(server, mediaIds[index], bytes),
        ),
      ).toEqual([true, true]);
      expect(owner.getSteps()[0].media.map(({ id }) => id)).toEqual(mediaIds);
    },
  );
});

describe('the picked file', () => {
  const listPendingFiles = device =>
    device.services.fileSystem.listFiles('pending-media');

  it('is kept until the server reports the medium ready', async () => {
    const { owner, server } = await createScenario({
      isProcessingPaused: true,
    });
    await owner.addStep({}, [PHOTO]);
    expect(await listPendingFiles(owner)).toHaveLength(1);

    server.finishProcessing();
    await advanceTime();

    expect(await listPendingFiles(owner)).toHaveLength(0);
  });

  it('is kept, with a failure shown, when processing fails', async () => {
    const { owner, server } = await createScenario({
      isProcessingPaused: true,
    });
    await owner.addStep({}, [PHOTO]);

    server.finishProcessing('failed');
    await advanceTime();

    expect(await listPendingFiles(owner)).toHaveLength(1);
    expect(owner.getSteps()[0].syncState).toBe('failed');
  });
});
