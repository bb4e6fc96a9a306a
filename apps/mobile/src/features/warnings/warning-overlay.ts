import type { LatLon } from '@tornado/model/geo';
import { isWatch, type Warning } from '@tornado/model/warning';
import type { MapOverlay, MapShape } from '@tornado/render/overlay';
import { getDestination } from '@tornado/science/geodesy';
import { isInsidePolygons } from '@tornado/science/polygons';

import { COLORS, type ThemeName } from '../../ui/tokens';
import { getWarningStyle } from './warning-style';

const CASING_WIDTH = 2.5;
const DOUBLE_LINE_GAP = 1.3;
export const WATCH_DASH = [9, 5] as const;

/** `warnings` are worst first, and the worst is drawn on top. */
export function createWarningOverlay(
  warnings: readonly Warning[],
  themeName: ThemeName,
): MapOverlay {
  return { shapes: warnings.map((warning) => createShape(warning, themeName)).reverse() };
}

function createShape(warning: Warning, themeName: ThemeName): MapShape {
  const { lineColors, lineWidth } = getWarningStyle(warning);
  const casingColor = COLORS[themeName].page;
  return {
    coordinates: warning.polygons.flat(),
    strokes: [
      { color: casingColor, width: lineWidth + CASING_WIDTH },
      {
        color: lineColors[themeName],
        width: lineWidth,
        dash: isWatch(warning) ? WATCH_DASH : undefined,
      },
      ...(warning.level === 'emergency' ? [{ color: casingColor, width: DOUBLE_LINE_GAP }] : []),
    ],
  };
}

/**
 * The worst warning within `toleranceM` of a tap. A watch often covers the whole screen, so only
 * its outline responds.
 */
export function findTappedWarning(
  warnings: readonly Warning[],
  position: LatLon,
  toleranceM: number,
): Warning | undefined {
  const samples = [
    position,
    ...[0, 90, 180, 270].map((bearingDeg) => getDestination(position, bearingDeg, toleranceM)),
  ];
  return warnings.find((warning) => {
    const insideCount = samples.filter((sample) =>
      isInsidePolygons(sample, warning.polygons),
    ).length;
    return insideCount > 0 && !(isWatch(warning) && insideCount === samples.length);
  });
}
