import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, SkeletonGroup } from '../../../components';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../theme/tokens';

function CardSkeleton() {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Skeleton width={44} height={44} radius={radii.control} />
        <View style={styles.labels}>
          <Skeleton width="45%" height={14} />
          <Skeleton width="70%" height={12} />
        </View>
      </View>
      <Skeleton height={MIN_TOUCH_SIZE} radius={radii.control} />
    </Card>
  );
}

export function ExportSkeleton() {
  return (
    <SkeletonGroup style={styles.page}>
      <CardSkeleton />
      <CardSkeleton />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.lg, padding: spacing.lg },
  card: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1, gap: spacing.sm },
});
