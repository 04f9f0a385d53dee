import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';

import { Banner, usePermission } from '../../../components';
import { useSettings } from '../../../hooks';

export function NotificationOfferView({ onAccept }: { onAccept(): void }) {
  const { t } = useTranslation('notifications');

  return (
    <Banner
      icon={BellRing}
      title={t('offer.title')}
      message={t('offer.message')}
      action={{ label: t('offer.action'), onPress: onAccept }}
    />
  );
}

/** Renders only while the system can still ask for the permission. */
export function NotificationOffer() {
  const { notificationsEnabled } = useSettings();
  const { status, request } = usePermission('notifications');

  if (!notificationsEnabled || status !== 'requestable') {
    return null;
  }
  return <NotificationOfferView onAccept={request} />;
}
