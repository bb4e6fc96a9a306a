import type { Warning } from '@tornado/model/warning';
import { getWarningTitle } from '@tornado/model/warning-names';
import type { MapMarker, MapOverlay } from '@tornado/render/overlay';

import { COLORS, type ThemeName } from '../../ui/tokens';
import { createWarningOverlay } from '../warnings/warning-overlay';
import { getWarningStyle } from '../warnings/warning-style';
import { createBadgeMarker } from './badge-marker';

const PDS_BADGE = { color: '#FFFFFF', fillColor: COLORS.light.danger, isRequired: true };

/** "PDS Tornado Watch 140", or "Tornado Watch 140 · PDS unknown". */
export function getWatchName(watch: Warning): string {
  const name = `${getWarningTitle(watch)} ${Number(watch.id.split('-').at(-1))}`;
  return watch.isPds === null ? `${name} · PDS unknown` : name;
}

export function createWatchOverlay(watches: Warning[], themeName: ThemeName): MapOverlay {
  return {
    ...createWarningOverlay(watches, themeName),
    markers: watches
      .filter(({ polygons }) => polygons.length > 0)
      .map((watch) => createWatchBadge(watch, themeName)),
  };
}

function createWatchBadge(watch: Warning, themeName: ThemeName): MapMarker {
  const style = watch.isPds
    ? PDS_BADGE
    : { color: getWarningStyle(watch).lineColors[themeName], fillColor: COLORS[themeName].surface };
  const { id, polygons } = watch;
  return createBadgeMarker({ id, polygons, side: 'above', text: getWatchName(watch), ...style });
}
