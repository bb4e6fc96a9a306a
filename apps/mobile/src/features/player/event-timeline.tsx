import { useIsFocused } from '@react-navigation/native';
import { hasWarningArchive, type EventReplay } from '@tornado/model/archive-api';
import type { LifeChart as LifeChartData } from '@tornado/model/life-chart';
import { getTrackPosition } from '@tornado/science/life-chart/track';
import { StyleSheet, View } from 'react-native';

import { MARGIN } from '../../ui/tokens';
import { KeyMomentChips } from '../life-chart/key-moment-chips';
import { LifeChart } from '../life-chart/life-chart';
import { TimelineSlider } from '../viewer/controls/timeline-slider';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import { useScanListStatus } from '../viewer/status/scan-list-status';
import { useFrameState, useViewerSession, useViewerState } from '../viewer/viewer-context';
import { useLifeChart } from './archive-queries';
import { useTrackFollowing } from './use-track-following';

const EMPTY_CHART: Pick<LifeChartData, 'samples' | 'warningPeriods'> = {
  samples: [],
  warningPeriods: [],
};

/** A tornado's life chart, which is the scrubber, and its key moments. Without room, a plain slider. */
export function EventTimeline({ replay }: { replay: EventReplay }) {
  const { viewerStore, is3d } = useViewerSession();
  const isFocused = useIsFocused();
  const hasNoScans = useScanListStatus().status === 'empty';
  const isOtherSite = useViewerState((state) => state.site.id !== replay.siteId);
  const isCoupletCharted = useViewerState((state) => state.chartedCouplet !== null);
  const { isShort } = useViewerLayout();
  const isToolOpen = useViewerState(({ view, tool, isAdjustingMotion }) =>
    is3d
      ? Boolean(view.gridView?.sectionLine)
      : tool !== null || isAdjustingMotion || Boolean(view.secondProduct),
  );
  const isCompact = isShort && isToolOpen;
  const hasSlider = is3d || isCompact;
  // The analysis starts after the first picture, so that it cannot delay it.
  const hasPicture = useFrameState((state) => state.picture !== null);
  const { data: chart, isError } = useLifeChart(replay.eventId, hasPicture && isFocused);
  useTrackFollowing(replay.track);
  if (hasNoScans) return null;

  const jumpToMoment = (timeMs: number) => {
    const { view, updateView } = viewerStore.getState();
    const camera = { ...view.camera, ...getTrackPosition(replay.track, timeMs) };
    viewerStore.setState({ isPlaying: false });
    updateView({ frameTimeMs: timeMs, camera });
  };
  const { samples, warningPeriods } = chart ?? EMPTY_CHART;
  const title = isOtherSite ? `Rotation by height, from ${replay.siteId}` : 'Rotation by height';
  return (
    <>
      {hasSlider && (
        <View style={styles.slider}>
          <TimelineSlider />
        </View>
      )}
      {!hasSlider && !isCoupletCharted && (
        <LifeChart
          title={describeProgress(chart, isError) ?? title}
          span={replay}
          samples={samples}
          warningPeriods={hasWarningArchive(replay) ? warningPeriods : undefined}
        />
      )}
      {!isCompact && <KeyMomentChips keyMoments={chart?.keyMoments} onSelect={jumpToMoment} />}
    </>
  );
}

/** Null once the chart is complete. */
function describeProgress(chart: LifeChartData | undefined, isError: boolean): string | null {
  if (chart?.status === 'complete') return null;
  if (isError || chart?.status === 'interrupted') return 'Analysis interrupted. Retrying…';
  if (!chart) return 'Loading…';
  return `Analyzing… ${chart.analyzedVolumeCount} of ${chart.volumeCount} scans`;
}

const styles = StyleSheet.create({
  slider: { flexDirection: 'row', paddingHorizontal: MARGIN.map },
});
