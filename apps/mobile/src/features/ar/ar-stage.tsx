import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import type { ArCameraViewProps, ArSession } from '../../services/ar-service';
import { useServices } from '../../services/services';
import { DENSE_MAX_FONT_SCALE, MaxFontScaleContext } from '../../ui/max-font-scale';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useScreenFit } from '../../ui/use-screen-fit';
import { OVERLAY_TEXT_PROPS } from '../storm-3d/controls/overlay-text';
import { SceneCaptions } from '../storm-3d/controls/scene-captions';
import { useStormScene } from '../storm-3d/scene/use-storm-scene';
import type { MapLayer } from '../viewer/map-layer';
import { LoadingIndicator } from '../viewer/status/loading-indicator';
import { ViewerNotice } from '../viewer/status/viewer-notice';
import { useViewerState } from '../viewer/viewer-context';
import { ArDock } from './ar-dock';
import { ArOverlay } from './ar-overlay';
import { createArRenderer, type ArRenderer } from './ar-renderer';
import { Coaching } from './coaching';
import { createPlacementStore } from './placement-store';
import { usePlacementGestures } from './use-placement-gestures';

const MAX_COLUMN_WIDTH = 400;

/** The viewer's slots of the same names. */
export interface ArSlots {
  title: ReactNode;
  banner: ReactNode;
  notices: ReactNode;
  layers: MapLayer[];
}

interface ArStageProps extends ArSlots, Pick<ArCameraViewProps, 'onError' | 'onEnd'> {
  session: ArSession;
}

/** The camera, the storm and the controls of a running session. */
export function ArStage({ session, title, banner, notices, layers, onError, onEnd }: ArStageProps) {
  const { isShort } = useScreenFit();
  const { haptics } = useServices();
  const [store] = useState(createPlacementStore);
  const anchorPosition = useStore(store, (state) => state.placement?.position ?? null);
  // The storm is first seen from the same side as in the 3D view.
  const frontBearingDeg = useViewerState((state) => state.view.gridView?.camera.bearingDeg);
  const scene = useStormScene(layers);
  const rendererRef = useRef<ArRenderer>(undefined);

  const drawFrame: ArCameraViewProps['onFrame'] = (frame, target) => {
    store.getState().applyFrame(frame);
    const { placement, candidate } = store.getState();
    if (rendererRef.current?.gl !== target.gl) rendererRef.current = createArRenderer(target.gl);
    rendererRef.current.drawFrame(
      { scene, placement, candidate, frontBearingDeg },
      frame.pose,
      target,
    );
  };
  const placeStorm = () => {
    if (store.getState().placeStorm()) haptics?.playFeedback('impact');
  };
  const gesture = usePlacementGestures(store, placeStorm);

  return (
    <>
      <session.CameraView
        anchorPosition={anchorPosition}
        onFrame={drawFrame}
        onError={onError}
        onEnd={onEnd}
      />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label="Camera view"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      {anchorPosition && <LoadingIndicator />}
      <MaxFontScaleContext value={DENSE_MAX_FONT_SCALE}>
        <ArOverlay title={title} banner={banner} onClose={onEnd}>
          {scene && <SceneCaptions scene={scene} />}

          <View style={styles.column}>
            <ViewerNotice />
            {notices}
          </View>
          <View style={[styles.column, styles.bottom, isShort && styles.besideStorm]}>
            {anchorPosition && scene?.attribution ? (
              <View style={styles.attribution}>
                <Text {...OVERLAY_TEXT_PROPS}>{scene.attribution}</Text>
              </View>
            ) : null}
            <Coaching store={store} />
            <ArDock store={store} onPlace={placeStorm} />
          </View>
        </ArOverlay>
      </MaxFontScaleContext>
    </>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'flex-end',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  bottom: { marginTop: 'auto' },
  besideStorm: { maxWidth: 336 },
  attribution: { alignItems: 'flex-end', pointerEvents: 'none' },
});
