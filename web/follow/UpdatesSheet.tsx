import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { formatRelativeTime, joinLabels } from '../../src/i18n/journalLabels';
import type { AppNotification } from '../../src/sync/types';
import { Avatar } from '../components/Avatar';
import { Button } from '../components/Button';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { describeError, ErrorText } from '../components/ErrorText';
import { Message } from '../components/Message';
import { Sheet } from '../components/Sheet';
import { StoryLink } from '../components/StoryLink';
import { stopFollowing } from '../data/following';
import {
  markNotificationsAsRead,
  useNotificationStore,
} from '../data/notificationStore';
import { buildMediaUrl, pageData } from '../data/pageData';
import type { Follower } from '../data/visitorStore';
import { t } from '../strings';
import { EmailSection } from './EmailSection';

const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

interface NotificationRowProps {
  notification: AppNotification;
  onOpen(): void;
}

function NotificationRow({ notification, onOpen }: NotificationRowProps) {
  const { stepId, actorName, coverMediaId, commentText } = notification;
  const isComment = notification.type === 'new_comment';
  const titleKey = isComment ? 'newComment' : 'newStep';
  return (
    <li>
      <StoryLink
        className="notification"
        route={{ stepId, hasComments: isComment }}
        onClick={onOpen}
      >
        {coverMediaId ? (
          <img
            src={buildMediaUrl(coverMediaId, 'icon')}
            alt=""
            loading="lazy"
          />
        ) : (
          <Avatar name={actorName} />
        )}
        <div>
          <b>{t(`reader:updates.${titleKey}`, { name: actorName })}</b>
          {commentText && <p dir="auto">{commentText}</p>}
          <small>
            {joinLabels(
              notification.placeName,
              formatRelativeTime(notification.createdAt, Date.now()),
            )}
          </small>
        </div>
        {!notification.read && (
          <span
            className="notification__dot"
            role="img"
            aria-label={t('reader:updates.unread')}
          />
        )}
      </StoryLink>
    </li>
  );
}

interface UpdatesSheetProps {
  follower: Follower;
  onClose(): void;
}

export function UpdatesSheet({ follower, onClose }: UpdatesSheetProps) {
  const { notifications, error } = useNotificationStore();
  const [isStopping, setIsStopping] = useState(false);
  const unreadIds = notifications
    .filter(({ read }) => !read)
    .map(({ id }) => id);

  async function confirmStop(): Promise<void> {
    await stopFollowing(follower.id);
    onClose();
  }

  return (
    <Sheet
      title={t('reader:updates.title')}
      subtitle={t('reader:updates.subtitle', { name: follower.name })}
      onClose={onClose}
      footer={
        <div className="updates__actions">
          <Button variant="text" onClick={() => setIsStopping(true)}>
            {t('reader:follow.stop')}
          </Button>
          {unreadIds.length > 0 && (
            <Button
              variant="text"
              onClick={() => markNotificationsAsRead(unreadIds)}
            >
              {t('reader:updates.markAllRead')}
            </Button>
          )}
        </div>
      }
    >
      <div className="updates">
        {error && <ErrorText message={describeError(error)} />}
        {notifications.length === 0 ? (
          <Message
            title={t('reader:updates.emptyTitle')}
            message={t('reader:updates.emptyMessage')}
          />
        ) : (
          <ol className="updates__list">
            {notifications.map(notification => (
              <NotificationRow
                key={notification.id}
                notification={notification}
                onOpen={onClose}
              />
            ))}
          </ol>
        )}
        {pageData.emailEnabled && (
          <QueryClientProvider client={queryClient}>
            <EmailSection followerId={follower.id} />
          </QueryClientProvider>
        )}
      </div>
      {isStopping && (
        <ConfirmSheet
          title={t('reader:follow.stopTitle')}
          message={t('reader:follow.stopMessage')}
          confirmLabel={t('reader:follow.stop')}
          onConfirm={confirmStop}
          onClose={() => setIsStopping(false)}
        />
      )}
    </Sheet>
  );
}
