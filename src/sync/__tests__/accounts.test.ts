import {
  connectOwner,
  createFakeServices,
  fetchShareLink,
} from '../../../dev/fakes';
import { InMemoryServer } from '../../../dev/in-memory-server';
import { createInvite, createShareLink, removeAuthor } from '../../api';
import { getSyncClient } from '..';
import {
  advanceTime,
  createBytes,
  createScenario,
  enableFakeTimers,
  TRIP_FIELDS,
} from './scenario';

enableFakeTimers();

async function startClient(server) {
  const client = getSyncClient(createFakeServices({ server }));
  await client.start();
  return client;
}

describe('connecting', () => {
  it('refuses a server that is too old, without using the code', async () => {
    const server = new InMemoryServer({ version: '0.9.9' });
    const client = await startClient(server);

    await expect(
      client.session.connect({
        serverUrl: server.url,
        code: server.createOwnerCode(),
      }),
    ).rejects.toMatchObject({ code: 'server_outdated' });

    expect(server.database.codes.size).toBe(1);
  });

  it('succeeds with the same code after a lost reply', async () => {
    const server = new InMemoryServer();
    const client = await startClient(server);
    const request = { serverUrl: server.url, code: server.createOwnerCode() };
    server.setFault(({ path }) => (path === '/auth' ? 'lose-reply' : null));
    await expect(client.session.connect(request)).rejects.toMatchObject({
      code: 'network',
    });
    server.setFault(null);

    await expect(client.session.connect(request)).resolves.toMatchObject({
      role: 'owner',
    });
  });

  it('keeps a co-author the same user for a second invite', async () => {
    const { owner, addCoauthor, server, tripId } = await createScenario();
    const coauthor = await addCoauthor();
    const otherTripId = await owner.client.trips.saveTrip(TRIP_FIELDS);
    await advanceTime();
    const { code } = await createInvite(
      owner.client.getTripAccess(tripId).api,
      otherTripId,
    );

    await coauthor.client.session.connect({ serverUrl: server.url, code });
    await advanceTime();

    expect(
      coauthor.client.selectors.trips.listEntries('authored'),
    ).toHaveLength(2);
  });

  it("never sends one server's token to another", async () => {
    const [server, otherServer] = [
      new InMemoryServer(),
      new InMemoryServer({ url: 'https://other.test' }),
    ];
    const services = createFakeServices({
      server,
      otherServers: [otherServer],
    });
    await connectOwner(services, server);
    const [token] = services.secureStorage.secrets.values();

    await connectOwner(services, otherServer);

    expect(JSON.stringify(otherServer.requests)).not.toContain(token);
  });

  it('clears secrets left by an earlier installation', async () => {
    const services = createFakeServices();
    await services.secureStorage.setSecret('token.old', 'secret');

    await getSyncClient(services).start();

    expect(services.secureStorage.secrets.size).toBe(0);
  });

  it('stays signed in after a keychain read error, and recovers', async () => {
    const { owner } = await createScenario();
    const getSecret = jest
      .spyOn(owner.services.secureStorage, 'getSecret')
      .mockRejectedValue(new Error('Locked'));
    await owner.restartApp();
    await owner.addStep();
    expect(owner.client.selectors.app.getSession()).not.toBeNull();

    getSecret.mockRestore();
    owner.services.lifecycle.setForeground(true);
    await advanceTime();

    expect(owner.getSteps()[0].syncState).toBe('synced');
  });
});

describe('a refused session token', () => {
  async function expireSession() {
    const scenario = await createScenario();
    scenario.server.database.devices.clear();
    await scenario.owner.addStep({ text: 'Unsent' }, [
      { bytes: createBytes(10) },
    ]);
    return scenario;
  }

  it('signs out and keeps the unsent work', async () => {
    const { owner } = await expireSession();

    expect(owner.client.selectors.app.getSession()).toBeNull();
    expect(owner.getEntries().map(({ status }) => status)).toEqual([
      'signedOut',
      'signedOut',
    ]);
  });

  it('continues when the same user signs in again', async () => {
    const { owner, server } = await expireSession();

    await connectOwner(owner.services, server);

    expect(owner.getSteps()).toMatchObject([
      { text: 'Unsent', syncState: 'synced' },
    ]);
  });

  it('never sends the work as another user', async () => {
    const { owner, server } = await expireSession();
    server.database.codes.set('COAVTH0R', { role: 'coauthor' });
    server.requests.length = 0;

    await owner.client.session.connect({
      serverUrl: server.url,
      code: 'COAVTH0R',
    });
    await advanceTime();

    expect(JSON.stringify(server.requests)).not.toContain('Unsent');
    expect(owner.getEntries()).toEqual([]);
  });
});

describe('signing out', () => {
  it('leaves no trip, file or token on the phone', async () => {
    const { owner, tripId } = await createScenario();
    await owner.addStep({}, [{ bytes: createBytes(10) }]);
    const { fileSystem, secureStorage, storage } = owner.services;

    await owner.client.session.signOut();
    await advanceTime();

    expect(
      [...storage.values.keys()].filter(key => key.includes(tripId)),
    ).toEqual([]);
    expect([fileSystem.files.size, secureStorage.secrets.size]).toEqual([0, 0]);
  });

  it('ends the session on the server once the phone is online', async () => {
    const { owner, server } = await createScenario();
    await owner.setConnected(false);
    await owner.client.session.signOut();

    await owner.setConnected(true);

    expect(server.database.devices.size).toBe(0);
  });
});

describe('following', () => {
  async function revokeLink() {
    const scenario = await createScenario();
    const { owner, tripId } = scenario;
    const { stepId } = await owner.addStep();
    const follower = await scenario.addFollower();
    await createShareLink(owner.client.getTripAccess(tripId).api, tripId);
    await advanceTime();
    return { ...scenario, follower, stepId };
  }

  it('keeps the trip, marked as ended, when the link is revoked', async () => {
    const { follower } = await revokeLink();

    expect(follower.getTripState()).toMatchObject({
      isEnded: true,
      steps: [{}],
    });
  });

  it('is the same follower again with the new link, and sends the waiting comment', async () => {
    const { owner, follower, server, stepId, tripId } = await revokeLink();
    await follower.client.comments.addComment(tripId, stepId, 'Lovely');
    expect(follower.getEntries()).toMatchObject([
      { status: 'failed', failureCode: 'link_revoked' },
    ]);

    await follower.client.following.followTrip({
      link: await fetchShareLink(owner.client, tripId),
      name: 'Mia',
    });
    await advanceTime();

    expect(server.database.followers.size).toBe(1);
    expect(owner.getComments(stepId)).toMatchObject([{ text: 'Lovely' }]);
  });

  it('tells an unknown link from a revoked one', async () => {
    const server = new InMemoryServer();
    const client = await startClient(server);
    const link = { serverUrl: server.url, shareToken: 'abc', stepId: null };

    await expect(
      client.following.followTrip({ link, name: 'Mia' }),
    ).rejects.toMatchObject({ code: 'invalid_token' });
  });

  it('refuses a trip whose id is no UUID', async () => {
    const server = new InMemoryServer();
    const client = await startClient(server);
    server.setFault(({ path }) =>
      path === '/shared-trip' ? { status: 200, body: { id: '..' } } : null,
    );
    const link = { serverUrl: server.url, shareToken: 'abc', stepId: null };

    await expect(
      client.following.followTrip({ link, name: 'Mia' }),
    ).rejects.toMatchObject({ code: 'unexpected_response' });
  });

  it('does not make an author a follower of their own trip', async () => {
    const { owner, server, tripId } = await createScenario();

    await owner.client.following.followTrip({
      link: await fetchShareLink(owner.client, tripId),
      name: 'Ana',
    });

    expect(server.database.followers.size).toBe(0);
  });

  it('turns a follower who redeems an invite into a co-author', async () => {
    const { owner, addFollower, server, tripId } = await createScenario();
    await owner.addStep();
    const follower = await addFollower();
    const { code } = await createInvite(
      owner.client.getTripAccess(tripId).api,
      tripId,
    );

    await follower.client.session.connect({ serverUrl: server.url, code });
    await advanceTime();

    expect(follower.getTripState()).toMatchObject({
      viewer: { role: 'coauthor' },
      steps: [{}],
    });
  });

  it('unfollows a trip that was forgotten offline', async () => {
    const { addFollower, server, tripId } = await createScenario();
    const follower = await addFollower();
    await follower.setConnected(false);
    await follower.client.following.forgetTrip(tripId);
    expect(follower.client.selectors.app.hasAccount()).toBe(false);

    await follower.setConnected(true);

    expect([...server.database.followers.values()]).toMatchObject([
      { isRemoved: true },
    ]);
  });

  it('sends one view per step and day', async () => {
    const { owner, addFollower, server, tripId } = await createScenario();
    const { stepId } = await owner.addStep();
    const follower = await addFollower();

    for (const device of [follower, follower, owner]) {
      await device.client.steps.recordView(tripId, stepId);
    }
    await advanceTime();

    expect(
      server.requests.filter(({ path }) => path.endsWith('/views')),
    ).toHaveLength(1);
  });
});

it("lists a removed co-author's unsent step as failed", async () => {
  const { owner, addCoauthor, tripId } = await createScenario();
  const coauthor = await addCoauthor();
  await coauthor.setConnected(false);
  await coauthor.addStep({ placeName: 'Thun' });
  await removeAuthor(
    owner.client.getTripAccess(tripId).api,
    tripId,
    coauthor.getTripState().viewer.id,
  );

  await coauthor.setConnected(true);

  expect(coauthor.getEntries()).toMatchObject([
    { status: 'failed', text: 'Thun', tripTitle: 'Alps' },
  ]);
});
