import { groupBy } from '../../domain/groupBy';
import { i18n } from '../../i18n';
import type {
  PushMessage,
  SystemNotification,
} from '../../platform/notifications';
import type { AppNotification } from '../../sync';
import { formatAction } from './notificationText';

/** A slow upload spreads one burst over many batches. */
export const BURST_WINDOW_MS = 60 * 60_000;

/** Oldest first, and never empty. */
type Group = (PushMessage | AppNotification)[];

function getGroupId({ type, tripId }: Group[number]): string {
  return `${type}/${tripId}`;
}

/** The unread notifications of group `groupId` in its current burst, oldest first. */
function listBurst(groupId: string, inbox: AppNotification[]): Group {
  const matches = inbox.filter(entry => getGroupId(entry) === groupId);
  const newestMs = Math.max(
    ...matches.map(({ createdAt }) => Date.parse(createdAt)),
  );
  return matches
    .filter(
      ({ read, createdAt }) =>
        !read && newestMs - Date.parse(createdAt) <= BURST_WINDOW_MS,
    )
    .reverse();
}

function describeSteps(group: Group): Omit<SystemNotification, 'id'> {
  const first = group[0]!;
  const { tripId, stepId, tripTitle, actorName } = first;
  const hasOneActor = group.every(entry => entry.actorName === actorName);
  const summary = i18n.t(
    `notifications:system.${hasOneActor ? 'stepsByAuthor' : 'steps'}`,
    { name: actorName, count: group.length },
  );
  return {
    title: tripTitle,
    body: group.length === 1 ? `${actorName} ${formatAction(first)}` : summary,
    target: { tripId, stepId },
  };
}

function describeComments(group: Group): Omit<SystemNotification, 'id'> {
  const latest = group.at(-1)!;
  const { tripId, stepId, tripTitle, actorName } = latest;
  const text = latest.commentText ?? '';
  const target = { tripId, stepId, commentId: latest.commentId ?? undefined };
  if (group.length === 1) {
    return {
      title: `${actorName} ${formatAction(latest)}`,
      body: text,
      target,
    };
  }
  return {
    title: i18n.t('notifications:system.comments', {
      count: group.length,
      tripTitle,
    }),
    body: i18n.t('notifications:system.latestComment', {
      name: actorName,
      text,
    }),
    target,
  };
}

/**
 * Gives one notification per trip and type. Its id is constant, so it replaces
 * that of an earlier batch, whose messages it counts from `inbox` (newest first).
 */
export function buildSystemNotifications(
  messages: PushMessage[],
  inbox: AppNotification[],
): SystemNotification[] {
  const messageIds = new Set(messages.map(({ id }) => id));
  return [...groupBy(messages, getGroupId)].map(([id, batch]) => {
    const earlier = listBurst(id, inbox).filter(
      entry => !messageIds.has(entry.id),
    );
    const group = [...earlier, ...batch];
    return batch[0]?.type === 'new_step'
      ? { id, ...describeSteps(group), isSilent: earlier.length > 0 }
      : { id, ...describeComments(group) };
  });
}
