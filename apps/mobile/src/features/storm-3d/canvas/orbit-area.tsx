import type { OrbitCamera } from '@tornado/model/grid-view';
import type { Insets, Size } from '@tornado/render/camera';
import { rotateOrbitCamera, zoomOrbitCamera } from '@tornado/render/volume/orbit-camera';
import type { ColumnRing } from '@tornado/render/volume/rotation-column';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { StormScene } from '../scene/storm-scene';
import { useStorm3dSession } from '../storm-3d-context';
import { StormCanvas } from './storm-canvas';
import { useStormGestures } from './use-storm-gestures';
import { useWheelZoom } from './use-wheel-zoom';

/** One key press equals a drag of this many screen points. */
const KEY_DRAG_DISTANCE = 40;
const KEY_ZOOM_SCALE = 1.25;

const CAMERA_MOVES_BY_KEY: Record<string, (camera: OrbitCamera) => OrbitCamera> = {
  ArrowLeft: (camera) => rotateOrbitCamera(camera, { x: KEY_DRAG_DISTANCE, y: 0 }),
  ArrowRight: (camera) => rotateOrbitCamera(camera, { x: -KEY_DRAG_DISTANCE, y: 0 }),
  ArrowUp: (camera) => rotateOrbitCamera(camera, { x: 0, y: KEY_DRAG_DISTANCE }),
  ArrowDown: (camera) => rotateOrbitCamera(camera, { x: 0, y: -KEY_DRAG_DISTANCE }),
  '+': (camera) => zoomOrbitCamera(camera, KEY_ZOOM_SCALE),
  '=': (camera) => zoomOrbitCamera(camera, KEY_ZOOM_SCALE),
  '-': (camera) => zoomOrbitCamera(camera, 1 / KEY_ZOOM_SCALE),
};
const ACCESSIBILITY_ACTIONS = [
  { name: 'ArrowLeft', label: 'Orbit left' },
  { name: 'ArrowRight', label: 'Orbit right' },
  { name: '+', label: 'Zoom in' },
  { name: '-', label: 'Zoom out' },
];

interface OrbitAreaProps {
  scene: StormScene;
  /** The edges that floating controls cover. */
  insets: Insets;
  onSelectRing: (ring: ColumnRing | undefined) => void;
}

/** The storm, with touch, wheel, keyboard and screen reader input. It fills its parent. */
export function OrbitArea({ scene, insets, onSelectRing }: OrbitAreaProps) {
  const { controller } = useStorm3dSession();
  const [viewport, setViewport] = useState<Size>({ width: 0, height: 0 });
  const viewRef = useRef(null);
  const gesture = useStormGestures(scene, viewport, onSelectRing);
  useWheelZoom(viewRef, controller);

  const handleKey = (key: string) => {
    const getMovedCamera = CAMERA_MOVES_BY_KEY[key];
    if (!getMovedCamera) return;
    controller.moveCamera(getMovedCamera);
    controller.settleCamera();
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        ref={viewRef}
        testID="storm-3d"
        collapsable={false}
        style={styles.area}
        onLayout={({ nativeEvent: { layout } }) => {
          // A covered screen has no size on the web.
          if (layout.height > 0) setViewport({ width: layout.width, height: layout.height });
        }}
      >
        <View
          accessible
          focusable
          role="img"
          aria-label="The storm in 3D"
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          style={StyleSheet.absoluteFill}
          onAccessibilityAction={(event) => handleKey(event.nativeEvent.actionName)}
          onKeyDown={(event) => handleKey(event.nativeEvent.key)}
        />
        {viewport.height > 0 && <StormCanvas scene={scene} viewport={viewport} insets={insets} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1, overflow: 'hidden' } });
