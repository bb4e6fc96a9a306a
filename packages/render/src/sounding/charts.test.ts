import { simulateProfile } from '@tornado/dev/weather/soundings/atmosphere';
import { describe, expect, it } from 'vitest';

import { createContext, renderPixels } from '../test/headless.ts';
import { recordChart } from './chart-painter.ts';
import { CHART_THEMES } from './chart-theme.ts';
import { createHodographView, OBLIQUE_CAMERA, OVERHEAD_CAMERA } from './hodograph-view.ts';
import { createInflowTube, getInflowTurnsPerSecond, traceInflowStrand } from './inflow.ts';
import { createSkewTAxes } from './skew-t-axes.ts';
import { drawSkewT } from './skew-t.ts';
import { getBarbMarks } from './wind-barb.ts';

const SIZE = { width: 360, height: 300 };
const LEVELS = simulateProfile({ lat: 35.3, lon: -97.3 });

describe('skew-T', () => {
  const axes = createSkewTAxes(SIZE, LEVELS);

  it('spaces equal ratios of pressure equally', () => {
    expect(axes.getY(1000) - axes.getY(500)).toBeCloseTo(axes.getY(500) - axes.getY(250));
  });

  it('keeps the ground of an arctic profile on the chart', () => {
    const { getPoint, plot } = createSkewTAxes(SIZE, [{ ...LEVELS[0], tC: -45 }]);
    expect(getPoint(-45, 1000).x).toBeGreaterThan(plot.minX);
  });

  it('shades CAPE on the warm side of the temperature only', () => {
    const picture = recordChart(createContext(), CHART_THEMES.dark, SIZE, (chart) =>
      drawSkewT(chart, axes, LEVELS),
    );
    const { getRgb } = renderPixels(SIZE, (canvas) => canvas.drawPicture(picture));
    const { tC, pHpa } = LEVELS.find((level) => level.tC === -15.5);
    const isOrange = (offsetC) => {
      const { x, y } = axes.getPoint(tC + offsetC, pHpa);
      const [red, , blue] = getRgb(x, y);
      return red > blue + 100;
    };
    expect([-4, 4, 20].map(isOrange)).toEqual([false, true, false]);
  });
});

it.each([
  [2, []],
  [3, [5]],
  [48, [50]],
  [125, [50, 50, 10, 10, 5]],
])('draws a wind of %s kt with the marks %j', (speedKt, marks) => {
  expect(getBarbMarks(speedKt)).toEqual(marks);
});

describe('hodograph', () => {
  const overheadView = createHodographView(LEVELS, OVERHEAD_CAMERA, SIZE);

  it('from overhead, puts a south-west wind at 45° up and right whatever its height', () => {
    const origin = overheadView.projectWind({ uKt: 0, vKt: 0 });
    const point = overheadView.projectWind({ uKt: 10, vKt: 10 }, 6000);
    expect(Math.atan2(origin.y - point.y, point.x - origin.x)).toBeCloseTo(Math.PI / 4);
  });

  it('draws height upward in the oblique view', () => {
    const { projectWind } = createHodographView(LEVELS, OBLIQUE_CAMERA, SIZE);
    expect(projectWind(LEVELS[0], 6000).y).toBeLessThan(projectWind(LEVELS[0]).y);
  });

  it('spins the inflow in proportion to helicity, up to a limit', () => {
    expect([-150, 0, 150, 300, 900].map(getInflowTurnsPerSecond)).toEqual([-0.5, 0, 0.5, 1, 2]);
  });

  it('turns the updraft anticlockwise, seen from above, for positive helicity', () => {
    const tube = createInflowTube(overheadView);
    const { center } = tube.at(-1);
    const [before, after] = [0, 0.1].map((turnCount) => {
      const { x, y } = traceInflowStrand(tube, turnCount, 1).at(-1);
      return { east: x - center.x, north: center.y - y };
    });
    expect(before.east * after.north - before.north * after.east).toBeGreaterThan(0);
  });
});
