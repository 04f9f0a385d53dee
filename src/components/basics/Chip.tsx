import { StyleSheet, View } from 'react-native';

import {
  colors,
  MIN_TOUCH_SIZE,
  radii,
  shadows,
  spacing,
} from '../../theme/tokens';
import type { Action } from '../types';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  isSelected?: boolean;
  isFloating?: boolean;
}

export function Chip({
  label,
  icon: Icon,
  onPress,
  isSelected = false,
  isFloating = false,
}: ChipProps) {
  const color = isSelected ? colors.onDark : colors.textSecondary;

  return (
    <Touchable
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          isFloating && styles.floating,
          isSelected && styles.selected,
        ]}
      >
        {Icon && <Icon size={16} color={color} />}
        <Text variant="secondary" weight="semiBold" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 5,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  floating: { borderColor: colors.card, boxShadow: shadows.floating },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
