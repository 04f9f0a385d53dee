import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

export function TripMissingState({ onBack }: { onBack(): void }) {
  const { t } = useTranslation('trips');

  return (
    <EmptyState
      illustration="route"
      title={t('view.missing.title')}
      message={t('view.missing.message')}
      action={{ label: t('view.missing.action'), onPress: onBack }}
    />
  );
}
