import { createStore } from 'zustand/vanilla';

import { SerialQueue } from '../../../store';
import { toFailure, type Failure } from './failures';

/** A rate measured over less time than this is mostly noise. */
const MIN_ESTIMATE_SAMPLE_MS = 3_000;

export type JobState<Progress> =
  | { status: 'idle' | 'stopped' }
  /** `progress` is null while the task prepares. */
  | { status: 'running'; progress: Progress | null }
  | { status: 'failed'; failure: Failure };

export interface JobContext<Progress> {
  signal: AbortSignal;
  reportProgress(progress: Progress): void;
}

export interface BatchProgress {
  doneCount: number;
  totalCount: number;
  fraction: number;
  remainingMs: number | null;
}

/** A stoppable task that keeps running after its screen has closed. */
export class Job<Progress> {
  readonly store = createStore<JobState<Progress>>(() => ({ status: 'idle' }));
  /** A stopped task may still be ending, and the next must not overlap it. */
  private readonly runs = new SerialQueue();
  private controller = new AbortController();

  get isRunning(): boolean {
    return this.store.getState().status === 'running';
  }

  /** Never rejects: a failure becomes the state. Does nothing while running. */
  async runTask(
    task: (context: JobContext<Progress>) => Promise<void>,
  ): Promise<void> {
    if (this.isRunning) {
      return;
    }
    this.controller = new AbortController();
    const { signal } = this.controller;
    const setState = (state: JobState<Progress>) => {
      if (!signal.aborted) {
        this.store.setState(state, true);
      }
    };
    const reportProgress = (progress: Progress) =>
      setState({ status: 'running', progress });

    setState({ status: 'running', progress: null });
    try {
      await this.runs.enqueue(() => task({ signal, reportProgress }));
      setState({ status: 'idle' });
    } catch (error) {
      setState({ status: 'failed', failure: toFailure(error) });
    }
  }

  /** The state changes at once; the result resolves when the task has ended. */
  stopTask(): Promise<void> {
    this.controller.abort();
    this.store.setState({ status: 'stopped' }, true);
    return this.runs.enqueue(async () => undefined);
  }
}

export function estimateRemainingMs(
  startedAtMs: number,
  transferredBytes: number,
  totalBytes: number,
): number | null {
  const elapsedMs = Date.now() - startedAtMs;
  return elapsedMs < MIN_ESTIMATE_SAMPLE_MS || transferredBytes === 0
    ? null
    : (elapsedMs * (totalBytes - transferredBytes)) / transferredBytes;
}
