import type { LatLon } from '@tornado/model/geo';
import type { MapMarker, MapOverlay } from '@tornado/render/overlay';
import {
  createDiscSymbol,
  createSquareSymbol,
  createTriangleSymbol,
  SYMBOL_CASING_COLOR,
} from '@tornado/render/rotation-symbols';

import type { Format } from '../settings/use-format';
import type { OfficialMarker } from './marker';
import { ROTATION_COLORS } from './rotation-colors';
import type { OfficialLayer, OfficialLayers } from './use-official-markers';

const MIN_LABEL_ZOOM = 7;
const MIN_TRACK_MARKER_ZOOM = 6;
const TRACK_CASING_COLOR = `${SYMBOL_CASING_COLOR}66`;

const SYMBOLS = {
  tvs: createTriangleSymbol(ROTATION_COLORS.officialTvs, true),
  elevatedTvs: createTriangleSymbol(ROTATION_COLORS.officialTvs, false),
  mesocyclone: createDiscSymbol(ROTATION_COLORS.officialMesocyclone, 5, 2.5),
  weakCirculation: createDiscSymbol(ROTATION_COLORS.officialMesocyclone, 4, 1),
  stormTrack: createSquareSymbol(ROTATION_COLORS.stormTrack),
};

export function createOfficialOverlay(
  { tvs, mesocyclones, stormTracks }: OfficialLayers,
  format: Format,
): MapOverlay {
  const tracks = stormTracks.markers.flatMap((marker) =>
    marker.type === 'stormTrack' ? marker.feature : [],
  );
  const forecastPositions = tracks.flatMap((track) => track.forecastTrack.slice(1));
  const color = `${ROTATION_COLORS.stormTrack}B3`;
  return {
    shapes: [
      {
        coordinates: tracks.map((track) => convertToCoordinates(track.pastTrack)),
        strokes: [{ color: `${ROTATION_COLORS.pastTrack}B3`, width: 1, dash: [2, 3] }],
      },
      {
        coordinates: tracks.map((track) => convertToCoordinates(track.forecastTrack)),
        strokes: [
          { color: TRACK_CASING_COLOR, width: 2.5 },
          { color, width: 1 },
        ],
      },
    ],
    pointSets: [
      { positions: forecastPositions, color: TRACK_CASING_COLOR, radius: 2.75 },
      { positions: forecastPositions, color, radius: 1.75 },
    ],
    markers: [tvs, mesocyclones, stormTracks].flatMap((layer) => createMarkers(layer, format)),
  };
}

function convertToCoordinates(positions: LatLon[]): number[][] {
  return positions.map(({ lat, lon }) => [lon, lat]);
}

function createMarkers({ markers, earlierTimeMs }: OfficialLayer, format: Format): MapMarker[] {
  const timeSuffix = earlierTimeMs === undefined ? '' : ` · ${format.formatTime(earlierTimeMs)}`;
  return markers.map((marker) => {
    const { name, ...appearance } = getAppearance(marker);
    const label = name
      ? { lines: [{ text: name + timeSuffix, size: 11 }], minZoom: MIN_LABEL_ZOOM }
      : undefined;
    return { id: marker.id, position: marker.feature, label, ...appearance };
  });
}

function getAppearance({
  type,
  feature,
}: OfficialMarker): Omit<MapMarker, 'position'> & { name?: string } {
  switch (type) {
    case 'tvs':
      return { symbol: feature.isElevated ? SYMBOLS.elevatedTvs : SYMBOLS.tvs, name: 'NWS TVS' };
    case 'mesocyclone':
      return feature.category === 'weak'
        ? { symbol: SYMBOLS.weakCirculation, isOptional: true }
        : { symbol: SYMBOLS.mesocyclone, name: 'NWS meso' };
    case 'stormTrack':
      return { symbol: SYMBOLS.stormTrack, minZoom: MIN_TRACK_MARKER_ZOOM, isOptional: true };
  }
}
