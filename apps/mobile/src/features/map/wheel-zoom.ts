import { clamp } from '@tornado/model/clamp';

/** A wheel has no end event, so the camera settles this long after the last one. */
export const SETTLE_DELAY_MS = 150;
const PIXELS_PER_ZOOM_LEVEL = 240;
/** Browsers report a trackpad pinch as small wheel deltas with the control key down. */
const PINCH_PIXELS_PER_ZOOM_LEVEL = 70;
const PIXELS_PER_LINE = 40;

/** How many times a wheel event doubles the scale. */
export function getWheelZoomDelta(event: WheelEvent): number {
  const pixels = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
  const pixelsPerLevel = event.ctrlKey ? PINCH_PIXELS_PER_ZOOM_LEVEL : PIXELS_PER_ZOOM_LEVEL;
  return clamp(-pixels / pixelsPerLevel, -1, 1);
}
