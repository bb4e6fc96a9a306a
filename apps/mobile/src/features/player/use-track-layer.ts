import type { Track } from '@tornado/model/archive-api';
import type { MapOverlay } from '@tornado/render/overlay';
import { useMemo } from 'react';

import type { MapLayer } from '../viewer/map-layer';

/** White dots in a dark casing show over any echo, in both themes. */
const STROKES = [
  { color: '#0A0F16B3', width: 4.5 },
  { color: '#FFFFFF', width: 2, dash: [2, 3] },
] as const;

/** The recorded path as a dotted line. A track of one point is not drawn. */
export function useTrackLayer(track: Track | undefined): MapLayer {
  return useMemo(() => ({ overlay: createTrackOverlay(track?.points ?? []) }), [track]);
}

function createTrackOverlay(points: Track['points']): MapOverlay {
  if (points.length < 2) return {};
  const endLabel = {
    position: points.at(-1)!,
    symbol: { radius: 3, draw: () => undefined },
    label: { lines: [{ text: 'Path', size: 11 }] },
  };
  return {
    shapes: [{ coordinates: [points.map(({ lat, lon }) => [lon, lat])], strokes: STROKES }],
    markers: [endLabel],
  };
}
