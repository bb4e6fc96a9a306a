import type { ScanDetail } from '@tornado/model/radar-api';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Logger } from 'pino';

import type { LiveVolume, WedgeSource } from './live-volume.ts';
import type { LiveVolumes } from './live-volumes.ts';
import { encodeLiveMessage, type ViewerSocket } from './viewer-socket.ts';
import { WedgeMessages, type WedgeDependencies, type WedgeFilter } from './wedge-messages.ts';

/** One sweep of 720 radials. Older wedges belong to sweeps that viewers download whole. */
const MAX_RECENT_WEDGES = 6;

export interface BroadcastDependencies extends WedgeDependencies {
  liveVolumes: LiveVolumes;
  logger: Logger;
}

/** How much of the newest volume the viewers have been sent. */
interface BroadcastPosition {
  volume: LiveVolume;
  detail: ScanDetail;
  wedgeCount: number;
}

/** Sends what is new in one site's volume log to the viewers that this process serves. */
export class SiteBroadcast {
  readonly #dependencies: BroadcastDependencies;
  readonly #siteId: string;
  readonly #filtersByViewer = new Map<ViewerSocket, WedgeFilter | undefined>();
  readonly #updates = new PQueue({ concurrency: 1 });
  readonly #messagesByWedge = new LRUCache<WedgeSource, WedgeMessages>({ max: MAX_RECENT_WEDGES });
  #position: BroadcastPosition | undefined;

  constructor(dependencies: BroadcastDependencies, siteId: string) {
    this.#dependencies = dependencies;
    this.#siteId = siteId;
  }

  get viewerCount(): number {
    return this.#filtersByViewer.size;
  }

  /** Adds a viewer or changes its filter, and sends it the part of the open sweep that it missed. */
  setViewer(viewer: ViewerSocket, filter: WedgeFilter | undefined): void {
    const isNew = !this.#filtersByViewer.has(viewer);
    this.#filtersByViewer.set(viewer, filter);
    if (!this.#position) return;

    const { volume, detail } = this.#position;
    if (isNew) this.#sendDetail(detail, [viewer]);
    for (const wedge of volume.listOpenWedges()) this.#sendWedge(volume, wedge, [viewer]);
  }

  removeViewer(viewer: ViewerSocket): void {
    this.#filtersByViewer.delete(viewer);
  }

  /** Reads the log and sends what has changed. Calls made while one is waiting are merged into it. */
  scheduleUpdate(): void {
    if (this.#updates.size === 0) void this.#updates.add(() => this.#sendChanges());
  }

  async #sendChanges(): Promise<void> {
    const { liveVolumes } = this.#dependencies;
    const loggedVolumes = await liveVolumes.listLoggedVolumes(this.#siteId);
    if (loggedVolumes.length === 0) this.#position = undefined;
    const firstScanId = this.#position?.detail.scanId ?? loggedVolumes.at(-1)?.scanId ?? '';
    for (const logged of loggedVolumes.filter(({ scanId }) => scanId >= firstScanId)) {
      const volume = logged.status !== 'archived' && (await liveVolumes.loadVolume(logged));
      if (volume) this.#sendVolumeChanges(volume);
      else this.#position = undefined;
    }
  }

  #sendVolumeChanges(volume: LiveVolume): void {
    const { detail, wedges } = volume;
    const previous = this.#position;
    this.#position = { volume, detail, wedgeCount: wedges.length };

    const sentCount = previous?.volume === volume ? previous.wedgeCount : 0;
    const newWedges = previous ? wedges.slice(sentCount) : volume.listOpenWedges();
    for (const wedge of newWedges.slice(-MAX_RECENT_WEDGES)) {
      this.#sendWedge(volume, wedge, this.#filtersByViewer.keys());
    }
    if (detail !== previous?.detail) this.#sendDetail(detail, this.#filtersByViewer.keys());
  }

  #sendDetail(detail: ScanDetail, viewers: Iterable<ViewerSocket>): void {
    if (detail.cuts.length === 0) return;
    const message = encodeLiveMessage({ type: 'scan', siteId: this.#siteId, detail });
    for (const viewer of viewers) viewer.sendMessage(message);
  }

  #sendWedge(volume: LiveVolume, wedge: WedgeSource, viewers: Iterable<ViewerSocket>): void {
    const messages = this.#getMessages(volume, wedge);
    const viewersByFilter = Map.groupBy(viewers, (viewer) => this.#filtersByViewer.get(viewer));
    for (const [filter, group] of viewersByFilter) {
      for (const message of filter ? messages.listMessages(filter) : []) {
        message
          .then((bytes) => bytes && group.forEach((viewer) => viewer.sendWedge(bytes)))
          .catch((error: unknown) =>
            this.#dependencies.logger.warn({ err: error }, 'Wedge rendering failed'),
          );
      }
    }
  }

  #getMessages({ detail }: LiveVolume, wedge: WedgeSource): WedgeMessages {
    const { scanId, revision } = detail;
    const scan = { siteId: this.#siteId, scanId, revision, isLive: true };
    const messages =
      this.#messagesByWedge.get(wedge) ?? new WedgeMessages(this.#dependencies, scan, wedge);
    this.#messagesByWedge.set(wedge, messages);
    return messages;
  }
}
