import type { LatLon } from '@tornado/model/geo';
import type { GridBox } from '@tornado/model/grid';
import { getPlaneDistanceM, projectToPlane } from '@tornado/science/gridding/radar-plane';

import type { MapOverlay } from '../overlay.ts';
import type { LineSet } from './volume-scene.ts';

/** As a fraction of the box's width. */
const MARK_LENGTH = 0.006;
/** Screen points of line width for each point of a dot's radius. */
const WIDTH_PER_RADIUS = 0.6;

/** A short vertical mark for each point in `box` of the point sets that have a `heightM`. */
export function buildElevatedPoints(
  site: LatLon,
  box: GridBox,
  { pointSets = [] }: MapOverlay,
): LineSet[] {
  return pointSets.flatMap(({ positions, color, radius, heightM }) => {
    if (heightM === undefined) return [];
    const paths = positions
      .map((position) => projectToPlane(site, position))
      .filter((point) => getPlaneDistanceM(box, point) < box.widthM / 2)
      .map((point) => [
        { ...point, heightM },
        { ...point, heightM: heightM + MARK_LENGTH * box.widthM },
      ]);
    return paths.length > 0
      ? [{ paths, strokes: [{ color, width: radius * WIDTH_PER_RADIUS }] }]
      : [];
  });
}
