import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openUserDatabase } from '../../../app/src/db/openUserDatabase';
import { saveRecord } from '../../../app/src/db/outbox';
import { getRecord } from '../../../app/src/db/records';
import { createApiClient } from '../../../app/src/services/apiClient';
import { synchronize } from '../../../app/src/sync/synchronize';
import { openNodeDatabase } from '../../../app/tests/support/openNodeDatabase';

const clock = { now: () => new Date() };

export class AppKilledError extends Error {}

export async function signIn(stack, { email, password }) {
  const baseUrl = stack.apiUrl;
  const { token, user } = await createApiClient({ baseUrl }).login({ email, password });
  return { user, apiBaseUrl: baseUrl, apiClient: createApiClient({ baseUrl, token }) };
}

/** Runs the app's database and sync code for a `signIn` session, on a file of its own. */
export async function openPhone({ user, apiBaseUrl, apiClient }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'routebook-phone-'));
  let remainingStatementCount = Infinity;

  async function openDatabase(name) {
    const connection = await openNodeDatabase(path.join(directory, name), { platform: 'ios' });
    const createKillable =
      (method) =>
      async (...parameters) => {
        remainingStatementCount -= 1;
        if (remainingStatementCount < 0) throw new AppKilledError();
        return connection[method](...parameters);
      };
    return {
      execAsync: createKillable('execAsync'),
      runAsync: createKillable('runAsync'),
      getAllAsync: createKillable('getAllAsync'),
      closeAsync: connection.closeAsync,
    };
  }

  const openPhoneDatabase = () =>
    openUserDatabase({ openDatabase, apiBaseUrl, userId: user.id, clock });

  const phone = {
    user,
    apiClient,
    database: await openPhoneDatabase(),

    runSync: (options) =>
      synchronize({
        database: phone.database,
        apiClient,
        mode: 'diff',
        includesUpload: true,
        ...options,
      }),
    saveRecord: (kind, record) => saveRecord(phone.database, { kind, record }),
    getRecord: (kind, id) => getRecord(phone.database, { kind, id }),

    /** Every statement after the next `statementCount` fails, ROLLBACK too, until `restart`. */
    killAfter(statementCount) {
      remainingStatementCount = statementCount;
    },
    async restart() {
      await phone.database.close();
      remainingStatementCount = Infinity;
      phone.database = await openPhoneDatabase();
    },

    /** Returns every table but the settings, with its rows sorted. */
    async readTables() {
      const tables = {};
      for (const { name } of await phone.database.getAll(
        "SELECT name FROM sqlite_schema WHERE type = 'table' AND name != 'settings'",
      )) {
        const rows = await phone.database.getAll(`SELECT * FROM ${name}`);
        tables[name] = rows.map((row) => JSON.stringify(row)).sort();
      }
      return tables;
    },

    async close() {
      await phone.database.close();
      await rm(directory, { recursive: true });
    },
  };
  return phone;
}

/** Returns the tables of a new phone after one full sync. */
export async function readFreshTables(session) {
  const phone = await openPhone(session);
  try {
    await phone.runSync({ mode: 'full' });
    return await phone.readTables();
  } finally {
    await phone.close();
  }
}
