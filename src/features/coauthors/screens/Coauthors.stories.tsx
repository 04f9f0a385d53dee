import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { createTripFixture, LONGEST_TEXT } from '../../../../dev/fixtures';
import { i18n } from '../../../i18n';
import { SignInCodeSheet } from '../../devices';
import { CoauthorsView } from './CoauthorsScreen.view';

const INVITE_LIFETIME_MS = 7 * 24 * 3_600_000;

function createEntry(coauthorNames: string[]) {
  const coauthors = coauthorNames.map(name => ({
    id: name,
    name,
    isActive: true,
  }));
  const owner = { id: 'lea', name: 'Lea', isActive: true };
  return {
    trip: createTripFixture({ authors: [owner, ...coauthors] }),
    viewer: { role: 'owner', id: owner.id } as const,
  };
}

const entry = createEntry(['Jonas', 'Noor']);

export default {
  title: 'Coauthors/Coauthors',
  component: CoauthorsView,
  args: {
    entry,
    isOffline: false,
    isInviting: false,
    isRefreshing: false,
    onRefresh() {},
    onInvite() {},
    onCreateSignInCode() {},
    onRemove() {},
    onBack() {},
  },
} satisfies Meta<typeof CoauthorsView>;

type Story = StoryObj<typeof CoauthorsView>;

export const Owner: Story = {};
export const Coauthor: Story = {
  args: { entry: { ...entry, viewer: { role: 'coauthor', id: 'Jonas' } } },
};
export const Empty: Story = { args: { entry: createEntry([]) } };
export const Busy: Story = { args: { isInviting: true, busyAuthorId: 'Noor' } };
export const Offline: Story = { args: { isOffline: true } };
export const TripMissing: Story = { args: { entry: null } };
export const LongContent: Story = {
  args: { entry: createEntry([LONGEST_TEXT.displayName]) },
};
export const Invite: Story = {
  render: args => (
    <>
      <CoauthorsView {...args} />
      <SignInCodeSheet
        isOpen
        code="7KQ2M9XD"
        expiresAt={new Date(Date.now() + INVITE_LIFETIME_MS).toISOString()}
        serverUrl="https://trips.example.org"
        title={i18n.t('coauthors:invite.action')}
        instructions={i18n.t('coauthors:invite.instructions')}
        messageIntro={i18n.t('coauthors:invite.intro', {
          title: entry.trip.title,
        })}
        isRenewing={false}
        onRenew={() => {}}
        onClose={() => {}}
      />
    </>
  ),
};
