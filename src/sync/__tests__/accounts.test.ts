import { connectOwner, createFakeServices } from '../../../dev/fakes';
import { InMemoryServer } from '../../../dev/in-memory-server';
import { setUpFakeTimers } from '../../../dev/testing/fakeTimers';
import { createInvite, removeAuthor } from '../../api';
import { getSyncClient } from '..';
import {
  advanceTime,
  createBytes,
  createScenario,
  startClient,
  TRIP_FIELDS,
} from './scenario';

setUpFakeTimers();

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

  it('keeps a co-author the same user after a keychain read error', async () => {
    const { owner, addCoauthor, server, tripId } = await createScenario();
    const coauthor = await addCoauthor();
    const { userId } = coauthor.client.selectors.app.getSession();
    const { code } = await createInvite(
      owner.client.getTripAccess(tripId).api,
      tripId,
    );
    const getSecret = jest
      .spyOn(coauthor.services.secureStorage, 'getSecret')
      .mockRejectedValue(new Error('Locked'));
    await coauthor.restartApp();
    getSecret.mockRestore();

    await expect(
      coauthor.client.session.connect({ serverUrl: server.url, code }),
    ).resolves.toMatchObject({ userId });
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

  it('removes the comment draft of a trip that was never sent', async () => {
    const { owner } = await createScenario();
    await owner.setConnected(false);
    const tripId = await owner.client.trips.saveTrip(TRIP_FIELDS);
    await owner.client.comments.saveDraft(tripId, 'step', 'Draft');

    await owner.client.session.signOut();

    expect(await owner.client.comments.readDraft(tripId, 'step')).toBe('');
  });

  it('keeps the comment draft of a followed trip', async () => {
    const { addFollower, server, tripId } = await createScenario();
    const { client } = await addFollower();
    await client.comments.saveDraft(tripId, 'step', 'Draft');
    server.database.codes.set('COAVTH0R', { role: 'coauthor' });
    await client.session.connect({ serverUrl: server.url, code: 'COAVTH0R' });

    await client.session.signOut();

    expect(await client.comments.readDraft(tripId, 'step')).toBe('Draft');
  });

  it('finishes at the next start when the process ends midway', async () => {
    const { owner, tripId } = await createScenario();
    await owner.addStep();
    const { fileSystem, storage } = owner.services;
    jest
      .spyOn(fileSystem, 'removePath')
      .mockReturnValueOnce(new Promise(() => {}));
    owner.client.session.signOut();
    await advanceTime();

    await owner.restartApp();

    expect(
      [...storage.values.keys()].filter(key => key.includes(tripId)),
    ).toEqual([]);
  });

  it('ends the session on the server once the phone is online', async () => {
    const { owner, server } = await createScenario();
    await owner.setConnected(false);
    await owner.client.session.signOut();

    await owner.setConnected(true);

    expect(server.database.devices.size).toBe(0);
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

it('offers the text of an unsent step whose trip was deleted elsewhere', async () => {
  const { owner, addCoauthor, tripId } = await createScenario();
  const coauthor = await addCoauthor();
  await coauthor.setConnected(false);
  await coauthor.addStep({ placeName: 'Thun', text: 'A long day' });
  await owner.client.trips.deleteTrip(tripId);
  await advanceTime();

  await coauthor.setConnected(true);

  expect(coauthor.getEntries()).toMatchObject([
    { failureCode: 'not_found', unsentText: 'A long day' },
  ]);
});

it("does not merge an edit into the previous user's unsent edit", async () => {
  const { addCoauthor, server } = await createScenario();
  const device = await addCoauthor();
  const { stepId } = await device.addStep();
  server.database.devices.clear();
  await device.client.trips.refreshAll();
  await device.updateStep(stepId, { text: 'By the co-author' });
  await connectOwner(device.services, server);

  await device.updateStep(stepId, { text: 'By the owner' });

  expect(server.database.steps.get(stepId).text).toBe('By the owner');
});
