import { checkNodeVersion, PrerequisiteError } from '../stack/prerequisites';

/** Runs a script's `main`, which resolves to the exit code. */
export async function runScript(main) {
  try {
    checkNodeVersion();
    process.exit(await main());
  } catch (error) {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exit(1);
  }
}
