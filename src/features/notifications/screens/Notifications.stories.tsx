import type { Meta, StoryObj } from '@storybook/react-native-web-vite';

import { LONGEST_TEXT } from '../../../../dev/fixtures';
import { createNotificationFixture } from '../../../../dev/testing/notificationFixtures';
import type { AppNotification } from '../../../sync';
import { NotificationOfferView } from '../components/NotificationOffer';
import { NotificationsView } from './NotificationsScreen.view';

const ENTRIES: Partial<AppNotification>[] = [
  {
    type: 'new_comment',
    actorName: 'Grandpa',
    placeName: 'Positano',
    commentText: 'Your grandmother and I stood on those very steps.',
    createdAt: '2026-06-12T17:48:00Z',
  },
  {
    type: 'new_comment',
    actorName: 'Mia',
    placeName: 'Positano',
    commentText: 'That view! Did you get to swim?',
    createdAt: '2026-06-12T16:00:00Z',
  },
  { read: true },
  {
    read: true,
    actorName: 'Noor',
    tripTitle: 'Scotland by bike',
    placeName: 'Isle of Skye',
    createdAt: '2026-06-11T12:00:00Z',
  },
  {
    read: true,
    type: 'new_comment',
    actorName: 'Sam',
    placeName: 'Venice',
    commentText: 'Frame this one.',
    createdAt: '2026-06-08T12:00:00Z',
  },
  { read: true, placeName: 'Canazei', createdAt: '2026-06-04T12:00:00Z' },
];

const notifications = ENTRIES.map((entry, index) =>
  createNotificationFixture({
    id: `notification-${index}`,
    coverMediaId: `media-${9 - index}-0`,
    ...entry,
  }),
);

export default {
  title: 'Notifications/Bell',
  component: NotificationsView,
  args: {
    notifications,
    nowMs: Date.parse('2026-06-12T18:00:00Z'),
    isOffline: false,
    isRefreshing: false,
    onRefresh() {},
    onOpen() {},
    onMarkAllRead() {},
    onOpenTrips() {},
  },
} satisfies Meta<typeof NotificationsView>;

type Story = StoryObj<typeof NotificationsView>;

export const Unread: Story = {};
export const AllRead: Story = {
  args: { notifications: notifications.filter(({ read }) => read) },
};
export const Empty: Story = { args: { notifications: [] } };
export const Offline: Story = { args: { isOffline: true } };
export const WithoutPermission: Story = {
  args: { permissionOffer: <NotificationOfferView onAccept={() => {}} /> },
};
export const LongContent: Story = {
  args: {
    notifications: [
      createNotificationFixture({
        type: 'new_comment',
        actorName: LONGEST_TEXT.displayName,
        placeName: LONGEST_TEXT.placeName,
        commentText: LONGEST_TEXT.comment,
        coverMediaId: 'media-1-0',
      }),
      createNotificationFixture({
        id: 'notification-2',
        tripTitle: LONGEST_TEXT.tripTitle,
        placeName: null,
      }),
    ],
  },
};
