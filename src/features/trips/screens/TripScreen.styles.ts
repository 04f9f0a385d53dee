import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  overlays: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
  top: {
    gap: 10,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  bottom: { flexShrink: 1, pointerEvents: 'box-none' },
  addStep: { position: 'absolute', right: spacing.md },
});
