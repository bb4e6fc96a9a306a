import type { StormMotion } from '@tornado/model/storm-motion';
import { MPS_PER_KNOT } from '@tornado/model/units';
import { formatAzimuth } from '@tornado/science/compass';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { Slider } from '../../ui/slider';
import { Text } from '../../ui/text';
import { MARGIN, MAX_FONT_SCALE, SPACING } from '../../ui/tokens';
import { createStormMotionQuery } from '../viewer/frames/scan-queries';
import { useLoopPrefetch } from '../viewer/use-scan-query';
import { useViewerFormat, useViewerSession, useViewerState } from '../viewer/viewer-context';
import { MAX_SPEED_KT, STATIONARY_MOTION } from './arrow-geometry';
import { formatMotion, MOTION_SOURCE_LABELS } from './motion-text';
import { useStormMotion, type StormMotionState } from './use-storm-motion';

const HEADING_STEP_DEG = 5;

/** States the motion that storm-relative velocity subtracts, and lets the user change it. */
export function StormMotionBar() {
  const { viewerStore } = useViewerSession();
  const format = useViewerFormat();
  const updateView = useViewerState((state) => state.updateView);
  const isAdjusting = useViewerState((state) => state.isAdjustingMotion);
  const { motion, source } = useMotionDuringDrag();
  useLoopPrefetch(createStormMotionQuery, source !== 'user');

  return (
    <View style={styles.bar}>
      <View style={styles.row}>
        {motion && (
          <View style={{ transform: [{ rotate: `${motion.headingDeg}deg` }] }}>
            <Icon icon={ArrowUp} color="accent" />
          </View>
        )}
        <View accessible testID="storm-motion" style={styles.fill}>
          <Text
            variant="label"
            color={motion ? 'text' : 'caution'}
            isTabular
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {motion ? formatMotion(motion, format) : 'Showing ground-relative velocity'}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
            {MOTION_SOURCE_LABELS[source]}
          </Text>
        </View>
        {source === 'user' && (
          <Chip
            label="Reset"
            aria-label="Reset storm motion"
            onPress={() => updateView({ stormMotion: null })}
          />
        )}
        <Chip
          label="Adjust"
          aria-label="Adjust storm motion"
          isOn={isAdjusting}
          onPress={() => viewerStore.setState({ isAdjustingMotion: !isAdjusting })}
        />
      </View>
      {isAdjusting && <MotionSliders motion={motion ?? STATIONARY_MOTION} />}
    </View>
  );
}

/** The text follows a drag on the JavaScript thread; the map and the arrow do not wait for it. */
function useMotionDuringDrag(): StormMotionState {
  const { draggedMotion } = useViewerSession();
  const settledState = useStormMotion();
  const [motion, setMotion] = useState<StormMotion | null>(null);
  useAnimatedReaction(
    () => draggedMotion.get(),
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setMotion, current);
    },
  );
  return motion ? { motion, source: 'user' } : settledState;
}

function MotionSliders({ motion: { headingDeg, speedMps } }: { motion: StormMotion }) {
  const { formatVelocity } = useViewerFormat();
  const updateView = useViewerState((state) => state.updateView);
  const updateMotion = (changes: Partial<StormMotion>) =>
    updateView({ stormMotion: { headingDeg, speedMps, ...changes } });
  return (
    <View style={styles.sliders}>
      <View style={styles.fill}>
        <Slider
          label="Moving toward"
          valueText={formatAzimuth(headingDeg)}
          value={headingDeg}
          minimum={0}
          maximum={360}
          step={HEADING_STEP_DEG}
          onChange={(value) => updateMotion({ headingDeg: value })}
        />
      </View>
      <View style={styles.fill}>
        <Slider
          label="Speed"
          valueText={formatVelocity(speedMps)}
          value={Math.round(speedMps / MPS_PER_KNOT)}
          minimum={0}
          maximum={MAX_SPEED_KT}
          step={1}
          onChange={(speedKt) => updateMotion({ speedMps: speedKt * MPS_PER_KNOT })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: MARGIN.map },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  fill: { flex: 1 },
  sliders: { flexDirection: 'row', gap: SPACING.lg },
});
