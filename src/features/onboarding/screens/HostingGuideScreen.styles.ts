import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  intro: { paddingHorizontal: spacing.xs },
  steps: { gap: 20 },
  tip: { padding: spacing.lg },
});
