import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { colors, spacing } from '../../../theme/tokens';

const COUNT_ICONS = [
  ['commentCount', MessageCircle],
  ['viewCount', Eye],
] as const;

interface StepCountsProps {
  commentCount: number;
  viewCount: number;
}

/** A count of 0 is left out. */
export function StepCounts(counts: StepCountsProps) {
  const { t } = useTranslation('trips');

  return (
    <View style={styles.row}>
      {COUNT_ICONS.filter(([name]) => counts[name] > 0).map(([name, Icon]) => (
        <View
          key={name}
          accessible
          role="img"
          aria-label={t(`view.${name}`, { count: counts[name] })}
          style={styles.count}
        >
          <Icon size={15} color={colors.textMuted} />
          <Text variant="caption" weight="medium" color={colors.textMuted}>
            {counts[name].toLocaleString()}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, pointerEvents: 'none' },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
