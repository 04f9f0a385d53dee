import FileX from 'lucide-react-native/icons/file-x';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { colors, spacing, tones } from '../../../theme/tokens';
import {
  getRejectionName,
  getRejectionReason,
  type Rejection,
} from '../rejections';

export function RejectionList({ rejections }: { rejections: Rejection[] }) {
  return (
    <View accessibilityRole="alert" aria-live="polite" style={styles.list}>
      {rejections.map((rejection, index) => (
        <View key={index} style={styles.row}>
          <FileX size={20} color={tones.danger.text} />
          <View style={styles.labels}>
            <Text
              variant="secondary"
              weight="semiBold"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {getRejectionName(rejection)}
            </Text>
            <Text variant="caption" color={colors.textSecondary}>
              {getRejectionReason(rejection)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
