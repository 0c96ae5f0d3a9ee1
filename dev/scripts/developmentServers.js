import path from 'node:path';

import { EXPO_ENVIRONMENT } from '../stack/environment';
import { LOOPBACK_HOST } from '../stack/httpServer';
import { EXPO_CLI, ROOT_DIRECTORY } from '../stack/paths';
import { checkPortIsFree } from '../stack/prerequisites';
import { waitForUrl } from '../stack/processes';

const KILL_TIMEOUT_MS = 5000;
const LABEL_WIDTH = 18;

export const DEV_HOST = process.env.DEV_HOST || LOOPBACK_HOST;

/** The address of one development server, once it is known to be free. */
export async function reserveAddress({ setting, defaultPort, host = DEV_HOST }) {
  const port = Number(process.env[setting] || defaultPort);
  await checkPortIsFree({ host, port, setting });
  return { host, port, url: `http://${host}:${port}` };
}

export const reserveApiAddress = () =>
  reserveAddress({ setting: 'DEV_API_PORT', defaultPort: 8000 });

/** Always on loopback: the preview's SQLite needs a secure context, which a LAN address is not. */
export const reservePreviewAddress = () =>
  reserveAddress({ setting: 'DEV_PREVIEW_PORT', defaultPort: 8082, host: LOOPBACK_HOST });

export function joinCommand(executable, args) {
  return [executable, ...args].map((argument) => `"${argument}"`).join(' ');
}

export function createMetroCommand({ name, directory, address, apiUrl }) {
  const isLoopback = [LOOPBACK_HOST, 'localhost'].includes(address.host);
  const options = [`--port=${address.port}`, isLoopback ? '--localhost' : '--lan'];
  return {
    name,
    command: joinCommand(process.execPath, [EXPO_CLI, 'start', ...options]),
    cwd: path.join(ROOT_DIRECTORY, directory),
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: apiUrl,
      ...(!isLoopback && { REACT_NATIVE_PACKAGER_HOSTNAME: address.host }),
    },
  };
}

function formatSummary({ addresses, logins }) {
  const formatLine = (label, value) => `  ${label.padEnd(LABEL_WIDTH)}${value}`;
  return [
    '\nRoutebook is running. Ctrl-C stops it.\n',
    ...Object.entries(addresses).map(([label, url]) => formatLine(label, url)),
    '\nTest logins\n',
    ...logins.map(({ role, email, password }) => formatLine(role, `${email} / ${password}`)),
    '',
  ].join('\n');
}

/**
 * Runs `commands` until Ctrl-C or until one exits, and resolves to the exit code. The summary is
 * printed once `prepare` has finished and all `readyUrls` answer.
 */
export async function runServers({ commands, prepare, readyUrls, addresses, logins }) {
  // A static import would be compiled to require(), under which this ES module fails to load.
  const { concurrently } = await import('concurrently');
  const run = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
    prefixColors: ['auto'],
  });
  const exitController = new AbortController();
  const exitCode = run.result.then(
    () => 0,
    () => 1,
  );
  exitCode.then(() => exitController.abort());

  try {
    await prepare?.(exitController.signal);
    await Promise.all(readyUrls.map((url) => waitForUrl(url, exitController.signal)));
    console.log(formatSummary({ addresses, logins }));
  } catch (error) {
    if (!exitController.signal.aborted) {
      run.commands.forEach((command) => command.kill());
      await exitCode;
      throw error;
    }
  }
  return exitCode;
}
