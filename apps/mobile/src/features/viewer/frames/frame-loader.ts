import type { Patch } from '@tornado/model/patch';
import { formatPatchRegion, type PatchRegion, type PatchWindow } from '@tornado/model/patch-window';
import { getSweepProduct, isDimmedInWeakEcho, type Product } from '@tornado/model/product';
import { getPatchPath, type ScanDetail } from '@tornado/model/radar-api';
import { getPaneProducts, type RadarView } from '@tornado/model/radar-view';
import { createStore } from 'zustand/vanilla';

import { DownloadQueue, type Download } from '../../../services/download-queue';
import type { ViewerStore } from '../viewer-store';
import type { FrameSource, Scan } from './frame-source';
import { INITIAL_FRAME_STATE, type FrameState, type FrameStatus } from './frame-state';
import type { LiveSweep } from './live-sweep';
import { getFirstRegion, getMaxLoopFrameCount, planLoading, type Resource } from './load-plan';
import { buildPicture, getSweepAddress, reuseIfEqual } from './picture';
import { prefetchFirstPicture } from './prefetch-first-picture';
import { ScanCatalog } from './scan-catalog';
import { SweepCache, type SweepAddress } from './sweep-cache';
import {
  buildFrames,
  findFrameIndex,
  findRepresentativeScan,
  getTiltsDeg,
  isAwaitingProduct,
  type Frame,
} from './timeline';
import { getVisibleWindow } from './visible-window';

/** The products to download for `region` of each frame. */
function listRequiredProducts(view: RadarView, region: PatchRegion): Product[] {
  const products = getPaneProducts(view);
  const needsMask = typeof region === 'string' && products.some(isDimmedInWeakEcho);
  return needsMask ? [...products, 'REF'] : products;
}

/** Downloads what a viewer's state calls for, and publishes what can be drawn in `frameStore`. */
export class FrameLoader {
  readonly frameStore = createStore<FrameState>(() => INITIAL_FRAME_STATE);

  private readonly viewerStore: ViewerStore;
  private readonly source: FrameSource;
  private readonly cache = new SweepCache();
  private readonly queue = new DownloadQueue(() => this.updateFrames());
  private catalog: ScanCatalog;
  private frames: Frame[] = [];
  private frameInputs: readonly unknown[] = [];
  private liveSweeps: LiveSweep[] = [];
  private isStarted = false;

  constructor(viewerStore: ViewerStore, source: FrameSource) {
    this.viewerStore = viewerStore;
    this.source = source;
    this.catalog = new ScanCatalog(viewerStore.getState().site.id);
    viewerStore.subscribe((state, previous) => {
      if (state.site !== previous.site) {
        this.catalog = new ScanCatalog(state.site.id);
        prefetchFirstPicture(source, state);
      }
      this.updateFrames();
    });
  }

  startLoading(): void {
    this.isStarted = true;
    this.updateFrames();
  }

  /** Aborts all downloads. What is in memory can still be shown. */
  stopLoading(): void {
    this.isStarted = false;
    this.updateFrames();
  }

  /** Replaces the scan list, keeping the details already loaded, and retries failed downloads. */
  setScans(siteId: string, scans: Scan[]): void {
    if (siteId !== this.catalog.siteId) return;
    this.catalog.setScans(scans);
    const { view, updateView } = this.viewerStore.getState();
    const hasExpired =
      view.frameTimeMs !== 'live' && view.frameTimeMs < (scans[0]?.startTimeMs ?? 0);
    if (this.source.isLive && hasExpired) updateView({ frameTimeMs: 'live' });
    this.retryFailedDownloads();
  }

  /** Adds or updates the volume that the radar is scanning. */
  setLiveDetail(siteId: string, detail: ScanDetail): void {
    if (siteId !== this.catalog.siteId) return;
    this.catalog.setLiveDetail(detail);
    this.setScans(siteId, this.catalog.scans);
  }

  /** Sets the partial sweeps to draw over the newest frame. */
  setLiveSweeps(liveSweeps: LiveSweep[]): void {
    this.liveSweeps = liveSweeps;
    this.updateFrames();
  }

  retryFailedDownloads(): void {
    this.queue.clearFailures();
    this.updateFrames();
  }

  /** Bottom to top. */
  getLoadedPatches(sweep: SweepAddress): Patch[] {
    return this.cache.getPatches(sweep);
  }

  /** A loaded patch that has every gate of `window`. */
  findWindowPatch(sweep: SweepAddress, window: PatchWindow): Patch | undefined {
    return this.cache.hasRegion(sweep, window) ? this.cache.getPatches(sweep).at(-1) : undefined;
  }

  private updateFrames(): void {
    const { view, site, viewport, isPlaying, isScrubbing } = this.viewerStore.getState();
    const frames = this.getFrames(view);
    const selectedIndex = findFrameIndex(frames, view.frameTimeMs);
    const visibleWindow = getVisibleWindow(site, view.tiltDeg, view.camera, viewport);
    const productCount = listRequiredProducts(view, 'overview').length;

    const input = {
      frames,
      selectedIndex,
      visibleWindow,
      productCount,
      isPlaying,
      isScrubbing,
      isCovered: view.gridView !== null,
    };
    this.queue.setStages(this.isStarted ? this.listDownloadStages(view, planLoading(input)) : []);

    const previous = this.frameStore.getState();
    const firstRegion = getFirstRegion(visibleWindow);
    const statuses = frames.map((frame) => this.getStatus(view, frame, firstRegion));
    // A viewer that follows the newest sweep shows the newest one that has arrived.
    const drawnIndex = view.frameTimeMs === 'live' ? statuses.lastIndexOf('loaded') : selectedIndex;
    const frame = statuses[drawnIndex] === 'loaded' ? frames[drawnIndex] : previous.picture?.frame;
    const scan = findRepresentativeScan(this.catalog.scans, frames[selectedIndex]?.scan);
    const tiltsDeg = scan ? getTiltsDeg(scan, view.product) : [];

    this.frameStore.setState({
      scans: this.catalog.scans,
      frames,
      statuses: reuseIfEqual(statuses, previous.statuses),
      downloadError: this.queue.getLastError(),
      prefetchCount: Math.min(frames.length, getMaxLoopFrameCount(productCount)),
      selectedIndex,
      tiltsDeg: reuseIfEqual(tiltsDeg, previous.tiltsDeg),
      picture: frame
        ? buildPicture(this.cache, view, frame, previous.picture, this.liveSweeps)
        : null,
    });
  }

  /** Memoised, so that a frame step does not render the timeline's track again. */
  private getFrames({ product, secondProduct, tiltDeg }: RadarView): Frame[] {
    const { scans } = this.catalog;
    const inputs = [scans, getSweepProduct(product), secondProduct, tiltDeg];
    if (inputs.some((input, index) => input !== this.frameInputs[index])) {
      this.frameInputs = inputs;
      // A new frame waits for both panes, so that the second one does not go blank.
      this.frames = buildFrames(scans, product, tiltDeg).filter(
        (frame) => !secondProduct || !isAwaitingProduct(frame, secondProduct),
      );
    }
    return this.frames;
  }

  private getStatus(view: RadarView, frame: Frame, firstRegion: PatchRegion): FrameStatus {
    const { cache, catalog, queue } = this;
    const sweep = getSweepAddress(view, frame, view.product);
    if (sweep && (cache.hasRegion(sweep, 'overview') || cache.hasRegion(sweep, firstRegion))) {
      return 'loaded';
    }
    // Until the detail arrives, cut 0 is a guess, and its failure may only mean a wrong guess.
    if (!frame.scan.detail && !queue.hasFailed(catalog.getKey(frame.scan))) return 'loading';
    if (!sweep) return 'failed';
    const key = getPatchPath({ ...sweep, region: formatPatchRegion(firstRegion) });
    return queue.hasFailed(key) ? 'failed' : 'loading';
  }

  private *listDownloadStages(view: RadarView, plan: Iterable<Resource[]>): Generator<Download[]> {
    for (const resources of plan) {
      yield resources.flatMap((resource) =>
        resource.kind === 'detail'
          ? this.listDetailDownloads(resource.scan)
          : this.listPatchDownloads(view, resource.frame, resource.region),
      );
    }
  }

  private listDetailDownloads(scan: Scan): Download[] {
    if (scan.detail) return [];
    const { catalog, source } = this;
    const run = async (signal: AbortSignal) => {
      catalog.setDetail(scan, await source.fetchScanDetail(catalog.siteId, scan, signal));
    };
    return [{ key: catalog.getKey(scan), run }];
  }

  private listPatchDownloads(view: RadarView, frame: Frame, region: PatchRegion): Download[] {
    return listRequiredProducts(view, region).flatMap((product) => {
      const sweep = getSweepAddress(view, frame, product);
      if (!sweep || this.cache.hasRegion(sweep, region)) return [];
      const address = { ...sweep, region: formatPatchRegion(region) };
      const run = async (signal: AbortSignal) => {
        this.cache.add(sweep, region, await this.source.fetchPatch(address, signal));
      };
      return { key: getPatchPath(address), run };
    });
  }
}
