import { View } from 'react-native';

import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { MAX_FONT_SCALE, RADIUS } from '../../ui/tokens';
import { SweepTime } from '../viewer/controls/playback-bar';
import { useFrameState } from '../viewer/viewer-context';

const CAPTION_PROPS = {
  variant: 'caption',
  color: 'muted',
  isTabular: true,
  maxFontSizeMultiplier: MAX_FONT_SCALE.control,
} as const;

/** The time of the sweep on the map, over the prefetch progress and then the frame number. */
export function FrameReadout() {
  const styles = useStyles();
  const prefetchCount = useFrameState((state) => state.prefetchCount);
  const settledCount = useFrameState(
    ({ statuses }) => statuses.filter((status) => status !== 'loading').length,
  );
  return (
    <View style={styles.readout}>
      <SweepTime />
      {settledCount < prefetchCount ? (
        <PrefetchProgress settledCount={settledCount} totalCount={prefetchCount} />
      ) : (
        <FrameNumber />
      )}
    </View>
  );
}

function PrefetchProgress(props: { settledCount: number; totalCount: number }) {
  const { settledCount, totalCount } = props;
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading frames"
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={settledCount}
    >
      <Text {...CAPTION_PROPS}>{`Loaded ${settledCount} of ${totalCount}`}</Text>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(settledCount / totalCount) * 100}%` }]} />
      </View>
    </View>
  );
}

function FrameNumber() {
  const text = useFrameState(({ frames, selectedIndex }) =>
    frames.length > 0 ? `Frame ${selectedIndex + 1} of ${frames.length}` : 'No frames',
  );
  return <Text {...CAPTION_PROPS}>{text}</Text>;
}

const useStyles = createThemedStyles((colors) => ({
  readout: { flex: 1, alignItems: 'flex-start' },
  track: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.line,
  },
  fill: { height: 2, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
