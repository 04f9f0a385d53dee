import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { useFocusedInputScroll } from './useFocusedInputScroll';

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
  const { scrollRef, contentRef, onLayout } = useFocusedInputScroll();
  const paddingBottom = spacing.lg + (hasBottomInset ? insets.bottom : 0);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={onLayout}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        style={[styles.content, { paddingBottom }, contentStyle]}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
});
