import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';

interface ScreenScrollProps {
  /** False when a tab bar or a footer already clears the home indicator. */
  hasBottomInset?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScreenScroll({
  hasBottomInset = true,
  refreshControl,
  contentStyle,
  children,
}: ScreenScrollProps) {
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.lg + (hasBottomInset ? insets.bottom : 0);

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
});
