import { followDryAdiabat, followMoistAdiabat } from '@tornado/science/sounding/thermodynamics';

import type { Point } from '../camera.ts';
import type { ChartPainter } from './chart-painter.ts';
import { BOTTOM_HPA, TOP_HPA, type SkewTAxes } from './skew-t-axes.ts';

function createSequence(first: number, last: number, step: number): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

const ISOBARS_HPA = [850, 700, 500, 300, 200];
const ISOTHERMS_C = createSequence(-140, 50, 10);
const LABELED_ISOTHERMS_C = createSequence(-80, 40, 20);
/** Each adiabat is named by its temperature at the bottom of the chart. */
const DRY_ADIABATS_C = createSequence(-60, 160, 20);
const MOIST_ADIABATS_C = createSequence(-10, 30, 10);
const ADIABAT_LEVELS_HPA = createSequence(BOTTOM_HPA, TOP_HPA, -25);

function traceAdiabat(
  axes: SkewTAxes,
  startC: number,
  followAdiabat: typeof followDryAdiabat,
): Point[] {
  let tC = startC;
  return ADIABAT_LEVELS_HPA.map((pHpa, index) => {
    tC = followAdiabat(tC, ADIABAT_LEVELS_HPA[index - 1] ?? pHpa, pHpa);
    return axes.getPoint(tC, pHpa);
  });
}

export function traceIsobar({ plot, getY }: SkewTAxes, pHpa: number): Point[] {
  return [plot.minX, plot.maxX].map((x) => ({ x, y: getY(pHpa) }));
}

export function drawGridLines(chart: ChartPainter, axes: SkewTAxes): void {
  const { theme } = chart;
  for (const pHpa of [BOTTOM_HPA, ...ISOBARS_HPA]) {
    chart.drawShape(traceIsobar(axes, pHpa), { color: theme.gridLine, width: 0.75 });
  }
  for (const tC of ISOTHERMS_C) {
    const isotherm = [axes.getPoint(tC, BOTTOM_HPA), axes.getPoint(tC, TOP_HPA)];
    chart.drawShape(isotherm, {
      color: tC === 0 ? theme.freezingLine : theme.gridLine,
      width: 0.75,
    });
  }
  for (const startC of DRY_ADIABATS_C) {
    chart.drawShape(traceAdiabat(axes, startC, followDryAdiabat), {
      color: theme.dryAdiabat,
      width: 0.75,
    });
  }
  for (const startC of MOIST_ADIABATS_C) {
    const adiabat = traceAdiabat(axes, startC, followMoistAdiabat);
    chart.drawShape(adiabat, { color: theme.moistAdiabat, width: 0.75, dash: [2, 3] });
  }
}

export function drawAxisLabels(chart: ChartPainter, axes: SkewTAxes): void {
  const { plot } = axes;
  const x = plot.minX - 5;
  chart.drawLabel('hPa', { x, y: plot.minY + 8 }, 'right');
  for (const pHpa of ISOBARS_HPA) chart.drawLabel(String(pHpa), { x, y: axes.getY(pHpa) }, 'right');

  const y = plot.maxY + 11;
  chart.drawLabel('°C', { x, y }, 'right');
  for (const tC of LABELED_ISOTHERMS_C) {
    const tick = axes.getPoint(tC, BOTTOM_HPA);
    if (tick.x < plot.minX + 15 || tick.x > plot.maxX) continue;
    chart.drawLabel(`${tC}°`.replace('-', '−'), { x: tick.x, y }, 'center');
  }
}
