import type { TileCache } from '../../device';

/** Metro selects the .ios or .android file: each map library is linked on one platform. */
export declare function createTileCache(): TileCache;
