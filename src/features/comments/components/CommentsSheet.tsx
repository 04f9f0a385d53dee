import { useTranslation } from 'react-i18next';

import {
  awaitWithErrorToast,
  showErrorToast,
  useConfirm,
} from '../../../components';
import { useCurrentTimeMs } from '../../../components/remote';
import type { Viewer } from '../../../domain/permissions';
import type { Comment, Step } from '../../../domain/types';
import {
  useComments,
  useNetworkState,
  useServerInfo,
  useSyncClient,
} from '../../../hooks';
import { useCommentDraft } from '../hooks/useCommentDraft';
import { CommentsView, type CommentsViewProps } from './CommentsSheet.view';

interface CommentsSheetProps {
  step: Step;
  viewer: Viewer;
  isEnded: boolean;
  subtitle: string;
  isOpen: boolean;
  onClose(): void;
}

export function CommentsSheet({
  step,
  isEnded,
  isOpen,
  ...props
}: CommentsSheetProps) {
  const { tripId, id: stepId } = step;
  const { t } = useTranslation(['comments', 'common']);
  const client = useSyncClient();
  const confirm = useConfirm();
  const comments = useComments(tripId, stepId);
  const draft = useCommentDraft(step, isOpen);
  const nowMs = useCurrentTimeMs();
  const server = useServerInfo(tripId);
  const { isConnected } = useNetworkState();

  function getRestriction(): CommentsViewProps['restriction'] {
    if (isEnded) {
      return 'ended';
    }
    if (server?.isOutdated) {
      return 'outdated';
    }
    return isConnected ? null : 'offline';
  }

  async function deleteComment(comment: Comment) {
    const isConfirmed = await confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await client.comments
        .deleteComment(tripId, comment.id)
        .catch(showErrorToast);
    }
  }

  return (
    <CommentsView
      {...props}
      isOpen={isOpen && draft.initialText !== null}
      comments={comments}
      nowMs={nowMs}
      restriction={getRestriction()}
      draft={draft.initialText ?? ''}
      onDraftChange={draft.saveText}
      onSend={text =>
        awaitWithErrorToast(client.comments.addComment(tripId, stepId, text))
      }
      onDelete={deleteComment}
      onRetry={() =>
        client.outbox.retryAll({ tripId, stepId }).catch(showErrorToast)
      }
    />
  );
}
