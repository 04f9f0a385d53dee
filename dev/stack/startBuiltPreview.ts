import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { HOST, startProcess, type LineLogger } from './processes';

export const VITE_PATH = 'node_modules/.bin/vite';
export const VITE_CONFIG_ARGS = ['--config', 'dev/vite.config.mts'];

/** Builds the preview into a temporary directory and serves it. */
export async function startBuiltPreview(logLine: LineLogger) {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'roampost-preview-'),
  );
  const args = [...VITE_CONFIG_ARGS, '--outDir', outputDirectory];
  await promisify(execFile)(VITE_PATH, ['build', ...args]);
  const port = await getPort({ host: HOST });
  const server = await startProcess({
    name: 'preview',
    command: [
      VITE_PATH,
      'preview',
      ...args,
      `--port=${port}`,
      '--logLevel=warn',
    ],
    port,
    logLine,
  });
  return {
    url: `http://${HOST}:${port}`,
    async stop() {
      await server.stop();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
