import { colors } from '../../../theme/tokens';

export const MAX_TILE_ZOOM = 19;

/** The route is a coloured line over a wider casing; listed bottom to top. */
export const ROUTE_STROKES = [
  { id: 'route-casing', color: colors.card, width: 7 },
  { id: 'route-line', color: colors.primary, width: 3.5 },
] as const;
