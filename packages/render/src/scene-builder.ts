import type { LatLon } from '@tornado/model/geo';
import type { MapCamera } from '@tornado/model/radar-view';

import { drawBoundaries } from './boundary-layer.ts';
import type { Box, Size } from './camera.ts';
import { getLayoutRegion, projectBoxToRegion, type LayoutRegion } from './layout-region.ts';
import { buildMarkerPicture, buildTownPicture, measureLabel } from './marker-layer.ts';
import { layOutMarkers, type PlacedMarker } from './marker-layout.ts';
import { getObjectId } from './object-id.ts';
import type { MapMarker, MapOverlay, OverlayLevel } from './overlay.ts';
import { recordPicture, type Painter, type RenderContext } from './painter.ts';
import { PictureCache } from './picture-cache.ts';
import { drawPointSets } from './point-layer.ts';
import { buildRadarPicture, type RadarLayer } from './radar-layer.ts';
import { buildScaleBar, getScaleBarBoxes, type ScaleBarOptions } from './scale-bar.ts';
import type { AnchoredPicture, MapScene } from './scene.ts';
import { drawShape } from './shape-layer.ts';
import type { SkiaObject } from './skia.ts';
import { OWN_POSITION_SYMBOL } from './symbols.ts';
import { drawTileLines, drawWaterFill, selectVisibleTiles, type TileSet } from './tile-layer.ts';
import { selectTownMarkers } from './town-markers.ts';

export interface MapContent {
  radar?: RadarLayer;
  overlays?: readonly MapOverlay[];
  ownPosition?: LatLon;
  tiles?: TileSet;
  /** Adds a notice to the attribution. */
  hasFailedTiles?: boolean;
  /** The tile attribution is drawn under the scale bar. */
  scaleBar?: ScaleBarOptions;
  /** What floating controls cover, in screen points. No town name is drawn there. */
  controlBoxes?: readonly Box[];
}

export interface SceneUpdate {
  scene: MapScene;
  markers: PlacedMarker[];
  /** Pictures of the previous scene, to dispose once nothing will draw that scene again. */
  unusedPictures: SkiaObject[];
}

/** Builds successive scenes for one view, recording only what differs from the previous one. */
export class SceneBuilder {
  private readonly pictures = new PictureCache();
  private towns = { regionKey: '', markers: [] as MapMarker[] };
  private layout: { key: string; markers: PlacedMarker[]; towns: PlacedMarker[] } | undefined;

  buildScene(
    context: RenderContext,
    content: MapContent,
    camera: MapCamera,
    viewport: Size,
  ): SceneUpdate {
    const { pictures } = this;
    const { radar, overlays = [], tiles, scaleBar, controlBoxes = [] } = content;
    const region = getLayoutRegion(camera, viewport);
    pictures.beginScene([context.theme, context.typeface].map(getObjectId).join());

    const buildLayer = (key: string, draw: (painter: Painter) => void): AnchoredPicture => ({
      picture: pictures.getOrRecord([key, region.key], () =>
        recordPicture(context, projectBoxToRegion(region.box, region), draw),
      ),
      anchor: { x: region.box.minX, y: region.box.minY },
      zoom: region.zoom,
    });
    const buildOverlays = (level: OverlayLevel) =>
      overlays
        .filter((overlay) => (overlay.level ?? 'belowLabels') === level)
        .filter(({ shapes, pointSets }) => shapes?.length || pointSets?.length)
        .map((overlay) =>
          buildLayer(`overlay/${getObjectId(overlay)}`, (painter) => {
            overlay.shapes?.forEach((shape) => drawShape(painter, region, shape));
            drawPointSets(painter, region, overlay.pointSets ?? []);
          }),
        );

    const visibleTiles = tiles ? selectVisibleTiles(tiles, region) : [];
    const tilesKey = visibleTiles.map(({ tile }) => getObjectId(tile)).join();
    const attribution = [
      content.hasFailedTiles && 'Roads didn’t load',
      visibleTiles.length > 0 && tiles?.attribution,
    ]
      .filter(Boolean)
      .join(' · ');
    const markers = this.placeMarkers(context, content, region);
    const scene = {
      viewport,
      backgroundColor: context.theme.page,
      pictures: [
        buildLayer(`water/${tilesKey}`, (painter) => drawWaterFill(painter, region, visibleTiles)),
        ...buildOverlays('belowRadar'),
        ...(radar ? [buildRadarPicture(context, pictures, radar, camera.zoom)] : []),
        buildLayer(`roads/${tilesKey}`, (painter) => drawTileLines(painter, region, visibleTiles)),
        buildLayer('boundaries', (painter) => drawBoundaries(painter, region)),
        ...buildOverlays('belowLabels'),
        ...markers.towns.map((town) => buildTownPicture(context, pictures, town)),
        ...buildOverlays('aboveLabels'),
        ...this.buildMarkerPictures(context, markers.markers),
      ],
      scaleBar: scaleBar ? buildScaleBar(context, pictures, scaleBar, attribution) : null,
      controlBoxes: [
        ...controlBoxes,
        ...(scaleBar ? getScaleBarBoxes(context, scaleBar, attribution) : []),
      ],
    };
    return { scene, markers: markers.markers, unusedPictures: pictures.endScene() };
  }

  /** Returns the latest scene's pictures for the caller to dispose. The builder stays usable. */
  releasePictures(): SkiaObject[] {
    return this.pictures.endScene();
  }

  private placeMarkers(context: RenderContext, content: MapContent, region: LayoutRegion) {
    const { overlays = [], ownPosition } = content;
    // Layout is most of the cost of a scene, and a frame step changes none of its inputs.
    const objects = [context.typeface, ownPosition, ...overlays.map((overlay) => overlay.markers)];
    const key = [region.key, ...objects.map(getObjectId)].join();
    if (this.layout?.key === key) return this.layout;

    const markers = [...overlays].reverse().flatMap((overlay) => overlay.markers ?? []);
    if (ownPosition) markers.unshift({ position: ownPosition, symbol: OWN_POSITION_SYMBOL });
    // Waiting for the typeface also keeps parsing the town table out of the first frame.
    if (context.typeface && this.towns.regionKey !== region.key) {
      this.towns = { regionKey: region.key, markers: selectTownMarkers(region) };
    }
    const placed = layOutMarkers(markers, this.towns.markers, region, (label) =>
      measureLabel(context, label),
    );
    this.layout = { key, ...placed };
    return this.layout;
  }

  /** Reverses the order, so that the marker of highest priority is on top. */
  private buildMarkerPictures(context: RenderContext, markers: PlacedMarker[]): AnchoredPicture[] {
    return markers.map((placed) => buildMarkerPicture(context, this.pictures, placed)).reverse();
  }
}
