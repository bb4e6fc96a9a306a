import { clamp } from '@tornado/model/clamp';
import { LRUCache } from 'lru-cache';

import type { SkiaObject } from './skia.ts';

/** Holds a 12-frame loop of full sweeps (1.3 MB each) in two panes. */
const DEFAULT_MAX_BYTES = 34 * 1024 * 1024;

/**
 * A byte-bounded cache of Skia objects, which disposes each one that it evicts.
 *
 * Eviction is safe while the UI thread draws, because cached objects never leave the JavaScript
 * thread: they are recorded into pictures, and a picture holds its own native reference. Callers
 * must use a returned object before they request another, which could evict it.
 */
export class ResourceCache {
  private readonly resources: LRUCache<string, SkiaObject>;

  constructor(maxBytes = DEFAULT_MAX_BYTES) {
    this.resources = new LRUCache({ maxSize: maxBytes, dispose: (resource) => resource.dispose() });
  }

  get byteCount(): number {
    return this.resources.calculatedSize;
  }

  getOrCreate<T extends SkiaObject>(key: string, byteCount: number, create: () => T): T {
    const cached = this.resources.get(key);
    if (cached) return cached as T;
    const resource = create();
    // LRUCache rejects a size of 0, and does not store an entry larger than maxSize.
    const size = clamp(byteCount, 1, this.resources.maxSize);
    this.resources.set(key, resource, { size });
    return resource;
  }
}
