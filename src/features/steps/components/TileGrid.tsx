import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton } from '../../../components';

export const TILE_RADIUS = 12;
export const TILE_GAP = 6;

/** Lays its children out as squares, three to a row. */
export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        tile => tile && <View style={styles.cell}>{tile}</View>,
      )}
    </View>
  );
}

export function TileGridSkeleton({ tileCount }: { tileCount: number }) {
  return (
    <TileGrid>
      {Array.from({ length: tileCount }, (_tile, index) => (
        <Skeleton key={index} height="100%" radius={TILE_RADIUS} />
      ))}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
  cell: { width: '33.33%', aspectRatio: 1, padding: TILE_GAP / 2 },
});
