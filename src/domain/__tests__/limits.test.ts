import { countCodePoints } from '../limits';

test('counts an emoji outside the basic plane as one code point', () => {
  expect(countCodePoints('京都🍁')).toBe(3);
});
