/** Starts work that nobody awaits, where only a storage failure can reject. */
export function runInBackground(task: Promise<unknown>): void {
  task.catch((error: unknown) =>
    console.error('Background task failed', error),
  );
}

interface TaskRuns {
  current: Promise<void>;
  next: Promise<void> | null;
}

/**
 * Runs one task per key at a time. Requests that arrive during a run share one
 * further run, so each request is answered by a run that started after it.
 */
export class CoalescedTask {
  private readonly runsByKey = new Map<string, TaskRuns>();

  constructor(private readonly task: (key: string) => Promise<void>) {}

  isIdle(): boolean {
    return this.runsByKey.size === 0;
  }

  requestRun(key: string): Promise<void> {
    const runs = this.runsByKey.get(key);
    if (!runs) {
      return this.startRun(key);
    }
    const startNextRun = () => this.startRun(key);
    runs.next ??= runs.current.then(startNextRun, startNextRun);
    return runs.next;
  }

  async waitUntilIdle(): Promise<void> {
    while (!this.isIdle()) {
      await Promise.allSettled(
        [...this.runsByKey.values()].map(runs => runs.next ?? runs.current),
      );
    }
  }

  private startRun(key: string): Promise<void> {
    const runs: TaskRuns = {
      next: null,
      // Deferred, so that a request made by the task itself finds this run.
      current: Promise.resolve(key)
        .then(this.task)
        .finally(() => {
          if (!runs.next) {
            this.runsByKey.delete(key);
          }
        }),
    };
    this.runsByKey.set(key, runs);
    return runs.current;
  }
}
