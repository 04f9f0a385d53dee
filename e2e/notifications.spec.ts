import { listNotifications } from '../src/api';
import { openTab } from './flows/social';
import { openStory } from './flows/trips';
import { createPhoto, expect, test } from './support';

test("acceptance 8: a follower's comment notifies the author, and a tap opens the comments", async ({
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
  await followerDevice.tapButton('Write a comment');
  await followerDevice.getField('Write a comment').fill('What a view!');
  await followerDevice.tapButton('Send comment');

  await ownerDevice.tapNotification(/Mia commented on Florence/);

  await expect(ownerDevice.getText('What a view!')).toBeVisible();
  await expect(ownerDevice.getText(/^Florence · Day 9/)).toBeVisible();
  await expect
    .poll(async () => (await listNotifications(ownerApi.api)).unreadCount)
    .toBe(0);
});

test('the Bell fills while notifications are turned off', async ({
  followerDevice,
  ownerApi,
  trip,
}) => {
  await openTab(followerDevice, 'Settings');
  await followerDevice.page
    .getByRole('switch', { name: 'Notifications' })
    .tap();

  await ownerApi.createStep(trip.id, { placeName: 'Florence' });

  await openTab(followerDevice, 'Bell, 1 unread');
  await expect(followerDevice.getText('Lea added Florence')).toBeVisible();
  // Delivers any batch that is still waiting.
  await followerDevice.runBackgroundSync();
  expect((await followerDevice.getState()).notifications).toEqual([]);
});

test('twenty steps in two batches give one notification, and none to their author', async ({
  followerDevice,
  ownerDevice,
  ownerApi,
  trip,
}) => {
  for (const expectedCount of [10, 20]) {
    for (let index = 0; index < 10; index += 1) {
      await ownerApi.createStep(trip.id);
    }
    await followerDevice.waitForNotification(
      new RegExp(`Lea added ${expectedCount} steps`),
    );
  }

  await ownerDevice.runBackgroundSync();
  expect((await followerDevice.getState()).notifications).toHaveLength(1);
  expect((await ownerDevice.getState()).notifications).toEqual([]);
});

test('a notification that starts the app opens a step that was not cached', async ({
  followerDevice,
  ownerApi,
  trip,
}) => {
  await followerDevice.setAirplaneMode(true);
  const step = await ownerApi.createStep(trip.id, {
    placeName: 'Rome',
    text: 'Arrived at last',
  });
  await followerDevice.restart({
    launchTarget: { tripId: trip.id, stepId: step.id },
  });
  await followerDevice.getText('Not on this phone yet').waitFor();

  await followerDevice.setAirplaneMode(false);

  await expect(followerDevice.getText('Arrived at last')).toBeVisible();
});
