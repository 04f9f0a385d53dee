import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { colors, radii, spacing } from '../../../theme/tokens';

interface GuideStepProps {
  number: number;
  title: string;
  body: string;
  children?: ReactNode;
}

export function GuideStep({ number, title, body, children }: GuideStepProps) {
  return (
    <View style={styles.step}>
      <View style={styles.number}>
        <Text
          variant="secondary"
          weight="bold"
          color={colors.primary}
          maxFontSizeMultiplier={1.3}
        >
          {number}
        </Text>
      </View>
      <View style={styles.content}>
        <Text weight="semiBold">{title}</Text>
        <Text variant="secondary" color={colors.textSecondary}>
          {body}
        </Text>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTrack,
  },
  content: { flex: 1, paddingTop: 1 },
});
