import { clamp } from '@tornado/model/clamp';
import type { MapCamera } from '@tornado/model/radar-view';
import { interpolateCamera, MAX_ZOOM, MIN_ZOOM } from '@tornado/render/camera';
import { useEffect, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  createCameraController,
  type CameraController,
  type CameraTransition,
  type SettledListener,
} from './camera-controller';

/**
 * A camera for one or more MapViews. The result is stable, and moving it renders nothing in React.
 * `onSettled` is called when the camera comes to rest in a new position, or the map changes size.
 */
export function useMapCamera(initial: MapCamera, onSettled?: SettledListener): CameraController {
  const start = {
    lat: initial.lat,
    lon: initial.lon,
    zoom: clamp(initial.zoom, MIN_ZOOM, MAX_ZOOM),
  };
  const current = useSharedValue(start);
  const settled = useSharedValue(start);
  const transition = useSharedValue<CameraTransition | null>(null);
  const progress = useSharedValue(0);

  const [controller] = useState(() =>
    createCameraController({ current, settled, transition, progress }),
  );
  const { notifySettled } = controller;

  useEffect(() => onSettled && controller.subscribe(onSettled), [controller, onSettled]);

  useAnimatedReaction(
    () => progress.get(),
    (fraction) => {
      const running = transition.get();
      if (running) current.set(interpolateCamera(running.from, running.to, fraction));
    },
  );
  useAnimatedReaction(
    () => settled.get(),
    (camera, previous) => {
      if (camera !== previous) scheduleOnRN(notifySettled, camera);
    },
  );

  return controller;
}
