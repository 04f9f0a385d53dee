import { rm } from 'node:fs/promises';
import path from 'node:path';

import { deleteStep } from '../src/api';
import { startStep, TEXT_LABEL, waitForSteps } from './flows/steps';
import { openTab } from './flows/social';
import { createPhoto, expect, test } from './support';

const RECOVERY_TIMEOUT_MS = 60_000;

// Each test stops and starts the server.
test.slow();

async function createBackup(server) {
  const directory = test.info().outputPath('backup');
  await server.admin.runCommand('create_backup', directory);
  return directory;
}

async function restoreBackup(server, directory) {
  await server.killProcess('web');
  await server.killProcess('worker');
  await rm(path.join(server.environment.DATA_DIR, 'media'), {
    recursive: true,
  });
  await server.admin.runCommand('restore_backup', directory, '--replace');
  await server.startProcesses();
}

async function waitUntilSynced(device) {
  await expect(device.getText('Synced')).toBeVisible({
    timeout: RECOVERY_TIMEOUT_MS,
  });
}

test.beforeEach(({ monitor }) => monitor.allowFailedRequests());

test('after a restore, the phone resends a lost step with its photo', async ({
  ownerApi,
  ownerDevice,
  server,
  trip,
}) => {
  await ownerApi.createStep(trip.id, { takenAt: '2026-06-01T10:00:00Z' });
  const backupDirectory = await createBackup(server);
  const photo = await createPhoto();
  await ownerDevice.addToLibrary(photo);
  await ownerDevice.getText(trip.title).tap();
  await startStep(ownerDevice, [photo]);
  await ownerDevice.getField(TEXT_LABEL).fill('After the backup');
  await ownerDevice.tapButton('Done');
  const [, lostStep] = await waitForSteps(ownerApi, trip, [0, 1]);
  await ownerDevice.tapButton('Back');
  await waitUntilSynced(ownerDevice);

  await restoreBackup(server, backupDirectory);
  await ownerDevice.restart();

  const [, step] = await waitForSteps(ownerApi, trip, [0, 1]);
  expect(step).toMatchObject({ id: lostStep.id, text: 'After the backup' });
  const original = await ownerApi.downloadOriginal(step.media[0].id);
  expect(original.equals(photo.bytes)).toBe(true);
});

test('after a restore, the phone names a photo that its library lacks', async ({
  ownerApi,
  ownerDevice,
  server,
  trip,
}) => {
  const backupDirectory = await createBackup(server);
  await ownerApi.createStep(trip.id, {
    placeName: 'Florence',
    takenAt: '2026-06-09T09:20:00Z',
    media: [await createPhoto()],
  });
  await ownerDevice.getText(trip.title).tap();
  await ownerDevice.getText('Florence').waitFor();
  await ownerDevice.tapButton('Back');

  await restoreBackup(server, backupDirectory);

  await openTab(ownerDevice, 'Settings');
  await ownerDevice.getText('Needs a look').tap({
    timeout: RECOVERY_TIMEOUT_MS,
  });
  await expect(
    ownerDevice.getText('1 step was sent again from this phone.'),
  ).toBeVisible();
  await expect(
    ownerDevice.getText('Photo · Florence · 9 Jun 2026'),
  ).toBeVisible();
});

test('an undeleted step returns to the phone', async ({
  ownerApi,
  ownerDevice,
  server,
  trip,
}) => {
  const step = await ownerApi.createStep(trip.id, { placeName: 'Florence' });
  await ownerDevice.getText(trip.title).tap();
  await ownerDevice.getText('Florence').waitFor();
  await deleteStep(ownerApi.api, step.id);
  await ownerDevice.getText('Florence').waitFor({ state: 'hidden' });

  await server.admin.runCommand('undelete', step.id);

  await expect(ownerDevice.getText('Florence')).toBeVisible();
});
