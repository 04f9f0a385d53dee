import fc from 'fast-check';

import { createStepFixture } from '../../../dev/fixtures';
import { getDeviceDate, getLocalDate, parseDeviceDate } from '../days';
import { buildTimeline, findStopIndex } from '../timeline';

function createStep(id, takenAt, utcOffsetMinutes) {
  return createStepFixture({ id, takenAt, utcOffsetMinutes });
}

function listStepIds(timeline) {
  return timeline.entries.map(entry => entry.step.id);
}

test('steps on two UTC dates share their local date', () => {
  const { days } = buildTimeline(
    [
      createStep('photo', '2025-11-23T16:09:00-08:00', -480),
      createStep('video', '2025-11-24T04:47:00Z', -480),
    ],
    '2025-11-20',
  );
  expect(days).toMatchObject([{ date: '2025-11-23', dayNumber: 4 }]);
});

test('steps of one day are ordered by instant, not by clock time', () => {
  const timeline = buildTimeline(
    [
      createStep('01:30', '2025-05-02T01:30:00+03:00', 180),
      createStep('01:31', '2025-05-02T01:31:00+03:00', 180),
      createStep('01:34', '2025-05-02T01:34:00-05:00', -300),
      createStep('01:38', '2025-05-02T01:38:00+03:00', 180),
    ],
    '2025-05-01',
  );
  expect(listStepIds(timeline)).toEqual(['01:30', '01:31', '01:38', '01:34']);
});

test('a step at 23:30 on the start date is on day 1', () => {
  const step = createStep('late', '2025-12-25T23:30:00-05:00', -300);
  expect(buildTimeline([step], '2025-12-25').days[0].dayNumber).toBe(1);
});

test('a step before the start date has no day number', () => {
  const step = createStep('packing', '2025-12-24T12:00:00Z', 0);
  expect(buildTimeline([step], '2025-12-25').days[0].dayNumber).toBeNull();
});

test('days run by local date after a flight back over the date line', () => {
  const timeline = buildTimeline(
    [
      createStep('auckland', '2025-03-02T01:00:00+13:00', 780),
      createStep('honolulu', '2025-03-01T11:00:00-10:00', -600),
    ],
    '2025-03-01',
  );
  expect(listStepIds(timeline)).toEqual(['honolulu', 'auckland']);
});

test('a step without a position is listed but has no stop', () => {
  const step = createStepFixture({ position: null });
  const timeline = buildTimeline([step], '2026-06-01');
  expect(listStepIds(timeline)).toEqual([step.id]);
  expect(findStopIndex(timeline, step.id)).toBe(-1);
});

test('every step is listed once, under its local date', () => {
  const timeArbitrary = fc.record({
    takenAt: fc
      .integer({ min: -1e9, max: 1e9 })
      .map(epochMs => new Date(epochMs).toISOString()),
    utcOffsetMinutes: fc.integer({ min: -720, max: 840 }),
  });
  fc.assert(
    fc.property(fc.array(timeArbitrary), times => {
      const steps = times.map((time, index) =>
        createStepFixture({ ...time, id: `step-${index}` }),
      );
      const { entries } = buildTimeline(steps, '1970-01-01');
      expect(
        entries.map(({ step, day }) => [step.id, day.date]).sort(),
      ).toEqual(steps.map(step => [step.id, getLocalDate(step)]).sort());
    }),
    { seed: 1 },
  );
});

test('a date survives the round trip through the device time zone', () => {
  expect(getDeviceDate(parseDeviceDate('2026-03-29'))).toBe('2026-03-29');
});
