import type { MapCamera } from '@tornado/model/radar-view';
import { useEffect, useRef } from 'react';

import type { CameraController } from '../map/camera-controller';
import { useMapCamera } from '../map/use-map-camera';
import type { ViewerStore } from './viewer-store';

/** Keeps the map's camera and `view.camera` equal, whichever of them changes. */
export function useViewerCamera(viewerStore: ViewerStore): CameraController {
  const settledCameraRef = useRef<MapCamera>(undefined);
  const camera = useMapCamera(viewerStore.getInitialState().view.camera, (settledCamera) => {
    settledCameraRef.current = settledCamera;
    viewerStore.getState().updateView({ camera: settledCamera });
  });

  useEffect(
    () =>
      viewerStore.subscribe(({ view }, previous) => {
        const hasChanged = view.camera !== previous.view.camera;
        if (hasChanged && view.camera !== settledCameraRef.current) camera.animateTo(view.camera);
      }),
    [viewerStore, camera],
  );
  return camera;
}
