import { existsSync } from 'node:fs';

import which from 'which';

import { PYTHON_PATH } from '../paths';

// The headless shell has no browser interface, so a new context costs less CPU.
const CHROMIUM_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Its message is the one line that tells the developer what to install or start. */
export class PrerequisiteError extends Error {}

export function requireServerPackages(): void {
  if (!existsSync(PYTHON_PATH)) {
    throw new PrerequisiteError(
      "The server's Python packages are missing. Run: poetry -C server install",
    );
  }
}

export function hasFfmpeg(): boolean {
  return which.sync('ffmpeg', { nothrow: true }) !== null;
}

export function findChromium(): string {
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map(name => which.sync(name, { nothrow: true })).find(
      Boolean,
    );
  if (!chromiumPath) {
    throw new PrerequisiteError(
      'Chromium is missing. Put it on PATH, or set CHROMIUM_PATH.',
    );
  }
  return chromiumPath;
}
