import { useMemo } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../../ui/theme';
import { RADIUS } from '../../../ui/tokens';
import { useFrameState } from '../viewer-context';
import { FrameScrubber } from './frame-scrubber';
import { findStopIndex, layOutTimeline } from './timeline-layout';
import { TimelineTrack } from './timeline-track';

const THUMB_WIDTH = 10;

export function TimelineSlider() {
  return (
    <FrameScrubber
      findFrameIndex={(frames, position) => findStopIndex(layOutTimeline(frames), position)}
    >
      <TrackWithThumb />
    </FrameScrubber>
  );
}

function TrackWithThumb() {
  const styles = useStyles();
  const frames = useFrameState((state) => state.frames);
  const selectedIndex = useFrameState((state) => state.selectedIndex);
  const stops = useMemo(() => layOutTimeline(frames), [frames]);
  const stop = stops[selectedIndex];
  if (!stop) return <View style={styles.emptyTrack} />;
  return (
    <>
      <TimelineTrack stops={stops} />
      <View style={[styles.thumb, { left: `${((stop.start + stop.end) / 2) * 100}%` }]} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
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
