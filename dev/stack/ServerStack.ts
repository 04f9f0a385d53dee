import getPort from 'get-port';

import { STORY_TILES } from '../fixtures/assets';
import { Gateway } from './Gateway';
import { MailInbox } from './MailInbox';
import { PrerequisiteError, requireServerPackages } from './prerequisites';
import {
  HOST,
  startProcess,
  type Environment,
  type LineLogger,
  type RunningProcess,
} from './processes';
import { ServerAdmin } from './ServerAdmin';

export interface StackOptions {
  databaseUrl: string;
  redisNamespace: string;
  dataDirectory: string;
  tileUrl: string;
  /** The gateway's port; a free one by default. */
  port?: number;
  /** Mounts the server under a path such as `/trips`. */
  pathPrefix?: string;
  environment?: Environment;
  logLine: LineLogger;
}

type ProcessName = 'web' | 'worker';

/** The Django server and its worker behind a gateway, with an SMTP inbox. */
export class ServerStack {
  readonly admin: ServerAdmin;
  readonly processes: Partial<Record<ProcessName, RunningProcess>> = {};

  private constructor(
    readonly gateway: Gateway,
    readonly mailInbox: MailInbox,
    readonly environment: Environment,
    private readonly logLine: LineLogger,
  ) {
    this.admin = new ServerAdmin(environment);
  }

  /** Creates and migrates the database, then resolves once the server listens. */
  static async start(options: StackOptions): Promise<ServerStack> {
    requireServerPackages();
    const serverPort = await getPort({ host: HOST });
    const gateway = new Gateway(serverPort, options.pathPrefix ?? '');
    const mailInbox = new MailInbox();
    await gateway.start(options.port);
    await mailInbox.start();
    const environment = {
      HOST,
      PORT: String(serverPort),
      PUBLIC_URL: gateway.url,
      DATABASE_URL: options.databaseUrl,
      REDIS_NAMESPACE: options.redisNamespace,
      DATA_DIR: options.dataDirectory,
      TILE_URL: options.tileUrl,
      TILE_ATTRIBUTION: STORY_TILES.attribution,
      EMAIL_URL: mailInbox.url,
      ...options.environment,
    };
    const stack = new ServerStack(
      gateway,
      mailInbox,
      environment,
      options.logLine,
    );
    try {
      await stack.requireService('Redis', 'REDIS_URL', 'ping_redis');
      await stack.requireService(
        'PostgreSQL',
        'DATABASE_URL',
        'create_database',
      );
      await stack.admin.runCommand('migrate');
      await stack.startProcesses();
      return stack;
    } catch (error) {
      await stack.stop();
      throw error;
    }
  }

  get url(): string {
    return this.gateway.url;
  }

  /** Starts the web process and the worker, unless they are running. */
  async startProcesses(): Promise<void> {
    const { environment, logLine } = this;
    this.processes.worker ??= await startProcess({
      name: 'worker',
      command: ['server/start.sh', 'worker'],
      environment: { RUN_SCHEDULER: 'true', ...environment },
      logLine,
    });
    this.processes.web ??= await startProcess({
      name: 'web',
      command: ['server/start.sh', 'web'],
      environment,
      port: Number(environment.PORT),
      logLine,
    });
  }

  async killProcess(name: ProcessName): Promise<void> {
    await this.processes[name]?.stop('SIGKILL');
    delete this.processes[name];
  }

  async stop(): Promise<void> {
    this.gateway.stop();
    await Promise.all([this.killProcess('web'), this.killProcess('worker')]);
    this.mailInbox.stop();
    this.admin.stop();
  }

  private async requireService(name: string, setting: string, command: string) {
    try {
      await this.admin.runCommand(command);
    } catch (error) {
      throw new PrerequisiteError(
        `${name} is not available. Start it, or set ${setting}. (${(error as Error).message})`,
      );
    }
  }
}
