export { createPinMarker } from './PhotoPin';
export { TileMap, type TileMapProps, type TileSource } from './TileMap';
export { useTileSource } from './useTileSource';
