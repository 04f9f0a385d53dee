import {
  computeElapsedTime,
  formatClockTime,
  formatDateRange,
  formatDistance,
  formatDuration,
  formatStepDate,
} from '../formats';

test.each([
  ['2025-05-01T22:30:00Z', 180, '1:30'],
  ['2025-05-02T06:34:00Z', -300, '1:34'],
  ['2025-05-02T06:00:00Z', 345, '11:45'],
])('%s at offset %d shows the clock time %s', (takenAt, offset, expected) => {
  const time = { takenAt, utcOffsetMinutes: offset };
  expect(formatClockTime(time, 'en-GB')).toBe(expected);
});

test('a step shows the date at its own offset', () => {
  const time = { takenAt: '2025-11-24T04:47:00Z', utcOffsetMinutes: -480 };
  expect(formatStepDate(time, 'en-US')).toBe('Sun, November 23');
});

test.each([
  ['2026-06-01', '2026-06-20', 'en-GB', '1 – 20 June'],
  ['2026-06-01', '2026-06-20', 'en-US', 'June 1 – June 20'],
  ['2026-06-01', '2026-06-20', 'de-DE', '1 – 20. Juni'],
  ['2026-05-28', '2026-06-20', 'en-GB', '28 May – 20 June'],
  ['2025-11-02', '2025-11-24', 'en-GB', '2 – 24 Nov 2025'],
  ['2025-11-02', '2025-11-24', 'en-US', 'Nov 2 – Nov 24, 2025'],
  ['2025-11-02', '2025-11-24', 'ja-JP', '2025年11月2日 – 2025年11月24日'],
  ['2025-12-28', '2026-01-03', 'en-GB', '28 Dec 2025 – 3 Jan 2026'],
  ['2025-12-25', '2025-12-25', 'en-GB', '25 Dec 2025'],
])('%s to %s in %s is "%s"', (startDate, endDate, locale, expected) => {
  expect(formatDateRange(startDate, endDate, '2026-06-12', locale)).toBe(
    expected,
  );
});

test.each([
  [1140.4, 'en-GB', '1,140'],
  [4.96, 'en-GB', '5'],
  [4.32, 'de-DE', '4,3'],
])('%d km in %s is "%s"', (distanceKm, locale, expected) => {
  expect(formatDistance(distanceKm, locale)).toBe(expected);
});

test.each([
  [4, '0:04'],
  [59.6, '1:00'],
  [180, '3:00'],
])('%d s is "%s"', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  ['2026-06-12T12:05:00Z', 'now', 0],
  ['2026-06-12T11:59:01Z', 'now', 0],
  ['2026-06-12T11:48:00Z', 'minutes', 12],
  ['2026-06-12T11:00:00Z', 'hours', 1],
  ['2026-06-10T11:00:00Z', 'days', 2],
])('the time since %s is in %s', (instant, unit, count) => {
  const nowMs = Date.parse('2026-06-12T12:00:00Z');
  expect(computeElapsedTime(instant, nowMs)).toEqual({ unit, count });
});
