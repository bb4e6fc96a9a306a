import { ARCHIVE_START_MS, type TimeSpan } from '@tornado/model/archive-api';
import type { RadarView } from '@tornado/model/radar-view';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../services/services';
import { Chip } from '../../ui/chip';
import { MARGIN, SPACING } from '../../ui/tokens';
import { TimelineSlider } from '../viewer/controls/timeline-slider';
import { useViewerSession } from '../viewer/viewer-context';

interface SpanTimelineProps {
  span: TimeSpan;
  /** Reopens the player around `timeMs`. */
  onMoveSpan: (view: RadarView, timeMs: number) => void;
}

/** The scrubber of a replay without a life chart, between buttons that move its hours. */
export function SpanTimeline({ span, onMoveSpan }: SpanTimelineProps) {
  const { clock } = useServices();
  const { viewerStore } = useViewerSession();
  const moveSpan = (timeMs: number) => onMoveSpan(viewerStore.getState().view, timeMs);
  return (
    <View style={styles.row}>
      <Chip
        label="−1 h"
        aria-label="One hour earlier"
        disabled={span.startTimeMs <= ARCHIVE_START_MS}
        onPress={() => moveSpan(span.startTimeMs)}
      />
      <TimelineSlider />
      <Chip
        label="+1 h"
        aria-label="One hour later"
        disabled={span.endTimeMs >= clock.getTimeMs()}
        onPress={() => moveSpan(span.endTimeMs)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: MARGIN.map },
});
