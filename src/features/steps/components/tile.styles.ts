import { StyleSheet } from 'react-native';

import { colors } from '../../../theme/tokens';
import { TILE_GAP, TILE_RADIUS } from '../tileLayout';

const INSET = 6;

export const tileStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_GAP / 2 },
  // An exact third can round up and wrap the last column.
  cell: { width: '33.33%', aspectRatio: 1, padding: TILE_GAP / 2 },
  tile: {
    flex: 1,
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  topCorner: { position: 'absolute', top: INSET, right: INSET },
  badges: {
    position: 'absolute',
    left: INSET,
    right: INSET,
    bottom: INSET,
    alignItems: 'flex-start',
    gap: 2,
  },
});
