/** Runs tasks one at a time, in the order of the `enqueue` calls. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    // The caller handles the rejection; the next task runs either way.
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
