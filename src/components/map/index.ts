export { createPinMarker } from './PhotoPin';
export { TileMap, type TileMapProps, type TileSource } from './TileMap';
export { TripMap, useTileSource } from './TripMap';
