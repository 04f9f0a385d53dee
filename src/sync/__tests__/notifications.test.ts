import { setUpFakeTimers } from '../../../dev/testing/fakeTimers';
import { BATCH_DELAY_MS } from '../notifications/BatchingFeed';
import { advanceTime, createBytes, createScenario } from './scenario';

setUpFakeTimers();

function spyOnPush(device) {
  const handleMessages = jest.fn();
  device.client.notifications.pushChannel.onMessage(handleMessages);
  return handleMessages;
}

async function createFollowedTrip() {
  const scenario = await createScenario();
  return { ...scenario, follower: await scenario.addFollower() };
}

it('delivers twenty steps after a week offline as one batch, and none to their author', async () => {
  const { owner, follower } = await createFollowedTrip();
  const [ownerPush, followerPush] = [spyOnPush(owner), spyOnPush(follower)];
  await owner.setConnected(false);
  for (let index = 0; index < 20; index += 1) {
    await owner.addStep({}, [{ bytes: createBytes(10) }]);
  }
  jest.setSystemTime(Date.now() + 7 * 86_400_000);

  await owner.setConnected(true);
  await advanceTime(BATCH_DELAY_MS);

  expect(followerPush.mock.calls.map(([messages]) => messages.length)).toEqual([
    20,
  ]);
  expect(ownerPush).not.toHaveBeenCalled();
});

it('delivers a comment with its target', async () => {
  const { owner, follower, tripId } = await createFollowedTrip();
  const { stepId } = await owner.addStep();
  const ownerPush = spyOnPush(owner);

  const commentId = await follower.client.comments.addComment(
    tripId,
    stepId,
    'Lovely',
  );
  await advanceTime(BATCH_DELAY_MS);

  expect(ownerPush).toHaveBeenCalledWith([
    expect.objectContaining({ tripId, stepId, commentId }),
  ]);
});

it('delivers a notification once, also across a restart', async () => {
  const { owner, follower } = await createFollowedTrip();
  await owner.addStep();
  await follower.restartApp();
  const followerPush = spyOnPush(follower);

  await follower.client.runBackgroundSync();

  expect(followerPush).not.toHaveBeenCalled();
});

it('fills the list with push turned off', async () => {
  const { owner, follower, server } = await createFollowedTrip();
  const followerPush = spyOnPush(follower);
  await follower.client.settings.updateSettings({
    notificationsEnabled: false,
  });

  await owner.addStep();
  await advanceTime(BATCH_DELAY_MS);

  expect(follower.client.notifications.getUnreadCount()).toBe(1);
  expect(followerPush).not.toHaveBeenCalled();
  expect(
    server.database.pushTokens.has(follower.getTripState().viewer.id),
  ).toBe(false);
});

it('counts unread notifications beyond the first page', async () => {
  const { owner, follower } = await createFollowedTrip();
  await follower.setConnected(false);
  for (let index = 0; index < 60; index += 1) {
    await owner.addStep();
  }

  await follower.setConnected(true);

  expect(follower.client.notifications.getUnreadCount()).toBe(60);
});

it('marks notifications read offline and tells the server later', async () => {
  const { owner, follower, server } = await createFollowedTrip();
  await owner.addStep();
  await follower.setConnected(false);
  await follower.client.notifications.markAllRead();
  expect(follower.client.notifications.getUnreadCount()).toBe(0);

  await follower.setConnected(true);

  expect([...server.database.notifications.values()]).toMatchObject([
    { read: true },
  ]);
  expect(follower.client.notifications.getUnreadCount()).toBe(0);
});

describe('the background task, without a started client', () => {
  it('delivers new notifications', async () => {
    const { owner, follower } = await createFollowedTrip();
    follower.stopApp();
    await owner.addStep();
    const followerPush = spyOnPush(follower);

    await follower.client.runBackgroundSync();

    expect(followerPush).toHaveBeenCalledTimes(1);
  });

  it('sends the outbox', async () => {
    const { owner, follower } = await createFollowedTrip();
    await owner.setConnected(false);
    await owner.addStep({}, [{ bytes: createBytes(10) }]);
    owner.stopApp();
    await owner.setConnected(true);

    await owner.client.runBackgroundSync();
    await advanceTime();

    expect(follower.getSteps()).toMatchObject([{ media: [{}] }]);
  });
});
