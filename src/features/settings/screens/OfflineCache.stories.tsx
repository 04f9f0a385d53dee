import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { OfflineCacheView } from './OfflineCacheScreen.view';

export default {
  title: 'Settings/Offline cache',
  component: OfflineCacheView,
  args: {
    byteSize: 184e6,
    byteLimit: 500e6,
    onLimitChange() {},
    onClear() {},
    onBack() {},
  },
} satisfies Meta<typeof OfflineCacheView>;

type Story = StoryObj<typeof OfflineCacheView>;

export const InUse: Story = {};
export const Empty: Story = { args: { byteSize: 0 } };
