import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, QrCode, Text, useIsNarrow } from '../../../components';
import { PrivateAddressNote } from '../../../components/remote';
import { colors, radii, spacing } from '../../../theme/tokens';

interface LinkDetailsProps {
  url: string;
  onCopy(url: string): void;
}

export function LinkDetails({ url, onCopy }: LinkDetailsProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const isNarrow = useIsNarrow();

  return (
    <View style={[styles.details, isNarrow && styles.narrowDetails]}>
      <View style={styles.qrCode}>
        <QrCode
          size={isNarrow ? 148 : 196}
          value={url}
          accessibilityLabel={t('qrCode')}
        />
      </View>
      <Text variant="secondary" color={colors.textMuted} align="center">
        {t('explanation')}
      </Text>
      <View style={styles.link}>
        <Text variant="secondary" numberOfLines={1} style={styles.url}>
          {url.replace(/^https:\/\//, '')}
        </Text>
        <Button
          variant="secondary"
          size="small"
          icon={Copy}
          label={t('common:actions.copy')}
          accessibilityLabel={t('copyLink')}
          onPress={() => onCopy(url)}
          style={styles.copyButton}
        />
      </View>
      <PrivateAddressNote url={url} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { padding: spacing.lg, gap: spacing.lg },
  // Keeps the send button on screen.
  narrowDetails: { padding: spacing.md, gap: spacing.md },
  qrCode: { alignItems: 'center', paddingTop: spacing.sm },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  url: { flex: 1 },
  copyButton: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.control - spacing.xs,
  },
});
