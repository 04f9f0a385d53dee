import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  content: { gap: spacing.md },
  skeletonDetails: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    paddingTop: spacing.xl,
  },
});
