const UNAUTHORIZED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_MILLISECONDS = 1000;
const MAX_RECONNECT_MILLISECONDS = 60_000;

function parseMessage(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * The PushService over a WebSocket. Handlers receive `{ type }`: `ready` after each connection,
 * since messages sent in between are lost, `changes`, and `unauthorized` for a refused token.
 */
export function createPushService({
  apiBaseUrl,
  token,
  createSocket = (url) => new WebSocket(url),
}) {
  const socketUrl = `${apiBaseUrl.replace(/^http/, 'ws').replace(/\/+$/, '')}/ws/sync`;
  const handlers = new Set();
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  const emitMessage = (message) => handlers.forEach((handler) => handler(message));

  function scheduleReconnect() {
    const limit = FIRST_RECONNECT_MILLISECONDS * 2 ** failureCount;
    failureCount += 1;
    // Jitter keeps all phones from reconnecting at once after a server restart.
    const delay = Math.min(limit, MAX_RECONNECT_MILLISECONDS) * (0.5 + Math.random() / 2);
    reconnectTimer = setTimeout(connect, delay);
  }

  function connect() {
    const openedSocket = createSocket(socketUrl);
    socket = openedSocket;
    // The token goes in the first frame, because URLs end up in logs.
    socket.onopen = () => openedSocket.send(JSON.stringify({ type: 'authenticate', token }));
    socket.onmessage = ({ data }) => {
      const type = parseMessage(data)?.type;
      if (type === 'ready') failureCount = 0;
      if (type === 'ready' || type === 'changes') emitMessage({ type });
    };
    socket.onclose = ({ code }) => {
      socket = null;
      if (code === UNAUTHORIZED_CLOSE_CODE) emitMessage({ type: 'unauthorized' });
      else scheduleReconnect();
    };
  }

  return {
    register() {
      clearTimeout(reconnectTimer);
      if (!socket) connect();
    },
    unregister() {
      clearTimeout(reconnectTimer);
      failureCount = 0;
      if (!socket) return;
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
