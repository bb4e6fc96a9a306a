import { once } from 'node:events';

import { expect, onTestFinished, test } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';

import { ViewerSocket } from './viewer-socket.ts';

const WEDGE = Buffer.alloc(40_000);

/** The client answers no ping by itself, like one whose link has not delivered it yet. */
async function connectSlowClient() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  const client = new WebSocket(`ws://127.0.0.1:${server.address().port}`, { autoPong: false });
  const [[socket, request]] = await Promise.all([once(server, 'connection'), once(client, 'open')]);
  onTestFinished(() => server.close());

  let wedgeCount = 0;
  client.on('message', (_data, isBinary) => (wedgeCount += Number(isBinary)));
  const viewer = new ViewerSocket(socket, request.socket, () => undefined);
  return {
    client,
    socket,
    viewer,
    sendWedges: (count) => Array.from({ length: count }, () => viewer.sendWedge(WEDGE)),
    async closeAndCountWedges() {
      socket.close();
      await once(client, 'close');
      return wedgeCount;
    },
  };
}

test('drops wedges once 150 kB are unconfirmed', async () => {
  const { sendWedges, closeAndCountWedges } = await connectSlowClient();
  sendWedges(10);

  expect(await closeAndCountWedges()).toBe(4);
});

test('sends wedges again when the client has caught up', async () => {
  const { client, socket, sendWedges, closeAndCountWedges } = await connectSlowClient();
  sendWedges(10);
  client.pong();
  await once(socket, 'pong');
  sendWedges(1);

  expect(await closeAndCountWedges()).toBe(5);
});

test('terminates a connection that has not answered three heartbeats', async () => {
  const { client, viewer } = await connectSlowClient();
  for (let count = 0; count < 4; count++) viewer.sendHeartbeat();

  expect((await once(client, 'close'))[0]).toBe(1006);
});
