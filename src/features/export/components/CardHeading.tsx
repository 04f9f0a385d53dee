import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  IconTile,
  Text,
  WrappingRow,
  type IconComponent,
} from '../../../components';
import { colors, spacing } from '../../../theme/tokens';

interface CardHeadingProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  /** Shows a Stop button. */
  stop?: { accessibilityLabel: string; onPress(): void };
}

export function CardHeading({ icon, title, subtitle, stop }: CardHeadingProps) {
  const { t } = useTranslation('export');

  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <WrappingRow
        trailing={
          stop && (
            <Button {...stop} label={t('stop')} variant="text" size="small" />
          )
        }
      >
        <Text weight="semiBold" accessibilityRole="header">
          {title}
        </Text>
        <Text variant="secondary" color={colors.textMuted}>
          {subtitle}
        </Text>
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
