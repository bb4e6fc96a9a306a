import type { StormMotion } from '@tornado/model/storm-motion';
import type { Point } from '@tornado/render/camera';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { RADIUS, SIZE } from '../../ui/tokens';
import { CenterLine, getCenteredStyle, TOOL_COLORS } from '../viewer/layout/center-line';
import { useViewerSession, useViewerState } from '../viewer/viewer-context';
import { getArrowTip, getMotionAtTip, MAX_SPEED_KT, STATIONARY_MOTION } from './arrow-geometry';

const HANDLE_TARGET_SIZE = 56;

/** Covers a pane. A drag redraws the map on the UI thread, and changes the view when it ends. */
export function StormMotionArrow({ motion = STATIONARY_MOTION }: { motion?: StormMotion }) {
  const { draggedMotion, viewerStore } = useViewerSession();
  const userMotion = useViewerState((state) => state.view.stormMotion);
  const pointsPerKnot = useViewerState(
    ({ viewport }) => Math.min(viewport.width, viewport.height) / 2 / MAX_SPEED_KT,
  );
  const tip = useDerivedValue(() => getArrowTip(draggedMotion.get() ?? motion, pointsPerKnot));
  const fingerToTip = useSharedValue<Point>({ x: 0, y: 0 });

  // Cleared only once the view has the new motion, or the map would flash back to the old one.
  useEffect(() => draggedMotion.set(null), [draggedMotion, userMotion]);
  useEffect(() => () => draggedMotion.set(null), [draggedMotion]);

  const commitMotion = (stormMotion: StormMotion) =>
    viewerStore.getState().updateView({ stormMotion });
  const gesture = usePanGesture({
    testID: 'storm-motion-drag',
    minDistance: 0,
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      const { x, y } = tip.get();
      fingerToTip.set({ x: x - absoluteX, y: y - absoluteY });
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      'worklet';
      const { x, y } = fingerToTip.get();
      draggedMotion.set(getMotionAtTip({ x: x + absoluteX, y: y + absoluteY }, pointsPerKnot));
    },
    onFinalize: () => {
      'worklet';
      const finalMotion = draggedMotion.get();
      if (finalMotion) scheduleOnRN(commitMotion, finalMotion);
    },
  });
  const handleStyle = useAnimatedStyle(() => {
    const { x, y } = tip.get();
    const { headingDeg } = draggedMotion.get() ?? motion;
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: `${headingDeg}deg` }] };
  });

  // Screen readers use the sliders in the dock.
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <CenterLine end={tip} />
      <View style={styles.origin} />
      <GestureDetector gesture={gesture}>
        <Animated.View testID="storm-motion-handle" style={[styles.handle, handleStyle]}>
          <View style={styles.head}>
            <Navigation2
              size={SIZE.smallIcon}
              color={TOOL_COLORS.casing}
              fill={TOOL_COLORS.casing}
            />
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const DISC_STYLE = {
  borderRadius: RADIUS.pill,
  borderWidth: 1,
  borderColor: TOOL_COLORS.casing,
  backgroundColor: TOOL_COLORS.line,
};

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  origin: { ...getCenteredStyle(9), ...DISC_STYLE, pointerEvents: 'none' },
  handle: getCenteredStyle(HANDLE_TARGET_SIZE),
  head: { ...getCenteredStyle(32), ...DISC_STYLE, alignItems: 'center', justifyContent: 'center' },
});
