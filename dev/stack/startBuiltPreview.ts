import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { listenOnPort } from './listen';
import { HOST } from './processes';

export const VITE_PATH = 'node_modules/.bin/vite';
export const VITE_CONFIG_ARGS = ['--config', 'dev/vite.config.mts'];

/** Builds the preview into a temporary directory and serves it. */
export async function startBuiltPreview() {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'roampost-preview-'),
  );
  await promisify(execFile)(VITE_PATH, [
    'build',
    ...VITE_CONFIG_ARGS,
    `--outDir=${outputDirectory}`,
  ]);
  const server = createServer(sirv(outputDirectory, { etag: true }));
  return {
    url: `http://${HOST}:${await listenOnPort(server)}`,
    async stop() {
      server.closeAllConnections();
      server.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
