import { clamp } from '@tornado/model/clamp';

import { listBoundaryTiles, type BoundaryName } from './boundary-tiles.ts';
import type { LayoutRegion } from './layout-region.ts';
import type { Painter, PaintOptions } from './painter.ts';
import { drawWorldPath } from './world-path.ts';

const MIN_COUNTY_ZOOM = 5;
/** From here county lines are dashed, to tell them from roads. */
const MIN_DASHED_COUNTY_ZOOM = 7.5;

function drawBoundaryTiles(
  painter: Painter,
  region: LayoutRegion,
  name: BoundaryName,
  options: PaintOptions,
): void {
  const { skia, resources } = painter.context;
  for (const { key, svgPath, box } of listBoundaryTiles(name, region.box, region.zoom)) {
    const path = resources.getOrCreate(`${name}/${key}`, 2 * svgPath.length, () => {
      const parsed = skia.Path.MakeFromSVGString(svgPath);
      if (!parsed) throw new Error(`Invalid path in ${name} tile ${key}`);
      return parsed;
    });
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
