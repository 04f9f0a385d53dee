import { useTranslation } from 'react-i18next';

import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** Restarting remounts the screens; stored trips and the outbox are untouched. */
export function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}
