import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  body: { flex: 1 },
  list: { padding: spacing.lg },
  summary: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  banner: { padding: spacing.lg, paddingBottom: 0 },
  skeleton: { padding: spacing.lg, gap: spacing.md },
  skeletonCard: { gap: spacing.md },
});
