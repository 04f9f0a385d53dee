import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  header: { gap: spacing.lg },
});
