import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import { toCalendarDate } from '../../app/src/utils/dates';
import { createDemoCompany } from '../fixtures';
import { startCommandRunner } from '../stack/commandRunner';
import { createDatabaseIfMissing } from '../stack/databases';
import { readServerEnvironment } from '../stack/environment';
import { LOOPBACK_HOST } from '../stack/httpServer';
import { uploadPastOrders } from '../stack/pastOrders';
import { DATA_DIRECTORY, DEV_DIRECTORY, PYTHON, SERVER_DIRECTORY } from '../stack/paths';
import { checkServerPrerequisites, PrerequisiteError } from '../stack/prerequisites';
import {
  getApiArguments,
  getSchedulerArguments,
  waitForUrl,
  WORKER_ARGUMENTS,
} from '../stack/processes';
import {
  createMetroCommand,
  joinCommand,
  reserveAddress,
  reserveApiAddress,
  reservePreviewAddress,
  runServers,
} from './developmentServers';
import { runScript } from './runScript';

async function prepareDatabase({ env, runner, logins }) {
  try {
    await createDatabaseIfMissing(env.DATABASE_URL);
  } catch (error) {
    throw new PrerequisiteError(
      `Cannot create the database (${error.message}): grant CREATEDB or set DATABASE_URL.`,
    );
  }
  await runner.runManagementCommand('migrate');
  await runner.runCommand('load_test_logins', logins);
}

function createCommands({ env, api, erp, phone, preview }) {
  const createPythonCommand = (name, args) => ({
    name,
    command: joinCommand(PYTHON, args),
    cwd: SERVER_DIRECTORY,
    env,
  });
  const simulatorScript = path.join(DEV_DIRECTORY, 'erp-simulator/main.js');
  return [
    {
      name: 'erp',
      command: joinCommand(process.execPath, ['--import=tsx', simulatorScript]),
      env: { ERP_PORT: erp.port, ERP_TOKEN: env.ERP_TOKEN },
    },
    createPythonCommand('api', [...getApiArguments(api), '--reload', '--reload-dir=routebook']),
    createPythonCommand('worker', WORKER_ARGUMENTS),
    createPythonCommand('scheduler', getSchedulerArguments(path.join(DATA_DIRECTORY, 'schedule'))),
    createMetroCommand({ name: 'phone', directory: 'app', address: phone, apiUrl: api.url }),
    createMetroCommand({ name: 'preview', directory: 'dev', address: preview, apiUrl: api.url }),
  ];
}

runScript(async () => {
  const baseEnv = readServerEnvironment();
  await checkServerPrerequisites(baseEnv);
  const api = await reserveApiAddress();
  const preview = await reservePreviewAddress();
  const phone = await reserveAddress({ setting: 'DEV_METRO_PORT', defaultPort: 8081 });
  const erp = await reserveAddress({
    setting: 'DEV_ERP_PORT',
    defaultPort: 8010,
    host: LOOPBACK_HOST,
  });
  const env = {
    PUBLIC_URL: api.url,
    ALLOWED_HOSTS: `${api.host},localhost`,
    CORS_ALLOWED_ORIGINS: `${preview.url},http://localhost:${preview.port}`,
    MEDIA_ROOT: path.join(DATA_DIRECTORY, 'media'),
    ERP_URL: erp.url,
    ...baseEnv,
  };
  const today = toCalendarDate(new Date());
  const company = createDemoCompany({ today });
  const { logins } = company;

  console.log('Preparing the database and importing the demo company...');
  await mkdir(DATA_DIRECTORY, { recursive: true });
  const runner = startCommandRunner(env);
  await prepareDatabase({ env, runner, logins });

  return runServers({
    commands: createCommands({ env, api, erp, phone, preview }),
    async prepare(signal) {
      await waitForUrl(`${erp.url}/health`, signal);
      await runner.runManagementCommand('run_erp_exchange');
      await runner.stop();
      await waitForUrl(`${api.url}/health`, signal);
      await uploadPastOrders({ apiUrl: api.url, company, today });
    },
    readyUrls: [`${preview.url}/status`],
    addresses: {
      'Browser preview': preview.url,
      'Metro for phones': phone.url,
      API: api.url,
      'Back office': `${api.url}/admin/ (as the manager)`,
      'ERP simulator': erp.url,
    },
    logins,
  });
});
