import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '../../../platform/components';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/tokens';

/** Distances in points from an overlay to the centre of the nearest pin. */
const CLEARANCES = { pin: 44, banner: 100, addButton: 88 };
/** On a small phone, no clearance takes more of the free height than this. */
const MAX_CLEARANCE_FRACTION = 0.3;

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
      : CLEARANCES.pin;
    return {
      top: headerHeight + Math.min(CLEARANCES.banner, maxClearance),
      bottom: bottomHeight + Math.min(bottomClearance, maxClearance),
      left: CLEARANCES.pin,
      right: CLEARANCES.pin,
    };
  }, [screenHeight, headerHeight, bottomHeight, hasAddButton]);
}
