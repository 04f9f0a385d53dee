import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { colors, spacing } from '../../../theme/tokens';

interface FormIntroProps {
  title: string;
  subtitle: string;
}

export function FormIntro({ title, subtitle }: FormIntroProps) {
  return (
    <View style={styles.intro}>
      <Text variant="title" accessibilityRole="header">
        {title}
      </Text>
      <Text color={colors.textMuted}>{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 6, paddingTop: spacing.sm },
});
