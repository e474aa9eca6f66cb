import { createSerialRunner } from './createSerialRunner.js';

/**
 * Calls `handleValue` now and whenever the result of `selectValue` changes, one call at a time.
 * Returns a function that calls it once more, which also retries a failed call.
 */
export function watchState(store, selectValue, handleValue) {
  const runSerially = createSerialRunner();
  let value = selectValue(store.getState());

  const runHandler = () => runSerially('handler', () => handleValue(value)).catch(console.error);

  store.subscribe(() => {
    const nextValue = selectValue(store.getState());
    if (nextValue === value) return;
    value = nextValue;
    runHandler();
  });
  runHandler();
  return runHandler;
}
