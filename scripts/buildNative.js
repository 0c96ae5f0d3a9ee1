import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXAMPLE_API_URL = 'https://routebook.example.com';
const appDirectory = path.resolve('app');
const outputDirectory = path.join(appDirectory, 'dist');

const readJson = (relativePath) =>
  JSON.parse(readFileSync(path.join(outputDirectory, relativePath), 'utf8'));

function exportBundles(apiUrl) {
  // --clear: Metro's cache holds the EXPO_PUBLIC_ values of the previous build.
  execSync('npx expo export --platform ios --platform android --source-maps --clear', {
    cwd: appDirectory,
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });
}

function verifyBundle(platform, bundlePath) {
  if (!bundlePath.endsWith('.hbc')) throw new Error(`${bundlePath} is not Hermes bytecode.`);
  const { sources } = readJson(`${bundlePath}.map`);
  const projectSources = sources.filter((source) => !source.includes('node_modules/'));
  if (!projectSources.some((source) => source.endsWith('App.js'))) {
    throw new Error(`The source map of ${bundlePath} does not list App.js.`);
  }
  const devSources = projectSources.filter((source) => /(^|\/)dev\//.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains ${devSources.join(', ')}.`);

  const megabytes = statSync(path.join(outputDirectory, bundlePath)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(1)} MB of Hermes bytecode, nothing from dev/`);
}

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? EXAMPLE_API_URL;
console.log(`Building for the server at ${apiUrl} (EXPO_PUBLIC_API_URL).`);
exportBundles(apiUrl);
for (const [platform, { bundle }] of Object.entries(readJson('metadata.json').fileMetadata)) {
  verifyBundle(platform, bundle);
}
