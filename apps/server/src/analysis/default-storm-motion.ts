import { findLastVelocityCutIndex } from '@tornado/model/analysis-api';
import type { SourcedStormMotion, StormMotion } from '@tornado/model/storm-motion';
import { selectStormMotion } from '@tornado/science/storm-motion/default-motion';
import type { WindProfile } from '@tornado/science/wind-profile';

import type { OfficialMarkerStore } from '../official-markers/official-marker-store.ts';
import type { Radar } from '../radar/radar.ts';
import type { Scan } from '../radar/scan.ts';
import { findPreviousScan, ignoreUpstreamError } from './previous-scan.ts';
import type { VolumeAnalysis } from './volume-analysis.ts';

/** Null when no source has a motion. The result changes once the official tracks are issued. */
export type GetStormMotion = (scan: Scan) => Promise<SourcedStormMotion | null>;

interface StormMotionDependencies {
  radar: Radar;
  analysis: VolumeAnalysis;
  officialMarkers: OfficialMarkerStore;
}

/** Reads each source only when every better one is missing. */
export function createStormMotionReader(dependencies: StormMotionDependencies): GetStormMotion {
  const { radar, analysis, officialMarkers } = dependencies;

  /** Tracks are issued after a volume ends, so the newest volume uses those of the previous one. */
  async function getOfficialMotion(scan: Scan): Promise<StormMotion | null> {
    const motion = await officialMarkers.getMeanCellMotion(scan);
    if (motion) return motion;
    const previousScan = await findPreviousScan(radar.catalog, scan);
    return previousScan && officialMarkers.getMeanCellMotion(previousScan);
  }

  async function getTrackedMotion(scan: Scan): Promise<StormMotion | null> {
    const previousScan = await findPreviousScan(radar.catalog, scan);
    return previousScan && analysis.getTrackedMotion(previousScan, scan);
  }

  async function getWindProfile(scan: Scan): Promise<WindProfile> {
    const cutIndex = findLastVelocityCutIndex(await radar.volumes.getDetail(scan));
    return cutIndex === undefined
      ? []
      : (await analysis.getDealiasStep(scan, cutIndex)).windProfile;
  }

  return async (scan) => {
    const official = await getOfficialMotion(scan).catch(ignoreUpstreamError);
    const tracked = official ? null : await getTrackedMotion(scan).catch(ignoreUpstreamError);
    const windProfile = (official ?? tracked) ? [] : await getWindProfile(scan);
    return selectStormMotion({ official, tracked, windProfile });
  };
}
