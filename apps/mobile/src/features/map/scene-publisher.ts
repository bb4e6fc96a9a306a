import type { LatLon } from '@tornado/model/geo';
import type { MapCamera } from '@tornado/model/radar-view';
import type { Size } from '@tornado/render/camera';
import { findMarkerId } from '@tornado/render/marker-layer';
import type { PlacedMarker } from '@tornado/render/marker-layout';
import type { RenderContext } from '@tornado/render/painter';
import { getSceneKey, type MapScene } from '@tornado/render/scene';
import { SceneBuilder, type MapContent } from '@tornado/render/scene-builder';
import type { SkiaObject } from '@tornado/render/skia';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { TileStore } from './tile-store';

/** A view needs a dozen tiles, and each new scene redraws the whole map. */
const TILE_BATCH_INTERVAL_MS = 250;

export interface SceneInputs {
  context: RenderContext;
  content: Omit<MapContent, 'tiles'>;
  viewport: Size;
  isTileLoadingPaused: boolean;
}

/** Runs on the thread that draws, so no frame can fall between the swap and the disposal. */
function replaceScene(
  target: SharedValue<MapScene | null>,
  scene: MapScene | null,
  unusedPictures: SkiaObject[],
): void {
  'worklet';
  target.set(scene);
  for (const picture of unusedPictures) picture.dispose();
}

/** Rebuilds one map's scene when its inputs, camera or tiles change, and sends it to the UI thread. */
export class ScenePublisher {
  private readonly builder = new SceneBuilder();
  private readonly target: SharedValue<MapScene | null>;
  private readonly tileStore: TileStore;
  private markers: PlacedMarker[] = [];
  private inputs: SceneInputs | undefined;
  private camera: MapCamera | undefined;
  private frameRequest: number | undefined;
  private tileTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromTiles: (() => void) | undefined;
  private publishedSceneKey: string | undefined;

  constructor(target: SharedValue<MapScene | null>, tileStore: TileStore) {
    this.target = target;
    this.tileStore = tileStore;
  }

  /** Publishes at once, so that the map changes together with the controls around it. */
  setInputs(inputs: SceneInputs): void {
    this.inputs = inputs;
    this.unsubscribeFromTiles ??= this.tileStore.subscribe(this.handleTileChange);
    this.publishScene();
  }

  setCamera(camera: MapCamera): void {
    this.camera = camera;
    this.frameRequest ??= requestAnimationFrame(() => this.publishScene());
  }

  /** The marker of the latest scene that is drawn at `position`. */
  findMarkerId(position: LatLon, zoom: number): string | undefined {
    return findMarkerId(this.markers, position, zoom);
  }

  /** Releases the scene. `setInputs` starts publishing again. */
  stopPublishing(): void {
    this.inputs = undefined;
    this.publishedSceneKey = undefined;
    this.cancelRequest();
    this.unsubscribeFromTiles?.();
    this.unsubscribeFromTiles = undefined;
    this.tileStore.removeView(this.handleTileChange);
    scheduleOnUI(replaceScene, this.target, null, this.builder.releasePictures());
  }

  private readonly handleTileChange = (): void => {
    this.tileTimer ??= setTimeout(() => this.publishScene(), TILE_BATCH_INTERVAL_MS);
  };

  private cancelRequest(): void {
    if (this.frameRequest !== undefined) cancelAnimationFrame(this.frameRequest);
    this.frameRequest = undefined;
    clearTimeout(this.tileTimer);
    this.tileTimer = undefined;
  }

  private publishScene(): void {
    this.cancelRequest();
    const { inputs, camera, tileStore } = this;
    if (!inputs || !camera) return;
    const { context, viewport } = inputs;
    const hasFailedTiles = tileStore.getViewStatus({ camera, viewport }) === 'failed';
    const content = { ...inputs.content, tiles: tileStore.getTileSet(), hasFailedTiles };
    const update = this.builder.buildScene(context, content, camera, viewport);
    this.markers = update.markers;
    const sceneKey = getSceneKey(update.scene);
    if (sceneKey !== this.publishedSceneKey) {
      this.publishedSceneKey = sceneKey;
      scheduleOnUI(replaceScene, this.target, update.scene, update.unusedPictures);
    }
    if (inputs.isTileLoadingPaused) tileStore.removeView(this.handleTileChange);
    else tileStore.setView(this.handleTileChange, { camera, viewport });
  }
}
