import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '../../../platform/components';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';

/** Distances in points from an overlay to the centre of the nearest pin. */
const CLEARANCES = { edge: 44, banner: 100, attribution: 54, addButton: 88 };
/** On a small phone, no clearance takes more of the free height than this. */
const MAX_CLEARANCE_FRACTION = 0.35;

/**
 * Always leaves room for a banner: if going offline changed the frame, the map
 * would need a zoom level whose tiles were never viewed or cached.
 */
export function useMapPadding(
  bottomHeight: number,
  hasAddButton: boolean,
): MapPadding {
  const screenHeight = useWindowDimensions().height;
  const headerHeight = useSafeAreaInsets().top + spacing.sm + MIN_TOUCH_SIZE;

  return useMemo(() => {
    const freeHeight = screenHeight - headerHeight - bottomHeight;
    const maxClearance = freeHeight * MAX_CLEARANCE_FRACTION;
    const bottomClearance = hasAddButton
      ? CLEARANCES.addButton
      : CLEARANCES.attribution;
    return {
      top: headerHeight + Math.min(CLEARANCES.banner, maxClearance),
      bottom: bottomHeight + Math.min(bottomClearance, maxClearance),
      left: CLEARANCES.edge,
      right: CLEARANCES.edge,
    };
  }, [screenHeight, headerHeight, bottomHeight, hasAddButton]);
}
