import type { LatLon } from '@tornado/model/geo';
import { MAX_RADAR_RANGE_M } from '@tornado/model/patch-window';
import { getDestination } from '@tornado/science/geodesy';
import { useMemo } from 'react';

import { useTheme } from '../../ui/theme';
import type { MapLayer } from '../viewer/map-layer';
import { useFrameState, useViewerState } from '../viewer/viewer-context';

/** A great circle is curved on the map. */
const SEGMENT_COUNT = 46;

function getBeamCoordinates(site: LatLon, azimuthDeg: number): number[][] {
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) => {
    const distanceM = (MAX_RADAR_RANGE_M * index) / SEGMENT_COUNT;
    const { lon, lat } = getDestination(site, azimuthDeg, distanceM);
    return [lon, lat];
  });
}

/** A line from the radar that divides the arriving sweep from the previous one. */
export function useBeamLayer(): MapLayer {
  const { colors } = useTheme();
  const site = useViewerState((state) => state.site);
  const azimuthDeg = useFrameState((state) => state.picture?.leadingEdgeDeg ?? null);

  return useMemo(() => {
    if (azimuthDeg === null) return { overlay: {} };
    const strokes = [
      { color: `${colors.page}99`, width: 3.5 },
      { color: colors.accent, width: 1.25 },
    ];
    const coordinates = [getBeamCoordinates(site, azimuthDeg)];
    return { overlay: { shapes: [{ coordinates, strokes }] }, isScreenOnly: true };
  }, [site, azimuthDeg, colors]);
}
