import { spawn } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

import { PYTHON, SERVER_DIRECTORY } from './paths';

const RETAINED_OUTPUT_LENGTH = 20_000;
const POLL_INTERVAL_MS = 100;

export const WORKER_ARGUMENTS = [
  ...['-m', 'celery', '--app=config', '--quiet', 'worker', '--pool=threads', '--concurrency=4'],
  ...['--without-gossip', '--without-mingle', '--without-heartbeat'],
];

export function getApiArguments({ host, port }) {
  const address = [`--host=${host}`, `--port=${port}`];
  return ['-m', 'uvicorn', 'config.asgi:application', ...address, '--log-level=warning'];
}

export function getSchedulerArguments(scheduleFile) {
  return ['-m', 'celery', '--app=config', '--quiet', 'beat', `--schedule=${scheduleFile}`];
}

/** Starts the server's Python. The process is killed by `stop`, or when this process exits. */
export function startPython(args, env) {
  const child = spawn(PYTHON, args, { cwd: SERVER_DIRECTORY, env });
  const kill = () => child.kill('SIGKILL');
  const exited = new Promise((resolve) => child.once('close', resolve));
  let output = '';
  const appendOutput = (chunk) => {
    output = `${output}${chunk}`.slice(-RETAINED_OUTPUT_LENGTH);
  };
  child.stdout.on('data', appendOutput);
  child.stderr.on('data', appendOutput);
  child.on('error', appendOutput);
  process.once('exit', kill);
  exited.then(() => process.off('exit', kill));

  return {
    child,
    exited,
    getOutput: () => output,
    async stop() {
      kill();
      await exited;
    },
  };
}

/** Polls `url` until it answers 2xx. Aborting `signal` rejects with the signal's reason. */
export async function waitForUrl(url, signal) {
  const isAnswering = () =>
    fetch(url, { signal }).then(
      async (response) => (await response.arrayBuffer()) && response.ok,
      () => false,
    );
  while (!(await isAnswering())) {
    signal.throwIfAborted();
    await delay(POLL_INTERVAL_MS);
  }
}
