import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components';

export function LimitedAccessBanner({ onExtend }: { onExtend(): void }) {
  const { t } = useTranslation('steps');

  return (
    <Banner
      tone="primary"
      icon={Images}
      title={t('picker.limited.title')}
      action={{ label: t('picker.limited.action'), onPress: onExtend }}
    />
  );
}
