import { once } from 'node:events';

import { decodeWedge, LIVE_SOCKET_PATH } from '@tornado/model/live-api';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

export const WAIT_OPTIONS = { timeout: 30_000, interval: 20 };
export const LOWEST_REFLECTIVITY = { products: ['REF'], tiltDeg: 0.5, region: 'overview' };
export const NO_WEDGES = null;

/** Like `openViewer`, and closes the socket when the test ends. */
export async function connectViewer(serverUrl, siteId, wedges?) {
  const viewer = await openViewer(serverUrl, siteId, wedges);
  onTestFinished(() => viewer.socket.terminate());
  return viewer;
}

/** A client of the live socket that records what it receives. */
export async function openViewer(serverUrl, siteId, wedges = LOWEST_REFLECTIVITY) {
  const socket = new WebSocket(serverUrl + LIVE_SOCKET_PATH);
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
