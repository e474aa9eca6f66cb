import { setImmediate } from 'node:timers';
import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createFakePlatform } from '../../dev/standIns/createFakePlatform.js';
import { App } from '../src/App.jsx';
import { baseApi } from '../src/data/api/baseApi.js';
import { createRuntime } from '../src/runtime/createRuntime.js';

const runtimes = [];

/** The media components are plain views, so a test can read the props that they received. */
export const createTestPlatform = apiUrl => ({
  ...createFakePlatform(apiUrl),
  Image: View,
  Video: View,
  WebView: View,
});

/** Creates a runtime without a UI, as the background task does. */
export function startRuntime(platform) {
  const runtime = createRuntime(platform);
  const controller = new AbortController();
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

/** Stops the requests and timers of every runtime, as the end of the app's process would. */
export function terminateApp() {
  for (const { unmount, controller, pushGateway, store } of runtimes.splice(0)) {
    unmount?.();
    controller.abort();
    pushGateway.stopDelivery();
    const resetApi = () => store.dispatch(baseApi.util.resetApiState());
    resetApi();
    // Each request that the reset aborts starts a 60 s timer, which would keep Jest running.
    setImmediate(resetApi);
  }
}
