import type { MapCamera } from '@tornado/model/radar-view';
import { getVisibleWorldBox, type Size } from '@tornado/render/camera';
import type { SkiaApi } from '@tornado/render/skia';
import {
  getCoveringTiles,
  getTileAndAncestors,
  getTileKey,
  type TileAddress,
} from '@tornado/render/tile-address';
import { getTileZoom, type TileSet } from '@tornado/render/tile-layer';
import { decodeTile, disposeTile, type DecodedTile } from '@tornado/render/vector-tile';
import { LRUCache } from 'lru-cache';

import { DownloadQueue, type Download } from '../../services/download-queue';
import { createEmitter } from '../../services/emitter';
import type { TileClient, TileMetadata } from './tile-client';

const MAX_MEMORY_BYTES = 24 * 1024 * 1024;
const MAX_TILE_COUNT = 256;
/** Tiles this many screen points outside the view are loaded too. */
const PREFETCH_MARGIN = 64;

export interface TileView {
  camera: MapCamera;
  viewport: Size;
}

export type TileViewStatus = 'loaded' | 'loading' | 'failed';

/** Loads the vector tiles that the mounted maps need, and keeps them decoded in memory. */
export class TileStore {
  private readonly skia: SkiaApi;
  private readonly client: TileClient;
  private readonly viewsByListener = new Map<() => void, TileView>();
  private readonly settledDownloads = createEmitter<void>();
  private readonly queue = new DownloadQueue(() => {
    this.updateDownloads();
    this.settledDownloads.emitEvent();
  });
  private readonly tiles = new LRUCache<string, DecodedTile>({
    max: MAX_TILE_COUNT,
    maxSize: MAX_MEMORY_BYTES,
    sizeCalculation: (tile) => Math.max(tile.byteCount, 1),
    dispose: disposeTile,
  });
  /** Not loaded again until a view moves, so that a view larger than the cache cannot loop. */
  private readonly recentlyLoadedKeys = new Set<string>();
  private metadata: TileMetadata | undefined;
  private hasLoadedMetadata = false;

  constructor(skia: SkiaApi, client: TileClient) {
    this.skia = skia;
    this.client = client;
  }

  getTileSet(): TileSet | undefined {
    if (!this.metadata) return undefined;
    return { ...this.metadata, getTile: (address) => this.tiles.get(getTileKey(address)) };
  }

  /** Loads the tiles for `view`, and calls `listener` as each arrives. */
  setView(listener: () => void, view: TileView): void {
    const previous = this.viewsByListener.get(listener);
    if (previous?.camera === view.camera && previous.viewport === view.viewport) return;
    this.viewsByListener.set(listener, view);
    this.recentlyLoadedKeys.clear();
    this.updateDownloads();
  }

  removeView(listener: () => void): void {
    this.viewsByListener.delete(listener);
    this.updateDownloads();
  }

  /** Calls `listener` when any download succeeds or fails. Returns an unsubscribe function. */
  subscribe(listener: () => void): () => void {
    return this.settledDownloads.subscribe(listener);
  }

  /** The worst state among the tiles that `view` shows at its own zoom. Loads nothing. */
  getViewStatus({ camera, viewport }: TileView): TileViewStatus {
    const { metadata, queue, tiles } = this;
    if (!metadata) return queue.hasFailed('metadata') ? 'failed' : 'loading';
    const z = getTileZoom(camera.zoom, metadata.maxZoom);
    const missingKeys = getCoveringTiles(getVisibleWorldBox(camera, viewport), z)
      .map(getTileKey)
      .filter((key) => !tiles.has(key));
    if (missingKeys.some((key) => queue.hasFailed(key))) return 'failed';
    return missingKeys.length > 0 ? 'loading' : 'loaded';
  }

  /** Also reloads the metadata, since tiles fail when their URL template has been retired. */
  retryFailedDownloads(): void {
    const keys = ['metadata', ...this.getVisibleAddresses().map(getTileKey)];
    if (keys.some((key) => this.queue.hasFailed(key))) this.hasLoadedMetadata = false;
    this.queue.clearFailures();
    this.updateDownloads();
  }

  private getVisibleAddresses(): TileAddress[] {
    const { metadata } = this;
    if (!metadata) return [];
    return [...this.viewsByListener.values()].flatMap(({ camera, viewport }) =>
      getCoveringTiles(
        getVisibleWorldBox(camera, viewport, PREFETCH_MARGIN),
        getTileZoom(camera.zoom, metadata.maxZoom),
      ),
    );
  }

  private updateDownloads(): void {
    const downloads = this.getVisibleAddresses().flatMap((address) => this.planDownload(address));
    if (!this.hasLoadedMetadata && this.viewsByListener.size > 0) {
      downloads.unshift({ key: 'metadata', run: (signal) => this.loadMetadata(signal) });
    }
    this.queue.setStages([downloads]);
  }

  /** A tile that failed is replaced by its nearest ancestor, which may be on disk. */
  private planDownload(visibleAddress: TileAddress): Download[] {
    const { metadata } = this;
    const address = getTileAndAncestors(visibleAddress).find(
      (candidate) => !this.queue.hasFailed(getTileKey(candidate)),
    );
    if (!metadata || !address) return [];
    const key = getTileKey(address);
    if (this.tiles.has(key) || this.recentlyLoadedKeys.has(key)) return [];

    const run = async (signal: AbortSignal) => {
      const decode = (bytes: Uint8Array) => decodeTile(this.skia, bytes);
      this.tiles.set(key, await this.client.loadTile(metadata, address, decode, signal));
      this.recentlyLoadedKeys.add(key);
      // The queue does not report a download that completes after it was aborted.
      if (signal.aborted) this.settledDownloads.emitEvent();
      for (const listener of this.viewsByListener.keys()) listener();
    };
    return [{ key, run }];
  }

  private async loadMetadata(signal: AbortSignal): Promise<void> {
    this.metadata ??= await this.client.readCachedMetadata();
    this.updateDownloads();
    const previousUrlTemplate = this.metadata?.urlTemplate;
    this.metadata = await this.client.loadMetadata(signal);
    this.hasLoadedMetadata = true;
    if (this.metadata.urlTemplate !== previousUrlTemplate) this.queue.clearFailures();
  }
}
