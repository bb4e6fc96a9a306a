import type { Outlook, OutlookArea } from '@tornado/model/outlook';
import type { MapOverlay, MapShape } from '@tornado/render/overlay';

import { COLORS, type ThemeName } from '../../ui/tokens';
import { INTENSITY_LEVELS, RISK_LEVELS, selectUnknownAreas } from './outlook-levels';

/** By level. */
const FILL_OPACITIES = [0.15, 0.19, 0.23, 0.28, 0.33, 0.33, 0.33];
const HATCH_OPACITY = 0.35;

/**
 * `fillScale` multiplies the opacity of fills and hatching. An area with an unknown label gets a
 * plain outline, since its rank cannot be guessed.
 */
export function createOutlookOverlay(
  { kind, areas }: Pick<Outlook, 'kind' | 'areas'>,
  themeName: ThemeName,
  fillScale = 1,
): MapOverlay {
  const textColor = COLORS[themeName].text;
  const hatchColor = applyOpacity(textColor, HATCH_OPACITY * fillScale);
  const selectAreas = (label: string) => areas.filter((area) => area.label === label);

  const riskShapes = RISK_LEVELS[kind].flatMap(({ label, colors }, index) =>
    createShapes(selectAreas(label), {
      fillColor: applyOpacity(colors[themeName], FILL_OPACITIES[index]! * fillScale),
      strokes: [{ color: colors[themeName], width: 1.5 }],
    }),
  );
  const intensityShapes = INTENSITY_LEVELS.flatMap(({ label, hatches }) =>
    createShapes(selectAreas(label), {
      hatchFills: hatches.map((hatch) => ({ color: hatchColor, hatch })),
      strokes: [{ color: applyOpacity(textColor, HATCH_OPACITY), width: 1 }],
    }),
  );
  const unknownShapes = createShapes(selectUnknownAreas(kind, areas), {
    strokes: [{ color: textColor, width: 2 }],
  });
  return { level: 'belowRadar', shapes: [...riskShapes, ...intensityShapes, ...unknownShapes] };
}

/** `color` is #RRGGBB. */
function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

function createShapes(areas: OutlookArea[], style: Omit<MapShape, 'coordinates'>): MapShape[] {
  return areas.map(({ polygons }) => ({ ...style, coordinates: polygons.flat() }));
}
