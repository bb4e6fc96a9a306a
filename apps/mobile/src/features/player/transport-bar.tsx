import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { DENSE_MAX_FONT_SCALE, MaxFontScaleContext } from '../../ui/max-font-scale';
import { Sheet } from '../../ui/sheet';
import { Slider } from '../../ui/slider';
import { createThemedStyles } from '../../ui/theme';
import { ToggleRow } from '../../ui/toggle-row';
import { MARGIN, RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import { stepFrame, togglePlayback } from '../viewer/playback';
import { useFrameState, useViewerSession, useViewerState } from '../viewer/viewer-context';
import { FrameReadout } from './frame-readout';

const FRAMES_PER_SECOND = { min: 1, max: 10 };

/** The time on the map, frame step, play, loop and speed. */
export function TransportBar() {
  const styles = useStyles();
  const { hasSidePanel, isNarrow } = useViewerLayout();
  // The speed sheet has a loop switch too.
  const hasLoopButton = !isNarrow && !hasSidePanel;
  return (
    <View style={styles.bar}>
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        <FrameReadout />
      </MaxFontScaleContext>
      <StepButton stepCount={-1} />
      <PlayButton />
      <StepButton stepCount={1} />
      {hasLoopButton && <LoopButton />}
      <SpeedChip />
    </View>
  );
}

function LoopButton() {
  const styles = useStyles();
  const { viewerStore } = useViewerSession();
  const isLooping = useViewerState((state) => state.isLooping);
  return (
    <IconButton
      icon={Repeat}
      label="Loop"
      variant="control"
      isOn={isLooping}
      style={styles.loop}
      onPress={() => viewerStore.setState({ isLooping: !isLooping })}
    />
  );
}

function StepButton({ stepCount }: { stepCount: -1 | 1 }) {
  const session = useViewerSession();
  const hasFrame = useFrameState(
    ({ frames, selectedIndex }) => frames[selectedIndex + stepCount] !== undefined,
  );
  return (
    <IconButton
      icon={stepCount < 0 ? StepBack : StepForward}
      label={stepCount < 0 ? 'Previous frame' : 'Next frame'}
      disabled={!hasFrame}
      onPress={() => stepFrame(session, stepCount)}
    />
  );
}

function PlayButton() {
  const styles = useStyles();
  const session = useViewerSession();
  const isPlaying = useViewerState((state) => state.isPlaying);
  const canPlay = useFrameState((state) => state.frames.length > 1);
  return (
    <Touchable
      aria-label={isPlaying ? 'Pause' : 'Play'}
      disabled={!canPlay && !isPlaying}
      style={styles.play}
      onPress={() => togglePlayback(session)}
    >
      <Icon icon={isPlaying ? Pause : Play} color="onAccent" isFilled />
    </Touchable>
  );
}

function SpeedChip() {
  const { viewerStore } = useViewerSession();
  const framesPerSecond = useViewerState((state) => state.framesPerSecond);
  const isLooping = useViewerState((state) => state.isLooping);
  const [isOpen, setIsOpen] = useState(false);
  const speedText = `${framesPerSecond} fps`;
  return (
    <>
      <Chip label={speedText} aria-label={`Speed: ${speedText}`} onPress={() => setIsOpen(true)} />
      <Sheet title="Speed" isBackdropClear isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Slider
          label="Frames per second"
          valueText={speedText}
          value={framesPerSecond}
          minimum={FRAMES_PER_SECOND.min}
          maximum={FRAMES_PER_SECOND.max}
          step={1}
          onChange={(value) => viewerStore.setState({ framesPerSecond: value })}
        />
        <ToggleRow
          title="Loop"
          isOn={isLooping}
          onChange={(isOn) => viewerStore.setState({ isLooping: isOn })}
        />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: MARGIN.map,
    paddingTop: 2,
    paddingBottom: SPACING.sm,
  },
  play: {
    width: 56,
    alignItems: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  loop: { marginHorizontal: SPACING.xxs },
}));
