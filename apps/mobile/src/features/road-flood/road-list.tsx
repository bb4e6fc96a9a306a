import type { LatLon } from '@tornado/model/geo';
import { compareFloodLevels } from '@tornado/model/road-flood';
import { getVisibleWorldBox, projectToWorld, type Box, type Point } from '@tornado/render/camera';
import { hasAreaInBox, isStretchInBox, type RoadStretch } from '@tornado/render/flood/road-risk';
import { MIN_CROSSING_ZOOM } from '@tornado/render/flood/tile-roads';
import { getCompassPoint } from '@tornado/science/compass';
import type { FloodAreaIndex } from '@tornado/science/flood/area-index';
import { getBearingDeg, getDistanceM } from '@tornado/science/geodesy';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useViewerFormat, useViewerState } from '../viewer/viewer-context';
import { LevelSwatch, LowSpotSwatch } from './flood-swatch';
import { describePlace, getRoadTitle, LEVEL_NAMES, LOW_SPOT_NAMES } from './flood-text';

const PAGE_SIZE = 6;

interface RoadListProps {
  index: FloodAreaIndex;
  stretches: RoadStretch[];
  /** False when an input or the estimate is missing or out of date. */
  isComplete: boolean;
  isLoading: boolean;
  onSelectRoad: (stretch: RoadStretch) => void;
  onSelectArea: (position: LatLon) => void;
}

/** The worst stretch of each road, and of each kind of low spot on it. Worst and nearest first. */
function listRoads(stretches: RoadStretch[], box: Box, origin: Point) {
  const getDistance = ({ center }: RoadStretch) =>
    Math.hypot(center.x - origin.x, center.y - origin.y);
  const compareStretches = (first: RoadStretch, second: RoadStretch) =>
    compareFloodLevels(second.level, first.level) || getDistance(first) - getDistance(second);

  const stretchesByRoad = new Map<string, RoadStretch>();
  for (const stretch of stretches) {
    const key = [getRoadTitle(stretch), stretch.lowSpot?.kind].join();
    const listed = stretchesByRoad.get(key);
    if (listed && compareStretches(listed, stretch) <= 0) continue;
    if (isStretchInBox(stretch, box)) stretchesByRoad.set(key, stretch);
  }
  return [...stretchesByRoad].sort(([, first], [, second]) => compareStretches(first, second));
}

/** The coloured roads in view, as a list that a screen reader can use in place of the map. */
export function RoadList(props: RoadListProps) {
  const { stretches, onSelectRoad } = props;
  const camera = useViewerState((state) => state.view.camera);
  const viewport = useViewerState((state) => state.viewport);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const roads = useMemo(
    () => listRoads(stretches, getVisibleWorldBox(camera, viewport), projectToWorld(camera)),
    [stretches, camera, viewport],
  );
  const hasAreaInView = hasAreaInBox(props.index, getVisibleWorldBox(camera, viewport));
  const hidesRoads = hasAreaInView && camera.zoom < MIN_CROSSING_ZOOM;
  const notes = [
    roads.length > 0 && 'A road is listed at its worst point, and may be at risk elsewhere.',
    hidesRoads && 'Zoom in to street level for side streets and stream crossings.',
  ];

  return (
    <Section title="Roads in view" footnote={notes.filter(Boolean).join(' ') || undefined}>
      <View>
        {roads.slice(0, rowCount).map(([key, stretch], rowIndex) => (
          <RoadRow
            key={key}
            stretch={stretch}
            hasDivider={rowIndex > 0}
            onPress={() => onSelectRoad(stretch)}
          />
        ))}
        {roads.length === 0 && (
          <EmptyRoadList {...props} origin={camera} hasAreaInView={hasAreaInView} />
        )}
      </View>
      {roads.length > rowCount && (
        <Button
          variant="secondary"
          isCompact
          label={`Show more (${roads.length - rowCount})`}
          onPress={() => setRowCount(rowCount + 2 * PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

function RoadRow({
  stretch,
  ...props
}: {
  stretch: RoadStretch;
  hasDivider: boolean;
  onPress: () => void;
}) {
  const { level, lowSpot } = stretch;
  const place = useMemo(() => describePlace(stretch), [stretch]);
  const facts = [`${LEVEL_NAMES[level]} risk`, lowSpot && LOW_SPOT_NAMES[lowSpot.kind], place];
  return (
    <ListRow
      {...props}
      title={getRoadTitle(stretch)}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={lowSpot ? <LowSpotSwatch /> : <LevelSwatch level={level} />}
    />
  );
}

function EmptyRoadList(props: RoadListProps & { origin: LatLon; hasAreaInView: boolean }) {
  const { index, origin, onSelectArea } = props;
  const format = useViewerFormat();
  const nearest = useMemo(() => index.findNearestPosition(origin), [index, origin]);

  let message = 'The estimate marks no road in view.';
  if (props.isLoading) message = 'Checking roads…';
  else if (props.hasAreaInView)
    message = 'There is flood risk in view, but the map shows no road there.';
  else if (!props.isComplete) message = 'No road is marked, but the data is incomplete.';

  return (
    <>
      <Text color="muted">{message}</Text>
      {nearest && (
        <ListRow
          title="Show the nearest risk area"
          subtitle={`${format.formatDistance(getDistanceM(origin, nearest))} ${getCompassPoint(getBearingDeg(origin, nearest))} of the middle of the map`}
          onPress={() => onSelectArea(nearest)}
        />
      )}
    </>
  );
}
