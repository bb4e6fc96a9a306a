import type { LatLon } from '@tornado/model/geo';
import { MS_PER_DAY, MS_PER_HOUR, RADIANS_PER_DEGREE } from '@tornado/model/units';
import { getDestination } from '@tornado/science/geodesy';

const ISSUE_HOUR_MS = 6 * MS_PER_HOUR;
const PERIOD_START_HOUR_MS = 12 * MS_PER_HOUR;
const DAILY_EASTWARD_SHIFT_M = 350_000;
const RING_POINT_COUNT = 36;
export const DISCUSSION_ID_SUFFIX = '-KWNS-ACUS11-SWOMCD';

type Level = [number: number, label: string, name: string, radiusKm: number];

/** Each later day drops one more of the highest levels. */
export const LEVELS_BY_LAYER: Record<string, Level[]> = {
  cat: [
    [2, 'TSTM', 'General Thunderstorms Risk', 520],
    [3, 'MRGL', 'Marginal Risk', 380],
    [4, 'SLGT', 'Slight Risk', 280],
    [5, 'ENH', 'Enhanced Risk', 190],
    [6, 'MDT', 'Moderate Risk', 95],
  ],
  torn: [
    [2, '0.02', '2% Tornado Risk', 380],
    [5, '0.05', '5% Tornado Risk', 280],
    [10, '0.10', '10% Tornado Risk', 190],
    [15, '0.15', '15% Tornado Risk', 95],
  ],
  cigtorn: [
    [2, 'CIG1', 'Tornado Conditional Intensity Group 1 Risk', 240],
    [3, 'CIG2', 'Tornado Conditional Intensity Group 2 Risk', 70],
  ],
};

/** An irregular oval whose long axis runs along `axisDeg`. */
function createRing(center: LatLon, radiusKm: number, axisDeg = 20): number[][] {
  return Array.from({ length: RING_POINT_COUNT + 1 }, (_, index) => {
    const angleDeg = ((index % RING_POINT_COUNT) * 360) / RING_POINT_COUNT;
    const angleRad = angleDeg * RADIANS_PER_DEGREE;
    const ovalScale = 1 / Math.hypot(Math.cos(angleRad) / 1.35, Math.sin(angleRad) / 0.85);
    const scale = ovalScale + 0.06 * Math.sin(3 * angleRad + radiusKm / 150);
    const { lat, lon } = getDestination(center, axisDeg + angleDeg, radiusKm * 1000 * scale);
    return [lon, lat];
  });
}

function formatCompactTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 16).replace(/\D/g, '');
}

/** One `nolyr` file of the outlook issued at the latest 06Z. */
export function simulateOutlookLayer(origin: LatLon, day: number, levels: Level[], nowMs: number) {
  const issueDayMs = Math.floor((nowMs - ISSUE_HOUR_MS) / MS_PER_DAY) * MS_PER_DAY;
  const startTimeMs = issueDayMs + (day - 1) * MS_PER_DAY + PERIOD_START_HOUR_MS;
  const center = getDestination(origin, 80, (day - 1) * DAILY_EASTWARD_SHIFT_M);
  const dayLevels = levels.slice(0, levels.length - day + 1);
  const rings = dayLevels.map(([, , , radiusKm]) => createRing(center, radiusKm));
  const features = dayLevels.map(([DN, LABEL, LABEL2], index) => ({
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: rings.slice(index, index + 2) },
    properties: {
      DN,
      LABEL,
      LABEL2,
      ISSUE: formatCompactTime(issueDayMs + ISSUE_HOUR_MS),
      VALID: formatCompactTime(startTimeMs),
      EXPIRE: formatCompactTime(startTimeMs + MS_PER_DAY),
    },
  }));
  return { type: 'FeatureCollection', features };
}

/** A new discussion each hour, south-west of `origin`. */
export function simulateDiscussion(origin: LatLon, nowMs: number) {
  const hourIndex = Math.floor(nowMs / MS_PER_HOUR);
  const issueDate = new Date(hourIndex * MS_PER_HOUR);
  const center = getDestination(origin, 215, 290_000);
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [createRing(center, 85, 60)] },
    properties: {
      product_id: formatCompactTime(issueDate.getTime()) + DISCUSSION_ID_SUFFIX,
      year: issueDate.getUTCFullYear(),
      num: (hourIndex % 2000) + 1,
      issue: issueDate.toISOString(),
      expire: new Date((hourIndex + 2) * MS_PER_HOUR).toISOString(),
      watch_confidence: 80,
      concerning: 'SEVERE POTENTIAL...TORNADO WATCH LIKELY',
    },
  };
}
