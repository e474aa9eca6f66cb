import { setImmediate } from 'node:timers';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createFakePlatform } from '../../dev/standIns/createFakePlatform.js';
import { App } from '../src/App.jsx';
import { api } from '../src/data/api/api.js';
import { createRuntime } from '../src/runtime/createRuntime.js';

const runtimes = [];

/** The media components are plain views, so a test can read the props that they received. */
export const createTestPlatform = apiUrl => ({
  ...createFakePlatform(apiUrl),
  Image: View,
  Video: View,
  WebView: View,
});

/** Returns `adapter`, with methods that never resolve or take effect once `signal` is aborted. */
const stopOnAbort = (adapter, signal) =>
  new Proxy(adapter, {
    get: (target, name) => (signal.aborted ? () => new Promise(() => {}) : target[name]),
  });

/** Creates a runtime without a UI, as the background task does. */
export function startRuntime(platform) {
  const controller = new AbortController();
  const runtime = createRuntime({
    ...platform,
    storage: stopOnAbort(platform.storage, controller.signal),
    notifications: stopOnAbort(platform.notifications, controller.signal),
    calendar: stopOnAbort(platform.calendar, controller.signal),
  });
  runtime.httpClient.defaults.signal = controller.signal;
  runtimes.push({ ...runtime, controller });
  return runtime;
}

export async function renderApp(platform) {
  const runtime = startRuntime(platform);
  render(<App runtime={runtime} />);
  await act(() => runtime.ready);
  runtimes.at(-1).unmount = screen.unmount;
  return runtime;
}

/** Stops the requests, timers and writes of every runtime, as the end of the app's process would. */
export function terminateApp() {
  for (const { unmount, controller, pushGateway, store } of runtimes.splice(0)) {
    unmount?.();
    controller.abort();
    pushGateway.stopDelivery();
    const resetApi = () => store.dispatch(api.util.resetApiState());
    resetApi();
    // Each request that the reset aborts starts a 60 s timer, which would keep Jest running.
    setImmediate(resetApi);
  }
}
