import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes';
import {
  getCurrentRoute,
  getRouteName,
} from '../../../../dev/testing/navigation';
import { renderApp } from '../../../../dev/testing/renderApp';
import { createOwnerWithTrip } from '../../../../dev/testing/scenarios';
import {
  pressButton,
  runAndSettle,
  setUpFakeTimers,
  typeText,
} from '../../../../dev/testing/screenActions';
import { revokeShareLink } from '../../../api';
import { buildFollowAppLink } from '../../../domain/links';

setUpFakeTimers();

let owner;
let services;

beforeEach(async () => {
  owner = await createOwnerWithTrip();
  services = createFakeServices({ server: owner.server });
});

async function openForm() {
  await renderApp(services);
  await pressButton('Open a trip link');
}

test('pasting a chat message previews the trip of its link', async () => {
  services.clipboard.text = `Follow us! ${owner.shareUrl} See you`;
  await openForm();

  await pressButton('Paste');

  expect(screen.getByText('Alps to Sicily')).toBeOnTheScreen();
});

test('a link and a name open the trip', async () => {
  await openForm();

  await typeText('Trip link', owner.shareUrl);
  await typeText('Your name', 'Mia');
  await pressButton('Follow this trip');

  expect(getCurrentRoute()).toMatchObject({
    name: 'Trip',
    params: { tripId: owner.tripId },
  });
});

test('says what the authors see before following', async () => {
  await openForm();

  expect(
    screen.getByText(/see your name and when you last visited/),
  ).toBeOnTheScreen();
});

test.each([
  ['a blank', '   ', 'Enter your name.'],
  ['an over-long', 'M'.repeat(41), 'Use at most 40 characters.'],
])('refuses %s name and keeps it', async (_case, name, expectedMessage) => {
  await openForm();

  await typeText('Trip link', owner.shareUrl);
  await typeText('Your name', name);
  await pressButton('Follow this trip');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name').props.value).toBe(name);
});

test('names text that is not a link', async () => {
  services.clipboard.text = 'See you in Rome';
  await openForm();

  await pressButton('Paste');

  expect(screen.getByText(/This is not a trip link/)).toBeOnTheScreen();
});

test('names a revoked link before asking for a name', async () => {
  await revokeShareLink(
    owner.client.getTripAccess(owner.tripId).api,
    owner.tripId,
  );
  await openForm();

  await typeText('Trip link', owner.shareUrl);

  expect(screen.getByText('Link no longer valid')).toBeOnTheScreen();
});

test('the connection error leaves when the network returns', async () => {
  services.network.setState({ isConnected: false });
  await openForm();
  await typeText('Trip link', owner.shareUrl);
  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();

  await runAndSettle(() => services.network.setState({ isConnected: true }));

  expect(screen.queryByText(/Can’t reach the server/)).toBeNull();
});

test('sends no request while a link is typed by hand', async () => {
  await openForm();
  await typeText('Trip link', owner.shareUrl.slice(0, -1));
  const requestCount = owner.server.requests.length;

  await typeText('Trip link', owner.shareUrl);

  expect(owner.server.requests).toHaveLength(requestCount);
});

test('the link of a trip on this phone opens it without a name', async () => {
  owner.services.deepLinks.initialUrl = buildFollowAppLink(owner.shareUrl);
  await renderApp(owner.services);

  await pressButton('Open trip');

  expect(getRouteName()).toBe('Trip');
});
