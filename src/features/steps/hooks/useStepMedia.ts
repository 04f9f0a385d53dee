import { useTranslation } from 'react-i18next';

import { showErrorToast, useConfirm } from '../../../components';
import type { Step } from '../../../domain/types';
import { usePendingMedia, useSyncClient } from '../../../hooks';
import { updatePlacement } from '../actions/updatePlacement';
import type { EditorMedia } from '../components/MediaTile';

interface StepMedia {
  media: EditorMedia[];
  moveMedia(mediaId: string, targetIndex: number): void;
  removeMedia(mediaId: string): void;
  retryMedia(): void;
}

export function useStepMedia(step: Step): StepMedia {
  const { t } = useTranslation(['steps', 'common']);
  const client = useSyncClient();
  const confirm = useConfirm();
  const { tripId, id: stepId } = step;
  const pendingMedia = usePendingMedia(stepId);

  const findPending = (mediaId: string) =>
    pendingMedia.find(pending => pending.mediaId === mediaId);

  async function moveMedia(mediaId: string, targetIndex: number) {
    const mediaIds = step.media
      .map(({ id }) => id)
      .filter(id => id !== mediaId);
    mediaIds.splice(targetIndex, 0, mediaId);
    await client.steps.reorderMedia(tripId, stepId, mediaIds);
    await updatePlacement(client, { tripId, stepId });
  }

  async function removeMedia(mediaId: string) {
    // An uploaded medium may have no other copy; a pending one was just picked.
    const isConfirmed =
      findPending(mediaId) !== undefined ||
      (await confirm({
        title: t('media.removeTitle'),
        message: t('media.removeMessage'),
        confirmLabel: t('common:actions.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await client.steps.removeMedia(tripId, stepId, mediaId);
      await updatePlacement(client, { tripId, stepId });
    }
  }

  return {
    media: step.media.map(media => {
      const pending = findPending(media.id);
      return {
        ...media,
        isImporting: Boolean(pending?.isImporting && !pending.failureCode),
        failureCode: pending?.failureCode ?? media.failureCode ?? null,
        canRetry: Boolean(pending?.failureCode),
      };
    }),
    moveMedia: (mediaId, targetIndex) => {
      moveMedia(mediaId, targetIndex).catch(showErrorToast);
    },
    removeMedia: mediaId => {
      removeMedia(mediaId).catch(showErrorToast);
    },
    retryMedia: () => {
      client.outbox.retryAll({ tripId, stepId }).catch(showErrorToast);
    },
  };
}
