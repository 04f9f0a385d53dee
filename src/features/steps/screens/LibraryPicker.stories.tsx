import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { createAssetFixture } from '../../../../dev/fixtures';
import { mergeLibraryPage } from '../libraryRows';
import { LibraryPickerView } from './LibraryPickerScreen.view';

const NEWEST_MS = Date.parse('2026-06-14T18:00:00Z');
const INTERVAL_MS = 4.5 * 3_600_000;

const assets = Array.from({ length: 40 }, (_asset, index) =>
  createAssetFixture({
    id: `asset-${index}`,
    createdAtMs: NEWEST_MS - index * INTERVAL_MS,
    ...(index % 5 === 3 && { kind: 'video', durationSec: 8 * index }),
  }),
);

function createRows(assetCount: number) {
  const days = mergeLibraryPage([], assets.slice(0, assetCount));
  return days.flatMap(day => day.rows);
}

const meta = {
  title: 'Steps/Library picker',
  component: LibraryPickerView,
  args: {
    isNewStep: true,
    permission: 'granted',
    status: 'ready',
    rows: createRows(40),
    hasPageError: false,
    filter: 'allPhotos',
    selection: [],
    isBusy: false,
    dayCount: 0,
    isSplitOffered: false,
    isAssetAdded: asset => asset.id === 'asset-6',
    onBack: () => {},
    onChangeFilter: () => {},
    onToggleAsset: () => {},
    onEndReached: () => {},
    onReload: () => {},
    onRequestAccess: () => {},
    onOpenSettings: () => {},
    onExtendSelection: () => {},
    onOpenSystemPicker: () => {},
    onTextOnly: () => {},
    onConfirm: () => {},
    onChooseSplit: () => {},
    onCloseSplit: () => {},
  },
} satisfies Meta<typeof LibraryPickerView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const Browsing: Story = {};

export const Selecting: Story = { args: { selection: assets.slice(0, 3) } };

export const FullSelection: Story = {
  args: { selection: assets.slice(0, 30), isBusy: true },
};

export const SeveralDays: Story = {
  args: { selection: assets.slice(3, 12), dayCount: 3, isSplitOffered: true },
};

export const LimitedAccess: Story = {
  args: { permission: 'limited', rows: createRows(4) },
};

export const Denied: Story = { args: { permission: 'blocked' } };

export const Loading: Story = { args: { status: 'loading' } };

export const Empty: Story = { args: { rows: [] } };

export const EmptyTripDates: Story = {
  args: { rows: [], filter: 'tripDates' },
};

export const LoadFailed: Story = { args: { status: 'error' } };

export const PageFailed: Story = {
  args: { isNewStep: false, rows: createRows(3), hasPageError: true },
};
