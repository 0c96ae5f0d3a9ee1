import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startErpSimulator } from '../erp-simulator/startErpSimulator';
import { createDemoCompany, TEST_TODAY } from '../fixtures';
import { createBackups } from './backups';
import { createShiftedClock } from './clock';
import { startCommandRunner } from './commandRunner';
import { createDatabaseIfMissing, dropDatabase, replaceDatabaseName } from './databases';
import { readServerEnvironment } from './environment';
import { findFreePort, LOOPBACK_HOST } from './httpServer';
import { DEV_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { checkServerPrerequisites } from './prerequisites';
import {
  getApiArguments,
  getSchedulerArguments,
  startPython,
  waitForUrl,
  WORKER_ARGUMENTS,
} from './processes';

const API_START_TIMEOUT_MS = 90_000;
const UNLIMITED_RATE = '100000/min';

function createStackEnvironment({ baseEnv, apiUrl, erpUrl, directory, clock }) {
  const name = `routebook_test_${randomBytes(6).toString('hex')}`;
  const clockDirectory = path.join(DEV_DIRECTORY, 'server/shifted_clock');
  return {
    ...baseEnv,
    DATABASE_URL: replaceDatabaseName(baseEnv.DATABASE_URL, name),
    REDIS_KEY_PREFIX: name,
    PUBLIC_URL: apiUrl,
    ALLOWED_HOSTS: LOOPBACK_HOST,
    MEDIA_ROOT: path.join(directory, 'media'),
    EMAIL_URL: 'dummymail://',
    ERP_CONNECTOR: 'http',
    ERP_URL: erpUrl,
    ERP_IMPORT_INTERVAL_SECONDS: '1',
    ERP_SWEEP_INTERVAL_SECONDS: '1',
    LOGIN_THROTTLE_RATE: UNLIMITED_RATE,
    ADDRESS_THROTTLE_RATE: UNLIMITED_RATE,
    PYTHONPATH: [SERVER_DIRECTORY, clockDirectory].join(path.delimiter),
    CLOCK_OFFSET_SECONDS: String(clock.offsetSeconds),
  };
}

async function waitForApi(api, apiUrl) {
  const exitController = new AbortController();
  api.exited.then(() => exitController.abort());
  const timeout = AbortSignal.timeout(API_START_TIMEOUT_MS);
  try {
    await waitForUrl(`${apiUrl}/health`, AbortSignal.any([exitController.signal, timeout]));
  } catch (error) {
    throw new Error(`The API did not start at ${apiUrl}:\n${api.getOutput()}`, { cause: error });
  }
}

async function startParts(options, addCleanup) {
  const { today, company, withWorker, withFiles, replyDelayMs, shouldImport } = options;
  const baseEnv = readServerEnvironment();
  await checkServerPrerequisites(baseEnv);

  const directory = await mkdtemp(path.join(tmpdir(), 'routebook-stack-'));
  addCleanup(() => rm(directory, { recursive: true, force: true }));
  const clock = createShiftedClock(today);
  const token = baseEnv.ERP_TOKEN;
  const simulator = await startErpSimulator({ company, token, replyDelayMs, getNow: clock.getNow });
  addCleanup(simulator.stop);

  const port = await findFreePort();
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  const stackEnv = createStackEnvironment({
    baseEnv,
    apiUrl,
    erpUrl: simulator.url,
    directory,
    clock,
  });
  const env = { ...stackEnv, ...options.env };
  await createDatabaseIfMissing(stackEnv.DATABASE_URL);
  addCleanup(() => dropDatabase(stackEnv.DATABASE_URL));

  const runner = startCommandRunner(env);
  addCleanup(runner.stop);
  if (env.REDIS_URL === baseEnv.REDIS_URL) addCleanup(() => runner.runCommand('delete_redis_keys'));
  const api = startPython(getApiArguments({ host: LOOPBACK_HOST, port }), env);
  addCleanup(api.stop);
  const runExchange = () =>
    runner.runManagementCommand('run_erp_exchange', ...(withFiles ? [] : ['--skip-files']));
  await runner.runManagementCommand('migrate');
  await runner.runCommand('load_test_logins', company.logins);
  if (shouldImport) await runExchange();
  await waitForApi(api, apiUrl);

  let workerProcesses = [];
  function startWorker() {
    const schedulerArguments = getSchedulerArguments(path.join(directory, 'schedule'));
    workerProcesses.push(startPython(WORKER_ARGUMENTS, env), startPython(schedulerArguments, env));
  }
  async function stopWorker() {
    await Promise.all(workerProcesses.map((workerProcess) => workerProcess.stop()));
    workerProcesses = [];
  }
  addCleanup(stopWorker);
  if (withWorker) startWorker();

  const { saveDatabase, restoreDatabase } = createBackups(runner, env.MEDIA_ROOT);
  return {
    apiUrl,
    erpUrl: simulator.url,
    logins: company.logins,
    erp: simulator.control,
    env,
    runExchange,
    runManagementCommand: runner.runManagementCommand,
    startWorker,
    stopWorker,
    saveDatabase,
    restoreDatabase,
    /** Returns to a snapshot taken before the ERP first changed, and resets the ERP to match. */
    async reset(snapshotId) {
      simulator.control.setDown(true);
      await restoreDatabase(snapshotId);
      simulator.reset();
    },
    getServerOutput: () => [api, ...workerProcesses].map(({ getOutput }) => getOutput()).join(''),
  };
}

/**
 * Starts the real server and the ERP simulator on free ports, with a database and a Redis prefix
 * of their own and with `company` imported. The server's clock starts on `today`. Without a worker,
 * nothing is exchanged with the ERP until `runExchange` is called. `withFiles` also copies the
 * photos and the PDF. `env` overrides server settings.
 */
export async function startStack({
  today = TEST_TODAY,
  company = createDemoCompany({ today }),
  withWorker = false,
  withFiles = withWorker,
  replyDelayMs = withWorker ? 1000 : 0,
  shouldImport = true,
  env = {},
} = {}) {
  const cleanups = [];
  async function runCleanups() {
    const errors = [];
    while (cleanups.length > 0)
      await cleanups
        .pop()()
        .catch((error) => errors.push(error));
    return errors;
  }

  try {
    const options = { today, company, withWorker, withFiles, replyDelayMs, shouldImport, env };
    const parts = await startParts(options, (cleanup) => cleanups.push(cleanup));
    return {
      ...parts,
      async stop() {
        const [error] = await runCleanups();
        if (error) throw error;
      },
    };
  } catch (error) {
    await runCleanups();
    throw error;
  }
}
