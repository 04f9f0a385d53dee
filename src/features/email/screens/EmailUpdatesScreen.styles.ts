import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  actions: {
    gap: spacing.sm,
  },
  skeleton: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxl,
  },
});
