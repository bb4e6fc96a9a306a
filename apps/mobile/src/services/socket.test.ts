import { once } from 'node:events';

import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocketServer } from 'ws';

import { openSocket } from './socket';

beforeEach(() => vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => vi.useRealTimers());

async function connectToServer() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0, path: '/live' });
  await once(server, 'listening');
  const listener = { onOpen: vi.fn(), onMessage: vi.fn(), onDisconnect: vi.fn() };
  const waitForCall = (mock) => new Promise((resolve) => mock.mockImplementationOnce(resolve));
  const socket = openSocket(`http://127.0.0.1:${server.address().port}`, '/live', listener);
  onTestFinished(() => {
    socket.close();
    server.close();
  });
  const [[peer]] = await Promise.all([once(server, 'connection'), waitForCall(listener.onOpen)]);
  return { socket, peer, listener, waitForCall };
}

test('delivers a binary message as an ArrayBuffer', async () => {
  const { peer, listener, waitForCall } = await connectToServer();
  peer.send(Uint8Array.of(1, 2));

  expect(await waitForCall(listener.onMessage)).toEqual(Uint8Array.of(1, 2).buffer);
});

test('reconnects after the server drops the connection', async () => {
  const { peer, listener } = await connectToServer();
  peer.terminate();

  // waitFor advances the fake timers.
  await vi.waitFor(() => expect(listener.onOpen).toHaveBeenCalledTimes(2), { timeout: 20_000 });
});

test('reconnects when the connection goes silent', async () => {
  const { listener, waitForCall } = await connectToServer();
  vi.advanceTimersByTime(35_000);
  await waitForCall(listener.onOpen);

  expect(listener.onDisconnect).toHaveBeenCalledOnce();
  expect(listener.onOpen).toHaveBeenCalledTimes(2);
});

test('does not reconnect once closed', async () => {
  const { socket, peer } = await connectToServer();
  socket.close();
  await once(peer, 'close');
  using constructorSpy = vi.spyOn(globalThis, 'WebSocket');
  vi.advanceTimersByTime(60_000);

  expect(constructorSpy).not.toHaveBeenCalled();
});

test('closes a connection whose handshake ends after the close, as it can on Android', () => {
  const webSocket = { close: vi.fn() };
  vi.stubGlobal('WebSocket', function () {
    return webSocket;
  });
  onTestFinished(() => vi.unstubAllGlobals());
  openSocket('http://127.0.0.1', '/live', {}).close();
  webSocket.onopen();

  expect(webSocket.close).toHaveBeenCalledTimes(2);
});
