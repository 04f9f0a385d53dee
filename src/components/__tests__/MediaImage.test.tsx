import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { MediaImage, MediaUriContext } from '..';

const PLACEHOLDER_TEXT = 'Not saved on this phone yet';

function renderImage(uriState) {
  render(
    <MediaUriContext value={() => uriState}>
      <MediaImage
        tripId="trip"
        mediaId="media"
        variant="preview"
        dominantColor="#336699"
        accessibilityLabel="Florence"
        hasPlaceholderLabel
      />
    </MediaUriContext>,
  );
}

test('shows the dominant colour while loading', () => {
  renderImage({ status: 'loading' });

  expect(screen.getByRole('image')).toHaveStyle({ backgroundColor: '#336699' });
});

test('shows a placeholder for a medium that is not cached', () => {
  renderImage({ status: 'unavailable' });

  expect(screen.getByText(PLACEHOLDER_TEXT)).toBeOnTheScreen();
});

test('shows a placeholder for a file that cannot be decoded', () => {
  renderImage({ status: 'ready', uri: 'file:///damaged.jpg' });

  fireEvent(screen.UNSAFE_getByType(Image), 'error');

  expect(screen.getByText(PLACEHOLDER_TEXT)).toBeOnTheScreen();
});
