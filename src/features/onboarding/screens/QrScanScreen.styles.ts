import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  overlay: { flex: 1, padding: spacing.lg, pointerEvents: 'box-none' },
  target: {
    flex: 1,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // Fixed shares keep the frame still when the hint changes.
  aboveFrame: { flex: 1 },
  belowFrame: { flex: 2 },
  hint: {
    maxWidth: 320,
    marginTop: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
});
