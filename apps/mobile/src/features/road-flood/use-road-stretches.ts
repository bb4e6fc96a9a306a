import { getVisibleWorldBox } from '@tornado/render/camera';
import type { RoadStretch } from '@tornado/render/flood/road-risk';
import { TileAssessor } from '@tornado/render/flood/tile-assessor';
import { getLayoutRegion } from '@tornado/render/layout-region';
import { selectVisibleTiles } from '@tornado/render/tile-layer';
import type { FloodAreaIndex } from '@tornado/science/flood/area-index';
import { useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import type { TileViewStatus } from '../map/tile-store';
import { useTileStore } from '../map/use-tile-store';
import { useViewerSession } from '../viewer/viewer-context';

/** The assessment yields the JavaScript thread after this long, to presses and radar frames. */
const TIME_SLICE_MS = 12;

/**
 * The stretches at risk in the map's tiles; none while `index` is undefined. A tile is assessed once
 * for each index, after the camera has come to rest.
 */
export function useRoadStretches(index: FloodAreaIndex | undefined) {
  const tileStore = useTileStore();
  const { viewerStore } = useViewerSession();
  const [stretchesByTile, setStretchesByTile] = useState<RoadStretch[][]>([]);
  const [assessment, setAssessment] = useState<{ index: FloodAreaIndex; status: TileViewStatus }>();

  useEffect(() => {
    if (!index) return;
    const assessor = new TileAssessor(index);
    let timer: ReturnType<typeof setTimeout> | undefined;

    const setStatus = (status: TileViewStatus) =>
      setAssessment((previous) =>
        shallow(previous, { index, status }) ? previous : { index, status },
      );
    const assessView = () => {
      const {
        view: { camera },
        viewport,
      } = viewerStore.getState();
      const tileSet = tileStore.getTileSet();
      const tiles = tileSet ? selectVisibleTiles(tileSet, getLayoutRegion(camera, viewport)) : [];
      const downloadStatus = tileStore.getViewStatus({ camera, viewport });
      const deadlineMs = performance.now() + TIME_SLICE_MS;
      const result = assessor.assessTiles(
        tiles,
        getVisibleWorldBox(camera, viewport),
        () => performance.now() > deadlineMs,
      );
      if (!result?.isFinished) scheduleAssessment();
      if (!result) {
        setStatus(downloadStatus === 'failed' ? 'failed' : 'loading');
        return;
      }
      setStretchesByTile((previous) =>
        shallow(previous, result.stretchesByTile) ? previous : result.stretchesByTile,
      );
      setStatus(result.hasFailed ? 'failed' : downloadStatus);
    };
    const scheduleAssessment = () => {
      clearTimeout(timer);
      timer = setTimeout(assessView);
    };

    scheduleAssessment();
    const unsubscribeFromTiles = tileStore.subscribe(scheduleAssessment);
    const unsubscribeFromViewer = viewerStore.subscribe((state, previous) => {
      if (state.view.camera !== previous.view.camera || state.viewport !== previous.viewport) {
        scheduleAssessment();
      }
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromTiles();
      unsubscribeFromViewer();
    };
  }, [index, tileStore, viewerStore]);

  // The previous index's stretches stay until they are replaced, so that an update does not blink.
  if (!index && stretchesByTile.length > 0) setStretchesByTile([]);
  const stretches = useMemo(() => stretchesByTile.flat(), [stretchesByTile]);
  const tileStatus = assessment && assessment.index === index ? assessment.status : 'loading';
  return { stretches, tileStatus };
}
