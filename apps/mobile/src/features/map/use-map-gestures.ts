import type { LatLon } from '@tornado/model/geo';
import {
  panCamera,
  unprojectFromScreen,
  zoomCamera,
  type Point,
  type Size,
} from '@tornado/render/camera';
import { useMemo } from 'react';
import {
  useCompetingGestures,
  useExclusiveGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type LongPressGestureConfig,
  type PanGestureConfig,
  type PinchGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import { Easing, ReduceMotion, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { animateCamera, settleCamera, stopCamera, type CameraState } from './camera-controller';

/** In screen points, and screen points per second. */
const TOUCH_SLOP = 8;
const MIN_FLING_SPEED = 120;
const MAX_FLING_SPEED = 4000;
const MAX_DOUBLE_TAP_DISTANCE = 40;

const FLING_DURATION_MS = 900;
/** An ease-out of this power starts at the same multiple of its mean speed. */
const FLING_EASING_POWER = 4;
const MAX_DOUBLE_TAP_DELAY_MS = 250;
const ZOOM_STEP_DURATION_MS = 250;

export type PressType = 'tap' | 'longPress';
type PressListener = (type: PressType, position: LatLon) => void;

function flingCamera(state: CameraState, velocity: Point): void {
  'worklet';
  const speed = Math.hypot(velocity.x, velocity.y);
  if (speed < MIN_FLING_SPEED) return;
  const seconds =
    (Math.min(1, MAX_FLING_SPEED / speed) * FLING_DURATION_MS) / 1000 / FLING_EASING_POWER;
  const to = panCamera(state.current.get(), { x: velocity.x * seconds, y: velocity.y * seconds });
  animateCamera(state, to, {
    duration: FLING_DURATION_MS,
    easing: Easing.out(Easing.poly(FLING_EASING_POWER)),
    // Momentum continues the user's own movement; skipping to its end would be a jump.
    reduceMotion: ReduceMotion.Never,
  });
}

function createGestureConfigs(
  state: CameraState,
  viewport: Size,
  onPress: PressListener,
  fingerCount: SharedValue<number>,
) {
  const getZoomedCamera = (zoomDelta: number, { x, y }: Point) => {
    'worklet';
    const { width, height } = viewport;
    return zoomCamera(state.current.get(), zoomDelta, { x: x - width / 2, y: y - height / 2 });
  };
  const animateZoom = (zoomDelta: number, point: Point) => {
    'worklet';
    const timing = { duration: ZOOM_STEP_DURATION_MS, easing: Easing.out(Easing.quad) };
    animateCamera(state, getZoomedCamera(zoomDelta, point), timing);
  };
  // Platforms report different positions for a tap of two fingers, so the centre stays fixed.
  const zoomOut = () => {
    'worklet';
    animateZoom(-1, { x: viewport.width / 2, y: viewport.height / 2 });
  };
  const reportPress = (type: PressType, point: Point) => {
    'worklet';
    scheduleOnRN(onPress, type, unprojectFromScreen(point, state.current.get(), viewport));
  };

  const pan: PanGestureConfig = {
    minDistance: TOUCH_SLOP,
    averageTouches: true,
    onBegin: () => {
      'worklet';
      stopCamera(state);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      state.current.set(panCamera(state.current.get(), { x: changeX, y: changeY }));
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      'worklet';
      if (!canceled) flingCamera(state, { x: velocityX, y: velocityY });
    },
    onFinalize: () => {
      'worklet';
      settleCamera(state);
    },
  };
  const pinch: PinchGestureConfig = {
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const zoomDelta = Math.log2(scaleChange);
      if (!Number.isFinite(zoomDelta)) return;
      state.current.set(getZoomedCamera(zoomDelta, { x: focalX, y: focalY }));
    },
    onDeactivate: () => {
      'worklet';
      settleCamera(state);
    },
  };
  const doubleTap: TapGestureConfig = {
    numberOfTaps: 2,
    maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onTouchesDown: ({ numberOfTouches }) => {
      'worklet';
      fingerCount.set(numberOfTouches);
    },
    onActivate: (event) => {
      'worklet';
      // iOS counts two fingers that land in different frames as two taps.
      if (fingerCount.get() > 1) zoomOut();
      else animateZoom(1, event);
    },
  };
  const twoFingerTap: TapGestureConfig = {
    minPointers: 2,
    maxDistance: TOUCH_SLOP,
    onActivate: zoomOut,
  };
  const tap: TapGestureConfig = {
    maxDistance: TOUCH_SLOP,
    onActivate: (event) => {
      'worklet';
      reportPress('tap', event);
    },
  };
  const longPress: LongPressGestureConfig = {
    testID: 'map-long-press',
    maxDistance: TOUCH_SLOP,
    onActivate: (event) => {
      'worklet';
      reportPress('longPress', event);
    },
  };
  return { pan, pinch, doubleTap, twoFingerTap, tap, longPress };
}

/** `onPress` must be stable, or every render reconfigures the native gesture handlers. */
export function useMapGestures(
  state: CameraState,
  viewport: Size,
  onPress: PressListener,
  isLongPressEnabled: boolean,
) {
  const fingerCount = useSharedValue(0);
  const configs = useMemo(
    () => createGestureConfigs(state, viewport, onPress, fingerCount),
    [state, viewport, onPress, fingerCount],
  );
  const movement = useSimultaneousGestures(
    usePanGesture(configs.pan),
    usePinchGesture(configs.pinch),
  );
  const taps = useExclusiveGestures(
    useTapGesture(configs.twoFingerTap),
    useTapGesture(configs.doubleTap),
    useTapGesture(configs.tap),
  );
  const longPress = useLongPressGesture(configs.longPress);

  // An unused long press would keep a resting finger from panning. It is left out, because on the
  // web one disabled handler resets `touch-action`, and the browser then takes over every touch.
  return useCompetingGestures(movement, taps, ...(isLongPressEnabled ? [longPress] : []));
}
