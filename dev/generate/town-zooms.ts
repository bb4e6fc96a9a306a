// Computes the zoom from which each town is labelled. Run again whenever the town table changes.
import { writeFileSync } from 'node:fs';

import { getTowns, type Town } from '@tornado/model/towns';
import { getWorldSize, MAX_ZOOM, MIN_ZOOM, projectToWorld, type Box } from '@tornado/render/camera';
import RBush from 'rbush';

/** The space that a town keeps to itself, in screen points. */
const CHARACTER_WIDTH = 7;
const HORIZONTAL_PADDING = 26;
const RESERVED_HEIGHT = 50;

/** Keeps villages off the continental view, even where there is room for them. */
function getMinPopulation(zoom: number): number {
  return zoom >= 9 ? 0 : 800_000 / 4 ** (zoom - MIN_ZOOM);
}

function getReservedBox(town: Town, zoom: number): Box {
  const world = projectToWorld(town);
  const x = world.x * getWorldSize(zoom);
  const y = world.y * getWorldSize(zoom);
  const halfWidth = (town.name.length * CHARACTER_WIDTH + HORIZONTAL_PADDING) / 2;
  const halfHeight = RESERVED_HEIGHT / 2;
  return { minX: x - halfWidth, minY: y - halfHeight, maxX: x + halfWidth, maxY: y + halfHeight };
}

const towns = getTowns();
const minZoomTenthsByTown = new Map<Town, number>();

// A town that has appeared stays, and the others compete for the remaining space by population.
for (let zoomTenths = MIN_ZOOM * 10; zoomTenths < MAX_ZOOM * 10; zoomTenths++) {
  const zoom = zoomTenths / 10;
  const reservedBoxes = new RBush<Box>().load(
    [...minZoomTenthsByTown.keys()].map((town) => getReservedBox(town, zoom)),
  );
  for (const town of towns) {
    if (minZoomTenthsByTown.has(town) || town.population < getMinPopulation(zoom)) continue;
    const box = getReservedBox(town, zoom);
    if (reservedBoxes.collides(box)) {
      // Reserving a blocked town's centre keeps its smaller neighbours from appearing before it.
      const x = (box.minX + box.maxX) / 2;
      const y = (box.minY + box.maxY) / 2;
      reservedBoxes.insert({ minX: x, minY: y, maxX: x, maxY: y });
    } else {
      reservedBoxes.insert(box);
      minZoomTenthsByTown.set(town, zoomTenths);
    }
  }
}

writeFileSync(
  new URL('../../packages/render/src/town-zooms.generated.json', import.meta.url),
  JSON.stringify({
    minZoomTenths: towns.map((town) => minZoomTenthsByTown.get(town) ?? MAX_ZOOM * 10),
  }),
);
