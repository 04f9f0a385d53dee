import { isServerOutdated } from '../version';

it.each([
  ['0.9.12', true],
  ['unknown', true],
  ['1.0', false],
  ['1.0.0', false],
  ['1.10.0', false],
  ['2.0.0-beta', false],
])('finds that version %s is outdated: %s', (version, isOutdated) => {
  expect(isServerOutdated(version)).toBe(isOutdated);
});
