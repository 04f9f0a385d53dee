import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows } from '../../theme/tokens';
import { Text } from '../basics/Text';

interface SelectionMarkProps {
  isSelected: boolean;
  /** The one-based position in the selection, shown instead of the tick. */
  order?: number;
}

export function SelectionMark({ isSelected, order }: SelectionMarkProps) {
  return (
    <View aria-hidden style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && order === undefined && (
        <Check size={14} strokeWidth={3} color={colors.onDark} />
      )}
      {isSelected && order !== undefined && (
        <Text
          variant="caption"
          weight="bold"
          color={colors.onDark}
          maxFontSizeMultiplier={1.2}
        >
          {order}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.onDark,
    backgroundColor: colors.photoMark,
    boxShadow: shadows.floating,
  },
  selected: { backgroundColor: colors.primary },
});
