import type { HistoricEvent } from '@tornado/model/historic-event';
import { getTowns, type Town } from '@tornado/model/towns';
import { getPathBounds, isInsideBounds } from '@tornado/science/catalogue/path-geometry';

const SEARCH_MARGIN_M = 15_000;

/** The towns in a tornado's name, then the others near its path. */
export function listEventTowns({ name, nearbyTowns, path }: HistoricEvent): Town[] {
  const bounds = getPathBounds(path, SEARCH_MARGIN_M);
  const townNames = new Set([...name.replace(/^Near /, '').split('–'), ...nearbyTowns]);
  const towns = getTowns().filter(
    (town) => townNames.has(town.name) && isInsideBounds(town, bounds),
  );
  return [...townNames].flatMap((townName) => towns.find((town) => town.name === townName) ?? []);
}
