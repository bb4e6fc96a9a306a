import { useEffect, type RefObject } from 'react';

/**
 * Skia's web view ignores `colorSpace` and labels its sRGB pixels as Display P3. That would make
 * the radar more saturated than its legend.
 */
export function useSrgbCanvas(viewRef: RefObject<unknown>): void {
  useEffect(() => {
    if (!(viewRef.current instanceof HTMLElement)) return;
    const gl = viewRef.current.querySelector('canvas')?.getContext('webgl2');
    if (gl) gl.drawingBufferColorSpace = 'srgb';
  }, [viewRef]);
}
