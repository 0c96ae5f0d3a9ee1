import express from 'express';

import { createFileRoutes } from '../erp-simulator/fileRoutes';
import { sendError } from '../stack/httpServer';
import { createDownloader } from './download';
import { getWireTable, RECORD_KINDS } from './records';
import { createRecordUploader } from './upload';

const MAX_RECORD_COUNT = 200;
const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization, Content-Type',
  'Access-Control-Expose-Headers': 'ETag',
};

const getToken = (request) => request.get('Authorization')?.replace('Bearer ', '');
const sendInvalid = (response, message) => sendError(response, 400, 'invalid_request', message);

function sendUnauthorized(response, code, message) {
  sendError(response.set('WWW-Authenticate', 'Bearer'), 401, code, message);
}

function addPublicRoutes(app, sessions) {
  app.get('/health', (request, response) => response.json({ status: 'ok' }));
  app.post('/auth/password-reset', (request, response) => response.status(202).end());
  app.post('/auth/login', (request, response) => {
    const { email, password } = request.body ?? {};
    if (typeof email !== 'string' || typeof password !== 'string') {
      return sendInvalid(response, 'email and password are required.');
    }
    const session = sessions.signIn({ email, password });
    if (session) return response.json(session);
    return sendUnauthorized(response, 'invalid_credentials', 'Check your e-mail and password.');
  });
}

function addSyncRoutes(app, { erp, getNow, pageRows }) {
  const uploadRecord = createRecordUploader(erp);
  const readDownloadPage = createDownloader({ erp, getNow, pageRows });

  app.post('/sync/upload', ({ user, body = {} }, response) => {
    if (user.role !== 'seller') {
      return sendError(response, 403, 'forbidden', 'Only sellers upload records.');
    }
    const batches = RECORD_KINDS.map((kind) => ({ kind, records: body[getWireTable(kind)] ?? [] }));
    if (!batches.every(({ records }) => Array.isArray(records))) {
      return sendInvalid(response, 'Every table must be a list of records.');
    }
    if (batches.flatMap(({ records }) => records).length > MAX_RECORD_COUNT) {
      return sendError(
        response,
        413,
        'too_many_records',
        `Send at most ${MAX_RECORD_COUNT} records.`,
      );
    }
    const results = batches.flatMap(({ kind, records }) =>
      records.map((record) => uploadRecord(user, kind, record)),
    );
    return response.json({ results });
  });

  app.get('/sync/download', ({ user, query }, response) => {
    if (query.mode !== 'full' && query.mode !== 'diff') {
      return sendInvalid(response, 'mode must be full or diff.');
    }
    return response.json(
      readDownloadPage(user, { mode: query.mode, cursor: String(query.cursor ?? '') }),
    );
  });
}

export function createApp({ erp, sessions, isErpDown, getNow, pageRows }) {
  const app = express();
  app.use((request, response, next) => {
    response.set(CORS_HEADERS);
    return request.method === 'OPTIONS' ? response.status(204).end() : next();
  });
  app.use(express.json({ limit: '5mb' }));
  addPublicRoutes(app, sessions);

  app.use((request, response, next) => {
    request.user = sessions.getUser(getToken(request));
    return request.user ? next() : sendUnauthorized(response, 'unauthorized', 'Sign in again.');
  });
  app.post('/auth/logout', (request, response) => {
    sessions.signOut(getToken(request));
    response.status(204).end();
  });
  addSyncRoutes(app, { erp, getNow, pageRows });
  app.get('/stock/:productId', ({ params: { productId } }, response) => {
    const stockLevel = erp.getLiveStock(productId);
    if (!stockLevel) return sendError(response, 404, 'not_found', 'The product has no stock.');
    if (isErpDown()) return sendError(response, 503, 'erp_unavailable', 'The ERP is unavailable.');
    return response.json({ productId, ...stockLevel, isLive: true });
  });
  app.use(createFileRoutes(() => erp));

  app.use((request, response) => sendError(response, 404, 'not_found', 'There is no such route.'));
  app.use((error, request, response, next) => {
    if (!error.expose) return next(error);
    const code = error.status === 413 ? 'too_large' : 'invalid_request';
    return sendError(response, error.status, code, error.message);
  });
  return app;
}
