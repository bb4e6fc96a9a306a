import type { LatLon } from '@tornado/model/geo';
import type { HistoricEvent } from '@tornado/model/historic-event';
import type { MapCamera } from '@tornado/model/radar-view';
import { listBoundaryTiles, type BoundaryName } from '@tornado/render/boundary-tiles';
import {
  getCameraForBounds,
  getVisibleWorldBox,
  getWorldSize,
  projectToScreen,
  type Insets,
  type Size,
} from '@tornado/render/camera';
import { MAP_THEMES } from '@tornado/render/map-theme';
import { TILE_EXTENT } from '@tornado/render/tile-address';
import { getPathEnds } from '@tornado/science/catalogue/path-geometry';
import { memo, type ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../ui/theme';
import type { Catalogue } from './catalogue-store';
import { getIntensityColors } from './intensity-colors';
import { getTrackLines } from './track-lines';

const MAX_ZOOM = 8.5;
const MIN_COUNTY_ZOOM = 5.5;
const COUNTY_DETAIL_ZOOM = 7;
/** Width factors and opacities of the strokes that make a line glow. */
const GLOW_STROKES = [
  [9, 0.06],
  [6, 0.08],
  [3.2, 0.16],
  [1, 1],
] as const;

export interface PictureView {
  camera: MapCamera;
  size: Size;
}

export interface PictureLayout {
  /** In drawing units. The picture is scaled to fill its parent. */
  size: Size;
  padding: Insets;
  trackWidth: number;
  boundaryWidth: number;
  hasGlow: boolean;
}

interface TrackPictureProps {
  event: HistoricEvent;
  catalogue: Catalogue;
  layout: PictureLayout;
  /** SVG elements to draw over the track. */
  renderLabels?: (view: PictureView) => ReactNode;
}

/** The event's own track over state and county lines. SVG, since a list shows dozens at once. */
export const TrackPicture = memo(function TrackPicture({
  event,
  catalogue,
  layout,
  renderLabels,
}: TrackPictureProps) {
  const theme = useTheme();
  const { size, padding, trackWidth, boundaryWidth } = layout;
  const { lines, bounds } = getTrackLines(event, catalogue);
  const camera = getCameraForBounds(bounds, size, { padding, maxZoom: MAX_ZOOM });
  const view = { camera, size };
  const { countyLine, stateLine } = MAP_THEMES[theme.name];
  const lineWidth = event.type === 'outbreak' ? trackWidth * 0.7 : trackWidth;
  const start = projectToScreen(getPathEnds(event.path).start, camera, size);

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`} aria-hidden>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {camera.zoom >= MIN_COUNTY_ZOOM && (
          <Boundaries name="counties" view={view} color={countyLine} width={boundaryWidth} />
        )}
        <Boundaries name="states" view={view} color={stateLine} width={boundaryWidth} />
        {(layout.hasGlow ? GLOW_STROKES : GLOW_STROKES.slice(-1)).map(([widthFactor, opacity]) =>
          lines.map(({ path, magnitude }, index) => (
            <Path
              key={`${widthFactor} ${index}`}
              d={formatSvgPath(path, view)}
              stroke={getIntensityColors(magnitude)[theme.name]}
              strokeWidth={lineWidth * widthFactor}
              strokeOpacity={opacity}
            />
          )),
        )}
        {(event.type === 'tornado' || event.type === 'derecho') && (
          <Circle
            cx={start.x}
            cy={start.y}
            r={trackWidth * 1.3}
            fill={theme.colors.surface}
            stroke={getIntensityColors(lines[0]?.magnitude ?? null)[theme.name]}
            strokeWidth={trackWidth * 0.7}
          />
        )}
      </G>
      {renderLabels?.(view)}
    </Svg>
  );
});

interface BoundariesProps {
  name: BoundaryName;
  view: PictureView;
  color: string;
  width: number;
}

function Boundaries({ name, view: { camera, size }, color, width }: BoundariesProps) {
  const worldBox = getVisibleWorldBox(camera, size);
  const worldSize = getWorldSize(camera.zoom);
  const detailZoom = name === 'counties' ? COUNTY_DETAIL_ZOOM : camera.zoom;
  return listBoundaryTiles(name, worldBox, detailZoom).map(({ key, svgPath, box }) => {
    const scale = ((box.maxX - box.minX) * worldSize) / TILE_EXTENT;
    const x = (box.minX - worldBox.minX) * worldSize;
    const y = (box.minY - worldBox.minY) * worldSize;
    return (
      <Path
        key={key}
        d={svgPath}
        transform={`translate(${x} ${y}) scale(${scale})`}
        stroke={color}
        strokeWidth={width / scale}
      />
    );
  });
}

/** The first point is repeated, so that a path of one point draws as a dot. */
function formatSvgPath(path: readonly LatLon[], { camera, size }: PictureView): string {
  const points = [getPathEnds(path).start, ...path].map((position) =>
    projectToScreen(position, camera, size),
  );
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
