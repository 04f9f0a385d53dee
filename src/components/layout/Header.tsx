import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';

const BACK_ICONS = { back: ChevronLeft, close: X };

export interface HeaderProps {
  title?: string;
  onBack?(): void;
  backIcon?: keyof typeof BACK_ICONS;
  action?: ReactNode;
}

export function Header({
  title,
  onBack,
  backIcon = 'back',
  action,
}: HeaderProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  // Equal widths on both sides keep the title centred.
  const slotStyle = action ? styles.wideSlot : styles.slot;

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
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
        {title !== undefined && (
          <Text
            variant="headline"
            align="center"
            accessibilityRole="header"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.title}
          >
            {title}
          </Text>
        )}
        <View style={[slotStyle, styles.actionSlot]}>{action}</View>
      </View>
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
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  slot: { minWidth: MIN_TOUCH_SIZE },
  wideSlot: { minWidth: 76 },
  actionSlot: { alignItems: 'flex-end', paddingRight: spacing.xs },
  title: { flex: 1 },
});
