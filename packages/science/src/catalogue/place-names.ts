import type { LatLon } from '@tornado/model/geo';
import { STATE_NAMES } from '@tornado/model/states';
import { getTowns, type Town } from '@tornado/model/towns';

import { getPathBounds, isInsideBounds, projectOntoPath } from './path-geometry.ts';

/** The gazetteer gives one point per town, so its extent is estimated at this density. */
const RESIDENTS_PER_SQUARE_METER = 1500e-6;
const MAX_TOWN_RADIUS_M = 15_000;
/** Beyond the corridor, the nearest town within this distance still names an event. */
const MAX_FALLBACK_DISTANCE_M = 150_000;

const townsByLatitudeBand = Map.groupBy(getTowns(), ({ lat }) => Math.floor(lat));

export interface NearbyTown {
  town: Town;
  distanceM: number;
  alongM: number;
}

/**
 * Towns whose edge is within `corridorM` of `path`, large and close ones first. If there is none,
 * the single nearest town.
 */
export function findNearbyTowns(path: readonly LatLon[], corridorM: number): NearbyTown[] {
  const corridorTowns = listTownsAround(path, corridorM + MAX_TOWN_RADIUS_M)
    .map((nearby) => {
      const gapM = Math.max(0, nearby.distanceM - getTownRadiusM(nearby.town));
      return { ...nearby, score: Math.sqrt(nearby.town.population) * (1 - gapM / corridorM) };
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
  if (corridorTowns.length > 0) return corridorTowns;

  return listTownsAround(path, MAX_FALLBACK_DISTANCE_M)
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, 1);
}

export function listTownNames(nearbyTowns: NearbyTown[], maxCount: number): string[] {
  return [...new Set(nearbyTowns.map(({ town }) => town.name))].slice(0, maxCount);
}

/** "Iowa–Ohio", without repeats. */
export function joinStateNames(states: readonly string[]): string {
  return [...new Set(states)].map((state) => STATE_NAMES[state] ?? state).join('–');
}

function listTownsAround(path: readonly LatLon[], marginM: number): NearbyTown[] {
  const bounds = getPathBounds(path, marginM);
  const firstBand = Math.floor(bounds.south);
  const bands = Array.from(
    { length: Math.floor(bounds.north) - firstBand + 1 },
    (_, index) => townsByLatitudeBand.get(firstBand + index) ?? [],
  );
  return bands
    .flatMap((towns) => towns.filter((town) => isInsideBounds(town, bounds)))
    .map((town) => ({ town, ...projectOntoPath(town, path) }));
}

function getTownRadiusM({ population }: Town): number {
  return Math.min(MAX_TOWN_RADIUS_M, Math.sqrt(population / RESIDENTS_PER_SQUARE_METER / Math.PI));
}
