import { screen } from '@testing-library/react-native';

import { openRoute } from '../../../../dev/testing/navigation';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  addCoauthor,
  addFollower,
  createOwnerWithTrip,
} from '../../../../dev/testing/scenarios';
import {
  pressButton,
  runAndSettle,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';

setUpFakeTimers();

let owner;

beforeEach(async () => {
  owner = await createOwnerWithTrip();
});

async function openShare(services = owner.services, tripId = owner.tripId) {
  await renderApp(services);
  await openRoute('Share', { tripId });
}

async function revokeLink() {
  await pressButton('Revoke link');
  await pressButton('Revoke');
}

test('copies the whole link', async () => {
  await openShare();

  await pressButton('Copy link');

  expect(owner.services.clipboard.text).toBe(owner.shareUrl);
});

test('sends the title and the link through the share sheet', async () => {
  await openShare();

  await pressButton('Send link');

  expect(owner.services.shareSheet.sharedTexts).toEqual([
    `Follow “Alps to Sicily” on Roampost: ${owner.shareUrl}`,
  ]);
});

test('the followers row opens the stats', async () => {
  await addFollower(owner);
  await openShare();

  await pressButton(/^Followers/);

  expect(screen.getByText('Mia')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the link', async () => {
  await openShare();

  await pressButton('Revoke link');
  await pressButton('Cancel');

  expect(screen.getByLabelText('Copy link')).toBeOnTheScreen();
});

test('a new link differs from the revoked one', async () => {
  await openShare();
  await revokeLink();

  await pressButton('Create a new link');
  await pressButton('Copy link');

  expect(owner.services.clipboard.text).toMatch(/\/t\/\S+$/);
  expect(owner.services.clipboard.text).not.toBe(owner.shareUrl);
});

test('shows the link as revoked when only the reply was lost', async () => {
  await openShare();
  owner.server.setFault(({ method }) =>
    method === 'DELETE' ? 'lose-reply' : null,
  );

  await revokeLink();

  expect(screen.getByText('This trip has no link')).toBeOnTheScreen();
});

test('a co-author sees the link but cannot revoke it', async () => {
  const coauthor = await addCoauthor(owner);

  await openShare(coauthor.services);

  expect(screen.getByLabelText('Copy link')).toBeOnTheScreen();
  expect(screen.queryByText('Revoke link')).toBeNull();
});

test('says that it is offline, and loads once the network returns', async () => {
  owner.services.network.setState({ isConnected: false });
  await openShare();
  expect(
    screen.getByText(/^The link comes from your server/),
  ).toBeOnTheScreen();

  await runAndSettle(() =>
    owner.services.network.setState({ isConnected: true }),
  );

  expect(screen.getByLabelText('Copy link')).toBeOnTheScreen();
});

test('waits for a trip that has not reached the server', async () => {
  owner.server.setFault(({ method }) => (method === 'PUT' ? 'drop' : null));
  const tripId = await owner.client.trips.saveTrip({
    title: 'Japan',
    description: null,
    startDate: '2026-09-01',
    endDate: null,
  });
  await openShare(owner.services, tripId);
  expect(
    screen.getByText('This trip is still on your phone'),
  ).toBeOnTheScreen();

  owner.server.setFault(null);
  await runAndSettle(() => owner.client.outbox.retryAll());

  expect(screen.getByLabelText('Copy link')).toBeOnTheScreen();
});
