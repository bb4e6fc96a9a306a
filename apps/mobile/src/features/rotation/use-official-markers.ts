import type { OfficialMarkers, OfficialStatus } from '@tornado/model/official-markers';
import { useMemo } from 'react';

import type { Scan } from '../viewer/frames/frame-source';
import { createOfficialMarkersQuery } from '../viewer/frames/scan-queries';
import { findEarlierScan, useScanQuery } from '../viewer/use-scan-query';
import { useFrameState, useViewerState } from '../viewer/viewer-context';
import type { OfficialMarker } from './marker';

const MARKER_TYPES = {
  tvs: 'tvs',
  mesocyclones: 'mesocyclone',
  stormTracks: 'stormTrack',
} as const;
type LayerName = keyof typeof MARKER_TYPES;

export interface OfficialLayer {
  status: OfficialStatus | 'off' | 'loading';
  markers: OfficialMarker[];
  /** The start of an earlier volume whose markers stand in while this one's are pending. */
  earlierTimeMs?: number;
}

export type OfficialLayers = Record<LayerName, OfficialLayer>;

interface ScanProducts {
  scan: Scan | undefined;
  products: OfficialMarkers | undefined;
  hasFailed: boolean;
}

function hasPendingLayer({ mesocyclones, tvs, stormTracks }: OfficialMarkers): boolean {
  return [mesocyclones, tvs, stormTracks].some(({ status }) => status === 'pending');
}

function useScanProducts(stepCount: number, isEnabled: boolean): ScanProducts {
  const scan = useFrameState((state) =>
    isEnabled ? findEarlierScan(state, stepCount) : undefined,
  );
  const { data, isError } = useScanQuery(createOfficialMarkersQuery, scan, {
    isProvisional: ({ mesocyclones, tvs, stormTracks }) =>
      [mesocyclones, tvs, stormTracks].some(
        ({ status }) => status === 'pending' || status === 'sourceFailed',
      ),
  });
  return useMemo(() => ({ scan, products: data, hasFailed: isError }), [scan, data, isError]);
}

/** `candidates` starts with the scan on the map and goes back in time. */
function selectLayer(name: LayerName, candidates: ScanProducts[]): OfficialLayer {
  for (const [index, { scan, products, hasFailed }] of candidates.entries()) {
    if (!scan || !products) {
      if (index > 0) break;
      return { status: hasFailed ? 'sourceFailed' : 'loading', markers: [] };
    }
    const { status, markers: features } = products[name];
    if (status === 'pending') continue;
    const timeMs = scan.startTimeMs;
    const markers = features.map(
      (feature, featureIndex) =>
        ({
          id: `${name}/${featureIndex}`,
          type: MARKER_TYPES[name],
          timeMs,
          feature,
        }) as OfficialMarker,
    );
    return { status, markers, earlierTimeMs: index > 0 ? timeMs : undefined };
  }
  return { status: 'pending', markers: [] };
}

/**
 * The official markers of the volume on the map. They are issued some time after a volume ends, so
 * those of the one before it can be pending too.
 */
export function useOfficialMarkers(): OfficialLayers {
  const showsRotation = useViewerState((state) => state.view.showsOfficialMarkers);
  const showsTracks = useViewerState((state) => state.view.showsStormTracks);
  const isPending = ({ products }: ScanProducts) =>
    products !== undefined && hasPendingLayer(products);
  const current = useScanProducts(0, showsRotation || showsTracks);
  const previous = useScanProducts(1, isPending(current));
  const beforePrevious = useScanProducts(2, isPending(previous));

  return useMemo(() => {
    const getLayer = (name: LayerName, isOn: boolean): OfficialLayer =>
      isOn
        ? selectLayer(name, [current, previous, beforePrevious])
        : { status: 'off', markers: [] };
    return {
      tvs: getLayer('tvs', showsRotation),
      mesocyclones: getLayer('mesocyclones', showsRotation),
      stormTracks: getLayer('stormTracks', showsTracks),
    };
  }, [current, previous, beforePrevious, showsRotation, showsTracks]);
}
