import { StyleSheet, View } from 'react-native';

import {
  Card,
  IconTile,
  InlineMessage,
  ProgressBar,
  Text,
  type IconComponent,
} from '../../../components';
import { colors, spacing } from '../../../theme/tokens';

interface UsageCardProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  usedFraction: number;
  warning?: string;
}

export function UsageCard({
  icon,
  title,
  subtitle,
  usedFraction,
  warning,
}: UsageCardProps) {
  const tone = warning ? 'danger' : 'primary';

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.labels}>
          <Text weight="semiBold">{title}</Text>
          <Text variant="secondary" color={colors.textMuted}>
            {subtitle}
          </Text>
        </View>
      </View>
      <ProgressBar
        fraction={usedFraction}
        tone={tone}
        accessibilityLabel={title}
      />
      {warning !== undefined && (
        <InlineMessage tone="danger" message={warning} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
