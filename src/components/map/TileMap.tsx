import { StyleSheet, View } from 'react-native';

import type { Position } from '../../domain/types';
import type {
  MapMarker,
  MapPadding,
  RouteMapProps,
} from '../../platform/components';
import { useServices } from '../../platform/ServicesContext';
import { colors, radii, spacing } from '../../theme/tokens';
import { Text } from '../basics/Text';

const NO_ROUTE: Position[] = [];
const NO_MARKERS: MapMarker[] = [];
const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

export interface TileSource {
  url: string;
  attribution: string;
}

export interface TileMapProps extends Partial<Omit<RouteMapProps, 'tileUrl'>> {
  /** Null until the server has answered once; the map is then blank. */
  tiles: TileSource | null;
  camera: RouteMapProps['camera'];
  /** The margins that keep the attribution clear of overlays. */
  attributionInsets?: Partial<Omit<MapPadding, 'top'>>;
}

/** The platform's map with the tile source's attribution on top. */
export function TileMap({
  tiles,
  route = NO_ROUTE,
  markers = NO_MARKERS,
  padding = NO_PADDING,
  isInteractive = true,
  isOffline = false,
  attributionInsets,
  style,
  ...mapProps
}: TileMapProps) {
  const { RouteMap } = useServices();
  return (
    <View style={[styles.container, style]}>
      {tiles && (
        <>
          <RouteMap
            {...mapProps}
            tileUrl={tiles.url}
            route={route}
            markers={markers}
            padding={padding}
            isInteractive={isInteractive}
            isOffline={isOffline}
            style={StyleSheet.absoluteFill}
          />
          <View style={[styles.attributionRow, attributionInsets]}>
            <Text
              variant="caption"
              color={colors.textSecondary}
              maxFontSizeMultiplier={1.1}
              style={styles.attribution}
            >
              {tiles.attribution}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.mapBackground, overflow: 'hidden' },
  attributionRow: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  attribution: {
    fontSize: 10,
    lineHeight: 12,
    paddingVertical: 2,
    paddingHorizontal: 6,
    borderRadius: radii.badge / 2,
    backgroundColor: colors.onDarkSecondary,
    overflow: 'hidden',
  },
});
