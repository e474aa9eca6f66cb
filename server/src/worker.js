import { setTimeout as delay } from 'node:timers/promises';

/**
 * Calls `runTask` until `stop()`: again at once if it returns true, otherwise after `intervalMs`.
 * `stop()` waits for the current call.
 */
export function startWorker(runTask, intervalMs, logger) {
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop() {
    while (!signal.aborted) {
      const hasMoreWork = await runTask().catch(error => logger.error({ error }, 'task failed'));
      // An aborted delay rejects, and the loop condition then ends the worker.
      if (!hasMoreWork) await delay(intervalMs, undefined, { signal }).catch(() => {});
    }
  }

  const completion = runLoop();
  return {
    stop() {
      controller.abort();
      return completion;
    },
  };
}
