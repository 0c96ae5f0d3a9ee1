import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';

import { EXPO_ENVIRONMENT } from '../../dev/stack/environment';
import { listenOnPort } from '../../dev/stack/httpServer';
import { DEV_DIRECTORY, EXPO_CLI } from '../../dev/stack/paths';

/** Global setup: exports and serves the preview, unless E2E_PREVIEW_URL names a running one. */
export default async function servePreview() {
  if (process.env.E2E_PREVIEW_URL) return undefined;

  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'routebook-preview-'));
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'export', '--platform=web', `--output-dir=${outputDirectory}`],
    { cwd: DEV_DIRECTORY, env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  const { url, close } = await listenOnPort(express().use(express.static(outputDirectory)));
  process.env.E2E_PREVIEW_URL = url;

  return async () => {
    await close();
    await rm(outputDirectory, { recursive: true });
  };
}
