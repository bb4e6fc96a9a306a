export type RoadClass = 'minorRoad' | 'majorRoad' | 'motorway';

/** The roads that the map draws, by their `class` in the tile. */
export const ROAD_CLASSES = new Map<unknown, RoadClass>([
  ['motorway', 'motorway'],
  ['trunk', 'majorRoad'],
  ['primary', 'majorRoad'],
  ['secondary', 'minorRoad'],
  ['tertiary', 'minorRoad'],
  ['minor', 'minorRoad'],
]);
