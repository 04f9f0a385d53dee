import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import {
  createMediaFixture,
  createStepFixture,
  LONGEST_TEXT,
  STORY_TILES,
} from '../../../../dev/fixtures';
import { LocationPickerView } from './LocationPickerScreen.view';

const FLORENCE = { lat: 43.773, lon: 11.256 };
const VENICE = { lat: 45.434, lon: 12.339 };
const BOLOGNA = { lat: 44.494, lon: 11.343 };

const meta = {
  title: 'Steps/Location picker',
  component: LocationPickerView,
  args: {
    step: createStepFixture({ media: [createMediaFixture()] }),
    pin: FLORENCE,
    route: [VENICE, BOLOGNA],
    camera: { type: 'center', center: FLORENCE, zoom: 8 },
    tiles: STORY_TILES,
    previousStep: { placeName: 'Venice', position: VENICE },
    mediaPosition: null,
    locatingStatus: 'idle',
    isApproximate: false,
    isOffline: false,
    isBusy: false,
    onBack: () => {},
    onMapPress: () => {},
    onJumpTo: () => {},
    onLocate: () => {},
    onOpenSettings: () => {},
    onChangeApproximate: () => {},
    onConfirm: () => {},
  },
} satisfies Meta<typeof LocationPickerView>;

export default meta;
type Story = StoryObj<typeof meta>;

export const WithPin: Story = {};

export const WithoutPin: Story = { args: { pin: null, previousStep: null } };

export const Approximate: Story = {
  args: { mediaPosition: FLORENCE, isApproximate: true },
};

export const Locating: Story = { args: { locatingStatus: 'locating' } };

export const Denied: Story = { args: { pin: null, locatingStatus: 'denied' } };

export const NoFix: Story = { args: { pin: null, locatingStatus: 'failed' } };

export const Offline: Story = { args: { isOffline: true } };

export const LongContent: Story = {
  args: {
    mediaPosition: FLORENCE,
    previousStep: {
      placeName: LONGEST_TEXT.placeName,
      position: VENICE,
    },
  },
};
