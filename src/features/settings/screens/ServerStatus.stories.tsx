import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { LONG_SERVER_URL } from '../../../../dev/fixtures';
import { ServerStatusView } from './ServerStatusScreen.view';

const server = {
  url: 'https://trips.example.org',
  version: '1.0.0',
  isOutdated: false,
};
const status = {
  version: '1.0.0',
  freeBytes: 212e9,
  totalBytes: 500e9,
  lastBackupAt: '2026-06-08T02:30:00Z',
};

export default {
  title: 'Settings/Server status',
  component: ServerStatusView,
  args: {
    server,
    isLoading: false,
    isOffline: false,
    errorCode: null,
    onRetry() {},
    onShowUpdateGuide() {},
    onBack() {},
  },
} satisfies Meta<typeof ServerStatusView>;

type Story = StoryObj<typeof ServerStatusView>;

export const Owner: Story = { args: { status } };
export const Coauthor: Story = {};
export const Loading: Story = { args: { isLoading: true } };
export const Offline: Story = { args: { isOffline: true } };
export const Unreachable: Story = { args: { errorCode: 'timeout' } };
export const Outdated: Story = {
  args: { server: { ...server, version: '0.9.2', isOutdated: true } },
};
export const LowSpaceWithLongAddress: Story = {
  args: {
    server: {
      ...server,
      url: LONG_SERVER_URL,
    },
    status: { ...status, freeBytes: 1.4e9, lastBackupAt: null },
  },
};
