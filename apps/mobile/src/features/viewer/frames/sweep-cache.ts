import type { Patch } from '@tornado/model/patch';
import type { PatchRegion } from '@tornado/model/patch-window';
import type { PatchAddress } from '@tornado/model/radar-api';
import { LRUCache } from 'lru-cache';

import { isWindowInside } from './visible-window';

/** With the map's texture cache, this keeps a viewer under 60 MB. */
export const SWEEP_CACHE_BYTES = 24_000_000;

export type SweepAddress = Omit<PatchAddress, 'region'>;

/** A sweep has at most one patch of each kind, so a new window replaces the previous one. */
type PatchKind = 'overview' | 'window' | 'full';

function getKind(region: PatchRegion): PatchKind {
  return typeof region === 'string' ? region : 'window';
}

function getKey(sweep: SweepAddress, kind: PatchKind): string {
  const { siteId, scanId, revision, cutIndex, product } = sweep;
  return `${siteId}/${scanId}/${revision}/${cutIndex}/${product}/${kind}`;
}

/** The patches that one viewer holds in memory. The least recently added or drawn are evicted. */
export class SweepCache {
  private readonly entries = new LRUCache<string, { region: PatchRegion; patch: Patch }>({
    maxSize: SWEEP_CACHE_BYTES,
    sizeCalculation: ({ patch }) => patch.codes.length,
  });

  add(sweep: SweepAddress, region: PatchRegion, patch: Patch): void {
    this.entries.set(getKey(sweep, getKind(region)), { region, patch });
  }

  /** The patches to draw, bottom to top. */
  getPatches(sweep: SweepAddress): Patch[] {
    const kinds: PatchKind[] = this.hasRegion(sweep, 'full') ? ['full'] : ['overview', 'window'];
    return kinds.flatMap((kind) => this.entries.get(getKey(sweep, kind))?.patch ?? []);
  }

  hasRegion(sweep: SweepAddress, region: PatchRegion): boolean {
    if (this.entries.has(getKey(sweep, 'full'))) return true;
    const cachedRegion = this.entries.peek(getKey(sweep, getKind(region)))?.region;
    return typeof region === 'object' && typeof cachedRegion === 'object'
      ? isWindowInside(region, cachedRegion)
      : cachedRegion !== undefined;
  }
}
