import type { TimeSpan } from '@tornado/model/archive-api';
import type { ChartSample, WarningPeriod } from '@tornado/model/life-chart';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';

import { useTheme } from '../../ui/theme';
import { DEBRIS_TEXT_COLORS } from '../rotation/rotation-colors';
import { getWarningStyle } from '../warnings/warning-style';
import {
  getAxisFraction,
  getRowDeltaVMps,
  layOutColumns,
  mergeSpans,
  ROW_COUNT,
  type ChartColumn,
} from './chart-geometry';
import { BAR_ROW_HEIGHT, getStrengthColor } from './chart-style';

/** A cell is drawn this far inside its bounds, and its round-joined stroke leaves a 1 pt gap. */
const CELL_INSET = 1.5;
const CELL_STROKE_WIDTH = 2;
const BAR_HEIGHT = 5;

interface ChartPlotProps {
  axis: TimeSpan;
  samples: ChartSample[];
  /** Without it the chart has no warning row. */
  warningPeriods?: WarningPeriod[];
  gridHeight: number;
}

type GetX = (timeMs: number) => number;

/** The cells and bars. They do not depend on the selected frame, so a loop never redraws them. */
export const ChartPlot = memo(function ChartPlot(props: ChartPlotProps) {
  const { axis, samples, warningPeriods, gridHeight } = props;
  const { name: themeName, colors } = useTheme();
  const [width, setWidth] = useState(0);
  const height = gridHeight + (warningPeriods ? 2 : 1) * BAR_ROW_HEIGHT;
  const getX: GetX = (timeMs) => getAxisFraction(axis, timeMs) * width;
  const columns = layOutColumns(samples);

  return (
    <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={height}>
        <Rect width={width} height={gridHeight} rx={3} fill={colors.page} opacity={0.6} />
        <Cells columns={columns} getX={getX} gridHeight={gridHeight} />
        <Bars
          spans={columns.filter(({ sample }) => sample.rotation?.hasPossibleDebris)}
          getX={getX}
          rowTop={gridHeight}
          color={DEBRIS_TEXT_COLORS[themeName]}
        />
        {(['base', 'emergency'] as const).map((level) => (
          <Bars
            key={level}
            spans={warningPeriods?.filter((period) => level === 'base' || period.isEmergency) ?? []}
            getX={getX}
            rowTop={gridHeight + BAR_ROW_HEIGHT}
            color={getWarningStyle({ event: 'tornadoWarning', level }).lineColors[themeName]}
          />
        ))}
      </Svg>
    </View>
  );
});

/** One path for each colour, because a long event has over a thousand cells. */
function Cells(props: { columns: ChartColumn[]; getX: GetX; gridHeight: number }) {
  const { columns, getX, gridHeight } = props;
  const { name: themeName, colors } = useTheme();
  const rowHeight = gridHeight / ROW_COUNT;

  const pathsByColor = new Map<string, string>();
  for (const { sample, startTimeMs, endTimeMs } of columns) {
    const left = getX(startTimeMs) + CELL_INSET;
    const right = Math.max(left, getX(endTimeMs) - CELL_INSET);
    for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex++) {
      const deltaVMps = sample.rotation && getRowDeltaVMps(sample.rotation, rowIndex);
      const color = deltaVMps === null ? colors.control : getStrengthColor(deltaVMps, themeName);
      const bottom = gridHeight - rowIndex * rowHeight - CELL_INSET;
      const top = bottom - rowHeight + 2 * CELL_INSET;
      const cellPath = `M${left} ${top}H${right}V${bottom}H${left}Z`;
      pathsByColor.set(color, (pathsByColor.get(color) ?? '') + cellPath);
    }
  }

  return [...pathsByColor].map(([color, path]) => (
    <Path
      key={color}
      d={path}
      fill={color}
      stroke={color}
      strokeWidth={CELL_STROKE_WIDTH}
      strokeLinejoin="round"
    />
  ));
}

function Bars(props: { spans: TimeSpan[]; getX: GetX; rowTop: number; color: string }) {
  const { spans, getX, rowTop, color } = props;
  return mergeSpans(spans).map(({ startTimeMs, endTimeMs }) => (
    <Rect
      key={startTimeMs}
      x={getX(startTimeMs)}
      y={rowTop + (BAR_ROW_HEIGHT - BAR_HEIGHT) / 2}
      width={getX(endTimeMs) - getX(startTimeMs)}
      height={BAR_HEIGHT}
      rx={BAR_HEIGHT / 2}
      fill={color}
    />
  ));
}

const styles = StyleSheet.create({ plot: { pointerEvents: 'none' } });
