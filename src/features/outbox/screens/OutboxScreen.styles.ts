import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  notice: { marginTop: spacing.lg },
  tripTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
