import { StyleSheet } from 'react-native';

import { colors, radii, shadows, spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  mapArea: { flex: 1, minHeight: '38%' },
  overlay: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    pointerEvents: 'box-none',
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  // With large text the choices scroll, and the map keeps its share of the screen.
  choices: {
    flexGrow: 0,
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
