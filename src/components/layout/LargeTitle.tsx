import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { FontScaleLimit } from '../basics/FontScaleLimit';
import { Text } from '../basics/Text';

interface LargeTitleProps {
  title: string;
  action?: ReactNode;
}

export function LargeTitle({ title, action }: LargeTitleProps) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>
      <FontScaleLimit>
        <Text variant="title" accessibilityRole="header" style={styles.title}>
          {title}
        </Text>
        {action}
      </FontScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
  },
  title: { flex: 1 },
});
