import { clamp } from '@tornado/model/clamp';

import type { ThemeName } from '../../ui/tokens';
import { DELTA_V_RANGE_MPS } from './chart-geometry';

/** Weakest first. Contrast with the surface rises with strength in both themes. */
export const STRENGTH_COLORS: Record<ThemeName, string[]> = {
  dark: ['#1F5564', '#24758A', '#2C97AC', '#45B9CC', '#6FD8E8', '#9DECF6', '#CFF7FC', '#FFFFFF'],
  light: ['#AEDCE4', '#7FC6D3', '#52ADBF', '#2C90A6', '#12748B', '#09586D', '#073D4C', '#06222A'],
};

export const BAR_ROW_HEIGHT = 14;
export const AXIS_HEIGHT = 22;

export function getStrengthColor(deltaVMps: number, themeName: ThemeName): string {
  const colors = STRENGTH_COLORS[themeName];
  const { min, max } = DELTA_V_RANGE_MPS;
  const index = Math.floor(((deltaVMps - min) / (max - min)) * colors.length);
  return colors[clamp(index, 0, colors.length - 1)]!;
}
