import { getColorTableRange, type ColorTable, type ValueRange } from '@tornado/model/color-table';
import { moveStop, type StopSelection } from '@tornado/model/color-table-edits';
import { useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { getSliderStepProps } from '../../../ui/slider-steps';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { ColorBar } from '../../viewer/controls/color-bar';
import {
  formatValueWithUnit,
  getEditingRange,
  getValueStep,
  snapValue,
  type DisplayUnit,
} from './display-values';
import { Swatch } from './swatch';

const BAR_HEIGHT = 28;
const THUMB_SIZE = 16;
const SELECTED_THUMB_SIZE = 28;
/** Keeps the end thumbs inside the touch area. */
const TRACK_INSET = SELECTED_THUMB_SIZE / 2;
/** More thumbs would cover each other, so only the selected one is drawn. */
const MAX_THUMB_COUNT = 48;
const DRAG_THRESHOLD_POINTS = 4;

interface StopTrackProps {
  table: ColorTable;
  selectedIndex: number;
  unit: DisplayUnit;
  onSelect: (index: number) => void;
  onMove: (selection: StopSelection) => void;
}

/** Of several stops with one value, the selected one is preferred. */
function findNearestIndex({ stops }: ColorTable, value: number, selectedIndex: number): number {
  const distances = stops.map((stop) => Math.abs(stop.value - value));
  const minDistance = Math.min(...distances);
  return distances[selectedIndex] === minDistance ? selectedIndex : distances.indexOf(minDistance);
}

function getPercentage(span: number, { min, max }: ValueRange): `${number}%` {
  return `${(100 * span) / (max - min)}%`;
}

/** The table with a thumb for each stop. A touch selects the nearest stop, and a drag moves it. */
export function StopTrack({ table, selectedIndex, unit, onSelect, onMove }: StopTrackProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [dragStart, setDragStart] = useState<StopSelection & { x: number }>();
  // The scale must not shift under the finger while an end stop moves.
  const range = getEditingRange(dragStart?.table ?? table);
  const step = getValueStep(range, unit);
  const valuePerPoint = (range.max - range.min) / width;
  const tableRange = getColorTableRange(table);
  const selectedStop = table.stops[selectedIndex]!;
  const getLeft = (value: number) => getPercentage(value - range.min, range);

  const dragGesture = usePanGesture({
    testID: 'stop-drag',
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS],
    onBegin: ({ x }) => {
      const value = range.min + (x - TRACK_INSET) * valuePerPoint;
      const index = findNearestIndex(table, value, selectedIndex);
      setDragStart({ table, index, x });
      onSelect(index);
    },
    onUpdate: ({ x }) => {
      if (!dragStart) return;
      const startValue = dragStart.table.stops[dragStart.index]!.value;
      const value = snapValue(startValue + (x - dragStart.x) * valuePerPoint, step);
      if (value !== selectedStop.value) onMove(moveStop(dragStart.table, dragStart.index, value));
    },
    onFinalize: () => setDragStart(undefined),
  });
  const handleStep = (stepCount: number) => {
    onMove(moveStop(table, selectedIndex, snapValue(selectedStop.value + stepCount * step, step)));
  };

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        collapsable={false}
        accessible
        focusable
        role="slider"
        aria-label={`Stop ${selectedIndex + 1} of ${table.stops.length}`}
        aria-valuemin={0}
        aria-valuemax={Math.round((range.max - range.min) / step)}
        aria-valuenow={Math.round((selectedStop.value - range.min) / step)}
        aria-valuetext={formatValueWithUnit(selectedStop.value, unit)}
        style={styles.touchArea}
        {...getSliderStepProps(handleStep)}
      >
        <View style={styles.labels}>
          {[range.min, range.max].map((value) => (
            <Text key={value} variant="caption" color="muted" isTabular>
              {formatValueWithUnit(value, unit)}
            </Text>
          ))}
        </View>
        <View
          testID="stop-track"
          style={styles.track}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        >
          <View
            style={[
              styles.bar,
              {
                left: getLeft(tableRange.min),
                width: getPercentage(tableRange.max - tableRange.min, range),
              },
            ]}
          >
            <ColorBar colorTable={table} height={BAR_HEIGHT} />
          </View>
          {table.stops.length <= MAX_THUMB_COUNT &&
            table.stops.map(({ value, color }, index) => (
              <View key={index} style={[styles.thumb, { left: getLeft(value) }]}>
                <View style={styles.stem} />
                <Swatch color={color} size={THUMB_SIZE} />
              </View>
            ))}
          <View style={[styles.thumb, { left: getLeft(selectedStop.value) }]}>
            <View style={[styles.stem, styles.selectedStem]} />
            <View style={styles.selectedRing}>
              <Swatch color={selectedStop.color} size={SELECTED_THUMB_SIZE - 6} />
            </View>
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { gap: SPACING.xxs, paddingHorizontal: TRACK_INSET },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  track: { height: BAR_HEIGHT + SPACING.xxs + SELECTED_THUMB_SIZE },
  bar: {
    overflow: 'hidden',
    borderRadius: SPACING.xxs,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.line,
    backgroundColor: colors.page,
  },
  thumb: {
    position: 'absolute',
    top: BAR_HEIGHT,
    width: SELECTED_THUMB_SIZE,
    marginLeft: -SELECTED_THUMB_SIZE / 2,
    alignItems: 'center',
  },
  stem: { width: 1, height: 10, backgroundColor: colors.muted },
  selectedStem: { width: 3, height: SPACING.xxs, backgroundColor: colors.accent },
  selectedRing: { padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
