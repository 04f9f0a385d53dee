import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import { ApiError } from '../../api';
import { groupBy } from '../../domain/groupBy';
import type { PushChannel, PushMessage } from '../../platform/notifications';
import { omitKey, readRecords, removeRecords, writeRecords } from '../../store';
import type { Account } from '../accounts/Accounts';
import type { SyncContext } from '../context';
import { filterItems, isPending } from '../outbox/items';
import type { AppNotification } from '../types';
import { Memo } from '../util/Memo';
import { CoalescedTask } from '../util/tasks';
import { BatchingFeed } from './BatchingFeed';
import { fetchNotifications } from './fetchNotifications';
import { PushRegistration } from './PushRegistration';

const KEY_PREFIX = 'notifications/';

interface Inbox {
  /** The account id. */
  id: string;
  notifications: AppNotification[];
}

function toPushMessage(notification: AppNotification): PushMessage {
  const {
    id,
    type,
    tripId,
    stepId,
    commentId,
    actorName,
    tripTitle,
    placeName,
    commentText,
  } = notification;
  return {
    id,
    type,
    tripId,
    stepId,
    commentId: commentId ?? undefined,
    actorName,
    tripTitle,
    placeName,
    commentText,
  };
}

/** The notifications of every account, with pending read marks applied. */
export class NotificationCenter {
  readonly inboxes = createStore<Record<string, Inbox>>(() => ({}));
  readonly feed = new BatchingFeed();
  readonly pushChannel: PushChannel;
  readonly registration: PushRegistration;
  readonly runs = new CoalescedTask(accountId => this.runRefresh(accountId));
  private readonly memo = new Memo();

  constructor(private readonly context: SyncContext) {
    this.pushChannel = context.services.createPushChannel(this.feed);
    this.registration = new PushRegistration(this.pushChannel);
  }

  listNotifications(): AppNotification[] {
    const { accounts, outbox } = this.context;
    const inboxes = this.inboxes.getState();
    const marks = this.memo.getValue('marks', [outbox.getItems()], () =>
      filterItems(outbox.getItems(), 'markNotificationsRead'),
    );
    return this.memo.getValue(
      'notifications',
      [inboxes, marks, accounts.listIdentities()],
      () => {
        const markedIds = new Set(marks.flatMap(mark => mark.notificationIds));
        return accounts
          .listIdentities()
          .flatMap(({ id }) => inboxes[id]?.notifications ?? [])
          .map(notification =>
            this.memo.stabilizeValue(notification.id, {
              ...notification,
              read: notification.read || markedIds.has(notification.id),
            }),
          )
          .sort(
            (left, right) =>
              Date.parse(right.createdAt) - Date.parse(left.createdAt),
          );
      },
    );
  }

  getUnreadCount(): number {
    return this.listNotifications().filter(notification => !notification.read)
      .length;
  }

  markRead(notificationIds: string[]): Promise<void> {
    const { accounts, outbox } = this.context;
    const unread = this.listNotifications().filter(
      ({ id, read }) => !read && notificationIds.includes(id),
    );
    return outbox.applyChange(() => ({
      save: [...groupBy(unread, notification => notification.tripId)].flatMap(
        ([tripId, notifications]) => {
          const identity = accounts.getTripIdentity(tripId);
          return identity
            ? outbox.createItem(
                { accountId: identity.id, tripTitle: '' },
                {
                  operation: 'markNotificationsRead',
                  tripId,
                  stepId: null,
                  recordId: createUuid(),
                  notificationIds: notifications.map(({ id }) => id),
                },
              )
            : [];
        },
      ),
    }));
  }

  markAllRead(): Promise<void> {
    return this.markRead(this.listNotifications().map(({ id }) => id));
  }

  async refreshNotifications(): Promise<void> {
    await Promise.all(
      this.context.accounts
        .listAccounts()
        .map(({ id }) => this.runs.requestRun(id)),
    );
  }

  async loadInboxes(): Promise<void> {
    const inboxes = await readRecords<Inbox>(
      this.context.services.storage,
      KEY_PREFIX,
    );
    this.inboxes.setState(
      Object.fromEntries(inboxes.map(inbox => [inbox.id, inbox])),
    );
  }

  async removeOrphanedInboxes(): Promise<void> {
    const { accounts, services } = this.context;
    const orphanedIds = Object.keys(this.inboxes.getState()).filter(
      id => !accounts.getIdentity(id),
    );
    orphanedIds.forEach(id =>
      this.inboxes.setState(inboxes => omitKey(inboxes, id), true),
    );
    await removeRecords(services.storage, KEY_PREFIX, orphanedIds);
  }

  /** A failed request leaves the cached list, and the next sync tries again. */
  private async runRefresh(accountId: string): Promise<void> {
    const account = this.context.accounts.getAccount(accountId);
    if (!account || !this.context.device.getState().network.isConnected) {
      return;
    }
    try {
      await this.refreshInbox(account);
      await this.registration.sendToken(account);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
    }
  }

  private async refreshInbox(account: Account): Promise<void> {
    const { accounts, outbox, services } = this.context;
    const acknowledgedMarks = filterItems(
      outbox.getItems(),
      'markNotificationsRead',
    ).filter(mark => mark.accountId === account.id && !isPending(mark));
    const known = this.inboxes.getState()[account.id]?.notifications;
    const fetched = await fetchNotifications(account.api, known ?? []);
    // A server speaks only for the trips of its own account.
    const notifications = fetched.filter(
      ({ tripId }) => accounts.getTripIdentity(tripId)?.id === account.id,
    );
    if (!accounts.isCurrent(account)) {
      return;
    }
    if (JSON.stringify(notifications) !== JSON.stringify(known)) {
      const inbox = { id: account.id, notifications };
      await writeRecords(services.storage, KEY_PREFIX, [inbox]);
      this.inboxes.setState({ [account.id]: inbox });
    }
    await outbox.applyChange(() => ({ remove: acknowledgedMarks }));

    // The first list after signing in is history, not news.
    const knownIds = new Set((known ?? notifications).map(({ id }) => id));
    const arrived = notifications.filter(
      ({ id, read }) => !read && !knownIds.has(id),
    );
    this.feed.addMessages(arrived.reverse().map(toPushMessage));
  }
}
