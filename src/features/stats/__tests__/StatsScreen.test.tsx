import { render, screen } from '@testing-library/react-native';

import { fetchShareLink } from '../../../../dev/fakes';
import { createStepSeries } from '../../../../dev/fixtures';
import { openRoute } from '../../../../dev/testing/navigation';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  addCoauthor,
  addFollower,
  createOwnerWithTrip,
  postComment,
  postStep,
} from '../../../../dev/testing/scenarios';
import {
  pressButton,
  runAndSettle,
  setUpFakeTimers,
} from '../../../../dev/testing/screenActions';
import { StoryProviders } from '../../../../dev/testing/StoryProviders';
import { StatsView } from '../screens/StatsScreen.view';

setUpFakeTimers();

describe('with a follower', () => {
  let owner;
  let follower;

  beforeEach(async () => {
    owner = await createOwnerWithTrip();
    follower = await addFollower(owner);
  });

  async function openStats(services = owner.services) {
    await renderApp(services);
    await openRoute('Stats', { tripId: owner.tripId });
  }

  async function isLinkUnchanged() {
    const { shareToken } = await fetchShareLink(owner.client, owner.tripId);
    return owner.shareUrl.endsWith(shareToken);
  }

  test('totals the followers, views and comments', async () => {
    const { tripId } = owner;
    const stepId = await postStep(owner);
    await follower.client.steps.recordView(tripId, stepId);
    await postComment(follower.client, { tripId, stepId }, 'Lovely');
    await postComment(owner.client, { tripId, stepId }, 'Thanks');

    await openStats();

    expect(screen.getByLabelText('1 follower')).toBeOnTheScreen();
    expect(screen.getByLabelText('Florence, 1 view')).toBeOnTheScreen();
    expect(screen.getByLabelText('2 comments')).toBeOnTheScreen();
  });

  test('says that a removed follower still holds the link', async () => {
    await openStats();

    await pressButton('More for Mia');

    expect(screen.getByText(/still holds the link/)).toBeOnTheScreen();
  });

  test('removes a follower and keeps the link', async () => {
    await openStats();
    await pressButton('More for Mia');

    await pressButton('Remove');

    expect(screen.getByText('Nobody follows yet')).toBeOnTheScreen();
    expect(await isLinkUnchanged()).toBe(true);
  });

  test('removes a follower and opens the new link', async () => {
    await openStats();
    await pressButton('More for Mia');

    await pressButton('Remove and create a new link');

    expect(screen.getByLabelText('Copy link')).toBeOnTheScreen();
    expect(await isLinkUnchanged()).toBe(false);
  });

  test('keeps the follower and says why when the removal fails', async () => {
    await openStats();
    await pressButton('More for Mia');
    owner.server.setFault(({ method }) =>
      method === 'DELETE' ? 'drop' : null,
    );

    await pressButton('Remove');

    expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByText('Remove Mia?')).toBeOnTheScreen();
  });

  test('a co-author sees followers but cannot remove them', async () => {
    const coauthor = await addCoauthor(owner);

    await openStats(coauthor.services);

    expect(screen.getByText('Mia')).toBeOnTheScreen();
    expect(screen.queryByLabelText('More for Mia')).toBeNull();
  });

  test('loads on "Retry" after a failed request', async () => {
    owner.server.setFault(({ path }) =>
      path.endsWith('/stats') ? 'drop' : null,
    );
    await openStats();
    owner.server.setFault(null);

    await pressButton('Retry');

    expect(screen.getByText('Mia')).toBeOnTheScreen();
  });
});

test('mounts only a window of the rows of 3,000 steps', async () => {
  const steps = createStepSeries(3000).map(step => ({ step, viewCount: 1 }));
  const summary = {
    steps,
    startDate: '2026-06-01',
    followers: [],
    commentCount: 0,
  };
  render(<StatsView summary={summary} problem={null} nowMs={0} />, {
    wrapper: StoryProviders,
  });
  await runAndSettle();
  expect(screen.getAllByText(/^Place /)).toHaveLength(4);

  await pressButton('Show all 3,000');

  const rowCount = screen.getAllByText(/^Place /).length;
  expect(rowCount).toBeGreaterThan(4);
  expect(rowCount).toBeLessThan(50);
});
