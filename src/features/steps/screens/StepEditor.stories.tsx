import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import {
  createMediaFixture,
  createStepFixture,
  createTripFixture,
  LONGEST_TEXT,
  STORY_TILES,
} from '../../../../dev/fixtures';
import type { EditorMedia } from '../components/MediaTile';
import { StepFallback } from '../components/StepFallback';
import { StepEditorView } from './StepEditorScreen.view';

function createMedia(
  count: number,
  getOverrides: (index: number) => Partial<EditorMedia> = () => ({}),
): EditorMedia[] {
  return Array.from({ length: count }, (_media, index) => ({
    ...createMediaFixture({ id: `media-${index}` }),
    isImporting: false,
    failureCode: null,
    canRetry: false,
    ...getOverrides(index),
  }));
}

const media = createMedia(4, index =>
  index === 2 ? { kind: 'video', durationSec: 24 } : {},
);
const step = createStepFixture({ media });
const emptyValues = { placeName: '', text: '' };

const meta = {
  title: 'Steps/Editor',
  component: StepEditorView,
  args: {
    isNew: true,
    step,
    media,
    values: {
      placeName: 'Florence',
      text: '463 steps up the dome, and worth every one of them.',
    },
    errors: {},
    rejections: [],
    trips: null,
    positionSource: 'photo',
    tiles: STORY_TILES,
    needsTime: false,
    hasConflict: false,
    isSaving: false,
    hasSaveFailed: false,
    isOffline: false,
    onBack: () => {},
    onDone: () => {},
    onChangeField: () => {},
    onChangeTrip: () => {},
    onAddMedia: () => {},
    onMoveMedia: () => {},
    onRemoveMedia: () => {},
    onRetryMedia: () => {},
    onDismissRejections: () => {},
    onEditLocation: () => {},
    onEditTime: () => {},
    onReviewConflict: () => {},
    onRetrySave: () => {},
    onDelete: () => {},
  },
} satisfies Meta<typeof StepEditorView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const NewStep: Story = {};

export const Importing: Story = {
  args: {
    values: emptyValues,
    media: createMedia(5, index => ({ isImporting: index > 1 })),
  },
};

export const TextOnly: Story = {
  args: {
    step: createStepFixture({ position: null }),
    media: [],
    values: emptyValues,
  },
};

export const NeedsLocationAndTime: Story = {
  args: {
    step: { ...step, position: null },
    media: createMedia(1),
    values: emptyValues,
    needsTime: true,
  },
};

export const RefusedItems: Story = {
  args: {
    media: createMedia(2),
    rejections: [
      { name: 'IMG_2041.MOV', reason: 'videoTooLong' },
      { name: 'Ferry tickets.pdf', reason: 'unsupportedType' },
    ],
  },
};

export const OriginalsInCloud: Story = {
  args: {
    isOffline: true,
    media: createMedia(3, index =>
      index > 0 ? { failureCode: 'file_unavailable', canRetry: true } : {},
    ),
  },
};

export const Shared: Story = {
  args: {
    media: createMedia(2),
    trips: [
      createTripFixture(),
      createTripFixture({
        id: 'trip-2',
        title: 'Scotland by bike',
        startDate: '2025-08-02',
        endDate: '2025-08-16',
      }),
    ],
  },
};

export const Conflict: Story = {
  args: {
    isNew: false,
    media: createMedia(2),
    positionSource: 'stored',
    hasConflict: true,
  },
};

export const Saving: Story = {
  args: { media: createMedia(2), isSaving: true },
};

export const SaveFailed: Story = {
  args: { media: createMedia(2), hasSaveFailed: true },
};

export const LongContent: Story = {
  args: {
    media: createMedia(30),
    values: {
      placeName: LONGEST_TEXT.placeName,
      text: `${LONGEST_TEXT.stepText}!`,
    },
    errors: { text: 'Use at most 5,000 characters.' },
    rejections: [
      {
        name: `${'Sunset_over_the_bay_'.repeat(6)}.HEIC`,
        reason: 'tooManyMedia',
      },
    ],
  },
};

export const Loading: Story = {
  render: () => (
    <StepFallback status="loading" title="Edit step" onBack={() => {}} />
  ),
};

export const Unavailable: Story = {
  render: () => (
    <StepFallback status="unavailable" title="Edit step" onBack={() => {}} />
  ),
};
