// The one place that decides who may fetch radar data. A route calls one of these functions before
// it reads any cache, and puts the returned scope in its Cache-Control header. Each also refuses
// archived data as busy past the limit of requests in progress.
import { getReplayFeature, getScanFeature, getSpanFeature } from '@tornado/model/archive-access';
import type { SiteSpan } from '@tornado/model/archive-api';
import { getScanStartTimeMs } from '@tornado/model/radar-api';
import { hasFeature, type Feature } from '@tornado/model/tiers';
import type { FastifyRequest } from 'fastify';

import type { ServerContext } from '../context.ts';
import type { ScanCatalog } from './scan-catalog.ts';
import type { ScanAddress } from './scan.ts';

/** `public` only for data that every tier may fetch. */
type CacheScope = 'public' | 'private';

type AccessContext = Pick<ServerContext, 'access' | 'archiveAdmission'>;

export type AuthorizeScan = (
  request: FastifyRequest<{ Params: ScanAddress }>,
  /** `3d` for grids and cross-sections. */
  mode?: '2d' | '3d',
) => Promise<{ isLive: boolean; cacheScope: CacheScope }>;

/** For everything derived from one scan. */
export function createScanAuthorizer(catalog: ScanCatalog, context: AccessContext): AuthorizeScan {
  return async (request, mode = '2d') => {
    const { siteId, scanId } = request.params;
    const isLive = await catalog.isLiveScan(request.params);
    const scan = { siteId, startTimeMs: getScanStartTimeMs(scanId), isLive };
    const cacheScope = await authorizeFeature(context, request, getScanFeature(scan, mode));
    if (!isLive) context.archiveAdmission.admitRequest(request);
    return { isLive, cacheScope };
  };
}

/** For lists of archived scans, warnings and reports. */
export function authorizeSpan(
  context: AccessContext,
  request: FastifyRequest,
  span: SiteSpan,
): Promise<CacheScope> {
  return authorizeArchive(context, request, getSpanFeature(span));
}

/** For an event's replay and life chart. */
export function authorizeReplay(
  context: AccessContext,
  request: FastifyRequest,
  eventId: string,
): Promise<CacheScope> {
  return authorizeArchive(context, request, getReplayFeature(eventId));
}

async function authorizeArchive(
  context: AccessContext,
  request: FastifyRequest,
  feature: Feature,
): Promise<CacheScope> {
  const cacheScope = await authorizeFeature(context, request, feature);
  context.archiveAdmission.admitRequest(request);
  return cacheScope;
}

async function authorizeFeature(
  context: AccessContext,
  request: FastifyRequest,
  feature: Feature,
): Promise<CacheScope> {
  await context.access.requireFeature(request, feature);
  return hasFeature('free', feature) ? 'public' : 'private';
}
