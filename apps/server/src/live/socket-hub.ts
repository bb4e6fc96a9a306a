import type { Socket } from 'node:net';

import type { WebSocket } from '@fastify/websocket';
import { SOCKET_HEARTBEAT_INTERVAL_MS, type LiveMessage } from '@tornado/model/live-api';

import type { FollowerJobs } from './follower-jobs.ts';
import { SiteBroadcast, type BroadcastDependencies } from './site-broadcast.ts';
import { encodeLiveMessage, ViewerSocket } from './viewer-socket.ts';
import { getWedgeFilter } from './wedge-messages.ts';

/** This process's sockets, grouped by the site that each one watches. */
export class SocketHub {
  readonly #dependencies: BroadcastDependencies;
  readonly #followerJobs: FollowerJobs;
  readonly #viewers = new Set<ViewerSocket>();
  readonly #broadcastsBySiteId = new Map<string, SiteBroadcast>();

  constructor(dependencies: BroadcastDependencies, followerJobs: FollowerJobs) {
    this.#dependencies = dependencies;
    this.#followerJobs = followerJobs;
  }

  get watchedSiteIds(): string[] {
    return [...this.#broadcastsBySiteId.keys()];
  }

  addSocket(socket: WebSocket, connection: Socket): void {
    let siteId: string | undefined;
    const viewer = new ViewerSocket(socket, connection, (subscription) => {
      if (subscription.siteId !== siteId) leaveSite();
      siteId = subscription.siteId;
      this.#getBroadcast(siteId).setViewer(viewer, getWedgeFilter(subscription));
    });
    const leaveSite = () => {
      if (siteId) this.#broadcastsBySiteId.get(siteId)?.removeViewer(viewer);
    };
    // A timer for each socket spreads the heartbeats over the interval.
    const heartbeatTimer = setInterval(() => viewer.sendHeartbeat(), SOCKET_HEARTBEAT_INTERVAL_MS);

    this.#viewers.add(viewer);
    socket.on('close', () => {
      clearInterval(heartbeatTimer);
      this.#viewers.delete(viewer);
      leaveSite();
    });
  }

  broadcastMessage(message: LiveMessage): void {
    const bytes = encodeLiveMessage(message);
    for (const viewer of this.#viewers) viewer.sendMessage(bytes);
  }

  updateSite(siteId: string): void {
    this.#broadcastsBySiteId.get(siteId)?.scheduleUpdate();
  }

  /** Call it every lease interval. It also makes up for a missed notification. */
  renewWatches(): void {
    for (const [siteId, broadcast] of this.#broadcastsBySiteId) {
      if (broadcast.viewerCount === 0) this.#broadcastsBySiteId.delete(siteId);
      else broadcast.scheduleUpdate();
    }
    void this.#followerJobs.watchSites(this.watchedSiteIds);
  }

  #getBroadcast(siteId: string): SiteBroadcast {
    let broadcast = this.#broadcastsBySiteId.get(siteId);
    if (!broadcast) {
      broadcast = new SiteBroadcast(this.#dependencies, siteId);
      this.#broadcastsBySiteId.set(siteId, broadcast);
      broadcast.scheduleUpdate();
      void this.#followerJobs.watchSites([siteId]);
    }
    return broadcast;
  }
}
