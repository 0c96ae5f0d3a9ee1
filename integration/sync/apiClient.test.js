import express from 'express';

import { createApiClient } from '../../app/src/services/apiClient';
import { listenOnPort } from '../../dev/stack/httpServer';

let server, handleRequest;

const createClient = (options) =>
  createApiClient({ baseUrl: server.url, token: 'abc', ...options });

beforeAll(async () => {
  server = await listenOnPort(
    express().use((request, response) => handleRequest(request, response)),
    {},
  );
});

afterAll(() => server.close());

test.each([
  [401, 'unauthorized'],
  [413, 'refused'],
  [429, 'throttled'],
  [503, 'server'],
])('status %i fails as %s', async (status, kind) => {
  handleRequest = (_, response) => response.status(status).json({ code: 'code', message: 'Text' });

  await expect(createClient().checkHealth()).rejects.toMatchObject({ kind, status, code: 'code' });
});

test.each([
  ['a closed connection', (request) => request.socket.destroy()],
  ['a Wi-Fi login page', (_, response) => response.send('<html>Sign in to the Wi-Fi</html>')],
  [
    'a body that breaks off',
    (request, response) =>
      response.set('Content-Length', '99').write('{"a":', () => request.socket.destroy()),
  ],
])('%s fails as offline', async (_, handler) => {
  handleRequest = handler;

  await expect(createClient().download({ mode: 'full' })).rejects.toMatchObject({
    kind: 'offline',
  });
});

test('no answer fails as timeout', async () => {
  handleRequest = () => {};

  await expect(createClient({ timeout: 1 }).checkHealth()).rejects.toMatchObject({
    kind: 'timeout',
  });
});

test('a request carries the token and an escaped product id', async () => {
  handleRequest = ({ url, headers }, response) =>
    response.json({ url, token: headers.authorization });

  expect(await createClient().fetchLiveStock('A/1 ?')).toEqual({
    url: '/stock/A%2F1%20%3F',
    token: 'Bearer abc',
  });
});

test('a file request never sends the token to another host', () => {
  const { url } = createClient().createFileRequest('https://other.test/photo');

  expect(new URL(url).origin).toBe(server.url);
});
