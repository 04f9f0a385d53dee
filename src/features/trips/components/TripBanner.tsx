import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import ServerCog from 'lucide-react-native/icons/server-cog';
import ServerOff from 'lucide-react-native/icons/server-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';
import { getErrorMessage } from '../../../i18n';
import type { TripNotice } from '../tripNotice';

const APPEARANCES = {
  ended: { icon: Link2Off, tone: 'warning' },
  outdated: { icon: ServerCog, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'neutral' },
  failed: { icon: CircleAlert, tone: 'danger' },
  refreshFailed: { icon: ServerOff, tone: 'neutral' },
} as const;

interface TripBannerProps {
  notice: TripNotice;
  isFloating?: boolean;
  /** One short line, for a small map where more would cover pins. */
  isCompact?: boolean;
  onRetry?(): void;
  onOpenUpdateGuide?(): void;
}

export function TripBanner({
  notice,
  isFloating,
  isCompact = false,
  onRetry,
  onOpenUpdateGuide,
}: TripBannerProps) {
  const { t } = useTranslation(['trips', 'common']);
  const isRetryable =
    notice.type === 'failed' || notice.type === 'refreshFailed';

  function getLabels() {
    switch (notice.type) {
      case 'offline':
        return {
          title: t('banner.offline.title'),
          message: t('banner.offline.message', {
            count: notice.unsentStepCount,
          }),
        };
      case 'refreshFailed':
        return {
          title: t('banner.refreshFailed'),
          message: getErrorMessage(notice.errorCode),
        };
      default:
        return {
          title: t(`banner.${notice.type}.title`),
          message: t(`banner.${notice.type}.message`),
        };
    }
  }

  function getCompactLabels() {
    // The retry button takes a part of the line.
    return isRetryable
      ? { title: t(`banner.shortTitles.${notice.type}`) }
      : { title: getLabels().title };
  }

  return (
    <Banner
      {...APPEARANCES[notice.type]}
      {...(isCompact ? getCompactLabels() : getLabels())}
      isFloating={isFloating}
      onPress={notice.type === 'outdated' ? onOpenUpdateGuide : undefined}
      action={
        isRetryable && onRetry
          ? { label: t('common:actions.retry'), onPress: onRetry }
          : undefined
      }
    />
  );
}
