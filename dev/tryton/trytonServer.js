import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findFreePort, LOOPBACK_HOST } from '../stack/httpServer';
import { DATA_DIRECTORY, PYTHON, SERVER_DIRECTORY } from '../stack/paths';
import { PrerequisiteError } from '../stack/prerequisites';
import { waitForUrl } from '../stack/processes';
import logins from './logins.json';

const TRYTON_PYTHON = path.join(__dirname, path.relative(SERVER_DIRECTORY, PYTHON));
const CACHE_DIRECTORY = path.join(DATA_DIRECTORY, 'tryton');
const START_TIMEOUT_MS = 120_000;

// TRYTOND_ variables could point at a real database, and Poetry installs into an active environment.
const BASE_ENVIRONMENT = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(TRYTOND_|VIRTUAL_ENV$|CONDA_)/.test(name)),
);

function runCommand(command, args, env) {
  const options = { cwd: __dirname, env: { ...BASE_ENVIRONMENT, ...env }, stdio: 'inherit' };
  const { status, error } = spawnSync(command, args, options);
  if (status !== 0) {
    const cause = error?.code ?? `exit code ${status}`;
    throw new PrerequisiteError(`\`${command} ${args.join(' ')}\` failed in dev/tryton: ${cause}.`);
  }
}

export function installTryton() {
  runCommand('poetry', ['install', '--no-interaction']);
}

/** Returns the directory of a database that is rebuilt when its inputs or the year change. */
export function prepareDatabase() {
  const hash = createHash('sha256').update(String(new Date().getUTCFullYear()));
  for (const name of ['poetry.lock', 'create_database.py', 'logins.json']) {
    hash.update(fs.readFileSync(path.join(__dirname, name)));
  }
  const directory = path.join(CACHE_DIRECTORY, hash.digest('hex').slice(0, 16));
  if (!fs.existsSync(directory)) {
    console.log('Creating the Tryton database. Later runs reuse it.');
    const partialDirectory = `${directory}.partial`;
    fs.rmSync(CACHE_DIRECTORY, { recursive: true, force: true });
    fs.mkdirSync(partialDirectory, { recursive: true });
    runCommand(TRYTON_PYTHON, ['create_database.py'], { TRYTOND_DATABASE__PATH: partialDirectory });
    fs.renameSync(partialDirectory, directory);
  }
  return directory;
}

/** Serves a copy of `databaseDirectory` on a free loopback port, until this process exits. */
export async function startTryton(databaseDirectory) {
  const directory = fs.mkdtempSync(path.join(tmpdir(), 'routebook-tryton-'));
  fs.cpSync(databaseDirectory, directory, { recursive: true });
  // trytond has no health route, but serves a web root once its database is loaded.
  const webRoot = path.join(directory, 'www');
  fs.mkdirSync(webRoot);
  fs.writeFileSync(path.join(webRoot, 'ready'), '');

  const address = `${LOOPBACK_HOST}:${await findFreePort()}`;
  const logFile = path.join(directory, 'trytond.log');
  const log = fs.openSync(logFile, 'w');
  const child = spawn(
    TRYTON_PYTHON,
    ['-c', 'from trytond.cli import main; main()', '--database', logins.database],
    {
      env: {
        ...BASE_ENVIRONMENT,
        TRYTOND_DATABASE__PATH: directory,
        TRYTOND_WEB__LISTEN: address,
        TRYTOND_WEB__ROOT: webRoot,
      },
      stdio: ['ignore', log, log],
    },
  );
  process.once('exit', () => {
    child.kill('SIGKILL');
    fs.rmSync(directory, { recursive: true, force: true, maxRetries: 3 });
  });

  const exit = new AbortController();
  once(child, 'exit').then(() => exit.abort());
  const signal = AbortSignal.any([exit.signal, AbortSignal.timeout(START_TIMEOUT_MS)]);
  try {
    await waitForUrl(`http://${address}/ready`, signal);
  } catch (error) {
    throw new Error(`trytond did not start:\n${fs.readFileSync(logFile)}`, { cause: error });
  }
  return `http://${address}`;
}
