import { createShareLink, getTripStats, revokeShareLink } from '../src/api';
import { buildFollowAppLink } from '../src/domain/links';
import {
  confirmDialog,
  copyText,
  openTripMenuItem,
  submitFollowForm,
} from './flows/social';
import { getStepCard, openStory, openTrip } from './flows/trips';
import { createPhoto, expect, test } from './support';
import { readQrCode } from './support/readQrCode';

async function openShare(device, trip) {
  await openTrip(device, trip);
  await device.tapButton('Share');
}

async function listFollowers(ownerApi, trip) {
  return (await getTripStats(ownerApi.api, trip.id)).followers;
}

test('acceptance 6: a second device follows by link as "Mia", and Stats lists her', async ({
  device,
  ownerDevice,
  ownerApi,
  trip,
}) => {
  await ownerApi.createStep(trip.id, { placeName: 'Florence' });
  await openShare(ownerDevice, trip);
  const shareUrl = await copyText(ownerDevice, 'Copy link');

  await device.tapButton('Open a trip link');
  await device.getField('Trip link').fill(shareUrl);
  await submitFollowForm(device, 'Mia');

  await expect(getStepCard(device, 'Florence')).toBeVisible();
  await ownerDevice.tapButton(/^Followers/);
  await expect(ownerDevice.getText('Mia')).toBeVisible();
});

test('acceptance 7: a step that a follower opens twice in a day has 1 view', async ({
  followerDevice,
  ownerDevice,
  ownerApi,
  trip,
}) => {
  await ownerApi.createStep(trip.id, {
    placeName: 'Florence',
    media: [await createPhoto()],
  });

  await openStory(followerDevice, trip, 'Florence');
  await followerDevice.tapButton('Close');
  await getStepCard(followerDevice, 'Florence').tap();
  await followerDevice.getButton('Write a comment').waitFor();
  // Resolves once the outbox is empty, so a second view would have been counted.
  await followerDevice.runBackgroundSync();

  await openTripMenuItem(ownerDevice, trip, 'Stats');
  await expect(ownerDevice.getButton('Florence, 1 view')).toBeVisible();
});

test('acceptance 9: after the owner revokes the link, the follower sees "Link no longer valid"', async ({
  followerDevice,
  ownerDevice,
  ownerApi,
  trip,
}) => {
  await ownerApi.createStep(trip.id, { placeName: 'Florence' });
  await openTrip(followerDevice, trip);
  await getStepCard(followerDevice, 'Florence').waitFor();
  await followerDevice.setAirplaneMode(true);
  await openShare(ownerDevice, trip);

  await ownerDevice.tapButton('Revoke link');
  await confirmDialog(ownerDevice, 'Revoke');
  await ownerDevice.getText('This trip has no link').waitFor();
  await followerDevice.setAirplaneMode(false);

  await expect(followerDevice.getText('Link no longer valid')).toBeVisible();
  await expect(getStepCard(followerDevice, 'Florence')).toBeVisible();
});

test('a new link revives an ended trip for the same follower', async ({
  followerDevice,
  monitor,
  ownerApi,
  trip,
}) => {
  monitor.allowFailedRequests();
  await openTrip(followerDevice, trip);
  const [follower] = await listFollowers(ownerApi, trip);
  await revokeShareLink(ownerApi.api, trip.id);
  await followerDevice.getText('Link no longer valid').waitFor();
  await ownerApi.createStep(trip.id, { placeName: 'Rome' });
  const { url } = await createShareLink(ownerApi.api, trip.id);

  await followerDevice.openLink(buildFollowAppLink(url));
  await submitFollowForm(followerDevice, 'Mia');

  await expect(getStepCard(followerDevice, 'Rome')).toBeVisible();
  await expect(followerDevice.getText('Link no longer valid')).toBeHidden();
  expect(await listFollowers(ownerApi, trip)).toMatchObject([
    { id: follower.id },
  ]);
});

test("a scan of the owner's QR code follows the trip", async ({
  device,
  ownerDevice,
  trip,
}) => {
  await openShare(ownerDevice, trip);
  const qrCode = ownerDevice.page.getByLabel('QR code of the trip link');

  await device.tapButton('Open a trip link');
  await device.tapButton('Scan a QR code');
  await device.scanQrCode(await readQrCode(qrCode));
  await submitFollowForm(device, 'Mia');

  await expect(device.getText(trip.title)).toBeVisible();
});

test('a link that starts the app adds a second followed trip', async ({
  followerDevice,
  ownerApi,
  trip,
}) => {
  const secondTrip = await ownerApi.createTrip({ title: 'Scotland by bike' });
  const shareUrl = await ownerApi.getShareUrl(secondTrip.id);

  await followerDevice.restart({ launchUrl: buildFollowAppLink(shareUrl) });
  await submitFollowForm(followerDevice, 'Mia');
  await followerDevice.tapButton('Back');

  await expect(followerDevice.getText(trip.title)).toBeVisible();
  await expect(followerDevice.getText(secondTrip.title)).toBeVisible();
});

test('removing one follower ends the trip only for her', async ({
  followerDevice,
  monitor,
  ownerDevice,
  ownerApi,
  trip,
}) => {
  monitor.allowFailedRequests();
  await ownerApi.addFollower(trip.id, 'Sam');
  await openTrip(followerDevice, trip);
  await openTripMenuItem(ownerDevice, trip, 'Stats');

  await ownerDevice.tapButton('More for Mia');
  await ownerDevice.tapButton('Remove');

  await expect(followerDevice.getText('Link no longer valid')).toBeVisible();
  await expect(ownerDevice.getText('Mia')).toBeHidden();
  await expect(ownerDevice.getText('Sam')).toBeVisible();
});

test('"Forget this trip" in airplane mode unfollows once the network returns', async ({
  followerDevice,
  ownerApi,
  trip,
}) => {
  await followerDevice.setAirplaneMode(true);
  await openTripMenuItem(followerDevice, trip, 'Forget this trip');
  await confirmDialog(followerDevice, /^Forget/);
  await followerDevice.getButton('Open a trip link').waitFor();

  await followerDevice.setAirplaneMode(false);

  await expect.poll(() => listFollowers(ownerApi, trip)).toEqual([]);
});
