import {
  connectFollower,
  connectOwner,
  createFakeServices,
} from '../../../dev/fakes';
import { InMemoryServer } from '../../../dev/in-memory-server';
import { setUpFakeTimers } from '../../../dev/testing/fakeTimers';
import { listTrips } from '../../api';
import {
  advanceTime,
  createScenario,
  startClient,
  TestDevice,
} from './scenario';

setUpFakeTimers();

function replaceReply(server, pathSuffix, body) {
  server.setFault(({ path }) =>
    path.endsWith(pathSuffix) ? { status: 200, body } : null,
  );
}

/** An owner of `ownServer` who follows a trip on `followedServer`. */
async function createTwoServerScenario() {
  const { owner, server: followedServer, tripId } = await createScenario();
  const ownServer = new InMemoryServer({ url: 'https://own.test' });
  const services = createFakeServices({
    server: ownServer,
    otherServers: [followedServer],
  });
  await connectOwner(services, ownServer);
  await connectFollower(services, owner.client, tripId);
  await advanceTime();
  ownServer.requests.length = 0;
  const device = new TestDevice(services, tripId);
  return { device, followedServer, ownServer, tripId };
}

describe('a followed server', () => {
  it("causes no request to the user's own server with a socket event", async () => {
    const { followedServer, ownServer } = await createTwoServerScenario();
    const foreignTripId = crypto.randomUUID();

    followedServer.sockets.emitEvent(
      'trip:changed',
      { tripId: foreignTripId, revision: 1 },
      () => true,
    );
    await advanceTime();

    expect(ownServer.requests).toEqual([]);
  });

  it('cannot list a notification about another trip', async () => {
    const { device, followedServer } = await createTwoServerScenario();
    replaceReply(followedServer, '/notifications', {
      results: [{ id: 'foreign', tripId: crypto.randomUUID(), read: false }],
      unreadCount: 1,
      next: null,
    });

    await device.client.notifications.refreshNotifications();

    expect(device.client.notifications.listNotifications()).toEqual([]);
  });

  it('keeps its token when a sign-in elsewhere returns the trip id as user id', async () => {
    const { device, ownServer, tripId } = await createTwoServerScenario();
    const { token } = device.client.getTripAccess(tripId);
    replaceReply(ownServer, '/auth', { sessionToken: 'new', userId: tripId });

    await expect(
      connectOwner(device.services, ownServer),
    ).rejects.toMatchObject({ code: 'unexpected_response' });

    expect(device.client.getTripAccess(tripId).token).toBe(token);
  });
});

describe('an id that is no UUID', () => {
  it('is refused in the trip list', async () => {
    const { owner, server } = await createScenario();
    replaceReply(server, '/trips', [{ id: '..' }]);

    await owner.client.trips.refreshAll();

    expect(owner.services.storage.values.has('trip/..')).toBe(false);
  });

  it('removes no directory when its trip is not found', async () => {
    const { owner } = await createScenario();
    const removePath = jest.spyOn(owner.services.fileSystem, 'removePath');

    await owner.client.trips.refreshTrip('..');

    expect(removePath).not.toHaveBeenCalled();
  });

  it('is refused as a user id', async () => {
    const server = new InMemoryServer();
    const client = await startClient(server);
    replaceReply(server, '/auth', { sessionToken: 'new', userId: '..' });

    await expect(
      client.session.connect({ serverUrl: server.url, code: 'ABCDEFGH' }),
    ).rejects.toMatchObject({ code: 'unexpected_response' });
  });
});

it('ends a sync whose pages do not advance', async () => {
  const { owner, server, tripId } = await createScenario();
  const [trip] = await listTrips(owner.client.getTripAccess(tripId).api);
  replaceReply(server, '/sync', {
    epoch: server.database.epoch,
    revision: trip.revision,
    hasMore: true,
    trip,
    steps: [],
    deletedStepIds: [],
    comments: [],
    deletedCommentIds: [],
  });

  await owner.client.trips.refreshTrip(tripId);

  expect(owner.getTripState().refreshError.code).toBe('unexpected_response');
});
