import { skipToken, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { GridBox } from '@tornado/model/grid';
import type { RadarSite } from '@tornado/model/site';
import { getTileKey } from '@tornado/render/tile-address';
import { buildRoadLines, listRoadTiles } from '@tornado/render/volume/ground-map';
import type { LineSet } from '@tornado/render/volume/volume-scene';
import { useMemo } from 'react';

import { useServices } from '../../../services/services';
import { createTileClient } from '../../map/tile-client';

/** A Set, because the query client would otherwise compare the result point by point. */
function combineTiles(results: UseQueryResult<LineSet[]>[]): Set<LineSet> {
  return new Set(results.flatMap((result) => result.data ?? []));
}

/** The highways in `box`. The storm is drawn without them when their tiles cannot be loaded. */
export function useRoads(site: RadarSite, box: GridBox | undefined) {
  const services = useServices();
  const client = useMemo(() => createTileClient(services), [services]);
  const { data: metadata } = useQuery({
    queryKey: ['road-metadata'],
    queryFn: box ? ({ signal }) => client.loadMetadata(signal) : skipToken,
    staleTime: Infinity,
  });
  const queries =
    box && metadata
      ? listRoadTiles(site, box, metadata.maxZoom).map((address) => ({
          queryKey: ['roads', site.id, getTileKey(address)],
          queryFn: ({ signal }: { signal: AbortSignal }) =>
            client.loadTile(
              metadata,
              address,
              (bytes) => buildRoadLines(site, address, bytes),
              signal,
            ),
          staleTime: Infinity,
          structuralSharing: false,
        }))
      : [];
  const roads = useQueries({ queries, combine: combineTiles });
  return { roads, attribution: metadata && roads.size > 0 ? metadata.attribution : '' };
}
