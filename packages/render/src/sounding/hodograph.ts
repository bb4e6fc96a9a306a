import { clamp } from '@tornado/model/clamp';
import type { WindKt } from '@tornado/model/sounding';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import { getWindSpeedKt } from '@tornado/science/sounding/kinematics';

import { type Point } from '../camera.ts';
import type { ChartPainter } from './chart-painter.ts';
import { getHeightLayers } from './height-layers.ts';
import { CALM_WIND, type HodographView } from './hodograph-view.ts';
import type { TubeSection } from './inflow.ts';

const RING_HEADINGS_DEG = Array.from({ length: 61 }, (_, index) => index * 6);
const RING_COUNT = 6;
/** Half the size of the inflow's label. */
const LABEL_EXTENT = { x: 20, y: 8 };
const COMPASS_RADIUS = 9;
const STORM_RADIUS = 3.5;
const KEY_SYMBOL_X = 15;
const KEY_TEXT_X = 23;

export interface SpeedUnit {
  symbol: string;
  sizeKt: number;
  /** In this unit. */
  ringInterval: number;
}

/** Wind speed and direction on the ground plane, with height as the third axis. */
export function drawHodograph(chart: ChartPainter, view: HodographView, unit: SpeedUnit): void {
  const stormPoint = view.projectWind(view.stormMotion);
  const layers = projectLayers(chart, view);

  drawSpeedRings(chart, view, unit);
  drawCompass(chart, view);
  for (const { topKm, color, curve, groundCurve } of layers) {
    // The area between the storm motion and the curve is half the layer's helicity.
    if (topKm <= 3) chart.drawShape([stormPoint, ...groundCurve], { color: `${color}47` });
    chart.drawShape([...curve, ...[...groundCurve].reverse()], { color: `${color}24` });
    chart.drawShape(groundCurve, { color: `${color}80`, width: 1 });
    chart.drawShape([groundCurve.at(-1)!, curve.at(-1)!], {
      color: `${color}99`,
      width: 1,
      dash: [2, 2],
    });
  }
  chart.drawShape([view.projectWind(CALM_WIND), stormPoint], {
    color: chart.theme.text,
    width: 1.25,
  });
  for (const { color, curve } of layers) chart.drawShape(curve, { color, width: 3 });
}

/** Separate from the hodograph, so that the animated inflow can pass between the two. */
export function drawHodographLabels(
  chart: ChartPainter,
  view: HodographView,
  inflowTube: TubeSection[] | undefined,
  unit: SpeedUnit,
): void {
  const { theme } = chart;
  for (const { topKm, color, curve } of projectLayers(chart, view)) {
    chart.drawBadge(String(topKm), curve.at(-1)!, color);
  }

  const inflowStart = inflowTube?.[0]?.center;
  if (inflowStart) {
    chart.drawLabel(
      'Inflow',
      clampAnchor(view, { ...inflowStart, y: inflowStart.y + 14 }),
      'center',
      theme.inflow,
    );
  }

  const stormSpeed = Math.round(getWindSpeedKt(view.stormMotion) / unit.sizeKt);
  const keyY = view.size.height - 30;
  chart.drawCircle(view.projectWind(view.stormMotion), STORM_RADIUS, { color: theme.text });
  chart.drawCircle({ x: KEY_SYMBOL_X, y: keyY }, STORM_RADIUS, { color: theme.text });
  chart.drawLabel(
    `Storm ${stormSpeed} ${unit.symbol}`,
    { x: KEY_TEXT_X, y: keyY },
    'left',
    theme.text,
  );
}

function projectLayers({ theme }: ChartPainter, { levels, projectWind }: HodographView) {
  return getHeightLayers(levels).map((layer) => ({
    topKm: layer.topKm,
    color: theme.layers[layer.topKm],
    curve: layer.levels.map((level) => projectWind(level, level.hM - levels[0]!.hM)),
    groundCurve: layer.levels.map((level) => projectWind(level)),
  }));
}

function createWind(speedKt: number, headingDeg: number): WindKt {
  const headingRad = headingDeg * RADIANS_PER_DEGREE;
  return { uKt: speedKt * Math.sin(headingRad), vKt: speedKt * Math.cos(headingRad) };
}

function clampAnchor({ size }: HodographView, { x, y }: Point): Point {
  return {
    x: clamp(x, LABEL_EXTENT.x, size.width - LABEL_EXTENT.x),
    y: clamp(y, LABEL_EXTENT.y, size.height - LABEL_EXTENT.y),
  };
}

function drawSpeedRings(
  chart: ChartPainter,
  { size, projectWind }: HodographView,
  unit: SpeedUnit,
): void {
  const intervalKt = unit.ringInterval * unit.sizeKt;
  const drawLine = (speedKt: number, headingsDeg: number[]) =>
    chart.drawShape(
      headingsDeg.map((headingDeg) => projectWind(createWind(speedKt, headingDeg))),
      { color: chart.theme.gridLine, width: 1 },
    );
  for (let ring = 1; ring <= RING_COUNT; ring++) drawLine(ring * intervalKt, RING_HEADINGS_DEG);
  drawLine(RING_COUNT * intervalKt, [0, 180]);
  drawLine(RING_COUNT * intervalKt, [90, 270]);

  const keyY = size.height - 15;
  chart.drawCircle({ x: KEY_SYMBOL_X, y: keyY }, STORM_RADIUS, {
    color: chart.theme.mutedText,
    width: 1,
  });
  chart.drawLabel(`Rings ${unit.ringInterval} ${unit.symbol}`, { x: KEY_TEXT_X, y: keyY }, 'left');
}

function drawCompass(chart: ChartPainter, { size, projectWind }: HodographView): void {
  const origin = projectWind(CALM_WIND);
  const north = projectWind(createWind(1, 0));
  const angleRad = Math.atan2(north.y - origin.y, north.x - origin.x);
  const getNeedlePoint = (distance: number) => ({
    x: size.width - 20 + distance * Math.cos(angleRad),
    y: size.height - 20 + distance * Math.sin(angleRad),
  });
  chart.drawShape([getNeedlePoint(-COMPASS_RADIUS), getNeedlePoint(1)], {
    color: chart.theme.mutedText,
    width: 1.5,
  });
  chart.drawLabel('N', getNeedlePoint(COMPASS_RADIUS), 'center');
}
