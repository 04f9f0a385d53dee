import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme/tokens';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  sectionTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  firstSectionTitle: { paddingTop: spacing.xs },
});
