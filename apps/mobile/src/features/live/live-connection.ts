import {
  decodeWedge,
  LIVE_SOCKET_PATH,
  liveMessageSchema,
  type Subscription,
} from '@tornado/model/live-api';
import { formatPatchRegion } from '@tornado/model/patch-window';
import { getPatchProduct, isCustomProduct, type PatchProduct } from '@tornado/model/product';
import { getPaneProducts } from '@tornado/model/radar-view';

import type { OpenSocket } from '../../services/socket';
import { addWedge, type LiveSweep } from '../viewer/frames/live-sweep';
import { getVisibleWindow } from '../viewer/frames/visible-window';
import type { ViewerSession } from '../viewer/viewer-session';

interface LiveEvents {
  /** Whatever was sent while the socket was down has been missed. */
  onReconnect: () => void;
  onWarningsChange: () => void;
  onHeartbeat: () => void;
  onDisconnect: () => void;
}

/** Feeds new scans and wedges to a viewer, until the returned function is called. */
export function connectLiveRadar(
  openSocket: OpenSocket,
  session: ViewerSession,
  events: LiveEvents,
): () => void {
  const { viewerStore, frameStore, loader } = session;
  const sweepsByProduct = new Map<PatchProduct, LiveSweep>();
  let sentSubscription = '';
  let hasConnected = false;

  // The server ignores the query. With it, a load balancer can keep a site's viewers together.
  const path = `${LIVE_SOCKET_PATH}?siteId=${viewerStore.getState().site.id}`;
  const socket = openSocket(path, {
    onOpen() {
      sentSubscription = '';
      updateSubscription();
      if (hasConnected) events.onReconnect();
      hasConnected = true;
    },
    onDisconnect: events.onDisconnect,
    onMessage(data) {
      try {
        if (typeof data === 'string') handleMessage(data);
        else handleWedge(data);
      } catch (error) {
        // Polling delivers the same data, and an uncaught error would close the app.
        console.warn('Ignored an invalid live message', error);
      }
    },
  });

  function updateSubscription() {
    const subscription = JSON.stringify(getSubscription(session));
    if (subscription !== sentSubscription) socket.sendText(subscription);
    sentSubscription = subscription;
  }

  function handleMessage(text: string) {
    const message = liveMessageSchema.parse(JSON.parse(text));
    if (message.type === 'scan') loader.setLiveDetail(message.siteId, message.detail);
    if (message.type === 'warnings-changed') events.onWarningsChange();
    if (message.type === 'heartbeat') events.onHeartbeat();
  }

  function handleWedge(data: ArrayBuffer) {
    const wedge = decodeWedge(new Uint8Array(data));
    if (wedge.siteId !== viewerStore.getState().site.id) return;
    const sweep = sweepsByProduct.get(wedge.product);
    const previousSweep = sweep?.siteId === wedge.siteId ? sweep : undefined;
    sweepsByProduct.set(wedge.product, addWedge(previousSweep, wedge));
    loader.setLiveSweeps([...sweepsByProduct.values()]);
  }

  const unsubscribeFromView = viewerStore.subscribe(updateSubscription);
  const unsubscribeFromFrames = frameStore.subscribe(updateSubscription);
  return () => {
    unsubscribeFromView();
    unsubscribeFromFrames();
    socket.close();
    loader.setLiveSweeps([]);
  };
}

/** Wedges wait for the first picture, so that they take none of its bandwidth. */
function getSubscription({ viewerStore, frameStore }: ViewerSession): Subscription {
  const { view, site, viewport, isPlaying } = viewerStore.getState();
  const { picture } = frameStore.getState();
  if (!picture || view.frameTimeMs !== 'live' || isPlaying) return { siteId: site.id };

  const visibleWindow = getVisibleWindow(site, view.tiltDeg, view.camera, viewport);
  const wedges = {
    // A formula can need both sweeps of a split cut, so it arrives as whole sweeps.
    products: getPaneProducts(view).flatMap((product) =>
      isCustomProduct(product) ? [] : getPatchProduct(product, view.isDealiased),
    ),
    tiltDeg: picture.tiltDeg,
    region: formatPatchRegion(visibleWindow ?? 'overview'),
  };
  return { siteId: site.id, wedges };
}
