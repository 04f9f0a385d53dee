import { createOffsetReferences, resolveCaptureTime } from '../timeZones';

const ROME = { lat: 41.9, lon: 12.5 };
const KATHMANDU = { lat: 27.7, lon: 85.3 };

const createClock = text => ({
  type: 'clock',
  clockMs: Date.parse(`${text}Z`),
});
const createInstant = text => ({
  type: 'instant',
  instantMs: Date.parse(text),
});

test("the file's offset takes precedence over the time zone", () => {
  const time = {
    type: 'zoned',
    instantMs: Date.parse('2026-06-09T09:20:00Z'),
    utcOffsetMinutes: -300,
  };

  expect(resolveCaptureTime(time, ROME).utcOffsetMinutes).toBe(-300);
});

test.each([
  ['summer', ROME, '2026-06-09T11:20:00', '2026-06-09T09:20:00.000Z', 120],
  ['winter', ROME, '2026-01-09T00:20:00', '2026-01-08T23:20:00.000Z', 60],
  ['clock change', ROME, '2026-03-29T01:30:00', '2026-03-29T00:30:00.000Z', 60],
  ['Nepal', KATHMANDU, '2026-06-09T06:00:00', '2026-06-09T00:15:00.000Z', 345],
])(
  'a wall clock is read in the time zone of its position: %s',
  (_name, position, clock, takenAt, utcOffsetMinutes) => {
    expect(resolveCaptureTime(createClock(clock), position)).toEqual({
      takenAt,
      utcOffsetMinutes,
    });
  },
);

test.each([
  ['2026-05-01T00:00:00Z', -480],
  ['2026-06-05T00:00:00Z', -480],
  ['2026-06-07T00:00:00Z', 540],
  ['2026-07-01T00:00:00Z', 60],
])('without a position, %s takes the nearest offset, %i', (instant, offset) => {
  const references = createOffsetReferences([
    { takenAt: '2026-06-20T00:00:00Z', utcOffsetMinutes: 60 },
    { takenAt: '2026-06-01T00:00:00Z', utcOffsetMinutes: -480 },
    { takenAt: '2026-06-10T00:00:00Z', utcOffsetMinutes: 540 },
  ]);

  const time = resolveCaptureTime(createInstant(instant), null, references);

  expect(time.utcOffsetMinutes).toBe(offset);
});

test("the device's offset is the last resort", () => {
  const spy = jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(-210);

  const time = resolveCaptureTime(createInstant('2026-06-09T09:20:00Z'), null);
  spy.mockRestore();

  expect(time.utcOffsetMinutes).toBe(210);
});
