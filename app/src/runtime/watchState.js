import { createTaskQueue } from './createTaskQueue.js';

/**
 * Calls `handleValue` now and whenever the result of `select` changes, one call at a time. Returns
 * a function that calls it once more, which also retries a failed call.
 */
export function watchState(store, select, handleValue) {
  const queue = createTaskQueue();
  let value = select(store.getState());

  const runHandler = () => queue.run(() => handleValue(value)).catch(console.error);

  store.subscribe(() => {
    const nextValue = select(store.getState());
    if (nextValue === value) return;
    value = nextValue;
    runHandler();
  });
  runHandler();
  return runHandler;
}
