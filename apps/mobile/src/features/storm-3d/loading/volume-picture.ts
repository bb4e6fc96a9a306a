import type { LatLon } from '@tornado/model/geo';
import type { Grid } from '@tornado/model/grid';
import type { VolumeAddress } from '@tornado/model/grid-api';
import type { Circulation } from '@tornado/model/rotation';
import { createColumn, type ColumnRing } from '@tornado/render/volume/rotation-column';
import {
  advectPoint,
  getPlaneDistanceM,
  projectToPlane,
} from '@tornado/science/gridding/radar-plane';

import type { Scan } from '../../viewer/frames/frame-source';

const MAX_COLUMN_COUNT = 3;
/** A fraction of the box's width. Farther out, the storm around a column has faded. */
const MAX_COLUMN_DISTANCE = 0.35;
/** Circulations of consecutive scans are the same one when this close after the storm's motion. */
const MAX_MATCH_DISTANCE_M = 4000;

/** What the 3D view draws. */
export interface VolumePicture {
  scan: Scan;
  address: VolumeAddress;
  reflectivity: Grid;
  /** Undefined when colouring by reflectivity, and when the scan lacks the chosen product. */
  colorGrid: Grid | undefined;
  /** Most significant first. */
  columns: ColumnRing[][];
  rotationStatus: 'loading' | 'loaded' | 'failed' | 'unavailable';
  isMotionKnown: boolean;
}

/** A scan in progress takes the rings above `topTiltDeg`, its highest so far, from an earlier one. */
export function buildColumns(
  site: LatLon,
  grid: Grid,
  circulations: Circulation[],
  earlier: { circulations: Circulation[]; topTiltDeg: number },
): ColumnRing[][] {
  const getPosition = (circulation: Circulation) =>
    advectPoint(projectToPlane(site, circulation), grid.motion, grid.timeMs - circulation.timeMs);
  const maxDistanceM = MAX_COLUMN_DISTANCE * grid.box.widthM;

  return circulations
    .filter((circulation) => getPlaneDistanceM(grid.box, getPosition(circulation)) < maxDistanceM)
    .slice(0, MAX_COLUMN_COUNT)
    .map((circulation) => {
      const match = earlier.circulations.find(
        (candidate) =>
          candidate.sense === circulation.sense &&
          getPlaneDistanceM(getPosition(candidate), getPosition(circulation)) <
            MAX_MATCH_DISTANCE_M,
      );
      const upperRings = match?.rings.filter((ring) => ring.tiltDeg > earlier.topTiltDeg) ?? [];
      return createColumn([...circulation.rings, ...upperRings], site, grid);
    });
}
