import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { showErrorToast, showToast } from '..';
import {
  runAndSettle,
  setUpFakeTimers,
} from '../../../dev/testing/screenActions';
import { StoryProviders } from '../../../dev/testing/StoryProviders';
import { ApiError } from '../../api';

setUpFakeTimers();

beforeEach(() => {
  render(<StoryProviders />);
});

function ignoresTouches(element) {
  return (
    element !== null &&
    (StyleSheet.flatten(element.props.style)?.pointerEvents === 'none' ||
      ignoresTouches(element.parent))
  );
}

test('a toast passes touches to the buttons under it', async () => {
  await runAndSettle(() => showToast('Copied'));

  expect(ignoresTouches(screen.getByText('Copied'))).toBe(true);
});

test.each([
  [new ApiError('invalid_code'), /Invalid code/],
  [new Error('ENOSPC'), /Could not save on this phone/],
])('%s is shown as %s', async (error, expectedMessage) => {
  await runAndSettle(() => showErrorToast(error));

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
