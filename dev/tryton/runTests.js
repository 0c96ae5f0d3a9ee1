import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { runScript } from '../scripts/runScript';
import { readServerEnvironment } from '../stack/environment';
import { PYTHON, SERVER_DIRECTORY } from '../stack/paths';
import { checkPostgres, checkServerPackages } from '../stack/prerequisites';
import { installTryton, prepareDatabase, startTryton } from './trytonServer';

// Each pytest worker has a Tryton server of its own, since a test reads all of Tryton's data.
const WORKER_COUNT = 2;

runScript(async () => {
  const { DATABASE_URL } = readServerEnvironment();
  checkServerPackages();
  await checkPostgres({ DATABASE_URL });
  installTryton();
  const databaseDirectory = prepareDatabase();

  // The default action of a signal would skip the exit handlers that stop the servers.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));
  const urls = await Promise.all(
    Array.from({ length: WORKER_COUNT }, () => startTryton(databaseDirectory)),
  );
  const pytest = spawn(
    PYTHON,
    ['-m', 'pytest', 'tests/tryton', `--numprocesses=${WORKER_COUNT}`, ...process.argv.slice(2)],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, DATABASE_URL, TRYTON_TEST_URLS: urls.join(' ') },
      stdio: 'inherit',
    },
  );
  process.once('exit', () => pytest.kill());
  const [exitCode] = await once(pytest, 'exit');
  return exitCode ?? 1;
});
