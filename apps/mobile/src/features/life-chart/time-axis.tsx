import type { TimeSpan } from '@tornado/model/archive-api';
import { memo } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADIUS } from '../../ui/tokens';
import type { FrameState } from '../viewer/frames/frame-state';
import { useFrameState, useViewerFormat } from '../viewer/viewer-context';
import { getAxisFraction, listTickTimesMs } from './chart-geometry';
import { AXIS_HEIGHT } from './chart-style';

const LABEL_WIDTH = 46;
/** As fractions of the axis. A tick closer than this would be half covered or cut off. */
const MIN_CURSOR_DISTANCE = 0.17;
const MIN_EDGE_DISTANCE = 0.04;

function getSelectedTimeMs({ frames, selectedIndex }: FrameState): number | undefined {
  return frames[selectedIndex]?.timeMs;
}

export const TimeTicks = memo(function TimeTicks({ axis }: { axis: TimeSpan }) {
  const styles = useStyles();
  const { formatTimeParts } = useViewerFormat();
  const tickTimesMs = useFrameState(
    useShallow((state) => {
      const cursorTimeMs = getSelectedTimeMs(state);
      const cursor = cursorTimeMs === undefined ? Infinity : getAxisFraction(axis, cursorTimeMs);
      return listTickTimesMs(axis).filter((timeMs) => {
        const tick = getAxisFraction(axis, timeMs);
        return Math.abs(tick - cursor) > MIN_CURSOR_DISTANCE && 1 - tick > MIN_EDGE_DISTANCE;
      });
    }),
  );
  return (
    <View style={styles.axis}>
      {tickTimesMs.map((timeMs) => (
        <View key={timeMs} style={[styles.anchor, getLeftStyle(axis, timeMs)]}>
          <Text variant="caption" color="muted" isTabular maxFontSizeMultiplier={1}>
            {formatTimeParts(timeMs).clock}
          </Text>
        </View>
      ))}
    </View>
  );
});

/** Outlines the selected frame's column, and gives its time on the axis. */
export function TimeCursor({ axis }: { axis: TimeSpan }) {
  const styles = useStyles();
  const { formatTimeParts } = useViewerFormat();
  const timeMs = useFrameState(getSelectedTimeMs);
  if (timeMs === undefined) return null;
  return (
    <View style={[styles.anchor, styles.cursor, getLeftStyle(axis, timeMs)]}>
      <View style={styles.outline} />
      <View style={styles.bubble}>
        <Text variant="label" color="page" isTabular maxFontSizeMultiplier={1}>
          {formatTimeParts(timeMs).clock}
        </Text>
      </View>
    </View>
  );
}

function getLeftStyle(axis: TimeSpan, timeMs: number) {
  return { left: `${getAxisFraction(axis, timeMs) * 100}%` } as const;
}

const useStyles = createThemedStyles((colors) => ({
  axis: { height: AXIS_HEIGHT, justifyContent: 'center' },
  anchor: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  cursor: { top: -3, bottom: 0 },
  outline: { flex: 1, width: 14, borderRadius: 5, borderWidth: 2, borderColor: colors.text },
  bubble: {
    width: LABEL_WIDTH,
    height: AXIS_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
  },
}));
