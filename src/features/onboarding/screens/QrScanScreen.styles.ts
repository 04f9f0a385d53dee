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
  aboveFrame: { flex: 2 },
  belowFrame: { flex: 3 },
  hint: {
    maxWidth: 320,
    marginTop: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
});
