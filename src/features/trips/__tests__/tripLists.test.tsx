import { fireEvent, screen } from '@testing-library/react-native';

import {
  createJournal,
  openApp,
  setUpJournalTests,
} from '../../../../dev/testing/journalScenario';
import {
  getCurrentRoute,
  getRouteName,
  openRoute,
} from '../../../../dev/testing/navigation';
import {
  pressButton,
  runAndSettle,
} from '../../../../dev/testing/screenActions';
import { revokeShareLink } from '../../../api';

setUpJournalTests();

describe('the Trips tab', () => {
  test('marks a running trip', async () => {
    await openApp((await createJournal()).owner);
    expect(screen.getByText('Travelling now')).toBeOnTheScreen();
  });

  test('opens a trip from its card', async () => {
    const { owner, tripId } = await createJournal();
    await openApp(owner);
    await pressButton(/Alps to Sicily/);
    expect(getCurrentRoute()).toMatchObject({
      name: 'Trip',
      params: { tripId },
    });
  });

  test('opens the outbox from the sync badge', async () => {
    const { owner, tripId, addStep } = await createJournal();
    owner.services.network.setState({ isConnected: false });
    await addStep(1, {});
    await openApp(owner);
    await pressButton('On this phone');
    expect(getCurrentRoute()).toMatchObject({
      name: 'Outbox',
      params: { tripId },
    });
  });

  test('points to the unsent step of a trip that was deleted elsewhere', async () => {
    const { owner, tripId, addCoauthor, addStep } = await createJournal();
    const coauthor = await addCoauthor();
    coauthor.services.network.setState({ isConnected: false });
    await addStep(1, { placeName: 'Thun' }, coauthor);
    await owner.client.trips.deleteTrip(tripId);
    await openApp(coauthor);
    await runAndSettle(() =>
      coauthor.services.network.setState({ isConnected: true }),
    );
    await pressButton(/Something did not upload/);
    expect(screen.getByText('Thun')).toBeOnTheScreen();
  });

  test('invites an owner without trips to create one', async () => {
    const { owner, tripId } = await createJournal();
    await owner.client.trips.deleteTrip(tripId);
    await openApp(owner);
    expect(screen.getByText('No trips yet – create one')).toBeOnTheScreen();
  });

  test('reports a failed load instead of claiming that there are no trips', async () => {
    const { server, owner, tripId } = await createJournal();
    await owner.client.trips.deleteTrip(tripId);
    await openApp(owner);
    server.setFault(() => 'timeout');
    await runAndSettle(() => owner.client.trips.refreshAll());
    expect(screen.getByText('Could not load your trips')).toBeOnTheScreen();
  });

  test('offers a co-author an invite code in place of a new trip', async () => {
    const { addCoauthor } = await createJournal();
    await openApp(await addCoauthor());
    expect(screen.queryByRole('button', { name: 'New trip' })).toBeNull();
    await pressButton('Enter an invite code');
    expect(getRouteName()).toBe('ServerConnect');
  });

  test('loads a change on pull to refresh', async () => {
    const { server, owner, tripId } = await createJournal();
    await openApp(owner);
    const trip = server.database.trips.get(tripId);
    Object.assign(trip, { title: 'Southbound', revision: trip.revision + 1 });
    await runAndSettle(() =>
      fireEvent(screen.getByText('Alps to Sicily'), 'refresh'),
    );
    expect(screen.getByText('Southbound')).toBeOnTheScreen();
  });
});

describe('the Following tab', () => {
  test('asks for a link while empty', async () => {
    await openApp((await createJournal()).owner);
    await openRoute('Tabs', { screen: 'Following' });
    await pressButton('Open a trip link');
    expect(getRouteName()).toBe('LinkEntry');
  });

  test('marks a trip as ended once its link is revoked', async () => {
    const { owner, tripId, addFollower } = await createJournal();
    await openApp(await addFollower());
    await openRoute('Tabs', { screen: 'Following' });
    await runAndSettle(() =>
      revokeShareLink(owner.client.getTripAccess(tripId).api, tripId),
    );
    expect(screen.getByText('Ended')).toBeOnTheScreen();
  });
});
