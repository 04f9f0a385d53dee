import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';

import pWaitFor from 'p-wait-for';

import { PROJECT_DIRECTORY } from '../paths';

export const HOST = '127.0.0.1';
const START_TIMEOUT_MS = 120_000;

export type Environment = Record<string, string>;
export type LineLogger = (line: string) => void;

export interface ProcessOptions {
  name: string;
  command: [executable: string, ...args: string[]];
  environment?: Environment;
  /** With a port, `startProcess` waits until the process listens on it. */
  port?: number;
  logLine: LineLogger;
}

export interface RunningProcess {
  pid: number;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

const runningPids = new Set<number>();

process.on('exit', () =>
  runningPids.forEach(pid => process.kill(-pid, 'SIGKILL')),
);

function isListening(port: number): Promise<boolean> {
  return new Promise(resolve => {
    const socket = connect(port, HOST, () => {
      socket.destroy();
      resolve(true);
    }).on('error', () => resolve(false));
  });
}

/** Starts a process group, which ends with this process at the latest. */
export async function startProcess(
  options: ProcessOptions,
): Promise<RunningProcess> {
  const { name, command, environment, port, logLine } = options;
  const child = spawn(command[0], command.slice(1), {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  await once(child, 'spawn');
  const pid = child.pid!;
  runningPids.add(pid);
  const exited = once(child, 'exit').then(() => runningPids.delete(pid));

  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => {
      if (line.trim()) {
        logLine(`[${name}] ${line}`);
      }
    });
  }

  if (port) {
    await pWaitFor(
      () => {
        if (!runningPids.has(pid)) {
          throw new Error(
            `Process ${name} exited during start; its output is above`,
          );
        }
        return isListening(port);
      },
      { interval: 100, timeout: START_TIMEOUT_MS },
    );
  }
  return {
    pid,
    async stop(signal = 'SIGTERM') {
      if (runningPids.has(pid)) {
        process.kill(-pid, signal);
        await exited;
      }
    },
  };
}
