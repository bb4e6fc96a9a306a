import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import type { Socket } from 'node:net';
import { text } from 'node:stream/consumers';

export interface ConnectedRequest extends Disposable {
  /**
   * Resolves once the kernel holds the whole request, which it sends even if this process dies.
   * Never rejects: `readResponse` reports a failure.
   */
  writeBody: (body: string) => Promise<void>;
  readResponse: () => Promise<{ status: number; body: string }>;
  /** While false, the peer cannot have received the request. */
  readonly isWritten: boolean;
}

/**
 * Opens a new connection for one POST request and writes nothing to it. `fetch` neither separates
 * the two steps nor reports which of them failed.
 */
export async function connectRequest(
  url: URL,
  options: Pick<RequestOptions, 'headers' | 'signal'>,
): Promise<ConnectedRequest> {
  const isTls = url.protocol === 'https:';
  const request = (isTls ? https : http).request(url, { ...options, method: 'POST', agent: false });
  const pendingResponse = new Promise<IncomingMessage>((resolve, reject) => {
    request.on('response', resolve).on('error', reject);
  });
  const connection = new Promise((resolve) => {
    request.on('socket', (socket: Socket) =>
      socket.on(isTls ? 'secureConnect' : 'connect', resolve),
    );
  });
  await Promise.race([connection, pendingResponse]);

  return {
    get isWritten() {
      return request.writableEnded;
    },
    async writeBody(body) {
      if (request.socket?.destroyed) return;
      await new Promise((resolve) => request.on('finish', resolve).on('close', resolve).end(body));
    },
    async readResponse() {
      const response = await pendingResponse;
      return { status: response.statusCode!, body: await text(response) };
    },
    [Symbol.dispose]: () => request.destroy(),
  };
}
