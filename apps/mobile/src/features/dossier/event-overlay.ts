import type { LatLon } from '@tornado/model/geo';
import {
  getHurricaneCategory,
  getMagnitude,
  type DerechoEvent,
  type HistoricEvent,
} from '@tornado/model/historic-event';
import { MPS_PER_KNOT } from '@tornado/model/units';
import type { MapMarker, MapOverlay } from '@tornado/render/overlay';
import { getPathEnds } from '@tornado/science/catalogue/path-geometry';

import type { Theme } from '../../ui/theme';
import { listEventTowns } from '../archive/event-towns';
import { getIntensityColors } from '../archive/intensity-colors';
import type { TrackLine } from '../archive/track-lines';
import type { EventFormat } from './event-format';

const END_RADIUS = 6;
const MAX_TOWN_COUNT = 2;

export function createEventOverlay(
  event: HistoricEvent,
  lines: TrackLine[],
  theme: Theme,
  format: EventFormat,
): MapOverlay {
  const width = event.type === 'outbreak' ? 2 : 4.5;
  const getColor = (magnitude: number | null) => getIntensityColors(magnitude)[theme.name];

  function createMarker(
    position: LatLon,
    magnitude: number | null,
    isHollow: boolean,
    text?: string,
  ): MapMarker {
    return {
      position,
      symbol: {
        radius: END_RADIUS + 2,
        draw(painter) {
          painter.drawCircle(END_RADIUS + 2, { color: theme.colors.surface });
          painter.drawCircle(END_RADIUS, { color: getColor(magnitude) });
          if (isHollow) painter.drawCircle(END_RADIUS - 2.5, { color: theme.colors.surface });
        },
      },
      label: text ? { lines: [{ text }], sides: ['below', 'above', 'right', 'left'] } : undefined,
    };
  }

  function createMarkers(): MapMarker[] {
    if (event.type === 'outbreak') return [];
    if (event.type === 'hurricane') {
      return event.landfalls.map((landfall) => {
        const category = getHurricaneCategory(landfall.windKt);
        return createMarker(landfall, category, true, `Cat ${category}`);
      });
    }
    const { start, end } = getPathEnds(event.path);
    const magnitude = getMagnitude(event);
    const endText = event.endTimeMs === null ? undefined : format.formatClock(event.endTimeMs);
    const startMarker = createMarker(start, magnitude, true, format.formatClock(event.timeMs));
    return start === end
      ? [startMarker]
      : [startMarker, createMarker(end, magnitude, false, endText)];
  }

  return {
    shapes: [
      {
        coordinates: lines.map(getCoordinates),
        strokes: [{ color: theme.colors.surface, width: width * 1.7 }],
      },
      ...lines.map((line) => ({
        coordinates: [getCoordinates(line)],
        strokes: [{ color: getColor(line.magnitude), width }],
      })),
    ],
    // A line of one point has no length to stroke.
    pointSets: lines
      .filter(({ path }) => path.length === 1)
      .map(({ path, magnitude }) => ({
        positions: path,
        color: getColor(magnitude),
        radius: width,
      })),
    markers: [
      ...createMarkers(),
      ...(event.type === 'tornado' ? createTownMarkers(event, theme) : []),
      ...(event.type === 'derecho' ? createGustMarkers(event, theme, format) : []),
    ],
  };
}

/** At the zoom of a long path, the base map would leave out the small town that it is known for. */
function createTownMarkers(event: HistoricEvent, theme: Theme): MapMarker[] {
  return listEventTowns(event)
    .slice(0, MAX_TOWN_COUNT)
    .map((town) => createDotMarker(town, town.name, theme));
}

function createGustMarkers(event: DerechoEvent, theme: Theme, format: EventFormat): MapMarker[] {
  return event.strongestGusts.map((gust) =>
    createDotMarker(gust, format.formatSpeed(gust.gustKt * MPS_PER_KNOT), theme),
  );
}

function createDotMarker(position: LatLon, text: string, { colors }: Theme): MapMarker {
  return {
    position,
    isOptional: true,
    symbol: {
      radius: 4,
      draw(painter) {
        painter.drawCircle(4, { color: colors.surface });
        painter.drawCircle(2.5, { color: colors.text });
      },
    },
    label: { lines: [{ text }], sides: ['above', 'below'] },
  };
}

function getCoordinates({ path }: TrackLine): number[][] {
  return path.map(({ lat, lon }) => [lon, lat]);
}
