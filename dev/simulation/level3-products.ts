// The official marker products of a simulated scene, made from its known answers.
import type { MarkerKind } from '@tornado/formats/level3/marker-products';
import { PACKET_CODES, SYMBOL_UNIT_M } from '@tornado/formats/level3/symbols';
import type { LatLon } from '@tornado/model/geo';
import type { StormMotion } from '@tornado/model/storm-motion';
import {
  METERS_PER_FOOT,
  METERS_PER_NAUTICAL_MILE,
  MPS_PER_KNOT,
  MS_PER_MINUTE,
  RADIANS_PER_DEGREE,
} from '@tornado/model/units';
import { getBeamHeightM } from '@tornado/science/beam-geometry';
import { getBearingDeg, getDistanceM, normalizeAzimuthDeg } from '@tornado/science/geodesy';

import {
  writeHalfwords,
  writeMarkerProduct,
  writePacket,
  type ProductBody,
} from './level3-writer.ts';
import { CUTS, VOLUME_INTERVAL_MS } from './scan-plan.ts';
import type { Scene } from './scene.ts';
import {
  getMaturity,
  getMesocyclone,
  getStormPosition,
  getTornado,
  getVortex,
  type Storm,
} from './storm.ts';

const MIN_CELL_MATURITY = 0.5;
const MIN_MESOCYCLONE_DELTA_V_MPS = 25;
const MIN_TVS_DELTA_V_MPS = 36;
const MAX_TVS_RANGE_M = 100_000;
const ROTATION_TOP_KFT = 30;
const LOW_BASED_MESOCYCLONE_TYPE = 9;
const DELTA_V_MPS_PER_RANK = 5;
const FORECAST_INTERVAL_MS = 15 * MS_PER_MINUTE;
const TRACK_STEPS = [0, 1, 2, 3, 4];

const formatInteger = (value: number) => value.toFixed(0).padStart(3);
const formatKnots = (speedMps: number) => formatInteger(speedMps / MPS_PER_KNOT);
const formatFromDirection = (headingDeg: number) =>
  formatInteger(normalizeAzimuthDeg(headingDeg + 180));

function formatMotion({ headingDeg, speedMps }: StormMotion): string {
  return `${formatFromDirection(headingDeg)}/${formatKnots(speedMps)}`;
}

function formatPosition(site: LatLon, position: LatLon): string {
  const rangeNm = getDistanceM(site, position) / METERS_PER_NAUTICAL_MILE;
  return `${formatInteger(getBearingDeg(site, position))}/${formatInteger(rangeNm)}`;
}

/** A letter and a digit that stay the same for the storm's life. */
function getStormId({ seed }: Storm): string {
  const idNumber = Math.floor(seed * 260);
  return (
    String.fromCharCode('A'.charCodeAt(0) + (idNumber % 26)) + (Math.floor(idNumber / 26) % 10)
  );
}

function getLowestBeamKft(site: LatLon, position: LatLon): number {
  return (
    getBeamHeightM(getDistanceM(site, position), CUTS[0]!.elevationDeg) / METERS_PER_FOOT / 1000
  );
}

function writePosition(site: LatLon, position: LatLon): Buffer {
  const bearingRad = getBearingDeg(site, position) * RADIANS_PER_DEGREE;
  const distance = getDistanceM(site, position) / SYMBOL_UNIT_M;
  return writeHalfwords(distance * Math.sin(bearingRad), distance * Math.cos(bearingRad));
}

function writeTracks(site: LatLon, storm: Storm, timeMs: number): Buffer[] {
  const writeLine = (intervalMs: number) => {
    const positions = TRACK_STEPS.map((step) =>
      getStormPosition(storm, timeMs + step * intervalMs),
    );
    return writePacket(PACKET_CODES.line, ...positions.map((point) => writePosition(site, point)));
  };
  return [
    writePacket(PACKET_CODES.pastTrack, writeLine(-VOLUME_INTERVAL_MS)),
    writePacket(PACKET_CODES.forecastTrack, writeLine(FORECAST_INTERVAL_MS)),
  ];
}

function describeMesocyclones({ site, supercells }: Scene, timeMs: number): ProductBody {
  const body: ProductBody = { packets: [], tableLines: [] };
  for (const [stormIndex, storm] of supercells.entries()) {
    const { deltaVMps, diameterM } = getMesocyclone(storm, timeMs, 0);
    if (deltaVMps < MIN_MESOCYCLONE_DELTA_V_MPS) continue;

    const vortex = getVortex(storm, timeMs);
    const position = writePosition(site, vortex);
    const circulationId = String(10 + stormIndex);
    const typeAndRadius = writeHalfwords(LOW_BASED_MESOCYCLONE_TYPE, diameterM / 2 / SYMBOL_UNIT_M);
    const textColor = writeHalfwords(1);
    body.packets.push(
      writePacket(PACKET_CODES.pointFeature, position, typeAndRadius),
      writePacket(PACKET_CODES.text, textColor, position, Buffer.from(circulationId)),
      ...writeTracks(site, storm, timeMs),
    );

    const baseKft = getLowestBeamKft(site, vortex);
    const [base, depth] = [baseKft, ROTATION_TOP_KFT - baseKft].map(formatInteger);
    const [rotation, deltaV] = [vortex.deltaVMps / 2, vortex.deltaVMps].map(formatKnots);
    const rank = formatInteger(vortex.deltaVMps / DELTA_V_MPS_PER_RANK);
    body.tableLines.push(
      `  ${circulationId}  ${formatPosition(site, vortex)}${rank}  ${getStormId(storm)} ` +
        `${rotation}  ${deltaV} <${base}  >${depth}  100     ${base}    ${rotation}  N  ` +
        `${formatMotion(storm.motion)}     0`,
    );
  }
  return body;
}

function describeTvs({ site, supercells }: Scene, timeMs: number): ProductBody {
  const body: ProductBody = { packets: [], tableLines: [] };
  for (const storm of supercells) {
    const { deltaVMps, diameterM } = getTornado(storm, timeMs, 0);
    const vortex = getVortex(storm, timeMs);
    if (deltaVMps < MIN_TVS_DELTA_V_MPS || getDistanceM(site, vortex) > MAX_TVS_RANGE_M) continue;

    const position = writePosition(site, vortex);
    body.packets.push(
      writePacket(PACKET_CODES.tvs, position),
      writePacket(PACKET_CODES.stormId, position, Buffer.from(getStormId(storm))),
    );

    const baseKft = getLowestBeamKft(site, vortex);
    const [base, top, depth] = [baseKft, ROTATION_TOP_KFT, ROTATION_TOP_KFT - baseKft].map(
      (heightKft) => heightKft.toFixed(1).padStart(4),
    );
    const deltaV = formatKnots(deltaVMps);
    const shear = formatInteger((1000 * deltaVMps) / diameterM);
    body.tableLines.push(
      `  TVS    ${getStormId(storm)}   ${formatPosition(site, vortex)}   ${deltaV}   ${deltaV}   ` +
        `${deltaV}/${base}   >${depth}  <${base}/ ${top}   ${shear}/${base}`,
    );
  }
  return body;
}

function formatMeanMotion(storms: Storm[]): string {
  let eastwardMps = 0;
  let northwardMps = 0;
  for (const { motion } of storms) {
    const headingRad = motion.headingDeg * RADIANS_PER_DEGREE;
    eastwardMps += (motion.speedMps * Math.sin(headingRad)) / storms.length;
    northwardMps += (motion.speedMps * Math.cos(headingRad)) / storms.length;
  }
  const speed = formatKnots(Math.hypot(eastwardMps, northwardMps));
  const direction = formatFromDirection(Math.atan2(eastwardMps, northwardMps) / RADIANS_PER_DEGREE);
  return `                   AVG SPEED${speed} KTS    AVG DIRECTION ${direction} DEG`;
}

function describeStormTracks({ site, supercells, cells }: Scene, timeMs: number): ProductBody {
  const body: ProductBody = { packets: [], tableLines: [] };
  const storms = [...supercells, ...cells].filter(
    (storm) => getMaturity(storm, timeMs) >= MIN_CELL_MATURITY,
  );
  if (storms.length === 0) return body;

  body.tableLines.push(
    formatMeanMotion(storms),
    '  ID     AZRAN     MOVEMENT    15 MIN    30 MIN    45 MIN    60 MIN    FCST/MEAN',
  );
  for (const storm of storms) {
    const position = writePosition(site, getStormPosition(storm, timeMs));
    body.packets.push(
      writePacket(PACKET_CODES.specialSymbol, position, Buffer.from('" ')),
      writePacket(PACKET_CODES.stormId, position, Buffer.from(getStormId(storm))),
      ...writeTracks(site, storm, timeMs),
    );

    const [current, ...forecasts] = TRACK_STEPS.map((step) =>
      formatPosition(site, getStormPosition(storm, timeMs + step * FORECAST_INTERVAL_MS)),
    );
    body.tableLines.push(
      `  ${getStormId(storm)}     ${current}   ${formatMotion(storm.motion)}     ` +
        `${forecasts.join('   ')}    0.0/ 0.0`,
    );
  }
  return body;
}

const PRODUCT_DESCRIBERS = {
  mesocyclones: describeMesocyclones,
  tvs: describeTvs,
  stormTracks: describeStormTracks,
};

export function simulateMarkerProduct(
  scene: Scene,
  volumeTimeMs: number,
  kind: MarkerKind,
): Buffer {
  const body = PRODUCT_DESCRIBERS[kind](scene, volumeTimeMs);
  return writeMarkerProduct({ kind, site: scene.site, volumeTimeMs }, body);
}
