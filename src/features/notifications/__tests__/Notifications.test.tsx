import { screen } from '@testing-library/react-native';

import { createFakeServices, fetchShareLink } from '../../../../dev/fakes';
import { InMemoryServer } from '../../../../dev/in-memory-server';
import { openRoute } from '../../../../dev/testing/navigation';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  addFollower,
  createOwnerWithTrip,
  postComment,
  postStep,
} from '../../../../dev/testing/scenarios';
import {
  openTab,
  pressButton,
  runAndSettle,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';
import { Sheet } from '../../../components';
import { getSyncClient } from '../../../sync';

setUpFakeTimers();

let owner;
let follower;
let target;

beforeEach(async () => {
  owner = await createOwnerWithTrip();
  follower = await addFollower(owner);
  target = { tripId: owner.tripId, stepId: await postStep(owner) };
});

async function openNotificationsTab(services) {
  await renderApp(services);
  await openTab('Bell');
}

async function followTrip(services, { client, tripId }) {
  const link = await fetchShareLink(client, tripId);
  await getSyncClient(services).following.followTrip({ link, name: 'Noor' });
}

function listUnread({ client }) {
  return client.notifications.listNotifications().filter(({ read }) => !read);
}

describe('the notifications tab', () => {
  test('a step row opens the step and is marked read', async () => {
    await openNotificationsTab(follower.services);

    await pressButton(/^Unread · Lea added Florence/);

    expect(screen.getByText('Write a comment')).toBeOnTheScreen();
    expect(screen.queryByText('No comments yet')).toBeNull();
    expect(follower.client.notifications.getUnreadCount()).toBe(0);
  });

  test('a comment row opens the comments and marks those of the step read', async () => {
    await postComment(follower.client, target, 'Lovely');
    await postComment(follower.client, target, 'Miss you');
    await openNotificationsTab(owner.services);

    await pressButton(/Mia commented on Florence · Lovely/);

    expect(screen.getByLabelText('Send comment')).toBeOnTheScreen();
    expect(owner.client.notifications.getUnreadCount()).toBe(0);
  });

  test('"Mark all read" clears the count, also offline', async () => {
    await postStep(owner, 'Rome');
    await openNotificationsTab(follower.services);
    await runAndSettle(() =>
      follower.services.network.setState({ isConnected: false }),
    );
    expect(screen.getByLabelText('Bell, 2 unread')).toBeOnTheScreen();

    await pressButton('Mark all read');

    expect(screen.queryByLabelText(/unread/i)).toBeNull();
  });

  test('lists the notifications of two servers', async () => {
    const otherOwner = await createOwnerWithTrip(
      new InMemoryServer({ url: 'https://other.test' }),
    );
    const services = createFakeServices({
      server: owner.server,
      otherServers: [otherOwner.server],
    });
    await getSyncClient(services).start();
    await followTrip(services, owner);
    await followTrip(services, otherOwner);
    await postStep(owner, 'Rome');
    await postStep(otherOwner, 'Skye');

    await openNotificationsTab(services);

    expect(screen.getByText('Lea added Rome')).toBeOnTheScreen();
    expect(screen.getByText('Lea added Skye')).toBeOnTheScreen();
  });
});

describe('a press on a system notification', () => {
  test('syncs and opens an uncached step at a cold start', async () => {
    follower.client.stop();
    const stepId = await postStep(owner, 'Rome');
    follower.services.notificationPresenter.pressNotification({
      ...target,
      stepId,
    });

    await renderApp({ ...follower.services });

    expect(screen.getByText('Rome')).toBeOnTheScreen();
  });

  test('says when its step was deleted', async () => {
    await owner.client.steps.deleteStep(target.tripId, target.stepId);
    await owner.client.outbox.flushOutbox();
    await renderApp(follower.services);

    await runAndSettle(() =>
      follower.services.notificationPresenter.pressNotification(target),
    );

    expect(screen.getByText('This step was deleted')).toBeOnTheScreen();
  });
});

describe('an open sheet', () => {
  // The closing animation needs a native layout, so the sheet stays rendered.
  function isSheetOpen(title) {
    return screen
      .UNSAFE_getAllByType(Sheet)
      .some(({ props }) => props.isOpen && title.test(props.title));
  }

  test.each([
    ['Trip', 'Trip menu', /Alps to Sicily/],
    ['Story', 'Write a comment', /Comments/],
  ])(
    'on the %s screen closes at a press on a system notification',
    async (routeName, buttonName, title) => {
      await renderApp(follower.services);
      await openRoute(routeName, target);
      await pressButton(buttonName);
      expect(isSheetOpen(title)).toBe(true);

      await runAndSettle(() =>
        follower.services.notificationPresenter.pressNotification(target),
      );

      expect(isSheetOpen(title)).toBe(false);
    },
  );
});

describe('a step opened without its notification', () => {
  test('marks that notification read', async () => {
    await postStep(owner, 'Rome');
    await renderApp(follower.services);

    await openRoute('Story', target);

    expect(listUnread(follower)).toMatchObject([{ placeName: 'Rome' }]);
  });

  test('leaves its comments unread while they are closed', async () => {
    await postComment(follower.client, target, 'Lovely');
    await renderApp(owner.services);

    await openRoute('Story', target);

    expect(listUnread(owner)).toMatchObject([{ commentText: 'Lovely' }]);
  });
});

describe('the permission', () => {
  function checkPermission({ permissions }) {
    return permissions.checkPermission('notifications');
  }

  test('is not requested at launch', async () => {
    follower.services.permissions.setStatus('notifications', 'requestable');

    await renderApp(follower.services);

    expect(await checkPermission(follower.services)).toBe('requestable');
  });

  test('is requested on following a trip', async () => {
    const services = createFakeServices({ server: owner.server });
    services.permissions.setStatus('notifications', 'requestable');
    await renderApp(services);

    await runAndSettle(() => followTrip(services, owner));

    expect(await checkPermission(services)).toBe('granted');
  });

  test('is offered in the notifications tab until it is granted', async () => {
    owner.services.permissions.setStatus('notifications', 'requestable');
    await openNotificationsTab(owner.services);

    await pressButton('Turn on');

    expect(await checkPermission(owner.services)).toBe('granted');
    expect(screen.queryByText('Turn on')).toBeNull();
  });
});
