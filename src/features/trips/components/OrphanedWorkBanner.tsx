import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';

interface OrphanedWorkBannerProps {
  tripTitle: string;
  onPress(): void;
}

/** Points to unsent work whose trip has left the list, and with it its sync badge. */
export function OrphanedWorkBanner({
  tripTitle,
  onPress,
}: OrphanedWorkBannerProps) {
  const { t } = useTranslation('trips');
  return (
    <Banner
      icon={CircleAlert}
      tone="danger"
      title={t('banner.failed.title')}
      message={t('banner.orphanedWork', { title: tripTitle })}
      onPress={onPress}
    />
  );
}
