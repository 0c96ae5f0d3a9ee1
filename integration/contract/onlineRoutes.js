import { on, once } from 'node:events';

import WebSocket from 'ws';

import { SCENARIO_PRODUCTS } from '../../dev/fixtures';

const { id: PRODUCT_ID } = SCENARIO_PRODUCTS.tenEuro;

export function describeOnlineRoutes(backend) {
  let session;

  beforeEach(async () => {
    session = await backend.signIn();
  });

  async function openSocket(token) {
    const socket = new WebSocket(`${backend.apiUrl.replace('http', 'ws')}/ws/sync`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'authenticate', token }));
    return socket;
  }

  test("live stock is the ERP's current figure", async () => {
    backend.erp.updateRow('products', { id: PRODUCT_ID }, { stock: '17.000' });

    const { body } = await session.request(`/stock/${PRODUCT_ID}`);

    expect(body).toMatchObject({ productId: PRODUCT_ID, stock: '17.000', isLive: true });
  });

  test('live stock gets 503 while the ERP is down', async () => {
    backend.erp.setDown(true);

    expect(await session.request(`/stock/${PRODUCT_ID}`)).toMatchObject({
      status: 503,
      body: { code: 'erp_unavailable' },
    });
  });

  test.each(['/stock/unknown', '/photos/unknown'])('%s gets 404', async (path) => {
    expect((await session.request(path)).status).toBe(404);
  });

  test("a product's photoUrl serves its picture", async () => {
    const { tables } = await session.download();
    const { photoUrl } = tables.products.find(({ id }) => id === PRODUCT_ID);

    const { headers, body } = await session.request(photoUrl);

    expect(headers.get('Content-Type')).toBe('image/webp');
    expect(body.toString('latin1', 8, 12)).toBe('WEBP');
  });

  test('a catalogue that the ERP withdrew gets 404', async () => {
    backend.erp.setCatalogueVersion(null);
    await backend.runExchange();

    expect((await session.request('/catalogue.pdf')).status).toBe(404);
  });

  test('the catalogue is a PDF of the stated length', async () => {
    const { headers, body } = await session.request('/catalogue.pdf');

    expect(body.toString('latin1', 0, 5)).toBe('%PDF-');
    expect(Number(headers.get('Content-Length'))).toBe(body.length);
  });

  test('an unchanged catalogue gets 304', async () => {
    const eTag = (await session.request('/catalogue.pdf')).headers.get('ETag');

    // Without Cache-Control, fetch adds "no-cache" to a conditional request.
    const headers = { 'If-None-Match': eTag, 'Cache-Control': 'max-age=0' };
    expect((await session.request('/catalogue.pdf', { headers })).status).toBe(304);
  });

  test('the socket announces a change in the ERP', async () => {
    const socket = await openSocket(session.token);
    const frames = on(socket, 'message');
    const readMessage = async () => JSON.parse((await frames.next()).value[0]);
    expect(await readMessage()).toEqual({ type: 'ready' });

    backend.erp.updateRow('products', { id: PRODUCT_ID }, { promo: '2 for 1' });
    await backend.runExchange();

    expect(await readMessage()).toEqual({ type: 'changes' });
    socket.close();
  });

  test('the socket closes with 4401 on an unknown token', async () => {
    const [closeCode] = await once(await openSocket('unknown'), 'close');

    expect(closeCode).toBe(4401);
  });
}
