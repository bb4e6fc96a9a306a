import type { MarkerSymbol } from './overlay.ts';

export const OWN_POSITION_SYMBOL: MarkerSymbol = {
  radius: 9,
  draw(painter) {
    const { ownPosition } = painter.context.theme;
    painter.drawCircle(16, { color: `${ownPosition}38` });
    painter.drawCircle(9, { color: '#0A0F1666' });
    painter.drawCircle(8, { color: '#FFFFFF' });
    painter.drawCircle(5.5, { color: ownPosition });
  },
};

/** A radar site: a dot in a ring. */
export function createSiteSymbol(color: string, radius: number): MarkerSymbol {
  return {
    radius,
    draw(painter) {
      painter.drawCircle(radius + 1.5, { color: painter.context.theme.halo });
      painter.drawCircle(radius - 0.5, { color, width: 1.3 });
      painter.drawCircle(radius * 0.36, { color });
    },
  };
}
