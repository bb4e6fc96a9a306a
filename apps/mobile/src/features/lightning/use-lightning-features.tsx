import { isInSatelliteView, LIGHTNING_ARCHIVE_START_MS } from '@tornado/model/lightning';
import type { RadarSite } from '@tornado/model/site';
import { useMemo } from 'react';
import { z } from 'zod';

import type { StoredValue } from '../../services/key-value-store';
import { useCurrentTimeMs } from '../../services/use-current-time';
import { useBestEffortStoredValue } from '../../services/use-stored-value';
import { ListRow } from '../../ui/list-row';
import { ToggleRow } from '../../ui/toggle-row';
import { LockBadge } from '../paywall/lock-badge';
import { useFeatureGate } from '../paywall/use-feature-gate';
import type { MapLayer } from '../viewer/map-layer';
import { useIsAwaitingPicture } from '../viewer/status/use-is-awaiting-picture';
import { useViewerSession, useViewerState } from '../viewer/viewer-context';
import { EXPIRY_CHECK_INTERVAL_MS, useItemsAtMapTime } from '../warnings/use-map-time';
import { getCoverage } from './coverage';
import { createFlashOverlay, groupFlashesByAge } from './flash-overlay';
import { LightningNotice, type LightningStatus } from './lightning-notice';
import { useLightningBlocks } from './use-lightning-blocks';

const LIGHTNING_PREFERENCE: StoredValue<boolean> = {
  key: 'lightning-layer',
  schema: z.boolean(),
  defaultValue: false,
};
const ROW_TEXT = { title: 'Lightning', subtitle: 'Seen by satellite, fading over 10 minutes' };

/** Returns the `layer`, `notices` and `layerOptions` that add lightning to a `Viewer`. */
export function useLightningFeatures() {
  'use memo';
  const { isUnlocked, openPaywall } = useFeatureGate('lightning');
  const [isOn, setIsOn] = useBestEffortStoredValue(LIGHTNING_PREFERENCE);
  const { isVisible } = useViewerSession();
  const isAwaitingPicture = useIsAwaitingPicture();
  const site = useViewerState((state) => state.site);
  const nowMs = useCurrentTimeMs(EXPIRY_CHECK_INTERVAL_MS);
  // Undefined while the layer is off, so that a frame step then causes no render.
  const [timeMs] = useItemsAtMapTime((mapTimeMs) => (isOn && isUnlocked ? [mapTimeMs] : []));

  const limitation = timeMs === undefined ? undefined : findLimitation(site, timeMs);
  const { blocks, isLoading } = useLightningBlocks(
    site.id,
    limitation ? undefined : timeMs,
    isVisible && !isAwaitingPicture,
  );
  const ageGroups = useMemo(() => groupFlashesByAge(blocks, timeMs ?? 0), [blocks, timeMs]);
  const overlay = useMemo(() => createFlashOverlay(ageGroups), [ageGroups]);
  const flashCount = ageGroups.reduce((sum, { length }) => sum + length, 0);

  function getStatus(mapTimeMs: number): LightningStatus {
    if (limitation) return limitation;
    const coverage = getCoverage(blocks, mapTimeMs, nowMs);
    if (coverage === 'complete') return coverage;
    if (isLoading || isAwaitingPicture) return 'loading';
    // While one satellite is down every period is a gap, but the other still supplies flashes.
    return flashCount > 0 ? 'partial' : coverage;
  }

  const status = timeMs === undefined ? undefined : getStatus(timeMs);
  const layer = useMemo((): MapLayer => {
    if (timeMs === undefined || flashCount === 0) return { overlay };
    const lightning = { mapTimeMs: timeMs, isComplete: status === 'complete', blocks };
    return { overlay, bundleContent: { lightning } };
  }, [overlay, timeMs, flashCount, status, blocks]);

  return {
    layer,
    notices: status && <LightningNotice status={status} flashCount={flashCount} />,
    layerOptions: isUnlocked ? (
      <ToggleRow {...ROW_TEXT} isOn={isOn} onChange={setIsOn} />
    ) : (
      <ListRow {...ROW_TEXT} trailing={<LockBadge feature="lightning" />} onPress={openPaywall} />
    ),
  };
}

function findLimitation(site: RadarSite, timeMs: number): LightningStatus | undefined {
  if (timeMs < LIGHTNING_ARCHIVE_START_MS) return 'beforeArchive';
  return isInSatelliteView(site, timeMs) ? undefined : 'outOfView';
}
