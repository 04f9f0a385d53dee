import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryServer } from '../../../../dev/in-memory-server';
import {
  createJournal,
  openApp,
  setUpJournalTests,
} from '../../../../dev/testing/journalScenario';
import { getCurrentRoute, openRoute } from '../../../../dev/testing/navigation';
import {
  pressButton,
  runAndSettle,
  swipePager,
} from '../../../../dev/testing/screenActions';
import { revokeShareLink } from '../../../api';

setUpJournalTests();

const ITALY = { south: 35, west: 5, north: 48, east: 19 };
const MENU_LABELS =
  /^(Suggestions|Stats|Co-authors|Export|Edit trip|Email updates|Refresh|Forget this trip)$/;

async function createItalyJournal(tripFields?, server?) {
  const journal = await createJournal(tripFields, server);
  const stepIds = [
    await journal.addStep(1, { placeName: 'Zermatt' }),
    await journal.addStep(3, { placeName: 'Venice' }),
    await journal.addStep(5, { placeName: 'Florence' }),
  ];
  return { ...journal, stepIds };
}

async function openTrip(device, tripId) {
  await openApp(device);
  await openRoute('Trip', { tripId });
}

function showViewport(zoom) {
  return runAndSettle(() =>
    fireEvent(screen.getByTestId('route-map'), 'viewportChange', {
      bounds: ITALY,
      zoom,
    }),
  );
}

function getCamera() {
  return screen.getByTestId('route-map').props.camera;
}

async function listMenuLabels() {
  await pressButton('Trip menu');
  return screen.getAllByText(MENU_LABELS).map(label => label.props.children);
}

describe('opening a trip', () => {
  test('shows its days, steps and distance', async () => {
    const { owner, tripId } = await createItalyJournal();
    await openTrip(owner, tripId);
    expect(screen.getByText(/3 steps · 445 km$/)).toBeOnTheScreen();
  });

  test('selects the newest step of a running trip', async () => {
    const { owner, tripId } = await createItalyJournal();
    await openTrip(owner, tripId);
    expect(screen.getByText('Florence')).toBeOnTheScreen();
  });

  test('selects the first step of a finished trip', async () => {
    const { owner, tripId } = await createItalyJournal({
      endDate: '2026-06-05',
    });
    await openTrip(owner, tripId);
    expect(screen.getByText('Zermatt')).toBeOnTheScreen();
  });

  test('frames the whole route', async () => {
    const { owner, tripId } = await createItalyJournal();
    await openTrip(owner, tripId);
    expect(getCamera().bounds).toEqual({
      south: 42,
      north: 46,
      west: 11,
      east: 11,
    });
  });

  test('without steps offers the library picker', async () => {
    const { owner, tripId } = await createJournal();
    await openTrip(owner, tripId);
    await pressButton('Add step');
    expect(getCurrentRoute()).toMatchObject({
      name: 'LibraryPicker',
      params: { tripId },
    });
  });
});

describe('moving through the steps', () => {
  let journal;

  beforeEach(async () => {
    journal = await createItalyJournal();
    await openTrip(journal.owner, journal.tripId);
  });

  test('a swipe centres the map on the neighbouring step', async () => {
    await swipePager('step-pager', 400);
    expect(screen.getByText('Venice')).toBeOnTheScreen();
    expect(getCamera().center).toEqual({ lat: 44, lon: 11 });
  });

  test('a short drag stays on the step', async () => {
    await swipePager('step-pager', 20);
    expect(screen.getByText('Florence')).toBeOnTheScreen();
  });

  test('a screen reader adjusts the selection without a swipe', async () => {
    await runAndSettle(() =>
      fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
        nativeEvent: { actionName: 'decrement' },
      }),
    );
    expect(screen.getByText('Venice')).toBeOnTheScreen();
  });

  test('a chip jumps to its day', async () => {
    await pressButton('Day 1');
    expect(screen.getByText('Zermatt')).toBeOnTheScreen();
  });

  test('the title frames the whole route again', async () => {
    await pressButton('Day 1');
    await pressButton(/Alps to Sicily/);
    expect(getCamera().type).toBe('bounds');
  });

  test('a pin opens its story', async () => {
    await showViewport(7);
    await runAndSettle(() =>
      fireEvent(screen.getByLabelText('Pin: Venice'), 'touchEnd'),
    );
    expect(getCurrentRoute()).toMatchObject({
      name: 'Story',
      params: { stepId: journal.stepIds[1] },
    });
  });

  test('merged pins zoom in instead of opening a story', async () => {
    await runAndSettle(() =>
      journal.addStep(1, { position: { lat: 46.1, lon: 11 } }),
    );
    await showViewport(6);
    await runAndSettle(() =>
      fireEvent(screen.getByLabelText('2 places. Zoom in'), 'touchEnd'),
    );
    expect(getCamera().bounds).toMatchObject({ south: 46, north: 46.1 });
  });

  test('an edit leaves the map where the user moved it', async () => {
    const camera = getCamera();
    const { owner, tripId, stepIds } = journal;
    await runAndSettle(() =>
      owner.client.steps.updateStep(tripId, stepIds[0], { text: 'Snow' }),
    );
    expect(getCamera()).toBe(camera);
  });
});

describe('a step card', () => {
  test('shows an author the view count', async () => {
    const { owner, tripId, stepIds, addFollower } = await createItalyJournal();
    const { client } = await addFollower();
    await runAndSettle(() => client.steps.recordView(tripId, stepIds[2]));
    await openTrip(owner, tripId);
    expect(screen.getByLabelText('1 view')).toBeOnTheScreen();
  });

  test('counts a comment as it arrives', async () => {
    const { owner, tripId, stepIds, addFollower } = await createItalyJournal();
    const { client } = await addFollower();
    await openTrip(owner, tripId);
    await runAndSettle(() =>
      client.comments.addComment(tripId, stepIds[2], 'Wow'),
    );
    expect(screen.getByLabelText('1 comment')).toBeOnTheScreen();
  });

  test('that needs a location leads to the editor', async () => {
    const { owner, tripId, addStep } = await createJournal();
    const stepId = await addStep(2, { position: null });
    await openTrip(owner, tripId);
    await pressButton('Needs location');
    expect(getCurrentRoute()).toMatchObject({
      name: 'StepEditor',
      params: { stepId },
    });
  });
});

describe('the menu', () => {
  test('offers the owner everything', async () => {
    const { owner, tripId } = await createJournal();
    await openTrip(owner, tripId);
    expect(await listMenuLabels()).toEqual([
      'Suggestions',
      'Stats',
      'Co-authors',
      'Export',
      'Edit trip',
      'Refresh',
    ]);
  });

  test('does not offer a co-author to edit the trip', async () => {
    const { tripId, addCoauthor } = await createJournal();
    await openTrip(await addCoauthor(), tripId);
    expect(await listMenuLabels()).not.toContain('Edit trip');
  });

  test.each([
    [true, ['Export', 'Email updates', 'Refresh', 'Forget this trip']],
    [false, ['Export', 'Refresh', 'Forget this trip']],
  ])(
    'of a follower, with email enabled: %s',
    async (emailEnabled, expectedLabels) => {
      const server = new InMemoryServer({ emailEnabled });
      const { tripId, addFollower } = await createJournal({}, server);
      await openTrip(await addFollower(), tripId);
      expect(await listMenuLabels()).toEqual(expectedLabels);
    },
  );

  test('lets a follower forget the trip', async () => {
    const { tripId, addFollower } = await createJournal();
    const follower = await addFollower();
    await openTrip(follower, tripId);
    await pressButton('Trip menu');
    await pressButton('Forget this trip');
    await pressButton('Forget this trip');
    expect(follower.client.trips.getTripState(tripId).status).toBe('missing');
  });
});

describe('the banner', () => {
  test('counts the steps that wait while offline', async () => {
    const { owner, tripId, addStep } = await createJournal();
    owner.services.network.setState({ isConnected: false });
    await addStep(1, {});
    await addStep(2, {});
    await openTrip(owner, tripId);
    expect(
      screen.getByText('2 steps are saved and will upload by themselves.'),
    ).toBeOnTheScreen();
  });

  test('reports a revoked link above the cached steps', async () => {
    const { owner, tripId, addFollower } = await createItalyJournal();
    await openTrip(await addFollower(), tripId);
    await runAndSettle(() =>
      revokeShareLink(owner.client.getTripAccess(tripId).api, tripId),
    );
    expect(screen.getByText('Link no longer valid')).toBeOnTheScreen();
    expect(screen.getByText('Florence')).toBeOnTheScreen();
  });

  test('replaces "Add step" on an outdated server', async () => {
    const { server, owner, tripId } = await createItalyJournal();
    server.options.version = '0.1.0';
    await owner.client.trips.refreshAll();
    await openTrip(owner, tripId);
    expect(screen.getByText('Update your server')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add step' })).toBeNull();
  });

  test('of a failed refresh goes away after a successful retry', async () => {
    const { server, owner, tripId } = await createItalyJournal();
    server.setFault(() => 'timeout');
    await openTrip(owner, tripId);
    expect(screen.getByText('Could not check for news')).toBeOnTheScreen();
    server.setFault(null);
    await pressButton('Retry');
    expect(screen.queryByText('Could not check for news')).toBeNull();
  });
});

test('a trip that is deleted while open says so', async () => {
  const { owner, tripId, addCoauthor } = await createItalyJournal();
  await openTrip(await addCoauthor(), tripId);
  await runAndSettle(() => owner.client.trips.deleteTrip(tripId));
  expect(screen.getByText('This trip is no longer here')).toBeOnTheScreen();
});
