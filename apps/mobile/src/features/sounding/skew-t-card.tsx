import { Picture } from '@shopify/react-native-skia';
import { clamp } from '@tornado/model/clamp';
import type { SoundingLevel } from '@tornado/model/sounding';
import { type Point, type Size } from '@tornado/render/camera';
import type { ChartPainter } from '@tornado/render/sounding/chart-painter';
import { drawSkewT, drawSkewTCursor } from '@tornado/render/sounding/skew-t';
import { createSkewTAxes } from '@tornado/render/sounding/skew-t-axes';
import { getLevelAtPressure } from '@tornado/science/sounding/layers';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

import { Card } from '../../ui/card';
import { MARGIN, SIZE } from '../../ui/tokens';
import { ChartCanvas, ChartFrame } from './chart-frame';
import { LevelReadout } from './level-readout';
import { useChartPicture } from './use-chart-picture';

/** A finger that moves sooner scrolls the page. */
const SCRUB_DELAY_MS = 180;
const TOUCH_SLOP = 8;
const ASPECT_RATIO = 1.2;
/** A phone in landscape shows the whole chart at once. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.75;

export function SkewTCard({ levels }: { levels: SoundingLevel[] }) {
  const { width, height } = useWindowDimensions();
  const cardWidth = Math.min(width, SIZE.maxContentWidth) - 2 * MARGIN.page;
  const chartHeight = Math.min(cardWidth / ASPECT_RATIO, height * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <Card style={styles.card}>
      <ChartFrame testID="skew-t" style={{ height: chartHeight }}>
        {(size) => <SkewT levels={levels} size={size} />}
      </ChartFrame>
    </Card>
  );
}

function SkewT({ levels, size }: { levels: SoundingLevel[]; size: Size }) {
  const axes = useMemo(() => createSkewTAxes(size, levels), [size, levels]);
  const [cursorLevel, setCursorLevel] = useState<SoundingLevel>();

  const drawChart = useCallback(
    (chart: ChartPainter) => drawSkewT(chart, axes, levels),
    [axes, levels],
  );
  const drawCursor = useCallback(
    (chart: ChartPainter) => cursorLevel && drawSkewTCursor(chart, axes, cursorLevel),
    [axes, cursorLevel],
  );
  const chartPicture = useChartPicture(size, drawChart);
  const cursorPicture = useChartPicture(size, drawCursor);

  function moveCursor({ y }: Point) {
    const pHpa = clamp(axes.getPressureHpa(y), levels.at(-1)!.pHpa, levels[0]!.pHpa);
    setCursorLevel(getLevelAtPressure(levels, pHpa));
  }
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activateAfterLongPress: SCRUB_DELAY_MS,
      onActivate: moveCursor,
      onUpdate: moveCursor,
    }),
    useTapGesture({
      testID: 'skew-t-tap',
      runOnJS: true,
      maxDistance: TOUCH_SLOP,
      onActivate: moveCursor,
    }),
  );

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <ChartCanvas label="Skew-T chart of temperature, dew point and wind by height. All levels lists its values.">
            <Picture picture={chartPicture} />
            <Picture picture={cursorPicture} />
          </ChartCanvas>
        </View>
      </GestureDetector>
      {cursorLevel && (
        <LevelReadout
          level={cursorLevel}
          groundM={levels[0]!.hM}
          edge={axes.getY(cursorLevel.pHpa) < size.height / 3 ? 'bottom' : 'top'}
          onClose={() => setCursorLevel(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 0, overflow: 'hidden' },
});
