import { setUpFakeTimers } from '../../../../dev/testing/fakeTimers';
import { createNotificationFixture } from '../../../../dev/testing/notificationFixtures';
import {
  createOwnerWithTrip,
  STEP_FIELDS,
} from '../../../../dev/testing/scenarios';
import {
  connectFollower,
  createFakeServices,
  FakePushChannel,
} from '../../../../dev/fakes';
import { getSyncClient } from '../../../sync';
import { startSystemNotifications } from '../systemNotifications';

setUpFakeTimers();

let owner;
let services;

beforeEach(async () => {
  owner = await createOwnerWithTrip();
  const firstRun = createFakeServices({ server: owner.server });
  (await connectFollower(firstRun, owner.client, owner.tripId)).stop();
  services = { ...firstRun };
  startSystemNotifications(services);
});

afterEach(() => {
  owner.client.stop();
  getSyncClient(services).stop();
});

async function postSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) {
    await owner.client.steps.createStep(owner.tripId, STEP_FIELDS);
  }
  await owner.client.outbox.flushOutbox();
}

/** Each run of the headless task can be a new process. */
async function runHeadlessTask() {
  const restarted = { ...services };
  startSystemNotifications(restarted);
  await getSyncClient(restarted).runBackgroundSync();
  getSyncClient(restarted).stop();
}

test('twenty steps over several headless runs give one notification', async () => {
  for (const stepCount of [7, 1, 12]) {
    await postSteps(stepCount);
    await runHeadlessTask();
  }

  expect(services.notificationPresenter.displayed).toMatchObject([
    { title: 'Alps to Sicily', body: 'Lea added 20 steps' },
  ]);
});

test('a second start in one process displays nothing twice', async () => {
  const display = jest.spyOn(services.notificationPresenter, 'display');
  startSystemNotifications(services);
  await postSteps(1);

  await getSyncClient(services).runBackgroundSync();

  expect(display).toHaveBeenCalledTimes(1);
});

test('a refused display leaves the notification unread', async () => {
  jest
    .spyOn(services.notificationPresenter, 'display')
    .mockRejectedValue(new Error('Not permitted'));
  await postSteps(1);

  await getSyncClient(services).runBackgroundSync();

  expect(getSyncClient(services).notifications.getUnreadCount()).toBe(1);
});

test('a message of any push channel is displayed', async () => {
  const pushChannel = new FakePushChannel();
  services = { ...services, createPushChannel: () => pushChannel };
  startSystemNotifications(services);
  await pushChannel.register();

  await pushChannel.emitMessages([createNotificationFixture()]);

  expect(services.notificationPresenter.displayed).toMatchObject([
    { body: 'Jonas added Rome' },
  ]);
});
