import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { useServices } from '../../../services/services';
import { getSliderStepProps } from '../../../ui/slider-steps';
import { SIZE } from '../../../ui/tokens';
import type { Frame } from '../frames/timeline';
import { selectFrame, stepFrame } from '../playback';
import { useFrameState, useViewerFormat, useViewerSession } from '../viewer-context';

interface FrameScrubberProps {
  /** `position` is a fraction of the width, and may lie beyond either end. */
  findFrameIndex: (frames: Frame[], position: number) => number;
  children: ReactNode;
}

/** Makes its children a slider that selects a frame by tap, drag, key or screen reader. */
export function FrameScrubber({ findFrameIndex, children }: FrameScrubberProps) {
  const session = useViewerSession();
  const { haptics } = useServices();
  const [width, setWidth] = useState(1);

  const selectFrameAt = ({ x }: { x: number }) => {
    const { frames, selectedIndex } = session.frameStore.getState();
    const frameIndex = findFrameIndex(frames, x / width);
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
        <AccessibleSlider>{children}</AccessibleSlider>
      </View>
    </GestureDetector>
  );
}

/** Separate from the gesture, so that a frame step does not reconfigure its native handler. */
function AccessibleSlider({ children }: { children: ReactNode }) {
  const session = useViewerSession();
  const { formatTime } = useViewerFormat();
  const frames = useFrameState((state) => state.frames);
  const selectedIndex = useFrameState((state) => state.selectedIndex);
  const frame = frames[selectedIndex];
  if (!frame) return <View style={styles.slider}>{children}</View>;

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
      style={styles.slider}
      {...getSliderStepProps((stepCount) => stepFrame(session, stepCount))}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, justifyContent: 'center' },
  slider: { minHeight: SIZE.touchTarget, justifyContent: 'center' },
});
