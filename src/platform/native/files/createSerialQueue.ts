/** Returns a function that starts each task after the previous one has settled. */
export function createSerialQueue() {
  let previousTask: Promise<unknown> = Promise.resolve();

  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = previousTask.then(task, task);
    previousTask = result;
    return result;
  };
}
