import { act, fireEvent, screen } from '@testing-library/react-native';

import { createStepSeries } from '../../../../dev/fixtures';
import {
  createJournal,
  openApp,
  setUpJournalTests,
} from '../../../../dev/testing/journalScenario';
import { openRoute } from '../../../../dev/testing/navigation';
import {
  runAndSettle,
  swipePager,
} from '../../../../dev/testing/screenActions';

setUpJournalTests();

/** Holds about ten steps around the selected one. */
const VIEWPORT = {
  bounds: { south: 21, west: -99.6, north: 23, east: -99 },
  zoom: 9,
};
const SELECTED_STEP_ID = 'step-10';

/** A text-only trip, written straight into the server's tables. */
async function createLongJournal(stepCount) {
  const journal = await createJournal();
  const { server, tripId } = journal;
  const trip = server.database.trips.get(tripId);
  for (const { position, ...step } of createStepSeries(stepCount)) {
    trip.revision += 1;
    server.database.steps.set(step.id, {
      ...step,
      ...position,
      tripId,
      authorId: trip.ownerId,
      revision: trip.revision,
    });
  }
  await journal.owner.client.trips.refreshTrip(tripId);
  await openApp(journal.owner);
  return journal;
}

/** Every render creates elements, so their number measures what `action` re-renders. */
async function countRenderedElements(action) {
  const jsxRuntime = require('react/jsx-runtime');
  const spies = [jest.spyOn(jsxRuntime, 'jsx'), jest.spyOn(jsxRuntime, 'jsxs')];
  await action();
  const elementCount = spies[0].mock.calls.length + spies[1].mock.calls.length;
  spies.forEach(spy => spy.mockRestore());
  const viewCount = screen.UNSAFE_root.findAll(
    node => typeof node.type === 'string',
  ).length;
  screen.unmount();
  return { elementCount, viewCount };
}

async function openTrip(tripId, stepId) {
  await openRoute('Trip', { tripId, stepId });
  await runAndSettle(() =>
    fireEvent(screen.getByTestId('route-map'), 'viewportChange', VIEWPORT),
  );
}

async function measureCardSwipe(stepCount) {
  const { tripId } = await createLongJournal(stepCount);
  await openTrip(tripId, SELECTED_STEP_ID);
  return countRenderedElements(() => swipePager('step-pager', -400));
}

function createStorySwipeMeasurement(pagerTestId) {
  return async stepCount => {
    const { tripId } = await createLongJournal(stepCount);
    await openTrip(tripId, SELECTED_STEP_ID);
    await openRoute('Story', { tripId, stepId: SELECTED_STEP_ID });
    return countRenderedElements(() => swipePager(pagerTestId, -600));
  };
}

async function measureUploadProgress(stepCount) {
  const { owner, tripId, addStep } = await createLongJournal(stepCount);
  const uploadRange = jest
    .spyOn(owner.services.fileTransfer, 'uploadRange')
    .mockReturnValue(new Promise(() => {}));
  const stepId = await act(() => addStep(4, { mediaKinds: ['photo'] }));
  await openTrip(tripId, stepId);
  const [{ onProgress }] = uploadRange.mock.lastCall;
  return countRenderedElements(() => runAndSettle(() => onProgress(50)));
}

test.each([
  ['swiping a card', measureCardSwipe],
  [
    'swiping to the next story page',
    createStorySwipeMeasurement('media-pager-2026-06-04'),
  ],
  ['swiping to the next day', createStorySwipeMeasurement('day-pager')],
  ['an upload progress event', measureUploadProgress],
])(
  '%s renders and mounts no more at 3,000 steps than at 30',
  async (_name, measureWork) => {
    const shortTrip = await measureWork(30);
    const longTrip = await measureWork(3000);
    expect(shortTrip.elementCount).toBeGreaterThan(0);
    expect(longTrip.elementCount).toBeLessThanOrEqual(shortTrip.elementCount);
    expect(longTrip.viewCount).toBeLessThanOrEqual(shortTrip.viewCount);
  },
);
