import { setUpFakeTimers } from '../../../../dev/testing/fakeTimers';
import { REQUIRED_PERMISSIONS } from '../photoServer/checkConnection';
import { createPhotoServerScenario } from './photoServerScenario';

setUpFakeTimers();

let scenario;
let photoServer;

describe.each([
  ['1.132.3', 'PUT'],
  ['1.140.1', 'PUT'],
  ['2.4.0', 'PUT'],
  ['3.0.0', 'PATCH'],
  ['4.0.1', 'PATCH'],
])('Immich %s', (immichVersion, expectedUpdateMethod) => {
  beforeEach(async () => {
    scenario = await createPhotoServerScenario({
      immichVersion,
      photoCount: 10,
    });
    photoServer = scenario.photoServer;
    photoServer.permissions = [...REQUIRED_PERMISSIONS, 'asset.update'];
  });

  test('every photo arrives in an album named after the trip', async () => {
    await scenario.exportTrip();

    expect(scenario.listStatuses()).toEqual(Array(10).fill('done'));
    expect(scenario.listAlbums()).toEqual([['Alps to Sicily', 10]]);
  });

  test('a second run uploads nothing and adds no album', async () => {
    await scenario.exportTrip();

    await scenario.exportTrip();

    expect(scenario.listStatuses()).toEqual(Array(10).fill('alreadyThere'));
    expect(scenario.countUploads()).toBe(10);
    expect(scenario.listAlbums()).toEqual([['Alps to Sicily', 10]]);
  });

  test('a run on a reinstalled app adds no asset or album', async () => {
    await scenario.exportTrip();
    const { storage } = scenario.services;
    const keys = await storage.getAllKeys();
    await storage.removeMany(keys.filter(key => key.includes('/photoServer')));

    await scenario.exportTrip();

    expect(scenario.listStatuses()).toEqual(Array(10).fill('alreadyThere'));
    expect(photoServer.assets).toHaveLength(10);
    expect(scenario.listAlbums()).toEqual([['Alps to Sicily', 10]]);
  });

  test('a run interrupted at item 5 finishes after a restart', async () => {
    photoServer.getFault = () => (scenario.countUploads() >= 5 ? 'drop' : null);
    await scenario.exportTrip();
    expect(scenario.getJobState().failure).toEqual({ code: 'unreachable' });
    photoServer.getFault = null;

    await scenario.restartApp();
    await scenario.exportTrip();

    expect(scenario.listStatuses()).toEqual(Array(10).fill('done'));
    expect(scenario.countUploads()).toBe(11);
    expect(scenario.listAlbums()).toEqual([['Alps to Sicily', 10]]);
  });

  test(`details are set with ${expectedUpdateMethod}`, async () => {
    await scenario.exportTrip();

    const path = `/api/assets/${photoServer.assets[0].id}`;
    expect(
      photoServer.requests.find(request => request.path === path).method,
    ).toBe(expectedUpdateMethod);
  });
});
