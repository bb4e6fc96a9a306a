import { createRadarView } from '../radar-view.ts';
import type { MomentBundle } from '../saved-moment-bundle.ts';
import { findSite } from '../sites.ts';

const TIME_MS = Date.parse('2013-05-20T20:16:00Z');

/** KTLX at 3:16 PM CDT, with a sweep of four gates. */
export function createMomentBundle(): MomentBundle {
  const patch = {
    sweepTimeMs: TIME_MS,
    elevationDeg: 0.5,
    firstAzimuthDeg: 0,
    azimuthStepDeg: 180,
    azimuthCount: 2,
    firstGateM: 2125,
    gateSpacingM: 250,
    gateCount: 2,
    scale: 2,
    offset: 66,
    codes: Uint8Array.of(0, 1, 150, 255),
  };
  return {
    view: { ...createRadarView(findSite('KTLX')!), frameTimeMs: TIME_MS, tiltDeg: 0.5 },
    scan: {
      scanId: '20130520_201600',
      startTimeMs: TIME_MS,
      revision: 'bundle',
      vcp: 12,
      cuts: [{ cutIndex: 0, tiltDeg: 0.5, sweepTimesMs: { REF: TIME_MS } }],
      problems: [],
    },
    analyses: {},
    overlays: [],
    patches: [{ product: 'REF', patch }],
  };
}
