// Our own detections are open rings with arrowheads; official markers are small solid badges.
import type { RotationSense } from '@tornado/model/rotation';

import type { Point } from './camera.ts';
import type { MarkerSymbol } from './overlay.ts';
import type { Painter, PaintOptions } from './painter.ts';

/** Symbols lie over the radar's colours, so they have a dark casing in both themes. */
export const SYMBOL_CASING_COLOR = '#0A0F16';

const RING_WIDTH = 2;
const CASING_WIDTH = 2.5;
/** Where the arrowheads sit, clockwise from the right of the ring. */
const ARROWHEAD_ANGLES_DEG = [-45, 135];

function drawPolygon(painter: Painter, points: Point[], paints: PaintOptions[]): void {
  const builder = painter.context.skia.PathBuilder.Make();
  builder.addPoly(points, true);
  const path = builder.build();
  paints.forEach((paint) => painter.drawPath(path, paint));
  path.dispose();
  builder.dispose();
}

/** The arrowheads point counter-clockwise for cyclonic rotation. */
export function createRingSymbol(
  color: string,
  radius: number,
  sense: RotationSense,
): MarkerSymbol {
  const direction = sense === 'cyclonic' ? -1 : 1;
  const arrowhead = [
    { x: radius - 0.5, y: 5 * direction },
    { x: radius + 4.5, y: -3.5 * direction },
    { x: radius - 4.5, y: -3.5 * direction },
  ];
  const drawArrowheads = (painter: Painter, paint: PaintOptions) => {
    for (const angleDeg of ARROWHEAD_ANGLES_DEG) {
      painter.canvas.save();
      painter.canvas.rotate(angleDeg, 0, 0);
      drawPolygon(painter, arrowhead, [paint]);
      painter.canvas.restore();
    }
  };
  return {
    radius: radius + RING_WIDTH,
    draw(painter) {
      painter.drawCircle(radius, { color: SYMBOL_CASING_COLOR, width: RING_WIDTH + CASING_WIDTH });
      drawArrowheads(painter, { color: SYMBOL_CASING_COLOR, width: CASING_WIDTH });
      painter.drawCircle(radius, { color, width: RING_WIDTH });
      drawArrowheads(painter, { color });
    },
  };
}

/** The conventional TVS symbol: a triangle on its tip, which is open for an elevated signature. */
export function createTriangleSymbol(color: string, isFilled: boolean): MarkerSymbol {
  const corners = [
    { x: -5.5, y: -4 },
    { x: 5.5, y: -4 },
    { x: 0, y: 6 },
  ];
  return {
    radius: 8,
    draw: (painter) =>
      drawPolygon(painter, corners, [
        { color: SYMBOL_CASING_COLOR, width: 5 },
        { color: isFilled ? color : SYMBOL_CASING_COLOR },
        { color, width: 1.5 },
      ]),
  };
}

/** A dark disc with a coloured rim. */
export function createDiscSymbol(color: string, radius: number, rimWidth: number): MarkerSymbol {
  return {
    radius: radius + 1.5,
    draw(painter) {
      painter.drawCircle(radius + 1.5, { color: SYMBOL_CASING_COLOR });
      painter.drawCircle(radius - rimWidth / 2, { color, width: rimWidth });
    },
  };
}
