import websocket from '@fastify/websocket';
import { LIVE_SOCKET_PATH } from '@tornado/model/live-api';

import type { ServerContext } from '../context.ts';
import type { App } from '../http/app.ts';
import { BusyError } from '../http/busy-error.ts';
import { getClientNetwork } from '../rate-limit/client-network.ts';
import { ConcurrencyLimit } from '../rate-limit/concurrency-limit.ts';
import type { SocketHub } from './socket-hub.ts';

/** A subscription takes under 200 bytes. */
const MAX_MESSAGE_BYTES = 1024;
/** How long a client that does not answer a close frame can delay a shutdown. */
const CLOSE_TIMEOUT_MS = 2000;
const CLOSE_CODE_SERVICE_RESTART = 1012;

export async function registerSocketRoute(app: App, context: ServerContext, hub: SocketHub) {
  const { settings, metrics } = context;
  const options = { maxPayload: MAX_MESSAGE_BYTES, closeTimeout: CLOSE_TIMEOUT_MS };
  await app.register(websocket, {
    options,
    preClose(done) {
      for (const socket of app.websocketServer.clients) socket.close(CLOSE_CODE_SERVICE_RESTART);
      app.websocketServer.close();
      done();
    },
  });
  metrics.addGauge({
    name: 'tornado_sockets',
    help: 'Open live sockets, which LIVE_MAX_SOCKETS limits',
    readValue: () => app.websocketServer.clients.size,
  });
  const limit = new ConcurrencyLimit({
    maxCount: settings.LIVE_MAX_SOCKETS,
    maxCountPerNetwork: settings.LIVE_MAX_SOCKETS_PER_NETWORK,
  });

  app.get(
    LIVE_SOCKET_PATH,
    {
      websocket: true,
      preHandler: (request, _reply, done) =>
        done(limit.hasCapacity(getClientNetwork(request)) ? undefined : new BusyError()),
    },
    (socket, request) => {
      socket.on('close', limit.acquireSlot(getClientNetwork(request)));
      hub.addSocket(socket, request.socket);
    },
  );
}
