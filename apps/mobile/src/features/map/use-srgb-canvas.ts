import type { RefObject } from 'react';

/** On phones the Canvas's `colorSpace` prop does this; see use-srgb-canvas.web.ts. */
export const useSrgbCanvas: (viewRef: RefObject<unknown>) => void = () => undefined;
