// The drawn part of a marker product: a symbol packet, then the packets of its label and tracks.
import type { LatLon } from '@tornado/model/geo';
import { FormatError } from '@tornado/model/problem';
import { RADIANS_PER_DEGREE } from '@tornado/model/units';
import geographicLib from 'geographiclib-geodesic';

import { readSymbologyLayers, type Level3Message } from './message.ts';

/** Well above real products: an outbreak draws about 50 symbols with 11 points per track. */
const MAX_SYMBOL_COUNT = 500;
const MAX_TRACK_POINT_COUNT = 64;
export const SYMBOL_UNIT_M = 250;

export const PACKET_CODES = {
  specialSymbol: 2,
  line: 6,
  text: 8,
  tvs: 12,
  stormId: 15,
  pointFeature: 20,
  pastTrack: 23,
  forecastTrack: 24,
  elevatedTvs: 26,
};

type SymbolType = 'cell' | 'tvs' | 'elevatedTvs' | 'lowBased' | 'elevated' | 'weak';

const POINT_FEATURE_TYPES: Partial<Record<number, SymbolType>> = {
  7: 'tvs',
  8: 'elevatedTvs',
  9: 'lowBased',
  10: 'elevated',
  11: 'weak',
};

export interface RadarOffset {
  eastM: number;
  northM: number;
}

export interface MarkerSymbol {
  type: SymbolType;
  offset: RadarOffset;
  radiusM: number;
  /** The storm id or, in a mesocyclone product, the circulation id. */
  label: string | null;
  pastTrack: RadarOffset[];
  forecastTrack: RadarOffset[];
}

function* readPackets(bytes: Buffer): Generator<{ code: number; data: Buffer }> {
  let offset = 0;
  while (offset < bytes.length) {
    const code = bytes.readUInt16BE(offset);
    const endOffset = offset + 4 + bytes.readUInt16BE(offset + 2);
    if (endOffset > bytes.length) throw new FormatError(`Level III packet ${code} is truncated`);
    yield { code, data: bytes.subarray(offset + 4, endOffset) };
    offset = endOffset;
  }
}

function splitRecords(data: Buffer, recordBytes: number): Buffer[] {
  return Array.from({ length: Math.floor(data.length / recordBytes) }, (_, index) =>
    data.subarray(index * recordBytes, (index + 1) * recordBytes),
  );
}

function readOffset(record: Buffer): RadarOffset {
  return {
    eastM: record.readInt16BE(0) * SYMBOL_UNIT_M,
    northM: record.readInt16BE(2) * SYMBOL_UNIT_M,
  };
}

function createSymbol(type: SymbolType, record: Buffer, radiusM = 0): MarkerSymbol {
  return {
    type,
    offset: readOffset(record),
    radiusM,
    label: null,
    pastTrack: [],
    forecastTrack: [],
  };
}

/** Returns the symbols that a packet draws; none for any other packet. */
function readPacketSymbols(code: number, data: Buffer): MarkerSymbol[] {
  switch (code) {
    case PACKET_CODES.specialSymbol:
      return [createSymbol('cell', data)];
    case PACKET_CODES.tvs:
      return splitRecords(data, 4).map((record) => createSymbol('tvs', record));
    case PACKET_CODES.elevatedTvs:
      return splitRecords(data, 4).map((record) => createSymbol('elevatedTvs', record));
    case PACKET_CODES.pointFeature:
      return splitRecords(data, 8).flatMap((record) => {
        const type = POINT_FEATURE_TYPES[record.readInt16BE(4)];
        return type ? [createSymbol(type, record, record.readInt16BE(6) * SYMBOL_UNIT_M)] : [];
      });
    default:
      return [];
  }
}

/** A nearly stationary cell has a circle in place of a line, and so no track. */
function readTrack(data: Buffer): RadarOffset[] {
  const line = [...readPackets(data)].find(({ code }) => code === PACKET_CODES.line);
  const records = line ? splitRecords(line.data, 4) : [];
  if (records.length > MAX_TRACK_POINT_COUNT) {
    throw new FormatError(`Level III track has more than ${MAX_TRACK_POINT_COUNT} points`);
  }
  return records.map(readOffset);
}

function applyAnnotation(symbol: MarkerSymbol, code: number, data: Buffer): void {
  if (code === PACKET_CODES.stormId) symbol.label = data.toString('latin1', 4, 6).trim();
  if (code === PACKET_CODES.text) symbol.label = data.toString('latin1', 6).trim();
  if (code === PACKET_CODES.pastTrack) symbol.pastTrack = readTrack(data);
  if (code === PACKET_CODES.forecastTrack) symbol.forecastTrack = readTrack(data);
}

export function readSymbols(message: Level3Message): MarkerSymbol[] {
  const symbols: MarkerSymbol[] = [];
  for (const layer of readSymbologyLayers(message)) {
    for (const { code, data } of readPackets(layer)) {
      const previousSymbol = symbols.at(-1);
      if (previousSymbol) applyAnnotation(previousSymbol, code, data);
      symbols.push(...readPacketSymbols(code, data));
      if (symbols.length > MAX_SYMBOL_COUNT) {
        throw new FormatError(`Level III product has more than ${MAX_SYMBOL_COUNT} symbols`);
      }
    }
  }
  return symbols;
}

/** The position at an offset from the antenna, along a WGS84 geodesic. */
export function locateOffset(antenna: LatLon, { eastM, northM }: RadarOffset): LatLon {
  const azimuthDeg = Math.atan2(eastM, northM) / RADIANS_PER_DEGREE;
  const distanceM = Math.hypot(eastM, northM);
  const end = geographicLib.Geodesic.WGS84.Direct(antenna.lat, antenna.lon, azimuthDeg, distanceM);
  return { lat: end.lat2!, lon: end.lon2! };
}
