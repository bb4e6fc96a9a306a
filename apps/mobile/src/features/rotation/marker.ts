import type { LatLon } from '@tornado/model/geo';
import type {
  OfficialMesocyclone,
  OfficialStormTrack,
  OfficialTvs,
} from '@tornado/model/official-markers';
import type { Circulation, RotationKind } from '@tornado/model/rotation';

interface Marker<Type extends string, Feature extends LatLon> {
  /** Unique among the markers of one frame. */
  id: string;
  type: Type;
  /** When the feature was at its position. */
  timeMs: number;
  feature: Feature;
}

export interface CoupletMarker extends Marker<'couplet', Circulation> {
  /** The highest tilt scanned. A circulation that reaches it may be taller still. */
  highestTiltDeg: number;
}

export type OfficialMarker =
  | Marker<'mesocyclone', OfficialMesocyclone>
  | Marker<'tvs', OfficialTvs>
  | Marker<'stormTrack', OfficialStormTrack>;

/** Anything that opens Marker detail. */
export type RotationMarker = CoupletMarker | OfficialMarker;

export const ROTATION_KIND_LABELS: Record<RotationKind, string> = {
  tvs: 'TVS level',
  meso: 'Meso level',
};
