import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '../../theme/tokens';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  feedback?: 'dim' | 'scale' | 'highlight';
  style?: StyleProp<ViewStyle>;
}

export function Touchable({
  feedback = 'dim',
  style,
  ...props
}: TouchableProps) {
  const isMotionReduced = useReducedMotion();
  const pressedStyle =
    feedback === 'scale' && isMotionReduced ? styles.dim : styles[feedback];

  return (
    <Pressable
      accessibilityRole="button"
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dim: { opacity: 0.6 },
  scale: { opacity: 0.88, transform: [{ scale: 0.98 }] },
  highlight: { backgroundColor: colors.page },
});
