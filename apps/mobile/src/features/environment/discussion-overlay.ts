import type { Discussion } from '@tornado/model/outlook';
import type { MapOverlay } from '@tornado/render/overlay';

import { COLORS, type ThemeName } from '../../ui/tokens';
import { createBadgeMarker } from './badge-marker';

const LINE_COLORS = { dark: '#8FC7FF', light: '#1F5FBF' };

export function getDiscussionStroke(themeName: ThemeName) {
  return { color: LINE_COLORS[themeName], width: 2, dash: [2, 2.5] as const };
}

export function createDiscussionOverlay(
  discussions: Discussion[],
  themeName: ThemeName,
): MapOverlay {
  const stroke = getDiscussionStroke(themeName);
  const { page, surface } = COLORS[themeName];
  return {
    shapes: discussions.map(({ polygons }) => ({
      coordinates: polygons.flat(),
      strokes: [{ color: page, width: 4.5 }, stroke],
    })),
    markers: discussions.map(({ productId, number, polygons }) =>
      createBadgeMarker({
        id: productId,
        polygons,
        side: 'below',
        text: `Discussion ${number}`,
        color: stroke.color,
        fillColor: surface,
      }),
    ),
  };
}
