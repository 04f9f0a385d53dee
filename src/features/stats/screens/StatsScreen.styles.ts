import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.lg },
  list: { paddingHorizontal: spacing.lg },
  sectionTitle: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
