import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useServices } from '../../../services/services';
import { createThemedStyles } from '../../../ui/theme';
import { RADIUS, SIZE } from '../../../ui/tokens';
import { selectFrame, stepFrame } from '../playback';
import { useFrameState, useViewerFormat, useViewerSession } from '../viewer-context';
import { findStopIndex, layOutTimeline } from './timeline-layout';
import { TimelineTrack } from './timeline-track';

const THUMB_WIDTH = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_COUNT_BY_INPUT: Record<string, number> = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowLeft: -1,
};

/** Selects a frame by tap or drag. */
export function TimelineSlider() {
  const styles = useStyles();
  const session = useViewerSession();
  const { haptics } = useServices();
  const [width, setWidth] = useState(1);

  const selectFrameAt = ({ x }: { x: number }) => {
    const { frames, selectedIndex } = session.frameStore.getState();
    const frameIndex = findStopIndex(layOutTimeline(frames), x / width);
    if (frames.length > 0 && frameIndex !== selectedIndex) haptics?.playFeedback('selection');
    selectFrame(session, frameIndex);
  };
  const scrubGesture = usePanGesture({
    testID: 'timeline-scrub',
    runOnJS: true,
    minDistance: 0,
    onBegin: (event) => {
      session.viewerStore.setState({ isPlaying: false, isScrubbing: true });
      selectFrameAt(event);
    },
    onUpdate: selectFrameAt,
    onFinalize: () => session.viewerStore.setState({ isScrubbing: false }),
  });

  return (
    <GestureDetector gesture={scrubGesture}>
      <View
        collapsable={false}
        style={styles.touchArea}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <TrackWithThumb />
      </View>
    </GestureDetector>
  );
}

/** Separate from the gesture, so that a frame step does not reconfigure its native handler. */
function TrackWithThumb() {
  const styles = useStyles();
  const session = useViewerSession();
  const { formatTime } = useViewerFormat();
  const frames = useFrameState((state) => state.frames);
  const selectedIndex = useFrameState((state) => state.selectedIndex);
  const stops = useMemo(() => layOutTimeline(frames), [frames]);
  const frame = frames[selectedIndex];
  const stop = stops[selectedIndex];
  if (!frame || !stop) return <View style={styles.emptyTrack} />;

  const handleInput = (inputName: string) => {
    const stepCount = STEP_COUNT_BY_INPUT[inputName];
    if (stepCount) stepFrame(session, stepCount);
  };
  return (
    <View
      accessible
      focusable
      role="slider"
      aria-label="Timeline"
      aria-valuemin={1}
      aria-valuemax={frames.length}
      aria-valuenow={selectedIndex + 1}
      aria-valuetext={`${formatTime(frame.timeMs)}, sweep ${selectedIndex + 1} of ${frames.length}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={styles.slider}
      onAccessibilityAction={(event) => handleInput(event.nativeEvent.actionName)}
      onKeyDown={(event) => handleInput(event.nativeEvent.key)}
    >
      <TimelineTrack stops={stops} />
      <View style={[styles.thumb, { left: `${((stop.start + stop.end) / 2) * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchArea: { flex: 1, justifyContent: 'center' },
  slider: { height: SIZE.touchTarget, justifyContent: 'center' },
  emptyTrack: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.control },
  thumb: {
    position: 'absolute',
    width: THUMB_WIDTH,
    height: 30,
    marginLeft: -THUMB_WIDTH / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
  },
}));
