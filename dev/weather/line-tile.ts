import { fromGeojsonVt } from '@maplibre/vt-pbf';

const LINE_FEATURE_TYPE = 2;

interface TileLine {
  /** In tile units, 0 to 4096. */
  points: [x: number, y: number][];
  properties: Record<string, string>;
}

/** Encodes a vector tile with exactly these lines, for tests. */
export function createLineTile(linesByLayer: Record<string, TileLine[]>): Uint8Array {
  const layers: Parameters<typeof fromGeojsonVt>[0] = {};
  for (const [name, lines] of Object.entries(linesByLayer)) {
    const features = lines.map(({ points, properties }) => ({
      type: LINE_FEATURE_TYPE,
      geometry: [points],
      tags: properties,
    }));
    layers[name] = { features } as (typeof layers)[string];
  }
  return fromGeojsonVt(layers, { version: 2, extent: 4096 });
}
