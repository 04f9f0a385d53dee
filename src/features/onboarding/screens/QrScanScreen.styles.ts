import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  overlay: { flex: 1, padding: spacing.lg, pointerEvents: 'box-none' },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    pointerEvents: 'none',
  },
  hint: {
    maxWidth: 280,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
});
