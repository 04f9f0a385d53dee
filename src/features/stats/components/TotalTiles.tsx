import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Card,
  Skeleton,
  SkeletonGroup,
  Text,
  useIsNarrow,
} from '../../../components';
import { colors, radii, spacing } from '../../../theme/tokens';

const MIN_TILE_WIDTH = 88;
const TOTAL_NAMES = ['followers', 'views', 'comments'] as const;
const NUMBER_VARIANTS = {
  regular: { short: 'title', long: 'heading' },
  narrow: { short: 'heading', long: 'headline' },
} as const;

type Totals = Record<(typeof TOTAL_NAMES)[number], number>;

export function TotalTiles(totals: Totals) {
  const { t } = useTranslation('stats');
  const minWidth = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const hasLongNumber = Math.max(...Object.values(totals)) >= 10_000;
  const isNarrow = useIsNarrow();
  const variants = NUMBER_VARIANTS[isNarrow ? 'narrow' : 'regular'];

  return (
    <View style={styles.row}>
      {TOTAL_NAMES.map(name => {
        const value = totals[name].toLocaleString();
        const label = t(`totals.${name}`, { count: totals[name] });
        return (
          <Card key={name} isPadded={false} style={[styles.tile, { minWidth }]}>
            <View
              accessible
              role="img"
              aria-label={`${value} ${label}`}
              style={[
                styles.labels,
                (isNarrow || hasLongNumber) && styles.compactLabels,
              ]}
            >
              <Text variant={hasLongNumber ? variants.long : variants.short}>
                {value}
              </Text>
              <Text variant="secondary" color={colors.textMuted}>
                {label}
              </Text>
            </View>
          </Card>
        );
      })}
    </View>
  );
}

export function TotalTilesSkeleton() {
  return (
    <SkeletonGroup style={styles.row}>
      {TOTAL_NAMES.map(name => (
        <Skeleton
          key={name}
          height={84}
          radius={radii.card}
          style={styles.tile}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  // Tiles wrap instead of cutting a number off under large text.
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flex: 1 },
  labels: { padding: 14 },
  compactLabels: { paddingHorizontal: 10 },
});
