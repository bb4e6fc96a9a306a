// What the server derives from a scan. These are plain query options, so that an export or the 3D
// view can also pass them to `queryClient.fetchQuery`.
import { queryOptions, skipToken } from '@tanstack/react-query';
import {
  findLastVelocityCutIndex,
  getMeltingLayerPath,
  getRotationPath,
  getStormMotionPath,
  scanRotationSchema,
  scanStormMotionSchema,
} from '@tornado/model/analysis-api';
import { meltingLayerSchema } from '@tornado/model/hydrometeor';
import { getOfficialMarkersPath, officialMarkersSchema } from '@tornado/model/official-markers';
import type { z } from 'zod';

import type { FrameSource, Scan } from './frame-source';

export type ScanQuery<Value> = ReturnType<typeof createQuery<Value>>;

/** The query is skipped while `scan` is undefined. */
export type CreateScanQuery<Value> = (
  source: FrameSource,
  siteId: string,
  scan: Scan | undefined,
) => ScanQuery<Value>;

function createQuery<Value>(
  source: FrameSource,
  path: string | undefined,
  schema: z.ZodType<Value>,
) {
  return queryOptions<Value>({
    // Keyed by source, so that what a share link carries can never appear on live radar.
    queryKey: ['scan-analysis', source.key, path],
    queryFn: path ? ({ signal }) => source.fetchAnalysis(path, schema, signal) : skipToken,
    staleTime: Infinity,
  });
}

/** Also skipped until the scan's detail lists a cut with velocity. */
export function createRotationQuery(source: FrameSource, siteId: string, scan: Scan | undefined) {
  const cutIndex = scan?.detail && findLastVelocityCutIndex(scan.detail);
  const path =
    scan && cutIndex !== undefined ? getRotationPath({ ...scan, siteId, cutIndex }) : undefined;
  return createQuery(source, path, scanRotationSchema);
}

export function createStormMotionQuery(
  source: FrameSource,
  siteId: string,
  scan: Scan | undefined,
) {
  return createQuery(
    source,
    scan && getStormMotionPath({ ...scan, siteId }),
    scanStormMotionSchema,
  );
}

export function createMeltingLayerQuery(
  source: FrameSource,
  siteId: string,
  scan: Scan | undefined,
  cutIndex: number,
) {
  const path = scan && getMeltingLayerPath({ ...scan, siteId, cutIndex });
  return createQuery(source, path, meltingLayerSchema);
}

export function createOfficialMarkersQuery(
  source: FrameSource,
  siteId: string,
  scan: Scan | undefined,
) {
  const path = scan && getOfficialMarkersPath(siteId, scan.scanId);
  return createQuery(source, path, officialMarkersSchema);
}
