import { setUpFakeTimers } from '../../../../dev/testing/fakeTimers';
import { createJpeg } from '../../../../dev/testing/mediaFiles';
import { createPhotoServerScenario } from './photoServerScenario';

setUpFakeTimers();

let scenario;
let photoServer;

describe('details', () => {
  const bytes = createJpeg({
    position: { lat: 1, lon: 2 },
    dateTimeOriginal: '2026:06:09 11:20:00',
  });

  beforeEach(async () => {
    scenario = await createPhotoServerScenario({ photoCount: 0 });
    photoServer = scenario.photoServer;
  });

  test("a file without metadata gets the step's place and local time", async () => {
    await scenario.addMedia({ utcOffsetMinutes: -210 });

    await scenario.exportTrip();

    expect(photoServer.assets[0].details).toEqual({
      latitude: 43.773,
      longitude: 11.256,
      dateTimeOriginal: '2026-06-09T05:50:00-03:30',
    });
  });

  test('a file with its own place and time gets only the text', async () => {
    await scenario.addMedia({ bytes, text: '463 steps' });

    await scenario.exportTrip();

    expect(photoServer.assets[0].details).toEqual({ description: '463 steps' });
  });

  test('an asset in the trash is named, and keeps its details', async () => {
    await scenario.addMedia({ bytes });
    await scenario.exportTrip();
    photoServer.assets[0].isTrashed = true;
    scenario.mediaIds = [await scenario.addMedia({ bytes, text: 'Again' })];

    await scenario.exportTrip();

    expect(scenario.listStatuses()).toEqual(['inTrash']);
    expect(photoServer.assets[0].details).toEqual({});
  });
});
