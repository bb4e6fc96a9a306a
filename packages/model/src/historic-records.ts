// What the providers' files hold, before it is joined into events.
import type { LatLon } from './geo.ts';
import type { GustReport, TrackPoint } from './historic-event.ts';

/** A whole tornado, or the part of one that a provider files separately. Null means not recorded. */
export interface TornadoRecord {
  startTimeMs: number;
  endTimeMs: number | null;
  /** At least the start. */
  path: LatLon[];
  /** 0 to 5 on the F or EF scale. */
  magnitude: number | null;
  states: string[];
  deathCount: number | null;
  injuryCount: number | null;
  lengthM: number | null;
  widthM: number | null;
}

/** One county's part of a tornado in NCEI Storm Events. */
export interface CountySegment extends TornadoRecord {
  /** Whether the row names a neighbouring county that the same tornado also crossed. */
  hasOtherSegment: boolean;
  eventNarrative: string;
  episodeNarrative: string;
}

/** One damage line of the NWS Damage Assessment Toolkit. */
export interface SurveyLine extends TornadoRecord {
  peakWindMps: number | null;
}

export interface CycloneFix extends TrackPoint {
  /** HU, TS, TD, EX (extratropical) and so on. */
  status: string;
  /** The centre crosses a coast here, in any country. */
  isLandfall: boolean;
  windKt: number | null;
  pressureHpa: number | null;
}

export interface Cyclone {
  /** Basin, number and year, such as AL122005. */
  id: string;
  /** In capitals. Null for an unnamed storm. */
  name: string | null;
  fixes: CycloneFix[];
}

export interface DerechoRecord {
  confidence: 'Definitive' | 'Likely' | 'Possible' | 'Hybrid';
  startTimeMs: number;
  endTimeMs: number;
  path: LatLon[];
  lengthM: number;
  gusts: GustReport[];
}

export interface HistorySources {
  spcTornadoes: TornadoRecord[];
  countySegments: CountySegment[];
  surveyLines: SurveyLine[];
  cyclones: Cyclone[];
  /** A published table and not a feed, so only the bundle's generator supplies it. */
  derechos?: DerechoRecord[];
}
