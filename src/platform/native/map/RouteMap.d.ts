import type { ComponentType } from 'react';

import type { RouteMapProps } from '../../components';

/** Metro selects the .ios or .android file: each map library is linked on one platform. */
export declare const RouteMap: ComponentType<RouteMapProps>;
