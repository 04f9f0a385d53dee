import { Bell } from 'lucide-react';
import { Suspense, useState } from 'react';

import { Button } from '../components/Button';
import {
  selectUnreadCount,
  useNotificationStore,
} from '../data/notificationStore';
import { selectFollower, useVisitorStore } from '../data/visitorStore';
import { FollowSheets } from '../lazyComponents';
import { t } from '../strings';

/** "Follow" for a link reader, the bell for a follower. */
export function FollowButton() {
  const follower = useVisitorStore(selectFollower);
  const unreadCount = useNotificationStore(selectUnreadCount);
  const [isOpen, setIsOpen] = useState(false);
  const hasUnread = follower !== null && unreadCount > 0;
  return (
    <>
      <Button
        icon={Bell}
        variant={follower ? 'tint' : 'primary'}
        aria-haspopup="dialog"
        aria-label={
          hasUnread
            ? t('reader:updates.actionUnread', { count: unreadCount })
            : undefined
        }
        onClick={() => setIsOpen(true)}
      >
        {t(follower ? 'reader:updates.action' : 'reader:follow.action')}
        {hasUnread && <span className="count">{unreadCount}</span>}
      </Button>
      {isOpen && (
        <Suspense fallback={<div className="loading-overlay" />}>
          <FollowSheets follower={follower} onClose={() => setIsOpen(false)} />
        </Suspense>
      )}
    </>
  );
}
