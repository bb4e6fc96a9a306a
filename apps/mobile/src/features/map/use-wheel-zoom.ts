import type { RefObject } from 'react';

import type { CameraController } from './camera-controller';

type WheelZoomHook = (viewRef: RefObject<unknown>, camera: CameraController) => void;

/** Phones have no wheel; see use-wheel-zoom.web.ts. */
export const useWheelZoom: WheelZoomHook = () => undefined;
