import { formatByteSize, getErrorMessage, i18n } from '../../i18n';
import { joinLabels } from '../../i18n/journalLabels';
import type { OutboxEntry } from '../../sync';

const t = i18n.getFixedT(null, 'outbox');

export function getEntryTitle({ operation, media }: OutboxEntry): string {
  const isVideoUpload = operation === 'uploadMedia' && media?.kind === 'video';
  return t(`operations.${isVideoUpload ? 'uploadVideo' : operation}`);
}

export function getEntryDetail({ text, media }: OutboxEntry): string {
  const size = media?.byteSize ? formatByteSize(media.byteSize) : null;
  return joinLabels(text, size);
}

/** Says why the entry is not moving; null when its status says enough. */
export function getEntryReason(entry: OutboxEntry): string | null {
  switch (entry.status) {
    case 'needsLocation':
    case 'conflict':
      return t(`reasons.${entry.status}`);
    case 'failed':
    case 'retrying':
      return entry.failureCode === 'not_found'
        ? t('reasons.notFound')
        : getErrorMessage(entry.failureCode ?? 'unknown');
    default:
      return null;
  }
}

export function getDiscardWarning({ operation }: OutboxEntry): string {
  switch (operation) {
    case 'saveTrip':
      return t('discard.tripMessage');
    case 'createStep':
      return t('discard.stepMessage');
    case 'deleteTrip':
    case 'deleteStep':
    case 'deleteMedia':
    case 'deleteComment':
      return t('discard.deletionMessage');
    default:
      return t('discard.message');
  }
}
