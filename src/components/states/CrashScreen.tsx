import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '../layout/Screen';
import { EmptyState } from './EmptyState';

/** Restarting remounts the screens; stored trips and the outbox are untouched. */
export function CrashScreen({ onRestart }: { onRestart(): void }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <View style={{ height: insets.top }} />
      <EmptyState
        illustration="error"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </Screen>
  );
}
