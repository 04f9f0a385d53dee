import { render, screen } from '@testing-library/react-native';

import {
  pressButton,
  setUpFakeTimers,
  typeText,
} from '../../../../dev/testing/screenActions';
import { StoryProviders } from '../../../../dev/testing/StoryProviders';
import { ApiError } from '../../../api';
import { EmailUpdatesView } from '../screens/EmailUpdatesScreen.view';

setUpFakeTimers();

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

async function submitAddress(text) {
  await typeText('Email address', text);
  await pressButton('Email me updates');
}

test('subscribes the typed address without its spaces', async () => {
  const { onSubscribe } = renderView();

  await submitAddress(' mia@example.org ');

  expect(onSubscribe).toHaveBeenCalledWith('mia@example.org');
});

test('explains an incomplete address and sends nothing', async () => {
  const { onSubscribe } = renderView();

  await submitAddress('mia@');

  expect(
    screen.getByText('Enter an address such as name@example.com.'),
  ).toBeOnTheScreen();
  expect(onSubscribe).not.toHaveBeenCalled();
});

test('sends the confirmation to the same address again', async () => {
  const { onSubscribe } = renderView({
    state: { status: 'pending', email: 'mia@example.org', wasResent: false },
  });

  await pressButton('Send it again');

  expect(onSubscribe).toHaveBeenCalledWith('mia@example.org');
});

test('names the cause when the server refuses more mail', () => {
  renderView({ error: new ApiError('rate_limited') });

  expect(screen.getByText(/too many of these emails/)).toBeOnTheScreen();
});
