/**
 * Returns `runSerially(name, task)`. Tasks with one name never overlap, and calls made while one of
 * them waits share its run, so a task must read its input when it starts.
 */
export function createSerialRunner() {
  const lastRuns = new Map();
  const waitingNames = new Set();

  return function runSerially(name, task) {
    function startTask() {
      waitingNames.delete(name);
      return task();
    }

    if (!waitingNames.has(name)) {
      waitingNames.add(name);
      lastRuns.set(name, Promise.resolve(lastRuns.get(name)).then(startTask, startTask));
    }
    return lastRuns.get(name);
  };
}
