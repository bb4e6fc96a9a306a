import type { LatLon } from '@tornado/model/geo';
import type { StormMotion } from '@tornado/model/storm-motion';
import { NO_INSETS, type Insets, type Size } from '@tornado/render/camera';
import type { MapOverlay } from '@tornado/render/overlay';
import type { RadarLayer } from '@tornado/render/radar-layer';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import { createThemedStyles } from '../../ui/theme';
import { MARGIN, SPACING } from '../../ui/tokens';
import { useFormat } from '../settings/use-format';
import type { CameraController } from './camera-controller';
import { useControlBoxes } from './floating-controls';
import { MapCanvas } from './map-canvas';
import { useMapGestures, type PressType } from './use-map-gestures';
import { useMapScene } from './use-map-scene';
import { useSrgbCanvas } from './use-srgb-canvas';
import { useDesktopInput } from './use-desktop-input';

const EMPTY_VIEWPORT: Size = { width: 0, height: 0 };
const ACCESSIBILITY_ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
];

export interface MapPress {
  position: LatLon;
  /** The marker under the finger, if any. */
  markerId?: string;
}

interface MapViewProps {
  camera: CameraController;
  accessibilityLabel: string;
  radar?: RadarLayer;
  /** While set, replaces the storm motion of a radar layer that has `isMotionDraggable`. */
  draggedMotion?: SharedValue<StormMotion | null>;
  /** Bottom to top. */
  overlays?: readonly MapOverlay[];
  ownPosition?: LatLon;
  /** The edges that controls cover. The scale bar and attribution stay inside them. */
  insets?: Insets;
  /** False also hides the attribution, so another map on the screen must show it. */
  hasScaleBar?: boolean;
  /** Leaves the connection to something more urgent than roads, such as the first radar picture. */
  isTileLoadingPaused?: boolean;
  onPress?: (press: MapPress) => void;
  onLongPress?: (press: MapPress) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  /** Laid out over the map. */
  children?: ReactNode;
}

export function MapView(props: MapViewProps) {
  'use memo';
  const { camera, radar, overlays, ownPosition, hasScaleBar = true, onPress, onLongPress } = props;
  const styles = useStyles();
  const [viewport, setViewport] = useState<Size>();
  const surfaceRef = useRef<ComponentRef<typeof View>>(null);
  const controlBoxes = useControlBoxes(surfaceRef, viewport);

  const { symbol, size: lengthM } = useFormat().getUnit('distance');
  const { left, bottom } = props.insets ?? NO_INSETS;
  const x = left + MARGIN.map;
  const y = (viewport?.height ?? 0) - bottom - SPACING.xs;
  const content = useMemo(
    () => ({
      radar,
      overlays,
      ownPosition,
      controlBoxes,
      scaleBar: hasScaleBar ? { unit: { symbol, lengthM }, corner: { x, y } } : undefined,
    }),
    [radar, overlays, ownPosition, controlBoxes, hasScaleBar, symbol, lengthM, x, y],
  );
  const { scene, publisher } = useMapScene(
    camera,
    viewport,
    content,
    props.isTileLoadingPaused ?? false,
  );

  const pressListeners = useRef({ tap: onPress, longPress: onLongPress });
  useEffect(() => {
    pressListeners.current = { tap: onPress, longPress: onLongPress };
  });
  const handlePress = useCallback(
    (type: PressType, position: LatLon) => {
      const markerId = publisher.findMarkerId(position, camera.get().zoom);
      pressListeners.current[type]?.({ position, markerId });
    },
    [camera, publisher],
  );
  useDesktopInput(surfaceRef, camera);
  useSrgbCanvas(surfaceRef);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    // A browser lays out a hidden tab with no size.
    if (width === 0 || height === 0) return;
    if (width === viewport?.width && height === viewport.height) return;
    setViewport({ width, height });
    camera.setViewport({ width, height });
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    camera.animateTo({ zoom: camera.get().zoom + (nativeEvent.actionName === 'zoomIn' ? 1 : -1) });
  }

  return (
    <View style={[styles.map, props.style]} testID={props.testID} onLayout={handleLayout}>
      <MapGestures
        camera={camera}
        viewport={viewport ?? EMPTY_VIEWPORT}
        hasLongPress={Boolean(onLongPress)}
        onPress={handlePress}
      >
        <View
          ref={surfaceRef}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          accessible
          role="img"
          aria-label={props.accessibilityLabel}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
        >
          <MapCanvas
            scene={scene}
            camera={camera.state.current}
            draggedMotion={props.draggedMotion}
          />
        </View>
      </MapGestures>
      {props.children}
    </View>
  );
}

interface MapGesturesProps {
  camera: CameraController;
  viewport: Size;
  hasLongPress: boolean;
  onPress: (type: PressType, position: LatLon) => void;
  children: ReactNode;
}

/** Separate from `MapView`, so that a frame step does not reconfigure the native handlers. */
function MapGestures({ camera, viewport, hasLongPress, onPress, children }: MapGesturesProps) {
  const gesture = useMapGestures(camera.state, viewport, onPress, hasLongPress);
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}

const useStyles = createThemedStyles((colors) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
}));
