import pg from 'pg';

const MAINTENANCE_DATABASE = 'postgres';
const CONNECT_TIMEOUT_MS = 5000;

const getDatabaseName = (databaseUrl) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export async function queryDatabase(databaseUrl, sql, parameters) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `sql` on the server of `databaseUrl`, whose own database need not exist. */
export function queryMaintenanceDatabase(databaseUrl, sql, parameters) {
  return queryDatabase(replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE), sql, parameters);
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const sql = 'SELECT FROM pg_database WHERE datname = $1';
  if ((await queryMaintenanceDatabase(databaseUrl, sql, [name])).length > 0) return;
  await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

export async function dropDatabase(databaseUrl) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}
