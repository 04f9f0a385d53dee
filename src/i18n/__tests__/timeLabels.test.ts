import { formatTimeAgo } from '../timeLabels';

const NOW_MS = new Date(2026, 5, 12, 1, 0).getTime();

function formatHoursAgo(hourCount) {
  return formatTimeAgo(
    new Date(NOW_MS - hourCount * 3_600_000).toISOString(),
    NOW_MS,
  );
}

test.each([
  [-1, 'just now'],
  [0.2, '12 min ago'],
  [23, '23 h ago'],
  [24, 'yesterday'],
  [30, '2 days ago'],
])('%d hours before 01:00 reads "%s"', (hourCount, expectedLabel) => {
  expect(formatHoursAgo(hourCount)).toBe(expectedLabel);
});

test('gives the date after six days', () => {
  expect(formatHoursAgo(7 * 24)).toMatch(/^(5 June|June 5)$/);
});

test('adds the year to a date of another year', () => {
  expect(formatHoursAgo(365 * 24)).toContain('2025');
});
