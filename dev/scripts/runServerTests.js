import { spawnSync } from 'node:child_process';

import { readServerEnvironment } from '../stack/environment';
import { PYTHON, SERVER_DIRECTORY } from '../stack/paths';
import { checkServerPrerequisites } from '../stack/prerequisites';
import { runScript } from './runScript';

runScript(async () => {
  const { DATABASE_URL, REDIS_URL } = readServerEnvironment();
  const env = { ...process.env, DATABASE_URL, REDIS_URL };
  await checkServerPrerequisites(env);
  const args = ['-m', 'pytest', ...process.argv.slice(2)];
  return spawnSync(PYTHON, args, { cwd: SERVER_DIRECTORY, env, stdio: 'inherit' }).status ?? 1;
});
