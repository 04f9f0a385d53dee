import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { LONGEST_TEXT } from '../../../../dev/fixtures';
import { createOutboxEntryFixture as createEntry } from '../../../../dev/testing/outboxFixtures';
import { ProgressBar } from '../../../components';
import type { OutboxEntry, OutboxStatus } from '../../../sync';
import { OutboxView } from './OutboxScreen.view';

function createUpload(id: string, overrides: Partial<OutboxEntry> = {}) {
  return createEntry({
    id,
    operation: 'uploadMedia',
    media: { id, kind: 'photo', byteSize: 4_200_000 },
    ...overrides,
  });
}

function createStepWithPhotos(status: OutboxStatus) {
  return [
    createEntry({ status }),
    createUpload('dome', { status }),
    createUpload('river', { status }),
  ];
}

export default {
  title: 'Outbox/Outbox',
  component: OutboxView,
  args: {
    entries: [],
    restoreReports: [],
    UploadProgress: () => (
      <ProgressBar fraction={0.64} accessibilityLabel="Upload" />
    ),
    onRetry() {},
    onRetryAll() {},
    onCopyText() {},
    onDiscard() {},
    onSetLocation() {},
    onCompare() {},
    onDismissReport() {},
    onSignIn() {},
    onShowUpdateGuide() {},
    onBack() {},
  },
} satisfies Meta<typeof OutboxView>;

type Story = StoryObj<typeof OutboxView>;

export const Empty: Story = {};
export const Uploading: Story = {
  args: {
    entries: [
      createUpload('dome', { status: 'sending' }),
      createUpload('river'),
      createUpload('bells', {
        status: 'waitingForWifi',
        media: { id: 'bells', kind: 'video', byteSize: 182_000_000 },
      }),
      createEntry({
        operation: 'comment',
        tripId: 'trip-2',
        tripTitle: 'Scotland by bike',
        text: 'What a climb!',
      }),
    ],
  },
};
export const Offline: Story = {
  args: { entries: createStepWithPhotos('offline') },
};
export const SignedOut: Story = {
  args: { entries: createStepWithPhotos('signedOut') },
};
export const ServerOutdated: Story = {
  args: { entries: createStepWithPhotos('serverOutdated') },
};
export const Failed: Story = {
  args: {
    entries: [
      createEntry({
        status: 'failed',
        failureCode: 'not_found',
        unsentText: 'Up the dome',
      }),
      createUpload('dome', { status: 'failed', failureCode: 'storage_full' }),
      createUpload('river', {
        status: 'failed',
        failureCode: 'file_unavailable',
      }),
      createUpload('bridge', { status: 'retrying', failureCode: 'timeout' }),
    ],
  },
};
export const NeedsDecision: Story = {
  args: {
    entries: [
      createEntry({ status: 'needsLocation', text: 'Lunch by the lake' }),
      createEntry({ id: 'edit', operation: 'updateStep', status: 'conflict' }),
    ],
  },
};
export const RestoredServer: Story = {
  args: {
    restoreReports: [
      {
        tripId: 'trip-1',
        tripTitle: 'Alps to Sicily',
        resentStepCount: 2,
        missingMedia: [
          {
            stepId: 'step-1',
            placeName: 'Florence',
            takenAt: '2026-06-09T09:20:00Z',
            kind: 'photo',
          },
          {
            stepId: 'step-2',
            placeName: null,
            takenAt: '2026-06-10T15:05:00Z',
            kind: 'video',
          },
        ],
      },
    ],
  },
};
export const LongContent: Story = {
  args: {
    entries: Array.from({ length: 300 }, (_, index) =>
      createUpload(`photo-${index}`, {
        tripTitle: LONGEST_TEXT.tripTitle,
        text: LONGEST_TEXT.placeName,
      }),
    ),
  },
};
