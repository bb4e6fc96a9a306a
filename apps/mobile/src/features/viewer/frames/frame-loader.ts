import type { Patch } from '@tornado/model/patch';
import { formatPatchRegion, type PatchRegion } from '@tornado/model/patch-window';
import { getPatchProduct, type Product } from '@tornado/model/product';
import { getPatchPath, type ScanDetail } from '@tornado/model/radar-api';
import { getPaneProducts } from '@tornado/model/radar-view';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { ViewerStore } from '../viewer-store';
import { DownloadQueue, type Download } from './download-queue';
import type { FrameSource, Scan } from './frame-source';
import {
  INITIAL_FRAME_STATE,
  type FrameState,
  type FrameStatus,
  type Picture,
} from './frame-state';
import { getFirstRegion, planLoading, type Resource } from './load-plan';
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
  private scans: Scan[] = [];
  private unreadableScanKeys = new Set<string>();
  private frames: Frame[] = [];
  private frameInputs: unknown[] = [];
  private isStarted = false;

  constructor(viewerStore: ViewerStore, source: FrameSource) {
    this.viewerStore = viewerStore;
    this.source = source;
    viewerStore.subscribe((state, previous) => {
      if (state.site !== previous.site) this.scans = [];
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
    if (siteId !== this.viewerStore.getState().site.id) return;
    const details = new Map(this.scans.map((scan) => [this.getScanKey(scan), scan.detail]));
    this.scans = scans
      .filter((scan) => !this.unreadableScanKeys.has(this.getScanKey(scan)))
      .map((scan) => ({ ...scan, detail: scan.detail ?? details.get(this.getScanKey(scan)) }));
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
      scans: this.scans,
      frames,
      statuses: shallow(statuses, previous.statuses) ? previous.statuses : statuses,
      selectedIndex,
      picture: this.getPicture(drawnFrame ?? previous.picture?.frame, previous.picture),
    });
  }

  /** Memoised, so that a frame step does not render the timeline's track again. */
  private getFrames(): Frame[] {
    const { product, tiltDeg } = this.viewerStore.getState().view;
    const inputs = [this.scans, getPatchProduct(product), tiltDeg] as const;
    if (!shallow<readonly unknown[]>(inputs, this.frameInputs)) {
      this.frameInputs = [...inputs];
      this.frames = buildFrames(...inputs);
    }
    return this.frames;
  }

  private getStatus(frame: Frame, firstRegion: PatchRegion): FrameStatus {
    const sweep = this.getSweep(frame, this.viewerStore.getState().view.product);
    if (!sweep) return this.queue.hasFailed(this.getScanKey(frame.scan)) ? 'failed' : 'loading';
    if (this.cache.hasRegion(sweep, firstRegion) || this.cache.hasRegion(sweep, 'overview')) {
      return 'loaded';
    }
    const isDetailPending =
      !frame.scan.detail && !this.queue.hasFailed(this.getScanKey(frame.scan));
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
    const siteId = this.viewerStore.getState().site.id;
    const key = this.getScanKey(scan);
    const run = async (signal: AbortSignal) => {
      const detail = await this.source.fetchScanDetail(siteId, scan, signal);
      if (!detail) this.unreadableScanKeys.add(key);
      this.scans = this.scans.flatMap((other) => {
        if (this.getScanKey(other) !== key) return other;
        return detail ? { ...other, detail } : [];
      });
    };
    return [{ key, run }];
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
    const siteId = this.viewerStore.getState().site.id;
    const { scanId, revision } = frame.scan;
    return { siteId, scanId, revision, cutIndex: frame.cutIndex, product: patchProduct };
  }

  private getScanKey({ scanId, revision }: Scan): string {
    return `${this.viewerStore.getState().site.id}/${scanId}/${revision}`;
  }
}
