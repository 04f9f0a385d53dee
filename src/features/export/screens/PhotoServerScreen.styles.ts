import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
  help: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
  permissions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    marginTop: spacing.sm,
  },
});
