import path from 'node:path';
import { createInterface } from 'node:readline';

import { DEV_DIRECTORY } from './paths';
import { startPython } from './processes';

/** Starts dev/server/serve_commands.py. Commands run one at a time, in the order of the calls. */
export function startCommandRunner(env) {
  const python = startPython([path.join(DEV_DIRECTORY, 'server/serve_commands.py')], env);
  const replies = createInterface({ input: python.child.stdout })[Symbol.asyncIterator]();
  // A write fails when the process has exited, which `runCommand` reports with its output.
  python.child.stdin.on('error', () => {});

  async function runCommand(name, ...args) {
    python.child.stdin.write(`${JSON.stringify({ name, args })}\n`);
    const { value, done } = await replies.next();
    if (done) {
      await python.exited;
      throw new Error(`Django exited before command ${name} finished:\n${python.getOutput()}`);
    }
    const { result, error } = JSON.parse(value);
    if (error) throw new Error(`Command ${name} failed:\n${error}`);
    return result;
  }

  return {
    runCommand,
    runManagementCommand: (...args) => runCommand('run_management_command', ...args),
    stop: python.stop,
  };
}
