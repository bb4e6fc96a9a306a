import { Picture } from '@shopify/react-native-skia';
import type { Sounding } from '@tornado/model/sounding';
import { MPS_PER_KNOT } from '@tornado/model/units';
import type { Size } from '@tornado/render/camera';
import type { ChartPainter } from '@tornado/render/sounding/chart-painter';
import { drawHodograph, drawHodographLabels } from '@tornado/render/sounding/hodograph';
import {
  createHodographView,
  OBLIQUE_CAMERA,
  orbitCamera,
  OVERHEAD_CAMERA,
  type HodographCamera,
} from '@tornado/render/sounding/hodograph-view';
import { createInflowTube } from '@tornado/render/sounding/inflow';
import { formatHeading } from '@tornado/science/compass';
import { getWindFromDeg, getWindSpeedKt } from '@tornado/science/sounding/kinematics';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useFormat } from '../settings/use-format';
import { ChartCanvas, ChartFrame } from './chart-frame';
import { InflowStrands } from './inflow-strands';
import { useChartPicture, useChartTheme } from './use-chart-picture';
import { useInflowSpin } from './use-inflow-spin';

export const SPEED_UNITS = {
  imperial: { symbol: 'kt', sizeKt: 1, ringInterval: 20 },
  metric: { symbol: 'm/s', sizeKt: 1 / MPS_PER_KNOT, ringInterval: 10 },
};
/** Only a sideways drag starts an orbit, so that a vertical one scrolls the page. */
const ORBIT_START_OFFSET = 6;

export function HodographCard({ sounding }: { sounding: Sounding }) {
  const [camera, setCamera] = useState(OBLIQUE_CAMERA);
  const isOverhead = camera === OVERHEAD_CAMERA;
  const gesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-ORBIT_START_OFFSET, ORBIT_START_OFFSET],
    onUpdate: ({ changeX, changeY }) =>
      setCamera((current) => orbitCamera(current, { x: changeX, y: changeY })),
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Text variant="label" role="heading" aria-level={2}>
            Hodograph
          </Text>
          <Text variant="caption" color="muted">
            Height in km
          </Text>
        </View>
        <Chip
          label={isOverhead ? '3D' : '2D'}
          aria-label={isOverhead ? 'Show hodograph in 3D' : 'Show hodograph in 2D'}
          onPress={() => setCamera(isOverhead ? OBLIQUE_CAMERA : OVERHEAD_CAMERA)}
        />
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={styles.chart}>
          <ChartFrame testID="hodograph" style={StyleSheet.absoluteFill}>
            {(size) => <Hodograph sounding={sounding} camera={camera} size={size} />}
          </ChartFrame>
        </View>
      </GestureDetector>
    </Card>
  );
}

interface HodographProps {
  sounding: Sounding;
  camera: HodographCamera;
  size: Size;
}

function Hodograph({ sounding: { levels, srh01 }, camera, size }: HodographProps) {
  const theme = useChartTheme();
  const format = useFormat();
  const unit = SPEED_UNITS[format.unitSystem];
  const view = useMemo(() => createHodographView(levels, camera, size), [levels, camera, size]);
  const tube = useMemo(() => createInflowTube(view), [view]);
  const turnCount = useInflowSpin(srh01);

  const drawChart = useCallback(
    (chart: ChartPainter) => drawHodograph(chart, view, unit),
    [view, unit],
  );
  const drawLabels = useCallback(
    (chart: ChartPainter) => drawHodographLabels(chart, view, tube, unit),
    [view, tube, unit],
  );
  const chartPicture = useChartPicture(size, drawChart);
  const labelPicture = useChartPicture(size, drawLabels);

  const stormHeading = formatHeading(getWindFromDeg(view.stormMotion) + 180);
  const stormSpeed = format.formatVelocity(getWindSpeedKt(view.stormMotion) * MPS_PER_KNOT);
  return (
    <ChartCanvas label={`Hodograph. A supercell would move ${stormHeading} at ${stormSpeed}.`}>
      <Picture picture={chartPicture} />
      <InflowStrands
        tube={tube}
        turnCount={turnCount}
        spinSign={srh01 < 0 ? -1 : 1}
        color={theme.inflow}
      />
      <Picture picture={labelPicture} />
    </ChartCanvas>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 3,
    flexBasis: 170,
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: 0,
    overflow: 'hidden',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xxs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
  chart: { flexGrow: 1, minHeight: 200 },
});
