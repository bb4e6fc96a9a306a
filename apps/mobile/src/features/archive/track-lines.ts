import type { LatLon } from '@tornado/model/geo';
import {
  getHurricaneCategory,
  getMagnitude,
  type HistoricEvent,
  type HurricaneEvent,
} from '@tornado/model/historic-event';
import { getPathBounds, type PathBounds } from '@tornado/science/catalogue/path-geometry';

import type { Catalogue } from './catalogue-store';

/** The least surrounding country to show around a path. */
const MIN_MARGIN_M = 2000;
const LANDFALL_MARGIN_M = 450_000;

export interface TrackLine {
  path: readonly LatLon[];
  /** The tornado rating or hurricane category along this line. */
  magnitude: number | null;
}

/** An event's lines in drawing order, and the area that a picture of them should show. */
export function getTrackLines(
  event: HistoricEvent,
  catalogue: Catalogue,
): { lines: TrackLine[]; bounds: PathBounds } {
  if (event.type === 'hurricane') {
    return {
      lines: splitByCategory(event),
      bounds: getPathBounds(event.landfalls, LANDFALL_MARGIN_M),
    };
  }
  const tornadoes = catalogue.listTornadoes(event);
  const lines = (tornadoes.length > 0 ? tornadoes : [event])
    .map((member) => ({ path: member.path, magnitude: getMagnitude(member) }))
    .sort((first, second) => (first.magnitude ?? 0) - (second.magnitude ?? 0));
  return {
    lines,
    bounds: getPathBounds(
      lines.flatMap(({ path }) => path),
      MIN_MARGIN_M,
    ),
  };
}

function splitByCategory({ path, pathWindsKt }: HurricaneEvent): TrackLine[] {
  const lines: { path: LatLon[]; magnitude: number }[] = [];
  path.forEach((point, index) => {
    const magnitude = getHurricaneCategory(pathWindsKt[index] ?? 0);
    const line = lines.at(-1);
    line?.path.push(point);
    if (line?.magnitude !== magnitude) lines.push({ path: [point], magnitude });
  });
  return lines;
}
