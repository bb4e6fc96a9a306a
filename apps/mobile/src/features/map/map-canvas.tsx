import { Canvas, Picture, Skia, type SkPicture } from '@shopify/react-native-skia';
import type { MapCamera } from '@tornado/model/radar-view';
import type { StormMotion } from '@tornado/model/storm-motion';
import { drawScene, type MapScene } from '@tornado/render/scene';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

interface MapCanvasProps {
  scene: SharedValue<MapScene | null>;
  camera: SharedValue<MapCamera>;
  draggedMotion?: SharedValue<StormMotion | null>;
}

function recordFrame(
  scene: MapScene | null,
  camera: MapCamera,
  draggedMotion?: StormMotion | null,
): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  if (scene) drawScene(Skia, canvas, scene, camera, draggedMotion);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

/** Draws a frame on the UI thread when the scene or the camera changes, and at no other time. */
export const MapCanvas = memo(function MapCanvas({ scene, camera, draggedMotion }: MapCanvasProps) {
  const frame = useDerivedValue(() => recordFrame(scene.get(), camera.get(), draggedMotion?.get()));

  // A frame keeps its textures alive, so it must not wait for garbage collection. It is disposed
  // one frame late, because a mounting Canvas reads the current frame from the JavaScript thread.
  const frameToDispose = useSharedValue<SkPicture | null>(null);
  useAnimatedReaction(
    () => frame.get(),
    (current, previous) => {
      if (current === previous) return;
      frameToDispose.get()?.dispose();
      frameToDispose.set(previous);
    },
  );

  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Picture picture={frame} />
    </Canvas>
  );
});
