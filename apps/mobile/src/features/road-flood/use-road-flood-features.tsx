import { getWorldSize, projectToWorld } from '@tornado/render/camera';
import { findNearestStretch } from '@tornado/render/flood/road-risk';
import { useMemo, useState } from 'react';
import { z } from 'zod';

import type { StoredValue } from '../../services/key-value-store';
import { useBestEffortStoredValue } from '../../services/use-stored-value';
import { ListRow } from '../../ui/list-row';
import { useTheme } from '../../ui/theme';
import { ToggleRow } from '../../ui/toggle-row';
import { LockBadge } from '../paywall/lock-badge';
import { useFeatureGate } from '../paywall/use-feature-gate';
import type { MapLayer } from '../viewer/map-layer';
import { useViewerSession, useViewerState } from '../viewer/viewer-context';
import { FloodLegend } from './flood-legend';
import { createAreaOverlay, createRoadOverlay } from './flood-overlay';
import { FloodSheet, RoadSheet, type SelectedRoad } from './flood-sheet';
import { useRoadFlood, type RoadFlood } from './use-road-flood';

export const ROAD_FLOOD_PREFERENCE: StoredValue<boolean> = {
  key: 'road-flood-layer',
  schema: z.boolean(),
  defaultValue: false,
};
const ROW_TEXT = {
  title: 'Road flood risk',
  subtitle: 'Estimated from rainfall, warnings and reports',
};
const TAP_TOLERANCE_POINTS = 16;
/** Below this, tiles hold little but freeways. */
const MIN_ROAD_ZOOM = 6;
/** Below this, lines of the full width would merge and hide the storm. */
const MIN_FULL_WIDTH_ZOOM = 9;
const REDUCED_WIDTH_SCALE = 0.65;

/**
 * Returns the props that add road flood risk to a `Viewer`. Put `layers` under the warnings, and
 * `pressLayers` over them, since a warning takes every tap inside its polygon.
 */
export function useRoadFloodFeatures() {
  'use memo';
  const { isUnlocked, openPaywall } = useFeatureGate('roadFlood');
  const [isOn, setIsOn] = useBestEffortStoredValue(ROAD_FLOOD_PREFERENCE);
  const isEnabled = useViewerState(({ view }) => isOn && isUnlocked && view.mode === '2d');
  const flood = useRoadFlood(isEnabled);
  const [openSheet, setOpenSheet] = useState<SelectedRoad | 'list'>();
  const layers = useDrawnLayers(flood);
  const pressLayers = usePressLayers(flood, setOpenSheet);
  const openList = () => setOpenSheet('list');
  const closeSheet = () => setOpenSheet(undefined);

  return {
    layers,
    pressLayers,
    notices: isEnabled && (
      <>
        <FloodLegend flood={flood} onPress={openList} />
        <FloodSheet
          flood={flood}
          isOpen={openSheet === 'list'}
          onSelectRoad={setOpenSheet}
          onClose={closeSheet}
        />
        <RoadSheet
          road={openSheet === 'list' ? undefined : openSheet}
          isStale={flood.freshness === 'stale'}
          onOpenList={openList}
          onClose={closeSheet}
        />
      </>
    ),
    layerOptions: isUnlocked ? (
      <ToggleRow {...ROW_TEXT} isOn={isOn} onChange={setIsOn} />
    ) : (
      <ListRow {...ROW_TEXT} trailing={<LockBadge feature="roadFlood" />} onPress={openPaywall} />
    ),
  };
}

/** Screen only: in a saved or shared picture, the lines would have no legend, time or caution. */
function useDrawnLayers({ index, stretches, tileStatus }: RoadFlood): MapLayer[] {
  const themeName = useTheme().name;
  const hasRoads = useViewerState(
    ({ view }) => tileStatus !== 'failed' && view.camera.zoom >= MIN_ROAD_ZOOM,
  );
  const areaOverlay = useMemo(
    () => index && createAreaOverlay(index, themeName, hasRoads),
    [index, themeName, hasRoads],
  );
  const widthScale = useViewerState(({ view }) =>
    view.camera.zoom < MIN_FULL_WIDTH_ZOOM ? REDUCED_WIDTH_SCALE : 1,
  );
  const roadOverlay = useMemo(
    () => createRoadOverlay(stretches, themeName, widthScale),
    [stretches, themeName, widthScale],
  );
  return useMemo(
    () =>
      (areaOverlay ? [areaOverlay, roadOverlay] : []).map((overlay) => ({
        overlay,
        isScreenOnly: true,
      })),
    [areaOverlay, roadOverlay],
  );
}

function usePressLayers(
  { estimate, stretches }: RoadFlood,
  onSelect: (road: SelectedRoad) => void,
): MapLayer[] {
  const { camera } = useViewerSession();
  return useMemo(() => {
    if (!estimate) return [];
    const onPress: MapLayer['onPress'] = ({ position, markerId }) => {
      if (markerId !== undefined) return false;
      const tolerance = TAP_TOLERANCE_POINTS / getWorldSize(camera.get().zoom);
      const stretch = findNearestStretch(stretches, projectToWorld(position), tolerance);
      if (stretch) onSelect({ stretch, estimate });
      return stretch !== undefined;
    };
    return [{ overlay: {}, isScreenOnly: true, onPress }];
  }, [estimate, stretches, camera, onSelect]);
}
