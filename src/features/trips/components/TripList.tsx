import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '../../../components';
import type { Refresh } from '../../../components/remote';
import { compareTrips } from '../../../domain/tripSummary';
import type { TripListEntry } from '../../../sync';
import { colors, radii, spacing } from '../../../theme/tokens';
import {
  RUNNING_TRIP_CARD_HEIGHT,
  TRIP_CARD_HEIGHT,
  TripCard,
} from './TripCard';

export interface TripListProps extends Refresh {
  entries: TripListEntry[];
  today: string;
  onOpen(tripId: string): void;
  onOpenOutbox(tripId: string): void;
}

function Separator() {
  return <View style={styles.separator} />;
}

export function TripList({
  entries,
  isRefreshing,
  onRefresh,
  header,
  ...cardProps
}: TripListProps & { header?: ReactElement | null }) {
  const { today } = cardProps;
  const sortedEntries = useMemo(
    () =>
      [...entries].sort((first, second) =>
        compareTrips(first.trip, second.trip, today),
      ),
    [entries, today],
  );

  return (
    <FlashList
      data={sortedEntries}
      keyExtractor={entry => entry.trip.id}
      renderItem={({ item }) => <TripCard entry={item} {...cardProps} />}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      // A new trip at the top must come into view instead of pushing itself out.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      contentContainerStyle={styles.content}
    />
  );
}

function TripCardSkeleton({ height }: { height: number }) {
  return (
    <View style={[styles.skeletonCard, { height }]}>
      <Skeleton width="55%" height={22} style={styles.skeletonLine} />
      <Skeleton width="40%" height={14} style={styles.skeletonLine} />
    </View>
  );
}

export function TripListSkeleton() {
  return (
    <SkeletonGroup style={[styles.content, styles.skeleton]}>
      <TripCardSkeleton height={RUNNING_TRIP_CARD_HEIGHT} />
      <TripCardSkeleton height={TRIP_CARD_HEIGHT} />
      <TripCardSkeleton height={TRIP_CARD_HEIGHT} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  separator: { height: spacing.md },
  header: { paddingBottom: spacing.md },
  skeleton: { flex: 1, gap: spacing.md, overflow: 'hidden' },
  skeletonCard: {
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.photoCard,
    backgroundColor: colors.border,
  },
  skeletonLine: { backgroundColor: colors.borderStrong },
});
