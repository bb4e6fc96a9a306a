// An illustration of a supercell seen from the south-east. It is not radar data.

export const HERO_SIZE = { width: 390, height: 260 };

/** A point on the storm's outer edge, then the matching point on its core. Clockwise from the hook. */
const OUTLINE: [outerX: number, outerY: number, coreX: number, coreY: number][] = [
  [40, 228, 90, 226],
  [34, 206, 88, 212],
  [66, 186, 97, 190],
  [58, 150, 100, 160],
  [66, 116, 100, 128],
  [44, 94, 104, 106],
  [0, 76, 110, 96],
  [52, 58, 118, 90],
  [100, 54, 124, 84],
  [130, 26, 132, 78],
  [166, 50, 142, 86],
  [236, 50, 156, 92],
  [316, 54, 168, 98],
  [386, 68, 176, 104],
  [318, 98, 166, 118],
  [268, 126, 166, 144],
  [312, 164, 194, 176],
  [360, 196, 226, 196],
  [376, 222, 250, 210],
  [290, 238, 214, 220],
  [206, 238, 176, 218],
  [164, 222, 152, 170],
  [138, 230, 116, 186],
  [98, 244, 108, 226],
];

/** From the weakest echo at the edge to the strongest at the core. */
const SHELL_COLORS = [
  '#6FA8E8',
  '#8FC7FF',
  '#5BA9E0',
  '#2FA3C4',
  '#33D9C7',
  '#259E8C',
  '#7CC467',
  '#F2DC55',
  '#F7C445',
  '#F7A03A',
  '#EA5530',
  '#E23548',
  '#FF4D6D',
];
const RING_COUNT = 11;

function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** `depth` runs from 0 at the edge to 1 at the core. Each edge is split and rippled into billows. */
function createShellPoints(depth: number) {
  const ripple = interpolate(4.5, 1.8, depth);
  const corners = OUTLINE.map(([outerX, outerY, coreX, coreY]) => ({
    x: interpolate(outerX, coreX, depth),
    y: interpolate(outerY, coreY, depth),
  }));
  return corners.flatMap((corner, index) => {
    const next = corners[(index + 1) % corners.length] ?? corner;
    return [0, 1 / 3, 2 / 3].map((fraction) => ({
      x:
        interpolate(corner.x, next.x, fraction) +
        ripple * Math.sin((index + fraction) ** 1.6 + depth * 9),
      y:
        interpolate(corner.y, next.y, fraction) +
        ripple * Math.cos((index + fraction) * 5.3 + depth * 14),
    }));
  });
}

/** Returns a closed quadratic spline. */
function createShellPath(depth: number): string {
  const points = createShellPoints(depth);
  const segments = points.map((point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    return {
      control: `${point.x} ${point.y}`,
      end: `${(point.x + next.x) / 2} ${(point.y + next.y) / 2}`,
    };
  });
  const curves = segments.map(({ control, end }) => `Q${control} ${end}`).join('');
  return `M${segments.at(-1)?.end}${curves}Z`;
}

export const SHELLS = SHELL_COLORS.map((color, index) => {
  const depth = index / (SHELL_COLORS.length - 1);
  return { color, path: createShellPath(depth), opacity: interpolate(0.07, 0.5, depth ** 3) };
});

/** The rotation column, which widens and leans with height. */
export const RINGS = Array.from({ length: RING_COUNT }, (_, index) => {
  const height = index / (RING_COUNT - 1);
  const radius = interpolate(6, 30, height);
  return {
    cx: interpolate(99, 136, height ** 1.3),
    cy: interpolate(219, 108, height ** 1.3),
    rx: radius,
    ry: radius / 5,
  };
});
