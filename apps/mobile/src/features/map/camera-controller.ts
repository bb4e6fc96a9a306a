import { clamp } from '@tornado/model/clamp';
import type { MapCamera } from '@tornado/model/radar-view';
import {
  getCameraForBounds,
  MAX_ZOOM,
  MIN_ZOOM,
  type FitOptions,
  type GeoBounds,
  type Size,
} from '@tornado/render/camera';
import { Dimensions } from 'react-native';
import {
  cancelAnimation,
  Easing,
  withTiming,
  type SharedValue,
  type WithTimingConfig,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { createEmitter } from '../../services/emitter';

const ANIMATION_DURATION_MS = 450;

export type SettledListener = (camera: MapCamera) => void;

export interface CameraTransition {
  from: MapCamera;
  to: MapCamera;
}

/** The camera's state on the UI thread. */
export interface CameraState {
  current: SharedValue<MapCamera>;
  /** Where the camera last came to rest. */
  settled: SharedValue<MapCamera>;
  /** The running animation, which `progress` takes from 0 to 1. */
  transition: SharedValue<CameraTransition | null>;
  progress: SharedValue<number>;
}

/** Call the methods from event handlers and effects, not while rendering. */
export interface CameraController {
  /** For worklets, such as the animated style of a handle that follows the map. */
  state: CameraState;
  get(): MapCamera;
  /** The size of the map, or of the window until a map has been laid out. */
  getViewport(): Size;
  jumpTo(camera: MapCamera): void;
  animateTo(camera: Partial<MapCamera>): void;
  /** Before a map has been laid out, this waits for it and then does not animate. */
  fitBounds(bounds: GeoBounds, options?: FitOptions): void;
  /** Returns an unsubscribe function. */
  subscribe(listener: SettledListener): () => void;
  /** Called by useMapCamera. */
  notifySettled: SettledListener;
  /** Called by MapView. */
  setViewport(viewport: Size): void;
}

export function stopCamera(state: CameraState): void {
  'worklet';
  cancelAnimation(state.progress);
  state.transition.set(null);
}

/** Reports the camera as being at rest, unless an animation is still moving it. */
export function settleCamera(state: CameraState): void {
  'worklet';
  if (!state.transition.get()) state.settled.set(state.current.get());
}

function jumpCamera(state: CameraState, to: MapCamera): void {
  'worklet';
  stopCamera(state);
  state.current.set(to);
  settleCamera(state);
}

export function animateCamera(state: CameraState, to: MapCamera, timing: WithTimingConfig): void {
  'worklet';
  state.progress.set(0);
  state.transition.set({ from: state.current.get(), to });
  state.progress.set(
    withTiming(1, timing, (isFinished) => {
      'worklet';
      if (!isFinished) return;
      state.transition.set(null);
      state.current.set(to);
      settleCamera(state);
    }),
  );
}

/** Fields that `change` omits come from the end of the running animation, if there is one. */
function animateCameraChange(state: CameraState, change: Partial<MapCamera>): void {
  'worklet';
  const base = state.transition.get()?.to ?? state.current.get();
  const to = {
    lat: change.lat ?? base.lat,
    lon: change.lon ?? base.lon,
    zoom: clamp(change.zoom ?? base.zoom, MIN_ZOOM, MAX_ZOOM),
  };
  animateCamera(state, to, { duration: ANIMATION_DURATION_MS, easing: Easing.inOut(Easing.cubic) });
}

export function createCameraController(state: CameraState): CameraController {
  const { emitEvent: notifySettled, subscribe } = createEmitter<MapCamera>();
  let viewport: Size | undefined;
  let pendingFit: { bounds: GeoBounds; options?: FitOptions } | undefined;

  const getViewport = () => viewport ?? Dimensions.get('window');
  // Arguments are copied, because an object is frozen when it is passed to the UI thread.
  const jumpTo = ({ lat, lon, zoom }: MapCamera) =>
    scheduleOnUI(jumpCamera, state, { lat, lon, zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM) });
  const animateTo = ({ lat, lon, zoom }: Partial<MapCamera>) =>
    scheduleOnUI(animateCameraChange, state, { lat, lon, zoom });

  return {
    state,
    get: () => state.current.get(),
    getViewport,
    jumpTo,
    animateTo,
    fitBounds(bounds, options) {
      if (viewport) animateTo(getCameraForBounds(bounds, viewport, options));
      else pendingFit = { bounds, options };
    },
    subscribe,
    notifySettled,
    setViewport(size) {
      if (size.width === viewport?.width && size.height === viewport.height) return;
      viewport = size;
      if (pendingFit) jumpTo(getCameraForBounds(pendingFit.bounds, size, pendingFit.options));
      else notifySettled(state.current.get());
      pendingFit = undefined;
    },
  };
}
