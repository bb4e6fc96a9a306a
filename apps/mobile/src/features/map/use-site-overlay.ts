import type { RadarSite } from '@tornado/model/site';
import { RADAR_SITES } from '@tornado/model/sites';
import type { MapMarker, MapOverlay, MarkerSymbol } from '@tornado/render/overlay';
import { createSiteSymbol } from '@tornado/render/symbols';
import { useMemo } from 'react';

import { useTheme } from '../../ui/theme';

const MIN_LABEL_ZOOM = 4.5;
/** Airport radars crowd their NEXRAD neighbours in a regional view. */
const MIN_TDWR_ZOOM = 8;

function createMarker(site: RadarSite, symbol: MarkerSymbol, color: string, minLabelZoom = 0) {
  return {
    id: site.id,
    position: site,
    symbol,
    label: {
      lines: [{ text: site.id, color, size: 11 }],
      sides: ['above', 'below', 'right', 'left'],
      minZoom: minLabelZoom,
    },
  } satisfies MapMarker;
}

/** Marks the operational radars and the selected one. A press reports the site's id. */
export function useSiteOverlay(selectedSiteId?: string): MapOverlay {
  const { accent, muted } = useTheme().colors;

  return useMemo(() => {
    const selected = RADAR_SITES.filter((site) => site.id === selectedSiteId).map((site) =>
      createMarker(site, createSiteSymbol(accent, 7), accent),
    );
    const symbol = createSiteSymbol(muted, 5);
    const others = RADAR_SITES.filter(
      (site) => site.isOperational && site.id !== selectedSiteId,
    ).map((site) => ({
      ...createMarker(site, symbol, muted, MIN_LABEL_ZOOM),
      minZoom: site.type === 'TDWR' ? MIN_TDWR_ZOOM : 0,
      isOptional: true,
    }));
    return { markers: [...selected, ...others] };
  }, [selectedSiteId, accent, muted]);
}
