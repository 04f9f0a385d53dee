import { setUpFakeTimers } from '../../../dev/testing/fakeTimers';
import { MEDIA_DETAILS } from '../../../dev/testing/libraryMedia';
import {
  advanceTime,
  createBytes,
  createScenario,
  isStepRequest,
} from './scenario';
import { CACHE_DIRECTORY } from '../media/paths';
import { POLL_INTERVAL_MS } from '../SyncEngine';

setUpFakeTimers();

const DAY_MS = 86_400_000;
const BYTES = createBytes(100);

describe('a full phone', () => {
  it('keeps no partial copy of a photo', async () => {
    const { owner } = await createScenario();
    const { fileSystem, photoLibrary } = owner.services;
    jest
      .spyOn(photoLibrary, 'copyOriginal')
      .mockImplementation(async (_assetId, path) => {
        fileSystem.writeFile(path, BYTES.subarray(0, 50));
        throw new Error('ENOSPC');
      });

    await owner.addStep({}, [{ bytes: BYTES }]);

    expect(await fileSystem.listFiles('pending-media')).toEqual([]);
  });

  it('sends the outbox unaided once storage accepts writes again', async () => {
    const { owner, server } = await createScenario();
    await owner.setConnected(false);
    const { stepId } = await owner.addStep();
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const setItem = jest
      .spyOn(owner.services.storage, 'setItem')
      .mockRejectedValue(new Error('SQLITE_FULL'));
    await owner.setConnected(true);
    expect(server.database.steps.has(stepId)).toBe(false);

    setItem.mockRestore();
    logError.mockRestore();
    await advanceTime(POLL_INTERVAL_MS);

    expect(server.database.steps.has(stepId)).toBe(true);
  });
});

describe('a shared file whose import ends with the process', () => {
  const SHARED_PATH = 'shared-media/photo';

  async function interruptImport(serviceName, methodName) {
    const scenario = await createScenario();
    const { owner, tripId } = scenario;
    const { stepId } = await owner.addStep();
    const file = { path: SHARED_PATH, fileName: null };
    owner.services.fileSystem.writeFile(file.path, BYTES);
    jest
      .spyOn(owner.services[serviceName], methodName)
      .mockReturnValueOnce(new Promise(() => {}));
    owner.client.steps.addMedia(tripId, stepId, [
      { source: { type: 'file', kind: 'photo', file }, details: MEDIA_DETAILS },
    ]);
    await advanceTime();
    await owner.restartApp();
    return scenario;
  }

  it('stays in its batch when its item was not stored', async () => {
    const { owner } = await interruptImport('storage', 'setMany');

    expect(owner.services.fileSystem.readFile(SHARED_PATH)).toEqual(BYTES);
  });

  it('is uploaded when it was not moved yet', async () => {
    const { server } = await interruptImport('fileSystem', 'moveFile');

    expect([...server.database.media.values()]).toMatchObject([
      { bytes: BYTES },
    ]);
  });
});

it("removes the system picker's copy that no step took, at the next start", async () => {
  const { owner } = await createScenario();
  const { fileSystem } = owner.services;
  fileSystem.writeFile('picked-media/photo.jpg', BYTES);

  await owner.restartApp();

  expect(await fileSystem.listFiles('picked-media')).toEqual([]);
});

it('copies a library photo again when its pending file is gone', async () => {
  const { owner, server } = await createScenario();
  await owner.setConnected(false);
  const { mediaIds } = await owner.addStep({}, [{ bytes: BYTES }]);
  await owner.services.fileSystem.removePath('pending-media');

  await owner.setConnected(true);
  await advanceTime(10_000);

  expect(server.database.media.get(mediaIds[0]).bytes).toEqual(BYTES);
});

it('ends a backoff when the clock is set back', async () => {
  const { owner, server } = await createScenario();
  server.setFault(request => (isStepRequest(request) ? 'drop' : null));
  const { stepId } = await owner.addStep();
  server.setFault(null);

  jest.setSystemTime(Date.now() - DAY_MS);
  await owner.addStep();
  await advanceTime(10_000);

  expect(server.database.steps.has(stepId)).toBe(true);
});

it('loads images after the cache could not be listed at start', async () => {
  const { owner, addFollower, tripId } = await createScenario();
  const { mediaIds } = await owner.addStep({}, [{ bytes: BYTES }]);
  const follower = await addFollower();
  const { fileSystem } = follower.services;
  const listFiles = fileSystem.listFiles.bind(fileSystem);
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const listSpy = jest
    .spyOn(fileSystem, 'listFiles')
    .mockImplementation(directory =>
      directory === CACHE_DIRECTORY
        ? Promise.reject(new Error('EIO'))
        : listFiles(directory),
    );
  await follower.restartApp();
  listSpy.mockRestore();
  logError.mockRestore();

  const isLoaded = follower.client.media.loadImage(tripId, mediaIds[0], 'icon');
  await advanceTime();

  expect(await isLoaded).toBe(true);
});
