import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';

import { StoryProviders } from '../../../../dev/testing/StoryProviders';
import { ApiError } from '../../../api';
import { EmailUpdatesView } from '../screens/EmailUpdatesScreen.view';

function renderView(overrides = {}) {
  const props = {
    trip: { title: 'Alps to Sicily' },
    state: { status: 'off' },
    error: null,
    isBusy: false,
    onSubscribe: jest.fn(),
    onUnsubscribe: jest.fn(),
    onRetry: jest.fn(),
    onBack: jest.fn(),
    ...overrides,
  };
  render(<EmailUpdatesView {...props} />, { wrapper: StoryProviders });
  return props;
}

function submitAddress(text) {
  fireEvent.changeText(screen.getByLabelText('Email address'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Email me updates' }));
}

test('subscribes the typed address without its spaces', async () => {
  const { onSubscribe } = renderView();

  submitAddress(' mia@example.org ');

  await waitFor(() =>
    expect(onSubscribe).toHaveBeenCalledWith('mia@example.org'),
  );
});

test('explains an incomplete address and sends nothing', async () => {
  const { onSubscribe } = renderView();

  submitAddress('mia@');

  await screen.findByText('Enter an address such as name@example.com.');
  expect(onSubscribe).not.toHaveBeenCalled();
});

test('sends the confirmation to the same address again', () => {
  const { onSubscribe } = renderView({
    state: { status: 'pending', email: 'mia@example.org', wasResent: false },
  });

  fireEvent.press(screen.getByRole('button', { name: 'Send it again' }));

  expect(onSubscribe).toHaveBeenCalledWith('mia@example.org');
});

test('names the cause when the server refuses more mail', () => {
  renderView({ error: new ApiError('rate_limited') });

  expect(screen.getByText(/too many of these emails/)).toBeOnTheScreen();
});
