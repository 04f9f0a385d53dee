import { startStep, waitForSteps } from './flows/steps';
import { openStory, openTrip } from './flows/trips';
import { createPhoto, expect, test } from './support';

async function addStep(device, trip, files) {
  for (const file of files) {
    await device.addToLibrary(file);
  }
  await device.getText(trip.title).tap();
  await startStep(device, files);
  await device.tapButton('Done');
}

async function expectLoadedPhoto(device, title) {
  const image = device.page.getByLabel(`Photo: ${title}`).locator('img');
  await expect
    .poll(() => image.last().evaluate(({ naturalWidth }) => naturalWidth))
    .toBeGreaterThan(0);
}

function listChunks(server) {
  return server.gateway.requests.filter(({ path }) => path.endsWith('/upload'));
}

async function expectOriginals(ownerApi, trip, files) {
  const [step] = await waitForSteps(ownerApi, trip, [files.length]);
  const originals = await Promise.all(
    step.media.map(({ id }) => ownerApi.downloadOriginal(id)),
  );
  expect(
    originals.map((bytes, index) => bytes.equals(files[index].bytes)),
  ).toEqual(files.map(() => true));
}

test('acceptance 5: a step written in airplane mode syncs and reaches a follower', async ({
  followerDevice,
  ownerApi,
  ownerDevice,
  trip,
}) => {
  const photos = [
    await createPhoto(),
    await createPhoto(),
    await createPhoto(),
  ];
  await openTrip(followerDevice, trip);
  await ownerDevice.setAirplaneMode(true);
  await addStep(ownerDevice, trip, photos);
  await expect(ownerDevice.getText('On this phone').first()).toBeVisible();

  await ownerDevice.setAirplaneMode(false);

  await expectOriginals(ownerApi, trip, photos);
  await expect(followerDevice.getText(/^Tue 9 June · 11:20/)).toBeVisible();
  await ownerDevice.tapButton('Back');
  await expect(ownerDevice.getText('Synced')).toBeVisible();
});

test('a viewed step and its photo are readable after a restart in airplane mode', async ({
  followerDevice,
  ownerApi,
  trip,
}) => {
  await ownerApi.createStep(trip.id, {
    placeName: 'Florence',
    text: '463 steps up the dome',
    media: [await createPhoto()],
  });
  await openStory(followerDevice, trip, 'Florence');
  await expectLoadedPhoto(followerDevice, 'Florence');
  await followerDevice.setAirplaneMode(true);

  await followerDevice.restart();
  await openStory(followerDevice, trip, 'Florence');

  await expect(followerDevice.getText('463 steps up the dome')).toBeVisible();
  await expectLoadedPhoto(followerDevice, 'Florence');
});

test('files pass a proxy that answers large bodies with an HTML 413', async ({
  ownerApi,
  ownerDevice,
  server,
  trip,
}) => {
  const photos = [
    await createPhoto({ byteSize: 1_500_000 }),
    await createPhoto({ byteSize: 900_000 }),
  ];
  server.gateway.setFault(({ contentLength }) =>
    contentLength > 300_000 ? { type: 'htmlPage', status: 413 } : null,
  );

  await addStep(ownerDevice, trip, photos);

  await expectOriginals(ownerApi, trip, photos);
});

test('a file passes a proxy that cuts long requests', async ({
  ownerApi,
  ownerDevice,
  server,
  trip,
}) => {
  const photo = await createPhoto({ byteSize: 1_500_000 });
  server.gateway.setFault(({ contentLength }) =>
    contentLength > 600_000 ? { type: 'cut', afterBytes: 600_000 } : null,
  );

  await addStep(ownerDevice, trip, [photo]);

  await expectOriginals(ownerApi, trip, [photo]);
});

test('an upload resumes at its offset after the app is killed', async ({
  ownerApi,
  ownerDevice,
  server,
  trip,
}) => {
  const photo = await createPhoto({ byteSize: 2_500_000 });
  server.gateway.setFault(({ headers }) =>
    headers['upload-offset'] === '1000000' ? { type: 'cut' } : null,
  );
  await addStep(ownerDevice, trip, [photo]);
  await expect.poll(() => listChunks(server).length).toBeGreaterThan(1);
  server.gateway.reset();

  await ownerDevice.restart();

  await expectOriginals(ownerApi, trip, [photo]);
  expect(listChunks(server)[0].headers['upload-offset']).toBe('1000000');
});

for (const status of [502, 401, 200]) {
  test(`the outbox resumes unaided after a proxy answered HTML ${status}`, async ({
    ownerApi,
    ownerDevice,
    server,
    trip,
  }) => {
    const photo = await createPhoto();
    server.gateway.setFault(() => ({ type: 'htmlPage', status }));
    await addStep(ownerDevice, trip, [photo]);
    await expect
      .poll(() =>
        server.gateway.requests.some(({ path }) => path.includes('/steps/')),
      )
      .toBe(true);
    await expect(ownerDevice.getText(/^Tue 9 June · 11:20/)).toBeVisible();

    server.gateway.reset();

    await expectOriginals(ownerApi, trip, [photo]);
  });
}
