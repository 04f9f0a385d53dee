import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  fullText: { padding: spacing.lg, lineHeight: 24 },
});
