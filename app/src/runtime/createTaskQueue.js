/** Runs asynchronous tasks one at a time, in order. `run` returns the task's own promise. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return {
    run(task) {
      lastTask = lastTask.then(task, task);
      return lastTask;
    },
  };
}
