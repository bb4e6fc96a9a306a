import boundaryTable from './boundaries.generated.json' with { type: 'json' };
import type { Box } from './camera.ts';
import { getCoveringTiles, getTileBox, getTileKey } from './tile-address.ts';

export type BoundaryName = 'states' | 'counties';

/**
 * Built by `npm run generate:map`. Each tile is SVG path text, which costs nothing to import and
 * which Skia parses natively when the tile first comes into view.
 */
interface BoundaryTiles {
  /** The tile zoom of each level of detail, ascending. */
  levels: number[];
  tiles: Record<string, string>;
}

/** The tiles that cover `worldBox` at the detail of `zoom`. Each path spans TILE_EXTENT. */
export function listBoundaryTiles(name: BoundaryName, worldBox: Box, zoom: number) {
  const { levels, tiles }: BoundaryTiles = boundaryTable[name];
  const z = levels.findLast((level) => level <= zoom) ?? Math.min(...levels);
  return getCoveringTiles(worldBox, z).flatMap((address) => {
    const key = getTileKey(address);
    const svgPath = tiles[key];
    return svgPath ? { key, svgPath, box: getTileBox(address) } : [];
  });
}
