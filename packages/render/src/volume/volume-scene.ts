// What the renderer draws. Grids, line sets and label images are uploaded once for each object
// identity: memoise them and never mutate them. Sizes are in screen points.
import type { ColorTable } from '@tornado/model/color-table';
import type { Grid } from '@tornado/model/grid';
import type { ReadonlyMat4 } from 'gl-matrix';

import type { Box, Insets, Point, Size } from '../camera.ts';
import type { ScenePoint } from './scene-space.ts';

export interface ColoredGrid {
  grid: Grid;
  colorTable: ColorTable;
}

export interface VolumeScene {
  reflectivity: ColoredGrid;
  /** SRV or CC on the same box. Its surfaces are drawn inside an outline of the reflectivity. */
  colorField?: ColoredGrid;
  /** Weaker echoes are hidden. */
  thresholdDbz: number;
  /** Drawn under the storm. */
  groundLines: readonly LineSet[];
  /** Drawn over the storm. */
  lines: readonly LineSet[];
  /** In order of priority. */
  labels: readonly SceneLabel[];
}

export interface LineSet {
  paths: readonly (readonly ScenePoint[])[];
  /** Bottom to top, so a casing comes first. Colours are #RRGGBB or #RRGGBBAA. */
  strokes: readonly { color: string; width: number }[];
  /** Parts that are farther from the camera than this point are dimmed. */
  depthCenter?: ScenePoint;
  /** Other lines fade out beyond the edge of the grid. */
  isUnfaded?: boolean;
  /** Leaves the lines out of exports. */
  isScreenOnly?: boolean;
}

export interface SceneLabel {
  position: ScenePoint;
  image: LabelImage;
  /** Moves the label to the right on screen by this distance in the scene. */
  clearanceM?: number;
  /** Drops the label when it would overlap an earlier one or the edge of the viewport. */
  isOptional?: boolean;
  /** Drops the label when it is behind the storm, where it would seem to float inside it. */
  isOccludable?: boolean;
  /** Leaves the label out of exports. Set it on anything personal. */
  isScreenOnly?: boolean;
}

/** Premultiplied RGBA, top row first. `width` and `height` are in pixels. */
export interface Bitmap extends Size {
  pixels: Uint8Array;
}

export interface LabelImage extends Bitmap {
  /** Where the image lies relative to the label's position. */
  bounds: Box;
}

/** One view of a scene. The matrices are column-major, as in WebGL and WebXR. */
export interface VolumeFrame {
  projectionMatrix: ReadonlyMat4;
  viewMatrix: ReadonlyMat4;
  /** Positions the grid, a disc of radius 1 with y up and north along -z. Its scale must be uniform. */
  modelMatrix: ReadonlyMat4;
  /** Null for the context's own drawing buffer. The whole framebuffer is cleared. */
  framebuffer: WebGLFramebuffer | null;
  /** In pixels, from the bottom left. */
  viewport: Point & Size;
  /** Pixels per screen point. */
  pixelRatio: number;
  /** The edges that controls cover, where optional labels are dropped. */
  labelInsets?: Insets;
  /** `transparent` gives premultiplied alpha, with the storm on a dark disc. */
  background: 'sky' | 'transparent';
  /** `moving` marches a quarter of the rays, in longer steps. */
  quality: 'still' | 'moving';
}
