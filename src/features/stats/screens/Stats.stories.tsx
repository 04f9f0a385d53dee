import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import {
  createStepSeries,
  LONGEST_TEXT,
  SAMPLE_STEPS,
} from '../../../../dev/fixtures';
import { FollowerRemovalSheet } from '../components/FollowerRemovalSheet';
import { StatsView } from './StatsScreen.view';

function createFollower(name: string, lastSeenAt: string) {
  return { id: name, name, joinedAt: '2026-06-01T12:00:00Z', lastSeenAt };
}

const summary = {
  startDate: '2026-06-01',
  commentCount: 27,
  steps: SAMPLE_STEPS.map((step, index) => ({
    step,
    viewCount: Math.max(31 - index * 5, 2),
  })),
  followers: [
    createFollower('Mia', '2026-06-12T17:58:00Z'),
    createFollower('Grandpa', '2026-06-12T15:40:00Z'),
    createFollower('Noor', '2026-06-11T12:00:00Z'),
    createFollower('Sam', '2026-06-09T12:00:00Z'),
  ],
};

export default {
  title: 'Stats/Stats',
  component: StatsView,
  args: {
    summary,
    problem: null,
    nowMs: Date.parse('2026-06-12T18:00:00Z'),
    isRefreshing: false,
    onRefresh() {},
    onOpenStep() {},
    onShare() {},
    onRemoveFollower() {},
    onBack() {},
  },
} satisfies Meta<typeof StatsView>;

type Story = StoryObj<typeof StatsView>;

export const Owner: Story = {};
export const Coauthor: Story = { args: { onRemoveFollower: undefined } };
export const Empty: Story = {
  args: { summary: { ...summary, steps: [], followers: [], commentCount: 0 } },
};
export const Loading: Story = { args: { summary: null } };
export const Offline: Story = { args: { summary: null, problem: 'offline' } };
export const OfflineWithFigures: Story = {
  args: { problem: 'offline', onRemoveFollower: undefined },
};
export const Unreachable: Story = {
  args: { summary: null, problem: 'network' },
};
export const LongContent: Story = {
  args: {
    summary: {
      ...summary,
      commentCount: 12_480,
      steps: createStepSeries(3000).map((step, index) => ({
        step:
          index === 0 ? { ...step, placeName: LONGEST_TEXT.placeName } : step,
        viewCount: Math.floor(2400 / (index + 1)),
      })),
      followers: [
        createFollower(LONGEST_TEXT.displayName, '2026-06-02T12:00:00Z'),
      ],
    },
  },
};
export const RemovingFollower: Story = {
  render: args => (
    <>
      <StatsView {...args} />
      <FollowerRemovalSheet
        isOpen
        name="Sam"
        pendingChoice={null}
        onRemove={() => {}}
        onClose={() => {}}
      />
    </>
  ),
};
