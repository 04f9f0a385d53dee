import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../../dev/fakes';
import { openRoute } from '../../../../dev/testing/navigation';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  addCoauthor,
  createOwnerWithTrip,
} from '../../../../dev/testing/scenarios';
import {
  pressButton,
  runAndSettle,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';
import { parseAppLink } from '../../../domain/links';
import { getSyncClient } from '../../../sync';

setUpFakeTimers();

let owner;
let coauthor;

beforeEach(async () => {
  owner = await createOwnerWithTrip();
  coauthor = await addCoauthor(owner);
});

async function openCoauthors(services = owner.services) {
  await renderApp(services);
  await openRoute('Coauthors', { tripId: owner.tripId });
}

/** Signs a new device in with the app link of the message that was sent. */
async function redeemSentCode(name) {
  const [message] = owner.services.shareSheet.sharedTexts;
  const { serverUrl, code } = parseAppLink(/roampost:\S+/.exec(message)[0]);
  const client = getSyncClient(createFakeServices({ server: owner.server }));
  let session;
  await runAndSettle(async () => {
    await client.start();
    session = await client.session.connect({ serverUrl, code, name });
  });
  return session;
}

test('a sent invite adds a co-author to the list', async () => {
  await openCoauthors();
  await pressButton('Invite a co-author');
  await pressButton('Send');

  await redeemSentCode('Noor');
  await pressButton('Close');

  expect(screen.getByText('Noor')).toBeOnTheScreen();
});

test('a sign-in code signs the same co-author in', async () => {
  await openCoauthors();
  await pressButton('More for Jonas');
  await pressButton('Create a sign-in code');
  await pressButton('Send');

  const session = await redeemSentCode();

  expect(session.userId).toBe(
    coauthor.client.getTripAccess(owner.tripId).viewer.id,
  );
});

test('removes a co-author after a confirmation', async () => {
  await openCoauthors();
  await pressButton('More for Jonas');
  await pressButton('Remove from this trip');

  await pressButton('Remove');

  expect(screen.getByText('Write it together')).toBeOnTheScreen();
});

test('says why an invite could not be created', async () => {
  await openCoauthors();
  owner.server.setFault(() => 'drop');

  await pressButton('Invite a co-author');

  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
});

test('offline, lists the authors and disables inviting', async () => {
  await owner.client.trips.refreshTrip(owner.tripId);
  owner.services.network.setState({ isConnected: false });

  await openCoauthors();

  expect(screen.getByText('Jonas')).toBeOnTheScreen();
  expect(screen.getByLabelText('Invite a co-author')).toBeDisabled();
});

test('a co-author can neither invite nor remove', async () => {
  await openCoauthors(coauthor.services);

  expect(screen.getByText('Co-author · You')).toBeOnTheScreen();
  expect(screen.queryByText('Invite a co-author')).toBeNull();
  expect(screen.queryByLabelText(/^More for/)).toBeNull();
});
