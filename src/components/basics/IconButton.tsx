import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, shadows } from '../../theme/tokens';
import type { IconComponent } from '../types';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  plain: { icon: colors.text, background: colors.transparent },
  muted: { icon: colors.textMuted, background: colors.transparent },
  primary: { icon: colors.onDark, background: colors.primary },
  tint: { icon: colors.primary, background: colors.primaryTrack },
  floating: { icon: colors.text, background: colors.card },
  onPhoto: { icon: colors.onDark, background: colors.photoControl },
};

interface IconButtonProps {
  icon: IconComponent;
  accessibilityLabel: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  isDisabled = false,
  style,
}: IconButtonProps) {
  const { icon, background } = VARIANT_COLORS[variant];

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: background },
        (variant === 'primary' || variant === 'floating') && styles.raised,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon size={22} color={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  raised: { boxShadow: shadows.floating },
  disabled: { opacity: 0.4 },
});
