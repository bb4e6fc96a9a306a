import type { FastifyRequest } from 'fastify';

import type { AccessControl } from '../accounts/access-control.ts';
import type { ScanCatalog } from './scan-catalog.ts';
import type { ScanAddress } from './scan.ts';

export interface ScanAccess {
  isLive: boolean;
  /** The Cache-Control scope: `public` only for data that every tier may fetch. */
  cacheScope: 'public' | 'private';
}

export type AuthorizeScan = (
  request: FastifyRequest<{ Params: ScanAddress }>,
  /** `3d` for grids and cross-sections. */
  mode?: '2d' | '3d',
) => Promise<ScanAccess>;

/** Every route that returns data from a scan calls this first, before it reads any cache. */
export function createScanAuthorizer(catalog: ScanCatalog, access: AccessControl): AuthorizeScan {
  return async (request, mode = '2d') => {
    const isLive = await catalog.isLiveScan(request.params);
    if (isLive && mode === '2d') return { isLive, cacheScope: 'public' };
    await access.requireFeature(request, isLive ? 'radar3d' : 'archivedRadar');
    return { isLive, cacheScope: 'private' };
  };
}
