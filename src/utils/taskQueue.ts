export type EnqueueTask = (task: () => Promise<void>) => Promise<void>;

/** Returns a function that runs tasks one after another. A failed task does not stop the next. */
export function createTaskQueue(): EnqueueTask {
  let lastTask = Promise.resolve();
  return task => {
    lastTask = lastTask.then(task, task);
    return lastTask;
  };
}
