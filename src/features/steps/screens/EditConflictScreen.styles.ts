import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  choices: { gap: spacing.md },
  choice: {
    padding: spacing.lg,
    gap: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChoice: {
    padding: spacing.lg - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  choiceHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  choiceTitle: { flex: 1 },
});
