import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet } from '../../../components';
import { spacing } from '../../../theme/tokens';
import type { Refusal } from '../refusals';
import { RefusalList } from './RefusalList';

interface RefusalSheetProps {
  refusals: Refusal[];
  onClose(): void;
}

export function RefusalSheet({ refusals, onClose }: RefusalSheetProps) {
  const { t } = useTranslation('steps');

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('refusal.title', { count: refusals.length })}
    >
      <View style={styles.content}>
        <RefusalList refusals={refusals} />
        <Button variant="tint" label={t('refusal.dismiss')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: 0, gap: spacing.xl },
});
