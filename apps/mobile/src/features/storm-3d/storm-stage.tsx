import type { ColumnRing } from '@tornado/render/volume/rotation-column';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../ui/icon-button';
import { DENSE_MAX_FONT_SCALE, MaxFontScaleContext } from '../../ui/max-font-scale';
import { Text } from '../../ui/text';
import { MARGIN, SIZE, SPACING } from '../../ui/tokens';
import { useDismissKey } from '../../ui/use-dismiss-key';
import { ActionStack, type ViewerAction } from '../viewer/layout/action-stack';
import { TopRow } from '../viewer/layout/top-row';
import { useViewerLayout } from '../viewer/layout/use-viewer-layout';
import type { MapLayer } from '../viewer/map-layer';
import { LoadingIndicator } from '../viewer/status/loading-indicator';
import { ViewerNotice } from '../viewer/status/viewer-notice';
import { useViewerSession, useViewerState } from '../viewer/viewer-context';
import { OrbitArea } from './canvas/orbit-area';
import { Compass } from './controls/compass';
import { RingReadout } from './controls/ring-readout';
import { SceneCaptions } from './controls/scene-captions';
import { useStormScene, type RingSelection } from './scene/use-storm-scene';

/** Keeps captions and notices clear of the height ruler and its labels. */
const RULER_WIDTH = 56;
const READOUT_HEIGHT = 60;

/** The viewer's slots of the same names. */
export interface StormStageProps {
  title: ReactNode;
  banner: ReactNode;
  notices: ReactNode;
  layers: MapLayer[];
  actions: ViewerAction[];
}

/** The storm and the controls that float over it. */
export function StormStage({ title, banner, notices, layers, actions }: StormStageProps) {
  const { isVisible, drawnContent } = useViewerSession();
  const updateView = useViewerState((state) => state.updateView);
  const { top, left, bottom } = useSafeAreaInsets();
  const { has3dSidePanel } = useViewerLayout();
  const [selection, setSelection] = useState<RingSelection>();
  const [topRowHeight, setTopRowHeight] = useState<number>(SIZE.touchTarget);
  const insets = useMemo(
    () => ({ top: top + MARGIN.map + topRowHeight, right: 0, bottom: READOUT_HEIGHT, left }),
    [top, left, topRowHeight],
  );
  const scene = useStormScene(layers, selection);
  useEffect(() => drawnContent.setStorm(scene, layers), [drawnContent, scene, layers]);

  const leave3d = () => updateView({ mode: '2d', gridView: null });
  useDismissKey(isVisible, leave3d);
  const selectRing = (ring: ColumnRing | undefined) => {
    const columnIndex = scene?.columns.findIndex((column) => ring && column.includes(ring)) ?? -1;
    setSelection(ring && { columnIndex, tiltDeg: ring.tiltDeg });
  };

  return (
    <View style={styles.stage}>
      {scene && <OrbitArea scene={scene} insets={insets} onSelectRing={selectRing} />}
      <LoadingIndicator />
      <View style={[styles.controls, { top, left, bottom: has3dSidePanel ? bottom : 0 }]}>
        <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
          <TopRow
            button={
              <IconButton
                icon={ChevronLeft}
                label="Back to map"
                variant="floating"
                onPress={leave3d}
              />
            }
            title={title}
            banner={banner}
          />
          <View
            style={styles.row}
            onLayout={(event) => setTopRowHeight(event.nativeEvent.layout.y)}
          >
            <View style={styles.notes}>
              {scene && <SceneCaptions scene={scene} />}
              <View style={styles.notices}>
                <ViewerNotice />
                {notices}
              </View>
            </View>
            <Compass />
          </View>
          <View style={[styles.row, styles.bottomRow]}>
            <View style={styles.flexible}>
              {scene && <RingReadout scene={scene} onSelectRing={selectRing} />}
            </View>
            {actions.length > 0 && <ActionStack actions={actions} isHorizontal />}
          </View>
          <Text
            testID="road-attribution"
            color="muted"
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.attribution}
          >
            {scene?.attribution}
          </Text>
        </MaxFontScaleContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  controls: {
    position: 'absolute',
    right: 0,
    margin: MARGIN.map,
    marginBottom: 2,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  bottomRow: { marginTop: 'auto', alignItems: 'flex-end' },
  flexible: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  attribution: { marginTop: -SPACING.sm, fontSize: 9, lineHeight: 12, textAlign: 'right' },
  notes: {
    flex: 1,
    alignItems: 'flex-end',
    gap: 2,
    marginLeft: RULER_WIDTH,
    pointerEvents: 'box-none',
  },
  notices: { maxWidth: '100%', gap: SPACING.xxs, pointerEvents: 'box-none' },
});
