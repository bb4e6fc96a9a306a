import {
  applyTexture,
  createBoundsTest,
  distortPoint,
  getImmaturityDb,
  getTexturePhase,
  sampleTexture,
} from './echo-shape.ts';
import { interpolate, smoothMax, smoothstep } from './interpolation.ts';
import { NO_ECHO_DBZ, resolveVector, type StormField, type StormPoint } from './storm-field.ts';
import { getDebrisFraction, getMaturity, getTornadoIntensity, type Supercell } from './storm.ts';
import { createBodyParts } from './supercell-body.ts';
import {
  getBodyDbz,
  getDebrisDbz,
  getHookDbz,
  getInflowEdgeDistanceKm,
  getInflowHazeDbz,
  getVortexRainDbz,
  getZdrArcDb,
} from './supercell-echo.ts';
import { CIRCULATION_REACH_KM, createSupercellWind } from './supercell-wind.ts';

const FIELD_RADIUS_KM = 95;
/** No echo lies further than this outside the inflow edge. */
const INFLOW_EDGE_MARGIN_KM = 6;
const GUST_MPS = 4;

export function createSupercellField(storm: Supercell, timeMs: number): StormField {
  const phase = getTexturePhase(storm, timeMs);
  const maturity = getMaturity(storm, timeMs);
  const immaturityDb = getImmaturityDb(maturity);
  // The hook is the last part to form and the first to go.
  const hookDeficitDb = 60 * (1 - maturity);
  const tornadoIntensity = getTornadoIntensity(storm, timeMs);
  const debrisFraction = getDebrisFraction(storm, timeMs);
  const tilt = resolveVector(storm.tilt.slope, storm.tilt.headingDeg, storm.motion.headingDeg);
  const bodyParts = createBodyParts(storm.seed);
  const isNearBody = createBoundsTest(bodyParts, immaturityDb);
  const getWind = createSupercellWind(storm, timeMs);

  const toAxisRelative = ({ xKm, yKm, zKm }: StormPoint): StormPoint => ({
    xKm: xKm - tilt.x * zKm,
    yKm: yKm - tilt.y * zKm,
    zKm,
  });

  return {
    radiusKm: FIELD_RADIUS_KM,

    isNear(stormPoint) {
      const point = toAxisRelative(stormPoint);
      if (getRadiusKm(point) < CIRCULATION_REACH_KM) return true;
      return getInflowEdgeDistanceKm(point) > -INFLOW_EDGE_MARGIN_KM && isNearBody(point);
    },

    getSampleStride(stormPoint) {
      const radiusKm = getRadiusKm(toAxisRelative(stormPoint));
      if (radiusKm < 4) return 1;
      return radiusKm < 10 ? 2 : 4;
    },

    sample(stormPoint) {
      const point = toAxisRelative(stormPoint);
      const radiusKm = getRadiusKm(point);
      // Distortion and gusts fade toward the axis, so that the hook stays on the known vortex.
      const irregularity = smoothstep(1, 12, radiusKm);
      const distorted = distortPoint(point, phase, interpolate(0.5, 2, irregularity));
      const texture = sampleTexture(point, phase);

      const vortexRainDbz = getVortexRainDbz(radiusKm, point.zKm, texture);
      const hookDbz = smoothMax(getHookDbz(distorted, texture), vortexRainDbz, 6);
      const shapeDbz = smoothMax(getBodyDbz(bodyParts, distorted), hookDbz - hookDeficitDb, 6);
      const hazeDbz = getInflowHazeDbz(radiusKm, point.zKm) - hookDeficitDb + 6 * texture;
      const precipitationDbz = Math.max(applyTexture(shapeDbz - immaturityDb, texture), hazeDbz);
      const debrisDbz = getDebrisDbz(radiusKm, point.zKm, tornadoIntensity) + 4 * texture;

      const wind = getWind(point, radiusKm);
      const gustMps = GUST_MPS * irregularity * smoothstep(0, 45, precipitationDbz);
      const shearMps = (3 * maturity + 7 * tornadoIntensity) / (1 + radiusKm * radiusKm);
      return {
        precipitationDbz,
        debrisDbz: interpolate(NO_ECHO_DBZ, debrisDbz, debrisFraction),
        excessZdrDb: maturity * getZdrArcDb(distorted),
        turbulenceMps: gustMps / 2 + shearMps,
        windXMps: wind.xMps + gustMps * texture,
        windYMps: wind.yMps + gustMps * texture,
      };
    },
  };
}

function getRadiusKm({ xKm, yKm }: StormPoint): number {
  return Math.sqrt(xKm * xKm + yKm * yKm);
}
