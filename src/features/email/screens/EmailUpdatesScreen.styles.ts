import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    marginBottom: spacing.sm,
  },
  summary: {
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
