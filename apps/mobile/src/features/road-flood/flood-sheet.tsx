import type { LatLon } from '@tornado/model/geo';
import { unprojectFromWorld } from '@tornado/render/camera';
import type { RoadStretch } from '@tornado/render/flood/road-risk';
import { MIN_CROSSING_ZOOM } from '@tornado/render/flood/tile-roads';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useTileStore } from '../map/use-tile-store';
import { ViewerSheet } from '../viewer/layout/viewer-sheet';
import { useViewerFormat, useViewerSession } from '../viewer/viewer-context';
import { describePlace, FLOOD_CAUTION, getRoadTitle } from './flood-text';
import { InputList } from './input-list';
import { LevelKey } from './level-key';
import { RoadDetails } from './road-details';
import { RoadList } from './road-list';
import { useFloodProblems } from './use-flood-problems';
import type { RoadFlood, TimedEstimate } from './use-road-flood';

/** A road keeps the estimate that it was selected from, so that its reasons and ages agree. */
export interface SelectedRoad {
  stretch: RoadStretch;
  estimate: TimedEstimate;
}

/** Returns a function that closes the sheet and moves the map to street level at a position. */
function useShowOnMap(onClose: () => void) {
  const { camera } = useViewerSession();
  return (position: LatLon) => {
    onClose();
    camera.animateTo({ ...position, zoom: Math.max(camera.get().zoom, MIN_CROSSING_ZOOM) });
  };
}

interface FloodSheetProps {
  flood: RoadFlood;
  isOpen: boolean;
  onSelectRoad: (road: SelectedRoad) => void;
  onClose: () => void;
}

export function FloodSheet({ flood, isOpen, onSelectRoad, onClose }: FloodSheetProps) {
  const { estimate, index, stretches, freshness, tileStatus } = flood;
  const format = useViewerFormat();
  const tileStore = useTileStore();
  const problems = useFloodProblems(flood);
  const showOnMap = useShowOnMap(onClose);
  const hasFailed = freshness === 'stale' || freshness === 'unavailable' || tileStatus === 'failed';
  const retryAction = {
    label: 'Retry',
    onPress() {
      flood.refetchEstimate();
      tileStore.retryFailedDownloads();
    },
  };

  return (
    <ViewerSheet
      title="Road flood risk"
      subtitle={estimate && `Estimate for ${format.formatTime(estimate.timeMs)}`}
      isOpen={isOpen}
      onClose={onClose}
    >
      <View style={styles.sections}>
        <Text>{FLOOD_CAUTION}</Text>
        {problems.length > 0 && (
          <Banner
            tone="caution"
            message={problems.join(' ')}
            action={hasFailed ? retryAction : undefined}
          />
        )}
        {!estimate && problems.length === 0 && <Banner message="Loading the estimate…" />}
        {estimate && index && (
          <>
            <RoadList
              index={index}
              stretches={stretches}
              isComplete={problems.length === 0}
              isLoading={freshness === 'loading' || tileStatus === 'loading'}
              onSelectRoad={(stretch) => onSelectRoad({ stretch, estimate })}
              onSelectArea={showOnMap}
            />
            <InputList estimate={estimate} />
            <LevelKey rainSiteId={estimate.rainSiteId} />
          </>
        )}
      </View>
    </ViewerSheet>
  );
}

interface RoadSheetProps {
  /** The sheet is closed while this is undefined. */
  road: SelectedRoad | undefined;
  isStale: boolean;
  onOpenList: () => void;
  onClose: () => void;
}

export function RoadSheet({ road, isStale, onOpenList, onClose }: RoadSheetProps) {
  const format = useViewerFormat();
  const showOnMap = useShowOnMap(onClose);
  const place = useMemo(() => road && describePlace(road.stretch), [road]);
  const time = road && `Estimate for ${format.formatTime(road.estimate.timeMs)}`;

  return (
    <ViewerSheet
      title={road ? getRoadTitle(road.stretch) : ''}
      subtitle={[place, time].filter(Boolean).join(' · ')}
      isOpen={road !== undefined}
      onClose={onClose}
    >
      {road && (
        <View style={styles.sections}>
          {isStale && (
            <Banner
              tone="caution"
              message="The estimate isn’t updating. The risk may have risen."
            />
          )}
          <RoadDetails stretch={road.stretch} />
          <Banner message={FLOOD_CAUTION} />
          <InputList estimate={road.estimate} />
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              isCompact
              label="All roads"
              style={styles.button}
              onPress={onOpenList}
            />
            <Button
              isCompact
              label="Zoom to road"
              style={styles.button}
              onPress={() => showOnMap(unprojectFromWorld(road.stretch.center))}
            />
          </View>
        </View>
      )}
    </ViewerSheet>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.lg, paddingTop: SPACING.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
