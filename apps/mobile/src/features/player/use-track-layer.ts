import type { Track } from '@tornado/model/archive-api';
import type { MapOverlay } from '@tornado/render/overlay';
import { useMemo } from 'react';

import type { MapLayer } from '../viewer/map-layer';

const DOT_PATTERN = [0.1, 6] as const;
/** White dots in a dark casing show over any echo, in both themes. */
const STROKES = [
  { color: '#0A0F16', width: 5, dash: DOT_PATTERN },
  { color: '#FFFFFF', width: 2.6, dash: DOT_PATTERN },
];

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
