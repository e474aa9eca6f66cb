// This import comes first because it replaces React Native's incomplete URL class.
import { registerRootComponent } from 'expo';
import { App } from './src/App.jsx';
import { registerBackgroundTask } from './src/platform/backgroundTask.js';
import { registerNotificationHandlers } from './src/platform/notificationPresses.js';
import { platformAdapters } from './src/platform/platformAdapters.js';
import { keepSplashScreenVisible } from './src/platform/splashScreen.js';
import { createRuntime } from './src/runtime/createRuntime.js';

const runtime = createRuntime(platformAdapters);

function Root() {
  return <App runtime={runtime} />;
}

keepSplashScreenVisible();
registerNotificationHandlers();
registerBackgroundTask(() => runtime.synchronizeDevice());
registerRootComponent(Root);
