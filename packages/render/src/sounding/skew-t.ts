import type { SoundingLevel } from '@tornado/model/sounding';
import { getLevelAtPressure } from '@tornado/science/sounding/layers';
import {
  getExcessC,
  liftMixedLayerParcel,
  type Parcel,
  type ParcelPoint,
} from '@tornado/science/sounding/parcel';

import { convertBoxToRect } from '../painter.ts';
import { CLIP_OP_INTERSECT } from '../skia.ts';
import type { ChartPainter } from './chart-painter.ts';
import type { ChartTheme } from './chart-theme.ts';
import { getHeightLayers } from './height-layers.ts';
import type { SkewTAxes } from './skew-t-axes.ts';
import { drawAxisLabels, drawGridLines, traceIsobar } from './skew-t-grid.ts';
import { drawWindBarb } from './wind-barb.ts';

const BARB_SPACING = 19;
const LABEL_GAP = 5;
const LABEL_HEIGHT = 15;
/** A leader to the left is longer, because it crosses the traces. */
const LEADER_LENGTH = { right: 10, left: 28 };
/** The width that a parcel label needs on its right to clear the height strip's labels. */
const LABEL_CLEARANCE = 68;
/** An area thinner than this is too small to see, and gets no label. */
const MIN_LABELED_EXCESS_C = 1;

function getTraceStyles(theme: ChartTheme) {
  return {
    temperature: { label: 'Temperature', color: theme.temperature, width: 2 },
    dewpoint: { label: 'Dew point', color: theme.dewpoint, width: 2 },
    parcel: { label: 'Lifted air', color: theme.text, width: 1.25, dash: [4, 3] as const },
  };
}

export function drawSkewT(chart: ChartPainter, axes: SkewTAxes, levels: SoundingLevel[]): void {
  const parcel = liftMixedLayerParcel(levels);
  const { canvas } = chart.painter;
  canvas.save();
  canvas.clipRect(convertBoxToRect(axes.plot), CLIP_OP_INTERSECT, true);
  drawGridLines(chart, axes);
  drawBuoyancyAreas(chart, axes, parcel.capeLayers, `${chart.theme.cape}47`);
  drawBuoyancyAreas(chart, axes, parcel.cinLayers, `${chart.theme.cin}99`);
  drawTraces(chart, axes, levels, parcel);
  canvas.restore();

  drawAxisLabels(chart, axes);
  drawParcelLabels(chart, axes, parcel);
  drawHeightStrip(chart, axes, levels);
  drawWindBarbs(chart, axes, levels);
  drawLegend(chart, axes);
}

/** Marks the level under the user's finger. */
export function drawSkewTCursor(
  chart: ChartPainter,
  axes: SkewTAxes,
  { pHpa, tC, tdC }: SoundingLevel,
): void {
  const { theme } = chart;
  chart.drawShape(traceIsobar(axes, pHpa), { color: theme.text, width: 1 });
  chart.drawCircle(axes.getPoint(tdC, pHpa), 4, { color: theme.dewpoint });
  chart.drawCircle(axes.getPoint(tC, pHpa), 4, { color: theme.temperature });
}

function drawBuoyancyAreas(
  chart: ChartPainter,
  { getPoint }: SkewTAxes,
  layers: ParcelPoint[][],
  color: string,
): void {
  for (const layer of layers) {
    const parcelSide = layer.map(({ parcelC, pHpa }) => getPoint(parcelC, pHpa));
    const environmentSide = layer.map(({ environmentC, pHpa }) => getPoint(environmentC, pHpa));
    chart.drawShape([...parcelSide, ...environmentSide.reverse()], { color });
  }
}

function drawTraces(
  chart: ChartPainter,
  { getPoint }: SkewTAxes,
  levels: SoundingLevel[],
  { path }: Parcel,
): void {
  const styles = getTraceStyles(chart.theme);
  // The virtual temperature, against which the parcel's buoyancy is measured.
  chart.drawShape(
    path.map(({ environmentC, pHpa }) => getPoint(environmentC, pHpa)),
    { color: chart.theme.temperature, width: 0.75 },
  );
  chart.drawShape(
    levels.map(({ tdC, pHpa }) => getPoint(tdC, pHpa)),
    styles.dewpoint,
  );
  chart.drawShape(
    levels.map(({ tC, pHpa }) => getPoint(tC, pHpa)),
    styles.temperature,
  );
  chart.drawShape(
    path.map(({ parcelC, pHpa }) => getPoint(parcelC, pHpa)),
    styles.parcel,
  );
}

function findWidestPoint(layers: ParcelPoint[][]): ParcelPoint | undefined {
  const getWidthC = (point: ParcelPoint) => Math.abs(getExcessC(point));
  return layers
    .flat()
    .filter((point) => getWidthC(point) >= MIN_LABELED_EXCESS_C)
    .sort((first, second) => getWidthC(second) - getWidthC(first))[0];
}

function drawParcelLabels(chart: ChartPainter, axes: SkewTAxes, parcel: Parcel): void {
  const { theme } = chart;
  const labels = [
    {
      text: 'LCL',
      color: theme.text,
      point: parcel.path.find(({ pHpa }) => pHpa <= parcel.lcl.pHpa),
    },
    { text: 'CIN', color: theme.cin, point: findWidestPoint(parcel.cinLayers) },
    { text: 'CAPE', color: theme.cape, point: findWidestPoint(parcel.capeLayers) },
  ].sort((first, second) => (second.point?.pHpa ?? 0) - (first.point?.pHpa ?? 0));

  // From the bottom up, each label moves up as far as it must to clear the one below.
  let labelY = axes.plot.maxY + LABEL_HEIGHT / 2;
  for (const { text, color, point } of labels) {
    if (!point) continue;
    const { x, y } = axes.getPoint(Math.max(point.parcelC, point.environmentC), point.pHpa);
    labelY = Math.min(y, labelY - LABEL_HEIGHT);
    const fitsOnRight = x + LABEL_CLEARANCE <= axes.plot.maxX;
    const leaderEnd = {
      x: x + (fitsOnRight ? LEADER_LENGTH.right : -LEADER_LENGTH.left),
      y: labelY,
    };
    chart.drawShape([{ x, y }, leaderEnd], { color, width: 1 });
    chart.drawLabel(` ${text} `, leaderEnd, fitsOnRight ? 'left' : 'right', color);
  }
}

function drawHeightStrip(
  chart: ChartPainter,
  { plot, getY }: SkewTAxes,
  levels: SoundingLevel[],
): void {
  for (const layer of getHeightLayers(levels)) {
    const color = chart.theme.layers[layer.topKm];
    const bottom = { x: plot.maxX, y: getY(layer.levels[0]!.pHpa) - 2 };
    const top = { x: plot.maxX, y: getY(layer.levels.at(-1)!.pHpa) + 2 };
    chart.drawShape([bottom, top], { color, width: 3 });
    chart.drawLabel(`${layer.topKm} km`, { ...top, x: top.x - LABEL_GAP }, 'right', color);
  }
}

function drawWindBarbs(chart: ChartPainter, axes: SkewTAxes, levels: SoundingLevel[]): void {
  const x = axes.plot.maxX + 22;
  const topY = Math.max(axes.getY(levels.at(-1)!.pHpa), axes.plot.minY + BARB_SPACING / 2);
  for (let y = axes.getY(levels[0]!.pHpa); y >= topY; y -= BARB_SPACING) {
    drawWindBarb(chart, { x, y }, getLevelAtPressure(levels, axes.getPressureHpa(y)));
  }
}

function drawLegend(chart: ChartPainter, { plot }: SkewTAxes): void {
  const x = plot.maxX - 88;
  for (const [index, style] of Object.values(getTraceStyles(chart.theme)).entries()) {
    const y = plot.minY + 8 + index * LABEL_HEIGHT;
    chart.drawShape(
      [
        { x, y },
        { x: x + 11, y },
      ],
      style,
    );
    chart.drawLabel(style.label, { x: x + 17, y }, 'left');
  }
}
