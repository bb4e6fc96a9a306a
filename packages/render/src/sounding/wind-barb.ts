import type { WindKt } from '@tornado/model/sounding';
import { getWindFromDeg, getWindSpeedKt } from '@tornado/science/sounding/kinematics';

import type { Point } from '../camera.ts';
import type { ChartPainter } from './chart-painter.ts';

const STAFF_LENGTH = 22;
const FEATHER = { length: 8, slant: 3, spacing: 3 };
const PENNANT_WIDTH = 4.5;
const CALM_RADIUS = 3;

/** The speeds in knots that a barb's marks stand for, from its tail inward. */
export function getBarbMarks(speedKt: number): number[] {
  let remainingKt = Math.round(speedKt / 5) * 5;
  return [50, 10, 5].flatMap((markKt) => {
    const markCount = Math.floor(remainingKt / markKt);
    remainingKt -= markCount * markKt;
    return Array<number>(markCount).fill(markKt);
  });
}

export function drawWindBarb(chart: ChartPainter, center: Point, wind: WindKt): void {
  const color = chart.theme.text;
  const stroke = { color, width: 1 };
  const marks = getBarbMarks(getWindSpeedKt(wind));
  if (marks.length === 0) return chart.drawCircle(center, CALM_RADIUS, stroke);

  // Drawn as a wind from the north, with its tail at the top.
  const { canvas } = chart.painter;
  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.rotate(getWindFromDeg(wind), 0, 0);
  let y = -STAFF_LENGTH / 2;
  chart.drawShape(
    [
      { x: 0, y },
      { x: 0, y: -y },
    ],
    stroke,
  );
  // A lone half feather is set in from the tail, so that it cannot pass for a full one.
  if (marks[0] === 5) y += FEATHER.spacing;
  for (const markKt of marks) {
    if (markKt === 50) {
      chart.drawShape(
        [
          { x: 0, y },
          { x: FEATHER.length, y },
          { x: 0, y: y + PENNANT_WIDTH },
        ],
        { color },
      );
      y += PENNANT_WIDTH + 1.5;
    } else {
      const scale = markKt / 10;
      chart.drawShape(
        [
          { x: 0, y },
          { x: FEATHER.length * scale, y: y - FEATHER.slant * scale },
        ],
        stroke,
      );
      y += FEATHER.spacing;
    }
  }
  canvas.restore();
}
