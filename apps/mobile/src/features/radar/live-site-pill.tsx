import { getSiteCamera } from '@tornado/model/radar-view';
import { useState } from 'react';

import { useCurrentTimeMs } from '../../services/use-current-time';
import { SitePicker } from '../sites/site-picker';
import { getLastSweepTimeMs } from '../viewer/frames/timeline';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import { getFreshness } from '../viewer/status/freshness';
import { useIsLoading } from '../viewer/status/use-is-loading';
import { useScanListStatus } from '../viewer/status/scan-list-status';
import {
  useFrameState,
  useViewerFormat,
  useViewerSession,
  useViewerState,
} from '../viewer/viewer-context';
import { SitePill } from './site-pill';

const INDICATORS = {
  fresh: { color: 'fresh', description: 'Live' },
  scanning: { color: 'fresh', description: 'Live, new sweep arriving' },
  delayed: { color: 'caution', description: 'Delayed' },
  disconnected: { color: 'caution', description: 'Not updating' },
  stale: { color: 'danger', description: 'Not live' },
  inactive: { color: 'muted', description: 'Not live' },
} as const;

/** Names the radar and the age of the sweep on screen, and opens the site picker. */
export function LiveSitePill() {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const site = useViewerState((state) => state.site);
  const selectSite = useViewerState((state) => state.selectSite);
  return (
    <>
      <SweepAgePill onPress={() => setIsPickerOpen(true)} />
      <SitePicker
        isOpen={isPickerOpen}
        selectedSite={site}
        onSelect={(newSite, center) => selectSite(newSite, getSiteCamera(newSite, center))}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

function SweepAgePill({ onPress }: { onPress: () => void }) {
  const { is3d } = useViewerSession();
  const { isNarrow } = useViewerLayout();
  const { formatAge } = useViewerFormat();
  const site = useViewerState((state) => state.site);
  const isFollowingLive = useViewerState((state) => state.view.frameTimeMs === 'live');
  const picture = useFrameState((state) => state.picture);
  const { status: scanListStatus, fetchTimeMs } = useScanListStatus();
  const isLoading = useIsLoading();
  // A slow device clock must not make a sweep look new before the clock has been synchronised.
  const timeMs = Math.max(useCurrentTimeMs(), fetchTimeMs);

  const getIndicator = () => {
    if (!picture || !isFollowingLive) return INDICATORS.inactive;
    const freshness = getFreshness(timeMs - getLastSweepTimeMs(picture.frame.scan));
    if (freshness !== 'fresh') return INDICATORS[freshness];
    if (scanListStatus !== 'loaded') return INDICATORS.disconnected;
    return picture.leadingEdgeDeg === null ? INDICATORS.fresh : INDICATORS.scanning;
  };
  const indicator = getIndicator();
  const placeholder = isLoading ? 'Loading…' : 'No data';
  const status = picture ? formatAge(timeMs - picture.timeMs) : placeholder;

  return (
    <SitePill
      title={site.id}
      status={status}
      dotColor={indicator.color}
      isLoading={isLoading}
      hasChevron={!isNarrow || !is3d}
      aria-label={`Radar site: ${site.name}, ${site.id}, ${status}. ${indicator.description}`}
      onPress={onPress}
    />
  );
}
