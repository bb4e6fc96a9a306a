import type { MapCamera } from '@tornado/model/radar-view';
import { panCamera, zoomCamera } from '@tornado/render/camera';
import { useEffect, type RefObject } from 'react';

import { settleCamera, stopCamera, type CameraController } from './camera-controller';
import { getWheelZoomDelta, SETTLE_DELAY_MS } from './wheel-zoom';

const KEY_PAN_DISTANCE = 64;
const KEY_ZOOM_DELTA = 0.5;
const CENTER = { x: 0, y: 0 };

const CAMERA_MOVES_BY_KEY: Record<string, (camera: MapCamera) => MapCamera> = {
  ArrowLeft: (camera) => panCamera(camera, { x: KEY_PAN_DISTANCE, y: 0 }),
  ArrowRight: (camera) => panCamera(camera, { x: -KEY_PAN_DISTANCE, y: 0 }),
  ArrowUp: (camera) => panCamera(camera, { x: 0, y: KEY_PAN_DISTANCE }),
  ArrowDown: (camera) => panCamera(camera, { x: 0, y: -KEY_PAN_DISTANCE }),
  '+': (camera) => zoomCamera(camera, KEY_ZOOM_DELTA, CENTER),
  '=': (camera) => zoomCamera(camera, KEY_ZOOM_DELTA, CENTER),
  '-': (camera) => zoomCamera(camera, -KEY_ZOOM_DELTA, CENTER),
};

export function useDesktopInput(viewRef: RefObject<unknown>, { state }: CameraController): void {
  useEffect(() => {
    const element = viewRef.current;
    if (!(element instanceof HTMLElement)) return;
    let settleTimer: ReturnType<typeof setTimeout> | undefined;

    const moveCamera = (camera: MapCamera) => {
      stopCamera(state);
      state.current.set(camera);
      clearTimeout(settleTimer);
      settleTimer = setTimeout(() => settleCamera(state), SETTLE_DELAY_MS);
    };
    const handleWheel = (event: WheelEvent) => {
      event.preventDefault();
      const { left, top, width, height } = element.getBoundingClientRect();
      const offset = { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
      moveCamera(zoomCamera(state.current.get(), getWheelZoomDelta(event), offset));
    };
    const handleKeyDown = (event: KeyboardEvent) => {
      const getMovedCamera = CAMERA_MOVES_BY_KEY[event.key];
      if (!getMovedCamera || event.ctrlKey || event.metaKey || event.altKey) return;
      event.preventDefault();
      event.stopPropagation();
      moveCamera(getMovedCamera(state.current.get()));
    };

    // React's onWheel is passive, so it could not keep the page from scrolling or zooming.
    element.addEventListener('wheel', handleWheel, { passive: false });
    element.addEventListener('keydown', handleKeyDown);
    element.setAttribute('tabindex', '0');
    return () => {
      element.removeEventListener('keydown', handleKeyDown);
      element.removeEventListener('wheel', handleWheel);
      clearTimeout(settleTimer);
    };
  }, [viewRef, state]);
}
