import { fireEvent, screen } from '@testing-library/react-native';

import { connectOwner, createFakeServices } from '../../../../dev/fakes';
import { InMemoryServer } from '../../../../dev/in-memory-server';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  createOwnerWithTrip,
  postStep,
} from '../../../../dev/testing/scenarios';
import {
  pressButton,
  runAndSettle,
  setUpFakeTimers,
  typeText,
} from '../../../../dev/testing/screenActions';
import { buildConnectAppLink, formatCode } from '../../../domain/links';
import { getSyncClient } from '../../../sync';

const EMPTY_TRIPS_TEXT = 'No trips yet – create one';

setUpFakeTimers();

async function openForm(server) {
  const services = createFakeServices({ server });
  await renderApp(services);
  await pressButton('Connect my server');
  return services;
}

async function submitForm(serverUrl, code) {
  await typeText('Server address', serverUrl);
  await typeText('Invite code', code);
  await pressButton('Connect');
}

test('a valid owner code leads to the trips', async () => {
  const server = new InMemoryServer();
  await openForm(server);

  await submitForm(server.url, server.createOwnerCode());

  expect(screen.getByText(EMPTY_TRIPS_TEXT)).toBeOnTheScreen();
});

test('accepts an address without a scheme and a lowercase code', async () => {
  const server = new InMemoryServer();
  await openForm(server);

  await submitForm(
    ' Roampost.test/ ',
    formatCode(server.createOwnerCode()).toLowerCase(),
  );

  expect(screen.getByText(EMPTY_TRIPS_TEXT)).toBeOnTheScreen();
});

test('confirms the server when the address field loses focus', async () => {
  const server = new InMemoryServer();
  await openForm(server);

  await typeText('Server address', server.url);
  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Server address'), 'blur'),
  );

  expect(screen.getByText('Server found, version 1.0.0')).toBeOnTheScreen();
});

test('a wrong code is refused and stays in the form', async () => {
  const server = new InMemoryServer();
  await openForm(server);

  await submitForm(server.url, 'K7QM-2XWD');

  expect(screen.getByText('Invalid code')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7QM-2XWD');
});

test.each([
  ['an unreachable server', 'drop', /Can’t reach this server/],
  [
    'another website',
    { status: 200, body: '<html></html>' },
    /not a Roampost server/,
  ],
])('names %s', async (_case, fault, expectedMessage) => {
  const server = new InMemoryServer();
  server.setFault(() => fault);
  await openForm(server);

  await submitForm(server.url, 'K7QM-2XWD');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('connects on a second try once the server answers', async () => {
  const server = new InMemoryServer();
  server.setFault(() => 'drop');
  await openForm(server);
  await submitForm(server.url, server.createOwnerCode());

  server.setFault(null);
  await pressButton('Connect');

  expect(screen.getByText(EMPTY_TRIPS_TEXT)).toBeOnTheScreen();
});

test('an old server leads to the update guide', async () => {
  const server = new InMemoryServer({ version: '0.9.0' });
  await openForm(server);

  await submitForm(server.url, server.createOwnerCode());
  expect(screen.getByText('Update your server')).toBeOnTheScreen();
  await pressButton(/Version 0.9.0 is too old/);

  expect(screen.getByText('Rebuild and restart')).toBeOnTheScreen();
});

test('refuses plain http to a public host', async () => {
  await openForm(new InMemoryServer());

  await submitForm('http://roampost.example', 'K7QM-2XWD');

  expect(screen.getByText(/Use https:\/\/ here/)).toBeOnTheScreen();
});

test('an invite for another server asks before it replaces the session', async () => {
  const { server, services, tripId } = await createOwnerWithTrip();
  services.deepLinks.initialUrl = buildConnectAppLink(
    'https://other.test',
    'K7QM2XWD',
  );
  await renderApp(services);

  await pressButton('Connect');
  expect(screen.getByText('Switch to other.test?')).toBeOnTheScreen();
  await pressButton('Cancel');

  expect(getSyncClient(services).getTripAccess(tripId).serverUrl).toBe(
    server.url,
  );
});

test('a code for another account says whose unsent work waits', async () => {
  const owner = await createOwnerWithTrip();
  const { server, services } = owner;
  server.restoreBackup(new InMemoryServer().createBackup());
  await postStep(owner);
  await renderApp(services);
  await pressButton(/You were signed out/);

  await typeText('Recovery or sign-in code', server.createOwnerCode());
  await pressButton('Connect');

  expect(screen.getByText(/waits until Lea signs in/)).toBeOnTheScreen();
});

describe('another address that knows the account', () => {
  async function connectToNewAddress() {
    const server = new InMemoryServer();
    const newServer = new InMemoryServer({ url: 'https://new.test' });
    const services = createFakeServices({ server, otherServers: [newServer] });
    const client = await connectOwner(services, server);
    newServer.restoreBackup(server.createBackup());
    services.deepLinks.initialUrl = buildConnectAppLink(
      newServer.url,
      newServer.createOwnerCode(),
    );
    await renderApp(services);
    await pressButton('Connect');
    await pressButton('Switch server');
    return client;
  }

  test('becomes the server once the user confirms the move', async () => {
    const client = await connectToNewAddress();

    await pressButton('Yes, same server');

    expect(client.selectors.app.getSession().serverUrl).toBe(
      'https://new.test',
    );
  });

  test('is reported as not connected when the user cancels', async () => {
    await connectToNewAddress();

    await pressButton('Cancel');

    expect(screen.getByText(/^Not connected\./)).toBeOnTheScreen();
  });
});
