import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import {
  createAssetFixture,
  createTripFixture,
} from '../../../../dev/fixtures';
import { groupSuggestions } from '../../../domain/suggestions';
import type { Suggestions } from '../hooks/useSuggestions';
import { SuggestionsView } from './SuggestionsScreen.view';

/** `countsByInstant` gives the number of assets taken at each instant. */
function createSuggestions(
  countsByInstant: Record<string, number>,
  dismissedCount = 0,
): Suggestions {
  const assets = Object.entries(countsByInstant)
    .flatMap(([instant, count]) => Array<string>(count).fill(instant))
    .map((instant, index) =>
      createAssetFixture({
        id: `asset-${index}`,
        createdAtMs: Date.parse(instant),
        ...(index === 9 && { kind: 'video', durationSec: 24 }),
      }),
    );
  const trip = createTripFixture();
  const today = '2026-06-20';
  const groups = groupSuggestions({ assets, trip, steps: [], today });
  return { status: 'ready', groups, dismissedCount };
}

const meta = {
  title: 'Suggestions/Suggestions',
  component: SuggestionsView,
  args: {
    suggestions: createSuggestions({
      '2026-06-04T07:00Z': 3,
      '2026-06-06T12:00Z': 2,
      '2026-06-12T17:00Z': 3,
    }),
    permission: 'granted',
    selectedIds: new Set<string>(),
    isBusy: false,
    onBack: () => {},
    onReload: () => {},
    onRequestAccess: () => {},
    onOpenSettings: () => {},
    onExtendSelection: () => {},
    onToggleAsset: () => {},
    onSelectGroup: () => {},
    onDismissGroup: () => {},
    onRestoreDismissed: () => {},
    onAdd: () => {},
  },
} satisfies Meta<typeof SuggestionsView>;

export default meta;
type Story = StoryObj<typeof meta>;

const selectedIds = new Set([0, 1, 2, 3, 4].map(index => `asset-${index}`));

export const Selected: Story = { args: { selectedIds } };

export const Adding: Story = { args: { selectedIds, isBusy: true } };

export const LimitedAccess: Story = {
  args: {
    permission: 'limited',
    suggestions: createSuggestions({ '2026-06-04T07:00Z': 1 }, 4),
  },
};

export const LongContent: Story = {
  args: { suggestions: createSuggestions({ '2026-06-17T12:00Z': 1200 }) },
};

export const Empty: Story = { args: { suggestions: createSuggestions({}, 2) } };

export const Loading: Story = { args: { suggestions: { status: 'loading' } } };

export const LoadFailed: Story = {
  args: { suggestions: { status: 'error', cause: 'library' } },
};

export const Denied: Story = { args: { permission: 'blocked' } };
