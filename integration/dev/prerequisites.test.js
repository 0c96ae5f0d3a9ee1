import { findFreePort, listenOnPort, LOOPBACK_HOST } from '../../dev/stack/httpServer';
import {
  checkNodeVersion,
  checkPortIsFree,
  checkPostgres,
  checkRedis,
} from '../../dev/stack/prerequisites';

test('an old Node is refused with the supported versions', () => {
  expect(() => checkNodeVersion('20.20.2')).toThrow(
    'Node 20.20.2 is not supported: install Node ^22.22.3 || ^24.16.0 || >=26.',
  );
});

test('a stopped PostgreSQL is named with its setting and without the password', async () => {
  const address = `${LOOPBACK_HOST}:${await findFreePort()}`;

  await expect(checkPostgres({ DATABASE_URL: `postgres://a:secret@${address}/b` })).rejects.toThrow(
    `Cannot connect to PostgreSQL at ${address} (connect ECONNREFUSED ${address}): ` +
      'start it or set DATABASE_URL.',
  );
});

test('a stopped Redis is named with its setting', async () => {
  const address = `${LOOPBACK_HOST}:${await findFreePort()}`;

  expect(() => checkRedis({ ...process.env, REDIS_URL: `redis://${address}` })).toThrow(
    `Cannot connect to Redis at ${address}: start it or set REDIS_URL.`,
  );
});

test('a port in use is named with its setting', async () => {
  const { port, close } = await listenOnPort(undefined);

  const check = checkPortIsFree({ host: LOOPBACK_HOST, port, setting: 'DEV_API_PORT' });

  await expect(check.finally(close)).rejects.toThrow('free the port or set DEV_API_PORT.');
});
