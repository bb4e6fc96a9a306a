import type { TimeSpan } from '@tornado/model/archive-api';
import type { ChartSample, WarningPeriod } from '@tornado/model/life-chart';
import { listDetections } from '@tornado/science/life-chart/follow-rotation';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { MARGIN, MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '../../ui/tokens';
import type { Format } from '../settings/use-format';
import { FrameScrubber } from '../viewer/controls/frame-scrubber';
import { findNearestFrameIndex } from '../viewer/frames/timeline';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import { useViewerFormat } from '../viewer/viewer-context';
import { createTimeAxis, DELTA_V_RANGE_MPS, getAxisTimeMs, TOP_HEIGHT_M } from './chart-geometry';
import { ChartPlot } from './chart-plot';
import { STRENGTH_COLORS } from './chart-style';
import { TimeCursor, TimeTicks } from './time-axis';

const GRID_HEIGHT = { regular: 72, short: 40 };

interface LifeChartProps {
  title: string;
  span: TimeSpan;
  samples: ChartSample[];
  warningPeriods?: WarningPeriod[];
  /** At the end of the title line. */
  trailing?: ReactNode;
}

/** A circulation's strength by height and time. Tapping or dragging it selects a frame. */
export function LifeChart({ title, span, samples, warningPeriods, trailing }: LifeChartProps) {
  const format = useViewerFormat();
  const { isShort } = useViewerLayout();
  const gridHeight = isShort ? GRID_HEIGHT.short : GRID_HEIGHT.regular;
  const isDebrisUnknown =
    samples.length > 0 && !samples.some((sample) => sample.hasCorrelationData);
  const { startTimeMs, endTimeMs } = span;
  const axis = useMemo(() => createTimeAxis({ startTimeMs, endTimeMs }), [startTimeMs, endTimeMs]);

  return (
    <View testID="life-chart" style={styles.chart}>
      <View style={styles.header}>
        <Text
          variant="caption"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          style={styles.title}
        >
          {title}
        </Text>
        <StrengthLegend description={describeChart(samples, format)} />
        {trailing}
      </View>
      <View style={styles.row}>
        <View aria-hidden>
          <HeightLabels gridHeight={gridHeight} />
          <AxisLabel>{isDebrisUnknown ? 'Debris unknown' : 'Possible debris'}</AxisLabel>
          {warningPeriods && <AxisLabel>Warning</AxisLabel>}
        </View>
        <FrameScrubber
          findFrameIndex={(frames, fraction) =>
            findNearestFrameIndex(frames, getAxisTimeMs(axis, fraction))
          }
        >
          <ChartPlot
            axis={axis}
            samples={samples}
            warningPeriods={warningPeriods}
            gridHeight={gridHeight}
          />
          <TimeTicks axis={axis} />
          <TimeCursor axis={axis} />
        </FrameScrubber>
      </View>
    </View>
  );
}

/** What a screen reader says in place of the colours. */
function describeChart(samples: ChartSample[], { formatTime, formatVelocity }: Format): string {
  const detections = listDetections(samples);
  const [first, last] = [detections[0], detections.at(-1)];
  if (!first || !last) return 'No rotation is charted';
  const maxDeltaVMps = Math.max(...detections.map(({ rotation }) => rotation.deltaVMps));
  const period = `from ${formatTime(first.timeMs)} to ${formatTime(last.timeMs)}`;
  return `Rotation ${period}, up to ${formatVelocity(maxDeltaVMps)} at low levels`;
}

function StrengthLegend({ description }: { description: string }) {
  const { formatQuantityParts, formatVelocity } = useViewerFormat();
  const colors = STRENGTH_COLORS[useTheme().name];
  return (
    <View accessible role="img" aria-label={description} style={styles.legend}>
      <AxisLabel>{formatQuantityParts('velocity', DELTA_V_RANGE_MPS.min).value}</AxisLabel>
      <View style={styles.ramp}>
        {colors.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.swatch, { backgroundColor }]} />
        ))}
      </View>
      <AxisLabel>{formatVelocity(DELTA_V_RANGE_MPS.max)}</AxisLabel>
    </View>
  );
}

function HeightLabels({ gridHeight }: { gridHeight: number }) {
  const { unitSystem, convertQuantity } = useViewerFormat();
  const topThousands = Math.round(convertQuantity('height', TOP_HEIGHT_M) / 1000);
  const hasMiddleLabel = gridHeight >= 3 * TYPOGRAPHY.caption.lineHeight;
  return (
    <View style={[styles.heightLabels, { height: gridHeight }]}>
      <AxisLabel>{`${topThousands} ${unitSystem === 'metric' ? 'km' : 'kft'}`}</AxisLabel>
      {hasMiddleLabel && <AxisLabel>{topThousands / 2}</AxisLabel>}
      <AxisLabel>0</AxisLabel>
    </View>
  );
}

/** Does not scale with the system's text size, because it must stay in line with its row. */
function AxisLabel({ children }: { children: ReactNode }) {
  return (
    <Text variant="caption" color="muted" maxFontSizeMultiplier={1} style={styles.axisLabel}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs, paddingTop: SPACING.xxs, paddingHorizontal: MARGIN.map },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  ramp: { flexDirection: 'row', overflow: 'hidden', borderRadius: RADIUS.pill },
  swatch: { width: 5, height: 6 },
  row: { flexDirection: 'row', gap: SPACING.xs },
  heightLabels: { justifyContent: 'space-between' },
  axisLabel: { textAlign: 'right' },
});
