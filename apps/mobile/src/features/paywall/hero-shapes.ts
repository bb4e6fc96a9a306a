// An illustration of a supercell seen from the south-east. It is not radar data.

export const HERO_SIZE = { width: 390, height: 260 };

/** A point on the storm's outer edge, then the matching point on its core. Clockwise from the hook. */
const OUTLINE: [outerX: number, outerY: number, coreX: number, coreY: number][] = [
  [52, 232, 88, 228],
  [38, 200, 86, 206],
  [58, 165, 94, 176],
  [52, 125, 100, 146],
  [58, 92, 107, 120],
  [14, 66, 112, 104],
  [62, 48, 117, 95],
  [98, 40, 122, 90],
  [126, 14, 130, 87],
  [168, 38, 139, 90],
  [232, 42, 147, 97],
  [312, 50, 150, 110],
  [412, 68, 151, 128],
  [322, 104, 160, 152],
  [318, 146, 182, 174],
  [362, 188, 214, 192],
  [378, 222, 238, 210],
  [290, 238, 204, 221],
  [200, 238, 160, 218],
  [146, 216, 137, 150],
  [128, 226, 117, 178],
  [104, 244, 112, 228],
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

/** Returns a closed quadratic spline. `depth` runs from 0 at the edge to 1 at the core. */
function createShellPath(depth: number): string {
  const ripple = interpolate(6, 2, depth);
  const points = OUTLINE.map(([outerX, outerY, coreX, coreY], index) => ({
    x: interpolate(outerX, coreX, depth) + ripple * Math.sin(index * 2.3 + depth * 17),
    y: interpolate(outerY, coreY, depth) + ripple * Math.cos(index * 2.9 + depth * 13),
  }));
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
  return { color, path: createShellPath(depth), opacity: interpolate(0.1, 0.6, depth ** 2) };
});

/** The rotation column, which widens and leans with height. */
export const RINGS = Array.from({ length: RING_COUNT }, (_, index) => {
  const height = index / (RING_COUNT - 1);
  const radius = interpolate(7, 21, Math.sqrt(height));
  return {
    cx: interpolate(99, 130, height ** 1.3),
    cy: interpolate(219, 102, height ** 1.15),
    rx: radius,
    ry: radius / 4,
  };
});
