import boundaryTable from './boundaries.generated.json' with { type: 'json' };
import { clamp } from './camera.ts';
import type { LayoutRegion } from './layout-region.ts';
import type { Painter, PaintOptions } from './painter.ts';
import { getCoveringTiles, getTileBox, getTileKey } from './tile-address.ts';
import { drawWorldPath } from './world-path.ts';

const MIN_COUNTY_ZOOM = 5;
/** From here county lines are dashed, to tell them from roads. */
const MIN_DASHED_COUNTY_ZOOM = 7.5;

/**
 * Built by `npm run generate:map`. Each tile is SVG path text, which costs nothing to import and
 * which Skia parses natively when the tile first comes into view.
 */
interface BoundaryTiles {
  /** The tile zoom of each level of detail, ascending. */
  levels: number[];
  tiles: Record<string, string>;
}

function drawBoundaryTiles(
  painter: Painter,
  region: LayoutRegion,
  name: 'states' | 'counties',
  options: PaintOptions,
): void {
  const { skia, resources } = painter.context;
  const { levels, tiles }: BoundaryTiles = boundaryTable[name];
  const z = levels.findLast((level) => level <= region.zoom) ?? Math.min(...levels);
  for (const address of getCoveringTiles(region.box, z)) {
    const key = getTileKey(address);
    const svgPath = tiles[key];
    if (!svgPath) continue;
    const path = resources.getOrCreate(`${name}/${key}`, 2 * svgPath.length, () => {
      const parsed = skia.Path.MakeFromSVGString(svgPath);
      if (!parsed) throw new Error(`Invalid path in ${name} tile ${key}`);
      return parsed;
    });
    const box = getTileBox(address);
    drawWorldPath(painter, region, { path, box, clipBox: box }, options);
  }
}

export function drawBoundaries(painter: Painter, region: LayoutRegion): void {
  const { theme } = painter.context;
  const widthScale = clamp(region.zoom / 8, 0.5, 1);
  if (region.zoom >= MIN_COUNTY_ZOOM) {
    const style: PaintOptions =
      region.zoom >= MIN_DASHED_COUNTY_ZOOM
        ? { color: theme.countyLine, width: 0.8, dash: [4, 3] }
        : { color: theme.countyLine, width: 0.5 * widthScale };
    drawBoundaryTiles(painter, region, 'counties', style);
  }
  drawBoundaryTiles(painter, region, 'states', { color: theme.casing, width: 3 * widthScale });
  drawBoundaryTiles(painter, region, 'states', { color: theme.stateLine, width: 1.4 * widthScale });
}
