import { createStore } from 'zustand';

import type { ArFrame, TrackingStatus } from '../../services/ar-service';
import { clampRadius, createPlacement, type Placement } from './placement';

export interface PlacementState {
  trackingStatus: TrackingStatus;
  /** Where `placeStorm` would put the storm. Null without a surface, and once it is placed. */
  candidate: Placement | null;
  placement: Placement | null;
  /** Whether the user has resized or turned the storm. */
  hasAdjusted: boolean;
  applyFrame: (frame: ArFrame) => void;
  /** Returns false if there is no candidate. */
  placeStorm: () => boolean;
  clearPlacement: () => void;
  scaleStorm: (factor: number) => void;
  /** Positive is clockwise, seen from above. */
  rotateStorm: (angleRad: number) => void;
}

export type PlacementStore = ReturnType<typeof createPlacementStore>;

export function createPlacementStore() {
  return createStore<PlacementState>((set, get) => ({
    trackingStatus: 'initializing',
    candidate: null,
    placement: null,
    hasAdjusted: false,
    applyFrame({ status, pose }) {
      const candidate = pose && !get().placement ? createPlacement(pose) : null;
      set({ trackingStatus: status, candidate });
    },
    placeStorm() {
      const { candidate } = get();
      if (candidate) set({ placement: candidate, candidate: null });
      return candidate !== null;
    },
    clearPlacement: () => set({ placement: null }),
    scaleStorm(factor) {
      const { placement } = get();
      // A pinch whose fingers coincide reports 0, Infinity or NaN.
      if (!placement || !Number.isFinite(factor) || factor <= 0) return;
      const radiusM = clampRadius(placement.radiusM * factor);
      set({ placement: { ...placement, radiusM }, hasAdjusted: true });
    },
    rotateStorm(angleRad) {
      const { placement } = get();
      if (!placement) return;
      set({ placement: { ...placement, yawRad: placement.yawRad - angleRad }, hasAdjusted: true });
    },
  }));
}
