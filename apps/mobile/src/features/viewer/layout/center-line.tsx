import type { Point } from '@tornado/render/camera';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

/** Tools lie over the radar's colours in both themes, so they are white in a dark casing. */
export const TOOL_COLORS = { line: '#FFFFFF', casing: '#0A0F16' };

/** The line is scaled from this length, because a transform needs no layout pass. */
const BASE_LENGTH = 100;
const LINE_WIDTH = 5;

/** A line from the centre of its parent to `end`, a screen offset that moves on the UI thread. */
export function CenterLine({ end }: { end: DerivedValue<Point> }) {
  const transformStyle = useAnimatedStyle(() => {
    const { x, y } = end.get();
    return {
      transform: [
        { translateX: x / 2 },
        { translateY: y / 2 },
        { rotate: `${Math.atan2(y, x)}rad` },
        { scaleX: Math.max(Math.hypot(x, y), 1) / BASE_LENGTH },
      ],
    };
  });
  return <Animated.View style={[styles.line, transformStyle]} />;
}

/** Positions a box of this size at the centre of its parent. */
export function getCenteredStyle(width: number, height = width) {
  return {
    position: 'absolute',
    left: '50%',
    top: '50%',
    width,
    height,
    marginLeft: -width / 2,
    marginTop: -height / 2,
  } as const;
}

const styles = StyleSheet.create({
  line: {
    ...getCenteredStyle(BASE_LENGTH, LINE_WIDTH),
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: TOOL_COLORS.casing,
    backgroundColor: TOOL_COLORS.line,
    pointerEvents: 'none',
  },
});
