import { connectFollower, createFakeServices } from '../../../../dev/fakes';
import { createErrorResponse } from '../../../../dev/in-memory-server';
import { createExportScenario } from '../../../../dev/testing/exportScenario';
import { setUpFakeTimers } from '../../../../dev/testing/fakeTimers';
import { TransferError } from '../../../platform/files';
import { getSyncClient } from '../../../sync';
import { listStoredMedia } from '../album/albumFiles';
import { getExporter } from '../Exporter';
import { listReadyMedia } from '../jobs/tripMedia';

setUpFakeTimers();

const FILES_PER_PHOTO = 4;

let scenario;

beforeEach(async () => {
  scenario = await createExportScenario();
});

function listAlbumPaths(services = scenario.services) {
  return [...services.fileSystem.files.keys()].filter(path =>
    path.startsWith('albums/'),
  );
}

function listDownloadPaths() {
  return scenario.server.requests
    .filter(({ method, path }) => method === 'GET' && /^\/media\//.test(path))
    .map(({ path }) => path);
}

function getStoredMedia() {
  const { steps } = scenario.client.trips.getTripState(scenario.tripId);
  const { files } = scenario.offlineAlbum.store.getState();
  return listStoredMedia(listReadyMedia(steps), files, true);
}

function setDownloadFault(mediaId, fault) {
  scenario.server.setFault(({ path }) =>
    path === `/media/${mediaId}/original` ? fault : null,
  );
}

describe('offline album', () => {
  test('an author gets the originals', async () => {
    await scenario.offlineAlbum.downloadAlbum();

    expect(getStoredMedia().map(({ path }) => path)).toEqual(
      scenario.mediaIds.map(
        id => `albums/${scenario.tripId}/${id}_original.jpg`,
      ),
    );
  });

  test('a follower gets only renditions', async () => {
    const services = createFakeServices({ server: scenario.server });
    const { client, tripId } = scenario;
    const follower = await connectFollower(services, client, tripId);

    await getExporter(services)
      .getTripExports(tripId)
      .offlineAlbum.downloadAlbum();

    follower.stop();
    const variants = listAlbumPaths(services).map(path => path.split('_')[1]);
    expect(new Set(variants)).toEqual(
      new Set(['icon.jpg', 'thumbnail.jpg', 'preview.jpg']),
    );
  });

  test.each(['icon', 'thumbnail', 'preview'])(
    'the %s shows offline from a rendition, after the cache is cleared',
    async variant => {
      const { client, tripId, mediaIds, services } = scenario;
      await scenario.offlineAlbum.downloadAlbum();

      await client.media.clearCache();
      services.network.setState({ isConnected: false });

      expect(client.media.getImageUri(tripId, mediaIds[0], variant)).toBe(
        `file:///data/albums/${tripId}/${mediaIds[0]}_${variant}.jpg`,
      );
    },
  );

  test('a video plays offline from its H.264 rendition', async () => {
    const { client, tripId, services } = scenario;
    const videoId = await scenario.addMedia({ kind: 'video' });
    await scenario.offlineAlbum.downloadAlbum();

    services.network.setState({ isConnected: false });

    expect(client.media.getVideoSource(tripId, videoId).uri).toMatch(
      /_playback\.mp4$/,
    );
  });

  test('after a restart, a download fetches only the missing file', async () => {
    const { tripId, mediaIds, server } = scenario;
    setDownloadFault(mediaIds[2], 'drop');
    await scenario.offlineAlbum.downloadAlbum();
    scenario.client.stop();
    server.setFault(null);
    server.requests.length = 0;

    const restarted = { ...scenario.services };
    scenario.client = getSyncClient(restarted);
    await scenario.client.start();
    await getExporter(restarted)
      .getTripExports(tripId)
      .offlineAlbum.downloadAlbum();

    expect(listDownloadPaths()).toEqual([`/media/${mediaIds[2]}/original`]);
  });

  test('an update fetches only the new medium', async () => {
    await scenario.offlineAlbum.downloadAlbum();
    const newId = await scenario.addMedia();
    scenario.server.requests.length = 0;

    await scenario.offlineAlbum.downloadAlbum();

    expect(listDownloadPaths()).toEqual(
      Array(FILES_PER_PHOTO).fill(expect.stringContaining(newId)),
    );
  });

  test('stopping starts no further file', async () => {
    const { offlineAlbum, server } = scenario;
    server.setFault(({ path }) => {
      if (path.endsWith('/icon')) {
        void offlineAlbum.job.stopTask();
      }
      return null;
    });

    await offlineAlbum.downloadAlbum();

    expect(offlineAlbum.job.store.getState().status).toBe('stopped');
    expect(listDownloadPaths().join()).not.toContain('thumbnail');
  });

  test('a full phone is refused before the first download', async () => {
    scenario.services.fileSystem.freeBytes = 1000;

    await scenario.offlineAlbum.downloadAlbum();

    expect(scenario.offlineAlbum.job.store.getState().failure.code).toBe(
      'phoneFull',
    );
    expect(listDownloadPaths()).toEqual([]);
  });

  test('a phone that fills up meanwhile is not reported as offline', async () => {
    const { fileSystem, fileTransfer } = scenario.services;
    jest.spyOn(fileTransfer, 'downloadFile').mockImplementation(async () => {
      fileSystem.freeBytes = 0;
      throw new TransferError('network');
    });

    await scenario.offlineAlbum.downloadAlbum();

    expect(scenario.offlineAlbum.job.store.getState().failure.code).toBe(
      'phoneFull',
    );
  });

  test('a captive portal page is not stored as a photo', async () => {
    setDownloadFault(scenario.mediaIds[0], { status: 200, body: '<html>' });

    await scenario.offlineAlbum.downloadAlbum();

    expect(getStoredMedia().map(({ id }) => id)).not.toContain(
      scenario.mediaIds[0],
    );
  });

  test('a medium deleted meanwhile does not end the download', async () => {
    setDownloadFault(scenario.mediaIds[0], createErrorResponse('not_found'));

    await scenario.offlineAlbum.downloadAlbum();

    expect(scenario.offlineAlbum.job.store.getState().status).toBe('idle');
    expect(getStoredMedia()).toHaveLength(2);
  });

  test('a sign-out removes the record of what the library has', async () => {
    await scenario.offlineAlbum.downloadAlbum();
    await scenario.libraryAlbum.saveAlbum(getStoredMedia(), 'Alps');

    await scenario.client.session.signOut();

    expect(scenario.services.storage.serialize()).not.toContain(
      'libraryAlbumMedia',
    );
  });

  test('a sign-out during the download leaves no file', async () => {
    const { fileTransfer } = scenario.services;
    jest
      .spyOn(fileTransfer, 'downloadFile')
      .mockImplementationOnce(async ({ path }) => {
        await scenario.client.session.signOut();
        scenario.services.fileSystem.writeFile(path, Buffer.alloc(1000));
        return { status: 200, headers: {}, body: '' };
      });

    await scenario.offlineAlbum.downloadAlbum();

    expect(listAlbumPaths()).toEqual([]);
  });

  test.each([
    ['a deleted step', (steps, { tripId, id }) => steps.deleteStep(tripId, id)],
    [
      'a removed medium',
      (steps, { tripId, id, media }) =>
        steps.removeMedia(tripId, id, media[0].id),
    ],
  ])('the files of %s leave the album', async (_name, deleteContent) => {
    const { client, tripId, mediaIds } = scenario;
    await scenario.offlineAlbum.downloadAlbum();
    const expectedPaths = listAlbumPaths().filter(
      path => !path.includes(mediaIds[0]),
    );

    await deleteContent(
      client.steps,
      client.trips.getTripState(tripId).steps[0],
    );
    await client.outbox.flushOutbox();
    await client.trips.refreshTrip(tripId);

    expect(listAlbumPaths()).toEqual(expectedPaths);
  });

  test('removing the album deletes its files', async () => {
    await scenario.offlineAlbum.downloadAlbum();

    await scenario.offlineAlbum.removeAlbum();

    expect(listAlbumPaths()).toEqual([]);
  });
});

describe('library album', () => {
  async function downloadAndSave() {
    await scenario.offlineAlbum.downloadAlbum();
    await scenario.libraryAlbum.saveAlbum(getStoredMedia(), 'Alps to Sicily');
  }

  test('a second save adds only what is new', async () => {
    await downloadAndSave();
    await scenario.addMedia({ kind: 'video' });

    await downloadAndSave();

    expect(
      scenario.services.photoLibrary.savedItems.map(({ kind }) => kind),
    ).toEqual(['photo', 'photo', 'photo', 'video']);
  });

  test('a refused file is counted and does not block the others', async () => {
    const { photoLibrary } = scenario.services;
    jest
      .spyOn(photoLibrary, 'saveToAlbum')
      .mockRejectedValueOnce(new Error('Unsupported format'));

    await downloadAndSave();

    expect(scenario.libraryAlbum.job.store.getState().failure).toEqual({
      code: 'libraryRefused',
      count: 1,
    });
    expect(photoLibrary.savedItems).toHaveLength(2);
  });
});
