import { listDevices } from '../src/api';
import {
  confirmDialog,
  connectWithCode,
  copyText,
  openTab,
} from './flows/social';
import { expect, test } from './support';

async function openDevices(device) {
  await openTab(device, 'Settings');
  await device.tapButton(/^Devices and recovery/);
}

test('a device code signs a second phone in', async ({
  device,
  ownerDevice,
  server,
  trip,
}) => {
  await openDevices(ownerDevice);
  await ownerDevice.tapButton('Add a device');

  await connectWithCode(
    device,
    server.url,
    await copyText(ownerDevice, 'Copy code'),
  );

  await expect(device.getText(trip.title)).toBeVisible();
});

test('a lost phone is signed out from another one', async ({
  createDevice,
  monitor,
  ownerApi,
  ownerDevice,
  server,
}) => {
  monitor.allowFailedRequests();
  const code = await server.admin.createOwnerCode();
  const newDevice = await createDevice({ serverUrl: server.url, code });
  const { name } = (await listDevices(ownerApi.api)).find(
    ({ isCurrent }) => !isCurrent,
  );
  await openDevices(newDevice);

  await newDevice.tapButton(`Sign out ${name}`);
  await confirmDialog(newDevice, 'Sign out');

  await expect(ownerDevice.getText('You were signed out')).toBeVisible();
});

test('the recovery code offered after the first sign-in works after a reinstall', async ({
  device,
  server,
  trip,
}) => {
  await connectWithCode(
    device,
    server.url,
    await server.admin.createOwnerCode(),
  );
  await device.tapButton('Get my code');
  const recoveryCode = await copyText(device, 'Copy code');
  await device.tapButton('I have saved it');
  await device.reinstall();

  await connectWithCode(device, server.url, recoveryCode);

  await expect(device.getText(trip.title)).toBeVisible();
});
