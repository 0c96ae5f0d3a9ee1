import { randomUUID } from 'node:crypto';

import express from 'express';

import { listenOnPort, sendError } from '../stack/httpServer';
import { createChangeFeed } from './changeFeed';
import { createErp } from './createErp';
import { createFileRoutes } from './fileRoutes';

const DOCUMENT_KINDS = ['order', 'receipt', 'remark', 'incident', 'visit'];

function isDocument(body) {
  return (
    DOCUMENT_KINDS.includes(body?.kind) &&
    typeof body.id === 'string' &&
    Number.isInteger(body.syncVersion) &&
    typeof body.data?.customerId === 'string'
  );
}

/**
 * Serves `company` over the HTTP connector's contract. `erpOptions` go to `createErp`. The returned
 * `control` is the interface for tests; `reset` restores the initial data and keeps cursors valid.
 */
export async function startErpSimulator({ token, port = 0, pageRows = 10_000, ...erpOptions }) {
  const epoch = randomUUID();
  const control = {};
  let erp;
  let readChanges;
  let isDown;

  function reset() {
    erp?.control.releaseReplies();
    erp = createErp({ replyDelayMs: 3000, ...erpOptions });
    readChanges = createChangeFeed({ erp, epoch, pageRows });
    isDown = false;
    Object.assign(control, erp.control);
  }

  reset();
  control.setDown = (value) => {
    isDown = value;
  };

  const app = express();
  app.get('/health', (request, response) => response.json({ status: 'ok' }));
  app.use((request, response, next) => {
    if (isDown) return sendError(response, 503, 'unavailable', 'The ERP is down.');
    if (request.get('Authorization') === `Bearer ${token}`) return next();
    return sendError(response, 401, 'unauthorized', 'The bearer token is wrong.');
  });
  app.get('/changes', (request, response) => {
    response.json(readChanges(String(request.query.cursor ?? '')));
  });
  app.post('/documents', express.json({ limit: '5mb' }), (request, response) => {
    if (!isDocument(request.body)) {
      return sendError(response, 400, 'invalid', 'Expected { kind, id, syncVersion, data }.');
    }
    erp.receiveDocument(request.body);
    return response.status(202).json({});
  });
  app.get('/stock/:productId', (request, response) => {
    const stockLevel = erp.getLiveStock(request.params.productId);
    if (!stockLevel) return sendError(response, 404, 'not_found', 'The product has no stock.');
    return response.json(stockLevel);
  });
  app.use(createFileRoutes(() => erp));

  const { url, close } = await listenOnPort(app, { port });
  return {
    url,
    control,
    reset,
    async stop() {
      await close();
      erp.control.releaseReplies();
    },
  };
}
