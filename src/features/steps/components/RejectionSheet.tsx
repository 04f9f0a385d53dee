import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet } from '../../../components';
import { spacing } from '../../../theme/tokens';
import type { Rejection } from '../rejections';
import { RejectionList } from './RejectionList';

interface RejectionSheetProps {
  rejections: Rejection[];
  onClose(): void;
}

export function RejectionSheet({ rejections, onClose }: RejectionSheetProps) {
  const { t } = useTranslation('steps');

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('rejection.title', { count: rejections.length })}
    >
      <View style={styles.content}>
        <RejectionList rejections={rejections} />
        <Button
          variant="tint"
          label={t('rejection.dismiss')}
          onPress={onClose}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, paddingBottom: 0, gap: spacing.xl },
});
