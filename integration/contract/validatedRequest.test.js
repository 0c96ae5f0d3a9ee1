import express from 'express';

import { listenOnPort } from '../../dev/stack/httpServer';
import { sendValidatedRequest } from './validatedRequest';

async function requestStock(status, body) {
  const app = express().use((request, response) => response.status(status).json(body));
  const { url, close } = await listenOnPort(app);
  return sendValidatedRequest(`${url}/stock/P1`).finally(close);
}

test('a body that departs from openapi.yaml is refused', async () => {
  const body = { productId: 'P1', stock: 3, stockAt: '2027-01-11T08:00:00Z', isLive: true };

  await expect(requestStock(200, body)).rejects.toThrow('data/stock must be string');
});

test('a status that openapi.yaml does not list is refused', async () => {
  await expect(requestStock(418, {})).rejects.toThrow('answered 418');
});
