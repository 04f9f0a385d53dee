import { spawn } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { PROJECT_DIRECTORY, PYTHON_PATH, SERVER_DIRECTORY } from '../paths';
import type { Environment } from './processes';

/** Runs management commands and those of `admin.py`, in order of the calls. */
export class ServerAdmin {
  private readonly child;
  private readonly replyLines;

  constructor(environment: Environment) {
    this.child = spawn(
      PYTHON_PATH,
      [path.join(PROJECT_DIRECTORY, 'dev/stack/admin.py')],
      {
        cwd: SERVER_DIRECTORY,
        env: {
          ...process.env,
          ...environment,
          DJANGO_SETTINGS_MODULE: 'config.settings',
          PYTHONPATH: SERVER_DIRECTORY,
        },
        stdio: ['pipe', 'pipe', 'inherit'],
        // Ctrl-C must not reach it; it exits when its input closes.
        detached: true,
      },
    );
    this.replyLines = createInterface(this.child.stdout)[
      Symbol.asyncIterator
    ]();
  }

  async runCommand(...command: string[]): Promise<string> {
    this.child.stdin.write(`${JSON.stringify(command)}\n`);
    const { value: replyLine, done } = await this.replyLines.next();
    const { output, error } = done
      ? { output: '', error: 'admin.py exited' }
      : JSON.parse(replyLine);
    if (error !== undefined) {
      throw new Error(`${command[0]} failed: ${error}`);
    }
    return output;
  }

  async createOwnerCode(): Promise<string> {
    const output = await this.runCommand('create_owner_invite');
    return output.trim().split('\n').at(-1)!;
  }

  stop(): void {
    this.child.stdin.end();
  }
}
