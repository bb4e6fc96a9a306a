import { getTowns, type Town } from '@tornado/model/towns';

import { unprojectFromWorld } from './camera.ts';
import type { LayoutRegion } from './layout-region.ts';
import type { MapMarker, MarkerSymbol } from './overlay.ts';
import townZoomTable from './town-zooms.generated.json' with { type: 'json' };

const MIN_CITY_POPULATION = 50_000;

const TOWN_SYMBOL: MarkerSymbol = {
  radius: 2,
  draw(painter) {
    const { halo, text } = painter.context.theme;
    painter.drawCircle(3, { color: halo });
    painter.drawCircle(1.8, { color: text });
  },
};

const markersByTown = new WeakMap<Town, MapMarker>();

function getTownMarker(town: Town): MapMarker {
  const size = town.population >= MIN_CITY_POPULATION ? 13 : 11;
  const marker = markersByTown.get(town) ?? {
    position: town,
    symbol: TOWN_SYMBOL,
    label: { lines: [{ text: town.name, size }], sides: ['above', 'below', 'right', 'left'] },
  };
  markersByTown.set(town, marker);
  return marker;
}

/**
 * The towns to label, most populous first. Each town appears from a fixed zoom, precomputed by
 * `npm run generate:map`, so panning never changes the selection and zooming in only adds to it.
 */
export function selectTownMarkers({ box, zoom }: LayoutRegion): MapMarker[] {
  const { lat: north, lon: west } = unprojectFromWorld({ x: box.minX, y: box.minY });
  const { lat: south, lon: east } = unprojectFromWorld({ x: box.maxX, y: box.maxY });
  const { minZoomTenths } = townZoomTable;
  return getTowns()
    .filter(
      ({ lat, lon }, index) =>
        lon >= west &&
        lon <= east &&
        lat >= south &&
        lat <= north &&
        (minZoomTenths[index] ?? Infinity) <= zoom * 10,
    )
    .map(getTownMarker);
}
