import { StyleSheet } from 'react-native';

import { colors } from '../../../theme/tokens';
import { TILE_RADIUS } from './TileGrid';

const INSET = 6;

export const tileStyles = StyleSheet.create({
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
