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
  typeText,
} from '../../../../dev/testing/screenActions';

setUpJournalTests();

let journal;

beforeEach(async () => {
  journal = await createJournal();
  await openApp(journal.owner);
});

async function pickDate(label, date) {
  await pressButton(label);
  await runAndSettle(() =>
    fireEvent(screen.getByTestId('date-picker'), 'confirm', date),
  );
}

function getServerTrip(tripId = journal.tripId) {
  return journal.server.database.trips.get(tripId);
}

describe('a new trip', () => {
  beforeEach(() => pressButton('New trip'));

  test('is saved with its trimmed title and dates, and opens', async () => {
    await typeText('Title', '  京都 🍁, 1/2 ');
    await pickDate('Start date', new Date(2026, 10, 2, 23, 30));
    await pickDate('End date', new Date(2026, 10, 2, 0, 10));
    await pressButton('Create trip');
    const { name, params } = getCurrentRoute();
    expect(name).toBe('Trip');
    expect(getServerTrip(params.tripId)).toMatchObject({
      title: '京都 🍁, 1/2',
      description: null,
      startDate: '2026-11-02',
      endDate: '2026-11-02',
    });
  });

  test.each([
    ['blank', '   ', 'Give your trip a title.'],
    ['too long', '🍁'.repeat(81), 'Use at most 80 characters.'],
  ])(
    'is refused with a %s title, which is kept',
    async (_name, title, message) => {
      await typeText('Title', title);
      await pressButton('Create trip');
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(screen.getByLabelText('Title')).toHaveDisplayValue(title, {
        normalizer: text => text,
      });
    },
  );

  test('stays in the form when the phone cannot store it', async () => {
    await typeText('Title', 'Kyoto');
    jest
      .spyOn(journal.owner.services.storage, 'setItem')
      .mockRejectedValue(new Error('ENOSPC'));
    await pressButton('Create trip');
    expect(screen.getByText(/Could not save on this phone/)).toBeOnTheScreen();
    expect(getRouteName()).toBe('TripEditor');
  });
});

describe('an existing trip', () => {
  beforeEach(() => openRoute('TripEditor', { tripId: journal.tripId }));

  test('shows its new title in the list after saving', async () => {
    await typeText('Title', 'Southbound');
    await pressButton('Save');
    expect(screen.getByText('Southbound')).toBeOnTheScreen();
  });

  test('cannot start after its end', async () => {
    await pickDate('Start date', new Date(2026, 6, 1));
    await pressButton('Save');
    expect(
      screen.getByText('The trip can’t end before it starts.'),
    ).toBeOnTheScreen();
  });

  test('can lose its end date', async () => {
    await pressButton('Clear End date');
    await pressButton('Save');
    expect(getServerTrip().endDate).toBeNull();
  });

  test.each([
    ['Keep editing', 'TripEditor'],
    ['Discard', 'Trips'],
  ])(
    'asks before leaving a change; "%s" shows %s',
    async (answer, expectedRoute) => {
      await typeText('Title', 'Southbound');
      await pressButton('Back');
      await pressButton(answer);
      expect(getRouteName()).toBe(expectedRoute);
    },
  );

  test.each([
    ['Delete', true],
    ['Cancel', false],
  ])(
    'asks before deleting; "%s" deletes: %s',
    async (answer, expectedIsDeleted) => {
      await pressButton('Delete trip');
      await pressButton(answer);
      expect(getServerTrip().isDeleted).toBe(expectedIsDeleted);
    },
  );
});
