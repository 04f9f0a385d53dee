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
  swipePager,
} from '../../../../dev/testing/screenActions';
import { revokeShareLink } from '../../../api';

setUpJournalTests();

const FIRST_DAY_PAGER = 'media-pager-2026-06-01';

let journal;
let stepIds;

beforeEach(async () => {
  journal = await createJournal();
  stepIds = {
    brienz: await journal.addStep(1, {
      placeName: 'Brienz',
      mediaKinds: ['photo', 'photo'],
    }),
    zermatt: await journal.addStep(1, {
      placeName: 'Zermatt',
      takenAt: '2026-06-01T16:00:00Z',
      mediaKinds: ['video'],
    }),
    venice: await journal.addStep(3, {
      placeName: 'Venice',
      text: 'We got properly lost.',
    }),
  };
});

async function openStory(device, stepId) {
  await openApp(device);
  await openRoute('Trip', { tripId: journal.tripId });
  await openRoute('Story', { tripId: journal.tripId, stepId });
}

describe('navigation', () => {
  beforeEach(() => openStory(journal.owner, stepIds.brienz));

  test('horizontal swipes run through the media of the day, step after step', async () => {
    await swipePager(FIRST_DAY_PAGER, -400);
    expect(screen.getByText('Brienz')).toBeOnTheScreen();
    await swipePager(FIRST_DAY_PAGER, -400);
    expect(screen.getByText('Zermatt')).toBeOnTheScreen();
    expect(screen.getByLabelText('3 of 3')).toBeOnTheScreen();
  });

  test('a swipe before the first medium stays on it', async () => {
    await swipePager(FIRST_DAY_PAGER, 400);
    expect(screen.getByLabelText('1 of 3')).toBeOnTheScreen();
  });

  test('a vertical swipe moves to the next day', async () => {
    await swipePager('day-pager', -600);
    expect(screen.getByText('We got properly lost.')).toBeOnTheScreen();
  });

  test('a button moves to the next day without a swipe', async () => {
    await pressButton('Next day: Day 3');
    expect(screen.getByRole('header', { name: 'Day 3' })).toBeOnTheScreen();
  });

  test('a tap on the left edge crosses to the last medium of the day before', async () => {
    await pressButton('Next day: Day 3');
    await pressButton('Previous');
    expect(screen.getByLabelText('3 of 3')).toBeOnTheScreen();
  });

  test('closing returns to the card of the step on screen', async () => {
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Close');
    expect(screen.getByRole('button', { name: /^Zermatt/ })).toBeOnTheScreen();
  });

  test('a step that arrives earlier in the day leaves the page on screen', async () => {
    await runAndSettle(() =>
      journal.addStep(1, { takenAt: '2026-06-01T05:00:00Z' }),
    );
    expect(screen.getByText('Brienz')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 of 4')).toBeOnTheScreen();
  });
});

describe('a video', () => {
  const getPlayerProps = () =>
    screen.getByTestId('video', { includeHiddenElements: true }).props;

  beforeEach(() => openStory(journal.owner, stepIds.zermatt));

  test('starts muted', () => {
    expect(getPlayerProps()).toMatchObject({ isPaused: false, isMuted: true });
  });

  test('gets its sound from a tap', async () => {
    await runAndSettle(() =>
      fireEvent.press(screen.getByTestId('story-center')),
    );
    expect(getPlayerProps().isMuted).toBe(false);
  });

  test('pauses in the background', async () => {
    await runAndSettle(() =>
      journal.owner.services.lifecycle.setForeground(false),
    );
    expect(getPlayerProps().isPaused).toBe(true);
  });

  test('pauses under another screen', async () => {
    await openRoute('Outbox');
    expect(getPlayerProps().isPaused).toBe(true);
  });

  test('is unmounted on a neighbouring page', async () => {
    await pressButton('Previous');
    expect(
      screen.queryByTestId('video', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('that fails plays again on retry', async () => {
    await runAndSettle(() => fireEvent(screen.getByTestId('video'), 'error'));
    expect(
      screen.getByText('This video could not be played.'),
    ).toBeOnTheScreen();
    await pressButton('Retry');
    expect(screen.getByTestId('video')).toBeOnTheScreen();
  });
});

test('long text opens in a sheet', async () => {
  const text = 'Lemon granita and a thousand stairs. '.repeat(100).trim();
  await openStory(
    journal.owner,
    await journal.addStep(4, { text, mediaKinds: ['photo'] }),
  );
  expect(screen.queryByText(text)).toBeNull();
  await pressButton(/… more$/);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a view is recorded for each step on screen, not for its neighbours', async () => {
  await openStory(await journal.addFollower(), stepIds.brienz);
  await pressButton('Next day: Day 3');
  expect([...journal.server.database.views.keys()]).toEqual([
    stepIds.brienz,
    stepIds.venice,
  ]);
});

test('a photo that was never downloaded shows a placeholder offline', async () => {
  const stepId = await journal.addStep(8, { mediaKinds: ['photo', 'photo'] });
  const follower = await journal.addFollower();
  await follower.client.trips.refreshTrip(journal.tripId);
  follower.services.network.setState({ isConnected: false });
  await openStory(follower, stepId);
  expect(screen.getByText('Not saved on this phone yet')).toBeOnTheScreen();
});

describe('the step menu', () => {
  test.each(['addCoauthor', 'addFollower'])(
    "is not offered on the owner's step after %s",
    async addDevice => {
      await openStory(await journal[addDevice](), stepIds.brienz);
      expect(screen.getByText('Brienz')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Step menu' })).toBeNull();
    },
  );

  test('lets a co-author edit their own step', async () => {
    const coauthor = await journal.addCoauthor();
    const stepId = await journal.addStep(5, {}, coauthor);
    await openStory(coauthor, stepId);
    await pressButton('Step menu');
    await pressButton('Edit step');
    expect(getCurrentRoute()).toMatchObject({
      name: 'StepEditor',
      params: { stepId },
    });
  });

  test('deletes the step after asking, and returns to the trip', async () => {
    await openStory(journal.owner, stepIds.venice);
    await pressButton('Step menu');
    await pressButton('Delete step');
    await pressButton('Delete');
    expect(journal.server.database.steps.get(stepIds.venice).isDeleted).toBe(
      true,
    );
    expect(getRouteName()).toBe('Trip');
  });
});

describe('a step that is not cached', () => {
  test('is reported as deleted when it disappears while open', async () => {
    await openStory(await journal.addFollower(), stepIds.venice);
    await runAndSettle(() =>
      journal.owner.client.steps.deleteStep(journal.tripId, stepIds.venice),
    );
    expect(screen.getByText('This step was deleted')).toBeOnTheScreen();
  });

  test('is not reported as deleted after the link was revoked', async () => {
    const { owner, tripId, addFollower, addStep } = journal;
    const follower = await addFollower();
    await revokeShareLink(owner.client.getTripAccess(tripId).api, tripId);
    await openStory(follower, await addStep(6, {}));
    expect(
      screen.getByRole('header', { name: 'Link no longer valid' }),
    ).toBeOnTheScreen();
  });

  test('is not reported as deleted offline, and opens on reconnect', async () => {
    const follower = await journal.addFollower();
    follower.services.network.setState({ isConnected: false });
    await openStory(follower, await journal.addStep(6, { placeName: 'Rome' }));
    expect(screen.getByText('Not on this phone yet')).toBeOnTheScreen();
    await runAndSettle(() =>
      follower.services.network.setState({ isConnected: true }),
    );
    expect(screen.getByRole('header', { name: 'Day 6' })).toBeOnTheScreen();
  });
});
