import type { FloodAreaIndex } from '@tornado/science/flood/area-index';
import { LRUCache } from 'lru-cache';

import { doBoxesIntersect, type Box } from '../camera.ts';
import { getObjectId } from '../object-id.ts';
import { assessRoads, type RoadStretch } from './road-risk.ts';

/** Several views of a tablet. */
const MAX_CACHED_TILE_COUNT = 96;

interface PlacedTile {
  tile: { bytes: Uint8Array };
  box: Box;
  clipBox: Box;
}

interface TileProgress {
  stretches: RoadStretch[];
  /** Undefined once the tile is finished, which releases its spatial indexes. */
  remainingRoads: Iterator<RoadStretch[]> | undefined;
  hasFailed: boolean;
}

function getKey({ tile, clipBox }: PlacedTile): string {
  return [getObjectId(tile), clipBox.minX, clipBox.minY, clipBox.maxX].join();
}

function assessNextRoad(progress: TileProgress): void {
  try {
    const road = progress.remainingRoads!.next();
    if (road.done) progress.remainingRoads = undefined;
    else progress.stretches.push(...road.value);
  } catch {
    // The base map does not read the name layer, so it accepts a tile whose names are corrupt.
    progress.remainingRoads = undefined;
    progress.hasFailed = true;
  }
}

/** Returns false if it paused. */
function finishTiles(tiles: TileProgress[], shouldPause: () => boolean): boolean {
  for (const progress of tiles) {
    while (progress.remainingRoads) {
      assessNextRoad(progress);
      if (shouldPause()) return false;
    }
  }
  return true;
}

/** Assesses each tile once against one estimate, over as many calls as that takes. */
export class TileAssessor {
  private readonly index: FloodAreaIndex;
  private readonly recentTiles = new LRUCache<string, TileProgress>({ max: MAX_CACHED_TILE_COUNT });
  /** Never evicted, so that a view with more tiles than `recentTiles` holds still finishes. */
  private currentTiles = new Map<string, TileProgress>();

  constructor(index: FloodAreaIndex) {
    this.index = index;
  }

  /**
   * Works on the tiles in `viewBox`, then on the others, until `shouldPause` returns true. The next
   * call resumes there. Returns undefined until those in view are finished, and only those until
   * all are. A tile's array of stretches keeps its identity between calls.
   */
  assessTiles(tiles: readonly PlacedTile[], viewBox: Box, shouldPause: () => boolean) {
    this.currentTiles = new Map(tiles.map((tile) => [getKey(tile), this.getProgress(tile)]));
    const allTiles = [...this.currentTiles.values()];
    const tilesInView = tiles
      .filter(({ clipBox }) => doBoxesIntersect(clipBox, viewBox))
      .map((tile) => this.getProgress(tile));

    if (!finishTiles(tilesInView, shouldPause)) return undefined;
    const isFinished = finishTiles(allTiles, shouldPause);
    return {
      isFinished,
      hasFailed: tilesInView.some(({ hasFailed }) => hasFailed),
      stretchesByTile: (isFinished ? allTiles : tilesInView)
        .map(({ stretches }) => stretches)
        .filter(({ length }) => length > 0),
    };
  }

  private getProgress(placedTile: PlacedTile): TileProgress {
    const key = getKey(placedTile);
    const progress = this.currentTiles.get(key) ??
      this.recentTiles.get(key) ?? {
        stretches: [],
        remainingRoads: assessRoads(placedTile.tile.bytes, placedTile, this.index),
        hasFailed: false,
      };
    this.recentTiles.set(key, progress);
    return progress;
  }
}
