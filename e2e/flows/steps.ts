import { expect, type Locator } from '@playwright/test';

import type { ApiAuthor, MediaFile } from '../../dev/api/ApiAuthor';
import type { StepRecord, TripRecord } from '../../src/api';
import type { Device } from '../support';

export const TEXT_LABEL = 'What happened?';
/** Covers the uploads and the processing of all media of a trip. */
const SYNC_TIMEOUT_MS = 60_000;

export function getAssetTile(device: Device, file: MediaFile): Locator {
  return device.page.getByRole('checkbox', { name: `${file.fileName},` });
}

/** From Trip View, picks `files` of the library and lands in the step editor. */
export async function startStep(device: Device, files: MediaFile[]) {
  await device.tapButton('Add step');
  for (const file of files) {
    await getAssetTile(device, file).tap();
  }
  await device.tapButton(/^Add \d/);
  await device.getText('New step').waitFor();
}

/** From the trip list, opens a step in the editor. */
export async function openEditor(
  device: Device,
  trip: TripRecord,
  placeName: string,
) {
  await device.getText(trip.title).tap();
  await device.getText(placeName).tap();
  await device.tapButton('Step menu');
  await device.tapButton('Edit step');
  await device.getButton('Edit step').waitFor({ state: 'hidden' });
  await device.getField(TEXT_LABEL).waitFor();
}

/** Resolves to the server's steps once they have `mediaCounts` ready media, oldest first. */
export async function waitForSteps(
  api: ApiAuthor,
  trip: TripRecord,
  mediaCounts: number[],
): Promise<StepRecord[]> {
  let steps: StepRecord[] = [];
  await expect
    .poll(
      async () => {
        ({ steps } = await api.getTripContent(trip.id));
        steps.sort((first, second) =>
          first.takenAt.localeCompare(second.takenAt),
        );
        return steps.map(step =>
          step.media.map(media => media.processingState),
        );
      },
      { timeout: SYNC_TIMEOUT_MS },
    )
    .toEqual(mediaCounts.map(count => Array(count).fill('ready')));
  return steps;
}
