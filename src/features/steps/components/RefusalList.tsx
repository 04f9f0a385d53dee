import FileX from 'lucide-react-native/icons/file-x';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { colors, spacing, tones } from '../../../theme/tokens';
import { getRefusalName, getRefusalReason, type Refusal } from '../refusals';

export function RefusalList({ refusals }: { refusals: Refusal[] }) {
  return (
    <View accessibilityRole="alert" aria-live="polite" style={styles.list}>
      {refusals.map((refusal, index) => (
        <View key={index} style={styles.row}>
          <FileX size={20} color={tones.danger.text} />
          <View style={styles.labels}>
            <Text
              variant="secondary"
              weight="semiBold"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {getRefusalName(refusal)}
            </Text>
            <Text variant="caption" color={colors.textSecondary}>
              {getRefusalReason(refusal)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  labels: { flex: 1 },
});
