import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { LONGEST_TEXT } from '../../../../dev/fixtures';
import { SAMPLE_TRIP_ENTRIES } from '../../../../dev/testing/journalFixtures';
import { FollowingView } from './FollowingScreen.view';

const meta = {
  title: 'Trips/Following',
  component: FollowingView,
  args: {
    entries: SAMPLE_TRIP_ENTRIES.map((entry, index) => ({
      ...entry,
      viewer: { role: 'follower', id: 'mia' },
      sync: { ...entry.sync, state: 'synced' },
      isEnded: index === 1,
    })),
    today: '2026-06-12',
    notice: null,
    isRefreshing: false,
    onRefresh: () => {},
    onOpen: () => {},
    onOpenOutbox: () => {},
    onOpenLink: () => {},
  },
} satisfies Meta<typeof FollowingView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Empty: Story = { args: { entries: [] } };
export const Offline: Story = {
  args: { notice: { type: 'offline', unsentStepCount: 0 } },
};
export const LongContent: Story = {
  args: {
    entries: meta.args.entries.map(entry => ({
      ...entry,
      trip: { ...entry.trip, title: LONGEST_TEXT.tripTitle, stepCount: 3000 },
    })),
  },
};
