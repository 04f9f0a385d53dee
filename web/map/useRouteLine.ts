import * as L from 'leaflet';
import { useEffect } from 'react';

import type { Position } from '../../src/domain/types';
import { colors } from '../../src/theme/tokens';
import { toLatLng } from './camera';

export function useRouteLine(
  map: L.Map | null,
  route: readonly Position[],
): void {
  useEffect(() => {
    if (!map) {
      return undefined;
    }
    const points = route.map(toLatLng);
    const line = L.layerGroup([
      L.polyline(points, { color: colors.card, weight: 7, interactive: false }),
      L.polyline(points, {
        color: colors.primary,
        weight: 3.5,
        interactive: false,
        className: 'route-line',
      }),
    ]).addTo(map);
    return () => {
      line.remove();
    };
  }, [map, route]);
}
