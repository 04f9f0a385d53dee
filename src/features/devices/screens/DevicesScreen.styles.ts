import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  recoveryCard: { gap: spacing.md, marginTop: spacing.sm },
  recoveryTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  recoveryLabels: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
