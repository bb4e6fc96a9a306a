import { SOCKET_HEARTBEAT_INTERVAL_MS } from '@tornado/model/live-api';

import { getReconnectDelayMs } from './retry-policy';

/** A connection that dies in a tunnel or a handover often reports no error. */
const SILENCE_TIMEOUT_MS = 2 * SOCKET_HEARTBEAT_INTERVAL_MS;

export interface SocketListener {
  /** Called for the first connection and for each reconnection. */
  onOpen(): void;
  onMessage(data: string | ArrayBuffer): void;
  /** Called when a connection fails or goes silent, but not by `close`. */
  onDisconnect(): void;
}

export interface Socket {
  /** Does nothing while disconnected. */
  sendText(text: string): void;
  close(): void;
}

export type OpenSocket = (path: string, listener: SocketListener) => Socket;

/** Opens a WebSocket to the server that reconnects until it is closed. */
export function openSocket(serverUrl: string, path: string, listener: SocketListener): Socket {
  const url = serverUrl.replace(/^http/, 'ws').replace(/\/$/, '') + path;
  let webSocket: WebSocket;
  /** The silence timeout while there is a connection, otherwise the retry delay. */
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function restartSilenceTimeout() {
    clearTimeout(timer);
    timer = setTimeout(reconnectLater, SILENCE_TIMEOUT_MS);
  }

  function openConnection() {
    webSocket = new WebSocket(url);
    webSocket.binaryType = 'arraybuffer';
    webSocket.onopen = () => listener.onOpen();
    webSocket.onmessage = (event) => {
      failureCount = 0;
      restartSilenceTimeout();
      listener.onMessage(event.data as string | ArrayBuffer);
    };
    webSocket.onclose = reconnectLater;
    restartSilenceTimeout();
  }

  function closeConnection() {
    clearTimeout(timer);
    const closingSocket = webSocket;
    closingSocket.onmessage = closingSocket.onclose = null;
    // React Native on Android ignores a close during the handshake, and the socket would stay open.
    closingSocket.onopen = () => closingSocket.close();
    closingSocket.close();
  }

  function reconnectLater() {
    closeConnection();
    listener.onDisconnect();
    timer = setTimeout(openConnection, getReconnectDelayMs(failureCount));
    failureCount++;
  }

  openConnection();
  return {
    sendText(text) {
      if (webSocket.readyState === WebSocket.OPEN) webSocket.send(text);
    },
    close: closeConnection,
  };
}
