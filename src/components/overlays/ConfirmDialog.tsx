import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme/tokens';
import { Button } from '../basics/Button';
import { FontScaleLimit } from '../basics/FontScaleLimit';
import { Text } from '../basics/Text';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const { t } = useTranslation();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.group}
          >
            <Text variant="heading" accessibilityRole="header">
              {title}
            </Text>
            <Text color={colors.textSecondary}>{message}</Text>
          </ScrollView>
          <View style={styles.group}>
            <FontScaleLimit>
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                onPress={onConfirm}
              />
              <Button
                label={cancelLabel ?? t('actions.cancel')}
                variant="secondary"
                onPress={onCancel}
              />
            </FontScaleLimit>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 344,
    maxHeight: '85%',
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.photoCard,
    backgroundColor: colors.card,
  },
  group: { gap: spacing.sm },
});
