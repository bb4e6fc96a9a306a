import type { LatLon } from '@tornado/model/geo';
import type { Grid } from '@tornado/model/grid';
import type { RotationKind, RotationRing } from '@tornado/model/rotation';
import { movePoint, projectToPlane } from '@tornado/science/gridding/radar-plane';
import { alignRings } from '@tornado/science/rotation/align-rings';

import type { ScenePoint } from './scene-space.ts';
import type { LineSet } from './volume-scene.ts';

export const RING_COLORS: Record<RotationKind, string> = { tvs: '#FFFFFF', meso: '#7FE6F2' };
const CASING_COLOR = '#0A0F1699';
const AXIS_STROKES = [{ color: '#FFFFFF59', width: 0.75 }];
const RING_SEGMENT_COUNT = 48;
/** A gate-to-gate couplet would otherwise be a dot. */
const MIN_RADIUS_M = 600;

/** One ring where the grid shows its part of the storm. */
export interface ColumnRing {
  center: ScenePoint;
  radiusM: number;
  tiltDeg: number;
  kind: RotationKind;
  deltaVMps: number;
}

export function createColumn(
  rings: RotationRing[],
  site: LatLon,
  { motion, timeMs }: Pick<Grid, 'motion' | 'timeMs'>,
): ColumnRing[] {
  return alignRings(rings, motion, timeMs).map((ring) => ({
    center: { ...projectToPlane(site, ring), heightM: ring.beamHeightM },
    radiusM: Math.max(ring.mesocyclone.radiusM, MIN_RADIUS_M),
    tiltDeg: ring.tiltDeg,
    kind: ring.kind,
    deltaVMps: ring.mesocyclone.deltaVMps,
  }));
}

export function buildColumnLines(column: ColumnRing[], selectedRing?: ColumnRing): LineSet[] {
  const axis = { paths: [column.map((ring) => ring.center)], strokes: AXIS_STROKES };
  const rings = column.map((ring): LineSet => {
    const width = ring === selectedRing ? 3 : 1.5;
    const path = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) =>
      movePoint(ring.center, (360 * index) / RING_SEGMENT_COUNT, ring.radiusM),
    );
    const strokes = [
      { color: CASING_COLOR, width: width + 1.75 },
      { color: RING_COLORS[ring.kind], width },
    ];
    return { paths: [path], strokes, depthCenter: ring.center };
  });
  return [axis, ...rings];
}
