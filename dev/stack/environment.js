import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { DEV_DIRECTORY, SERVER_DIRECTORY } from './paths';

/** Lets Expo start without a network, and keeps it from reporting usage. */
export const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** The process environment over the defaults of dev/server/development.env. */
export function readServerEnvironment() {
  return {
    ...parseEnv(readFileSync(path.join(DEV_DIRECTORY, 'server/development.env'), 'utf8')),
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'config.settings',
    PYTHONPATH: SERVER_DIRECTORY,
    PYTHONUNBUFFERED: '1',
  };
}
