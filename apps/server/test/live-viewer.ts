import { once } from 'node:events';

import { decodeWedge, LIVE_SOCKET_PATH } from '@tornado/model/live-api';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

export const WAIT_OPTIONS = { timeout: 30_000, interval: 20 };
export const LOWEST_REFLECTIVITY = { products: ['REF'], tiltDeg: 0.5, region: 'overview' };
export const NO_WEDGES = null;

/** A client of the live socket that records what it receives, until the test ends. */
export async function connectViewer(serverUrl, siteId, wedges = LOWEST_REFLECTIVITY) {
  const socket = new WebSocket(serverUrl + LIVE_SOCKET_PATH);
  onTestFinished(() => socket.terminate());
  const viewer = {
    socket,
    messages: [],
    wedges: [],
    waitForWedges: (count) => vi.waitUntil(() => viewer.wedges.length >= count, WAIT_OPTIONS),
    waitForDetail: (isMatch = () => true) =>
      vi.waitUntil(
        () => viewer.messages.find(({ detail }) => detail && isMatch(detail))?.detail,
        WAIT_OPTIONS,
      ),
    waitForVolumeEnd: () => viewer.waitForDetail((detail) => detail.completeCutCount === undefined),
  };
  socket.on('message', (data, isBinary) => {
    if (isBinary) viewer.wedges.push(decodeWedge(data));
    else viewer.messages.push(JSON.parse(data));
  });
  await once(socket, 'open');
  if (siteId) socket.send(JSON.stringify({ siteId, wedges: wedges ?? undefined }));
  return viewer;
}
