import { screen } from '@testing-library/react-native';

import { connectFollower, createFakeServices } from '../../dev/fakes';
import { getRouteName, openRoute } from '../../dev/testing/navigation';
import { renderApp } from '../../dev/testing/renderApp';
import { createOwnerWithTrip, STEP_FIELDS } from '../../dev/testing/scenarios';
import {
  openTab,
  pressButton,
  runAndSettle,
  setUpFakeTimers,
} from '../../dev/testing/screenActions';
import { buildFollowAppLink } from '../domain/links';

setUpFakeTimers();

let owner;

beforeEach(async () => {
  owner = await createOwnerWithTrip();
});
afterEach(() => jest.restoreAllMocks());

describe('start', () => {
  test('an author sees the stored trips without a network', async () => {
    owner.client.stop();
    owner.services.network.setState({ isConnected: false });

    await renderApp({ ...owner.services });

    expect(screen.getByText('Alps to Sicily')).toBeOnTheScreen();
  });

  test('a follower without a server starts on Following', async () => {
    const services = createFakeServices({ server: owner.server });
    await connectFollower(services, owner.client, owner.tripId);

    await renderApp(services);

    expect(getRouteName()).toBe('Following');
  });
});

test('the notifications tab counts unread notifications', async () => {
  const services = createFakeServices({ server: owner.server });
  await connectFollower(services, owner.client, owner.tripId);
  await owner.client.steps.createStep(owner.tripId, STEP_FIELDS);
  await owner.client.outbox.flushOutbox();

  await renderApp(services);

  expect(screen.getByLabelText('Bell, 1 unread')).toBeOnTheScreen();
});

describe('app links', () => {
  let services;

  beforeEach(() => {
    services = createFakeServices({ server: owner.server });
  });

  test('a follow link previews its trip from a cold start', async () => {
    services.deepLinks.initialUrl = buildFollowAppLink(owner.shareUrl);

    await renderApp(services);

    expect(screen.getByText('Alps to Sicily')).toBeOnTheScreen();
  });

  test('a follow link previews its trip while the app runs', async () => {
    await renderApp(services);

    await runAndSettle(() =>
      services.deepLinks.emitUrl(buildFollowAppLink(owner.shareUrl)),
    );

    expect(screen.getByText('Alps to Sicily')).toBeOnTheScreen();
  });

  test('a truncated link says so', async () => {
    services.deepLinks.initialUrl = 'roampost://follow?url=';

    await renderApp(services);

    expect(screen.getByText(/This link is incomplete/)).toBeOnTheScreen();
  });
});

describe('crash screen', () => {
  beforeEach(() => {
    // React reports every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
  });

  test('unsent work survives a crash and a restart', async () => {
    function RouteMap() {
      throw new Error('RouteMap failed to render');
    }
    owner.services.RouteMap = RouteMap;
    owner.services.network.setState({ isConnected: false });
    await owner.client.steps.createStep(owner.tripId, STEP_FIELDS);
    await renderApp(owner.services);

    await openRoute('Trip', { tripId: owner.tripId });
    await pressButton('Start again');
    await openTab('Settings');

    expect(screen.getByText('1 waiting')).toBeOnTheScreen();
  });

  test('a failed storage read can be tried again', async () => {
    const services = createFakeServices();
    const getItem = jest
      .spyOn(services.storage, 'getItem')
      .mockRejectedValue(new Error('Disk I/O error'));
    await renderApp(services);

    getItem.mockRestore();
    await pressButton('Start again');

    expect(screen.getByText('Run your own server')).toBeOnTheScreen();
  });
});
