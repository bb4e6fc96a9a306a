import type { Outlook, OutlookArea } from '@tornado/model/outlook';
import type { MapOverlay, MapShape } from '@tornado/render/overlay';

import { COLORS, type ThemeName } from '../../ui/tokens';
import { INTENSITY_LEVELS, RISK_LEVELS, selectUnknownAreas } from './outlook-levels';

/** By level, from 15% to 33% opacity. */
const FILL_ALPHAS = ['26', '30', '3A', '47', '54', '54', '54'];
const HATCH_ALPHA = '59';

/** An area with an unknown label gets a plain outline, since its rank cannot be guessed. */
export function createOutlookOverlay(
  { kind, areas }: Pick<Outlook, 'kind' | 'areas'>,
  themeName: ThemeName,
): MapOverlay {
  const textColor = COLORS[themeName].text;
  const hatchColor = textColor + HATCH_ALPHA;
  const selectAreas = (label: string) => areas.filter((area) => area.label === label);

  const riskShapes = RISK_LEVELS[kind].flatMap(({ label, colors }, index) =>
    createShapes(selectAreas(label), {
      fillColor: colors[themeName] + FILL_ALPHAS[index],
      strokes: [{ color: colors[themeName], width: 1.5 }],
    }),
  );
  const intensityShapes = INTENSITY_LEVELS.flatMap(({ label, hatches }) =>
    createShapes(selectAreas(label), {
      hatchFills: hatches.map((hatch) => ({ color: hatchColor, hatch })),
      strokes: [{ color: hatchColor, width: 1 }],
    }),
  );
  const unknownShapes = createShapes(selectUnknownAreas(kind, areas), {
    strokes: [{ color: textColor, width: 2 }],
  });
  return { level: 'belowRadar', shapes: [...riskShapes, ...intensityShapes, ...unknownShapes] };
}

function createShapes(areas: OutlookArea[], style: Omit<MapShape, 'coordinates'>): MapShape[] {
  return areas.map(({ polygons }) => ({ ...style, coordinates: polygons.flat() }));
}
