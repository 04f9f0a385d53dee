import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ServerStack, type StackOptions } from './ServerStack';

type TemporaryStackOptions = Omit<
  StackOptions,
  'databaseUrl' | 'redisNamespace' | 'dataDirectory'
>;

/** Starts a stack with its own database, Redis namespace and data directory. */
export async function startTemporaryStack(
  options: TemporaryStackOptions,
): Promise<ServerStack> {
  const name = `roampost_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  databaseUrl.pathname = `/${name}`;
  return ServerStack.start({
    ...options,
    databaseUrl: databaseUrl.href,
    redisNamespace: name,
    dataDirectory: await mkdtemp(path.join(tmpdir(), `${name}-`)),
  });
}

/** Returns a temporary stack to the state of a newly installed server. */
export async function resetTemporaryStack(stack: ServerStack): Promise<void> {
  stack.gateway.reset();
  stack.gateway.hasInjectedFault = false;
  stack.mailInbox.messages = [];
  await stack.admin.runCommand('delete_all_rows');
  await stack.startProcesses();
}

export async function removeTemporaryStack(stack: ServerStack): Promise<void> {
  await Promise.all([stack.killProcess('web'), stack.killProcess('worker')]);
  await stack.admin.runCommand('clear_redis_namespace');
  await stack.admin.runCommand('drop_database');
  await stack.stop();
  await rm(stack.environment.DATA_DIR!, { recursive: true });
}
