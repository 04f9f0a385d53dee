import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { createTripFixture, LONGEST_TEXT } from '../../../../dev/fixtures';
import { ShareView } from './ShareScreen.view';

export default {
  title: 'Sharing/Share',
  component: ShareView,
  args: {
    trip: createTripFixture({ coverMediaId: 'media-1-0' }),
    url: 'https://trips.example.org/t/7fK2mQx9LbT4wZp8RcV1ns',
    followerCount: 14,
    problem: null,
    canManage: true,
    isBusy: false,
    onCopy() {},
    onSend() {},
    onOpenFollowers() {},
    onRevoke() {},
    onCreateLink() {},
    onRetry() {},
    onBack() {},
  },
} satisfies Meta<typeof ShareView>;

type Story = StoryObj<typeof ShareView>;

export const Owner: Story = {};
export const Coauthor: Story = { args: { canManage: false } };
export const Revoking: Story = { args: { isBusy: true } };
export const Revoked: Story = { args: { url: null } };
export const RevokedForCoauthor: Story = {
  args: { url: null, canManage: false },
};
export const Loading: Story = { args: { url: undefined } };
export const Offline: Story = { args: { url: undefined, problem: 'offline' } };
export const OfflineWithLink: Story = { args: { problem: 'offline' } };
export const Unreachable: Story = {
  args: { url: undefined, problem: 'timeout' },
};
export const TripUnsent: Story = {
  args: { url: undefined, problem: 'trip_unsent' },
};
export const LongTitleWithPrivateAddress: Story = {
  args: {
    trip: createTripFixture({ title: LONGEST_TEXT.tripTitle }),
    url: 'http://192.168.1.20:8000/t/7fK2mQx9LbT4wZp8RcV1ns',
  },
};
