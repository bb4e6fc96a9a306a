/** Sockets that reach no server. A test calls the listener of each one in `sockets`. */
export function createManualSockets() {
  const sockets = [];

  function openSocket(path, listener) {
    const socket = { ...listener, path, sentMessages: [], isClosed: false };
    sockets.push(socket);
    return {
      sendText: (text) => void socket.sentMessages.push(JSON.parse(text)),
      close: () => void (socket.isClosed = true),
    };
  }

  return { sockets, openSocket };
}
