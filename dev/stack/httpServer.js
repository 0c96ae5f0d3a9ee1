import { once } from 'node:events';
import { createServer } from 'node:http';

export const LOOPBACK_HOST = '127.0.0.1';

export function sendError(response, status, code, message) {
  response.status(status).json({ code, message });
}

/** Serves `requestListener`. Port 0 takes a free port. */
export async function listenOnPort(requestListener, { host = LOOPBACK_HOST, port = 0 } = {}) {
  const server = createServer(requestListener).listen(port, host);
  await once(server, 'listening');
  return {
    server,
    port: server.address().port,
    url: `http://${host}:${server.address().port}`,
    async close() {
      const closed = once(server, 'close');
      server.close();
      server.closeAllConnections();
      await closed;
    },
  };
}

export async function findFreePort() {
  const { port, close } = await listenOnPort(undefined);
  await close();
  return port;
}
