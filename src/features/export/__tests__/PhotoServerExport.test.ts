import { setUpFakeTimers } from '../../../../dev/testing/fakeTimers';
import { REQUIRED_PERMISSIONS } from '../photoServer/checkConnection';
import { createPhotoServerScenario, isUpload } from './photoServerScenario';

setUpFakeTimers();

let scenario;
let photoServer;

describe('an export', () => {
  beforeEach(async () => {
    scenario = await createPhotoServerScenario();
    photoServer = scenario.photoServer;
  });

  test('stops after the current item', async () => {
    scenario.setUploadFault(2, () => {
      void scenario.photoServerExport.job.stopTask();
      return null;
    });

    await scenario.exportTrip();

    expect(scenario.getJobState().status).toBe('stopped');
    expect(scenario.listStatuses()).toEqual(['done', undefined, undefined]);
  });

  test('sends no Roampost token to the photo server', async () => {
    const { authorization } = scenario.client.getTripAccess(scenario.tripId);

    await scenario.exportTrip();

    expect(JSON.stringify(photoServer.requests)).not.toContain(
      authorization.split(' ')[1],
    );
  });

  test('sends no API key to the Roampost server', async () => {
    await scenario.exportTrip();

    expect(JSON.stringify(scenario.server.requests)).not.toContain(
      photoServer.apiKey,
    );
  });

  test('with a revoked key fails and signs nobody out', async () => {
    photoServer.apiKey = 'rotated';

    await scenario.exportTrip();

    expect(scenario.getJobState().failure).toEqual({ code: 'wrongKey' });
    expect(scenario.client.getTripAccess(scenario.tripId)).not.toBeNull();
  });

  test('goes on after a proxy refuses one large file', async () => {
    scenario.setUploadFault(2, () => ({ status: 413, body: '<html>' }));

    await scenario.exportTrip();

    expect(scenario.listStatuses()).toEqual(['done', 'failed', 'done']);
  });

  test('adds no duplicate when a lost reply is retried', async () => {
    scenario.setUploadFault(2, () => 'lose-reply');
    await scenario.exportTrip();

    await scenario.photoServerExport.retryMedia(scenario.mediaIds[1]);

    expect(photoServer.assets).toHaveLength(3);
    expect(scenario.listAlbums()).toEqual([['Alps to Sicily', 3]]);
  });

  test('takes a retry while it is running', async () => {
    photoServer.getFault = request => {
      if (isUpload(request) && scenario.countUploads() === 2) {
        void scenario.photoServerExport.retryMedia(scenario.mediaIds[0]);
      }
      return isUpload(request) && scenario.countUploads() === 1 ? 'drop' : null;
    };

    await scenario.exportTrip();

    expect(scenario.listStatuses()).toEqual(['done', 'done', 'done']);
  });

  test('ends when the quota is exceeded', async () => {
    const body = { message: 'Quota has been exceeded!' };
    scenario.setUploadFault(1, () => ({ status: 400, body }));

    await scenario.exportTrip();

    expect(scenario.getJobState().failure).toEqual({ code: 'quotaExceeded' });
  });

  test('ends when the photo server is removed from the settings', async () => {
    scenario.setUploadFault(1, () => {
      void scenario.connection.removeConfig();
      return null;
    });

    await scenario.exportTrip();

    expect(scenario.countUploads()).toBe(1);
  });

  test('goes on when the same settings are tested again', async () => {
    scenario.setUploadFault(1, () => {
      void scenario.connection.saveConfig({ ...scenario.config });
      return null;
    });

    await scenario.exportTrip();

    expect(scenario.listStatuses()).toEqual(['done', 'done', 'done']);
  });

  test('reports a full phone', async () => {
    scenario.services.fileSystem.freeBytes = 0;

    await scenario.exportTrip();

    expect(scenario.getJobState().failure.code).toBe('phoneFull');
  });

  test('reports a full phone also when it has nothing to download', async () => {
    await scenario.offlineAlbum.downloadAlbum();
    scenario.services.fileSystem.freeBytes = 0;

    await scenario.exportTrip();

    expect(scenario.getJobState().failure.code).toBe('phoneFull');
  });

  test('leaves no record after a sign-out', async () => {
    await scenario.exportTrip();

    await scenario.client.session.signOut();

    expect(scenario.services.storage.serialize()).not.toContain(
      photoServer.url,
    );
  });

  test('leaves no temporary file', async () => {
    await scenario.exportTrip();

    expect([...scenario.services.fileSystem.files.keys()]).toEqual([]);
  });

  test('reads the offline album instead of downloading', async () => {
    await scenario.offlineAlbum.downloadAlbum();
    scenario.server.setFault(({ path }) =>
      path.startsWith('/media/') ? 'drop' : null,
    );

    await scenario.exportTrip();

    expect(scenario.listStatuses()).toEqual(['done', 'done', 'done']);
  });

  test('does not use an album of the same name that someone shared', async () => {
    const albumName = 'Alps to Sicily';
    photoServer.albums.push({
      id: 'x',
      albumName,
      assetIds: [],
      isOwned: false,
    });

    await scenario.exportTrip();

    expect(scenario.listAlbums()).toEqual([
      [albumName, 0],
      [albumName, 3],
    ]);
  });

  test('without asset.update still sends every photo', async () => {
    photoServer.permissions = [...REQUIRED_PERMISSIONS];

    await scenario.exportTrip();

    expect(scenario.listStatuses()).toEqual(Array(3).fill('withoutDetails'));
  });
});

describe('a second run', () => {
  beforeEach(async () => {
    scenario = await createPhotoServerScenario();
    photoServer = scenario.photoServer;
    await scenario.exportTrip();
  });

  test('keeps using an album that was renamed', async () => {
    photoServer.albums[0].albumName = 'Italy';

    await scenario.exportTrip();

    expect(scenario.listAlbums()).toEqual([['Italy', 3]]);
  });

  test('recreates a deleted album', async () => {
    photoServer.albums = [];

    await scenario.exportTrip();

    expect(scenario.listAlbums()).toEqual([['Alps to Sicily', 3]]);
  });

  test('uploads a deleted asset again', async () => {
    photoServer.assets.pop();

    await scenario.exportTrip();

    expect(scenario.listStatuses()).toEqual([
      'alreadyThere',
      'alreadyThere',
      'done',
    ]);
  });
});
