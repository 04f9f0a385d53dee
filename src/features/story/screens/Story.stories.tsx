import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { useState } from 'react';

import {
  createMediaFixture,
  createStepFixture,
  createTripFixture,
  LONGEST_TEXT,
  SAMPLE_STEPS,
  STORY_VIDEO_URI,
} from '../../../../dev/fixtures';
import { buildTimeline, findEntryIndex } from '../../../domain/timeline';
import type { Step } from '../../../domain/types';
import type { StoryPosition } from '../components/StoryDay';
import { StoryPlaceholder } from '../components/StoryPlaceholder';
import { StoryVideo } from '../components/StoryVideo';
import { StoryView, type StoryViewProps } from './StoryScreen.view';

const VIDEO_SOURCE = { uri: STORY_VIDEO_URI };
const VIDEO = createMediaFixture({ kind: 'video', width: 1080, height: 1920 });
const STEP = createStepFixture({
  id: 'positano',
  placeName: 'Positano',
  takenAt: '2026-06-03T15:32:00Z',
  text: 'We took the early ferry and the whole town came round the headland at once. Lemon granita, a thousand stairs, and a swim before the last boat home.',
  media: ['a', 'b', 'c', 'd'].map(id =>
    createMediaFixture({ id: `positano-${id}` }),
  ),
});

interface InteractiveProps extends Omit<
  StoryViewProps,
  'days' | 'entry' | 'onMove'
> {
  step: Step;
}

function InteractiveStoryView({ step, ...props }: InteractiveProps) {
  const [timeline] = useState(() =>
    buildTimeline([...SAMPLE_STEPS, step], props.trip.startDate),
  );
  const [position, setPosition] = useState<StoryPosition>({ stepId: step.id });
  return (
    <StoryView
      {...props}
      days={timeline.days}
      entry={timeline.entries[findEntryIndex(timeline, position.stepId)]!}
      pageId={position.pageId}
      onMove={setPosition}
    />
  );
}

const meta = {
  title: 'Story/Story',
  component: InteractiveStoryView,
  args: {
    trip: createTripFixture(),
    step: STEP,
    commentCount: 3,
    canEdit: true,
    isPaused: false,
    renderVideo: (_media, playback) => (
      <StoryVideo {...playback} source={VIDEO_SOURCE} />
    ),
    onOpenComments: () => {},
    onShowOnMap: () => {},
    onEdit: () => {},
    onDelete: () => {},
    onClose: () => {},
  },
} satisfies Meta<typeof InteractiveStoryView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Portrait: Story = {};
export const Landscape: Story = {
  args: {
    canEdit: false,
    commentCount: 0,
    step: {
      ...STEP,
      text: 'Lemon granita and a thousand stairs.',
      media: [createMediaFixture({ width: 4000, height: 3000 })],
    },
  },
};
export const Video: Story = { args: { step: { ...STEP, media: [VIDEO] } } };
export const VideoOffline: Story = {
  args: {
    step: { ...STEP, media: [VIDEO] },
    renderVideo: (_media, playback) => (
      <StoryVideo {...playback} source={null} />
    ),
  },
};
export const TextOnly: Story = { args: { step: { ...STEP, media: [] } } };
export const MediaLoading: Story = {
  args: { step: { ...STEP, media: [createMediaFixture({ id: 'loading' })] } },
};
export const MediaNotCached: Story = {
  args: { step: { ...STEP, media: [createMediaFixture({ id: 'uncached' })] } },
};
export const LongContent: Story = {
  args: {
    commentCount: 1204,
    step: {
      ...STEP,
      placeName: LONGEST_TEXT.placeName,
      text: LONGEST_TEXT.stepText,
      media: Array.from({ length: 30 }, (_, order) =>
        createMediaFixture({ id: `long-${order}` }),
      ),
    },
  },
};
export const LongTextOnly: Story = {
  args: {
    step: {
      ...STEP,
      placeName: LONGEST_TEXT.placeName,
      text: LONGEST_TEXT.stepText,
      media: [],
    },
  },
};

function createPlaceholderStory(
  status:
    'loading' | 'stepDeleted' | 'tripMissing' | 'linkRevoked' | 'unreachable',
): Story {
  return {
    render: ({ onClose }) => (
      <StoryPlaceholder
        status={status}
        onRetry={() => {}}
        onOpenTrip={() => {}}
        onClose={onClose}
      />
    ),
  };
}

export const Loading = createPlaceholderStory('loading');
export const StepDeleted = createPlaceholderStory('stepDeleted');
export const TripDeleted = createPlaceholderStory('tripMissing');
export const LinkRevoked = createPlaceholderStory('linkRevoked');
export const Unreachable = createPlaceholderStory('unreachable');
