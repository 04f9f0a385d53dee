import { createExportScenario } from '../../../../dev/testing/exportScenario';
import { createJpeg } from '../../../../dev/testing/mediaFiles';
import { getSyncClient } from '../../../sync';
import { getExporter } from '../Exporter';
import { REQUIRED_PERMISSIONS } from '../photoServer/checkConnection';

let scenario;
let photoServer;

async function setUpScenario(options = {}) {
  scenario = await createExportScenario(options);
  photoServer = scenario.photoServer;
  await scenario.connection.saveConfig(scenario.config);
}

afterEach(() => scenario.client.stop());

function exportTrip() {
  return scenario.photoServerExport.exportTrip();
}

function getJobState() {
  return scenario.photoServerExport.job.store.getState();
}

function listStatuses() {
  const { results } = scenario.photoServerExport.store.getState();
  return scenario.mediaIds.map(id => results.get(id)?.status);
}

function listAlbums() {
  return photoServer.albums.map(album => [
    album.albumName,
    album.assetIds.length,
  ]);
}

function isUpload({ path }) {
  return path === '/api/assets';
}

function countUploads() {
  return photoServer.requests.filter(isUpload).length;
}

function setUploadFault(uploadNumber, getFault) {
  photoServer.getFault = request =>
    isUpload(request) && countUploads() === uploadNumber ? getFault() : null;
}

async function restartApp() {
  scenario.client.stop();
  const services = { ...scenario.services };
  scenario.client = getSyncClient(services);
  await scenario.client.start();
  Object.assign(
    scenario,
    getExporter(services).getTripExports(scenario.tripId),
  );
}

describe.each([
  ['1.132.3', 'PUT'],
  ['1.140.1', 'PUT'],
  ['2.4.0', 'PUT'],
  ['3.0.0', 'PATCH'],
  ['4.0.1', 'PATCH'],
])('Immich %s', (immichVersion, expectedUpdateMethod) => {
  beforeEach(async () => {
    await setUpScenario({ immichVersion, photoCount: 10 });
    photoServer.permissions = [...REQUIRED_PERMISSIONS, 'asset.update'];
  });

  test('every photo arrives in an album named after the trip', async () => {
    await exportTrip();

    expect(listStatuses()).toEqual(Array(10).fill('done'));
    expect(listAlbums()).toEqual([['Alps to Sicily', 10]]);
  });

  test('a second run uploads nothing and adds no album', async () => {
    await exportTrip();

    await exportTrip();

    expect(listStatuses()).toEqual(Array(10).fill('alreadyThere'));
    expect(countUploads()).toBe(10);
    expect(listAlbums()).toEqual([['Alps to Sicily', 10]]);
  });

  test('a run on a reinstalled app adds no asset or album', async () => {
    await exportTrip();
    const { storage } = scenario.services;
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter(key => key.includes('/photoServer')));

    await exportTrip();

    expect(listStatuses()).toEqual(Array(10).fill('alreadyThere'));
    expect(photoServer.assets).toHaveLength(10);
    expect(listAlbums()).toEqual([['Alps to Sicily', 10]]);
  });

  test('a run interrupted at item 5 finishes after a restart', async () => {
    photoServer.getFault = () => (countUploads() >= 5 ? 'drop' : null);
    await exportTrip();
    expect(getJobState().failure).toEqual({ code: 'unreachable' });
    photoServer.getFault = null;

    await restartApp();
    await exportTrip();

    expect(listStatuses()).toEqual(Array(10).fill('done'));
    expect(countUploads()).toBe(11);
    expect(listAlbums()).toEqual([['Alps to Sicily', 10]]);
  });

  test(`details are set with ${expectedUpdateMethod}`, async () => {
    await exportTrip();

    const path = `/api/assets/${photoServer.assets[0].id}`;
    expect(
      photoServer.requests.find(request => request.path === path).method,
    ).toBe(expectedUpdateMethod);
  });
});

describe('an export', () => {
  beforeEach(() => setUpScenario());

  test('stops after the current item', async () => {
    setUploadFault(2, () => {
      void scenario.photoServerExport.job.stopTask();
      return null;
    });

    await exportTrip();

    expect(getJobState().status).toBe('stopped');
    expect(listStatuses()).toEqual(['done', undefined, undefined]);
  });

  test('sends no Roampost token to the photo server', async () => {
    const { authorization } = scenario.client.getTripAccess(scenario.tripId);

    await exportTrip();

    expect(JSON.stringify(photoServer.requests)).not.toContain(
      authorization.split(' ')[1],
    );
  });

  test('sends no API key to the Roampost server', async () => {
    await exportTrip();

    expect(JSON.stringify(scenario.server.requests)).not.toContain(
      photoServer.apiKey,
    );
  });

  test('with a revoked key fails and signs nobody out', async () => {
    photoServer.apiKey = 'rotated';

    await exportTrip();

    expect(getJobState().failure).toEqual({ code: 'wrongKey' });
    expect(scenario.client.getTripAccess(scenario.tripId)).not.toBeNull();
  });

  test('goes on after a proxy refuses one large file', async () => {
    setUploadFault(2, () => ({ status: 413, body: '<html>' }));

    await exportTrip();

    expect(listStatuses()).toEqual(['done', 'failed', 'done']);
  });

  test('adds no duplicate when a lost reply is retried', async () => {
    setUploadFault(2, () => 'lose-reply');
    await exportTrip();

    await scenario.photoServerExport.retryMedia(scenario.mediaIds[1]);

    expect(photoServer.assets).toHaveLength(3);
    expect(listAlbums()).toEqual([['Alps to Sicily', 3]]);
  });

  test('takes a retry while it is running', async () => {
    photoServer.getFault = request => {
      if (isUpload(request) && countUploads() === 2) {
        void scenario.photoServerExport.retryMedia(scenario.mediaIds[0]);
      }
      return isUpload(request) && countUploads() === 1 ? 'drop' : null;
    };

    await exportTrip();

    expect(listStatuses()).toEqual(['done', 'done', 'done']);
  });

  test('ends when the quota is exceeded', async () => {
    const body = { message: 'Quota has been exceeded!' };
    setUploadFault(1, () => ({ status: 400, body }));

    await exportTrip();

    expect(getJobState().failure).toEqual({ code: 'quotaExceeded' });
  });

  test('ends when the photo server is removed from the settings', async () => {
    setUploadFault(1, () => {
      void scenario.connection.removeConfig();
      return null;
    });

    await exportTrip();

    expect(countUploads()).toBe(1);
  });

  test('goes on when the same settings are tested again', async () => {
    setUploadFault(1, () => {
      void scenario.connection.saveConfig({ ...scenario.config });
      return null;
    });

    await exportTrip();

    expect(listStatuses()).toEqual(['done', 'done', 'done']);
  });

  test('reports a full phone', async () => {
    scenario.services.fileSystem.freeBytes = 0;

    await exportTrip();

    expect(getJobState().failure.code).toBe('phoneFull');
  });

  test('reports a full phone also when it has nothing to download', async () => {
    await scenario.offlineAlbum.downloadAlbum();
    scenario.services.fileSystem.freeBytes = 0;

    await exportTrip();

    expect(getJobState().failure.code).toBe('phoneFull');
  });

  test('leaves no record after a sign-out', async () => {
    await exportTrip();

    await scenario.client.session.signOut();

    expect(scenario.services.storage.serialize()).not.toContain(
      photoServer.url,
    );
  });

  test('leaves no temporary file', async () => {
    await exportTrip();

    expect([...scenario.services.fileSystem.files.keys()]).toEqual([]);
  });

  test('reads the offline album instead of downloading', async () => {
    await scenario.offlineAlbum.downloadAlbum();
    scenario.server.setFault(({ path }) =>
      path.startsWith('/media/') ? 'drop' : null,
    );

    await exportTrip();

    expect(listStatuses()).toEqual(['done', 'done', 'done']);
  });

  test('does not use an album of the same name that someone shared', async () => {
    const albumName = 'Alps to Sicily';
    photoServer.albums.push({
      id: 'x',
      albumName,
      assetIds: [],
      isOwned: false,
    });

    await exportTrip();

    expect(listAlbums()).toEqual([
      [albumName, 0],
      [albumName, 3],
    ]);
  });

  test('without asset.update still sends every photo', async () => {
    photoServer.permissions = [...REQUIRED_PERMISSIONS];

    await exportTrip();

    expect(listStatuses()).toEqual(Array(3).fill('withoutDetails'));
  });
});

describe('a second run', () => {
  beforeEach(async () => {
    await setUpScenario();
    await exportTrip();
  });

  test('keeps using an album that was renamed', async () => {
    photoServer.albums[0].albumName = 'Italy';

    await exportTrip();

    expect(listAlbums()).toEqual([['Italy', 3]]);
  });

  test('recreates a deleted album', async () => {
    photoServer.albums = [];

    await exportTrip();

    expect(listAlbums()).toEqual([['Alps to Sicily', 3]]);
  });

  test('uploads a deleted asset again', async () => {
    photoServer.assets.pop();

    await exportTrip();

    expect(listStatuses()).toEqual(['alreadyThere', 'alreadyThere', 'done']);
  });
});

describe('details', () => {
  const bytes = createJpeg({
    position: { lat: 1, lon: 2 },
    dateTimeOriginal: '2026:06:09 11:20:00',
  });

  beforeEach(() => setUpScenario({ photoCount: 0 }));

  test("a file without metadata gets the step's place and local time", async () => {
    await scenario.addMedia({ utcOffsetMinutes: -210 });

    await exportTrip();

    expect(photoServer.assets[0].details).toEqual({
      latitude: 43.773,
      longitude: 11.256,
      dateTimeOriginal: '2026-06-09T05:50:00-03:30',
    });
  });

  test('a file with its own place and time gets only the text', async () => {
    await scenario.addMedia({ bytes, text: '463 steps' });

    await exportTrip();

    expect(photoServer.assets[0].details).toEqual({ description: '463 steps' });
  });

  test('an asset in the trash is named, and keeps its details', async () => {
    await scenario.addMedia({ bytes });
    await exportTrip();
    photoServer.assets[0].isTrashed = true;
    scenario.mediaIds = [await scenario.addMedia({ bytes, text: 'Again' })];

    await exportTrip();

    expect(listStatuses()).toEqual(['inTrash']);
    expect(photoServer.assets[0].details).toEqual({});
  });
});
