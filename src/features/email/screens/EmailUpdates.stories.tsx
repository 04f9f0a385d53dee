import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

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

type Story = StoryObj<typeof EmailUpdatesView>;

const pendingState = {
  status: 'pending',
  email: 'mia@example.org',
  wasResent: false,
} as const;

export const Off: Story = {};
export const Busy: Story = { args: { isBusy: true } };
export const Pending: Story = { args: { state: pendingState } };
export const RateLimited: Story = {
  args: { state: pendingState, error: new ApiError('rate_limited') },
};
export const Confirmed: Story = {
  args: { state: { status: 'confirmed', email: 'mia@example.org' } },
};
export const Loading: Story = { args: { state: { status: 'loading' } } };
export const Offline: Story = {
  args: { state: { status: 'error', error: new ApiError('network') } },
};
export const LoadFailed: Story = {
  args: { state: { status: 'error', error: new ApiError('server_error') } },
};
export const LongContent: Story = {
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
