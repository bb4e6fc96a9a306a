import type { Patch } from '@tornado/model/patch';
import { formatPatchRegion, type PatchRegion } from '@tornado/model/patch-window';
import { getPatchProduct, type Product } from '@tornado/model/product';
import { getPatchPath } from '@tornado/model/radar-api';
import { getPaneProducts } from '@tornado/model/radar-view';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { DownloadQueue, type Download } from '../../../services/download-queue';
import type { ViewerStore } from '../viewer-store';
import type { FrameSource, Scan } from './frame-source';
import {
  INITIAL_FRAME_STATE,
  type FrameState,
  type FrameStatus,
  type Picture,
} from './frame-state';
import { getFirstRegion, planLoading, type Resource } from './load-plan';
import { ScanCatalog } from './scan-catalog';
import { SweepCache, type SweepAddress } from './sweep-cache';
import { buildFrames, findCut, findFrameIndex, type Frame } from './timeline';
import { getVisibleWindow } from './visible-window';

/** Downloads what a viewer's state calls for, and publishes what can be drawn in `frameStore`. */
export class FrameLoader {
  readonly frameStore = createStore<FrameState>(() => INITIAL_FRAME_STATE);

  private readonly viewerStore: ViewerStore;
  private readonly source: FrameSource;
  private readonly cache = new SweepCache();
  private readonly queue = new DownloadQueue(() => this.update());
  private catalog: ScanCatalog;
  private frames: Frame[] = [];
  private frameInputs: unknown[] = [];
  private isStarted = false;

  constructor(viewerStore: ViewerStore, source: FrameSource) {
    this.viewerStore = viewerStore;
    this.source = source;
    this.catalog = new ScanCatalog(viewerStore.getState().site.id);
    viewerStore.subscribe((state, previous) => {
      if (state.site !== previous.site) this.catalog = new ScanCatalog(state.site.id);
      this.update();
    });
  }

  start(): void {
    this.isStarted = true;
    this.update();
  }

  /** Aborts all downloads. What is in memory can still be shown. */
  stop(): void {
    this.isStarted = false;
    this.update();
  }

  /** Replaces the scan list, keeping the details already loaded, and retries failed downloads. */
  setScans(siteId: string, scans: Scan[]): void {
    if (siteId !== this.catalog.siteId) return;
    this.catalog.setScans(scans);
    this.retryFailedDownloads();
  }

  retryFailedDownloads(): void {
    this.queue.clearFailures();
    this.update();
  }

  private update(): void {
    const { view, site, viewport, isPlaying, isScrubbing } = this.viewerStore.getState();
    const frames = this.getFrames();
    const selectedIndex = findFrameIndex(frames, view.frameTimeMs);
    const visibleWindow = getVisibleWindow(site, view.tiltDeg, view.camera, viewport);
    const paneCount = getPaneProducts(view).length;

    const input = { frames, selectedIndex, visibleWindow, paneCount, isPlaying, isScrubbing };
    this.queue.setStages(this.isStarted ? this.listDownloadStages(planLoading(input)) : []);

    const previous = this.frameStore.getState();
    const firstRegion = getFirstRegion(visibleWindow);
    const statuses = frames.map((frame) => this.getStatus(frame, firstRegion));
    // A viewer that follows the newest sweep shows the newest one that has arrived.
    const drawnIndex = view.frameTimeMs === 'live' ? statuses.lastIndexOf('loaded') : selectedIndex;
    const drawnFrame = statuses[drawnIndex] === 'loaded' ? frames[drawnIndex] : undefined;

    this.frameStore.setState({
      scans: this.catalog.scans,
      frames,
      statuses: shallow(statuses, previous.statuses) ? previous.statuses : statuses,
      selectedIndex,
      picture: this.getPicture(drawnFrame ?? previous.picture?.frame, previous.picture),
    });
  }

  /** Memoised, so that a frame step does not render the timeline's track again. */
  private getFrames(): Frame[] {
    const { product, tiltDeg } = this.viewerStore.getState().view;
    const inputs = [this.catalog.scans, getPatchProduct(product), tiltDeg] as const;
    if (!shallow<readonly unknown[]>(inputs, this.frameInputs)) {
      this.frameInputs = [...inputs];
      this.frames = buildFrames(...inputs);
    }
    return this.frames;
  }

  private getStatus(frame: Frame, firstRegion: PatchRegion): FrameStatus {
    const sweep = this.getSweep(frame, this.viewerStore.getState().view.product);
    if (!sweep) return this.queue.hasFailed(this.catalog.getKey(frame.scan)) ? 'failed' : 'loading';
    if (this.cache.hasRegion(sweep, firstRegion) || this.cache.hasRegion(sweep, 'overview')) {
      return 'loaded';
    }
    // Until the detail arrives, cut 0 is a guess, and may simply lack the product.
    const isDetailPending =
      !frame.scan.detail && !this.queue.hasFailed(this.catalog.getKey(frame.scan));
    const key = getPatchPath({ ...sweep, region: formatPatchRegion(firstRegion) });
    return this.queue.hasFailed(key) && !isDetailPending ? 'failed' : 'loading';
  }

  /** Returns `previous` if nothing in it changed, and null if the first pane has nothing to draw. */
  private getPicture(frame: Frame | undefined, previous: Picture | null): Picture | null {
    if (!frame) return null;
    const patchesByPane = getPaneProducts(this.viewerStore.getState().view).map(
      (product, index) => {
        const sweep = this.getSweep(frame, product);
        const patches = sweep ? this.cache.getPatches(sweep) : [];
        const previousPatches = previous?.patchesByPane[index];
        return previousPatches && shallow(patches, previousPatches) ? previousPatches : patches;
      },
    );
    const patch = patchesByPane[0]?.[0];
    if (!patch) return null;
    if (previous?.frame === frame && shallow(patchesByPane, previous.patchesByPane))
      return previous;
    const tiltDeg = findCut(frame)?.tiltDeg ?? patch.elevationDeg;
    return { frame, timeMs: patch.sweepTimeMs, tiltDeg, patchesByPane };
  }

  private *listDownloadStages(plan: Iterable<Resource[]>): Generator<Download[]> {
    for (const resources of plan) {
      yield resources.flatMap((resource) =>
        resource.kind === 'detail'
          ? this.listDetailDownloads(resource.scan)
          : this.listPatchDownloads(resource.frame, resource.region),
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

  private listPatchDownloads(frame: Frame, region: PatchRegion): Download[] {
    return getPaneProducts(this.viewerStore.getState().view).flatMap((product) => {
      const sweep = this.getSweep(frame, product);
      if (!sweep || this.cache.hasRegion(sweep, region)) return [];
      const address = { ...sweep, region: formatPatchRegion(region) };
      const run = async (signal: AbortSignal) => {
        this.cache.add(sweep, region, await this.source.fetchPatch(address, signal));
      };
      return { key: getPatchPath(address), run };
    });
  }

  /** Null if the frame's cut is not known yet, or is known to lack `product`. */
  private getSweep(frame: Frame, product: Product): SweepAddress | null {
    const patchProduct = getPatchProduct(product);
    const cut = findCut(frame);
    if (frame.cutIndex === null || (cut && !(patchProduct in cut.sweepTimesMs))) return null;
    const { siteId } = this.catalog;
    const { scanId, revision } = frame.scan;
    return { siteId, scanId, revision, cutIndex: frame.cutIndex, product: patchProduct };
  }
}
