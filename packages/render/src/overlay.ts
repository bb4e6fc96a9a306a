// What features add to the map. Overlays are plain values, cached by object identity: memoise
// each one and never mutate it. All sizes are in screen points.
import type { LatLon } from '@tornado/model/geo';

import type { Hatch, Painter } from './painter.ts';

export interface MapOverlay {
  shapes?: readonly MapShape[];
  pointSets?: readonly MapPointSet[];
  /** Always drawn on top. Later overlays, and earlier markers within one, take priority. */
  markers?: readonly MapMarker[];
  /** Where shapes and point sets are drawn. Defaults to `belowLabels`, which is above the roads. */
  level?: OverlayLevel;
}

export type OverlayLevel = 'belowRadar' | 'belowLabels' | 'aboveLabels';

export interface MapShape {
  /**
   * Lines, or closed rings, of GeoJSON `[lon, lat]` positions: the `coordinates` of a Polygon or
   * MultiLineString, or `coordinates.flat()` of a MultiPolygon. A ring inside another is a hole.
   */
  coordinates: readonly (readonly (readonly number[])[])[];
  fillColor?: string;
  hatchFills?: readonly { color: string; hatch: Hatch }[];
  /** Bottom to top, so a casing comes first. */
  strokes?: readonly { color: string; width: number; dash?: readonly [on: number, off: number] }[];
  /** Draws the strokes as triangles, which is much quicker for many lines. They must be opaque. */
  usesStrokeMesh?: boolean;
}

/** Up to tens of thousands of identical dots. They have no labels and cannot be pressed. */
export interface MapPointSet {
  positions: readonly LatLon[];
  color: string;
  radius: number;
  /** Colours the outer third of the radius. */
  rimColor?: string;
  /** The height of the dots in the 3D view, which leaves out a set without one. */
  heightM?: number;
}

export interface MapMarker {
  /** Reported when the marker is pressed. A marker without one ignores presses. */
  id?: string;
  position: LatLon;
  symbol: MarkerSymbol;
  /** Moves to another side, or is dropped, when it would cover a symbol or another label. */
  label?: MarkerLabel;
  minZoom?: number;
  /** Drops the marker when its symbol would overlap one of higher priority. */
  isOptional?: boolean;
}

export interface MarkerSymbol {
  /** Labels keep clear of this radius. */
  radius: number;
  /** Draws around the origin. Runs on the JavaScript thread, so it need not be a worklet. */
  draw(painter: Painter): void;
}

export type LabelSide = 'right' | 'left' | 'above' | 'below';

export interface MarkerLabel {
  /** Top to bottom. `color` defaults to the theme's text colour, and `size` to 13. */
  lines: readonly { text: string; color?: string; size?: number }[];
  /** Draws the text on a pill. */
  badge?: { fillColor: string; borderColor: string };
  /** The sides to try, in order. Defaults to all four. */
  sides?: readonly LabelSide[];
  /** Takes its first side when none is free. For a label that must never be dropped. */
  isRequired?: boolean;
  minZoom?: number;
}
