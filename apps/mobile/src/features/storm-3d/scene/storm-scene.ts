import type { SectionLine } from '@tornado/model/cross-section';
import type { PlanePoint } from '@tornado/model/grid';
import type { OrbitCamera } from '@tornado/model/grid-view';
import { NO_INSETS, type Size } from '@tornado/render/camera';
import { addHeightRuler, type RulerTick } from '@tornado/render/volume/height-ruler';
import { getCameraMatrices } from '@tornado/render/volume/orbit-camera';
import type { ColumnRing } from '@tornado/render/volume/rotation-column';
import type { VolumeScene } from '@tornado/render/volume/volume-scene';

/** A scene with what the orbit camera and the gestures need. Positions are at the grid's time. */
export interface StormScene extends VolumeScene {
  /** How far the view has drifted with the storm since its anchor time. */
  driftOffset: PlanePoint;
  columns: ColumnRing[][];
  selectedRing: ColumnRing | undefined;
  sectionLine: SectionLine | null;
  rulerTicks: RulerTick[];
  /** What the radar did not scan. Every picture of the scene must show these. */
  coverageNotes: string[];
  /** The credit for the roads; empty when there are none. */
  attribution: string;
}

export function getSceneCamera({ driftOffset }: StormScene, camera: OrbitCamera): OrbitCamera {
  return {
    ...camera,
    eastM: camera.eastM + driftOffset.eastM,
    northM: camera.northM + driftOffset.northM,
  };
}

/** The arguments of `VolumeRenderer.drawFrame` or `renderBitmap` for a view's camera. */
export function composeOrbitFrame(
  scene: StormScene,
  camera: OrbitCamera,
  viewport: Size,
  insets = NO_INSETS,
) {
  const sceneCamera = getSceneCamera(scene, camera);
  return {
    volumeScene: addHeightRuler(scene, scene.rulerTicks, sceneCamera, viewport, insets),
    matrices: getCameraMatrices(sceneCamera, scene.reflectivity.grid.box, viewport),
  };
}
