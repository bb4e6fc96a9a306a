import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../../ui/theme';
import type { FrameStatus } from '../frames/frame-state';
import { useFrameState } from '../viewer-context';
import type { TimelineStop } from './timeline-layout';

const TRACK_HEIGHT = 6;
const END_RADIUS = TRACK_HEIGHT / 2;

/** One capsule for each volume, cut into its sweeps. A sweep brightens once it has loaded. */
export const TimelineTrack = memo(function TimelineTrack({ stops }: { stops: TimelineStop[] }) {
  const styles = useStyles();
  const statuses = useFrameState((state) => state.statuses);
  return (
    <View style={styles.track}>
      {stops.map((stop, index) => (
        <Segment key={index} {...stop} status={statuses[index] ?? 'loading'} />
      ))}
    </View>
  );
});

const Segment = memo(function Segment(props: TimelineStop & { status: FrameStatus }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        styles[props.status],
        props.isFirstInVolume && styles.first,
        props.isLastInVolume && styles.last,
        { left: `${props.start * 100}%`, right: `${(1 - props.end) * 100}%` },
      ]}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  track: { height: TRACK_HEIGHT },
  segment: { position: 'absolute', height: TRACK_HEIGHT, marginRight: 1 },
  first: { marginLeft: 2, borderTopLeftRadius: END_RADIUS, borderBottomLeftRadius: END_RADIUS },
  last: { marginRight: 2, borderTopRightRadius: END_RADIUS, borderBottomRightRadius: END_RADIUS },
  loading: { backgroundColor: colors.line },
  loaded: { backgroundColor: colors.muted, opacity: 0.7 },
  failed: { backgroundColor: colors.danger, opacity: 0.4 },
}));
