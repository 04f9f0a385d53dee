import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import {
  createTripFixture,
  LONG_SERVER_URL,
  LONGEST_TEXT,
} from '../../../../dev/fixtures';
import { RenameSheet } from '../components/RenameSheet';
import { SettingsView } from './SettingsScreen.view';

const serverUrl = 'https://trips.example.org';
const session = {
  serverUrl,
  userId: 'lea',
  name: 'Lea',
  role: 'owner',
} as const;
const account = {
  type: 'signedIn',
  session,
  connection: 'online',
  deviceCount: 2,
  freeBytes: 212e9,
} as const;
const followedTrip = {
  trip: createTripFixture({ title: 'Scotland by bike', coverMediaId: 'glen' }),
  isEnded: false,
  offersEmail: false,
};

export default {
  title: 'Settings/Settings',
  component: SettingsView,
  args: {
    account,
    followedTrips: [followedTrip],
    areNotificationsEnabled: true,
    areNotificationsBlocked: false,
    areVideosOnWifiOnly: false,
    cacheByteSize: 184e6,
    cacheByteLimit: 500e6,
    photoServerStatus: 'Connected',
    unsentCount: 0,
    hasRestoreReport: false,
    onNotificationsChange() {},
    onVideosOnWifiOnlyChange() {},
    onConnect() {},
    onShowGuide() {},
    onRename() {},
    onOpenDevices() {},
    onOpenServer() {},
    onOpenOutbox() {},
    onOpenCache() {},
    onOpenPhotoServer() {},
    onOpenEmailUpdates() {},
    onForget() {},
    onSignOut() {},
  },
} satisfies Meta<typeof SettingsView>;

type Story = StoryObj<typeof SettingsView>;

export const Owner: Story = {};
export const OfflineWithUnsentWork: Story = {
  args: {
    account: { type: 'signedIn', session, connection: 'offline' },
    unsentCount: 7,
  },
};
export const FollowerWithoutServer: Story = {
  args: {
    account: { type: 'none' },
    followedTrips: [{ ...followedTrip, offersEmail: true }],
  },
};
export const SignedOut: Story = {
  args: { account: { type: 'expired', serverUrl }, unsentCount: 3 },
};
export const NotificationsBlocked: Story = {
  args: { areNotificationsEnabled: false, areNotificationsBlocked: true },
};
export const Rename: Story = {
  render: args => (
    <>
      <SettingsView {...args} />
      <RenameSheet
        isOpen
        currentName="Lea"
        onSave={async () => {}}
        onClose={() => {}}
      />
    </>
  ),
};
export const LongContent: Story = {
  args: {
    account: {
      type: 'signedIn',
      connection: 'unreachable',
      session: {
        ...session,
        role: 'coauthor',
        name: LONGEST_TEXT.displayName,
        serverUrl: LONG_SERVER_URL,
      },
    },
    followedTrips: [
      {
        ...followedTrip,
        isEnded: true,
        trip: createTripFixture({
          id: 'trip-2',
          title: LONGEST_TEXT.tripTitle,
          coverMediaId: 'cape',
        }),
      },
      followedTrip,
    ],
  },
};
