import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durationsMs, radii, spacing } from '../../theme/tokens';
import { FontScaleLimit } from '../basics/FontScaleLimit';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { useSheetPresentation } from './useSheetPresentation';

const ANIMATION = {
  duration: durationsMs.slow,
  easing: Easing.out(Easing.cubic),
};

export interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  /** Without snap points, the sheet fits its content and scrolls it. */
  snapPoints?: (string | number)[];
  children: ReactNode;
}

// The library's default parts announce untranslated labels, so the sheet hides
// them from screen readers and offers its own close button.
function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

export function Sheet({
  isOpen,
  onClose,
  title,
  subtitle,
  snapPoints,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const presentation = useSheetPresentation(isOpen, onClose);

  const dialogProps = {
    role: 'dialog',
    'aria-modal': true,
    'aria-label': title,
  } as const;

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <FontScaleLimit>
          <Text variant="headline" accessibilityRole="header" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color={colors.textMuted} numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </FontScaleLimit>
      </View>
      <IconButton
        icon={X}
        variant="muted"
        accessibilityLabel={t('actions.close')}
        onPress={onClose}
      />
    </View>
  );

  return (
    <BottomSheetModal
      {...presentation}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessible={false}
      animationConfigs={ANIMATION}
      snapPoints={snapPoints}
      enableDynamicSizing={!snapPoints}
      topInset={insets.top}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
    >
      {snapPoints ? (
        <View {...dialogProps} style={styles.fill}>
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            {...dialogProps}
            style={{ paddingBottom: Math.max(insets.bottom, spacing.md) }}
          >
            {header}
            {children}
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radii.photoCard,
    borderTopRightRadius: radii.photoCard,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  titles: { flex: 1, gap: 2 },
});
