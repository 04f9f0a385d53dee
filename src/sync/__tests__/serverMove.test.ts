import { connectOwner, createFakeServices } from '../../../dev/fakes';
import { InMemoryServer } from '../../../dev/in-memory-server';
import { setUpFakeTimers } from '../../../dev/testing/fakeTimers';
import { advanceTime, TRIP_FIELDS } from './scenario';

setUpFakeTimers();

let oldServer;
let newServer;
let services;
let client;

/** `newServer` knows the owner's user id, and the phone has a trip that neither has. */
beforeEach(async () => {
  oldServer = new InMemoryServer();
  newServer = new InMemoryServer({ url: 'https://new.test' });
  services = createFakeServices({
    server: oldServer,
    otherServers: [newServer],
  });
  client = await connectOwner(services, oldServer);
  newServer.restoreBackup(oldServer.createBackup());
  oldServer.setFault(({ method }) => (method === 'PUT' ? 'drop' : null));
  await client.trips.saveTrip(TRIP_FIELDS);
  await advanceTime();
});

/** Resolves to the error code, or to null after a sign-in. */
async function connectToNewServer({ isMoveConfirmed }) {
  const errorCode = await client.session
    .connect({
      serverUrl: newServer.url,
      code: newServer.createOwnerCode(),
      confirmServerMove: async () => isMoveConfirmed,
    })
    .then(
      () => null,
      error => error.code,
    );
  await advanceTime(60_000);
  return errorCode;
}

describe('another address that replies with the same user id', () => {
  it('receives no work when the user declines the move', async () => {
    await connectToNewServer({ isMoveConfirmed: false });

    expect(newServer.requests.map(({ path }) => path)).toEqual([
      '/health',
      '/auth',
    ]);
  });

  it('leaves the session as it was when the user declines the move', async () => {
    await connectToNewServer({ isMoveConfirmed: false });

    expect(client.selectors.app.getSession().serverUrl).toBe(oldServer.url);
  });

  it('needs the confirmation also after another user has signed in', async () => {
    oldServer.database.codes.set('COAVTH0R', { role: 'coauthor' });
    oldServer.database.devices.clear();
    await client.session.connect({
      serverUrl: oldServer.url,
      code: 'COAVTH0R',
    });

    expect(await connectToNewServer({ isMoveConfirmed: false })).toBe(
      'server_move_declined',
    );
  });

  it('needs no confirmation after a sign-out', async () => {
    await client.session.signOut();

    expect(await connectToNewServer({ isMoveConfirmed: false })).toBeNull();
  });

  it('receives the unsent work when the user confirms the move', async () => {
    await connectToNewServer({ isMoveConfirmed: true });

    expect(newServer.database.trips.size).toBe(1);
  });

  it('never has its token sent to the old address', async () => {
    const openSocket = jest.spyOn(services.serverTransport, 'openSocket');

    await connectToNewServer({ isMoveConfirmed: true });

    expect(openSocket.mock.calls.map(([url]) => url)).toEqual([newServer.url]);
  });
});
