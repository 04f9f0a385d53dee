import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PYTHON_PATH } from '../dev/paths';
import { listTrips } from '../src/api';
import { openEditor, TEXT_LABEL, waitForSteps } from './flows/steps';
import { createPhoto, expect, test } from './support';

const POLARSTEPS_TRIP = {
  id: 900,
  name: 'Southeast Asia',
  start_date: Date.parse('2023-03-01T00:00+08:00') / 1000,
  timezone_id: 'Asia/Kuala_Lumpur',
  all_steps: [
    {
      id: 1,
      name: 'Penang',
      description: 'Street food',
      start_time: Date.parse('2023-03-02T07:30+08:00') / 1000,
      location: { lat: 5.414, lon: 100.329 },
    },
  ],
};

async function createPolarstepsZip() {
  const directory = test.info().outputPath('user_data');
  const tripDirectory = path.join(directory, 'trip/southeast-asia_900');
  const photoDirectory = path.join(tripDirectory, 'penang_1/photos');
  const photo = await createPhoto({ position: null, takenAt: null });
  await mkdir(photoDirectory, { recursive: true });
  await writeFile(path.join(photoDirectory, 'a.jpg'), photo.bytes);
  await writeFile(
    path.join(tripDirectory, 'trip.json'),
    JSON.stringify(POLARSTEPS_TRIP),
  );
  const zipPath = `${directory}.zip`;
  execFileSync(PYTHON_PATH, ['-m', 'zipfile', '-c', zipPath, directory]);
  return zipPath;
}

async function importTrip(server, ownerApi) {
  await server.admin.runCommand(
    'import_polarsteps',
    await createPolarstepsZip(),
  );
  const trips = await listTrips(ownerApi.api);
  const trip = trips.find(({ title }) => title === POLARSTEPS_TRIP.name);
  await waitForSteps(ownerApi, trip, [1]);
  return trip;
}

test('a step imported from Polarsteps can be edited in the app', async ({
  ownerApi,
  ownerDevice,
  server,
}) => {
  const trip = await importTrip(server, ownerApi);
  await ownerDevice.restart();
  await openEditor(ownerDevice, trip, 'Penang');

  await ownerDevice.getField(TEXT_LABEL).fill('Laksa for breakfast');
  await ownerDevice.tapButton('Done');

  await expect
    .poll(async () => (await ownerApi.getTripContent(trip.id)).steps)
    .toMatchObject([{ text: 'Laksa for breakfast', utcOffsetMinutes: 480 }]);
});

test('an exported page shows its photo without a server', async ({
  ownerApi,
  page,
  server,
}) => {
  const trip = await importTrip(server, ownerApi);
  const directory = test.info().outputPath('archive');
  const zipPath = `${directory}.zip`;
  await server.admin.runCommand('export_trip', trip.id, zipPath);
  execFileSync(PYTHON_PATH, ['-m', 'zipfile', '-e', zipPath, directory]);
  await page.context().setOffline(true);

  await page.goto(`file://${directory}/index.html`);

  const photo = page.getByAltText('Photo 1 of 1');
  await photo.scrollIntoViewIfNeeded();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
});
