import type { SourcedStormMotion, StormMotion } from '@tornado/model/storm-motion';

import type { WindProfile } from '../wind-profile.ts';
import { getMeanMotion } from './mean-motion.ts';

/** Ordinary cells move with the mean wind of the lowest 6 km. */
const STEERING_DEPTH_M = 6000;
const STEERING_LAYER_COUNT = 12;

/** A layer without a measured wind borrows the nearest one, up to this far above or below. */
const MAX_LEVEL_DISTANCE_M = 2500;

interface StormMotionSources {
  /** The mean motion of the official storm tracks. */
  official: StormMotion | null;
  /** From trackStormMotion. */
  tracked: StormMotion | null;
  windProfile: WindProfile;
}

/** Official, else tracked, else estimated. Null when none exists: unknown is not stationary. */
export function selectStormMotion({
  official,
  tracked,
  windProfile,
}: StormMotionSources): SourcedStormMotion | null {
  if (official) return { ...official, source: 'official' };
  if (tracked) return { ...tracked, source: 'tracked' };
  const estimated = estimateStormMotion(windProfile);
  return estimated && { ...estimated, source: 'windProfile' };
}

/** The 0-6 km mean wind, every height weighted equally; null when the profile is too shallow. */
function estimateStormMotion(profile: WindProfile): StormMotion | null {
  const layerWinds = [];
  for (let layerIndex = 0; layerIndex < STEERING_LAYER_COUNT; layerIndex++) {
    const heightM = ((layerIndex + 0.5) * STEERING_DEPTH_M) / STEERING_LAYER_COUNT;
    const distancesM = profile.map((level) => Math.abs(level.heightAboveRadarM - heightM));
    const nearestDistanceM = Math.min(...distancesM);
    if (nearestDistanceM > MAX_LEVEL_DISTANCE_M) return null;
    layerWinds.push(profile[distancesM.indexOf(nearestDistanceM)]!);
  }
  return getMeanMotion(layerWinds);
}
