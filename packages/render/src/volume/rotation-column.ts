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
const RING_WIDTH = 1.75;
const SELECTED_RING_WIDTH = 3.25;
/** A gate-to-gate couplet would otherwise be a dot. */
const MIN_RADIUS_M = 600;
/** A mesocyclone that is narrower than this multiple of its ring would merge with it on screen. */
const MIN_MESOCYCLONE_RATIO = 1.3;

/** One ring where the grid shows its part of the storm. */
export interface ColumnRing {
  center: ScenePoint;
  tiltDeg: number;
  /** These three describe the same pair of gates. */
  kind: RotationKind;
  radiusM: number;
  deltaVMps: number;
  /** The radius of the wider mesocyclone around a TVS-level ring, or else `radiusM`. */
  outerRadiusM: number;
}

export function createColumn(
  rings: RotationRing[],
  site: LatLon,
  { motion, timeMs }: Pick<Grid, 'motion' | 'timeMs'>,
): ColumnRing[] {
  return alignRings(rings, motion, timeMs).map((ring) => {
    const { kind, tiltDeg, mesocyclone } = ring;
    // The mesocyclone's gates can be too far apart for TVS level.
    const gatePair = kind === 'tvs' ? ring : mesocyclone;
    const radiusM = Math.max(gatePair.radiusM, MIN_RADIUS_M);
    const hasWiderMesocyclone = mesocyclone.radiusM >= MIN_MESOCYCLONE_RATIO * radiusM;
    return {
      center: { ...projectToPlane(site, ring), heightM: ring.beamHeightM },
      tiltDeg,
      kind,
      radiusM,
      deltaVMps: gatePair.deltaVMps,
      outerRadiusM: hasWiderMesocyclone ? mesocyclone.radiusM : radiusM,
    };
  });
}

export function buildColumnLines(column: ColumnRing[], selectedRing?: ColumnRing): LineSet[] {
  const axis = { paths: [column.map((ring) => ring.center)], strokes: AXIS_STROKES };
  const mesocyclones = column
    .filter((ring) => ring.outerRadiusM > ring.radiusM)
    .map((ring) => buildCircle({ ...ring, kind: 'meso', radiusM: ring.outerRadiusM }, RING_WIDTH));
  const rings = column.map((ring) =>
    buildCircle(ring, ring === selectedRing ? SELECTED_RING_WIDTH : RING_WIDTH),
  );
  return [axis, ...mesocyclones, ...rings];
}

function buildCircle({ center, radiusM, kind }: ColumnRing, width: number): LineSet {
  const path = Array.from({ length: RING_SEGMENT_COUNT + 1 }, (_, index) =>
    movePoint(center, (360 * index) / RING_SEGMENT_COUNT, radiusM),
  );
  const strokes = [
    { color: CASING_COLOR, width: width + 1.75 },
    { color: RING_COLORS[kind], width },
  ];
  return { paths: [path], strokes, depthCenter: center };
}
