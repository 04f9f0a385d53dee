import { deleteStep } from '../src/api';
import { getStepCard, openStory } from './flows/trips';
import { createPhoto, createVideo, expect, test } from './support';

test('horizontal swipes turn the photos and vertical swipes the days', async ({
  ownerApi,
  ownerDevice,
  trip,
}) => {
  const { page } = ownerDevice;
  await ownerApi.createStep(trip.id, {
    placeName: 'Florence',
    media: [await createPhoto(), await createPhoto()],
  });
  await ownerApi.createStep(trip.id, {
    placeName: 'Rome',
    takenAt: '2026-06-11T10:00:00Z',
    media: [await createPhoto()],
  });
  await openStory(ownerDevice, trip, 'Florence');

  await ownerDevice.swipe('left');
  await expect(page.getByRole('progressbar', { name: '2 of 2' })).toBeVisible();

  await ownerDevice.swipe('up');
  await expect(page.getByRole('img', { name: 'Photo: Rome' })).toBeInViewport({
    ratio: 1,
  });

  await ownerDevice.tapButton('Close');
  await expect(getStepCard(ownerDevice, 'Rome')).toBeInViewport({ ratio: 1 });
});

test('a video plays muted for a follower, and a tap turns the sound on', async ({
  ownerApi,
  followerDevice,
  trip,
}) => {
  await ownerApi.createStep(trip.id, {
    placeName: 'Florence',
    media: [await createVideo()],
  });
  await openStory(followerDevice, trip, 'Florence');
  const video = followerDevice.page.locator('video');

  await expect
    .poll(() =>
      video.evaluate((element: HTMLVideoElement) => element.currentTime),
    )
    .toBeGreaterThan(0);
  await expect(video).toHaveJSProperty('muted', true);

  await followerDevice.page.getByTestId('story-center').tap();
  await expect(video).toHaveJSProperty('muted', false);
});

test("a follower's comment appears in the author's open sheet", async ({
  ownerApi,
  ownerDevice,
  followerDevice,
  trip,
}) => {
  await ownerApi.createStep(trip.id, { placeName: 'Florence' });
  for (const device of [ownerDevice, followerDevice]) {
    await openStory(device, trip, 'Florence');
    await device.tapButton('Write a comment');
  }

  await followerDevice.getField('Write a comment').fill('<b>Bella</b> 😍');
  await followerDevice.tapButton('Send comment');

  await expect(ownerDevice.getText('<b>Bella</b> 😍')).toBeVisible();
  await expect(followerDevice.getField('Write a comment')).toBeEmpty();
});

test("a deleted step leaves a follower's screen", async ({
  ownerApi,
  followerDevice,
  trip,
}) => {
  const step = await ownerApi.createStep(trip.id, { placeName: 'Florence' });
  await openStory(followerDevice, trip, 'Florence');
  await followerDevice.tapButton('Write a comment');

  await deleteStep(ownerApi.api, step.id);

  await expect(followerDevice.getText('This step was deleted')).toBeVisible();
  await expect(followerDevice.getField('Write a comment')).toBeHidden();
  await followerDevice.tapButton('Back to the trip');
  await expect(followerDevice.getText('Nothing here yet')).toBeVisible();
});

test("acceptance 11: a co-author is not offered to edit the owner's step", async ({
  ownerApi,
  ownerDevice,
  coauthorDevice,
  trip,
}) => {
  await ownerApi.createStep(trip.id, {
    placeName: 'Florence',
    media: [await createPhoto()],
  });

  await openStory(ownerDevice, trip, 'Florence');
  await ownerDevice.tapButton('Step menu');
  await expect(ownerDevice.getButton('Edit step')).toBeVisible();

  await openStory(coauthorDevice, trip, 'Florence');
  await expect(coauthorDevice.getText('By Lea')).toBeVisible();
  await expect(coauthorDevice.getButton('Step menu')).toHaveCount(0);
});
