import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones } from '../../theme/tokens';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { WrappingRow } from '../layout/WrappingRow';
import type { IconComponent } from '../types';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  onPress?(): void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  isStrong?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  value,
  trailing,
  onPress,
  isDestructive = false,
  hasChevron = onPress !== undefined && !isDestructive,
  isStrong = false,
  accessibilityLabel,
}: ListRowProps) {
  const dangerColor = isDestructive ? tones.danger.text : undefined;
  const content = (
    <>
      {Icon && <Icon size={20} color={dangerColor ?? colors.textSecondary} />}
      {leading}
      <WrappingRow trailing={trailing}>
        <View style={styles.labels}>
          <View style={styles.titles}>
            <Text
              weight={isStrong ? 'semiBold' : 'regular'}
              color={dangerColor}
            >
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="secondary" color={colors.textMuted}>
                {subtitle}
              </Text>
            )}
          </View>
          {value !== undefined && (
            <Text
              variant="secondary"
              color={colors.textMuted}
              style={styles.value}
            >
              {value}
            </Text>
          )}
        </View>
      </WrappingRow>
      {hasChevron && <ChevronRight size={18} color={colors.textMuted} />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      feedback="highlight"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  // The value wraps below the title when both do not fit on one line.
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
