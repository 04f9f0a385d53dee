import type { Meta } from '@storybook/react-native-web-vite';

import { LONGEST_TEXT } from '../../../../dev/fixtures';
import { ApiError } from '../../../api';
import { EmailUpdatesView } from './EmailUpdatesScreen.view';

export default {
  title: 'Email/Email updates',
  component: EmailUpdatesView,
  args: {
    trip: { title: 'Alps to Sicily' },
    state: { status: 'off' },
    error: null,
    isBusy: false,
    onSubscribe: () => {},
    onUnsubscribe: () => {},
    onRetry: () => {},
    onBack: () => {},
  },
} satisfies Meta<typeof EmailUpdatesView>;

const pendingState = {
  status: 'pending',
  email: 'mia@example.org',
  wasResent: false,
};

export const Off = {};
export const Busy = { args: { isBusy: true } };
export const Pending = { args: { state: pendingState } };
export const RateLimited = {
  args: { state: pendingState, error: new ApiError('rate_limited') },
};
export const Confirmed = {
  args: { state: { status: 'confirmed', email: 'mia@example.org' } },
};
export const Loading = { args: { state: { status: 'loading' } } };
export const Offline = {
  args: { state: { status: 'error', error: new ApiError('network') } },
};
export const LoadFailed = {
  args: { state: { status: 'error', error: new ApiError('server_error') } },
};
export const LongContent = {
  args: {
    trip: {
      title: LONGEST_TEXT.tripTitle,
    },
    state: {
      ...pendingState,
      email: 'maria.magdalena.von.hohenzollern@mail.university.example.org',
    },
  },
};
