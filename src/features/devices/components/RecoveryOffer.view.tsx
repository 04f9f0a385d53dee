import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, IconTile, Text } from '../../../components';
import { colors, spacing } from '../../../theme/tokens';

interface RecoveryOfferViewProps {
  isBusy: boolean;
  onAccept(): void;
  onDismiss(): void;
}

export function RecoveryOfferView({
  isBusy,
  onAccept,
  onDismiss,
}: RecoveryOfferViewProps) {
  const { t } = useTranslation('devices');

  return (
    <Card isPadded={false} style={styles.card}>
      <IconTile icon={LifeBuoy} />
      <View style={styles.content}>
        <Text weight="semiBold">{t('offer.title')}</Text>
        <Text variant="secondary" color={colors.textMuted}>
          {t('offer.message')}
        </Text>
        <View style={styles.buttons}>
          <Button
            variant="text"
            size="small"
            label={t('offer.accept')}
            isBusy={isBusy}
            onPress={onAccept}
          />
          <Button
            variant="text"
            size="small"
            label={t('offer.dismiss')}
            isDisabled={isBusy}
            onPress={onDismiss}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
    paddingBottom: 0,
  },
  content: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginLeft: -spacing.xs,
  },
});
