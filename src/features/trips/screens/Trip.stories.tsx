import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { useState } from 'react';

import {
  createMediaFixture,
  createStepFixture,
  createStepSeries,
  createTripFixture,
  LONGEST_TEXT,
  SAMPLE_STEPS,
  STORY_TILES,
} from '../../../../dev/fixtures';
import { SyncBadge } from '../../../components';
import { buildTimeline } from '../../../domain/timeline';
import type { Step } from '../../../domain/types';
import { StepCounts } from '../components/StepCounts';
import { TripMenu } from '../components/TripMenu';
import { TripPlaceholder } from '../components/TripPlaceholder';
import { TripView, type TripViewProps } from './TripScreen.view';

const TRIP = createTripFixture({
  description: 'Three weeks southbound, by train, ferry and on foot.',
});
const FOLLOWER_ARGS = {
  isAuthor: false,
  onAddStep: undefined,
  menuItems: ['Export', 'EmailUpdates', 'refresh', 'forget'],
  renderStepStatus: () => <StepCounts commentCount={3} viewCount={0} />,
} satisfies Partial<TripViewProps>;

function createTimeline(steps: Step[]) {
  return buildTimeline(steps, TRIP.startDate);
}

function InteractiveTripView(props: TripViewProps) {
  const [stepId, setStepId] = useState(props.selectedStepId);
  return (
    <TripView {...props} selectedStepId={stepId} onSelectStep={setStepId} />
  );
}

const meta = {
  title: 'Trips/Trip view',
  component: InteractiveTripView,
  args: {
    trip: TRIP,
    timeline: createTimeline(SAMPLE_STEPS),
    today: '2026-06-14',
    tiles: STORY_TILES,
    notice: null,
    menuItems: [
      'Suggestions',
      'Stats',
      'Coauthors',
      'Export',
      'TripEditor',
      'refresh',
    ],
    isAuthor: true,
    isOffline: false,
    isRefreshing: false,
    renderStepStatus: () => <StepCounts commentCount={3} viewCount={14} />,
    onSelectStep: () => {},
    onOpenStep: () => {},
    onAddStep: () => {},
    onShare: () => {},
    onMenuSelect: () => {},
    onRetry: () => {},
    onOpenUpdateGuide: () => {},
    onBack: () => {},
  },
} satisfies Meta<typeof InteractiveTripView>;

export default meta;
type Story = StoryObj<typeof InteractiveTripView>;

export const Running: Story = {};
export const Finished: Story = { args: { today: '2026-09-01' } };
export const StepSelected: Story = { args: { selectedStepId: 'step-6' } };
export const Follower: Story = { args: FOLLOWER_ARGS };
export const Refreshing: Story = { args: { isRefreshing: true } };
export const Empty: Story = { args: { timeline: createTimeline([]) } };
export const EmptyForFollower: Story = {
  args: { ...FOLLOWER_ARGS, timeline: createTimeline([]) },
};
export const Offline: Story = {
  args: {
    notice: { type: 'offline', unsentStepCount: 2 },
    renderStepStatus: () => <SyncBadge state="local" />,
  },
};
export const UploadFailed: Story = {
  args: {
    notice: { type: 'failed' },
    renderStepStatus: () => <SyncBadge state="failed" />,
  },
};
export const RefreshFailed: Story = {
  args: { notice: { type: 'refreshFailed', errorCode: 'timeout' } },
};
export const LinkRevoked: Story = {
  args: { ...FOLLOWER_ARGS, notice: { type: 'ended' } },
};
export const ServerOutdated: Story = {
  args: { notice: { type: 'outdated' }, onAddStep: undefined },
};
export const NeedsLocation: Story = {
  args: {
    timeline: createTimeline([
      ...SAMPLE_STEPS,
      createStepFixture({
        id: 'note',
        position: null,
        takenAt: '2026-06-19T18:00:00Z',
      }),
    ]),
    renderStepStatus: step =>
      !step.position && <SyncBadge state="needsLocation" />,
  },
};
export const AcrossThePacific: Story = {
  args: {
    timeline: createTimeline([
      createStepFixture({
        id: 'a',
        placeName: 'Tokyo',
        position: { lat: 35.7, lon: 139.7 },
      }),
      createStepFixture({
        id: 'b',
        placeName: 'Honolulu',
        position: { lat: 21.3, lon: -157.9 },
        media: [createMediaFixture({ kind: 'video', durationSec: 24 })],
      }),
    ]),
  },
};
export const LongContent: Story = {
  args: {
    trip: { ...TRIP, title: LONGEST_TEXT.tripTitle, endDate: null },
    today: '2026-09-10',
    timeline: createTimeline(
      createStepSeries(300).map(step => ({
        ...step,
        placeName: LONGEST_TEXT.placeName,
        text: LONGEST_TEXT.stepText,
      })),
    ),
  },
};
export const Menu: Story = {
  render: ({ trip, menuItems }) => (
    <TripMenu
      isOpen
      trip={trip}
      subtitle="1 – 20 June · 12 days · 9 steps · 1,140 km"
      items={menuItems}
      onSelect={() => {}}
      onClose={() => {}}
    />
  ),
};
export const MenuWithLongContent: Story = {
  ...Menu,
  args: {
    trip: {
      ...TRIP,
      title: LONGEST_TEXT.tripTitle,
      description: LONGEST_TEXT.tripDescription,
    },
  },
};

function createPlaceholderStory(
  status: 'loading' | 'missing' | 'offline' | 'error',
): Story {
  return {
    render: ({ onBack, onRetry }) => (
      <TripPlaceholder
        status={status}
        errorCode="server_error"
        onBack={onBack}
        onRetry={onRetry}
      />
    ),
  };
}

export const Loading = createPlaceholderStory('loading');
export const Deleted = createPlaceholderStory('missing');
export const NotCached = createPlaceholderStory('offline');
export const LoadFailed = createPlaceholderStory('error');
