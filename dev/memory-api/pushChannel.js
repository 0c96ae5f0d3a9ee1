import { WebSocketServer } from 'ws';

const UNAUTHORIZED_CLOSE_CODE = 4401;

function parseToken(frame) {
  try {
    return JSON.parse(frame).token;
  } catch {
    return null;
  }
}

/** Serves /ws/sync on `server`. */
export function openPushChannel({ server, sessions }) {
  const socketServer = new WebSocketServer({ server, path: '/ws/sync' });
  const authenticatedSockets = new WeakSet();

  socketServer.on('connection', (socket) => {
    socket.once('message', (frame) => {
      if (!sessions.getUser(parseToken(frame))) {
        socket.close(UNAUTHORIZED_CLOSE_CODE);
        return;
      }
      authenticatedSockets.add(socket);
      socket.send(JSON.stringify({ type: 'ready' }));
    });
  });

  return {
    publishChanges() {
      for (const socket of socketServer.clients) {
        if (authenticatedSockets.has(socket)) socket.send(JSON.stringify({ type: 'changes' }));
      }
    },
    close: () => socketServer.clients.forEach((socket) => socket.terminate()),
  };
}
