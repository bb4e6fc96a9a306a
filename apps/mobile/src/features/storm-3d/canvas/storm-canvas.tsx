import type { Insets, Size } from '@tornado/render/camera';
import { VolumeRenderer } from '@tornado/render/volume/volume-renderer';
import type { VolumeFrame } from '@tornado/render/volume/volume-scene';
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../../services/services';
import { useIsGlSuspended } from '../../../services/use-is-gl-suspended';
import { StateView } from '../../../ui/state-view';
import { useViewerSession, useViewerState } from '../../viewer/viewer-context';
import { composeOrbitFrame, type StormScene } from '../scene/storm-scene';
import { useStorm3dSession } from '../storm-3d-context';
import { FrameScheduler } from './frame-scheduler';

/** The renderer smooths its own lines. The first prop is for iOS and the second for the web. */
const NO_MULTISAMPLING_PROPS = {
  msaaSamples: 0,
  webglContextAttributes: { antialias: false, depth: false },
};

interface StormCanvasProps {
  scene: StormScene;
  viewport: Size;
  insets: Insets;
}

interface Surface {
  gl: ExpoWebGLRenderingContext;
  renderer: VolumeRenderer;
}

/**
 * Draws `scene` in the top left `viewport` of its parent, which must clip it. A phone's drawing
 * buffer cannot be resized, so it has the window's size, and only a new window size replaces it.
 */
export function StormCanvas({ scene, viewport, insets }: StormCanvasProps) {
  const { controller } = useStorm3dSession();
  const { isVisible } = useViewerSession();
  const canDraw = !useIsGlSuspended() && isVisible;
  const { diagnostics } = useServices();
  const { width, height, scale } = useWindowDimensions();
  const isLooping = useViewerState((state) => state.isPlaying || state.isScrubbing);
  const [surface, setSurface] = useState<Surface>();
  const [failedSurface, setFailedSurface] = useState<Surface>();
  const [retryCount, setRetryCount] = useState(0);
  const schedulerRef = useRef<FrameScheduler>(undefined);

  const drawFrame = useEffectEvent((quality: VolumeFrame['quality']) => {
    const { camera } = controller.store.getState();
    // A restored context calls onContextCreate again.
    if (!surface || !camera || surface === failedSurface || surface.gl.isContextLost()) return;
    const { gl, renderer } = surface;
    const pixelRatio = gl.drawingBufferWidth / width;
    const pixelWidth = Math.ceil(viewport.width * pixelRatio);
    const pixelHeight = Math.ceil(viewport.height * pixelRatio);
    const { volumeScene, matrices } = composeOrbitFrame(scene, camera, viewport, insets);
    try {
      // Waits for the GL thread, so that frames cannot queue up behind a slow GPU.
      if (Platform.OS !== 'web') gl.flushEXP();
      renderer.drawFrame(volumeScene, {
        ...matrices,
        framebuffer: null,
        viewport: {
          x: 0,
          y: gl.drawingBufferHeight - pixelHeight,
          width: pixelWidth,
          height: pixelHeight,
        },
        pixelRatio,
        labelInsets: insets,
        background: 'sky',
        quality,
      });
      gl.endFrameEXP();
    } catch (error) {
      void diagnostics.recordError(error);
      setFailedSurface(surface);
    }
  });

  useEffect(() => {
    const scheduler = new FrameScheduler((quality) => drawFrame(quality));
    schedulerRef.current = scheduler;
    return () => scheduler.cancelFrames();
  }, [canDraw]);

  useEffect(() => {
    if (!canDraw) return;
    const requestFrame = () =>
      schedulerRef.current?.requestFrame(isLooping || controller.store.getState().isMoving);
    requestFrame();
    return controller.store.subscribe(requestFrame);
  }, [controller, canDraw, isLooping, surface, scene, viewport, insets]);

  // The first picture is soon replaced, as the full grid and the roads arrive.
  useEffect(() => schedulerRef.current?.lowerQuality(), [surface]);

  return (
    <>
      <GLView
        key={[width, height, scale, retryCount].join()}
        {...NO_MULTISAMPLING_PROPS}
        style={[styles.surface, { width, height }]}
        onContextCreate={(gl) => setSurface({ gl, renderer: new VolumeRenderer(gl) })}
      />
      {surface && surface === failedSurface && (
        <View style={StyleSheet.absoluteFill}>
          <StateView
            state="error"
            title="3D couldn’t start"
            message="This device’s graphics may not support it. The 2D radar still works."
            action={{ label: 'Try again', onPress: () => setRetryCount(retryCount + 1) }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
