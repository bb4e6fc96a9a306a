import { findLastVelocityCutIndex } from '@tornado/model/analysis-api';
import { getScanFeature } from '@tornado/model/archive-access';
import type { Grid, GridProduct, GridResolution } from '@tornado/model/grid';
import { getGridPath, MAX_EARLIER_SCAN_AGE_MS, type VolumeAddress } from '@tornado/model/grid-api';
import type { ScanDetail } from '@tornado/model/radar-api';
import type { RadarView } from '@tornado/model/radar-view';
import type { RotationFrame } from '@tornado/model/rotation';
import type { StormMotion } from '@tornado/model/storm-motion';
import { FEATURE_TIERS } from '@tornado/model/tiers';

import type { ApiClient } from '../../../services/api-client';
import type { FrameSource, Scan } from '../../viewer/frames/frame-source';
import { createRotationQuery, createStormMotionQuery } from '../../viewer/frames/scan-queries';
import { getTiltsDeg } from '../../viewer/frames/timeline';
import { applyDrift, STATIONARY_MOTION } from '../grid-view';
import type { Resource, VolumeResources } from './volume-resources';

/** A volume in progress is downloaded again at these counts, instead of after each of its cuts. */
const CUT_COUNT_STEPS = [1, 3, 6, 10];

export interface PlanContext {
  api: ApiClient;
  source: FrameSource;
  resources: VolumeResources;
  hasFailed: (resource: Resource<unknown>) => boolean;
}

type RotationResource = Resource<{ frames: RotationFrame[] }>;

/** Everything that the picture of one scan is made of. */
export interface VolumePlan {
  scan: Scan;
  /** Absent when the user has set the motion. */
  motion?: Resource<{ motion: StormMotion | null }>;
  /** Absent when the scan has no velocity. */
  rotation?: RotationResource;
  earlierRotation?: RotationResource;
  /** Absent until the scan's cuts and motion are known. */
  address?: VolumeAddress;
  /** Reflectivity, then the colour product if there is one. Empty without an address and a box. */
  grids: Record<GridResolution, Resource<Grid>[]>;
}

/** Free scans are requested without the session token, so that they are not linked to a user. */
export function fetchVolumeBytes(
  { api, source }: Pick<PlanContext, 'api' | 'source'>,
  scan: { siteId: string; startTimeMs: number },
  path: string,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const feature = getScanFeature({ ...scan, isLive: source.isLive }, '3d');
  return api.requestBytes(path, { signal, isAnonymous: FEATURE_TIERS[feature] === 'free' });
}

function chooseCutCount({ cuts, completeCutCount }: ScanDetail): number {
  if (completeCutCount === undefined) return cuts.length;
  return CUT_COUNT_STEPS.findLast((count) => count <= completeCutCount) ?? completeCutCount;
}

/** The scan that supplies the tilts that a volume in progress has not reached. */
function findFillScan(scan: Scan, scans: Scan[]): Scan | undefined {
  if (scan.detail?.completeCutCount === undefined) return undefined;
  const previous = scans.findLast(({ startTimeMs }) => startTimeMs < scan.startTimeMs);
  const isRecent = previous && scan.startTimeMs - previous.startTimeMs < MAX_EARLIER_SCAN_AGE_MS;
  return isRecent ? previous : undefined;
}

export function planVolume(
  context: PlanContext,
  { siteId, stormMotion, gridView }: RadarView,
  scan: Scan,
  scans: Scan[],
): VolumePlan {
  const { source, resources } = context;
  const earlierScan = findFillScan(scan, scans);
  const planRotation = (rotationScan: Scan | undefined) =>
    rotationScan?.detail && findLastVelocityCutIndex(rotationScan.detail) !== undefined
      ? resources.getAnalysis(createRotationQuery(source, siteId, rotationScan))
      : undefined;
  const plan: VolumePlan = {
    scan,
    motion: stormMotion
      ? undefined
      : resources.getAnalysis(createStormMotionQuery(source, siteId, scan)),
    rotation: planRotation(scan),
    earlierRotation: planRotation(earlierScan),
    grids: { coarse: [], full: [] },
  };
  const isMotionPending = plan.motion && !plan.motion.value && !context.hasFailed(plan.motion);
  if (!scan.detail || isMotionPending) return plan;

  const { headingDeg, speedMps } = stormMotion ?? plan.motion?.value?.motion ?? STATIONARY_MOTION;
  const address = {
    siteId,
    scanId: scan.scanId,
    revision: scan.revision,
    motion: { headingDeg, speedMps },
    cutCount: chooseCutCount(scan.detail),
    earlierScanId: earlierScan?.scanId,
  };
  if (!gridView) return { ...plan, address };

  const { colorProduct } = gridView;
  const hasColorGrid = colorProduct !== 'REF' && getTiltsDeg(scan, colorProduct).length > 0;
  const products: GridProduct[] = hasColorGrid ? ['REF', colorProduct] : ['REF'];
  const box = applyDrift(gridView.box, gridView, scan.startTimeMs);
  const planGrids = (resolution: GridResolution) =>
    products.map((product) => {
      const path = getGridPath(address, product, resolution, box);
      return resources.getGrid(path, (signal) =>
        fetchVolumeBytes(context, { ...scan, siteId }, path, signal),
      );
    });
  return { ...plan, address, grids: { coarse: planGrids('coarse'), full: planGrids('full') } };
}
