import type { Polygons } from '@tornado/model/polygons';
import type { MapMarker } from '@tornado/render/overlay';

const NO_SYMBOL = { radius: 0, draw: () => undefined };
const TEXT_SIZE = 12;

interface BadgeOptions {
  id: string;
  polygons: Polygons;
  /** The edge of the area that the badge touches. */
  side: 'above' | 'below';
  text: string;
  color: string;
  fillColor: string;
  isRequired?: boolean;
}

/** Names an area from just outside it. */
export function createBadgeMarker(options: BadgeOptions): MapMarker {
  const { id, polygons, side, text, color, fillColor, isRequired } = options;
  const direction = side === 'above' ? 1 : -1;
  const position = polygons
    .flat(2)
    .map(([lon = 0, lat = 0]) => ({ lat, lon }))
    .reduce((outermost, vertex) =>
      direction * (vertex.lat - outermost.lat) > 0 ? vertex : outermost,
    );
  return {
    id,
    position,
    symbol: NO_SYMBOL,
    label: {
      lines: [{ text, color, size: TEXT_SIZE }],
      badge: { fillColor, borderColor: color },
      sides: [side, 'right', 'left'],
      isRequired,
    },
  };
}
