export { createPinMarker } from './PhotoPin';
export { TileMap, type TileSource } from './TileMap';
export { TripMap, useTileSource } from './TripMap';
