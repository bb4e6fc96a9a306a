import type { Size } from '@tornado/render/camera';
import { requireNativeView } from 'expo';
import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { PixelRatio, StyleSheet, type NativeSyntheticEvent, type ViewProps } from 'react-native';

import type { ArCameraViewProps, ArFrame, WorldPosition } from './ar-service';
import { createEmitter, type Emitter } from './emitter';
import { useIsGlSuspended } from './use-is-gl-suspended';

interface TrackingViewProps extends ViewProps {
  anchorPosition: WorldPosition | null;
  onTrackingFrame: (event: NativeSyntheticEvent<ArFrame>) => void;
  onSessionError: (event: NativeSyntheticEvent<{ message: string }>) => void;
}

const TrackingView = requireNativeView<TrackingViewProps>('ArTracking');

/** The native camera view under a transparent GL view. */
export function ArCameraView({ anchorPosition, onFrame, onError }: ArCameraViewProps) {
  const [size, setSize] = useState<Size>();
  const [frames] = useState(createEmitter<ArFrame>);
  useKeepAwake();

  return (
    <>
      <TrackingView
        testID="ar-tracking-view"
        style={StyleSheet.absoluteFill}
        anchorPosition={anchorPosition}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        onTrackingFrame={({ nativeEvent }) => frames.emitEvent(nativeEvent)}
        onSessionError={({ nativeEvent }) => onError(new Error(nativeEvent.message))}
      />
      {/* The projection is for the camera view's size, and expo-gl cannot resize a drawing buffer. */}
      {size && (
        <GlOverlay
          key={`${size.width}x${size.height}`}
          frames={frames}
          onFrame={onFrame}
          onError={onError}
        />
      )}
    </>
  );
}

interface GlOverlayProps extends Pick<ArCameraViewProps, 'onFrame' | 'onError'> {
  frames: Emitter<ArFrame>;
}

function GlOverlay({ frames, onFrame, onError }: GlOverlayProps) {
  const [gl, setGl] = useState<ExpoWebGLRenderingContext>();
  const isGlSuspended = useIsGlSuspended();

  const drawFrame = useEffectEvent((frame: ArFrame) => {
    if (!gl || isGlSuspended) return;
    const viewport = { x: 0, y: 0, width: gl.drawingBufferWidth, height: gl.drawingBufferHeight };
    try {
      // Waits for the GL thread, so that frames cannot queue up behind a slow GPU.
      gl.flushEXP();
      onFrame(frame, { gl, framebuffer: null, viewport, pixelRatio: PixelRatio.get() });
      gl.endFrameEXP();
    } catch (error) {
      onError(error);
    }
  });

  // Of the frames that arrive within one display refresh, only the latest is drawn.
  useEffect(() => {
    let latestFrame: ArFrame;
    let requestId: number | undefined;
    const unsubscribe = frames.subscribe((frame) => {
      latestFrame = frame;
      requestId ??= requestAnimationFrame(() => {
        requestId = undefined;
        drawFrame(latestFrame);
      });
    });
    return () => {
      unsubscribe();
      if (requestId !== undefined) cancelAnimationFrame(requestId);
    };
  }, [frames]);

  return <GLView msaaSamples={0} style={StyleSheet.absoluteFill} onContextCreate={setGl} />;
}
