import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet, Text } from '../../../components';
import { colors, spacing } from '../../../theme/tokens';

export type RemovalChoice = 'keepLink' | 'newLink';

interface FollowerRemovalSheetProps {
  isOpen: boolean;
  name: string;
  pendingChoice: RemovalChoice | null;
  onRemove(choice: RemovalChoice): void;
  onClose(): void;
}

export function FollowerRemovalSheet({
  name,
  pendingChoice,
  onRemove,
  ...sheetProps
}: FollowerRemovalSheetProps) {
  const { t } = useTranslation('stats');

  return (
    <Sheet {...sheetProps} title={t('removal.title', { name })}>
      <View style={styles.content}>
        <Text>{t('removal.message', { name })}</Text>
        <Text variant="secondary" color={colors.textSecondary}>
          {t('removal.newLinkMessage')}
        </Text>
        <View style={styles.buttons}>
          <Button
            variant="danger"
            label={t('removal.remove')}
            isBusy={pendingChoice === 'keepLink'}
            isDisabled={pendingChoice === 'newLink'}
            onPress={() => onRemove('keepLink')}
          />
          <Button
            variant="secondary"
            label={t('removal.removeWithNewLink')}
            isBusy={pendingChoice === 'newLink'}
            isDisabled={pendingChoice === 'keepLink'}
            onPress={() => onRemove('newLink')}
          />
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg, paddingBottom: spacing.xs },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
});
