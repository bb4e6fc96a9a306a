import type { AntennaLocation } from '@tornado/model/volume';

import type { SweepSegment } from './segment.ts';

/** Facts about a whole volume. A key is absent until a message supplies it. */
export interface VolumeMetadata {
  siteId?: string;
  antenna?: AntennaLocation;
  vcp?: number;
  /** Indexed by elevation number minus 1. */
  plannedElevationsDeg?: number[];
}

/** What one message contributes to its volume. Readers throw RangeError for a damaged message. */
export interface MessageContent {
  metadata: VolumeMetadata;
  segment?: SweepSegment;
}
