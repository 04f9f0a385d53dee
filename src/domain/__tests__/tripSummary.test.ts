import { compareTrips, countTripDays, getTripPhase } from '../tripSummary';

const JUNE_TRIP = { startDate: '2026-06-01', endDate: '2026-06-20' };

test.each([
  ['2026-05-31', 'upcoming'],
  ['2026-06-01', 'running'],
  ['2026-06-20', 'running'],
  ['2026-06-21', 'finished'],
])('on %s a trip from 1 to 20 June is %s', (today, expectedPhase) => {
  expect(getTripPhase(JUNE_TRIP, today)).toBe(expectedPhase);
});

test('a trip without an end date keeps running', () => {
  const trip = { ...JUNE_TRIP, endDate: null };
  expect(getTripPhase(trip, '2027-01-01')).toBe('running');
});

test.each([
  ['2026-05-01', 0],
  ['2026-06-12', 12],
  ['2026-09-01', 20],
])('on %s a trip from 1 to 20 June has lasted %d days', (today, expected) => {
  expect(countTripDays(JUNE_TRIP, today)).toBe(expected);
});

test('a running trip sorts before later and earlier trips', () => {
  const upcoming = { startDate: '2026-09-01', endDate: null };
  const finished = { startDate: '2025-01-01', endDate: '2025-01-09' };
  expect(
    [finished, upcoming, JUNE_TRIP].sort((first, second) =>
      compareTrips(first, second, '2026-06-12'),
    ),
  ).toEqual([JUNE_TRIP, upcoming, finished]);
});
