import './CommentsSheet.css';

import { Trash2 } from 'lucide-react';
import { useEffect, useRef, useState } from 'react';

import { canDeleteComment } from '../../src/domain/permissions';
import type { Comment } from '../../src/domain/types';
import { formatRelativeTime } from '../../src/i18n/journalLabels';
import { Avatar } from '../components/Avatar';
import { IconButton } from '../components/Button';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { Message } from '../components/Message';
import { Sheet } from '../components/Sheet';
import { removeComment } from '../data/stepCommands';
import { selectFollower, useVisitorStore } from '../data/visitorStore';
import { t } from '../strings';
import { CommentForm } from './CommentForm';

interface CommentRowProps {
  comment: Comment;
  onDelete?(): void;
}

function CommentRow({ comment, onDelete }: CommentRowProps) {
  const { authorName, createdAt } = comment;
  return (
    <li className="comment">
      <Avatar name={authorName} />
      <div>
        <p className="comment__meta">
          <bdi>{authorName}</bdi>
          {comment.authorKind === 'user' && (
            <span className="badge">{t('comments:authorBadge')}</span>
          )}
          <time dateTime={createdAt}>
            {formatRelativeTime(createdAt, Date.now())}
          </time>
        </p>
        <p className="prose" dir="auto">
          {comment.text}
        </p>
      </div>
      {onDelete && (
        <IconButton
          icon={Trash2}
          label={t('comments:delete', { name: authorName })}
          onClick={onDelete}
        />
      )}
    </li>
  );
}

interface CommentsSheetProps {
  stepId: string;
  subtitle: string;
  /** Oldest first. */
  comments: Comment[];
  onClose(): void;
}

export function CommentsSheet({
  stepId,
  subtitle,
  comments,
  onClose,
}: CommentsSheetProps) {
  const followerId = useVisitorStore(selectFollower)?.id ?? null;
  const [deletingId, setDeletingId] = useState<string | null>(null);
  const listRef = useRef<HTMLOListElement>(null);
  const lastCommentId = comments[comments.length - 1]?.id;

  useEffect(() => {
    listRef.current?.lastElementChild?.scrollIntoView({ block: 'nearest' });
  }, [lastCommentId]);

  return (
    <Sheet
      title={t('comments:title')}
      subtitle={subtitle}
      variant="panel"
      footer={<CommentForm key={stepId} stepId={stepId} />}
      onClose={onClose}
    >
      {comments.length === 0 ? (
        <Message
          title={t('comments:emptyTitle')}
          message={t('comments:emptyMessage')}
        />
      ) : (
        <ol ref={listRef} className="comment-list" aria-live="polite">
          {comments.map(comment => (
            <CommentRow
              key={comment.id}
              comment={comment}
              onDelete={
                canDeleteComment({ role: 'follower', id: followerId }, comment)
                  ? () => setDeletingId(comment.id)
                  : undefined
              }
            />
          ))}
        </ol>
      )}
      {deletingId && (
        <ConfirmSheet
          title={t('comments:deleteTitle')}
          message={t('comments:deleteMessage')}
          confirmLabel={t('actions.delete')}
          onConfirm={() => removeComment(deletingId)}
          onClose={() => setDeletingId(null)}
        />
      )}
    </Sheet>
  );
}
