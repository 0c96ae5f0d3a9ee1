import { spawnSync } from 'node:child_process';

import semver from 'semver';

import { engines } from '../../package.json';
import { queryMaintenanceDatabase } from './databases';
import { listenOnPort } from './httpServer';
import { PYTHON } from './paths';

const IMPORT_PACKAGES = 'import celery, channels, django, psycopg, pytest, uvicorn';
const PING_REDIS =
  'import os, redis; redis.Redis.from_url(os.environ["REDIS_URL"], socket_timeout=3).ping()';

/** A problem with the developer's machine, which scripts print as one line without a stack. */
export class PrerequisiteError extends Error {}

/** The host and port of `url`, without its credentials. */
const getAddress = (url) => (URL.canParse(url) ? new URL(url).host : 'an invalid URL');

export function checkNodeVersion(version = process.versions.node) {
  if (!semver.satisfies(version, engines.node)) {
    throw new PrerequisiteError(`Node ${version} is not supported: install Node ${engines.node}.`);
  }
}

export function checkServerPackages() {
  if (spawnSync(PYTHON, ['-c', IMPORT_PACKAGES]).status !== 0) {
    throw new PrerequisiteError(
      "The server's Python packages are missing: run `poetry -C server install`.",
    );
  }
}

export async function checkPostgres({ DATABASE_URL }) {
  try {
    await queryMaintenanceDatabase(DATABASE_URL, 'SELECT 1');
  } catch (error) {
    throw new PrerequisiteError(
      `Cannot connect to PostgreSQL at ${getAddress(DATABASE_URL)} ` +
        `(${error.message || error.code}): start it or set DATABASE_URL.`,
    );
  }
}

export function checkRedis(env) {
  if (spawnSync(PYTHON, ['-c', PING_REDIS], { env }).status !== 0) {
    throw new PrerequisiteError(
      `Cannot connect to Redis at ${getAddress(env.REDIS_URL)}: start it or set REDIS_URL.`,
    );
  }
}

export async function checkServerPrerequisites(env) {
  checkServerPackages();
  await checkPostgres(env);
  checkRedis(env);
}

export async function checkPortIsFree({ host, port, setting }) {
  try {
    await (await listenOnPort(undefined, { host, port })).close();
  } catch (error) {
    const remedy = error.code === 'EADDRINUSE' ? `free the port or set` : 'check DEV_HOST and';
    throw new PrerequisiteError(
      `Cannot listen on ${host}:${port} (${error.code}): ${remedy} ${setting}.`,
    );
  }
}
