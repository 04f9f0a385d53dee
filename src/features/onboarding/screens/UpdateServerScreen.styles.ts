import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  title: { marginTop: spacing.lg },
  steps: { gap: 20 },
});
