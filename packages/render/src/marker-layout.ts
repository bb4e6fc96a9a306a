// Decides which markers and labels fit, and on which side of its symbol each label goes.
import RBush from 'rbush';

import { isPointInBox, projectToWorld, type Box, type Point, type Size } from './camera.ts';
import { projectToRegion, type LayoutRegion } from './layout-region.ts';
import type { LabelSide, MapMarker, MarkerLabel } from './overlay.ts';

const LABEL_GAP = 3;
/** A town under a marker is the one that matters most, so its name moves this far out to stay. */
const COVERED_TOWN_RADIUS = 20;
const ALL_SIDES: LabelSide[] = ['right', 'left', 'above', 'below'];

export interface PlacedMarker {
  marker: MapMarker;
  /** In world units. */
  anchor: Point;
  /** The box is in screen points from the anchor. Absent when no label is drawn. */
  labelPlacement?: { side: LabelSide; box: Box };
}

type MeasureLabel = (label: MarkerLabel) => Size;

export function getSquareBox(radius: number): Box {
  return { minX: -radius, minY: -radius, maxX: radius, maxY: radius };
}

function getLabelBox(side: LabelSide, { width, height }: Size, symbolRadius: number): Box {
  const distance = symbolRadius + LABEL_GAP;
  const { x, y } = {
    right: { x: distance, y: -height / 2 },
    left: { x: -distance - width, y: -height / 2 },
    above: { x: -width / 2, y: -distance - height },
    below: { x: -width / 2, y: distance },
  }[side];
  return { minX: x, minY: y, maxX: x + width, maxY: y + height };
}

/** The screen space that is already taken. Boxes are in screen points from a world anchor. */
class CollisionIndex {
  private readonly tree = new RBush<Box>();
  private readonly region: LayoutRegion;

  constructor(region: LayoutRegion) {
    this.region = region;
  }

  isFree(anchor: Point, box: Box): boolean {
    return !this.tree.collides(this.translateBox(anchor, box));
  }

  /** The area of `box` that is taken, in square points. */
  measureOverlap(anchor: Point, box: Box): number {
    const { minX, minY, maxX, maxY } = this.translateBox(anchor, box);
    return this.tree.search({ minX, minY, maxX, maxY }).reduce((area, other) => {
      const width = Math.min(maxX, other.maxX) - Math.max(minX, other.minX);
      const height = Math.min(maxY, other.maxY) - Math.max(minY, other.minY);
      return area + width * height;
    }, 0);
  }

  reserveBox(anchor: Point, box: Box): void {
    this.tree.insert(this.translateBox(anchor, box));
  }

  private translateBox(anchor: Point, box: Box): Box {
    const { x, y } = projectToRegion(anchor, this.region);
    return { minX: box.minX + x, minY: box.minY + y, maxX: box.maxX + x, maxY: box.maxY + y };
  }
}

/**
 * Places marker symbols, then their labels, then towns in the space that remains. All lists
 * are in descending priority. Collisions depend on the zoom only, never on the pan.
 */
export function layOutMarkers(
  markers: readonly MapMarker[],
  towns: readonly MapMarker[],
  region: LayoutRegion,
  measureLabel: MeasureLabel,
): { markers: PlacedMarker[]; towns: PlacedMarker[] } {
  const collisions = new CollisionIndex(region);
  const placedMarkers: PlacedMarker[] = [];

  function placeLabel({ marker: { label, symbol }, anchor }: PlacedMarker, radius = symbol.radius) {
    if (!label || region.zoom < (label.minZoom ?? 0)) return undefined;
    const size = measureLabel(label);
    const sides = label.sides ?? ALL_SIDES;
    const freeSide = sides.find((side) =>
      collisions.isFree(anchor, getLabelBox(side, size, radius)),
    );
    const findLeastCoveredSide = () => {
      const areas = sides.map((side) =>
        collisions.measureOverlap(anchor, getLabelBox(side, size, radius)),
      );
      return sides[areas.indexOf(Math.min(...areas))];
    };
    const side = freeSide ?? (label.isRequired ? findLeastCoveredSide() : undefined);
    if (!side) return undefined;
    const box = getLabelBox(side, size, radius);
    collisions.reserveBox(anchor, box);
    return { side, box };
  }

  for (const marker of markers) {
    const placed = { marker, anchor: projectToWorld(marker.position) };
    if (region.zoom < (marker.minZoom ?? 0) || !isPointInBox(placed.anchor, region.box)) continue;
    const symbolBox = getSquareBox(marker.symbol.radius);
    if (marker.isOptional && !collisions.isFree(placed.anchor, symbolBox)) continue;
    collisions.reserveBox(placed.anchor, symbolBox);
    placedMarkers.push(placed);
  }
  for (const placed of placedMarkers) placed.labelPlacement = placeLabel(placed);

  const placedTowns: PlacedMarker[] = [];
  const labelledPositions = new Set(
    placedMarkers.flatMap(({ marker }) => (marker.label ? marker.position : [])),
  );
  for (const marker of towns) {
    // A labelled marker whose position is the Town object itself replaces the town's own label.
    if (labelledPositions.has(marker.position)) continue;
    const anchor = projectToWorld(marker.position);
    const labelPlacement =
      placeLabel({ marker, anchor }) ?? placeLabel({ marker, anchor }, COVERED_TOWN_RADIUS);
    if (labelPlacement) placedTowns.push({ marker, anchor, labelPlacement });
  }
  return { markers: placedMarkers, towns: placedTowns };
}
