import {
  confirmDialog,
  connectWithCode,
  copyText,
  openTripMenuItem,
} from './flows/social';
import { getStepCard, openTrip } from './flows/trips';
import { expect, test } from './support';
import { readQrCode } from './support/readQrCode';

test('a scanned invite adds a co-author', async ({
  device,
  ownerDevice,
  trip,
}) => {
  await openTripMenuItem(ownerDevice, trip, 'Co-authors');
  await ownerDevice.tapButton('Invite a co-author');
  const qrCode = ownerDevice.page.getByLabel(/^QR code with the server/);

  await device.tapButton('Connect my server');
  await device.tapButton('Scan an invite instead');
  await device.scanQrCode(await readQrCode(qrCode));
  await device.getField('Your name').fill('Jonas');
  await device.tapButton('Connect');

  await expect(device.getText(trip.title)).toBeVisible();
  await ownerDevice.tapButton('Close');
  await expect(ownerDevice.getText('Jonas')).toBeVisible();
});

test('a used invite shows "Invalid code"', async ({
  createDevice,
  device,
  monitor,
  ownerDevice,
  server,
  trip,
}) => {
  monitor.allowFailedRequests();
  await openTripMenuItem(ownerDevice, trip, 'Co-authors');
  await ownerDevice.tapButton('Invite a co-author');
  const code = await copyText(ownerDevice, 'Copy code');
  await createDevice({ serverUrl: server.url, code, name: 'Jonas' });

  await connectWithCode(device, server.url, code);

  await expect(device.getText('Invalid code')).toBeVisible();
});

test('a removed co-author loses the open trip', async ({
  coauthorDevice,
  monitor,
  ownerDevice,
  trip,
}) => {
  monitor.allowFailedRequests();
  await openTrip(coauthorDevice, trip);
  await openTripMenuItem(ownerDevice, trip, 'Co-authors');

  await ownerDevice.tapButton('More for Jonas');
  await ownerDevice.tapButton('Remove from this trip');
  await confirmDialog(ownerDevice, 'Remove');

  await expect(ownerDevice.getText('Write it together')).toBeVisible();
  await expect(
    coauthorDevice.getText('This trip is no longer here'),
  ).toBeVisible();
});

test('a sign-in code gives a co-author his own steps on a new phone', async ({
  device,
  ownerApi,
  ownerDevice,
  server,
  trip,
}) => {
  const coauthorApi = await ownerApi.addCoauthor(trip.id, 'Jonas');
  await coauthorApi.createStep(trip.id, { placeName: 'Florence' });
  await openTripMenuItem(ownerDevice, trip, 'Co-authors');
  await ownerDevice.tapButton('More for Jonas');
  await ownerDevice.tapButton('Create a sign-in code');

  await connectWithCode(
    device,
    server.url,
    await copyText(ownerDevice, 'Copy code'),
  );

  await openTrip(device, trip);
  await getStepCard(device, 'Florence').tap();
  await device.tapButton('Step menu');
  await expect(device.getButton('Edit step')).toBeVisible();
});
