import type { RefObject } from 'react';

import type { OrbitController } from './orbit-controller';

type WheelZoomHook = (viewRef: RefObject<unknown>, controller: OrbitController) => void;

/** Phones have no wheel; see use-wheel-zoom.web.ts. */
export const useWheelZoom: WheelZoomHook = () => undefined;
