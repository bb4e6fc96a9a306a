import { zoomOrbitCamera } from '@tornado/render/volume/orbit-camera';
import { useEffect, type RefObject } from 'react';

import { getWheelZoomDelta, SETTLE_DELAY_MS } from '../../map/wheel-zoom';
import type { OrbitController } from './orbit-controller';

export function useWheelZoom(viewRef: RefObject<unknown>, controller: OrbitController): void {
  useEffect(() => {
    const element = viewRef.current;
    if (!(element instanceof HTMLElement)) return;
    let settleTimer: ReturnType<typeof setTimeout> | undefined;
    const handleWheel = (event: WheelEvent) => {
      event.preventDefault();
      controller.moveCamera((camera) => zoomOrbitCamera(camera, 2 ** getWheelZoomDelta(event)));
      clearTimeout(settleTimer);
      settleTimer = setTimeout(() => controller.settleCamera(), SETTLE_DELAY_MS);
    };
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => {
      element.removeEventListener('wheel', handleWheel);
      clearTimeout(settleTimer);
    };
  }, [viewRef, controller]);
}
