import { formatByteSize, getErrorMessage } from '..';

describe('getErrorMessage', () => {
  test('translates a known code', () => {
    expect(getErrorMessage('invalid_code')).toBe('Invalid code');
  });

  test.each(['added_in_a_newer_server', 'constructor'])(
    'falls back to the general message for the unknown code %s',
    code => {
      expect(getErrorMessage(code)).toBe('Something went wrong. Try again.');
    },
  );
});

test.each([
  [0, '0 kB'],
  [4_240_000, '4.2 MB'],
  [184_400_000, '184 MB'],
  [1_000_000_000, '1 GB'],
  [2_500_000_000_000, '2.5 TB'],
])('formatByteSize formats %d as %s', (byteSize, expectedText) => {
  expect(formatByteSize(byteSize)).toBe(expectedText);
});
