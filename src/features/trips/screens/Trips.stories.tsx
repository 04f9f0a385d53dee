import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { LONGEST_TEXT } from '../../../../dev/fixtures';
import {
  createTripEntryFixture,
  SAMPLE_TRIP_ENTRIES,
} from '../../../../dev/testing/journalFixtures';
import { TripsView } from './TripsScreen.view';

const meta = {
  title: 'Trips/Trips',
  component: TripsView,
  args: {
    entries: SAMPLE_TRIP_ENTRIES,
    today: '2026-06-12',
    account: 'owner',
    notice: null,
    isLoading: false,
    isRefreshing: false,
    onRefresh: () => {},
    onOpen: () => {},
    onOpenOutbox: () => {},
    onCreate: () => {},
    onConnect: () => {},
    onOpenUpdateGuide: () => {},
  },
} satisfies Meta<typeof TripsView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Default: Story = {};
export const Loading: Story = { args: { entries: [], isLoading: true } };
export const Empty: Story = { args: { entries: [] } };
export const CoauthorEmpty: Story = {
  args: { entries: [], account: 'coauthor' },
};
export const WithoutServer: Story = { args: { entries: [], account: 'none' } };
export const SignedOut: Story = { args: { account: 'expired' } };
export const Offline: Story = {
  args: { notice: { type: 'offline', unsentStepCount: 0 } },
};
export const ServerOutdated: Story = { args: { notice: { type: 'outdated' } } };
export const OrphanedWork: Story = {
  args: {
    orphanedWork: { tripId: 'deleted-trip', tripTitle: 'Scotland by bike' },
  },
};

export const LoadFailed: Story = {
  args: {
    entries: [],
    notice: { type: 'refreshFailed', errorCode: 'timeout' },
  },
};
export const LongContent: Story = {
  args: {
    entries: [
      createTripEntryFixture({
        trip: {
          title: LONGEST_TEXT.tripTitle,
          stepCount: 3000,
          coverMediaId: 'long',
        },
        sync: {
          state: 'uploading',
          uploadedMediaCount: 1199,
          totalMediaCount: 1500,
        },
      }),
      createTripEntryFixture({
        trip: {
          id: 'next',
          title: 'Patagonia',
          startDate: '2027-01-08',
          endDate: null,
          stepCount: 0,
        },
        sync: { state: 'local' },
      }),
      createTripEntryFixture({
        trip: {
          id: 'old',
          startDate: '2024-12-20',
          endDate: '2025-01-06',
          coverMediaId: 'uncached',
        },
        sync: { state: 'failed' },
      }),
    ],
  },
};
