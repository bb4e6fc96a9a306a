import { findRoadStretches, type RoadStretch } from '@tornado/render/flood/road-risk';
import { getLayoutRegion } from '@tornado/render/layout-region';
import { getObjectId } from '@tornado/render/object-id';
import { selectVisibleTiles } from '@tornado/render/tile-layer';
import type { FloodAreaIndex } from '@tornado/science/flood/area-index';
import { LRUCache } from 'lru-cache';
import { useEffect, useMemo, useState } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import type { TileViewStatus } from '../map/tile-store';
import { useTileStore } from '../map/use-tile-store';
import { useViewerSession } from '../viewer/viewer-context';

/** Several views of a tablet. */
const MAX_CACHED_TILE_COUNT = 96;

/**
 * The stretches at risk in the map's tiles; none while `index` is undefined. A tile is assessed once
 * for each index, after the camera has come to rest, so nothing here runs during a gesture's frames.
 */
export function useRoadStretches(index: FloodAreaIndex | undefined) {
  const tileStore = useTileStore();
  const { viewerStore } = useViewerSession();
  const [stretchesByTile, setStretchesByTile] = useState<RoadStretch[][]>([]);
  const [assessment, setAssessment] = useState<{ index: FloodAreaIndex; status: TileViewStatus }>();

  useEffect(() => {
    if (!index) return;
    const cache = new LRUCache<string, RoadStretch[]>({ max: MAX_CACHED_TILE_COUNT });
    let timer: ReturnType<typeof setTimeout> | undefined;

    const assessView = () => {
      const {
        view: { camera },
        viewport,
      } = viewerStore.getState();
      const tileSet = tileStore.getTileSet();
      const tiles = tileSet ? selectVisibleTiles(tileSet, getLayoutRegion(camera, viewport)) : [];
      let status = tileStore.getViewStatus({ camera, viewport });
      const results: RoadStretch[][] = [];

      const assessRemainingTiles = () => {
        for (const { tile, box, clipBox } of tiles.slice(results.length)) {
          const key = [getObjectId(tile), clipBox.minX, clipBox.minY, clipBox.maxX].join();
          const cachedStretches = cache.get(key);
          try {
            if (!cachedStretches)
              cache.set(key, findRoadStretches(tile.bytes, { box, clipBox }, index));
          } catch {
            // The base map does not read the name layer, so it accepts a tile whose names are corrupt.
            status = 'failed';
          }
          results.push(cache.get(key) ?? []);
          if (cachedStretches) continue;
          // One tile for each task, so that presses are handled in between.
          timer = setTimeout(assessRemainingTiles);
          return;
        }
        setStretchesByTile((previous) => {
          const next = results.filter((stretches) => stretches.length > 0);
          return shallow(previous, next) ? previous : next;
        });
        setAssessment((previous) =>
          shallow(previous, { index, status }) ? previous : { index, status },
        );
      };
      assessRemainingTiles();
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
