import { createDatabase } from '../../src/db/connection';
import { stagePage, getStagedDownload } from '../../src/db/download/staging';
import { migrateDatabase } from '../../src/db/migrate';
import { MIGRATIONS } from '../../src/db/migrations';
import { createDatabaseName } from '../../src/db/openUserDatabase';
import { getSetting, setSetting } from '../../src/db/settings';
import { buildDownloadPage } from '../support/downloadPages';
import { openNodeDatabase } from '../support/openNodeDatabase';
import { createTestDatabase } from '../support/testDatabase';

let database;

async function writeThenFail(transaction) {
  await setSetting(transaction, 'inside', 1);
  throw new Error('Injected failure');
}

beforeEach(async () => {
  database = await createTestDatabase();
});

test('a failed transaction writes nothing', async () => {
  await expect(database.transaction(writeThenFail)).rejects.toThrow('Injected failure');

  expect(await getSetting(database, 'inside')).toBeNull();
});

test("a rollback does not undo another caller's concurrent write", async () => {
  await Promise.allSettled([database.transaction(writeThenFail), setSetting(database, 'other', 2)]);

  expect(await getSetting(database, 'other')).toBe(2);
});

test('subscribers are notified once per transaction', async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await database.transaction(async (transaction) => {
    await setSetting(transaction, 'first', 1);
    await setSetting(transaction, 'second', 2);
  });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a silent transaction notifies nobody', async () => {
  const listener = jest.fn();
  database.subscribe(listener);

  await database.transaction((transaction) => setSetting(transaction, 'key', 1), {
    isSilent: true,
  });

  expect(listener).not.toHaveBeenCalled();
});

test('numbers bind as they do on the platform', async () => {
  const { type } = await database.getFirst('SELECT typeof(?) AS type', [1]);

  expect(type).toBe({ ios: 'real', android: 'integer' }[process.env.EXPO_OS]);
});

test('each server and user has its own database file', () => {
  const names = [
    createDatabaseName({ apiBaseUrl: 'https://a.test', userId: '1' }),
    createDatabaseName({ apiBaseUrl: 'https://a.test', userId: '2' }),
    createDatabaseName({ apiBaseUrl: 'https://b.test', userId: '1' }),
  ];

  expect(new Set(names).size).toBe(3);
});

describe('migrations', () => {
  test('a failing migration leaves the database as it was', async () => {
    const emptyDatabase = createDatabase(await openNodeDatabase());

    await expect(migrateDatabase(emptyDatabase, [...MIGRATIONS, 'NOT SQL'])).rejects.toThrow();

    expect(await emptyDatabase.getAll('SELECT name FROM sqlite_schema')).toEqual([]);
  });

  test('a new migration discards a staged download', async () => {
    await stagePage(database, buildDownloadPage({ hasMore: true }));

    await migrateDatabase(database, [...MIGRATIONS, 'ALTER TABLE routes ADD COLUMN region TEXT']);

    expect(await getStagedDownload(database)).toBeNull();
  });

  test('the database of a later app version is refused', async () => {
    await expect(migrateDatabase(database, MIGRATIONS.slice(0, 1))).rejects.toThrow(
      'exceeds supported version 1',
    );
  });
});
