import { z } from 'zod';

import type { LatLon } from './geo.ts';

export const EVENT_TYPES = ['tornado', 'outbreak', 'derecho', 'hurricane'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

/** Such as `tornado-20130520-1956-ok`. An id never changes, even when its record is revised. */
export const eventIdSchema = z.string().regex(/^[a-z0-9-]{1,60}$/);

export interface TrackPoint extends LatLon {
  timeMs: number;
}

interface EventFacts {
  id: string;
  name: string;
  /** "F5" or "EF5" (the strongest, for an outbreak), "Cat 3", or a derecho's confidence. */
  rating: string;
  /** The local calendar date of `timeMs`, as YYYY-MM-DD. */
  date: string;
  /** The start or, for a hurricane, its strongest US landfall. */
  timeMs: number;
  /** Null when no record gives it, and for hurricanes. */
  endTimeMs: number | null;
  /** IANA name. Before 1967 it is a fixed offset: local standard time. */
  timeZone: string;
  /** Postal codes, in the order reached. An outbreak lists its hardest-hit state first. */
  states: string[];
  /** One point when only the start is recorded. */
  path: LatLon[];
  /** Near the recorded path, which does not mean that they were struck. */
  nearbyTowns: string[];
  isRadarEra: boolean;
}

export interface TornadoEvent extends EventFacts {
  type: 'tornado';
  /** SPC's database is final. Later tornadoes come from NCEI, then from preliminary surveys. */
  source: 'spc' | 'ncei' | 'dat';
  deathCount: number | null;
  injuryCount: number | null;
  lengthM: number | null;
  widthM: number | null;
  outbreakId: string | null;
}

export interface OutbreakEvent extends EventFacts {
  type: 'outbreak';
  /** The local date of `endTimeMs`, which is the last touchdown. */
  endDate: string;
  /** Every tornado between `timeMs` and `endTimeMs`, unrated ones included. */
  tornadoCount: number;
  /** Indexed by rating, 0 to 5. */
  countsByMagnitude: number[];
  /** True until SPC has published its year. Tornadoes may be missing until then. */
  isProvisional: boolean;
  /** When its worst tornado began. `path` is that tornado's. */
  peakTimeMs: number;
  deathCount: number;
  injuryCount: number;
}

export interface GustReport extends TrackPoint {
  gustKt: number;
  /** False does not prove an estimate: no record before 2003 says which it is. */
  isMeasured: boolean;
  /** True when the record names only the county. */
  isCountyCenter: boolean;
}

export interface DerechoEvent extends EventFacts {
  type: 'derecho';
  lengthM: number;
  /** The reports of 50 kt or more in the swath. 0 when none is held. */
  gustReportCount: number;
  /** Up to five of them, strongest first. */
  strongestGusts: GustReport[];
}

export interface Landfall extends TrackPoint {
  /**
   * `recorded` is a landfall row of HURDAT2. `interpolated` is where the track between two fixes
   * meets the coast, with an estimated wind. `closePass` is the nearest approach of a
   * hurricane that made no US landfall at that strength.
   */
  kind: 'recorded' | 'interpolated' | 'closePass';
  state: string;
  nearestTown: string | null;
  timeZone: string;
  windKt: number;
  pressureHpa: number | null;
  isPostTropical: boolean;
}

export interface HurricaneEvent extends EventFacts {
  type: 'hurricane';
  /** The sustained wind at each point of `path`. */
  pathWindsKt: (number | null)[];
  /** From `timeMs` to each point of `path`. */
  pathOffsetsHours: number[];
  /** At hurricane strength, in time order. Never empty. */
  landfalls: Landfall[];
  /** Over the storm's whole life, at sea included. */
  peakWindKt: number;
  minPressureHpa: number | null;
}

export type HistoricEvent = TornadoEvent | OutbreakEvent | DerechoEvent | HurricaneEvent;

/** The number in a rating: 5 for "EF5" and for "Cat 5". Null for a derecho. */
export function getMagnitude({ rating }: Pick<HistoricEvent, 'rating'>): number | null {
  const digit = /\d$/.exec(rating)?.[0];
  return digit === undefined ? null : Number(digit);
}

/** The lowest sustained wind of Saffir-Simpson categories 1 to 5. */
const CATEGORY_MIN_WINDS_KT = [64, 83, 96, 113, 137];

/** 0 below hurricane strength. */
export function getHurricaneCategory(windKt: number): number {
  return CATEGORY_MIN_WINDS_KT.filter((minWindKt) => windKt >= minWindKt).length;
}
