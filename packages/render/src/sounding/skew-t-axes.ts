import type { SoundingLevel } from '@tornado/model/sounding';

import type { Box, Point, Size } from '../camera.ts';

export const BOTTOM_HPA = 1050;
export const TOP_HPA = 100;
/** Room for the pressure labels, the wind barbs and the temperature labels. */
const MARGINS = { left: 36, right: 44, top: 12, bottom: 24 };
const TEMPERATURE_SPAN_C = 86;
const WARM_MIN_C = -36;
/** A cold profile moves the axis, so that its ground level stays this far from the left edge. */
const MIN_SURFACE_MARGIN_C = 45;
/** How far an isotherm leans to the right between the bottom and the top. */
const SKEW_C = 64;

export interface SkewTAxes {
  plot: Box;
  getY: (pHpa: number) => number;
  getPressureHpa: (y: number) => number;
  getPoint: (tC: number, pHpa: number) => Point;
}

export function createSkewTAxes({ width, height }: Size, levels: SoundingLevel[]): SkewTAxes {
  const plot = {
    minX: MARGINS.left,
    minY: MARGINS.top,
    maxX: width - MARGINS.right,
    maxY: height - MARGINS.bottom,
  };
  const plotHeight = plot.maxY - plot.minY;
  const pointsPerDegree = (plot.maxX - plot.minX) / TEMPERATURE_SPAN_C;
  const minC = Math.min(WARM_MIN_C, levels[0]!.tC - MIN_SURFACE_MARGIN_C);
  const getHeightFraction = (pHpa: number) =>
    Math.log(pHpa / BOTTOM_HPA) / Math.log(TOP_HPA / BOTTOM_HPA);
  const getY = (pHpa: number) => plot.maxY - getHeightFraction(pHpa) * plotHeight;
  return {
    plot,
    getY,
    getPressureHpa: (y) => BOTTOM_HPA * (TOP_HPA / BOTTOM_HPA) ** ((plot.maxY - y) / plotHeight),
    getPoint: (tC, pHpa) => ({
      x: plot.minX + (tC - minC + SKEW_C * getHeightFraction(pHpa)) * pointsPerDegree,
      y: getY(pHpa),
    }),
  };
}
