// Mesocyclones (NMD), tornado vortex signatures (NTV) and storm tracks (NST). Positions come from
// the symbols, which resolve 250 m; the tables round to 1° and 1 nautical mile.
import type { LatLon } from '@tornado/model/geo';
import type {
  OfficialMesocyclone,
  OfficialStormTrack,
  OfficialTvs,
} from '@tornado/model/official-markers';
import type { Problem } from '@tornado/model/problem';
import type { StormMotion } from '@tornado/model/storm-motion';
import { METERS_PER_NAUTICAL_MILE, RADIANS_PER_DEGREE } from '@tornado/model/units';

import type { Level3Message } from './message.ts';
import { locateOffset, readSymbols, type MarkerSymbol } from './symbols.ts';
import {
  parseForecastIntervalMs,
  parseMeanCellMotion,
  parseMesocycloneRow,
  parseStormRow,
  parseTvsRow,
  readTableLines,
  type TableRow,
} from './tables.ts';

export const MARKER_PRODUCTS = {
  mesocyclones: { productId: 'NMD', productCode: 141 },
  tvs: { productId: 'NTV', productCode: 61 },
  stormTracks: { productId: 'NST', productCode: 58 },
};
export type MarkerKind = keyof typeof MARKER_PRODUCTS;

export type MarkerContent = { problems: Problem[] } & (
  | { kind: 'mesocyclones'; markers: OfficialMesocyclone[] }
  | { kind: 'tvs'; markers: OfficialTvs[] }
  | { kind: 'stormTracks'; markers: OfficialStormTrack[]; meanCellMotion: StormMotion | null }
);

function isRowOfSymbol(row: TableRow<unknown>, { label, offset }: MarkerSymbol): boolean {
  const rangeM = Math.hypot(offset.eastM, offset.northM);
  const roundingToleranceM = METERS_PER_NAUTICAL_MILE + rangeM * RADIANS_PER_DEGREE;
  const distanceM = Math.hypot(row.offset.eastM - offset.eastM, row.offset.northM - offset.northM);
  return distanceM <= roundingToleranceM && (label === null || label === row.label);
}

/**
 * Gives each symbol the first unused row at its position. Labels alone are not enough: weak
 * mesocyclones have none, and several TVS can share a storm id.
 */
function readFeatures<Attributes>(
  message: Level3Message,
  parseRow: (line: string) => TableRow<Attributes> | null,
) {
  const { lines, isComplete } = readTableLines(message);
  const unusedRows = new Set(lines.flatMap((line) => parseRow(line) ?? []));
  const features = readSymbols(message).map((symbol) => {
    const row = [...unusedRows].find((candidate) => isRowOfSymbol(candidate, symbol));
    if (row) unusedRows.delete(row);
    return { symbol, attributes: row?.attributes ?? null };
  });

  const problems: Problem[] = [];
  if (!isComplete) {
    const message = `The table is truncated or corrupt after line ${lines.length}`;
    problems.push({ code: 'truncated-table', message });
  }
  for (const { label } of unusedRows) {
    problems.push({ code: 'missing-symbol', message: `Table row ${label} has no symbol` });
  }
  return { features, lines, problems };
}

function locateTrackedSymbol(antenna: LatLon, symbol: MarkerSymbol) {
  return {
    ...locateOffset(antenna, symbol.offset),
    pastTrack: symbol.pastTrack.map((offset) => locateOffset(antenna, offset)),
    forecastTrack: symbol.forecastTrack.map((offset) => locateOffset(antenna, offset)),
  };
}

export function readMesocyclones(message: Level3Message): MarkerContent {
  const { features, problems } = readFeatures(message, parseMesocycloneRow);
  const markers = features.flatMap(({ symbol, attributes }) => {
    const { type: category, radiusM } = symbol;
    if (category !== 'lowBased' && category !== 'elevated' && category !== 'weak') return [];
    return {
      ...locateTrackedSymbol(message.header.antenna, symbol),
      category,
      radiusM,
      attributes,
    };
  });
  return { kind: 'mesocyclones', markers, problems };
}

export function readTvs(message: Level3Message): MarkerContent {
  const { features, problems } = readFeatures(message, parseTvsRow);
  const markers = features
    .filter(({ symbol }) => symbol.type === 'tvs' || symbol.type === 'elevatedTvs')
    .map(({ symbol, attributes }) => ({
      ...locateOffset(message.header.antenna, symbol.offset),
      isElevated: symbol.type === 'elevatedTvs',
      attributes,
    }));
  return { kind: 'tvs', markers, problems };
}

export function readStormTracks(message: Level3Message): MarkerContent {
  const { features, lines, problems } = readFeatures(message, parseStormRow);
  const forecastIntervalMs = parseForecastIntervalMs(lines);
  const markers = features
    .filter(({ symbol }) => symbol.type === 'cell')
    .map(({ symbol, attributes }) => ({
      ...locateTrackedSymbol(message.header.antenna, symbol),
      stormId: symbol.label,
      motion: attributes?.motion ?? null,
      forecastIntervalMs,
    }));
  // When every cell is new, a printed mean cannot have been measured in this volume.
  const hasTrackedCell = markers.some(({ motion }) => motion);
  const meanCellMotion = hasTrackedCell ? parseMeanCellMotion(lines) : null;
  return { kind: 'stormTracks', markers, meanCellMotion, problems };
}
