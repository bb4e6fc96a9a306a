import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { MARGIN, MAX_FONT_SCALE, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import {
  useFrameState,
  useViewerFormat,
  useViewerSession,
  useViewerState,
} from '../viewer-context';
import { TimelineSlider } from './timeline-slider';

export function PlaybackBar() {
  'use memo';
  return (
    <View style={styles.bar}>
      <PlayButton />
      <TimelineSlider />
      <TimeReadout />
    </View>
  );
}

function PlayButton() {
  const { viewerStore } = useViewerSession();
  const isPlaying = useViewerState((state) => state.isPlaying);
  const canLoop = useFrameState((state) => state.frames.length > 1);
  return (
    <IconButton
      icon={isPlaying ? Pause : Play}
      label={isPlaying ? 'Pause' : 'Play'}
      isIconFilled
      disabled={!canLoop && !isPlaying}
      onPress={() => viewerStore.setState({ isPlaying: !isPlaying })}
    />
  );
}

/** On a live source that is paused in the past, the time is a button back to the newest sweep. */
function TimeReadout() {
  const { source } = useViewerSession();
  const updateView = useViewerState((state) => state.updateView);
  const isPausedInPast = useViewerState(
    (state) => source.isLive && !state.isPlaying && state.view.frameTimeMs !== 'live',
  );
  if (!isPausedInPast) {
    return (
      <View style={styles.time}>
        <SweepTime />
      </View>
    );
  }
  return (
    <Touchable style={styles.time} onPress={() => updateView({ frameTimeMs: 'live' })}>
      <SweepTime />
      <Text variant="caption" color="accent" maxFontSizeMultiplier={1}>
        Go to latest
      </Text>
    </Touchable>
  );
}

export function SweepTime() {
  const { formatTimeParts } = useViewerFormat();
  const timeMs = useFrameState((state) => state.picture?.timeMs);
  if (timeMs === undefined) {
    return (
      <Text aria-hidden color="muted">
        –:––
      </Text>
    );
  }
  const { clock, suffix } = formatTimeParts(timeMs);
  return (
    <Text
      testID="sweep-time"
      variant="bodyStrong"
      isTabular
      maxFontSizeMultiplier={MAX_FONT_SCALE.control}
    >
      {clock}
      <Text variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE.control}>
        {` ${suffix}`}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: SPACING.xxs,
    paddingLeft: SPACING.xs,
    paddingRight: MARGIN.map,
  },
  time: { minWidth: 70, alignItems: 'flex-end', justifyContent: 'center' },
});
