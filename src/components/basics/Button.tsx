import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  colors,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
  tones,
} from '../../theme/tokens';
import type { Action } from '../types';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { content: colors.onDark, background: colors.primary },
  secondary: { content: colors.text, background: colors.card },
  tint: { content: colors.primary, background: colors.primaryTint },
  danger: { content: colors.onDark, background: tones.danger.text },
  text: { content: colors.primary, background: colors.transparent },
  dangerText: { content: tones.danger.text, background: colors.transparent },
};

interface ButtonProps extends Action {
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'small';
  /** Shows a spinner and ignores presses, so a double tap submits once. */
  isBusy?: boolean;
  isDisabled?: boolean;
  isFloating?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon: Icon,
  onPress,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  isDisabled = false,
  isFloating = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { content, background } = VARIANT_COLORS[variant];
  const isTextOnly = background === colors.transparent;

  return (
    <Touchable
      feedback={isTextOnly ? 'dim' : 'scale'}
      accessibilityLabel={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        { backgroundColor: background },
        variant === 'secondary' && styles.outlined,
        isTextOnly && styles.textOnly,
        isFloating && styles.floating,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={content} />}
      {!isBusy && Icon && (
        <Icon size={size === 'large' ? 20 : 18} color={content} />
      )}
      <Text
        weight="semiBold"
        color={content}
        align="center"
        style={[styles.label, size === 'small' && styles.smallLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  large: { minHeight: 52, paddingHorizontal: spacing.xl },
  small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg },
  outlined: { borderWidth: 1, borderColor: colors.borderStrong },
  textOnly: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
  floating: {
    minHeight: 48,
    paddingHorizontal: 18,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
  disabled: { opacity: 0.4 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 15 },
});
