import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { useFontScale } from '../basics/FontScaleLimit';

/** In points, at the default text size. */
const MIN_LABEL_WIDTH = 104;

interface WrappingRowProps {
  /** Moves below the labels when it would leave them less than `MIN_LABEL_WIDTH`. */
  trailing?: ReactNode;
  children: ReactNode;
}

/** Labels beside a badge or a button. Takes the free width of a parent row. */
export function WrappingRow({ trailing, children }: WrappingRowProps) {
  const flexBasis = MIN_LABEL_WIDTH * useFontScale();

  return (
    <View style={styles.row}>
      <View style={[styles.labels, { flexBasis }]}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  labels: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
