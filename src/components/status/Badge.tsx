import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones, type Tone } from '../../theme/tokens';
import { Text } from '../basics/Text';
import type { IconComponent } from '../types';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  surface?: 'tint' | 'onPhoto' | 'white';
  dotColor?: string;
}

export function Badge({
  label,
  tone = 'neutral',
  icon: Icon,
  surface = 'tint',
  dotColor,
}: BadgeProps) {
  const color = surface === 'onPhoto' ? colors.onDark : tones[tone].text;
  const backgroundColor = {
    tint: tones[tone].background,
    onPhoto: colors.photoControl,
    white: colors.card,
  }[surface];

  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {dotColor !== undefined && (
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
      )}
      {Icon && <Icon size={14} color={color} />}
      <Text
        variant="caption"
        weight="semiBold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
