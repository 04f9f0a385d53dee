import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { ConfirmDialog, LargeTitle, Screen } from '../../../components';
import { i18n } from '../../../i18n';
import { RecoveryCodeSheet } from '../components/RecoveryCodeSheet';
import { RecoveryOfferView } from '../components/RecoveryOffer.view';
import { SignInCodeSheet } from '../components/SignInCodeSheet';
import { DevicesView } from './DevicesScreen.view';

const phone = {
  id: 'phone',
  name: 'iPhone 15',
  createdAt: '2026-05-20T12:00:00Z',
  lastSeenAt: '2026-06-12T18:00:00Z',
  isCurrent: true,
};
const tablet = {
  ...phone,
  id: 'tablet',
  name: 'Pixel Tablet',
  lastSeenAt: '2026-06-09T12:00:00Z',
  isCurrent: false,
};
const sheetProps = {
  serverUrl: 'https://trips.example.org',
  isOpen: true,
  onClose() {},
};

export default {
  title: 'Devices/Devices',
  component: DevicesView,
  args: {
    devices: [tablet, phone],
    hasRecoveryCode: true,
    problem: null,
    nowMs: Date.parse('2026-06-12T18:00:00Z'),
    isAddingDevice: false,
    isCreatingRecoveryCode: false,
    isRefreshing: false,
    onRefresh() {},
    onRevoke() {},
    onAddDevice() {},
    onCreateRecoveryCode() {},
    onBack() {},
  },
} satisfies Meta<typeof DevicesView>;

type Story = StoryObj<typeof DevicesView>;

function createDeviceCodeStory(remainingMs: number): Story {
  return {
    render: args => (
      <>
        <DevicesView {...args} />
        <SignInCodeSheet
          {...sheetProps}
          code="7KQ2M9XD"
          isRenewing={false}
          onRenew={() => {}}
          expiresAt={new Date(Date.now() + remainingMs).toISOString()}
          title={i18n.t('devices:add.action')}
          instructions={i18n.t('devices:add.instructions')}
        />
      </>
    ),
  };
}

export const TwoDevices: Story = {};
export const WithoutRecoveryCode: Story = {
  args: { devices: [phone], hasRecoveryCode: false },
};
export const Revoking: Story = { args: { revokingDeviceId: 'tablet' } };
export const Loading: Story = { args: { devices: undefined } };
export const Offline: Story = {
  args: { devices: undefined, problem: 'offline' },
};
export const OfflineWithDevices: Story = { args: { problem: 'offline' } };
export const Unreachable: Story = {
  args: { devices: undefined, problem: 'server_error' },
};
export const LongContent: Story = {
  args: {
    devices: [phone, tablet].map(device => ({
      ...device,
      name: 'Maximiliane’s Samsung Galaxy S24 Ultra (work)',
    })),
  },
};
export const SignOutDialog: Story = {
  render: args => (
    <>
      <DevicesView {...args} />
      <ConfirmDialog
        isDestructive
        title={i18n.t('devices:revoke.title', { name: tablet.name })}
        message={i18n.t('devices:revoke.message')}
        confirmLabel={i18n.t('devices:list.signOut')}
        onConfirm={() => {}}
        onCancel={() => {}}
      />
    </>
  ),
};
export const DeviceCode = createDeviceCodeStory(15 * 60_000);
export const ExpiredDeviceCode = createDeviceCodeStory(-60_000);
export const RecoveryCode: Story = {
  render: args => (
    <>
      <DevicesView {...args} />
      <RecoveryCodeSheet {...sheetProps} code="7KQ2M9XD4TBW8HNC3RZV" />
    </>
  ),
};
export const RecoveryOffer: Story = {
  render: () => (
    <Screen>
      <LargeTitle title={i18n.t('tabs.Trips')} />
      <RecoveryOfferView
        isBusy={false}
        onAccept={() => {}}
        onDismiss={() => {}}
      />
    </Screen>
  ),
};
