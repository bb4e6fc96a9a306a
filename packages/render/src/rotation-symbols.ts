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

/** The conventional TVS symbol. Its tip is on the position, so it hides little of the couplet. */
export function createTriangleSymbol(color: string, isFilled: boolean): MarkerSymbol {
  const corners = [
    { x: -4, y: -9 },
    { x: 4, y: -9 },
    { x: 0, y: -1.5 },
  ];
  const paints = [
    { color: SYMBOL_CASING_COLOR, width: 4 },
    { color: isFilled ? color : SYMBOL_CASING_COLOR },
    { color, width: 1.5 },
  ];
  return { radius: 9, draw: (painter) => drawPolygon(painter, corners, paints) };
}

/** Unlike a dot, a square is not mistaken for a town. */
export function createSquareSymbol(color: string): MarkerSymbol {
  const corners = [
    { x: -2.5, y: -2.5 },
    { x: 2.5, y: -2.5 },
    { x: 2.5, y: 2.5 },
    { x: -2.5, y: 2.5 },
  ];
  const paints = [
    { color: SYMBOL_CASING_COLOR, width: 3.5 },
    { color, width: 1.25 },
  ];
  return { radius: 4, draw: (painter) => drawPolygon(painter, corners, paints) };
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
