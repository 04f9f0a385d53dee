import type { Locator } from '@playwright/test';

import type { TripRecord } from '../../src/api';
import type { Device } from '../support';

export async function openTrip(device: Device, trip: TripRecord) {
  await device.getText(trip.title).tap();
  await device.getButton('Trip menu').waitFor();
}

/** Only the selected card is in the accessibility tree. */
export function getStepCard(device: Device, title: string): Locator {
  return device.page
    .getByTestId('step-pager')
    .getByRole('button')
    .filter({ hasText: title });
}

export async function openStory(
  device: Device,
  trip: TripRecord,
  title: string,
) {
  await openTrip(device, trip);
  await getStepCard(device, title).tap();
  await device.page.getByTestId('day-pager').waitFor();
}
