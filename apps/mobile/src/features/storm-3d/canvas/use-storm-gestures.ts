import type { Point, Size } from '@tornado/render/camera';
import {
  panOrbitCamera,
  rotateOrbitCamera,
  zoomOrbitCamera,
} from '@tornado/render/volume/orbit-camera';
import type { ColumnRing } from '@tornado/render/volume/rotation-column';
import { useRef } from 'react';
import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { useViewerSession } from '../../viewer/viewer-context';
import { removeDrift } from '../grid-view';
import type { StormScene } from '../scene/storm-scene';
import { updateGridView, useStorm3dSession } from '../storm-3d-context';
import { findGroundAt, findRingAt, findSectionEndAt, type SectionEnd } from './hit-test';
import type { CameraDrag } from './orbit-controller';

/** In screen points. */
const TOUCH_SLOP = 6;

/** One finger orbits or drags an end of the cross-section, two pan and zoom, and a tap selects a ring. */
export function useStormGestures(
  scene: StormScene,
  viewport: Size,
  onSelectRing: (ring: ColumnRing | undefined) => void,
) {
  const { controller } = useStorm3dSession();
  const { viewerStore } = useViewerSession();
  const dragTarget = useRef<SectionEnd | 'orbit' | 'pan'>('orbit');
  const { grid } = scene.reflectivity;
  const cameraDrags: Record<'orbit' | 'pan', CameraDrag> = {
    orbit: rotateOrbitCamera,
    pan: (camera, translation) => panOrbitCamera(camera, translation, grid.box, viewport),
  };

  const getView = () => {
    const { camera } = controller.store.getState();
    return camera && { scene, camera, viewport };
  };
  const moveSectionEnd = (end: SectionEnd, point: Point) => {
    const view = getView();
    const ground = view && findGroundAt(view, point);
    const { gridView } = viewerStore.getState().view;
    if (!ground || !gridView?.sectionLine) return;
    const position = removeDrift(ground, gridView, grid.timeMs);
    updateGridView(viewerStore, { sectionLine: { ...gridView.sectionLine, [end]: position } });
  };

  // GL calls run on the JavaScript thread, so the gestures gain nothing from being worklets.
  const drag = usePanGesture({
    testID: 'storm-drag',
    runOnJS: true,
    minDistance: TOUCH_SLOP,
    averageTouches: true,
    onBegin: (event) => {
      controller.stopAnimation();
      const view = getView();
      dragTarget.current = (view && findSectionEndAt(view, event)) ?? 'orbit';
    },
    onUpdate: ({ x, y, changeX, changeY, numberOfPointers }) => {
      // It stays a pan when one of the two fingers lifts before the other.
      if (numberOfPointers > 1) dragTarget.current = 'pan';
      const target = dragTarget.current;
      if (target === 'start' || target === 'end') return moveSectionEnd(target, { x, y });
      controller.moveCamera((camera) => cameraDrags[target](camera, { x: changeX, y: changeY }));
    },
    onDeactivate: ({ velocityX, velocityY, canceled }) => {
      const target = dragTarget.current;
      if (canceled || target === 'start' || target === 'end') return;
      controller.flingCamera(cameraDrags[target], { x: velocityX, y: velocityY });
    },
    onFinalize: () => controller.settleCamera(),
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scaleChange }) => {
      if (!Number.isFinite(Math.log(scaleChange))) return;
      controller.moveCamera((camera) => zoomOrbitCamera(camera, scaleChange));
    },
    onDeactivate: () => controller.settleCamera(),
  });
  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: TOUCH_SLOP,
    onActivate: (event) => {
      const view = getView();
      if (view) onSelectRing(findRingAt(view, event));
    },
  });
  return useCompetingGestures(useSimultaneousGestures(drag, pinch), tap);
}
