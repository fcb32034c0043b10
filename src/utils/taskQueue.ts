type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Returns a function that runs tasks one after another. A failed task does not stop the next. */
export function createTaskQueue(): EnqueueTask {
  let lastResult: Promise<unknown> = Promise.resolve();
  return task => {
    const result = lastResult.then(task, task);
    lastResult = result;
    return result;
  };
}
