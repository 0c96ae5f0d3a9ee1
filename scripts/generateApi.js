// Writes server/openapi.yaml from the server's code, then the app's API types from that file.
// With --check it writes nothing and fails if either file is stale.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import openapiTypescript, { astToString } from 'openapi-typescript';

const SCHEMA_PATH = 'server/openapi.yaml';
const TYPES_PATH = 'app/src/services/apiTypes.d.ts';
const TYPES_HEADER = `// Generated from ${SCHEMA_PATH} by \`npm run api:generate\`. Do not edit.\n\n`;

function generateSchema() {
  const command = ['python', 'manage.py', 'spectacular', '--validate', '--fail-on-warn'];
  return execFileSync('poetry', ['run', ...command], {
    cwd: path.resolve('server'),
    // The test settings need no environment, and generation opens no connection.
    env: { ...process.env, DJANGO_SETTINGS_MODULE: 'tests.settings' },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function generateFiles() {
  const schema = generateSchema();
  const types = astToString(await openapiTypescript(schema, { defaultNonNullable: false }));
  return { [SCHEMA_PATH]: schema, [TYPES_PATH]: TYPES_HEADER + types };
}

async function main() {
  const isCheck = process.argv.includes('--check');
  for (const [filePath, content] of Object.entries(await generateFiles())) {
    if (!isCheck) {
      writeFileSync(filePath, content);
    } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
      console.error(`${filePath} is stale. Run \`npm run api:generate\`.`);
      process.exitCode = 1;
    }
  }
}

main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
