import { compareFloodLevels, FLOOD_LEVELS } from '@tornado/model/road-flood';
import { unprojectFromWorld, type Point } from '@tornado/render/camera';
import type { RoadStretch } from '@tornado/render/flood/road-risk';
import type { MapOverlay, MapShape, MarkerSymbol } from '@tornado/render/overlay';
import type { FloodAreaIndex } from '@tornado/science/flood/area-index';

import type { ThemeName } from '../../ui/tokens';
import { FLOOD_COLORS, getFloodStrokes, LOW_SPOT_SYMBOL } from './flood-style';

const MIN_LOW_SPOT_ZOOM = 10;
const AREA_OUTLINE_WIDTH = 0.9;
const AREA_HATCH = { spacing: 7, slope: 1 } as const;

function createLowSpotSymbol(themeName: ThemeName): MarkerSymbol {
  const { casing, veryHigh } = FLOOD_COLORS[themeName];
  const { radius, outlinePath, wavesPath, strokeWidth } = LOW_SPOT_SYMBOL;
  return {
    radius,
    draw(painter) {
      const { resources, skia } = painter.context;
      const getPath = (svg: string) =>
        resources.getOrCreate(`svg/${svg}`, svg.length, () => skia.Path.MakeFromSVGString(svg)!);
      painter.drawPath(getPath(outlinePath), { color: veryHigh });
      painter.drawPath(getPath(outlinePath + wavesPath), { color: casing, width: strokeWidth });
    },
  };
}

/** Tiles split a road at every bridge and junction, and a dash pattern restarts with each line. */
function joinLines(lines: Point[][]): Point[][] {
  const getKey = ({ x, y }: Point) => `${x},${y}`;
  const linesByStart = new Map(lines.map((line) => [getKey(line[0]!), line]));
  const endKeys = new Set(lines.map((line) => getKey(line.at(-1)!)));
  const firstLines = lines.filter((line) => !endKeys.has(getKey(line[0]!)));
  const unusedLines = new Set(lines);

  const joinedLines: Point[][] = [];
  for (const firstLine of [...firstLines, ...lines]) {
    const points = [firstLine[0]!];
    let line: Point[] | undefined = firstLine;
    while (line && unusedLines.delete(line)) {
      points.push(...line.slice(1));
      line = linesByStart.get(getKey(line.at(-1)!));
    }
    if (points.length > 1) joinedLines.push(points);
  }
  return joinedLines;
}

export function createRoadOverlay(
  stretches: readonly RoadStretch[],
  themeName: ThemeName,
  widthScale: number,
): MapOverlay {
  const symbol = createLowSpotSymbol(themeName);
  return {
    shapes: FLOOD_LEVELS.map((level) => {
      const lines = stretches
        .filter((stretch) => stretch.level === level)
        .map(({ points }) => points);
      const coordinates = joinLines(lines).map((line) =>
        line.map(unprojectFromWorld).map(({ lat, lon }) => [lon, lat]),
      );
      const strokes = getFloodStrokes(level, themeName).map((stroke) => ({
        ...stroke,
        width: stroke.width * widthScale,
      }));
      return { coordinates, strokes, usesStrokeMesh: true };
    }).filter(({ coordinates }) => coordinates.length > 0),
    markers: stretches
      .filter(({ lowSpot }) => lowSpot)
      .sort((first, second) => compareFloodLevels(second.level, first.level))
      .map(({ center }) => ({
        position: unprojectFromWorld(center),
        symbol,
        minZoom: MIN_LOW_SPOT_ZOOM,
        isOptional: true,
      })),
  };
}

/** An outline, since a fill would pass for weak echo. Without roads to colour, it is hatched too. */
export function createAreaOverlay(
  index: FloodAreaIndex,
  themeName: ThemeName,
  hasRoads: boolean,
): MapOverlay {
  const coordinates = index.listBoundarySegments();
  if (coordinates.length === 0) return {};
  const color = FLOOD_COLORS[themeName].elevated;
  const shapes: MapShape[] = [
    { coordinates, strokes: [{ color, width: AREA_OUTLINE_WIDTH }], usesStrokeMesh: true },
  ];
  if (!hasRoads)
    shapes.push({ coordinates: index.listRings(), hatchFills: [{ color, hatch: AREA_HATCH }] });
  return { shapes };
}
