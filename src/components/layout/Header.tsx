import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { FontScaleLimit, useFontScale } from '../basics/FontScaleLimit';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';

export const HEADER_BAR_HEIGHT = 56;

const BACK_ICONS = { back: ChevronLeft, close: X };

export interface HeaderProps {
  title?: string;
  subtitle?: ReactNode;
  onBack?(): void;
  backIcon?: keyof typeof BACK_ICONS;
  action?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  backIcon = 'back',
  action,
}: HeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasLargeText = useFontScale() > 1;
  // Equal widths on both sides centre the title, unless large text needs the room.
  const slotStyle = action && !hasLargeText ? styles.wideSlot : styles.slot;

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <FontScaleLimit>
        <View style={styles.bar}>
          <View style={slotStyle}>
            {onBack && (
              <IconButton
                icon={BACK_ICONS[backIcon]}
                accessibilityLabel={t(`actions.${backIcon}`)}
                onPress={onBack}
              />
            )}
          </View>
          <View style={styles.titles}>
            {title !== undefined && (
              <Text
                variant="headline"
                align="center"
                accessibilityRole="header"
                numberOfLines={2}
              >
                {title}
              </Text>
            )}
            <View style={styles.subtitle}>{subtitle}</View>
          </View>
          <View style={[slotStyle, styles.actionSlot]}>{action}</View>
        </View>
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  bar: {
    minHeight: HEADER_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  wideSlot: { minWidth: 76 },
  slot: { minWidth: MIN_TOUCH_SIZE },
  actionSlot: { alignItems: 'flex-end', paddingRight: spacing.xs },
  titles: { flex: 1, paddingVertical: spacing.xs },
  subtitle: { alignItems: 'center' },
});
