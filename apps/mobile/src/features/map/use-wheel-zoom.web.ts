import { clamp, zoomCamera } from '@tornado/render/camera';
import { useEffect, type RefObject } from 'react';

import { settleCamera, stopCamera, type CameraController } from './camera-controller';

const PIXELS_PER_ZOOM_LEVEL = 240;
/** Browsers report a trackpad pinch as small wheel deltas with the control key down. */
const PINCH_PIXELS_PER_ZOOM_LEVEL = 70;
const PIXELS_PER_LINE = 40;
const SETTLE_DELAY_MS = 150;

export function useWheelZoom(viewRef: RefObject<unknown>, { state }: CameraController): void {
  useEffect(() => {
    const element = viewRef.current;
    if (!(element instanceof HTMLElement)) return;
    let settleTimer: ReturnType<typeof setTimeout> | undefined;

    const handleWheel = (event: WheelEvent) => {
      event.preventDefault();
      const pixels =
        event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
      const zoomDelta =
        -pixels / (event.ctrlKey ? PINCH_PIXELS_PER_ZOOM_LEVEL : PIXELS_PER_ZOOM_LEVEL);
      const { left, top, width, height } = element.getBoundingClientRect();
      const offset = { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
      stopCamera(state);
      state.current.set(zoomCamera(state.current.get(), clamp(zoomDelta, -1, 1), offset));
      clearTimeout(settleTimer);
      settleTimer = setTimeout(() => settleCamera(state), SETTLE_DELAY_MS);
    };

    // React's onWheel is passive, so it could not keep the page from scrolling or zooming.
    element.addEventListener('wheel', handleWheel, { passive: false });
    return () => {
      element.removeEventListener('wheel', handleWheel);
      clearTimeout(settleTimer);
    };
  }, [viewRef, state]);
}
