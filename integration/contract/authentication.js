import { LOGINS } from '../../dev/fixtures';

export function describeAuthentication(backend) {
  test('health answers without a token', async () => {
    expect((await backend.request('/health')).status).toBe(200);
  });

  test('sign-in ignores the case of the e-mail and the spaces around it', async () => {
    const { user } = await backend.signIn({ ...LOGINS.marta, email: ' Marta@Example.com ' });

    expect(user).toEqual({
      id: expect.any(String),
      email: 'marta@example.com',
      name: 'Marta Ribeiro',
      role: 'seller',
      sellerCode: 'S01',
      managedSellerCodes: [],
    });
  });

  test('a wrong password gets 401', async () => {
    const json = { ...LOGINS.marta, password: 'wrong' };

    expect(await backend.request('/auth/login', { json })).toMatchObject({
      status: 401,
      body: { code: 'invalid_credentials' },
    });
  });

  test.each([
    ['is not JSON', '{'],
    ['has no password', '{"email":"marta@example.com"}'],
  ])('a sign-in body that %s gets a JSON 400', async (description, body) => {
    expect((await backend.request('/auth/login', { method: 'POST', body })).status).toBe(400);
  });

  test.each([
    ['GET', '/sync/download?mode=full'],
    ['POST', '/sync/upload'],
    ['GET', '/stock/P1001'],
    ['GET', '/photos/P1001'],
    ['GET', '/catalogue.pdf'],
  ])('%s %s without a token gets 401', async (method, path) => {
    expect((await backend.request(path, { method })).status).toBe(401);
  });

  test('sign-out revokes the token', async () => {
    const session = await backend.signIn();

    await session.request('/auth/logout', { method: 'POST' });

    expect((await session.request('/sync/download?mode=full')).status).toBe(401);
  });

  test('a password reset is accepted for an unknown e-mail too', async () => {
    const json = { email: 'nobody@example.com' };

    expect((await backend.request('/auth/password-reset', { json })).status).toBe(202);
  });
}
