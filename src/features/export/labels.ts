import { MS_PER_MINUTE } from '../../domain/days';
import { formatByteSize, getErrorMessage, i18n } from '../../i18n';
import type { Failure } from './jobs/failures';

const MAX_MINUTES_SHOWN = 90;

/** A line break must not separate the number from its unit. */
export function formatUnbrokenSize(byteSize: number): string {
  return formatByteSize(byteSize).replace(' ', '\u00a0');
}

export function formatFailure(failure: Failure): string {
  switch (failure.code) {
    case 'tripServer':
      return getErrorMessage(failure.apiCode);
    case 'phoneFull':
      return i18n.t('export:failures.phoneFull', {
        size: formatUnbrokenSize(failure.shortfallBytes),
      });
    case 'libraryRefused':
      return i18n.t('export:failures.libraryRefused', { count: failure.count });
    case 'missingPermission':
      return i18n.t('export:failures.missingPermission', {
        count: failure.permissions.length,
        names: failure.permissions.join(', '),
      });
    default:
      return i18n.t(`export:failures.${failure.code}`);
  }
}

/** "10 photos and 2 videos", without a kind that the trip lacks. */
export function formatContents(photoCount: number, videoCount: number): string {
  const photos = i18n.t('export:photoCount', { count: photoCount });
  const videos = i18n.t('export:videoCount', { count: videoCount });
  if (photoCount > 0 && videoCount > 0) {
    return i18n.t('export:photosAndVideos', { photos, videos });
  }
  return videoCount > 0 ? videos : photos;
}

export function formatRemainingTime(remainingMs: number): string {
  const minutes = Math.max(1, Math.round(remainingMs / MS_PER_MINUTE));
  return minutes <= MAX_MINUTES_SHOWN
    ? i18n.t('export:progress.minutesLeft', { count: minutes })
    : i18n.t('export:progress.hoursLeft', { count: Math.round(minutes / 60) });
}
