import type { FloodLevel } from '@tornado/model/road-flood';
import type { MapShape } from '@tornado/render/overlay';

import type { ThemeName } from '../../ui/tokens';

/** Blues, which no warning uses. Contrast with the casing rises with the level. */
export const FLOOD_COLORS = {
  dark: {
    casing: '#04070C',
    elevated: '#4DA3FF',
    high: '#8CCBFF',
    veryHigh: '#FFFFFF',
    bars: '#1557E0',
  },
  light: {
    casing: '#FFFFFF',
    elevated: '#1F78E0',
    high: '#1047C4',
    veryHigh: '#0A1450',
    bars: '#8CCBFF',
  },
} satisfies Record<ThemeName, unknown>;

/** Levels differ in pattern and width: thin dashes, a solid line, and a wide barred line. */
export function getFloodStrokes(
  level: FloodLevel,
  themeName: ThemeName,
): NonNullable<MapShape['strokes']> {
  const { casing, bars, [level]: color } = FLOOD_COLORS[themeName];
  switch (level) {
    case 'elevated':
      return [
        { color: casing, width: 4 },
        { color, width: 2, dash: [5, 3] },
      ];
    case 'high':
      return [
        { color: casing, width: 5.5 },
        { color, width: 3 },
      ];
    case 'veryHigh':
      return [
        { color: casing, width: 7.5 },
        { color, width: 5 },
        { color: bars, width: 5, dash: [3, 5] },
      ];
  }
}

/** The low-spot symbol, as SVG paths around the origin: a road sign's diamond with two waves. */
export const LOW_SPOT_SYMBOL = {
  radius: 12,
  outlinePath: 'M0 -11L11 0L0 11L-11 0Z',
  wavesPath: 'M-4.5 -2q2.25 -2.4 4.5 0t4.5 0M-4.5 2q2.25 -2.4 4.5 0t4.5 0',
  strokeWidth: 1.5,
};
