import type { Track } from '@tornado/model/archive-api';
import { getVisibleBounds } from '@tornado/render/camera';
import { isInsideBounds } from '@tornado/science/catalogue/path-geometry';
import { getTrackPosition } from '@tornado/science/life-chart/track';
import { useEffect } from 'react';

import { useViewerSession } from '../viewer/viewer-context';

/** The part of the map, in each direction, that is clear of the floating controls. */
const CLEAR_FRACTION = 0.75;

/** Centres the map again when the storm moves out of it, unless the user had already panned away. */
export function useTrackFollowing(track: Track): void {
  const { viewerStore, frameStore } = useViewerSession();
  useEffect(
    () =>
      frameStore.subscribe(({ picture }, { picture: previousPicture }) => {
        if (!picture || !previousPicture || picture.timeMs === previousPicture.timeMs) return;
        const { view, viewport, isPlaying, updateView } = viewerStore.getState();
        // A loop needs a fixed map: moving it would jolt the view and reload its windows every lap.
        if (isPlaying) return;
        const bounds = getVisibleBounds(view.camera, {
          width: CLEAR_FRACTION * viewport.width,
          height: CLEAR_FRACTION * viewport.height,
        });
        const position = getTrackPosition(track, picture.timeMs);
        const wasInView = isInsideBounds(getTrackPosition(track, previousPicture.timeMs), bounds);
        if (wasInView && !isInsideBounds(position, bounds)) {
          updateView({ camera: { ...view.camera, ...position } });
        }
      }),
    [viewerStore, frameStore, track],
  );
}
