import type { TripRecord } from '../../src/api';
import type { Device } from '../support';
import { openTrip } from './trips';

export function openTab(device: Device, name: string): Promise<void> {
  return device.page.getByRole('tab', { name }).tap();
}

export function confirmDialog(
  device: Device,
  name: string | RegExp,
): Promise<void> {
  return device.page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .tap();
}

/** From a trip list, opens `trip` and the entry `label` of its menu. */
export async function openTripMenuItem(
  device: Device,
  trip: TripRecord,
  label: string,
) {
  await openTrip(device, trip);
  await device.tapButton('Trip menu');
  await device.tapButton(label);
}

/** Taps the button `name` and resolves to what it copied. */
export async function copyText(device: Device, name: string): Promise<string> {
  await device.tapButton(name);
  await device.getText('Copied').waitFor();
  return (await device.getState()).clipboardText;
}

export async function submitConnectForm(
  device: Device,
  serverUrl: string,
  code: string,
) {
  await device.getField('Server address').fill(serverUrl);
  await device.getField('Invite code').fill(code);
  await device.tapButton('Connect');
}

/** From Welcome, submits the connect form. */
export async function connectWithCode(
  device: Device,
  serverUrl: string,
  code: string,
) {
  await device.tapButton('Connect my server');
  await submitConnectForm(device, serverUrl, code);
}

/** From Link Entry with a link, gives `name` and lands in Trip View. */
export async function submitFollowForm(device: Device, name: string) {
  await device.getField('Your name').fill(name);
  await device.tapButton('Follow this trip');
  await device.getButton('Trip menu').waitFor();
}
