import notifee, { EventType } from '@notifee/react-native';

import { createNotificationPresenter } from '../notificationPresenter';
import { setPlatform } from './setPlatform';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const target = { tripId: 'trip', stepId: 'step' };
let presenter;

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
  presenter = createNotificationPresenter();
});

async function displayNotification(overrides?) {
  await presenter.display({
    id: '1',
    title: 'Italy',
    body: 'New step',
    target,
    ...overrides,
  });
  return notifee.displayNotification.mock.lastCall[0];
}

function pressNotification(notification) {
  return presenter.handleEvent({
    type: EventType.PRESS,
    detail: { notification },
  });
}

async function subscribeListener() {
  const listener = jest.fn();
  presenter.onPress(listener);
  await new Promise(setImmediate);
  return listener;
}

test('displays on a named channel with an icon and a press action', async () => {
  const { android } = await displayNotification();
  expect(notifee.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({
      id: android.channelId,
      name: 'New steps and comments',
    }),
  );
  expect(android).toMatchObject({
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
  });
});

test('omits an undefined comment id from the data', async () => {
  const { data } = await displayNotification({
    target: { ...target, commentId: undefined },
  });
  expect(Object.keys(data)).not.toContain('commentId');
});

test.each([
  ['android', '&lt;b&gt;hi'],
  ['ios', '<b>hi'],
])('shows markup as text on %s', async (os, expectedBody) => {
  setPlatform(os);
  expect(await displayNotification({ body: '<b>hi' })).toMatchObject({
    body: expectedBody,
  });
});

test('delivers an earlier press to the first listener only', async () => {
  await pressNotification(await displayNotification());
  expect((await subscribeListener()).mock.calls).toEqual([[target]]);
  expect(await subscribeListener()).not.toHaveBeenCalled();
});

test('delivers the notification that launched the app', async () => {
  notifee.getInitialNotification.mockResolvedValue({
    notification: await displayNotification(),
  });
  expect((await subscribeListener()).mock.calls).toEqual([[target]]);
});

test('delivers a press once when two sources report it', async () => {
  const notification = await displayNotification();
  notifee.getInitialNotification.mockResolvedValue({ notification });
  await pressNotification(notification);
  expect(await subscribeListener()).toHaveBeenCalledTimes(1);
});

test('delivers a press on a notification that reuses an id', async () => {
  const listener = await subscribeListener();
  await pressNotification(await displayNotification());
  await pressNotification(await displayNotification());
  expect(listener).toHaveBeenCalledTimes(2);
});

test('ignores a dismissal', async () => {
  const listener = await subscribeListener();
  const notification = await displayNotification();
  await presenter.handleEvent({
    type: EventType.DISMISSED,
    detail: { notification },
  });
  expect(listener).not.toHaveBeenCalled();
});

test('replaces a notification without a sound when it is silent', async () => {
  const { android, ios } = await displayNotification({ isSilent: true });
  expect(android.onlyAlertOnce).toBe(true);
  expect(ios).not.toHaveProperty('sound');
});
