import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../../components';
import { TILE_RADIUS } from '../tileLayout';
import { tileStyles } from './tile.styles';

/** Lays its children out as squares, three to a row. */
export function TileGrid({ children }: { children: ReactNode }) {
  return (
    <View style={tileStyles.grid}>
      {Children.map(children, tile => (
        <View style={tileStyles.cell}>{tile}</View>
      ))}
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
