import path from 'node:path';

import getPort from 'get-port';

import { listTrips } from '../src/api';
import { formatCode } from '../src/domain/links';
import { runAsOwner } from './demo/logins';
import { seedDemoTrips } from './demo/seedDemoTrips';
import { startDevApi } from './demo/startDevApi';
import { DATA_DIRECTORY } from './paths';
import { startPhotoServer } from './photo-server/startPhotoServer';
import { hasFfmpeg, PrerequisiteError } from './stack/prerequisites';
import { HOST, startProcess } from './stack/processes';
import { ServerStack } from './stack/ServerStack';
import { VITE_CONFIG_ARGS, VITE_PATH } from './stack/startBuiltPreview';
import { startTileServer } from './stack/startTileServer';

// The app stores the server's address, so the ports stay the same while they are free.
const PREFERRED_PORTS = {
  server: 8000,
  tiles: 8001,
  photoServer: 2283,
  metro: 8081,
  preview: 5173,
};

const logLine = console.log;

async function startPreview(stack: ServerStack): Promise<string> {
  const port = await getPort({ host: HOST, port: PREFERRED_PORTS.preview });
  await startProcess({
    name: 'preview',
    command: [
      VITE_PATH,
      ...VITE_CONFIG_ARGS,
      `--port=${port}`,
      '--logLevel=warn',
    ],
    environment: { DEV_API_URL: await startDevApi(stack) },
    port,
    logLine,
  });
  return `http://${HOST}:${port}`;
}

async function startMetro(): Promise<string> {
  const port = await getPort({ host: HOST, port: PREFERRED_PORTS.metro });
  await startProcess({
    name: 'metro',
    command: [
      'node_modules/.bin/react-native',
      'start',
      `--host=${HOST}`,
      `--port=${port}`,
      '--no-interactive',
    ],
    port,
    logLine,
  });
  return `http://${HOST}:${port}`;
}

/** Seeds a server without trips, and resolves to the link of the newest trip. */
function prepareDemo(stack: ServerStack): Promise<string> {
  return runAsOwner(stack, async owner => {
    if ((await listTrips(owner.api)).length === 0) {
      logLine('Creating the demo trips…');
      await seedDemoTrips(owner);
    }
    const [newestTrip] = (await listTrips(owner.api)).sort((left, right) =>
      right.startDate.localeCompare(left.startDate),
    );
    return owner.getShareUrl(newestTrip!.id).catch(() => 'link revoked');
  });
}

async function startDevelopment(): Promise<void> {
  if (!hasFfmpeg()) {
    logLine('ffmpeg is missing: videos will wait until it is installed.');
  }
  const { tileUrl } = await startTileServer(logLine, PREFERRED_PORTS.tiles);
  const stack = await ServerStack.start({
    databaseUrl: process.env.DATABASE_URL ?? 'postgres:///roampost_dev',
    redisNamespace: process.env.REDIS_NAMESPACE ?? 'roampost_dev',
    dataDirectory: process.env.DATA_DIR ?? path.join(DATA_DIRECTORY, 'server'),
    port: await getPort({ host: HOST, port: PREFERRED_PORTS.server }),
    tileUrl,
    logLine,
  });
  const { photoServer } = await startPhotoServer(
    process.env.IMMICH_VERSION,
    await getPort({ host: HOST, port: PREFERRED_PORTS.photoServer }),
  );
  const [previewUrl, metroUrl, readerUrl] = await Promise.all([
    startPreview(stack),
    startMetro(),
    prepareDemo(stack),
    startProcess({
      name: 'reader',
      command: [
        'npm',
        'run',
        '--silent',
        'build:reader',
        '--',
        '--watch',
        '--logLevel=warn',
      ],
      logLine,
    }),
  ]);

  logLine(`
Roampost is running. Ctrl-C stops it.

  Preview      ${previewUrl}/?login=owner
  Reader       ${readerUrl}
  Mail inbox   ${previewUrl}/dev/mail
  Metro        ${metroUrl}
  Server       ${stack.url}
  Owner code   ${formatCode(await stack.admin.createOwnerCode())}
  Fake Immich  ${photoServer.url}, API key ${photoServer.apiKey}
`);
}

// Exiting ends every process that startProcess started.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => process.exit(0));
}

startDevelopment().catch(error => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exit(1);
});
