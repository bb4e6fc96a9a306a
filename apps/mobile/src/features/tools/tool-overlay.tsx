import type { LatLon } from '@tornado/model/geo';
import { projectToScreen } from '@tornado/render/camera';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { RADIUS } from '../../ui/tokens';
import { CenterLine, getCenteredStyle, TOOL_COLORS } from '../viewer/layout/center-line';
import { useViewerSession, useViewerState } from '../viewer/viewer-context';

const CROSSHAIR_SIZE = 32;
/** Four ticks around an open centre, which leaves the inspected gate visible. */
const CROSSHAIR_PATH = 'M16 3v8M16 21v8M3 16h8M21 16h8';
/** Past the edge of any screen. A much longer view would exceed the GPU's limits. */
const MAX_LINE_LENGTH = 2000;

/** Covers a pane with the crosshair of the active tool. */
export function ToolOverlay() {
  const tool = useViewerState((state) => state.tool);
  if (!tool) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {tool.kind === 'distance' && <DistanceLine origin={tool.origin} />}
      <View testID="crosshair" style={styles.crosshair}>
        <Svg width={CROSSHAIR_SIZE} height={CROSSHAIR_SIZE} strokeLinecap="round">
          <Path d={CROSSHAIR_PATH} stroke={TOOL_COLORS.casing} strokeWidth={4.5} />
          <Path d={CROSSHAIR_PATH} stroke={TOOL_COLORS.line} strokeWidth={2} />
        </Svg>
      </View>
    </View>
  );
}

function DistanceLine({ origin: { lat, lon } }: { origin: LatLon }) {
  const { current } = useViewerSession().camera.state;
  const originOffset = useDerivedValue(() => {
    // In a viewport of no size, screen positions are offsets from the centre.
    const { x, y } = projectToScreen({ lat, lon }, current.get(), { width: 0, height: 0 });
    const scale = Math.min(1, MAX_LINE_LENGTH / Math.hypot(x, y));
    return { x: x * scale, y: y * scale };
  });
  const originStyle = useAnimatedStyle(() => {
    const { x, y } = originOffset.get();
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <>
      <CenterLine end={originOffset} />
      <Animated.View style={[styles.origin, originStyle]} />
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  crosshair: getCenteredStyle(CROSSHAIR_SIZE),
  origin: {
    ...getCenteredStyle(13),
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: TOOL_COLORS.casing,
    backgroundColor: TOOL_COLORS.line,
  },
});
