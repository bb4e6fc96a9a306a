import type { MapCamera } from '@tornado/model/radar-view';
import type { Size } from '@tornado/render/camera';
import { isLayoutStale } from '@tornado/render/layout-region';
import type { MapScene } from '@tornado/render/scene';
import { useCallback, useEffect, useMemo } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { CameraController } from './camera-controller';
import { ScenePublisher, type SceneInputs } from './scene-publisher';
import { useRenderContext } from './use-render-context';
import { useTileStore } from './use-tile-store';

/** Keeps a scene of `content` on the UI thread, laid out for wherever the camera moves. */
export function useMapScene(
  camera: CameraController,
  viewport: Size | undefined,
  content: SceneInputs['content'],
  isTileLoadingPaused: boolean,
) {
  const context = useRenderContext();
  const tileStore = useTileStore();
  const scene = useSharedValue<MapScene | null>(null);
  const publisher = useMemo(() => new ScenePublisher(scene, tileStore), [scene, tileStore]);
  const setLayoutCamera = useCallback(
    (value: MapCamera) => publisher.setCamera(value),
    [publisher],
  );

  const { current } = camera.state;
  const layoutCamera = useSharedValue<MapCamera | null>(null);
  useAnimatedReaction(
    () => current.get(),
    (value) => {
      const previous = layoutCamera.get();
      if (previous && !isLayoutStale(previous, value)) return;
      layoutCamera.set(value);
      scheduleOnRN(setLayoutCamera, value);
    },
  );
  useEffect(() => camera.subscribe(setLayoutCamera), [camera, setLayoutCamera]);

  useEffect(() => () => publisher.stopPublishing(), [publisher]);
  useEffect(() => {
    if (viewport) publisher.setInputs({ context, content, viewport, isTileLoadingPaused });
  }, [publisher, context, content, viewport, isTileLoadingPaused]);

  return { scene, publisher };
}
